import {type ObdSnapshot, obdSnapshotSchema} from '@dashcam/core/obd/obdSnapshot';

import type {QueryExecutor} from '../../database/Database';

const SELECT_SNAPSHOTS = `
  SELECT json_object('id', id, 'timestamp', timestamp, 'clearedAt', cleared_at,
    'faults', json(faults_json), 'readings', json(readings_json)) AS json
  FROM obd_snapshots`;

/** Saving a snapshot again can only add `clearedAt`. */
export async function saveSnapshot(
  database: QueryExecutor,
  accountId: string | null,
  {id, timestamp, clearedAt, faults, readings}: ObdSnapshot,
): Promise<void> {
  await database.executeQuery(
    `INSERT INTO obd_snapshots (id, account_id, timestamp, cleared_at, faults_json, readings_json)
     VALUES (?, ?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET cleared_at = coalesce(cleared_at, excluded.cleared_at)`,
    [id, accountId, timestamp, clearedAt, JSON.stringify(faults), JSON.stringify(readings)],
  );
}

export async function findSnapshot(
  database: QueryExecutor,
  id: string,
): Promise<ObdSnapshot | null> {
  const [row] = await database.executeQuery<SnapshotRow>(`${SELECT_SNAPSHOTS} WHERE id = ?`, [id]);
  return row ? parseSnapshotRow(row) : null;
}

/** The account's snapshots and those saved as a guest, newest first. */
export async function listSnapshots(
  database: QueryExecutor,
  accountId: string | null,
): Promise<ObdSnapshot[]> {
  const rows = await database.executeQuery<SnapshotRow>(
    `${SELECT_SNAPSHOTS} WHERE account_id IS NULL OR account_id = ? ORDER BY timestamp DESC`,
    [accountId],
  );
  return rows.map(parseSnapshotRow);
}

/** Turns the account's snapshots into guest snapshots. */
export async function detachSnapshots(database: QueryExecutor, accountId: string): Promise<void> {
  await database.executeQuery('UPDATE obd_snapshots SET account_id = NULL WHERE account_id = ?', [
    accountId,
  ]);
}

interface SnapshotRow {
  json: string;
}

function parseSnapshotRow({json}: SnapshotRow): ObdSnapshot {
  return obdSnapshotSchema.parse(JSON.parse(json));
}
