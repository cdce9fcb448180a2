import {createFakePlatform} from '../../../dev/fakes/createFakePlatform';
import {createTestEventRecord} from '../../../dev/testing/createTestEventRecord';
import {savePlayableTrip} from '../../../dev/testing/savePlayableTrip';
import {createServices} from '../../app/createServices';
import {findEvent, saveClipFile, saveEventRecord} from '../events/eventQueries';
import {pinSegments} from './pinQueries';

let platform;
let services;
let trip;
let segments;

beforeEach(async () => {
  platform = await createFakePlatform();
  services = await createServices(platform);
  ({trip, segments} = await savePlayableTrip(services, platform, {1: {isProtected: true}}));
});

async function listPaths(directory) {
  return (await platform.fileSystem.listFiles(directory)).map(file => file.path);
}

async function saveEventWithClip({isClipPending = false} = {}) {
  const record = createTestEventRecord();
  await saveEventRecord(services.database, record, {isClipPending});
  await saveClipFile(services.database, record.id, {path: 'events/clip.mp4', sizeBytes: 1});
  platform.fileSystem.padFile('events/clip.mp4', 1);
  return record.id;
}

it('keeps protected video when it frees loop video', async () => {
  await services.storageCleaner.freeCategory('loopVideo');

  expect(await listPaths('segments')).toEqual([segments[1].localPath]);
});

it('keeps loop video when it frees protected video', async () => {
  await services.storageCleaner.freeCategory('protectedVideo');

  expect(await listPaths('segments')).toEqual([segments[0].localPath, segments[2].localPath]);
});

it('frees photos', async () => {
  await services.storageCleaner.freeCategory('photo');

  expect(await listPaths('photos')).toEqual([]);
  expect(services.storage.usage.photoBytes).toBe(0);
});

it('keeps an event when it frees its clip', async () => {
  const eventId = await saveEventWithClip();

  await services.storageCleaner.freeCategory('eventClip');

  expect(await listPaths('events')).toEqual([]);
  expect(await findEvent(services.database, eventId)).toMatchObject({clipPath: null});
});

it('keeps a clip that is waiting to upload', async () => {
  const job = {accountId: 'ana', kind: 'event_clip', entityId: await saveEventWithClip()};
  await services.uploadQueue.enqueueJob(services.database, job);

  await services.storageCleaner.freeCategory('eventClip');

  expect(await listPaths('events')).toHaveLength(1);
});

it('keeps an early clip, whose file the final clip is about to replace', async () => {
  await saveEventWithClip({isClipPending: true});

  await services.storageCleaner.freeCategory('eventClip');

  expect(await listPaths('events')).toHaveLength(1);
});

it('keeps the video from which a clip is still to be cut', async () => {
  await pinSegments(services.database, 'event', {
    tripId: trip.id,
    fromTimestamp: 0,
    toTimestamp: 1,
  });

  await services.storageCleaner.freeCategory('loopVideo');

  expect(await listPaths('segments')).toHaveLength(3);
});

it('keeps the video of another account', async () => {
  await services.database.executeQuery("UPDATE trips SET account_id = 'bruno'");

  await services.storageCleaner.freeCategory('loopVideo');

  expect(await listPaths('segments')).toHaveLength(3);
});
