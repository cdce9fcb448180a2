import {fireEvent, screen} from '@testing-library/react-native';

import {renderScreen} from '../../../../dev/testing/renderScreen';
import {EventNotice} from './EventNotice';
import {SaveMomentButton} from './SaveMomentButton';

it('shows the notice after a press during a trip', async () => {
  const {advanceTime} = await renderScreen(
    <>
      <EventNotice />
      <SaveMomentButton />
    </>,
    {prepare: ({recorder}) => recorder.startTrip()},
  );

  fireEvent.press(screen.getByRole('button', {name: 'Save moment'}));
  await advanceTime(0);

  expect(screen.getByRole('alert')).toHaveTextContent(/Important moment saved/);
});
