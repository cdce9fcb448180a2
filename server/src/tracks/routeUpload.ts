import type {Account} from '@dashcam/core/api/accountEndpoints';
import {API_LIMITS} from '@dashcam/core/api/limits';
import type {RouteChunk, TripRoute} from '@dashcam/core/api/tripRoute';
import {getEntitlement} from '@dashcam/core/plans/entitlement';
import {getRecordingExpiry} from '@dashcam/core/plans/retention';
import {decodeTrackChunk, TrackChunkError} from '@dashcam/core/tracks/trackChunk';
import type {TrackPoint} from '@dashcam/core/tracks/trackPoint';

import {runWithAccountLock} from '../account/accountQueries';
import type {ServerContext} from '../context';
import {ApiError} from '../http/ApiError';
import {assertNotDeleted} from '../retention/tombstones';
import {appendChunks, type ChunkRow} from './chunkQueries';
import {countOtherTrips, insertTrip} from './tripQueries';

const {maxChunksPerRequest, maxPointsPerRequest, maxTripsPerAccount, routeQuotaBytes} = API_LIMITS;

function decodeChunk({sequenceNumber, data}: RouteChunk): TrackPoint[] {
  try {
    return decodeTrackChunk(data);
  } catch (error) {
    if (error instanceof TrackChunkError) {
      throw new ApiError('invalid_request', `Chunk ${sequenceNumber}: ${error.message}`);
    }
    throw error;
  }
}

/** Decodes every chunk, so that no reader ever meets an invalid one. */
function createChunkRows(
  chunks: RouteChunk[],
  getExpiry: (recordedAt: number) => number,
): ChunkRow[] {
  if (chunks.length > maxChunksPerRequest) {
    throw new ApiError(
      'payload_too_large',
      `chunkCount (${chunks.length}) must be at most ${maxChunksPerRequest}`,
    );
  }
  let pointCount = 0;
  return chunks.map(chunk => {
    const points = decodeChunk(chunk);
    pointCount += points.length;
    if (pointCount > maxPointsPerRequest) {
      throw new ApiError('payload_too_large', `pointCount must be at most ${maxPointsPerRequest}`);
    }
    const firstTimestamp = (points[0] as TrackPoint).timestamp;
    const lastTimestamp = (points.at(-1) as TrackPoint).timestamp;
    return {...chunk, firstTimestamp, lastTimestamp, expiresAt: getExpiry(lastTimestamp)};
  });
}

/** Idempotent, and independent of the order in which a trip's uploads arrive. */
export async function storeRoute(
  {database, preparedDatabase, clock}: ServerContext,
  account: Account,
  {trip, chunks}: TripRoute,
): Promise<void> {
  const timestamp = clock.getTimestamp();
  const {tier} = getEntitlement(account, timestamp);
  const getExpiry = (recordedAt: number): number => getRecordingExpiry(tier, recordedAt, timestamp);
  const rows = createChunkRows(chunks, getExpiry).filter(row => row.expiresAt > timestamp);
  const userId = account.id;

  // Every upload of a trip after its first ends here, with one statement and no account lock.
  if (await appendChunks(preparedDatabase, {userId, trip, rows, timestamp})) {
    return;
  }

  const expiresAt = getExpiry(trip.startedAt);
  if (rows.length === 0 && expiresAt <= timestamp) {
    return;
  }
  await runWithAccountLock(database, userId, async transaction => {
    await assertNotDeleted(transaction, {userId, kind: 'trip', id: trip.id});
    if ((await countOtherTrips(transaction, userId, trip.id, timestamp)) >= maxTripsPerAccount) {
      throw new ApiError('quota_exceeded', `tripCount must be at most ${maxTripsPerAccount}`);
    }
    await insertTrip(transaction, userId, trip, expiresAt);
    if (!(await appendChunks(transaction, {userId, trip, rows, timestamp}))) {
      throw new ApiError('quota_exceeded', `Route must take at most ${routeQuotaBytes} bytes`);
    }
  });
}
