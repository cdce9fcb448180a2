import type {LivePosition, ViewerList} from '@dashcam/core/api/familyEndpoints';
import {DAY_MS} from '@dashcam/core/durations';
import {sql} from 'kysely';

import type {ServerContext} from '../context';
import {listViewers} from './grantQueries';

/** How long viewers are told when the last trip ended. */
const ROW_LIFETIME_MS = DAY_MS;

interface LiveUpdate {
  tripId: string;
  timestamp: number;
  /** `null` ends the trip. */
  position: LivePosition | null;
}

/**
 * Stores `update` and lists the viewers, in one prepared statement. The newest update wins, except
 * that a trip's end wins over every position of that trip. Without a viewer nothing is stored.
 */
export function saveLiveUpdate(
  {preparedDatabase, clock}: ServerContext,
  ownerId: string,
  update: LiveUpdate,
): Promise<ViewerList> {
  const serverTimestamp = clock.getTimestamp();
  // A timestamp in the future would block the updates that follow it.
  const timestamp = Math.min(update.timestamp, serverTimestamp);
  const position = update.position && JSON.stringify(update.position);
  const withUpsert = sql`
    with upsert as (
      insert into live_positions as stored (user_id, trip_id, timestamp, position, expires_at)
      select ${ownerId}::uuid, ${update.tripId}::uuid, ${timestamp}::bigint, ${position}::json,
        ${timestamp + ROW_LIFETIME_MS}::bigint
      where exists(select from family_grants where user_id = ${ownerId})
      on conflict (user_id) do update set
        trip_id = excluded.trip_id,
        timestamp = greatest(stored.timestamp, excluded.timestamp),
        position = excluded.position,
        expires_at = excluded.expires_at
      where case
        when stored.trip_id = excluded.trip_id and stored.position is null then false
        when stored.trip_id = excluded.trip_id and excluded.position is null then true
        else excluded.timestamp >= stored.timestamp
      end
    )`;
  return listViewers(preparedDatabase, ownerId, serverTimestamp, withUpsert);
}
