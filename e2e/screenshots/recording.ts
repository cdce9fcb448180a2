import {VEHICLE_TYPES} from '@dashcam/core/vehicleType';

import {createPermissionStatuses} from '../../dev/fakes/FakePermissionProvider';
import {FAKE_ADAPTER} from '../../dev/obd/FakeBluetoothProvider';
import type {Readings} from '../../src/features/recording/route/Telemetry';
import type {Settings} from '../../src/features/settings/settings';
import {startTripThroughScreen, stopTripThroughScreen} from '../flows/tripFlows';
import type {Phone} from '../support/Phone';
import {scene} from '../support/scene';

const WITH_LANDSCAPE = {includesLandscape: true};

async function startTrip(phone: Phone, settings: Partial<Settings> = {}) {
  await phone.completeOnboarding(settings);
  await startTripThroughScreen(phone);
  await phone.advanceTime(0);
}

/** Drives in the background, where no video has to be encoded, and returns. */
async function driveInBackground(phone: Phone, durationMs: number) {
  await phone.setConditions({motion: 'always', hasTraffic: true, appState: 'background'});
  await phone.advanceTime(durationMs);
  await phone.setConditions({appState: 'foreground'});
}

/** Shows the figures of a trip's eleventh hour, which would take minutes to simulate. */
async function showLongTrip(phone: Phone, readings: Partial<Readings>) {
  await phone.evaluate(({services}) => {
    services.recorder.activeTrip!.getElapsedS = () => 38_888;
  });
  await phone.setSpeed(40);
  await phone.evaluate(({services}, values) => {
    const {telemetry} = services.recorder.activeTrip!;
    telemetry.readings = {...telemetry.readings, ...values};
  }, readings);
}

for (const vehicleType of VEHICLE_TYPES) {
  scene(`dashboard-${vehicleType}`, async ({phone, capture}) => {
    await phone.setConditions({isMapFailing: vehicleType === 'flight'});
    await startTrip(phone, {vehicleType});
    await driveInBackground(phone, 200_000);
    await phone.advanceTime(16_000);
    await capture(`dashboard-${vehicleType}`, WITH_LANDSCAPE);
  });
}

scene('dashboard-long-drive', async ({phone, capture}) => {
  await startTrip(phone, {vehicleType: 'truck'});
  await showLongTrip(phone, {speedMps: 30, altitudeM: 2888, distanceM: 1_088_800, maxSpeedMps: 35});
  await capture('dashboard-long-drive', WITH_LANDSCAPE);
});

scene('dashboard-high-flight', async ({phone, capture}) => {
  await startTrip(phone, {vehicleType: 'flight', unitSystem: 'imperial'});
  await showLongTrip(phone, {altitudeM: 4500, heightAboveStartM: 3200, verticalSpeedMps: 6.2});
  await capture('dashboard-high-flight', WITH_LANDSCAPE);
});

scene('dashboard-dual-camera', async ({phone, capture}) => {
  await phone.completeOnboarding();
  await phone.signIn();
  await startTrip(phone, {isDualCameraEnabled: true});
  await driveInBackground(phone, 120_000);
  await phone.advanceTime(2000);
  await capture('dashboard-dual-camera-paused', WITH_LANDSCAPE);
  await phone.advanceTime(14_000);
  await capture('dashboard-dual-camera', WITH_LANDSCAPE);

  await phone.setConditions({cameraFault: 'failed'});
  await phone.setConditions({cameraFault: null});
  await phone.advanceTime(3000);
  await capture('dashboard-cabin-failed', WITH_LANDSCAPE);
});

scene('dashboard-starting-and-saving', async ({phone, capture}) => {
  await phone.setConditions({hasGpsSignal: false, cameraFault: 'stalled'});
  await startTrip(phone);
  await capture('dashboard-starting', WITH_LANDSCAPE);

  await phone.evaluate(({services}) => void services.recorder.stopTrip());
  await capture('dashboard-saving', WITH_LANDSCAPE);
});

scene('dashboard-lost-video', async ({phone, capture}) => {
  await startTrip(phone);
  await phone.setConditions({cameraFault: 'failed'});
  await phone.setSpeed(110);
  await capture('dashboard-camera-failed', WITH_LANDSCAPE);

  await phone.setConditions({cameraFault: 'overheated'});
  await phone.advanceTime(35_000);
  await capture('dashboard-overheated', WITH_LANDSCAPE);

  await phone.setConditions({batteryPercent: 4, isPluggedIn: false});
  await capture('dashboard-battery-low', WITH_LANDSCAPE);

  await phone.setConditions({capacityBytes: 0.5e9, isLocationEnabled: false});
  await phone.advanceTime(15_000);
  await capture('dashboard-location-off-and-device-full', WITH_LANDSCAPE);
});

scene('dashboard-reduced-video', async ({phone, capture}) => {
  await startTrip(phone, {vehicleType: 'motorcycle'});
  await phone.setSpeed(40);
  await phone.setConditions({cameraFault: 'audio_in_use'});
  await phone.advanceTime(1000);
  await capture('dashboard-audio-interrupted', WITH_LANDSCAPE);

  await phone.evaluate(({platform: {camera}}) => {
    camera.setFault('overheated');
    camera.setFault(null);
  });
  await phone.advanceTime(1000);
  await capture('dashboard-heat-reduced', WITH_LANDSCAPE);

  await phone.evaluate(({services}) => services.storage.setEventClipBytes(16e9));
  await phone.advanceTime(1000);
  await capture('dashboard-all-protected', WITH_LANDSCAPE);
});

scene('dashboard-engine-fault', async ({phone, capture}) => {
  await phone.evaluate(
    ({services}, id) => services.obd.connection.selectAdapter({id, name: 'OBDII'}),
    FAKE_ADAPTER.id,
  );
  await phone.setConditions({faultSet: 'several'});
  await startTrip(phone);
  await phone.setSpeed(40);
  await phone.advanceTime(3000);
  await capture('dashboard-engine-fault', WITH_LANDSCAPE);

  await phone.triggerShock(4);
  await capture('dashboard-event-and-engine-fault', WITH_LANDSCAPE);
});

scene('dashboard-camera-denied', async ({phone, capture}) => {
  await phone.setConditions({
    permissions: {...createPermissionStatuses('granted'), camera: 'blocked'},
  });
  await startTrip(phone, {vehicleType: 'flight'});
  await phone.advanceTime(3000);
  await capture('dashboard-camera-denied', WITH_LANDSCAPE);
});

scene('trip-reports', async ({phone, capture}) => {
  await startTrip(phone);
  await phone.setSpeed(50);
  await driveInBackground(phone, 120_000);
  await phone.setConditions({hasGpsSignal: false});
  await driveInBackground(phone, 300_000);
  await stopTripThroughScreen(phone);
  await capture('trip-report-gap', WITH_LANDSCAPE);
  await phone.getButton('Got it').click();

  await phone.setConditions({hasGpsSignal: true});
  await startTrip(phone);
  await phone.advanceTime(20_000);
  await phone.relaunch();
  await capture('trip-report-recovered');
});

scene('trip-unsaved', async ({phone, capture}) => {
  await startTrip(phone);
  await phone.setSpeed(40);
  // Each variant saves its language, so only the route's writes may fail.
  await phone.queryRows(`CREATE TRIGGER reject_points BEFORE INSERT ON track_tail_points
    BEGIN SELECT RAISE(FAIL, 'database or disk is full'); END`);
  await phone.advanceTime(2000);
  await capture('dashboard-route-unsaved', WITH_LANDSCAPE);

  await stopTripThroughScreen(phone);
  await capture('trip-report-unsaved');
});
