import {screen, userEvent} from '@testing-library/react-native';

import {renderApp} from '../../../../dev/testing/renderScreen';

async function pressControl(role, name) {
  await userEvent.press(await screen.findByRole(role, {name}));
}

async function openSettings(prepare?) {
  const app = await renderApp({prepare});
  await pressControl('button', 'Settings');
  return app;
}

describe('SettingsScreen', () => {
  it('saves the option chosen in a picker', async () => {
    const {services} = await openSettings();

    await pressControl('button', /Video quality/);
    await pressControl('radio', /720p/);

    expect(services.settings.values.videoQuality).toBe('720p');
  });

  it('changes the language at once', async () => {
    await openSettings();

    await pressControl('button', /Language/);
    await pressControl('radio', 'Português');

    expect(await screen.findByText('Qualidade do vídeo')).toBeOnTheScreen();
  });

  it('reports a failed save and keeps the old value', async () => {
    const {platform} = await openSettings();
    platform.sqlite.isDiskFull = true;

    await pressControl('switch', /Record sound/);

    expect(await screen.findByText('The change was not saved')).toBeOnTheScreen();
    expect(screen.getByRole('switch', {name: /Record sound/})).toBeChecked();
  });

  it('warns of deleted video before it saves a cap below the used storage', async () => {
    const {services} = await openSettings(({storage}) => storage.setEventClipBytes(3e9));

    await pressControl('button', /Storage cap/);
    await pressControl('radio', '1 GB');

    expect(screen.getByText(/Up to 2.0 GB of your oldest video/)).toBeOnTheScreen();
    expect(services.settings.values.storageCapGb).toBe(16);
  });

  it('saves a confirmed cap', async () => {
    const {services} = await openSettings();

    await pressControl('button', /Storage cap/);
    await pressControl('radio', '32 GB');
    await pressControl('button', 'Set to 32 GB');

    expect(services.settings.values.storageCapGb).toBe(32);
  });

  it('gives background logging steps for the manufacturer of the phone', async () => {
    await openSettings((_services, {device}) => (device.manufacturer = 'redmi'));

    await pressControl('button', /Background logging/);

    expect(screen.getByText(/turn on Autostart/)).toBeOnTheScreen();
  });

  it('requests a missing permission from the permission list', async () => {
    const {services} = await openSettings(({permissions}, platform) => {
      platform.permissions.statuses.bluetooth = 'requestable';
      return permissions.refreshStatuses();
    });

    await pressControl('button', /Permissions/);
    await pressControl('button', 'Allow: Bluetooth');

    expect(services.permissions.isGranted('bluetooth')).toBe(true);
  });
});
