import type {Migration} from './migration';

export const recordingMigration: Migration = {
  name: 'recording',
  statements: [
    `CREATE TABLE trips (
      id TEXT PRIMARY KEY,
      account_id TEXT,
      vehicle_type TEXT NOT NULL,
      state TEXT NOT NULL,
      started_at INTEGER NOT NULL,
      ended_at INTEGER,
      time_zone TEXT NOT NULL,
      utc_offset_minutes INTEGER NOT NULL,
      distance_m REAL NOT NULL,
      max_speed_mps REAL NOT NULL,
      elevation_gain_m REAL NOT NULL
    ) WITHOUT ROWID`,
    'CREATE INDEX trips_by_start ON trips (started_at)',
    "CREATE INDEX unfinished_trips ON trips (started_at) WHERE state <> 'ended'",

    `CREATE TABLE track_tail_points (
      trip_id TEXT NOT NULL REFERENCES trips ON DELETE CASCADE,
      timestamp INTEGER NOT NULL,
      latitude REAL NOT NULL,
      longitude REAL NOT NULL,
      altitude_m REAL,
      speed_mps REAL,
      accuracy_m REAL,
      heading_deg REAL,
      PRIMARY KEY (trip_id, timestamp)
    ) WITHOUT ROWID`,

    `CREATE TABLE track_chunks (
      trip_id TEXT NOT NULL REFERENCES trips ON DELETE CASCADE,
      sequence_number INTEGER NOT NULL,
      from_timestamp INTEGER NOT NULL,
      to_timestamp INTEGER NOT NULL,
      point_count INTEGER NOT NULL,
      data BLOB NOT NULL,
      PRIMARY KEY (trip_id, sequence_number)
    )`,
    'CREATE INDEX track_chunks_by_end ON track_chunks (trip_id, to_timestamp)',

    // Loop deletion orders segments and photos by rowid, which a change of the date cannot reorder.
    // An index lists rows with equal keys in rowid order.
    `CREATE TABLE video_segments (
      id TEXT PRIMARY KEY,
      trip_id TEXT NOT NULL REFERENCES trips ON DELETE CASCADE,
      camera TEXT NOT NULL,
      state TEXT NOT NULL,
      started_at INTEGER NOT NULL,
      duration_s REAL NOT NULL,
      local_path TEXT,
      size_bytes INTEGER NOT NULL,
      has_audio INTEGER NOT NULL,
      is_protected INTEGER NOT NULL
    )`,
    'CREATE INDEX video_segments_by_trip ON video_segments (trip_id, started_at)',
    `CREATE INDEX deletable_video_segments ON video_segments (is_protected)
      WHERE local_path IS NOT NULL`,
    `CREATE INDEX unfinished_video_segments ON video_segments (started_at)
      WHERE state IN ('prepared', 'writing')`,

    `CREATE TABLE segment_pins (
      id TEXT PRIMARY KEY,
      trip_id TEXT NOT NULL REFERENCES trips ON DELETE CASCADE,
      from_timestamp INTEGER NOT NULL,
      to_timestamp INTEGER NOT NULL
    ) WITHOUT ROWID`,

    `CREATE TABLE day_photos (
      id TEXT PRIMARY KEY,
      trip_id TEXT NOT NULL REFERENCES trips ON DELETE CASCADE,
      timestamp INTEGER NOT NULL,
      latitude REAL,
      longitude REAL,
      local_path TEXT,
      size_bytes INTEGER NOT NULL
    )`,
    'CREATE INDEX day_photos_by_trip ON day_photos (trip_id, timestamp)',
    'CREATE INDEX local_day_photos ON day_photos (timestamp) WHERE local_path IS NOT NULL',
    'CREATE INDEX deletable_day_photos ON day_photos (local_path IS NOT NULL)',

    // Triggers keep the totals, so reading them takes constant time whoever changed the rows.
    `CREATE TABLE storage_totals (
      loop_video_bytes INTEGER NOT NULL,
      protected_video_bytes INTEGER NOT NULL,
      photo_bytes INTEGER NOT NULL
    )`,
    'INSERT INTO storage_totals VALUES (0, 0, 0)',
    ...createTotalTriggers(
      'video_segments',
      (sign, row) =>
        `loop_video_bytes = loop_video_bytes ${sign} ${row}.size_bytes * (1 - ${row}.is_protected),
        protected_video_bytes = protected_video_bytes ${sign} ${row}.size_bytes * ${row}.is_protected`,
    ),
    ...createTotalTriggers(
      'day_photos',
      (sign, row) => `photo_bytes = photo_bytes ${sign} ${row}.size_bytes`,
    ),
  ],
};

function createTotalTriggers(
  table: string,
  getAssignments: (sign: '+' | '-', row: 'NEW' | 'OLD') => string,
): string[] {
  const addNew = `UPDATE storage_totals SET ${getAssignments('+', 'NEW')} WHERE NEW.local_path IS NOT NULL;`;
  const subtractOld = `UPDATE storage_totals SET ${getAssignments('-', 'OLD')} WHERE OLD.local_path IS NOT NULL;`;
  return [
    `CREATE TRIGGER ${table}_inserted AFTER INSERT ON ${table} BEGIN ${addNew} END`,
    `CREATE TRIGGER ${table}_updated AFTER UPDATE ON ${table} BEGIN ${subtractOld} ${addNew} END`,
    `CREATE TRIGGER ${table}_deleted AFTER DELETE ON ${table} BEGIN ${subtractOld} END`,
  ];
}
