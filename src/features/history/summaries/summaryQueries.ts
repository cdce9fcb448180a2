import type {QueryExecutor} from '../../../database/Database';
import type {Trip} from '../../recording/entities';
import {TRIP_COLUMNS} from '../../recording/tripQueries';
import {serializeRoute} from './routeJson';
import type {TripDaySummary} from './TripDayBuilder';

export interface StaleTrip extends Trip {
  changeCount: number;
}

/** Newest first, since that is the trip that the user looks for. */
export function listStaleTrips(database: QueryExecutor): Promise<StaleTrip[]> {
  return database.executeQuery<StaleTrip>(
    `SELECT ${TRIP_COLUMNS}, change_count AS changeCount
    FROM stale_trips CROSS JOIN trips ON id = trip_id ORDER BY started_at DESC`,
  );
}

/** The trip stays stale while it is running, or if it has changed since it was listed. */
export async function saveTripSummaries(
  transaction: QueryExecutor,
  trip: StaleTrip,
  summaries: readonly TripDaySummary[],
): Promise<void> {
  await transaction.executeQuery('DELETE FROM trip_days WHERE trip_id = ?', [trip.id]);
  for (const summary of summaries) {
    // Selecting from `trips` inserts nothing for a trip that was deleted meanwhile.
    await transaction.executeQuery(
      `INSERT INTO trip_days (trip_id, date, time_zone, day_started_at, day_ended_at, distance_m,
        elevation_gain_m, max_speed_mps, moving_time_s, route_json)
      SELECT id, ?, ?, ?, ?, ?, ?, ?, ?, ? FROM trips WHERE id = ?`,
      [
        summary.date,
        summary.timeZone,
        summary.dayStartedAt,
        summary.dayEndedAt,
        summary.distanceM,
        summary.elevationGainM,
        summary.maxSpeedMps,
        summary.movingTimeS,
        serializeRoute(summary.route),
        trip.id,
      ],
    );
  }
  if (trip.state === 'ended') {
    await transaction.executeQuery(
      'DELETE FROM stale_trips WHERE trip_id = ? AND change_count = ?',
      [trip.id, trip.changeCount],
    );
  }
}
