import type {Migration} from './migration';

export const historyMigration: Migration = {
  name: 'history',
  statements: [
    // Derived from trips and their chunks. `route_json` is last so that totals never read it.
    `CREATE TABLE trip_days (
      trip_id TEXT NOT NULL REFERENCES trips ON DELETE CASCADE,
      date TEXT NOT NULL,
      time_zone TEXT NOT NULL,
      day_started_at INTEGER NOT NULL,
      day_ended_at INTEGER NOT NULL,
      distance_m REAL NOT NULL,
      elevation_gain_m REAL NOT NULL,
      max_speed_mps REAL NOT NULL,
      moving_time_s REAL NOT NULL,
      route_json TEXT NOT NULL,
      PRIMARY KEY (trip_id, date)
    )`,
    'CREATE INDEX trip_days_by_date ON trip_days (date)',

    // Triggers list the trips whose `trip_days` are out of date, whoever changed them.
    `CREATE TABLE stale_trips (
      trip_id TEXT PRIMARY KEY REFERENCES trips ON DELETE CASCADE,
      change_count INTEGER NOT NULL
    ) WITHOUT ROWID`,
    createStaleTrigger('trip_inserted', 'INSERT ON trips', 'NEW.id'),
    createStaleTrigger('trip_updated', 'UPDATE OF state, ended_at ON trips', 'NEW.id'),
    createStaleTrigger('chunk_inserted', 'INSERT ON track_chunks', 'NEW.trip_id'),
    'INSERT INTO stale_trips SELECT id, 1 FROM trips',
  ],
};

function createStaleTrigger(name: string, event: string, tripIdExpression: string): string {
  return `CREATE TRIGGER stale_after_${name} AFTER ${event} BEGIN
    INSERT INTO stale_trips VALUES (${tripIdExpression}, 1)
    ON CONFLICT (trip_id) DO UPDATE SET change_count = change_count + 1;
  END`;
}
