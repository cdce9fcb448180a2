import type {QueryExecutor} from '../../database/Database';
import type {DayPhoto} from './entities';

/** Selects a `DayPhoto` from the `day_photos` table. */
export const PHOTO_COLUMNS = `id, trip_id AS tripId, timestamp, latitude, longitude,
  local_path AS localPath, size_bytes AS sizeBytes`;

/** Does nothing when a photo with this id exists. */
export async function insertPhoto(database: QueryExecutor, photo: DayPhoto): Promise<void> {
  await database.executeQuery(
    `INSERT OR IGNORE INTO day_photos (id, trip_id, timestamp, latitude, longitude, local_path,
      size_bytes) VALUES (?, ?, ?, ?, ?, ?, ?)`,
    [
      photo.id,
      photo.tripId,
      photo.timestamp,
      photo.latitude,
      photo.longitude,
      photo.localPath,
      photo.sizeBytes,
    ],
  );
}

export async function readLastPhotoTimestamp(
  database: QueryExecutor,
  tripId: string,
): Promise<number | null> {
  const [row] = await database.executeQuery<{timestamp: number | null}>(
    'SELECT MAX(timestamp) AS timestamp FROM day_photos WHERE trip_id = ?',
    [tripId],
  );
  return row?.timestamp ?? null;
}
