import {MINUTE_MS} from '@dashcam/core/durations';
import fc from 'fast-check';

import {RecordingHarness} from '../../../dev/testing/RecordingHarness';
import type {VideoSegment} from '../recording/entities';
import {insertPhoto} from '../recording/photoQueries';
import {saveSegment, selectSegments} from '../recording/segmentQueries';
import {pinSegments, unpinSegments} from './pinQueries';

const MB = 1_000_000;

let harness: RecordingHarness;
let tripId: string;

/** A 1 GB cap and one empty earlier trip. */
async function setUpHarness() {
  harness = await RecordingHarness.create();
  await harness.services.settings.updateSettings({storageCapGb: 1});
  await harness.startTrip();
  await harness.services.recorder.stopTrip();
  tripId = (await harness.readLastTrip()).id;
}

beforeEach(setUpHarness);

/** Stores consecutive one-minute segments, whose ids are their indexes. */
async function storeSegments(segments: Partial<VideoSegment>[]) {
  for (const [index, overrides] of segments.entries()) {
    const segment: VideoSegment = {
      id: String(index),
      tripId,
      camera: 'road',
      state: 'complete',
      startedAt: index * MINUTE_MS,
      durationS: 59,
      localPath: `segments/${index}.mp4`,
      sizeBytes: 400 * MB,
      hasAudio: true,
      isProtected: false,
      ...overrides,
    };
    harness.platform.fileSystem.padFile(segment.localPath!, segment.sizeBytes);
    await saveSegment(harness.services.database, segment);
  }
}

function pinSegment(index: number) {
  const timestamp = index * MINUTE_MS + 1000;
  return pinSegments(harness.services.database, `pin-${index}`, {
    tripId,
    fromTimestamp: timestamp,
    toTimestamp: timestamp,
  });
}

/** Returns the indexes of the overwritten segments. */
async function reclaimSpace() {
  await harness.services.storage.reclaimSpace(null);
  const segments = await selectSegments(
    harness.services.database,
    "WHERE state = 'overwritten' ORDER BY started_at",
  );
  return segments.map(segment => Number(segment.id));
}

describe('reclaimSpace', () => {
  it('deletes nothing within the cap', async () => {
    await storeSegments([{}, {}]);

    expect(await reclaimSpace()).toEqual([]);
  });

  it('deletes the oldest unprotected segment when usedBytes exceeds capBytes', async () => {
    await storeSegments([{isProtected: true}, {}, {}]);

    expect(await reclaimSpace()).toEqual([1]);
    expect(await harness.platform.fileSystem.getSizeBytes('segments/1.mp4')).toBeNull();
  });

  it('spares the newest segment after the date was set back', async () => {
    await storeSegments([{}, {}, {startedAt: -MINUTE_MS}]);

    expect(await reclaimSpace()).toEqual([0]);
  });

  it('keeps 1 GB of the device free within the cap', async () => {
    await storeSegments([{}, {}]);
    harness.platform.fileSystem.setFreeBytes(900 * MB);

    expect(await reclaimSpace()).toEqual([0]);
  });

  it('counts event clips toward the cap', async () => {
    await storeSegments([{}, {}]);
    harness.services.storage.setEventClipBytes(300 * MB);

    expect(await reclaimSpace()).toEqual([0]);
  });

  it('spares a pinned segment after a relaunch', async () => {
    await storeSegments([{}, {}, {}]);
    await pinSegment(0);
    harness = await harness.relaunch();

    expect(await reclaimSpace()).toEqual([1]);
  });

  it('deletes a segment once it is unpinned', async () => {
    await storeSegments([{}, {}, {}]);
    await pinSegment(0);
    await unpinSegments(harness.services.database, 'pin-0');

    expect(await reclaimSpace()).toEqual([0]);
  });

  it('spares the pre-roll while a range of another trip is retained', async () => {
    await storeSegments([{sizeBytes: 1200 * MB}]);
    const {storage} = harness.services;
    storage.retainSegments({tripId: 'other', fromTimestamp: 0, toTimestamp: 1});

    await storage.reclaimSpace({tripId, fromTimestamp: 30_000, toTimestamp: 60_000});

    expect(storage.usedBytes).toBe(1200 * MB);
  });

  it('deletes the excess once when called twice at a time', async () => {
    await storeSegments([{}, {}, {}]);
    const [, deletedIndexes] = await Promise.all([reclaimSpace(), reclaimSpace()]);

    expect(deletedIndexes).toEqual([0]);
  });

  it('deletes the oldest photos beyond a tenth of the cap', async () => {
    const {database, storage} = harness.services;
    for (const timestamp of [1, 2, 3]) {
      const photo = {
        id: `photo-${timestamp}`,
        tripId,
        timestamp,
        latitude: null,
        longitude: null,
        localPath: `photos/${timestamp}.jpg`,
        sizeBytes: 40 * MB,
      };
      harness.platform.fileSystem.padFile(photo.localPath, photo.sizeBytes);
      await insertPhoto(database, photo);
    }
    await storage.reclaimSpace(null);

    const files = await harness.platform.fileSystem.listFiles('photos');
    expect(files.map(file => file.path)).toEqual(['photos/2.jpg', 'photos/3.jpg']);
  });

  it('deletes exactly the shortest oldest run of deletable segments that meets the cap', async () => {
    const segmentArbitrary = fc.record({
      sizeBytes: fc.integer({min: 1, max: 300 * MB}),
      kind: fc.constantFrom('loop', 'loop', 'loop', 'protected', 'pinned', 'writing'),
    });
    const property = fc.asyncProperty(
      fc.array(segmentArbitrary, {maxLength: 25, size: 'max'}),
      async segments => {
        await setUpHarness();
        await storeSegments(
          segments.map(({sizeBytes, kind}) => ({
            sizeBytes,
            isProtected: kind === 'protected',
            state: kind === 'writing' ? 'writing' : 'complete',
          })),
        );
        let usedBytes = segments.reduce((totalBytes, {sizeBytes}) => totalBytes + sizeBytes, 0);
        const expected: number[] = [];
        for (const [index, {kind, sizeBytes}] of segments.entries()) {
          if (kind === 'pinned') {
            await pinSegment(index);
          } else if (kind === 'loop' && usedBytes > 1000 * MB) {
            expected.push(index);
            usedBytes -= sizeBytes;
          }
        }

        expect(await reclaimSpace()).toEqual(expected);
        expect(harness.services.storage.usedBytes).toBe(usedBytes);
      },
    );
    await fc.assert(property, {seed: 1, numRuns: 40});
  });
});

