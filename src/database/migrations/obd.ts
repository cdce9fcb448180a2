import type {Migration} from './migration';

export const obdMigration: Migration = {
  name: 'obd',
  statements: [
    `CREATE TABLE obd_snapshots (
      id TEXT PRIMARY KEY,
      account_id TEXT,
      timestamp INTEGER NOT NULL,
      cleared_at INTEGER,
      faults_json TEXT NOT NULL,
      readings_json TEXT NOT NULL
    )`,
  ],
};
