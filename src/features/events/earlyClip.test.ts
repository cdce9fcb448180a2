import {getClipDurationS, getClipEndTimestamp} from '@dashcam/core/events/clipSpans';
import {unzipSync} from 'fflate';

import {createTestEmail} from '../../../dev/server/testing/signIn';
import {
  fetchCloudClip,
  launchSignedInPhone,
  listCloudEvents,
} from '../../../dev/testing/cloudHarness';
import {startFixedTimeServer} from '../../../dev/testing/connectedPhone';
import {createBumpPhase, createCollisionPhase} from '../../../dev/testing/createTestSamples';
import {driveThrough, EVENT_CLOSE_S, readLatestEvent} from '../../../dev/testing/eventHarness';
import {readPdfText} from '../../../dev/testing/readPdfText';
import {probeVideo} from '../video/probeVideo';

let server;
let email;
let phone;

beforeAll(async () => {
  server = await startFixedTimeServer();
});

afterAll(() => server.close());

beforeEach(async () => {
  email = createTestEmail();
  phone = await launchSignedInPhone(server, email);
});

afterEach(() => jest.restoreAllMocks());

/** With this `leadS`, the pre-roll starts in the segment before the one that shows the shock. */
const SECOND_SEGMENT_LEAD_S = 64;

async function driveIntoShock({leadS = 17, phase = createCollisionPhase(6)} = {}) {
  await phone.startTrip();
  await phone.drive(leadS - 2);
  await driveThrough(phone, phase);
  await phone.drive(3);
}

async function readCloudPostRollMs() {
  const [{record}] = await listCloudEvents(phone);
  return getClipEndTimestamp(record.clipSpans) - record.timestamp;
}

it('shows the impact in the cloud 4 s after it', async () => {
  await driveIntoShock();

  expect(await listCloudEvents(phone)).toMatchObject([{hasClip: true}]);
  expect(await readCloudPostRollMs()).toBeGreaterThan(0);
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
  await driveIntoShock({phase: createBumpPhase(5)});

  expect(await listCloudEvents(phone)).toMatchObject([{hasClip: false}]);
});

/** The open segment passes the check for the frame, then is unreadable once, when the cut starts. */
function failFirstCutOfOpenSegment() {
  const {fileSystem} = phone.platform;
  const openReader = fileSystem.openReader.bind(fileSystem);
  const openWriter = fileSystem.openWriter.bind(fileSystem);
  let unreadablePath = null;
  jest.spyOn(fileSystem, 'openWriter').mockImplementationOnce(async path => {
    unreadablePath = (await phone.readSegments()).at(-1).localPath;
    return openWriter(path);
  });
  jest.spyOn(fileSystem, 'openReader').mockImplementation(async path => {
    if (path === unreadablePath) {
      unreadablePath = null;
      throw new Error(`The index of path (${path}) is being rewritten`);
    }
    return openReader(path);
  });
}

it('is cut again a second after a cut that could not read the open segment', async () => {
  failFirstCutOfOpenSegment();
  await driveIntoShock({leadS: SECOND_SEGMENT_LEAD_S});

  await phone.drive(1);

  expect(await readCloudPostRollMs()).toBeGreaterThan(0);
});

it('is replaced by the final clip while its own upload is in flight', async () => {
  const {fileSystem, httpClient} = phone.platform;
  httpClient.selectFault = ({method}) => (method === 'PATCH' ? 'stalled' : null);
  await driveIntoShock();
  httpClient.selectFault = () => null;

  await phone.drive(EVENT_CLOSE_S);

  const {id, clipPath} = (await readLatestEvent(phone)).event;
  expect(await fetchCloudClip(phone, id)).toEqual(await fileSystem.readFile(clipPath));
});

describe('after a kill that leaves the open segment unreadable', () => {
  async function relaunchWithDamagedSegment() {
    const {localPath} = (await phone.readSegments()).at(-1);
    phone = await phone.relaunch(({fileSystem}) =>
      fileSystem.writeFile(localPath, new Uint8Array(5000)),
    );
    await phone.platform.clock.settle();
  }

  it('becomes the final clip', async () => {
    await driveIntoShock();
    const {clipSpans} = (await readLatestEvent(phone)).record;

    await relaunchWithDamagedSegment();

    expect(await readLatestEvent(phone)).toMatchObject({
      event: {isClipPending: false},
      record: {clipSpans},
    });
  });

  it('is not replaced by the pre-roll of the previous segment', async () => {
    await driveIntoShock({leadS: SECOND_SEGMENT_LEAD_S});
    const {id} = (await readLatestEvent(phone)).event;
    const expected = await fetchCloudClip(phone, id);

    await relaunchWithDamagedSegment();

    expect(await fetchCloudClip(phone, id)).toEqual(expected);
  });
});

describe('on another phone', () => {
  it('has its own duration when the final record arrived without the final clip', async () => {
    await driveIntoShock();
    const {event} = await readLatestEvent(phone);
    const {durationS} = await probeVideo(phone.platform.fileSystem, event.clipPath);
    phone.platform.httpClient.selectFault = ({method}) => (method === 'PATCH' ? 'stalled' : null);
    await phone.drive(EVENT_CLOSE_S);

    const secondPhone = await launchSignedInPhone(server, email);

    const {record} = await readLatestEvent(secondPhone);
    expect(getClipDurationS(record.clipSpans)).toBeCloseTo(durationS);
  });

  it('is not described in a report that comes with the final clip', async () => {
    await driveIntoShock();
    const secondPhone = await launchSignedInPhone(server, email);
    await phone.drive(EVENT_CLOSE_S);

    const {event} = await readLatestEvent(secondPhone);
    await secondPhone.services.evidenceExporter.exportEvent(event.id);

    const files = unzipSync(secondPhone.platform.shareSheet.sharedItems[0].bytes);
    expect(await readPdfText(files['report.pdf'])).toContain('20 s, with the incident');
  });
});
