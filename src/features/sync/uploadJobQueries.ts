import type {QueryExecutor} from '../../database/Database';
import type {UploadJob, UploadKind, UploadStatus} from './uploadJob';

export interface StoredUploadJob extends UploadJob {
  id: number;
  failureCount: number;
  dueMonotonicMs: number;
}

export interface UploadJobCount {
  kind: UploadKind;
  state: UploadStatus['state'];
  jobCount: number;
}

const RESET_COLUMNS = `state = 'pending', failure_count = 0, due_monotonic_ms = 0, error_code = NULL`;

/** Replacing gives the job a new id, so the outcome of an attempt in flight does not apply to it. */
export async function replaceJob(database: QueryExecutor, job: UploadJob): Promise<void> {
  await database.executeQuery(
    'INSERT OR REPLACE INTO upload_jobs (account_id, kind, entity_id) VALUES (?, ?, ?)',
    [job.accountId, job.kind, job.entityId],
  );
}

/** The pending job that is due first. Among new jobs that is the newest, ahead of any backlog. */
export async function selectNextJob(
  database: QueryExecutor,
  accountId: string,
  kind: UploadKind,
): Promise<StoredUploadJob | null> {
  const [job] = await database.executeQuery<StoredUploadJob>(
    `SELECT id, account_id AS accountId, kind, entity_id AS entityId,
       failure_count AS failureCount, due_monotonic_ms AS dueMonotonicMs
     FROM upload_jobs WHERE account_id = ? AND kind = ? AND state = 'pending'
     ORDER BY due_monotonic_ms, id DESC LIMIT 1`,
    [accountId, kind],
  );
  return job ?? null;
}

export async function selectJobStatuses(
  database: QueryExecutor,
  accountId: string,
  kind: UploadKind,
): Promise<Map<string, UploadStatus>> {
  const rows = await database.executeQuery<UploadStatus & {entityId: string}>(
    `SELECT entity_id AS entityId, state, failure_count AS failureCount, error_code AS errorCode
     FROM upload_jobs WHERE account_id = ? AND kind = ?`,
    [accountId, kind],
  );
  return new Map(rows.map(({entityId, ...status}) => [entityId, status]));
}

/** Leaves out the records that the server does not keep: outside the plan, deleted or expired. */
const OUTSTANDING_CONDITION = `account_id = ? AND coalesce(error_code, '') NOT IN
  ('plan_required', 'record_deleted', 'record_expired')`;

export function countJobs(
  database: QueryExecutor,
  accountId: string | null,
): Promise<UploadJobCount[]> {
  return database.executeQuery<UploadJobCount>(
    `SELECT kind, state, count(*) AS jobCount FROM upload_jobs WHERE ${OUTSTANDING_CONDITION}
     GROUP BY kind, state`,
    [accountId],
  );
}

export async function countUnsentEvents(
  database: QueryExecutor,
  accountId: string | null,
): Promise<number> {
  const [row] = await database.executeQuery<{eventCount: number}>(
    `SELECT count(DISTINCT entity_id) AS eventCount FROM upload_jobs
     WHERE ${OUTSTANDING_CONDITION} AND kind IN ('event_record', 'event_clip')`,
    [accountId],
  );
  return row?.eventCount ?? 0;
}

export async function updateJobStatus(
  database: QueryExecutor,
  id: number,
  status: UploadStatus,
  dueMonotonicMs: number,
): Promise<void> {
  await database.executeQuery(
    `UPDATE upload_jobs SET state = ?, failure_count = ?, error_code = ?, due_monotonic_ms = ?
     WHERE id = ?`,
    [status.state, status.failureCount, status.errorCode, dueMonotonicMs, id],
  );
}

export async function resetJobsInStates(
  database: QueryExecutor,
  states: readonly UploadStatus['state'][],
): Promise<void> {
  await database.executeQuery(
    `UPDATE upload_jobs SET ${RESET_COLUMNS}
     WHERE failure_count > 0 AND state IN (${states.map(() => '?').join(', ')})`,
    states,
  );
}

export async function resetEntityJob(
  database: QueryExecutor,
  kind: UploadKind,
  entityId: string,
): Promise<void> {
  await database.executeQuery(
    `UPDATE upload_jobs SET ${RESET_COLUMNS} WHERE kind = ? AND entity_id = ?`,
    [kind, entityId],
  );
}

export async function deleteJob(database: QueryExecutor, id: number): Promise<void> {
  await database.executeQuery('DELETE FROM upload_jobs WHERE id = ?', [id]);
}

export async function deleteEntityJob(
  database: QueryExecutor,
  kind: UploadKind,
  entityId: string,
): Promise<void> {
  await database.executeQuery('DELETE FROM upload_jobs WHERE kind = ? AND entity_id = ?', [
    kind,
    entityId,
  ]);
}

export async function deleteAccountJobs(database: QueryExecutor, accountId: string): Promise<void> {
  await database.executeQuery('DELETE FROM upload_jobs WHERE account_id = ?', [accountId]);
}
