import type {QueryExecutor} from '../../../database/Database';
import {VISIBLE_TRIP_CONDITION} from '../../account/tripVisibility';
import {VIEWABLE_PHOTO_CONDITION} from '../../cloudCopies/cloudCopyQueries';
import type {DayPhoto} from '../../recording/entities';

const RECENT_DAY_COUNT = 7;

/** `CROSS JOIN` fixes the join order, so that SQLite starts from the date index. */
const VISIBLE_TRIP_DAYS = `trip_days CROSS JOIN trips
  ON trips.id = trip_days.trip_id AND ${VISIBLE_TRIP_CONDITION}`;

interface Totals {
  tripCount: number;
  distanceM: number;
  movingTimeS: number;
}

export interface CalendarDay extends Totals {
  date: string;
  eventCount: number;
}

export interface RecentDay extends CalendarDay {
  photo: Pick<DayPhoto, 'id' | 'localPath'> | null;
}

export interface CalendarMonth extends Totals {
  month: string;
  /** The days with trips, newest first. */
  days: CalendarDay[];
  recentDays: RecentDay[];
  /** The first and last day with a trip in any month; `null` when there is none. */
  firstDate: string | null;
  lastDate: string | null;
  /** Some trip is still being summarized, so more days may follow. */
  hasPendingTrips: boolean;
}

export async function loadCalendarMonth(
  database: QueryExecutor,
  accountId: string | null,
  month: string,
  currentTimestamp: number,
): Promise<CalendarMonth> {
  const monthParameters = [accountId, `${month}-01`, `${month}-31`];
  // Read first: a trip that is summarized between the queries then shows as pending or as a day.
  const pendingTrips = await database.executeQuery(
    `SELECT 1 FROM stale_trips CROSS JOIN trips ON id = trip_id AND ${VISIBLE_TRIP_CONDITION} LIMIT 1`,
    [accountId],
  );
  const days = await database.executeQuery<CalendarDay>(
    `SELECT date, COUNT(*) AS tripCount, SUM(trip_days.distance_m) AS distanceM,
      SUM(moving_time_s) AS movingTimeS,
      SUM((SELECT COUNT(*) FROM trip_events WHERE trip_events.trip_id = trips.id
        AND timestamp >= day_started_at AND timestamp < day_ended_at)) AS eventCount
    FROM ${VISIBLE_TRIP_DAYS} WHERE date BETWEEN ? AND ? GROUP BY date ORDER BY date DESC`,
    monthParameters,
  );
  // A trip that crosses midnight is on two days, and counts once in the month.
  const [trips] = await database.executeQuery<{count: number}>(
    `SELECT COUNT(DISTINCT trip_id) AS count FROM ${VISIBLE_TRIP_DAYS} WHERE date BETWEEN ? AND ?`,
    monthParameters,
  );
  return {
    month,
    days,
    tripCount: trips?.count ?? 0,
    distanceM: days.reduce((sum, day) => sum + day.distanceM, 0),
    movingTimeS: days.reduce((sum, day) => sum + day.movingTimeS, 0),
    recentDays: await Promise.all(
      days.slice(0, RECENT_DAY_COUNT).map(async day => ({
        ...day,
        photo: await findDayPhoto(database, accountId, day.date, currentTimestamp),
      })),
    ),
    firstDate: await findOutermostDate(database, accountId, 'ASC'),
    lastDate: await findOutermostDate(database, accountId, 'DESC'),
    hasPendingTrips: pendingTrips.length > 0,
  };
}

async function findOutermostDate(
  database: QueryExecutor,
  accountId: string | null,
  order: 'ASC' | 'DESC',
): Promise<string | null> {
  const [row] = await database.executeQuery<{date: string}>(
    `SELECT date FROM ${VISIBLE_TRIP_DAYS} ORDER BY date ${order} LIMIT 1`,
    [accountId],
  );
  return row?.date ?? null;
}

/** Skips the day's first photos where it can, since they tend to show a garage. */
async function findDayPhoto(
  database: QueryExecutor,
  accountId: string | null,
  date: string,
  currentTimestamp: number,
): Promise<RecentDay['photo']> {
  const rows = await database.executeQuery<RecentDay['photo']>(
    `SELECT day_photos.id, local_path AS localPath FROM ${VISIBLE_TRIP_DAYS}
    CROSS JOIN day_photos ON day_photos.trip_id = trips.id
      AND timestamp >= day_started_at AND timestamp < day_ended_at
    WHERE date = ? AND ${VIEWABLE_PHOTO_CONDITION} LIMIT 4`,
    [accountId, date, currentTimestamp],
  );
  return rows.at(-1) ?? null;
}
