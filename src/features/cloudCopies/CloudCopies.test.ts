import {mediaEndpoints} from '@dashcam/core/api/mediaEndpoints';
import {DAY_MS} from '@dashcam/core/durations';
import {DateTime} from 'luxon';

import {createTestEmail} from '../../../dev/server/testing/signIn';
import {signInPhone, startFixedTimeServer} from '../../../dev/testing/connectedPhone';
import {RecordingHarness} from '../../../dev/testing/RecordingHarness';
import {PlayerStore} from '../player/PlayerStore';

const UPLOAD_DURATION_MS = 30_000;

let server;
let email;

beforeAll(async () => {
  server = await startFixedTimeServer();
});

afterAll(() => server.close());

beforeEach(async () => {
  email = createTestEmail();
  await server.setClockOffset(0);
});

function launchGuestPhone() {
  return RecordingHarness.create({serverUrl: server.url});
}

/** A new account is on the Pro trial. */
async function launchSignedInPhone() {
  const phone = await launchGuestPhone();
  await signInPhone(server, phone, email);
  return phone;
}

async function recordTrip(phone, durationS = 10) {
  await phone.startTrip();
  await phone.drive(durationS);
  await phone.services.recorder.stopTrip();
  await phone.platform.clock.advance(UPLOAD_DURATION_MS);
}

async function listCloudIds({services}, kind) {
  const page = await services.api.callEndpoint(mediaEndpoints.listMedia, {
    params: {kind},
    query: {},
  });
  return page.items.map(media => media.id);
}

function listLightCopyFiles({platform}) {
  return platform.fileSystem.listFiles('light-copies');
}

async function loadLastDayTrip(phone) {
  const {startedAt, timeZone} = await phone.readLastTrip();
  await phone.services.history.summarizer.refreshSummaries();
  const date = DateTime.fromMillis(startedAt, {zone: timeZone}).toISODate();
  return (await phone.services.history.loadDay(date)).trips[0];
}

/** Makes each transcode run until it is aborted, and returns their signals. */
function stallTranscodes({platform}) {
  const signals = [];
  platform.videoProcessor.transcodeVideo = (_input, _output, _options, signal) => {
    signals.push(signal);
    return new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
  };
  return signals;
}

describe('photos', () => {
  it('uploads a photo during the trip, on cellular', async () => {
    const phone = await launchSignedInPhone();
    phone.platform.network.setConnectionType('metered');
    await phone.startTrip();

    await phone.drive(64);

    expect(await listCloudIds(phone, 'photo')).toHaveLength(1);
  });

  it('uploads the photos of guest trips once they are adopted', async () => {
    const phone = await launchGuestPhone();
    await recordTrip(phone);
    await signInPhone(server, phone, email);

    await phone.services.accountManager.adoptGuestTrips();
    await phone.platform.clock.advance(UPLOAD_DURATION_MS);

    expect(await listCloudIds(phone, 'photo')).toHaveLength(1);
  });
});

