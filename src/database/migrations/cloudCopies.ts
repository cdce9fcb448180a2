import type {Migration} from './migration';

export const cloudCopiesMigration: Migration = {
  name: 'cloud_copies',
  statements: [
    // `media_id` is the id of a day photo, or of the segment from which a light copy is made.
    `CREATE TABLE cloud_copies (
      kind TEXT NOT NULL,
      media_id TEXT NOT NULL,
      trip_id TEXT NOT NULL REFERENCES trips ON DELETE CASCADE,
      state TEXT NOT NULL,
      transcode_count INTEGER NOT NULL DEFAULT 0,
      expires_at INTEGER NOT NULL,
      PRIMARY KEY (kind, media_id)
    ) WITHOUT ROWID`,
    'CREATE INDEX cloud_copies_by_trip ON cloud_copies (trip_id)',
    'CREATE INDEX cloud_copies_by_expiry ON cloud_copies (expires_at)',

    // An upload does not outlive its copy, whether that expired or went with its trip.
    `CREATE TRIGGER cloud_copy_deleted AFTER DELETE ON cloud_copies BEGIN
      DELETE FROM upload_jobs WHERE kind = OLD.kind AND entity_id = OLD.media_id;
    END`,
  ],
};
