import {act, fireEvent, screen} from '@testing-library/react-native';

import {relaunchFakePlatform} from '../../../../dev/fakes/createFakePlatform';
import {RecordingHarness} from '../../../../dev/testing/RecordingHarness';
import {renderApp} from '../../../../dev/testing/renderScreen';

async function renderAfterKill({isForeground}: {isForeground: boolean}) {
  const harness = await RecordingHarness.create();
  await harness.startTrip();
  await harness.drive(20);
  harness.platform.appLifecycle.setForeground(isForeground);
  await harness.drive(1);
  await renderApp({platform: await relaunchFakePlatform(harness.platform)});
}

it('says what was recovered after a kill', async () => {
  await renderAfterKill({isForeground: true});

  expect(screen.getByText('Your last trip was recovered')).toBeOnTheScreen();
  expect(screen.getByLabelText('Distance 0.2 km')).toBeOnTheScreen();
});

it('closes when it is acknowledged', async () => {
  await renderAfterKill({isForeground: true});
  fireEvent.press(screen.getByRole('button', {name: 'Got it'}));

  expect(screen.queryByText('Your last trip was recovered')).toBeNull();
});

it('offers the battery saver instructions after a kill in the background', async () => {
  await renderAfterKill({isForeground: false});

  expect(screen.getByRole('button', {name: 'Keep this from happening'})).toBeOnTheScreen();
});

it('leads from an unsaved trip to the storage screen', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  const {platform, services} = await renderApp({prepare: ({recorder}) => recorder.startTrip()});
  platform.sqlite.isDiskFull = true;
  await act(() => services.recorder.stopTrip());

  fireEvent.press(await screen.findByRole('button', {name: 'Free up space'}));

  expect(await screen.findByText('Protected videos')).toBeOnTheScreen();
});
