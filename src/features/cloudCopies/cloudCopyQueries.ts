import type {QueryExecutor} from '../../database/Database';
import type {SqlValue} from '../../platform/sqlite';
import type {CloudCopy, CloudCopyKey} from './cloudCopy';

/** The rows of `day_photos` that have a local file or a cloud copy. Takes the current time. */
export const VIEWABLE_PHOTO_CONDITION = `(local_path IS NOT NULL OR EXISTS (
  SELECT 1 FROM cloud_copies WHERE kind = 'photo' AND media_id = day_photos.id
    AND cloud_copies.state = 'stored' AND expires_at > ?))`;

/** `clauses` is constant SQL that follows `FROM cloud_copies`; values go in `parameters`. */
export function selectCloudCopies(
  database: QueryExecutor,
  clauses: string,
  parameters: readonly SqlValue[] = [],
): Promise<CloudCopy[]> {
  return database.executeQuery<CloudCopy>(
    `SELECT kind, media_id AS mediaId, trip_id AS tripId, state, expires_at AS expiresAt
    FROM cloud_copies ${clauses}`,
    parameters,
  );
}

export async function findCloudCopy(
  database: QueryExecutor,
  {kind, mediaId}: CloudCopyKey,
): Promise<CloudCopy | null> {
  const clauses = 'WHERE kind = ? AND media_id = ?';
  const [copy] = await selectCloudCopies(database, clauses, [kind, mediaId]);
  return copy ?? null;
}

/** The ids of the trip's photos and segments that the cloud has at `timestamp`. */
export async function listStoredMediaIds(
  database: QueryExecutor,
  tripId: string,
  timestamp: number,
): Promise<Set<string>> {
  const clauses = "WHERE trip_id = ? AND state = 'stored' AND expires_at > ?";
  const copies = await selectCloudCopies(database, clauses, [tripId, timestamp]);
  return new Set(copies.map(copy => copy.mediaId));
}

/** Inserts `copy`, or updates the state and expiry of the one with its key. */
export async function saveCloudCopy(database: QueryExecutor, copy: CloudCopy): Promise<void> {
  await database.executeQuery(
    `INSERT INTO cloud_copies (kind, media_id, trip_id, state, expires_at) VALUES (?, ?, ?, ?, ?)
    ON CONFLICT DO UPDATE SET state = excluded.state, expires_at = excluded.expires_at`,
    [copy.kind, copy.mediaId, copy.tripId, copy.state, copy.expiresAt],
  );
}

/** Saves `copy` only if its row is still in `expectedState`, and returns whether it was. */
export async function updateCloudCopy(
  database: QueryExecutor,
  copy: CloudCopy,
  expectedState: CloudCopy['state'],
): Promise<boolean> {
  const rows = await database.executeQuery(
    `UPDATE cloud_copies SET state = ?, expires_at = ?
    WHERE kind = ? AND media_id = ? AND state = ? RETURNING 1`,
    [copy.state, copy.expiresAt, copy.kind, copy.mediaId, expectedState],
  );
  return rows.length > 0;
}

export async function deleteExpiredCopies(
  database: QueryExecutor,
  timestamp: number,
): Promise<void> {
  await database.executeQuery('DELETE FROM cloud_copies WHERE expires_at <= ?', [timestamp]);
}

export async function deleteAccountCopies(
  database: QueryExecutor,
  accountId: string,
): Promise<void> {
  await database.executeQuery(
    'DELETE FROM cloud_copies WHERE trip_id IN (SELECT id FROM trips WHERE account_id = ?)',
    [accountId],
  );
}
