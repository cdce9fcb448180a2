import {DAY_MS} from '@dashcam/core/durations';
import {DateTime} from 'luxon';

import {createTestEmail} from '../../../dev/server/testing/signIn';
import {
  launchGuestPhone,
  launchSignedInPhone,
  listCloudIds,
  recordAndUploadTrip,
  UPLOAD_DURATION_MS,
} from '../../../dev/testing/cloudHarness';
import {signInPhone, startFixedTimeServer} from '../../../dev/testing/connectedPhone';
import {PlayerStore} from '../player/PlayerStore';

let server;
let email;

beforeAll(async () => {
  server = await startFixedTimeServer();
});

afterAll(() => server.close());

beforeEach(() => {
  email = createTestEmail();
});

function listLightCopyFiles({platform}) {
  return platform.fileSystem.listFiles('light-copies');
}

async function loadLastDayTrip(phone) {
  const {startedAt, timeZone} = await phone.readLastTrip();
  await phone.services.history.summarizer.refreshSummaries();
  const date = DateTime.fromMillis(startedAt, {zone: timeZone}).toISODate();
  return (await phone.services.history.loadDay(date)).trips[0];
}

describe('photos', () => {
  it('uploads a photo during the trip, on cellular', async () => {
    const phone = await launchSignedInPhone(server, email);
    phone.platform.network.setConnectionType('metered');
    await phone.startTrip();

    await phone.drive(64);

    expect(await listCloudIds(phone, 'photo')).toHaveLength(1);
  });

  it('uploads the photos of guest trips once they are adopted', async () => {
    const phone = await launchGuestPhone(server);
    await recordAndUploadTrip(phone);
    await signInPhone(server, phone, email);

    await phone.services.accountManager.adoptGuestTrips();
    await phone.platform.clock.advance(UPLOAD_DURATION_MS);

    expect(await listCloudIds(phone, 'photo')).toHaveLength(1);
  });
});

describe('light copies', () => {
  it('uploads one for each segment after the trip', async () => {
    const phone = await launchSignedInPhone(server, email);

    await recordAndUploadTrip(phone, 70);

    const expectedIds = (await phone.readSegments()).map(segment => segment.id).sort();
    expect(expectedIds).toHaveLength(2);
    expect(await listCloudIds(phone, 'light_copy')).toEqual(expectedIds);
  });

  it('deletes the file after its upload', async () => {
    const phone = await launchSignedInPhone(server, email);

    await recordAndUploadTrip(phone);

    expect(await listLightCopyFiles(phone)).toEqual([]);
  });

  it('waits on cellular and uploads on Wi-Fi, although the segment is gone by then', async () => {
    const phone = await launchSignedInPhone(server, email);
    phone.platform.network.setConnectionType('metered');
    await recordAndUploadTrip(phone);
    await phone.services.storageCleaner.freeCategory('loopVideo');
    expect(await listCloudIds(phone, 'light_copy')).toEqual([]);

    phone.platform.network.setConnectionType('unmetered');
    await phone.platform.clock.advance(UPLOAD_DURATION_MS);

    expect(await listCloudIds(phone, 'light_copy')).toHaveLength(1);
  });

  it('deletes a waiting copy with its trip', async () => {
    const phone = await launchSignedInPhone(server, email);
    phone.platform.network.setConnectionType('offline');
    await recordAndUploadTrip(phone);
    expect(await listLightCopyFiles(phone)).toHaveLength(1);

    await phone.services.history.deleteTrip((await phone.readLastTrip()).id);
    await phone.platform.clock.settle();

    expect(await listLightCopyFiles(phone)).toEqual([]);
    expect((await phone.services.uploadQueue.readJobStatuses('light_copy')).size).toBe(0);
  });

  it('deletes the cloud copy of a deleted segment', async () => {
    const phone = await launchSignedInPhone(server, email);
    await recordAndUploadTrip(phone);

    const trip = await phone.readLastTrip();
    await phone.services.segmentLibrary.deleteSegments(trip, await phone.readSegments());
    await phone.platform.clock.advance(UPLOAD_DURATION_MS);

    expect(await listCloudIds(phone, 'light_copy')).toEqual([]);
  });
});

describe('restore', () => {
  async function restoreOnSecondPhone() {
    const firstPhone = await launchSignedInPhone(server, email);
    await recordAndUploadTrip(firstPhone);
    const secondPhone = await launchSignedInPhone(server, email);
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
    const phone = await launchSignedInPhone(server, email);
    await recordAndUploadTrip(phone);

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
