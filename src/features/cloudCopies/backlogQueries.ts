import type {QueryExecutor} from '../../database/Database';
import type {DayPhoto, VideoSegment} from '../recording/entities';
import {PHOTO_COLUMNS} from '../recording/photoQueries';
import {selectSegments} from '../recording/segmentQueries';
import type {CopyPolicy} from './cloudCopy';

/** Takes `accountId` and `minTimestamp`. */
const RETAINED_TRIP_IDS = `SELECT id FROM trips
  WHERE account_id = ? AND (ended_at IS NULL OR ended_at > ?)`;

/** The account's local photos that have no cloud copy, oldest first. */
export function listPhotosWithoutCopy(
  database: QueryExecutor,
  {accountId, minTimestamp}: Pick<CopyPolicy, 'accountId' | 'minTimestamp'>,
): Promise<DayPhoto[]> {
  return database.executeQuery<DayPhoto>(
    `SELECT ${PHOTO_COLUMNS} FROM day_photos
    WHERE timestamp > ? AND local_path IS NOT NULL
      AND (SELECT account_id FROM trips WHERE trips.id = trip_id) = ?
      AND NOT EXISTS (SELECT 1 FROM cloud_copies WHERE kind = 'photo' AND media_id = id)
    ORDER BY timestamp`,
    [minTimestamp, accountId],
  );
}

export async function findPhoto(
  database: QueryExecutor,
  photoId: string,
): Promise<DayPhoto | null> {
  const [photo] = await database.executeQuery<DayPhoto>(
    `SELECT ${PHOTO_COLUMNS} FROM day_photos WHERE id = ?`,
    [photoId],
  );
  return photo ?? null;
}

/** The oldest one, which loop storage overwrites first. Those that failed before come last. */
export async function findSegmentWithoutCopy(
  database: QueryExecutor,
  {accountId, minTimestamp}: CopyPolicy,
  {maxTimestamp, maxTranscodeCount}: {maxTimestamp: number; maxTranscodeCount: number},
): Promise<VideoSegment | null> {
  const [segment] = await selectSegments(
    database,
    `LEFT JOIN (
      SELECT media_id, state AS copy_state, transcode_count FROM cloud_copies
      WHERE kind = 'light_copy'
    ) ON media_id = id
    WHERE trip_id IN (${RETAINED_TRIP_IDS}) AND started_at > ? AND started_at <= ?
      AND state = 'complete' AND local_path IS NOT NULL
      AND (copy_state IS NULL OR (copy_state = 'transcoding' AND transcode_count < ?))
    ORDER BY coalesce(transcode_count, 0), started_at LIMIT 1`,
    [accountId, minTimestamp, minTimestamp, maxTimestamp, maxTranscodeCount],
  );
  return segment ?? null;
}

/** When the newest segment starts that loop storage overwrites to free `sizeBytes`, if any. */
export async function findMaxOverwrittenTimestamp(
  database: QueryExecutor,
  sizeBytes: number,
): Promise<number | null> {
  // The query reads every segment, and is called after each one during a trip.
  if (sizeBytes <= 0) {
    return null;
  }
  const [row] = await database.executeQuery<{startedAt: number | null}>(
    `SELECT max(started_at) AS startedAt FROM (
      SELECT started_at, total(size_bytes) OVER (ORDER BY started_at) - size_bytes AS older_bytes
      FROM video_segments WHERE local_path IS NOT NULL AND is_protected = 0
    ) WHERE older_bytes < ?`,
    [sizeBytes],
  );
  return row?.startedAt ?? null;
}

export async function changeTranscodeCount(
  database: QueryExecutor,
  segmentId: string,
  difference: 1 | -1,
): Promise<void> {
  await database.executeQuery(
    `UPDATE cloud_copies SET transcode_count = transcode_count + ?
    WHERE kind = 'light_copy' AND media_id = ?`,
    [difference, segmentId],
  );
}

export async function hasPendingClip(database: QueryExecutor): Promise<boolean> {
  const rows = await database.executeQuery(
    'SELECT 1 FROM trip_events WHERE is_clip_pending = 1 LIMIT 1',
  );
  return rows.length > 0;
}

/** Whether another phone recorded a trip that ended after `minTimestamp`. */
export async function hasRestoredTrip(
  database: QueryExecutor,
  {accountId, minTimestamp}: Pick<CopyPolicy, 'accountId' | 'minTimestamp'>,
): Promise<boolean> {
  const rows = await database.executeQuery(
    `SELECT 1 FROM route_backups
    WHERE cloud_version IS NOT NULL AND trip_id IN (${RETAINED_TRIP_IDS}) LIMIT 1`,
    [accountId, minTimestamp],
  );
  return rows.length > 0;
}
