import {VEHICLE_TYPES} from '@dashcam/core/vehicleType';

import {createPermissionStatuses} from '../../dev/fakes/FakePermissionProvider';
import type {Settings} from '../../src/features/settings/settings';
import {expect} from '../support/fixtures';
import type {Phone} from '../support/Phone';
import {scene} from '../support/scene';

const CAMERA_BLOCKED = {...createPermissionStatuses('granted'), camera: 'blocked'} as const;

async function startTrip(phone: Phone, settings: Partial<Settings> = {}) {
  await phone.completeOnboarding(settings);
  await phone.getButton('Start').click();
  await expect(phone.getButton('Hold to stop')).toBeVisible();
  await phone.advanceTime(0);
}

/** Drives in the background, where no video has to be encoded, and returns. */
async function driveInBackground(phone: Phone, durationMs: number) {
  await phone.setConditions({motion: 'always', hasTraffic: true, appState: 'background'});
  await phone.advanceTime(durationMs);
  await phone.setConditions({appState: 'foreground'});
}

for (const vehicleType of VEHICLE_TYPES) {
  scene(`dashboard-${vehicleType}`, async ({phone, capture}) => {
    await phone.setConditions({isMapFailing: vehicleType === 'flight'});
    await startTrip(phone, {vehicleType});
    await driveInBackground(phone, 240_000);
    await phone.advanceTime(16_000);
    await capture(`dashboard-${vehicleType}`);
  });
}

scene('dashboard-dual-camera', async ({phone, capture}) => {
  await phone.completeOnboarding();
  await phone.signIn();
  await startTrip(phone, {isDualCameraEnabled: true});
  await driveInBackground(phone, 120_000);
  await phone.advanceTime(2000);
  await capture('dashboard-dual-camera-paused');
  await phone.advanceTime(14_000);
  await capture('dashboard-dual-camera');
});

scene('dashboard-warnings', async ({phone, capture}) => {
  await phone.setConditions({hasGpsSignal: false});
  await startTrip(phone);
  await capture('dashboard-no-gps');
  await phone.setConditions({hasGpsSignal: true, cameraFault: 'failed'});
  await phone.setSpeed(110);
  await capture('dashboard-camera-failed');
});

scene('dashboard-route-only', async ({phone, capture}) => {
  await phone.setConditions({permissions: CAMERA_BLOCKED});
  await startTrip(phone);
  await phone.advanceTime(3000);
  await capture('dashboard-camera-denied');
});

scene('trip-reports', async ({phone, capture}) => {
  await startTrip(phone);
  await phone.setSpeed(50);
  await driveInBackground(phone, 120_000);
  await phone.setConditions({hasGpsSignal: false});
  await driveInBackground(phone, 300_000);
  await phone.holdButton(phone.getButton(/Hold to stop|Saving trip/));
  await capture('trip-report-gap');
  await phone.getButton('Got it').click();

  await phone.setConditions({hasGpsSignal: true});
  await startTrip(phone);
  await phone.advanceTime(20_000);
  await phone.relaunch();
  await capture('trip-report-recovered');
});
