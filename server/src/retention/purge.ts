import {DAY_MS} from '@dashcam/core/durations';
import {type RawBuilder, sql} from 'kysely';

import type {ServerContext} from '../context';
import type {Database} from '../database/database';
import type {Schema} from '../database/schema';
import {deleteQueuedFiles} from '../media/fileDeletions';

// Rows go in batches, so no transaction holds locks for long.
const ROW_BATCH_SIZE = 2000;
const TRIP_BATCH_SIZE = 200;
const ABANDONED_UPLOAD_AGE_MS = 7 * DAY_MS;

/** Tables with an `expires_at` column, other than the two of `purgeRoutes`. */
const EXPIRING_TABLES: (keyof Schema)[] = [
  'events',
  'familyInvites',
  'livePositions',
  'media',
  'mediaUploads',
  'rateLimits',
  'sessions',
  'shareLinks',
  'signInCodes',
  'storeNotifications',
  'tombstones',
];

async function deleteInBatches(
  database: Database,
  tableName: keyof Schema,
  condition: RawBuilder<unknown>,
): Promise<void> {
  const table = sql.table(tableName);
  const statement = sql`
    delete from ${table}
    where ctid = any(array(select ctid from ${table} where ${condition} limit ${ROW_BATCH_SIZE}))`;
  let deletedCount: bigint | undefined;
  do {
    deletedCount = (await statement.execute(database)).numAffectedRows;
  } while (deletedCount);
}

/** Walks the trips by key, because neither table has an index on `expires_at`. */
async function purgeRoutes(database: Database, timestamp: number): Promise<void> {
  let lastKey: number | undefined = 0;
  while (lastKey !== undefined) {
    const trips = await database
      .selectFrom('trips')
      .select('key')
      .where('key', '>', lastKey)
      .orderBy('key')
      .limit(TRIP_BATCH_SIZE)
      .execute();
    const keys: number[] = trips.map(trip => trip.key);
    await sql`delete from trips where key = any(${keys}) and expires_at <= ${timestamp}`.execute(
      database,
    );
    // The first chunk goes with its trip: a share link needs its first point to hide the start.
    await sql`
      delete from route_chunks
      where trip_key = any(${keys}) and expires_at <= ${timestamp} and sequence_number > 0`.execute(
      database,
    );
    lastKey = keys.at(-1);
  }
}

/** Removes expired rows, abandoned uploads and the files of both. It is safe to repeat. */
export async function purgeExpiredRecords(context: ServerContext): Promise<void> {
  const {database, clock} = context;
  const timestamp = clock.getTimestamp();
  await purgeRoutes(database, timestamp);
  for (const tableName of EXPIRING_TABLES) {
    await deleteInBatches(database, tableName, sql`expires_at <= ${timestamp}`);
  }
  const abandonedBefore = timestamp - ABANDONED_UPLOAD_AGE_MS;
  await deleteInBatches(database, 'mediaUploads', sql`updated_at <= ${abandonedBefore}`);
  await deleteQueuedFiles(context);
}
