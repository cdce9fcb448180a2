import {getClipDurationS, getClipTimestamp} from '@dashcam/core/events/clipSpans';

import {
  fetchCloudClip,
  launchSignedInPhone,
  listCloudEvents,
} from '../../../dev/testing/cloudHarness';
import {startFixedTimeServer} from '../../../dev/testing/connectedPhone';
import {createBumpPhase} from '../../../dev/testing/createTestSamples';
import {driveThrough, EVENT_CLOSE_S, readLatestEvent} from '../../../dev/testing/eventHarness';

let server;
let phone;

beforeAll(async () => {
  server = await startFixedTimeServer();
});

afterAll(() => server.close());

beforeEach(async () => {
  phone = await launchSignedInPhone(server);
});

async function driveIntoShock(phase?) {
  await phone.startTrip();
  await phone.drive(15);
  await driveThrough(phone, phase);
  await phone.drive(3);
}

it('shows the impact in the cloud 4 s after it', async () => {
  await driveIntoShock();

  const [{record, hasClip}] = await listCloudEvents(phone);
  const clipEndTimestamp = getClipTimestamp(record.clipSpans, getClipDurationS(record.clipSpans));
  expect(hasClip).toBe(true);
  expect(clipEndTimestamp).toBeGreaterThan(record.timestamp);
});

it('does not interrupt the camera', async () => {
  await driveIntoShock();

  expect(await phone.readSegments()).toMatchObject([{state: 'writing'}]);
});

it('is replaced by the final clip', async () => {
  await driveIntoShock();
  const {id} = (await readLatestEvent(phone)).event;
  const earlyClip = await fetchCloudClip(phone, id);

  await phone.drive(EVENT_CLOSE_S);

  expect((await fetchCloudClip(phone, id)).length).toBeGreaterThan(earlyClip.length);
});

it('is not built while it cannot be uploaded', async () => {
  phone.platform.network.setConnectionType('offline');

  await driveIntoShock();

  expect(phone.platform.videoProcessor.transcodes).toEqual([]);
});

it('is not built for a bump', async () => {
  await driveIntoShock(createBumpPhase(5));

  expect(await listCloudEvents(phone)).toMatchObject([{hasClip: false}]);
});

it('stays the clip when a kill leaves the segment unreadable', async () => {
  await driveIntoShock();
  const {clipSpans} = (await readLatestEvent(phone)).record;
  const [{localPath}] = await phone.readSegments();

  const relaunchedPhone = await phone.relaunch(({fileSystem}) =>
    fileSystem.writeFile(localPath, new Uint8Array(5000)),
  );
  await relaunchedPhone.platform.clock.settle();

  expect(await readLatestEvent(relaunchedPhone)).toMatchObject({
    event: {isClipPending: false},
    record: {clipSpans},
  });
});
