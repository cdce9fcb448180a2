import {encodeTrackChunk} from '@dashcam/core/tracks/trackChunk';
import type {TrackPoint} from '@dashcam/core/tracks/trackPoint';

import type {Database} from '../../../database/Database';
import type {TrackChunk, Trip} from '../entities';
import {deleteTailPoints, insertTrackChunk, readNextSequenceNumber} from '../trackQueries';
import {saveTrip} from '../tripQueries';

/** Atomically moves the oldest `points` of the tail into the next chunk, and saves `trip`. */
export function sealChunk(
  database: Database,
  trip: Trip,
  points: readonly TrackPoint[],
): Promise<TrackChunk> {
  const timestamps = points.map(point => point.timestamp);
  return database.runTransaction(async transaction => {
    const chunk: TrackChunk = {
      tripId: trip.id,
      sequenceNumber: await readNextSequenceNumber(transaction, trip.id),
      fromTimestamp: Math.min(...timestamps),
      toTimestamp: Math.max(...timestamps),
      pointCount: points.length,
      data: encodeTrackChunk(points),
    };
    await insertTrackChunk(transaction, chunk);
    await deleteTailPoints(transaction, chunk);
    await saveTrip(transaction, trip);
    return chunk;
  });
}
