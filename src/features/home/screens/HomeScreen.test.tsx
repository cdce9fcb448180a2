import {act, screen, userEvent} from '@testing-library/react-native';

import {createTestEventRecord} from '../../../../dev/testing/createTestEventRecord';
import {createTestPoint} from '../../../../dev/testing/createTestTrack';
import {renderApp} from '../../../../dev/testing/renderScreen';
import {saveEventRecord} from '../../events/eventQueries';

function renderWithEvent(kind, ageMinutes) {
  return renderApp({
    prepare: ({database}, {clock}) =>
      saveEventRecord(
        database,
        createTestEventRecord({kind, timestamp: clock.getTimestamp() - ageMinutes * 60_000}),
      ),
  });
}

function renderWithBlockedPermission(permission) {
  return renderApp({
    prepare: async ({permissions}, platform) => {
      platform.permissions.statuses[permission] = 'blocked';
      await permissions.refreshStatuses();
    },
  });
}

describe('HomeScreen', () => {
  it('names the last known place while GPS has no fix', async () => {
    await renderApp({
      prepare: (_services, {location}) => (location.lastKnownFix = createTestPoint()),
    });

    expect(await screen.findByText(/São Paulo/)).toBeOnTheScreen();
    expect(screen.getByText('Finding GPS')).toBeOnTheScreen();
  });

  it('shows the accuracy of a live fix', async () => {
    const {platform} = await renderApp();

    await act(() => platform.location.emitFixes([createTestPoint({accuracyM: 4})]));

    expect(screen.getByText('GPS ±4 m')).toBeOnTheScreen();
  });

  it('shows the remaining storage as size and as time', async () => {
    await renderApp();

    expect(screen.getByText('16.0 GB left')).toBeOnTheScreen();
    expect(screen.getByText(/about \d+ h.* before looping/)).toBeOnTheScreen();
  });

  it('starts a trip with one tap', async () => {
    const {services, advanceTime} = await renderApp();

    await userEvent.press(screen.getByRole('button', {name: 'Start'}));
    await advanceTime(1000);

    expect(services.recorder.isTripActive).toBe(true);
  });

  it('reports a trip that cannot start', async () => {
    const {platform, advanceTime} = await renderApp();
    platform.sqlite.isDiskFull = true;

    await userEvent.press(screen.getByRole('button', {name: 'Start'}));
    await advanceTime(1000);

    expect(screen.getByText('The trip could not start')).toBeOnTheScreen();
  });

  it('opens a recent crash with one tap', async () => {
    await renderWithEvent('impact', 10);

    await userEvent.press(await screen.findByRole('button', {name: 'View'}));

    expect(await screen.findByText('Important moment')).toBeOnTheScreen();
  });

  it.each([
    ['impact', 121],
    ['minor_shock', 10],
  ])('does not offer a %s of %i minutes ago', async (kind, ageMinutes) => {
    await renderWithEvent(kind, ageMinutes);

    expect(screen.queryByRole('button', {name: 'View'})).toBeNull();
  });

  it('leads from a full phone to the storage screen', async () => {
    await renderApp({prepare: (_services, {fileSystem}) => fileSystem.setFreeBytes(1e6)});

    await userEvent.press(await screen.findByRole('button', {name: 'Free up'}));

    expect(await screen.findByText('Protected videos')).toBeOnTheScreen();
  });

  it('announces 720p when storage is full of protected video', async () => {
    await renderApp({prepare: ({storage}) => storage.setEventClipBytes(16e9)});

    expect(screen.getByText('Car · 720p')).toBeOnTheScreen();
  });

  it('announces route-only mode when the camera is denied', async () => {
    await renderWithBlockedPermission('camera');

    expect(screen.getByText('Car · Route only')).toBeOnTheScreen();
  });

  it('replaces Start with the explainer when location is denied', async () => {
    await renderWithBlockedPermission('location');

    expect(screen.getByRole('button', {name: 'Open Settings'})).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: 'Start'})).toBeNull();
  });

  it("opens the device's location switch when location services are off", async () => {
    const {platform} = await renderApp({
      prepare: ({permissions}, {location}) => {
        location.isEnabled = false;
        return permissions.refreshStatuses();
      },
    });

    await userEvent.press(screen.getByRole('button', {name: 'Open Settings'}));

    expect(platform.location.serviceSettingsOpenCount).toBe(1);
  });

  it('keeps Settings reachable when location is denied', async () => {
    await renderWithBlockedPermission('location');

    await userEvent.press(screen.getByRole('button', {name: 'Settings'}));

    expect(screen.getByText('Video quality')).toBeOnTheScreen();
  });
});
