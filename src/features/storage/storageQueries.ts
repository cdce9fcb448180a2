import type {QueryExecutor} from '../../database/Database';
import type {TripRange} from '../recording/entities';
import type {StorageUsage} from './storageBudget';

/** A row that has a local file. */
export interface StoredFile {
  id: string;
  localPath: string;
  sizeBytes: number;
}

type StorageTotals = Omit<StorageUsage, 'eventClipBytes'>;

const STORED_FILE_COLUMNS = 'id, local_path AS localPath, size_bytes AS sizeBytes';

export async function readStorageTotals(database: QueryExecutor): Promise<StorageTotals> {
  const [totals] = await database.executeQuery<StorageTotals>(
    `SELECT loop_video_bytes AS loopVideoBytes, protected_video_bytes AS protectedVideoBytes,
      photo_bytes AS photoBytes FROM storage_totals`,
  );
  if (!totals) {
    throw new Error('storage_totals has no row');
  }
  return totals;
}

/** The oldest finished segment that is not protected or pinned, and ends before `retainedRanges`. */
export async function findOldestDeletableSegment(
  database: QueryExecutor,
  retainedRanges: readonly TripRange[],
): Promise<StoredFile | null> {
  const rangeCondition = 'AND NOT (trip_id = ? AND started_at + duration_s * 1000 >= ?) ';
  const [segment] = await database.executeQuery<StoredFile>(
    `SELECT ${STORED_FILE_COLUMNS} FROM video_segments AS segment
    WHERE is_protected = 0 AND local_path IS NOT NULL AND state IN ('complete', 'damaged')
      ${rangeCondition.repeat(retainedRanges.length)}
      AND NOT EXISTS (
        SELECT 1 FROM segment_pins AS pin
        WHERE pin.trip_id = segment.trip_id AND segment.started_at <= pin.to_timestamp
          AND segment.started_at + segment.duration_s * 1000 >= pin.from_timestamp
      )
    ORDER BY segment.rowid LIMIT 1`,
    retainedRanges.flatMap(range => [range.tripId, range.fromTimestamp]),
  );
  return segment ?? null;
}

/** The comparison with 1 lets SQLite use the index on that expression. */
export async function findOldestLocalPhoto(database: QueryExecutor): Promise<StoredFile | null> {
  const [photo] = await database.executeQuery<StoredFile>(
    `SELECT ${STORED_FILE_COLUMNS} FROM day_photos
    WHERE (local_path IS NOT NULL) = 1 ORDER BY rowid LIMIT 1`,
  );
  return photo ?? null;
}

export function listStoredFiles(
  database: QueryExecutor,
  table: 'video_segments' | 'day_photos',
): Promise<StoredFile[]> {
  return database.executeQuery<StoredFile>(
    `SELECT ${STORED_FILE_COLUMNS} FROM ${table} WHERE local_path IS NOT NULL`,
  );
}

/** Keeps the row, so that the day's history can say what became of the video. */
export async function clearSegmentFile(
  database: QueryExecutor,
  segmentId: string,
  state: 'overwritten' | 'damaged' | 'deleted',
): Promise<void> {
  await database.executeQuery(
    'UPDATE video_segments SET state = ?, local_path = NULL WHERE id = ?',
    [state, segmentId],
  );
}

/** Keeps the row, since the cloud may still hold the photo. */
export async function clearPhotoFile(database: QueryExecutor, photoId: string): Promise<void> {
  await database.executeQuery('UPDATE day_photos SET local_path = NULL WHERE id = ?', [photoId]);
}
