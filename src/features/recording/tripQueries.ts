import type {QueryExecutor} from '../../database/Database';
import type {Trip} from './entities';

/** Selects a `Trip` from the `trips` table. */
export const TRIP_COLUMNS = `id, account_id AS accountId, vehicle_type AS vehicleType, state,
  started_at AS startedAt, ended_at AS endedAt, time_zone AS timeZone,
  utc_offset_minutes AS utcOffsetMinutes, distance_m AS distanceM, max_speed_mps AS maxSpeedMps,
  elevation_gain_m AS elevationGainM`;

/** Inserts `trip`, or updates the state, end and totals of the trip with its id. */
export async function saveTrip(database: QueryExecutor, trip: Trip): Promise<void> {
  await database.executeQuery(
    `INSERT INTO trips (id, account_id, vehicle_type, state, started_at, ended_at, time_zone,
      utc_offset_minutes, distance_m, max_speed_mps, elevation_gain_m)
    VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)
    ON CONFLICT (id) DO UPDATE SET state = excluded.state, ended_at = excluded.ended_at,
      distance_m = excluded.distance_m, max_speed_mps = excluded.max_speed_mps,
      elevation_gain_m = excluded.elevation_gain_m`,
    [
      trip.id,
      trip.accountId,
      trip.vehicleType,
      trip.state,
      trip.startedAt,
      trip.endedAt,
      trip.timeZone,
      trip.utcOffsetMinutes,
      trip.distanceM,
      trip.maxSpeedMps,
      trip.elevationGainM,
    ],
  );
}

export async function findTrip(database: QueryExecutor, tripId: string): Promise<Trip | null> {
  const [trip] = await database.executeQuery<Trip>(
    `SELECT ${TRIP_COLUMNS} FROM trips WHERE id = ?`,
    [tripId],
  );
  return trip ?? null;
}

export function listUnfinishedTrips(database: QueryExecutor): Promise<Trip[]> {
  return database.executeQuery<Trip>(
    `SELECT ${TRIP_COLUMNS} FROM trips WHERE state <> 'ended' ORDER BY started_at`,
  );
}
