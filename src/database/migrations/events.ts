import type {Migration} from './migration';

export const eventsMigration: Migration = {
  name: 'events',
  statements: [
    // An event outlives its trip, on the phone as in the cloud, so it has its own owner and no
    // foreign key. `record_json` is last so that listing events never reads it.
    `CREATE TABLE trip_events (
      id TEXT PRIMARY KEY,
      trip_id TEXT NOT NULL,
      account_id TEXT,
      kind TEXT NOT NULL,
      timestamp INTEGER NOT NULL,
      time_zone TEXT NOT NULL,
      latitude REAL,
      longitude REAL,
      peak_g REAL,
      is_clip_pending INTEGER NOT NULL DEFAULT 0,
      clip_path TEXT,
      clip_size_bytes INTEGER NOT NULL DEFAULT 0,
      thumbnail_path TEXT,
      received_at INTEGER,
      expires_at INTEGER,
      has_cloud_clip INTEGER NOT NULL DEFAULT 0,
      is_restored INTEGER NOT NULL DEFAULT 0,
      record_json TEXT NOT NULL
    )`,
    'CREATE INDEX trip_events_by_timestamp ON trip_events (timestamp)',
    'CREATE INDEX trip_events_by_trip ON trip_events (trip_id)',
  ],
};
