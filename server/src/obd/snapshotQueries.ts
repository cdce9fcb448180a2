import {API_LIMITS} from '@dashcam/core/api/limits';
import type {ObdSnapshot} from '@dashcam/core/obd/obdSnapshot';

import type {Database} from '../database/database';

/** A stored snapshot changes only by gaining `clearedAt`. */
export async function upsertSnapshot(
  database: Database,
  userId: string,
  snapshot: ObdSnapshot,
): Promise<void> {
  await database
    .insertInto('obdSnapshots')
    .values({...snapshot, userId, faults: JSON.stringify(snapshot.faults)})
    .onConflict(conflict =>
      conflict
        .columns(['userId', 'id'])
        .doUpdateSet({clearedAt: snapshot.clearedAt})
        .where('obdSnapshots.clearedAt', 'is', null),
    )
    .execute();
}

/** Keeps the newest `maxSnapshotsPerAccount`. */
export async function deleteExcessSnapshots(database: Database, userId: string): Promise<void> {
  const excessIds = database
    .selectFrom('obdSnapshots')
    .select('id')
    .where('userId', '=', userId)
    .orderBy('timestamp', 'desc')
    .offset(API_LIMITS.maxSnapshotsPerAccount);
  await database
    .deleteFrom('obdSnapshots')
    .where('userId', '=', userId)
    .where('id', 'in', excessIds)
    .execute();
}

/** Returns one page: the snapshots whose id is greater than `cursor`. */
export function listSnapshots(
  database: Database,
  userId: string,
  cursor: string | undefined,
): Promise<ObdSnapshot[]> {
  const snapshots = database.selectFrom('obdSnapshots').where('userId', '=', userId);
  return (cursor === undefined ? snapshots : snapshots.where('id', '>', cursor))
    .select(['id', 'timestamp', 'faults', 'readings', 'clearedAt'])
    .orderBy('id')
    .limit(API_LIMITS.pageSize)
    .execute();
}
