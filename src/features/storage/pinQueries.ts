import type {QueryExecutor} from '../../database/Database';
import type {TripRange} from '../recording/entities';

/** Keeps loop storage from deleting the segments that overlap `range`. Replaces the pin `pinId`. */
export async function pinSegments(
  database: QueryExecutor,
  pinId: string,
  range: TripRange,
): Promise<void> {
  await database.executeQuery(
    'INSERT OR REPLACE INTO segment_pins (id, trip_id, from_timestamp, to_timestamp) VALUES (?, ?, ?, ?)',
    [pinId, range.tripId, range.fromTimestamp, range.toTimestamp],
  );
}

export async function unpinSegments(database: QueryExecutor, pinId: string): Promise<void> {
  await database.executeQuery('DELETE FROM segment_pins WHERE id = ?', [pinId]);
}
