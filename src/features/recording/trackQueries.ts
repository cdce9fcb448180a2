import type {TrackPoint} from '@dashcam/core/tracks/trackPoint';

import type {QueryExecutor} from '../../database/Database';
import type {TrackChunk, TripRange} from './entities';

const CHUNK_COLUMNS = `trip_id AS tripId, sequence_number AS sequenceNumber,
  from_timestamp AS fromTimestamp, to_timestamp AS toTimestamp, point_count AS pointCount, data`;

export async function insertTailPoint(
  database: QueryExecutor,
  tripId: string,
  point: TrackPoint,
): Promise<void> {
  await database.executeQuery(
    `INSERT OR IGNORE INTO track_tail_points (trip_id, timestamp, latitude, longitude, altitude_m,
      speed_mps, accuracy_m, heading_deg) VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      tripId,
      point.timestamp,
      point.latitude,
      point.longitude,
      point.altitudeM,
      point.speedMps,
      point.accuracyM,
      point.headingDeg,
    ],
  );
}

/** The points after the trip's last chunk. Empty once the trip has ended. */
export function listTailPoints(database: QueryExecutor, tripId: string): Promise<TrackPoint[]> {
  return database.executeQuery<TrackPoint>(
    `SELECT timestamp, latitude, longitude, altitude_m AS altitudeM, speed_mps AS speedMps,
      accuracy_m AS accuracyM, heading_deg AS headingDeg
    FROM track_tail_points WHERE trip_id = ? ORDER BY timestamp`,
    [tripId],
  );
}

export async function deleteTailPoints(database: QueryExecutor, range: TripRange): Promise<void> {
  await database.executeQuery(
    'DELETE FROM track_tail_points WHERE trip_id = ? AND timestamp BETWEEN ? AND ?',
    [range.tripId, range.fromTimestamp, range.toTimestamp],
  );
}

/** Does nothing when the trip already has a chunk with this sequence number. */
export async function insertTrackChunk(database: QueryExecutor, chunk: TrackChunk): Promise<void> {
  await database.executeQuery(
    `INSERT OR IGNORE INTO track_chunks (trip_id, sequence_number, from_timestamp, to_timestamp,
      point_count, data) VALUES (?, ?, ?, ?, ?, ?)`,
    [
      chunk.tripId,
      chunk.sequenceNumber,
      chunk.fromTimestamp,
      chunk.toTimestamp,
      chunk.pointCount,
      chunk.data,
    ],
  );
}

/** The chunks that overlap the period, in order. Without a period, all of the trip's chunks. */
export function listTrackChunks(
  database: QueryExecutor,
  tripId: string,
  fromTimestamp = 0,
  toTimestamp = Number.MAX_SAFE_INTEGER,
): Promise<TrackChunk[]> {
  return database.executeQuery<TrackChunk>(
    `SELECT ${CHUNK_COLUMNS} FROM track_chunks
    WHERE trip_id = ? AND to_timestamp >= ? AND from_timestamp <= ? ORDER BY to_timestamp`,
    [tripId, fromTimestamp, toTimestamp],
  );
}

export async function readNextSequenceNumber(
  database: QueryExecutor,
  tripId: string,
): Promise<number> {
  const [row] = await database.executeQuery<{lastNumber: number | null}>(
    'SELECT MAX(sequence_number) AS lastNumber FROM track_chunks WHERE trip_id = ?',
    [tripId],
  );
  return (row?.lastNumber ?? -1) + 1;
}