describe('light copies', () => {
  it('uploads one for each segment after the trip', async () => {
    const phone = await launchSignedInPhone();

    await recordTrip(phone, 70);

    const expectedIds = (await phone.readSegments()).map(segment => segment.id).sort();
    expect(expectedIds).toHaveLength(2);
    expect(await listCloudIds(phone, 'light_copy')).toEqual(expectedIds);
  });

  it('deletes the file after its upload', async () => {
    const phone = await launchSignedInPhone();

    await recordTrip(phone);

    expect(await listLightCopyFiles(phone)).toEqual([]);
  });

  it('makes none during a trip while loop storage has room', async () => {
    const phone = await launchSignedInPhone();
    await phone.startTrip();

    await phone.drive(64);

    expect(phone.platform.videoProcessor.transcodes).toEqual([]);
  });

  it('makes none without a plan', async () => {
    const phone = await launchSignedInPhone();
    await server.setClockOffset(31 * DAY_MS);
    await phone.services.account.refreshAccount();

    await recordTrip(phone);

    expect(phone.platform.videoProcessor.transcodes).toEqual([]);
  });

  it('makes none on a low battery until the phone is plugged in', async () => {
    const phone = await launchSignedInPhone();
    phone.platform.battery.setStatus({level: 0.2, isPluggedIn: false});
    await recordTrip(phone);
    expect(phone.platform.videoProcessor.transcodes).toEqual([]);

    phone.platform.battery.setStatus({level: 0.2, isPluggedIn: true});
    await phone.platform.clock.settle();

    expect(phone.platform.videoProcessor.transcodes).toHaveLength(1);
  });

  it('transcodes an event clip before any light copy', async () => {
    const phone = await launchSignedInPhone();
    await phone.startTrip();
    await phone.drive(12);
    phone.services.eventRecorder.saveMoment();

    await phone.services.recorder.stopTrip();
    await phone.platform.clock.advance(UPLOAD_DURATION_MS);

    const directories = phone.platform.videoProcessor.transcodes.map(
      ({outputPath}) => outputPath.split('/')[0],
    );
    expect(directories).toEqual(['temporary', 'light-copies']);
  });

  it('aborts a transcode when a trip starts', async () => {
    const phone = await launchSignedInPhone();
    const signals = stallTranscodes(phone);
    await recordTrip(phone);

    await phone.startTrip();

    expect(signals.map(signal => signal.aborted)).toEqual([true]);
  });

  it('finishes at the next launch a transcode that a kill interrupted', async () => {
    const phone = await launchSignedInPhone();
    stallTranscodes(phone);
    await recordTrip(phone);

    const relaunchedPhone = await phone.relaunch();
    await relaunchedPhone.platform.clock.advance(UPLOAD_DURATION_MS);

    expect(await listCloudIds(relaunchedPhone, 'light_copy')).toHaveLength(1);
  });

  it('gives up a segment after three failed transcodes', async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => undefined);
    const phone = await launchSignedInPhone();
    const transcodeVideo = jest.fn(() => Promise.reject(new Error('Unsupported codec')));
    phone.platform.videoProcessor.transcodeVideo = transcodeVideo;

    await recordTrip(phone);
    await phone.platform.clock.advance(10 * 60_000);

    expect(transcodeVideo).toHaveBeenCalledTimes(3);
  });

  it('waits on cellular and uploads on Wi-Fi, although the segment is gone by then', async () => {
    const phone = await launchSignedInPhone();
    phone.platform.network.setConnectionType('metered');
    await recordTrip(phone);
    await phone.services.storageCleaner.freeCategory('loopVideo');
    expect(await listCloudIds(phone, 'light_copy')).toEqual([]);

    phone.platform.network.setConnectionType('unmetered');
    await phone.platform.clock.advance(UPLOAD_DURATION_MS);

    expect(await listCloudIds(phone, 'light_copy')).toHaveLength(1);
  });

  it('deletes a waiting copy with its trip', async () => {
    const phone = await launchSignedInPhone();
    phone.platform.network.setConnectionType('offline');
    await recordTrip(phone);
    expect(await listLightCopyFiles(phone)).toHaveLength(1);

    await phone.services.history.deleteTrip((await phone.readLastTrip()).id);
    await phone.platform.clock.settle();

    expect(await listLightCopyFiles(phone)).toEqual([]);
    expect((await phone.services.uploadQueue.readJobStatuses('light_copy')).size).toBe(0);
  });

  it('deletes the cloud copy of a deleted segment', async () => {
    const phone = await launchSignedInPhone();
    await recordTrip(phone);

    const trip = await phone.readLastTrip();
    await phone.services.segmentLibrary.deleteSegments(trip, await phone.readSegments());
    await phone.platform.clock.advance(UPLOAD_DURATION_MS);

    expect(await listCloudIds(phone, 'light_copy')).toEqual([]);
  });
});

