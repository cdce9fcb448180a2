import type {Migration} from './migration';

export const syncMigration: Migration = {
  name: 'sync',
  statements: [
    // AUTOINCREMENT never reuses an id, so the id also identifies the version of a re-enqueued job.
    `CREATE TABLE upload_jobs (
      id INTEGER PRIMARY KEY AUTOINCREMENT,
      account_id TEXT NOT NULL,
      kind TEXT NOT NULL,
      entity_id TEXT NOT NULL,
      state TEXT NOT NULL DEFAULT 'pending',
      failure_count INTEGER NOT NULL DEFAULT 0,
      due_monotonic_ms REAL NOT NULL DEFAULT 0,
      error_code TEXT,
      UNIQUE (kind, entity_id, account_id)
    )`,
    'CREATE INDEX upload_jobs_by_due_time ON upload_jobs (account_id, kind, state, due_monotonic_ms, id DESC)',
    'CREATE INDEX upload_jobs_with_failures ON upload_jobs (state) WHERE failure_count > 0',
  ],
};
