import {fireEvent, screen} from '@testing-library/react-native';

import {renderScreen} from '../../../../dev/testing/renderScreen';
import {WifiOnlyRow} from './WifiOnlyRow';

it('states the hourly data cost before turning off', async () => {
  const {services, advanceTime} = await renderScreen(<WifiOnlyRow />);

  fireEvent.press(screen.getByRole('switch'));
  await advanceTime(0);

  expect(screen.getByText(/about 120\sMB for each hour/)).toBeOnTheScreen();
  expect(services.settings.values.isWifiOnly).toBe(true);
});

it('turns off once confirmed', async () => {
  const {advanceTime} = await renderScreen(<WifiOnlyRow />);
  fireEvent.press(screen.getByRole('switch'));

  fireEvent.press(screen.getByRole('button', {name: 'Use mobile data'}));
  await advanceTime(0);

  expect(screen.getByRole('switch')).not.toBeChecked();
});
