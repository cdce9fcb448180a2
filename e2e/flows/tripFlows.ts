import {expect} from '../support/fixtures';
import type {Phone} from '../support/Phone';

/** Starts on Home and ends on the Dashboard. */
export async function startTripThroughScreen(phone: Phone): Promise<void> {
  await phone.getButton('Start').click();
  await expect(phone.getButton('Hold to stop')).toBeVisible();
}

/** Starts on the Dashboard. Time advances until the trip is saved. */
export function stopTripThroughScreen(phone: Phone): Promise<void> {
  return phone.holdButton(phone.getButton(/Hold to stop|Saving trip/));
}

/** Records 10 s of a trip without the screens, and then a shock of `shockG` when it is given. */
export async function recordShortTrip(
  phone: Phone,
  {shockG}: {shockG?: number} = {},
): Promise<void> {
  await phone.evaluate(({services}) => services.recorder.startTrip());
  await phone.advanceTime(10_000);
  if (shockG !== undefined) {
    await phone.triggerShock(shockG);
  }
  await stopRecorder(phone);
  await phone.advanceTime(0);
}

/** Drives in the background, where the camera is off, so that it takes little real time. */
export async function recordDrive(phone: Phone, durationMs: number): Promise<void> {
  await phone.setConditions({motion: 'during_trip', hasTraffic: true, speedKmh: 70});
  await phone.evaluate(({services}) => services.recorder.startTrip());
  await phone.setConditions({appState: 'background'});
  await phone.advanceTime(durationMs);
  await phone.setConditions({appState: 'foreground', motion: 'parked'});
  await phone.advanceTime(15_000);
  await stopRecorder(phone);
  await phone.advanceTime(10_000);
}

/** Advances time by 2 s meanwhile, since `stopTrip` may wait for a timer. */
function stopRecorder(phone: Phone): Promise<void> {
  return phone.evaluate(async ({services, clockDriver}) => {
    await Promise.all([services.recorder.stopTrip(), clockDriver.advanceTime(2000)]);
  });
}
