import type {CloudEvent, EventReceipt} from '@dashcam/core/api/eventEndpoints';

import type {QueryExecutor} from '../../database/Database';
import {saveEventRecord} from './eventQueries';

export async function saveReceipt(
  database: QueryExecutor,
  eventId: string,
  {receivedAt, expiresAt}: EventReceipt,
): Promise<void> {
  await database.executeQuery(
    'UPDATE trip_events SET received_at = ?, expires_at = ? WHERE id = ?',
    [receivedAt, expiresAt, eventId],
  );
}

export async function markClipUploaded(database: QueryExecutor, eventId: string): Promise<void> {
  await database.executeQuery('UPDATE trip_events SET has_cloud_clip = 1 WHERE id = ?', [eventId]);
}

/** Keeps the time of receipt, which the evidence report still states. */
export async function clearCloudCopy(database: QueryExecutor, eventId: string): Promise<void> {
  await database.executeQuery(
    'UPDATE trip_events SET expires_at = NULL, has_cloud_clip = 0 WHERE id = ?',
    [eventId],
  );
}

export async function saveEventOwner(
  database: QueryExecutor,
  eventId: string,
  accountId: string,
): Promise<void> {
  await database.executeQuery('UPDATE trip_events SET account_id = ? WHERE id = ?', [
    accountId,
    eventId,
  ]);
}

/** Inserts or updates an event that another phone recorded. */
export async function saveRestoredEvent(
  transaction: QueryExecutor,
  accountId: string,
  {record, receivedAt, expiresAt, hasClip}: CloudEvent,
): Promise<void> {
  await saveEventRecord(transaction, record);
  await transaction.executeQuery(
    `UPDATE trip_events SET account_id = ?, is_restored = 1, received_at = ?, expires_at = ?,
      has_cloud_clip = ?
    WHERE id = ?`,
    [accountId, receivedAt, expiresAt, Number(hasClip), record.id],
  );
}

/** Events recorded on this phone become a guest's; those that only the cloud had are deleted. */
export async function detachAccountEvents(
  transaction: QueryExecutor,
  accountId: string,
): Promise<void> {
  await transaction.executeQuery(
    'DELETE FROM trip_events WHERE account_id = ? AND is_restored = 1',
    [accountId],
  );
  await transaction.executeQuery(
    `UPDATE trip_events SET account_id = NULL, received_at = NULL, expires_at = NULL,
      has_cloud_clip = 0
    WHERE account_id = ?`,
    [accountId],
  );
}
