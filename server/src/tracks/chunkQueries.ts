import {API_LIMITS} from '@dashcam/core/api/limits';
import type {CloudTrip, RouteChunk} from '@dashcam/core/api/tripRoute';
import {sql} from 'kysely';

import type {Database} from '../database/database';
import type {RouteChunkTable} from '../database/schema';

/** A row's header and index entry. It counts toward the quota, so tiny chunks cannot evade it. */
const ROW_OVERHEAD_BYTES = 80;

export type ChunkRow = Omit<RouteChunkTable, 'tripKey'>;

/** Both ends are inclusive. */
export interface Period {
  fromTimestamp: number;
  toTimestamp: number;
}

interface ChunkUpload {
  userId: string;
  trip: CloudTrip;
  rows: ChunkRow[];
  timestamp: number;
}

/**
 * Inserts the rows that the trip lacks and updates its end, span, size and expiry. Returns `false`,
 * changing nothing, when the trip is not stored or the account's route is at its quota.
 */
export async function appendChunks(database: Database, upload: ChunkUpload): Promise<boolean> {
  const {userId, trip, rows, timestamp} = upload;
  const {numAffectedRows} = await sql`
    with trip as (
      select key from trips
      where user_id = ${userId} and id = ${trip.id} and ${API_LIMITS.routeQuotaBytes} > (
        select coalesce(sum(size_bytes), 0) from trips
        where user_id = ${userId} and expires_at > ${timestamp}
      )
      for no key update
    ), inserted as (
      insert into route_chunks
        (trip_key, sequence_number, first_timestamp, last_timestamp, expires_at, data)
      select * from trip, unnest(
        ${rows.map(row => row.sequenceNumber)}::integer[],
        ${rows.map(row => row.firstTimestamp)}::bigint[],
        ${rows.map(row => row.lastTimestamp)}::bigint[],
        ${rows.map(row => row.expiresAt)}::bigint[],
        ${rows.map(row => row.data)}::bytea[]
      )
      on conflict do nothing
      returning first_timestamp, last_timestamp, expires_at, length(data) as data_size_bytes
    ), added as (
      select
        min(first_timestamp) as first_timestamp,
        max(last_timestamp) as last_timestamp,
        max(expires_at) as expires_at,
        coalesce(sum(data_size_bytes + ${ROW_OVERHEAD_BYTES}), 0) as size_bytes
      from inserted
    )
    update trips set
      ended_at = greatest(trips.ended_at, ${trip.endedAt}),
      first_timestamp = least(trips.first_timestamp, added.first_timestamp),
      last_timestamp = greatest(trips.last_timestamp, added.last_timestamp),
      expires_at = greatest(trips.expires_at, added.expires_at),
      size_bytes = trips.size_bytes + added.size_bytes
    from trip, added
    where trips.key = trip.key`.execute(database);
  return numAffectedRows === 1n;
}

/** Returns the unexpired chunks that overlap `period`, in order, by trip key. */
export async function findChunks(
  database: Database,
  tripKeys: number[],
  period: Period,
  timestamp: number,
): Promise<Map<number, RouteChunk[]>> {
  const rows = await database
    .selectFrom('routeChunks')
    .select(['tripKey', 'sequenceNumber', 'data'])
    .where('tripKey', '=', sql<number>`any(${tripKeys})`)
    .where('lastTimestamp', '>=', period.fromTimestamp)
    .where('firstTimestamp', '<=', period.toTimestamp)
    .where('expiresAt', '>', timestamp)
    .orderBy('tripKey')
    .orderBy('sequenceNumber')
    .execute();
  const chunksByTripKey = new Map<number, RouteChunk[]>(tripKeys.map(key => [key, []]));
  for (const {tripKey, sequenceNumber, data} of rows) {
    chunksByTripKey.get(tripKey)?.push({sequenceNumber, data});
  }
  return chunksByTripKey;
}
