import type {RouteChunk} from '@dashcam/core/api/tripRoute';
import {encodeTrackChunk, TRACK_CHUNK_POINT_COUNT} from '@dashcam/core/tracks/trackChunk';
import type {TrackPoint} from '@dashcam/core/tracks/trackPoint';

/** Splits a trip's points into numbered chunks, as the recorder does. */
export function createTestChunks(points: TrackPoint[]): RouteChunk[] {
  const chunkCount = Math.ceil(points.length / TRACK_CHUNK_POINT_COUNT);
  return Array.from({length: chunkCount}, (_, sequenceNumber) => {
    const startIndex = sequenceNumber * TRACK_CHUNK_POINT_COUNT;
    const chunkPoints = points.slice(startIndex, startIndex + TRACK_CHUNK_POINT_COUNT);
    return {sequenceNumber, data: encodeTrackChunk(chunkPoints)};
  });
}
