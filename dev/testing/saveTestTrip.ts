import {encodeTrackChunk, TRACK_CHUNK_POINT_COUNT} from '@dashcam/core/tracks/trackChunk';
import type {TrackPoint} from '@dashcam/core/tracks/trackPoint';
import {computeTrackStatistics} from '@dashcam/core/tracks/trackStatistics';

import type {QueryExecutor} from '../../src/database/Database';
import type {Trip, VideoSegment} from '../../src/features/recording/entities';
import {insertPhoto} from '../../src/features/recording/photoQueries';
import {saveSegment} from '../../src/features/recording/segmentQueries';
import {insertTrackChunk} from '../../src/features/recording/trackQueries';
import {saveTrip} from '../../src/features/recording/tripQueries';

/** Stores an ended guest trip in São Paulo that spans `points`, as the recorder would. */
export async function saveTestTrip(
  database: QueryExecutor,
  points: TrackPoint[],
  overrides: Partial<Trip> = {},
): Promise<Trip> {
  const trip: Trip = {
    id: crypto.randomUUID(),
    accountId: null,
    vehicleType: 'car',
    state: 'ended',
    startedAt: points[0]?.timestamp ?? 0,
    endedAt: points.at(-1)?.timestamp ?? 0,
    timeZone: 'America/Sao_Paulo',
    utcOffsetMinutes: -180,
    ...computeTrackStatistics(points),
    ...overrides,
  };
  await saveTrip(database, trip);
  for (let index = 0; index < points.length; index += TRACK_CHUNK_POINT_COUNT) {
    const chunkPoints = points.slice(index, index + TRACK_CHUNK_POINT_COUNT);
    await insertTrackChunk(database, {
      tripId: trip.id,
      sequenceNumber: index / TRACK_CHUNK_POINT_COUNT,
      fromTimestamp: chunkPoints[0]?.timestamp ?? 0,
      toTimestamp: chunkPoints.at(-1)?.timestamp ?? 0,
      pointCount: chunkPoints.length,
      data: encodeTrackChunk(chunkPoints),
    });
  }
  return trip;
}

/** The trip's complete road segment for the minute at `index`. */
export function createTestSegment(
  trip: Pick<Trip, 'id' | 'startedAt'>,
  index: number,
  overrides: Partial<VideoSegment> = {},
): VideoSegment {
  const id = `${trip.id}-${index}`;
  return {
    id,
    tripId: trip.id,
    camera: 'road',
    state: 'complete',
    startedAt: trip.startedAt + index * 60_000,
    durationS: 60,
    localPath: `segments/${id}.mp4`,
    sizeBytes: 60e6,
    hasAudio: true,
    isProtected: false,
    ...overrides,
  };
}

/** Stores the rows, without files, of a segment and of the photo taken from it. */
export async function saveTestSegment(
  database: QueryExecutor,
  segment: VideoSegment,
): Promise<void> {
  await saveSegment(database, segment);
  await insertPhoto(database, {
    id: segment.id,
    tripId: segment.tripId,
    timestamp: segment.startedAt,
    latitude: null,
    longitude: null,
    localPath: `photos/${segment.id}.jpg`,
    sizeBytes: 100e3,
  });
}
