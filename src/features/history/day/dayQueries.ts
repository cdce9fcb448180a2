import {sumTrackStatistics, type TrackStatistics} from '@dashcam/core/tracks/trackStatistics';
import type {VehicleType} from '@dashcam/core/vehicleType';

import type {QueryExecutor} from '../../../database/Database';
import {VISIBLE_TRIP_CONDITION} from '../../account/tripVisibility';
import {applyCloudCopies} from '../../cloudCopies/applyCloudCopies';
import {listStoredMediaIds, VIEWABLE_PHOTO_CONDITION} from '../../cloudCopies/cloudCopyQueries';
import {selectEvents} from '../../events/eventQueries';
import type {TripEvent} from '../../events/tripEvent';
import type {DayPhoto} from '../../recording/entities';
import {PHOTO_COLUMNS} from '../../recording/photoQueries';
import {selectSegments} from '../../recording/segmentQueries';
import {parseRoute} from '../summaries/routeJson';
import type {TripDaySummary} from '../summaries/TripDayBuilder';
import {buildTripTimeline, type Period, type TimelineItem} from './tripTimeline';

interface TripDayRow extends Omit<TripDaySummary, 'route'> {
  tripId: string;
  accountId: string | null;
  vehicleType: VehicleType;
  tripStartedAt: number;
  /** `null` while the trip is running. */
  tripEndedAt: number | null;
}

/** One trip's part of a day. Its period, totals and lists stop at midnight. */
export interface DayTrip extends TripDayRow, TripDaySummary, Period {
  timeline: TimelineItem[];
  events: TripEvent[];
  photos: DayPhoto[];
}

export interface Day extends TrackStatistics {
  date: string;
  /** Oldest first. */
  trips: DayTrip[];
  /** Of the longest trip. It selects the units and the speed colours. */
  vehicleType?: VehicleType;
}

/** Reads summaries and media rows, and no track points. `currentTimestamp` ends a running trip. */
export async function loadDay(
  database: QueryExecutor,
  accountId: string | null,
  date: string,
  currentTimestamp: number,
): Promise<Day> {
  const rows = await database.executeQuery<TripDayRow & {routeJson: string}>(
    `SELECT trip_id AS tripId, account_id AS accountId, vehicle_type AS vehicleType,
      started_at AS tripStartedAt, ended_at AS tripEndedAt, date, trip_days.time_zone AS timeZone,
      day_started_at AS dayStartedAt, day_ended_at AS dayEndedAt,
      trip_days.distance_m AS distanceM, trip_days.elevation_gain_m AS elevationGainM,
      trip_days.max_speed_mps AS maxSpeedMps, moving_time_s AS movingTimeS, route_json AS routeJson
    FROM trip_days CROSS JOIN trips ON trips.id = trip_id
    WHERE date = ? AND ${VISIBLE_TRIP_CONDITION} ORDER BY started_at`,
    [date, accountId],
  );
  const trips: DayTrip[] = [];
  for (const {routeJson, ...row} of rows) {
    const period = {
      startedAt: Math.max(row.tripStartedAt, row.dayStartedAt),
      endedAt: Math.min(row.tripEndedAt ?? currentTimestamp, row.dayEndedAt),
    };
    const media = await loadTripMedia(database, row, period, currentTimestamp);
    trips.push({...row, ...period, ...media, route: parseRoute(routeJson)});
  }
  const [longestTrip] = [...trips].sort((left, right) => right.distanceM - left.distanceM);
  return {date, trips, vehicleType: longestTrip?.vehicleType, ...sumTrackStatistics(trips)};
}

async function loadTripMedia(
  database: QueryExecutor,
  {tripId, dayStartedAt, dayEndedAt}: TripDayRow,
  period: Period,
  currentTimestamp: number,
): Promise<Pick<DayTrip, 'timeline' | 'events' | 'photos'>> {
  const parameters = [tripId, dayStartedAt, dayEndedAt];
  const clauses = 'trip_id = ? AND timestamp >= ? AND timestamp < ? ORDER BY timestamp';
  const events = await selectEvents(database, `WHERE ${clauses}`, parameters);
  const photos = await database.executeQuery<DayPhoto>(
    `SELECT ${PHOTO_COLUMNS} FROM day_photos WHERE ${VIEWABLE_PHOTO_CONDITION} AND ${clauses}`,
    [currentTimestamp, ...parameters],
  );
  // A segment that spans midnight is listed on both days.
  const recordedSegments = await selectSegments(
    database,
    `WHERE trip_id = ? AND (state = 'writing' OR started_at + duration_s * 1000 > ?)
      AND started_at < ? AND camera = 'road' AND state <> 'prepared' ORDER BY started_at`,
    parameters,
  );
  const storedIds = await listStoredMediaIds(database, tripId, currentTimestamp);
  const segments = applyCloudCopies(recordedSegments, storedIds);
  return {events, photos, timeline: buildTripTimeline(period, {segments, photos, events})};
}
