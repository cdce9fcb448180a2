import {fireEvent, screen} from '@testing-library/react-native';

import {createFakePlatform, type FakePlatform} from '../../../../dev/fakes/createFakePlatform';
import {renderApp} from '../../../../dev/testing/renderScreen';

async function openEngineScreen(configurePlatform?: (platform: FakePlatform) => void) {
  const platform = await createFakePlatform();
  configurePlatform?.(platform);
  const {advanceTime} = await renderApp({platform});
  const pressButton = async (name: string | RegExp, durationMs: number) => {
    fireEvent.press(screen.getByRole('button', {name}));
    await advanceTime(0);
    await advanceTime(durationMs);
  };
  await pressButton('Engine', 11_000);
  return {platform, pressButton};
}

it('explains a denied Bluetooth permission', async () => {
  await openEngineScreen(({permissions}) => (permissions.statuses.bluetooth = 'blocked'));

  expect(screen.getByText('Allow Bluetooth')).toBeOnTheScreen();
});

it('opens the system settings when the radio reports that access is denied', async () => {
  const {platform, pressButton} = await openEngineScreen(({bluetooth}) =>
    bluetooth.setState('unauthorized'),
  );

  await pressButton('Open Settings', 0);

  expect(platform.permissions.systemSettingsOpenCount).toBe(1);
});

it('says that Bluetooth is off', async () => {
  await openEngineScreen(({bluetooth}) => bluetooth.setState('off'));

  expect(screen.getByText('Bluetooth is off')).toBeOnTheScreen();
});

it('says that the adapter must be Bluetooth LE when none is found', async () => {
  await openEngineScreen(({bluetooth}) => bluetooth.setAdapterInRange(false));

  expect(screen.getByText('No adapter found')).toBeOnTheScreen();
  expect(screen.getByText(/must be Bluetooth LE/)).toBeOnTheScreen();
});

it('asks for the ignition when the vehicle is silent', async () => {
  const {pressButton} = await openEngineScreen(({bluetooth}) => {
    bluetooth.vehicle.isIgnitionOn = false;
  });

  await pressButton('OBDII', 4000);

  expect(screen.getByText('Turn the ignition on')).toBeOnTheScreen();
});

it('shows a dash for an unsupported reading', async () => {
  const {pressButton} = await openEngineScreen(({bluetooth}) => {
    bluetooth.vehicle.hasFuelLevel = false;
  });

  await pressButton('OBDII', 4000);

  expect(screen.getByLabelText('Fuel — %')).toBeOnTheScreen();
});

it('says that the codes cannot be read', async () => {
  const {pressButton} = await openEngineScreen(({bluetooth}) => {
    bluetooth.vehicle.faults = [{code: 'P0301', status: 'stored'}];
    bluetooth.vehicle.silentService = 0x03;
  });

  await pressButton('OBDII', 4000);

  expect(screen.getByText('The codes could not be read')).toBeOnTheScreen();
});

it('opens the empty history without an adapter', async () => {
  const {pressButton} = await openEngineScreen();

  await pressButton('Saved history', 0);

  expect(screen.getByText('Nothing saved yet')).toBeOnTheScreen();
});