describe('figures', () => {
  it('gives the room before the loop as bytes and as recording time', async () => {
    await storeSegments([{}]);
    const {storage} = harness.services;
    await storage.refreshUsage();

    expect([storage.remainingBytes, storage.remainingRecordingS]).toEqual([600 * MB, 600]);
  });

  it('subtracts the segments of a deleted trip', async () => {
    await storeSegments([{}, {isProtected: true}]);
    const {database, storage} = harness.services;
    await database.executeQuery('DELETE FROM trips');
    await storage.refreshUsage();

    expect(storage.usedBytes).toBe(0);
  });
});

describe('during a trip', () => {
  it('records at 720p with a warning when everything is protected', async () => {
    await storeSegments([{isProtected: true, sizeBytes: 1000 * MB}]);
    await harness.startTrip();
    await harness.platform.clock.advance(200_000);

    expect(harness.platform.camera.openedConfigurations.slice(1)).toMatchObject([
      {quality: '720p'},
    ]);
    expect(harness.activeTrip.warnings).toEqual(['all_protected']);
  });

  it('keeps the pre-roll when everything else is protected', async () => {
    await storeSegments([{isProtected: true, sizeBytes: 1000 * MB}]);
    await harness.startTrip();
    await harness.platform.clock.advance(135_000);

    const states = (await harness.readSegments()).slice(1).map(segment => segment.state);
    expect(states).toEqual(['overwritten', 'complete', 'writing']);
  });

  it('logs the route only when the device is full', async () => {
    harness.platform.fileSystem.setFreeBytes(200 * MB);
    await harness.platform.clock.advance(1000);
    await harness.startTrip();
    await harness.drive(5);

    expect(harness.activeTrip.warnings).toEqual(['device_full']);
    expect(await harness.readPoints()).toHaveLength(5);
  });

  it('records again when space is freed', async () => {
    harness.platform.fileSystem.setFreeBytes(200 * MB);
    await harness.startTrip();
    harness.platform.fileSystem.setFreeBytes(5000 * MB);
    await harness.platform.clock.advance(15_000);

    expect(harness.activeTrip.video.status).toBe('recording');
  });
});
