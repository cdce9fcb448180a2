import {decodeTrackChunk} from '@dashcam/core/tracks/trackChunk';
import type {TrackPoint} from '@dashcam/core/tracks/trackPoint';

import type {QueryExecutor} from '../../database/Database';
import type {TrackChunk} from '../recording/entities';

/** Each page is one asynchronous query, so the JavaScript thread is free between pages. */
const PAGE_CHUNK_COUNT = 5;

type ChunkRow = Pick<TrackChunk, 'sequenceNumber' | 'data'>;

/** Without a first or a last number, the range reaches that end of the trip. */
export interface ChunkRange {
  tripId: string;
  firstSequenceNumber?: number;
  lastSequenceNumber?: number;
}

/**
 * Passes the points of a trip's chunks to `onPoints`, and stops after the current page once `signal`
 * is aborted. Returns the sequence number at which a later call resumes.
 */
export async function forEachTrackPage(
  database: QueryExecutor,
  {tripId, firstSequenceNumber = 0, lastSequenceNumber = Number.MAX_SAFE_INTEGER}: ChunkRange,
  onPoints: (points: TrackPoint[]) => void | Promise<void>,
  signal?: AbortSignal,
): Promise<number> {
  let sequenceNumber = firstSequenceNumber;
  let chunks: ChunkRow[];
  do {
    chunks = await database.executeQuery<ChunkRow>(
      `SELECT sequence_number AS sequenceNumber, data FROM track_chunks
      WHERE trip_id = ? AND sequence_number BETWEEN ? AND ? ORDER BY sequence_number LIMIT ?`,
      [tripId, sequenceNumber, lastSequenceNumber, PAGE_CHUNK_COUNT],
    );
    for (const chunk of chunks) {
      await onPoints(decodeOrSkipChunk(tripId, chunk));
      sequenceNumber = chunk.sequenceNumber + 1;
    }
  } while (chunks.length === PAGE_CHUNK_COUNT && !signal?.aborted);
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
