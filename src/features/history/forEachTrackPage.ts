import {decodeTrackChunk} from '@dashcam/core/tracks/trackChunk';
import type {TrackPoint} from '@dashcam/core/tracks/trackPoint';

import type {QueryExecutor} from '../../database/Database';
import type {TrackChunk} from '../recording/entities';

/** Each page is one asynchronous query, so the JavaScript thread is free between pages. */
const PAGE_CHUNK_COUNT = 5;

type ChunkRow = Pick<TrackChunk, 'sequenceNumber' | 'data'>;

/**
 * Passes a trip's stored points to `onPoints`, a few minutes at a time. Returns the sequence
 * number at which a later call resumes.
 */
export async function forEachTrackPage(
  database: QueryExecutor,
  start: Pick<TrackChunk, 'tripId' | 'sequenceNumber'>,
  onPoints: (points: TrackPoint[]) => void | Promise<void>,
): Promise<number> {
  let {sequenceNumber} = start;
  let chunks: ChunkRow[];
  do {
    chunks = await database.executeQuery<ChunkRow>(
      `SELECT sequence_number AS sequenceNumber, data FROM track_chunks
      WHERE trip_id = ? AND sequence_number >= ? ORDER BY sequence_number LIMIT ?`,
      [start.tripId, sequenceNumber, PAGE_CHUNK_COUNT],
    );
    for (const chunk of chunks) {
      await onPoints(decodeOrSkipChunk(start.tripId, chunk));
      sequenceNumber = chunk.sequenceNumber + 1;
    }
  } while (chunks.length === PAGE_CHUNK_COUNT);
  return sequenceNumber;
}

/** A damaged chunk costs its own minute of the route, not the whole trip. */
function decodeOrSkipChunk(tripId: string, {sequenceNumber, data}: ChunkRow): TrackPoint[] {
  try {
    return decodeTrackChunk(data);
  } catch (error) {
    console.warn(`Skipped chunk ${sequenceNumber} of trip ${tripId}`, error);
    return [];
  }
}
