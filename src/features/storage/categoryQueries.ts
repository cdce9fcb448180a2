import type {QueryExecutor} from '../../database/Database';
import {VISIBLE_TRIP_CONDITION} from '../account/tripVisibility';
import {VISIBLE_EVENT_CONDITION} from '../events/eventQueries';
import type {StorageCategory} from './storageCategories';
import {clearPhotoFile, clearSegmentFile, type StoredFile} from './storageQueries';

interface DeletableFile extends StoredFile {
  /** 1 when the cloud has a copy. */
  isBackedUp: number;
}

const DELETABLE_TRIP_CONDITION = `${VISIBLE_TRIP_CONDITION} AND trips.state = 'ended'
  AND trips.id NOT IN (SELECT trip_id FROM segment_pins)`;

function createTripFileQuery(table: string, copyKind: string, condition: string): string {
  return `SELECT file.id, local_path AS localPath, size_bytes AS sizeBytes,
      EXISTS (SELECT 1 FROM cloud_copies AS copy WHERE kind = '${copyKind}' AND media_id = file.id
        AND copy.state = 'stored' AND expires_at > ?) AS isBackedUp
    FROM ${table} AS file JOIN trips ON trips.id = file.trip_id
    WHERE local_path IS NOT NULL AND ${condition} AND ${DELETABLE_TRIP_CONDITION}`;
}

/** Each takes the current time and `accountId`. An early or unsent clip is left out. */
const DELETABLE_FILE_QUERIES: Record<StorageCategory, string> = {
  loopVideo: createTripFileQuery('video_segments', 'light_copy', 'is_protected = 0'),
  protectedVideo: createTripFileQuery('video_segments', 'light_copy', 'is_protected = 1'),
  photo: createTripFileQuery('day_photos', 'photo', 'TRUE'),
  eventClip: `SELECT id, clip_path AS localPath, clip_size_bytes AS sizeBytes,
      (has_cloud_clip AND coalesce(expires_at, 0) > ?) AS isBackedUp
    FROM trip_events WHERE clip_path IS NOT NULL AND is_clip_pending = 0
      AND ${VISIBLE_EVENT_CONDITION}
      AND id NOT IN (SELECT entity_id FROM upload_jobs WHERE kind = 'event_clip')`,
};

/** The current user's files in `category` that no running trip or pending clip needs. */
export function listDeletableFiles(
  database: QueryExecutor,
  category: StorageCategory,
  {accountId, serverTimestamp}: {accountId: string | null; serverTimestamp: number},
): Promise<DeletableFile[]> {
  return database.executeQuery(DELETABLE_FILE_QUERIES[category], [serverTimestamp, accountId]);
}

/** Records that the file of the row with `id` is gone. The row stays, as does its cloud copy. */
export async function clearFile(
  database: QueryExecutor,
  category: StorageCategory,
  id: string,
): Promise<void> {
  if (category === 'photo') {
    await clearPhotoFile(database, id);
  } else if (category === 'eventClip') {
    await database.executeQuery(
      'UPDATE trip_events SET clip_path = NULL, clip_size_bytes = 0 WHERE id = ?',
      [id],
    );
  } else {
    await clearSegmentFile(database, id, 'deleted');
  }
}
