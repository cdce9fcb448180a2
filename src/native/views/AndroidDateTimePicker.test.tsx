import {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {render} from '@testing-library/react-native';

import {AndroidDateTimePicker} from './AndroidDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: {open: jest.fn(), dismiss: jest.fn()},
}));

function renderPicker() {
  const callbacks = {onChange: jest.fn(), onDismiss: jest.fn()};
  render(
    <AndroidDateTimePicker
      {...callbacks}
      timestamp={2000}
      minTimestamp={1000}
      maxTimestamp={3000}
      locale="en"
    />,
  );
  return callbacks;
}

function getOpenDialog() {
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

it.each([
  [2500, 2500],
  [500, 1000],
  [9000, 3000],
])('reports a chosen time of %i as %i', (chosenTimestamp, expected) => {
  const {onChange} = renderPicker();
  getOpenDialog().onValueChange({}, new Date(2000));

  getOpenDialog().onValueChange({}, new Date(chosenTimestamp));

  expect(onChange.mock.calls).toEqual([[expected]]);
});

it('reports no change when the time dialog is cancelled', () => {
  const {onChange, onDismiss} = renderPicker();
  getOpenDialog().onValueChange({}, new Date(2500));

  getOpenDialog().onDismiss();

  expect(onChange).not.toHaveBeenCalled();
  expect(onDismiss).toHaveBeenCalledTimes(1);
});
