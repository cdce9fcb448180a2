import {API_LIMITS} from '@dashcam/core/api/limits';
import {DAY_MS} from '@dashcam/core/durations';
import {sql} from 'kysely';

import {runWithAccountLock} from '../account/accountQueries';
import type {ServerContext} from '../context';
import type {Database} from '../database/database';
import type {TombstoneTable} from '../database/schema';
import {ApiError} from '../http/ApiError';
import {deleteQueuedFiles} from '../media/fileDeletions';

/** Covers a phone that stays offline for a season with the record in its upload queue. */
const TOMBSTONE_LIFETIME_MS = 90 * DAY_MS;

type RecordKey = Omit<TombstoneTable, 'expiresAt'>;

/** A deletion is never refused, so the oldest tombstones make room for its own. */
async function deleteExcessTombstones(transaction: Database, userId: string): Promise<void> {
  await sql`
    delete from tombstones where user_id = ${userId} and (id, kind) in (
      select id, kind from tombstones where user_id = ${userId}
      order by expires_at desc offset ${API_LIMITS.maxTombstonesPerAccount - 1}
    )`.execute(transaction);
}

/**
 * Runs `deleteRows`, leaves a tombstone so that a late upload cannot bring the record back, and
 * removes the files of the deleted rows. The record need not have been uploaded.
 */
export async function deleteRecord(
  context: ServerContext,
  key: RecordKey,
  deleteRows: (transaction: Database) => Promise<void>,
): Promise<void> {
  await runWithAccountLock(context.database, key.userId, async transaction => {
    await deleteExcessTombstones(transaction, key.userId);
    await transaction
      .insertInto('tombstones')
      .values({...key, expiresAt: context.clock.getTimestamp() + TOMBSTONE_LIFETIME_MS})
      .onConflict(conflict => conflict.doNothing())
      .execute();
    await deleteRows(transaction);
  });
  await deleteQueuedFiles(context, key.userId);
}

/**
 * Call it under the account's lock, before inserting the record.
 * @throws ApiError `record_deleted`.
 */
export async function assertNotDeleted(transaction: Database, key: RecordKey): Promise<void> {
  const tombstone = await transaction
    .selectFrom('tombstones')
    .select('id')
    .where(builder => builder.and(key))
    .executeTakeFirst();
  if (tombstone !== undefined) {
    throw new ApiError('record_deleted', `${key.kind} (${key.id}) was deleted`);
  }
}