describe('light copies during a trip that fills loop storage', () => {
  async function launchNearlyFullPhone() {
    const phone = await launchSignedInPhone();
    phone.platform.battery.setStatus({level: 0.9, isPluggedIn: true});
    phone.platform.fileSystem.setFreeBytes(1.25e9);
    return phone;
  }

  async function driveIntoStalledTranscode() {
    const phone = await launchNearlyFullPhone();
    const signals = stallTranscodes(phone);
    await phone.startTrip();
    await phone.drive(64);
    return {phone, signals};
  }

  it('uploads the copy of a segment that is overwritten before the trip ends', async () => {
    const phone = await launchNearlyFullPhone();
    await phone.startTrip();

    await phone.drive(184);

    const [segment] = await phone.readSegments();
    expect(segment.state).toBe('overwritten');
    expect(await listCloudIds(phone, 'light_copy')).toContain(segment.id);
  });

  it('makes none on battery power', async () => {
    const phone = await launchNearlyFullPhone();
    phone.platform.battery.setStatus({level: 0.9, isPluggedIn: false});
    await phone.startTrip();

    await phone.drive(64);

    expect(phone.platform.videoProcessor.transcodes).toEqual([]);
  });

  it('aborts the transcode at an event', async () => {
    const {phone, signals} = await driveIntoStalledTranscode();

    phone.services.eventRecorder.saveMoment();
    await phone.drive(1);

    expect(signals.map(signal => signal.aborted)).toEqual([true]);
  });

  it('makes no further copy after a camera fault during a transcode', async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => undefined);
    const {phone, signals} = await driveIntoStalledTranscode();

    phone.platform.camera.setFault('failed');
    phone.platform.camera.setFault(null);
    await phone.drive(70);

    expect(signals.map(signal => signal.aborted)).toEqual([true]);
  });
});

describe('restore', () => {
  async function restoreOnSecondPhone() {
    const firstPhone = await launchSignedInPhone();
    await recordTrip(firstPhone);
    const secondPhone = await launchSignedInPhone();
    await secondPhone.services.cloudRestore.restoreAll();
    return {firstPhone, secondPhone};
  }

  it('lists the day’s video and photo on a second phone', async () => {
    const {secondPhone} = await restoreOnSecondPhone();

    const {timeline} = await loadLastDayTrip(secondPhone);

    expect(timeline).toMatchObject([
      {kind: 'video', segment: {localPath: null}, photo: {localPath: null}},
    ]);
  });

  it('plays the light copy on a second phone', async () => {
    const {secondPhone} = await restoreOnSecondPhone();
    const [segment] = await secondPhone.readSegments();

    const player = new PlayerStore(secondPhone.services, {segmentId: segment.id});
    await player.loadItem();
    await secondPhone.platform.clock.settle();

    expect((await fetch(player.source.state.uri)).headers.get('content-type')).toMatch(/mp4/);
  });

  it('keeps a video on the day when its local file is gone', async () => {
    const phone = await launchSignedInPhone();
    await recordTrip(phone);

    await phone.services.storageCleaner.freeCategory('loopVideo');

    expect((await loadLastDayTrip(phone)).timeline).toMatchObject([{kind: 'video'}]);
  });

  it('forgets a video that the first phone deleted', async () => {
    const {firstPhone, secondPhone} = await restoreOnSecondPhone();
    const trip = await firstPhone.readLastTrip();
    await firstPhone.services.segmentLibrary.deleteSegments(trip, await firstPhone.readSegments());
    await firstPhone.platform.clock.advance(UPLOAD_DURATION_MS);

    await secondPhone.services.cloudRestore.restoreAll();

    expect((await loadLastDayTrip(secondPhone)).timeline).toEqual([]);
  });

  it('shows no copy past its expiry', async () => {
    const {secondPhone} = await restoreOnSecondPhone();

    secondPhone.platform.clock.jumpWallClock(16 * DAY_MS);

    expect(await loadLastDayTrip(secondPhone)).toMatchObject({timeline: [], photos: []});
  });
});
