import {eventEndpoints} from '@dashcam/core/api/eventEndpoints';
import {getClipOffsetS} from '@dashcam/core/events/clipSpans';
import {DAY_MS} from '@dashcam/core/plans/entitlement';

import {readPackets} from '../dev/testing/videoFixtures/readPackets';
import {expect, test} from './support/fixtures';
import type {Phone} from './support/Phone';
import {decodeFrame, getFrameDifference} from './support/videoFrames';

const UNTIL_CLIP_IS_BUILT_MS = 15_000;

async function startTripOnFreeAccount(phone: Phone) {
  await phone.completeOnboarding();
  const email = await phone.signIn();
  await phone.jumpTime(31 * DAY_MS);
  await phone.evaluate(({services}) => services.account.refreshAccount());
  expect(await phone.evaluate(({services}) => services.account.entitlement.tier)).toBe('free');
  await phone.getButton('Start').click();
  await expect(phone.getButton(/Hold to stop/)).toBeVisible();
  await phone.setSpeed(40);
  await phone.advanceTime(6000);
  return email;
}

async function triggerShock(phone: Phone) {
  const shock = await phone.evaluate(({platform, services}) => ({
    timestamp: platform.clock.getTimestamp(),
    latitude: services.recorder.latestPoint!.latitude,
    longitude: services.recorder.latestPoint!.longitude,
  }));
  await phone.triggerShock(4);
  return shock;
}

async function stopAndOpenEvents(phone: Phone) {
  await phone.holdButton(phone.getButton(/Hold to stop/));
  await phone.getButton('Done').click();
  await phone.getButton('Important moments').click();
}

async function fetchFromServer(phone: Phone, path: string) {
  const token = await phone.evaluate(({platform}) => [...platform.secureStore.items.values()].join());
  return token + path;
}
