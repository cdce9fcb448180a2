import {DAY_MS} from '@dashcam/core/durations';
import {getClipOffsetS} from '@dashcam/core/events/clipSpans';
import {unzipSync} from 'fflate';

import {readPackets} from '../dev/testing/videoFixtures/readPackets';
import {startTripThroughScreen, stopTripThroughScreen} from './flows/tripFlows';
import {expect, test} from './support/fixtures';
import type {Phone} from './support/Phone';
import {decodeFrame, getFrameDifference} from './support/videoFrames';

/** The post-roll, counted from the end of `triggerShock`. */
const EVENT_CLOSE_MS = 10_000;

async function startTripOnFreeAccount(phone: Phone) {
  await phone.completeOnboarding();
  const email = await phone.signIn();
  await phone.jumpTime(31 * DAY_MS);
  await phone.evaluate(({services}) => services.account.refreshAccount());
  expect(await phone.evaluate(({services}) => services.account.entitlement.tier)).toBe('free');
  await startTripThroughScreen(phone);
  await phone.setSpeed(40);
  await phone.advanceTime(6000);
  return email;
}

/** Returns the last GPS point before the shock, which follows it within 2 s. */
async function triggerShock(phone: Phone) {
  const point = await phone.evaluate(({services}) => ({...services.recorder.latestPoint!}));
  await phone.triggerShock(4);
  return point;
}

async function stopTripAndOpenEvents(phone: Phone) {
  await stopTripThroughScreen(phone);
  await phone.getButton('Important moments').click();
}

/** Advances simulated time a second at a time, for at most `timeoutS`, until `text` is shown. */
async function advanceUntilText(phone: Phone, text: string, timeoutS: number) {
  for (
    let elapsedS = 0;
    elapsedS < timeoutS && !(await phone.getText(text).isVisible());
    elapsedS++
  ) {
    await phone.advanceTime(1000);
  }
  await expect(phone.getText(text)).toBeVisible();
}

/** On a phone that did not record the event, the record comes from the server too. */
function readEvent(phone: Phone) {
  return phone.evaluate(async ({services: {api, cloudRestore, events}}) => {
    await cloudRestore.restoreAll();
    const [event] = await events.listEvents();
    const {record} = (await events.findEventDetails(event!.id))!;
    return {record, clipUri: await api.fetchMediaUrl('event_clip', record.id)};
  });
}

/** The frame that the camera recorded at `timestamp`, from the trip's first segment. */
async function decodeRecordedFrame(phone: Phone, timestamp: number) {
  const [segment] = await phone.queryRows<{path: string; startedAt: number}>(
    'SELECT local_path AS path, started_at AS startedAt FROM video_segments ORDER BY started_at',
  );
  const uri = await phone.evaluate(
    ({platform}, path) => platform.fileSystem.getUri(path),
    segment!.path,
  );
  return decodeFrame(phone.page, uri, (timestamp - segment!.startedAt) / 1000);
}

test(
  'uploads the clip of a shock over cellular on a free account',
  {tag: '@acceptance-03'},
  async ({phone, openPhone}) => {
    await phone.setConditions({network: 'cellular'});
    const email = await startTripOnFreeAccount(phone);

    const point = await triggerShock(phone);
    await expect(phone.getText('Important moment saved')).toBeVisible();
    await phone.advanceTime(EVENT_CLOSE_MS);
    await stopTripAndOpenEvents(phone);
    await advanceUntilText(phone, 'Backed up', 60);

    const otherPhone = await openPhone();
    await otherPhone.signIn(email);
    const {record, clipUri} = await readEvent(otherPhone);
    expect(record).toMatchObject({
      kind: 'impact',
      peakG: expect.closeTo(4, 0),
      latitude: expect.closeTo(point.latitude, 3),
      longitude: expect.closeTo(point.longitude, 3),
    });
    expect(Math.abs(record.timestamp - point.timestamp - 1000)).toBeLessThanOrEqual(1000);

    const clipBytes = await (await otherPhone.page.request.get(clipUri)).body();
    for (const trackType of ['video', 'audio'] as const) {
      const durationS = (await readPackets(clipBytes, trackType)).at(-1)!.timestampS;
      expect(Math.abs(durationS - 21), `${trackType} duration`).toBeLessThanOrEqual(2.5);
    }
    const shockOffsetS = getClipOffsetS(record.clipSpans!, record.timestamp);
    expect(shockOffsetS).toBeGreaterThanOrEqual(10);
    const clipFrame = await decodeFrame(otherPhone.page, clipUri, shockOffsetS);
    const differences = [];
    for (const shiftMs of [-3000, -1000, 0, 1000, 3000]) {
      const recordedFrame = await decodeRecordedFrame(phone, record.timestamp + shiftMs);
      differences.push({shiftMs, difference: getFrameDifference(clipFrame, recordedFrame)});
    }
    const [bestMatch] = differences.sort((left, right) => left.difference - right.difference);
    expect(bestMatch!.shiftMs, 'time shift of the recorded frame that the clip shows').toBe(0);
  },
);

test(
  'uploads a shock recorded offline within a minute of reconnecting',
  {tag: '@acceptance-04'},
  async ({phone}) => {
    await startTripOnFreeAccount(phone);
    await phone.setConditions({network: 'offline'});
    await triggerShock(phone);
    await phone.advanceTime(EVENT_CLOSE_MS);
    await stopTripAndOpenEvents(phone);
    await phone.advanceTime(120_000);
    await expect(phone.getText('Waiting for network')).toBeVisible();

    await phone.setConditions({network: 'cellular'});

    await advanceUntilText(phone, 'Backed up', 60);
    const {record, clipUri} = await readEvent(phone);
    const uploadedBytes = await (await phone.page.request.get(clipUri)).body();
    const localBytes = await phone.readFile(`events/${record.id}.mp4`);
    expect(Buffer.compare(uploadedBytes, localBytes)).toBe(0);
  },
);

test('exports the evidence of a saved moment offline as a guest', async ({phone}) => {
  await phone.completeOnboarding();
  await phone.setConditions({network: 'offline'});
  await startTripThroughScreen(phone);
  await phone.advanceTime(3000);
  await phone.getButton('Save moment').click();
  await stopTripAndOpenEvents(phone);
  await advanceUntilText(phone, 'On this phone only', 30);

  await phone.getButton(/Saved by you/).click();
  await phone.getButton('Export').click();
  await phone.getButton('Export evidence').click();

  const readSharedItem = () =>
    phone.evaluate(({platform}) => platform.shareSheet.sharedItems[0]?.type);
  await expect.poll(readSharedItem).toBe('file');
  const [archive] = await phone.listFiles('temporary/evidence');
  const fileNames = Object.keys(unzipSync(await phone.readFile(archive!.path)));
  expect(fileNames.map(name => name.split('.').at(-1))).toEqual([
    'pdf',
    'mp4',
    'mp4',
    'gpx',
    'csv',
  ]);
});
