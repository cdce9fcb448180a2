import type {Services} from '../../src/app/createServices';
import type {Trip, VideoSegment} from '../../src/features/recording/entities';
import type {FakePlatform} from '../fakes/createFakePlatform';
import {createTestTrack} from './createTestTrack';
import {createTestSegment, saveTestSegment, saveTestTrip} from './saveTestTrip';

const SEGMENT_SIZE_BYTES = 1000;

/**
 * Stores a guest trip of three minutes from 09:00 in São Paulo, whose speed in m/s is a tenth of
 * the elapsed seconds, with its segments, photos and their files. The overrides go by minute.
 */
export async function savePlayableTrip(
  {database}: Pick<Services, 'database'>,
  {fileSystem}: Pick<FakePlatform, 'fileSystem'>,
  overrides: Record<number, Partial<VideoSegment>> = {},
): Promise<{trip: Trip; segments: VideoSegment[]}> {
  const points = createTestTrack({
    pointCount: 181,
    getOverrides: index => ({speedMps: index / 10}),
  });
  const trip = await saveTestTrip(database, points);
  const segments = [0, 1, 2].map(index =>
    createTestSegment(trip, index, {sizeBytes: SEGMENT_SIZE_BYTES, ...overrides[index]}),
  );
  for (const segment of segments) {
    await saveTestSegment(database, segment);
    fileSystem.padFile(`photos/${segment.id}.jpg`, 1);
    if (segment.localPath !== null) {
      fileSystem.writeFile(segment.localPath, new Uint8Array(SEGMENT_SIZE_BYTES).fill(7));
    }
  }
  return {trip, segments};
}
