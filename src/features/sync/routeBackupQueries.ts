import type {RouteChunk} from '@dashcam/core/api/tripRoute';

import type {QueryExecutor} from '../../database/Database';

export interface RouteBackupState {
  tripId: string;
  /** The chunks before this number are in the cloud, or too old for it. */
  nextSequenceNumber: number;
  /** The trip has ended, and the server has its end and its last chunk. */
  isComplete: boolean;
  /** Identifies the cloud's content for a restored trip; `null` when this phone recorded it. */
  cloudVersion: string | null;
}

/** Does nothing when the trip has been deleted or no longer belongs to `accountId`. */
export async function saveRouteBackupState(
  database: QueryExecutor,
  accountId: string,
  state: RouteBackupState,
): Promise<void> {
  await database.executeQuery(
    `INSERT OR REPLACE INTO route_backups (trip_id, next_sequence_number, is_complete, cloud_version)
     SELECT id, ?, ?, ? FROM trips WHERE id = ? AND account_id = ?`,
    [
      state.nextSequenceNumber,
      Number(state.isComplete),
      state.cloudVersion,
      state.tripId,
      accountId,
    ],
  );
}

export function selectUnsentChunks(
  database: QueryExecutor,
  tripId: string,
  minTimestamp: number,
  maxChunkCount: number,
): Promise<RouteChunk[]> {
  return database.executeQuery<RouteChunk>(
    `SELECT sequence_number AS sequenceNumber, data FROM track_chunks
     WHERE trip_id = ? AND to_timestamp >= ? AND sequence_number >=
       coalesce((SELECT next_sequence_number FROM route_backups WHERE trip_id = ?), 0)
     ORDER BY sequence_number LIMIT ?`,
    [tripId, minTimestamp, tripId, maxChunkCount],
  );
}

/** The trips of any account whose backup is incomplete, oldest first. */
export async function selectIncompleteTripIds(database: QueryExecutor): Promise<string[]> {
  const rows = await database.executeQuery<{id: string}>(
    `SELECT id FROM trips LEFT JOIN route_backups ON trip_id = id
     WHERE account_id IS NOT NULL AND is_complete IS NOT 1 ORDER BY started_at`,
  );
  return rows.map(row => row.id);
}

/** True when the trip is absent and not being deleted, or was restored at another `cloudVersion`. */
export async function isRestoreNeeded(
  database: QueryExecutor,
  tripId: string,
  cloudVersion: string,
): Promise<boolean> {
  const rows = await database.executeQuery(
    `SELECT 1 FROM upload_jobs WHERE kind = 'trip_deletion' AND entity_id = ?
     UNION ALL
     SELECT 1 FROM trips LEFT JOIN route_backups ON trip_id = id
     WHERE id = ? AND (cloud_version IS NULL OR cloud_version = ?)`,
    [tripId, tripId, cloudVersion],
  );
  return rows.length === 0;
}

export async function selectRestoredTripIds(
  database: QueryExecutor,
  accountId: string,
): Promise<string[]> {
  const rows = await database.executeQuery<{id: string}>(
    `SELECT id FROM trips JOIN route_backups ON trip_id = id
     WHERE account_id = ? AND cloud_version IS NOT NULL`,
    [accountId],
  );
  return rows.map(row => row.id);
}

/** A restored trip has no files, so the rows that cascade from it are all that it has. */
export async function deleteRestoredTrip(database: QueryExecutor, tripId: string): Promise<void> {
  await database.executeQuery('DELETE FROM trips WHERE id = ?', [tripId]);
}

export async function deleteAccountRouteBackups(
  database: QueryExecutor,
  accountId: string,
): Promise<void> {
  await database.executeQuery(
    'DELETE FROM route_backups WHERE trip_id IN (SELECT id FROM trips WHERE account_id = ?)',
    [accountId],
  );
}
