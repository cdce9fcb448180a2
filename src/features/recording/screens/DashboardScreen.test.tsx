import type {VehicleType} from '@dashcam/core/vehicleType';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {observable, runInAction} from 'mobx';
import {observer} from 'mobx-react-lite';
import {SafeAreaFrameContext} from 'react-native-safe-area-context';

import {createTestTrack} from '../../../../dev/testing/createTestTrack';
import {renderApp, renderScreen} from '../../../../dev/testing/renderScreen';
import {DashboardScreen} from './DashboardScreen';

const PORTRAIT_FRAME = {x: 0, y: 0, width: 390, height: 844};
const LANDSCAPE_FRAME = {x: 0, y: 0, width: 844, height: 390};

/** `getFrame` may be an observable expression. */
function renderInFrame(getFrame, options) {
  const FramedDashboard = observer(() => (
    <SafeAreaFrameContext value={getFrame()}>
      <DashboardScreen />
    </SafeAreaFrameContext>
  ));
  return renderScreen(<FramedDashboard />, options);
}

async function renderDashboard(vehicleType: VehicleType = 'car') {
  const app = await renderApp({
    prepare: async ({recorder, settings}) => {
      await settings.updateSettings({vehicleType});
      await recorder.startTrip();
    },
  });
  /** Two fixes at 10 m/s, heading east and climbing 2 m/s from 760 m. */
  const drive = async () => {
    const startedAt = app.platform.clock.getTimestamp();
    const points = createTestTrack({
      pointCount: 2,
      startedAt,
      getOverrides: index => ({altitudeM: 760 + 2 * index}),
    });
    await app.advanceTime(1000);
    await act(() =>
      app.platform.location.emitFixes(
        points.map(point => ({...point, altitudeDatum: 'sea_level'})),
      ),
    );
  };
  return {...app, drive};
}

it.each<[VehicleType, string[]]>([
  ['car', ['Speed 36 km/h', 'Altitude 762 m', 'Heading E 90°']],
  ['motorcycle', ['Speed 36 km/h']],
  ['truck', ['Speed 36 km/h']],
  ['bicycle', ['Distance 0.0 km', 'Climb 0 m']],
  ['boat', ['Speed 19.4 kn', 'Heading 90° E']],
  ['flight', ['Altitude 762 m', 'Vertical speed +2.0 m/s', 'Above launch +2 m']],
])('shows the figures of a %s', async (vehicleType, expectedLabels) => {
  const {drive} = await renderDashboard(vehicleType);
  await drive();

  for (const label of expectedLabels) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
});

it('shows no speed before the first fix', async () => {
  await renderDashboard();

  expect(screen.getByLabelText('Speed — km/h')).toBeOnTheScreen();
});

it('shows REC with the elapsed time', async () => {
  const {advanceTime} = await renderDashboard();
  await advanceTime(7000);

  expect(screen.getByText('REC 0:07')).toBeOnTheScreen();
});

it('replaces REC with a banner when the battery is low', async () => {
  const {platform, advanceTime} = await renderDashboard();
  act(() => platform.battery.setStatus({level: 0.04, isPluggedIn: false}));
  await advanceTime(0);

  expect(screen.queryByText(/^REC/)).toBeNull();
  expect(screen.getByText(/^Battery low/)).toBeOnTheScreen();
});

it('shows a new engine fault in place of a lasting warning when one banner fits', async () => {
  const {services} = await renderInFrame(() => LANDSCAPE_FRAME, {
    prepare: ({recorder}, {permissions}) => {
      permissions.statuses.camera = 'blocked';
      return recorder.startTrip();
    },
  });

  act(() => services.obd.faultWarning.announceNewFaults([{code: 'P0217', status: 'stored'}]));

  expect(screen.getByText('Engine overheating')).toBeOnTheScreen();
});

it('disables Settings while moving', async () => {
  const {drive} = await renderDashboard();
  await drive();

  expect(screen.getByRole('button', {name: 'Settings'})).toBeDisabled();
});

it('stops the trip by the screen-reader action while locked', async () => {
  const {drive, advanceTime, services} = await renderDashboard();
  await drive();
  fireEvent(screen.getByRole('button', {name: 'Hold to stop'}), 'accessibilityAction', {
    nativeEvent: {actionName: 'activate'},
  });
  await advanceTime(0);

  expect(services.recorder.isTripActive).toBe(false);
});

it("stops the trip by VoiceOver's double tap", async () => {
  const {advanceTime, services} = await renderDashboard();
  fireEvent(screen.getByRole('button', {name: 'Hold to stop'}), 'accessibilityTap');
  await advanceTime(0);

  expect(services.recorder.isTripActive).toBe(false);
});

it('does not announce a starting camera while the trip is saved', async () => {
  const {advanceTime, services} = await renderDashboard();
  services.recordingNotifier.subscribe('tripEnded', () => new Promise(() => undefined));

  void services.recorder.stopTrip();
  await advanceTime(1000);

  expect(screen.queryByText('Starting camera')).toBeNull();
});

it('keeps the preview mounted across a rotation', async () => {
  const frame = observable.box(PORTRAIT_FRAME);
  await renderInFrame(() => frame.get(), {prepare: ({recorder}) => recorder.startTrip()});
  const preview = screen.getByTestId('road-preview');
  act(() => runInAction(() => frame.set(LANDSCAPE_FRAME)));

  expect(preview).toBeOnTheScreen();
  expect(preview).toHaveStyle({width: 844, height: 390});
});
