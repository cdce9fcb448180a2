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

    // cloud_version is null for a trip that this phone recorded, and set for a restored one.
    `CREATE TABLE route_backups (
      trip_id TEXT PRIMARY KEY REFERENCES trips ON DELETE CASCADE,
      next_sequence_number INTEGER NOT NULL,
      is_complete INTEGER NOT NULL,
      cloud_version TEXT
    ) WITHOUT ROWID`,

    'CREATE TABLE known_accounts (email TEXT PRIMARY KEY, account_id TEXT NOT NULL) WITHOUT ROWID',
  ],
};
