import {decodeTrackChunk} from '@dashcam/core/tracks/trackChunk';
import type {TrackPoint} from '@dashcam/core/tracks/trackPoint';

import type {QueryExecutor} from '../../database/Database';
import type {TripRange} from './entities';
import {listTailPoints, listTrackChunks} from './trackQueries';

/** The stored points in `range`, oldest first, including those of a running trip. */
export async function readTrackPoints(
  database: QueryExecutor,
  {tripId, fromTimestamp, toTimestamp}: TripRange,
): Promise<TrackPoint[]> {
  // Points move from the tail to a chunk. In this order a move between the reads loses none.
  const tailPoints = await listTailPoints(database, tripId);
  const chunks = await listTrackChunks(database, tripId, fromTimestamp, toTimestamp);
  const sealedUntilTimestamp = chunks.at(-1)?.toTimestamp ?? -Infinity;
  return [
    ...chunks.flatMap(chunk => decodeTrackChunk(chunk.data)),
    ...tailPoints.filter(point => point.timestamp > sealedUntilTimestamp),
  ].filter(point => point.timestamp >= fromTimestamp && point.timestamp <= toTimestamp);
}
