import type {QueryExecutor} from '../../database/Database';

/** True while an event's clip is still to be cut from the trip's segments. */
export async function hasPinnedSegments(database: QueryExecutor, tripId: string): Promise<boolean> {
  const pins = await database.executeQuery('SELECT 1 FROM segment_pins WHERE trip_id = ? LIMIT 1', [
    tripId,
  ]);
  return pins.length > 0;
}

/** Deletes the trip with the rows that cascade from it, and returns the paths of its files. */
export async function deleteTripRows(
  transaction: QueryExecutor,
  tripId: string,
): Promise<string[]> {
  const files = await transaction.executeQuery<{path: string}>(
    `SELECT local_path AS path FROM video_segments WHERE trip_id = ? AND local_path IS NOT NULL
    UNION ALL SELECT local_path FROM day_photos WHERE trip_id = ? AND local_path IS NOT NULL`,
    [tripId, tripId],
  );
  await transaction.executeQuery('DELETE FROM trips WHERE id = ?', [tripId]);
  return files.map(file => file.path);
}
