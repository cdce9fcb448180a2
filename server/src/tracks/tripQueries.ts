import {API_LIMITS} from '@dashcam/core/api/limits';
import type {ListedTrip} from '@dashcam/core/api/tripEndpoints';
import type {CloudTrip, TripRoute} from '@dashcam/core/api/tripRoute';
import type {SelectQueryBuilder} from 'kysely';

import type {Database} from '../database/database';
import type {Schema} from '../database/schema';
import {findChunks, type Period} from './chunkQueries';

const UNBOUNDED_PERIOD: Period = {fromTimestamp: 0, toTimestamp: Number.MAX_SAFE_INTEGER};

const CLOUD_TRIP_COLUMNS = [
  'id',
  'vehicleType',
  'startedAt',
  'endedAt',
  'timeZone',
  'utcOffsetMinutes',
] as const;

function selectUnexpiredTrips(
  database: Database,
  userId: string,
  timestamp: number,
): SelectQueryBuilder<Schema, 'trips', object> {
  return database
    .selectFrom('trips')
    .where('userId', '=', userId)
    .where('expiresAt', '>', timestamp);
}

/** The account's unexpired trips whose route overlaps `period`. */
export function selectPeriodTrips(
  database: Database,
  userId: string,
  period: Period,
  timestamp: number,
): SelectQueryBuilder<Schema, 'trips', object> {
  return selectUnexpiredTrips(database, userId, timestamp)
    .where('lastTimestamp', '>=', period.fromTimestamp)
    .where('firstTimestamp', '<=', period.toTimestamp);
}

/** Does nothing when the trip is already stored. */
export async function insertTrip(
  database: Database,
  userId: string,
  trip: CloudTrip,
  expiresAt: number,
): Promise<void> {
  await database
    .insertInto('trips')
    .values({...trip, userId, expiresAt})
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

export async function countOtherTrips(
  database: Database,
  userId: string,
  tripId: string,
  timestamp: number,
): Promise<number> {
  const {tripCount} = await selectUnexpiredTrips(database, userId, timestamp)
    .where('id', '!=', tripId)
    .select(builder => builder.fn.countAll<number>().as('tripCount'))
    .executeTakeFirstOrThrow();
  return tripCount;
}

/** Returns one page: the trips whose id is greater than `cursor`. */
export function listTrips(
  database: Database,
  userId: string,
  cursor: string | undefined,
  timestamp: number,
): Promise<ListedTrip[]> {
  const trips = selectUnexpiredTrips(database, userId, timestamp);
  return (cursor === undefined ? trips : trips.where('id', '>', cursor))
    .select([...CLOUD_TRIP_COLUMNS, 'expiresAt'])
    .select(builder =>
      builder
        .selectFrom('routeChunks')
        .select(builder.fn.countAll<number>().as('chunkCount'))
        .whereRef('tripKey', '=', 'trips.key')
        .where('routeChunks.expiresAt', '>', timestamp)
        .$asScalar()
        .$notNull()
        .as('chunkCount'),
    )
    .orderBy('id')
    .limit(API_LIMITS.pageSize)
    .execute();
}

/** Returns one page: the deleted trips whose id is greater than `cursor`. */
export function listDeletedTrips(
  database: Database,
  userId: string,
  cursor: string | undefined,
  timestamp: number,
): Promise<{id: string}[]> {
  const tombstones = database
    .selectFrom('tombstones')
    .where(builder => builder.and({userId, kind: 'trip'}))
    .where('expiresAt', '>', timestamp);
  return (cursor === undefined ? tombstones : tombstones.where('id', '>', cursor))
    .select('id')
    .orderBy('id')
    .limit(API_LIMITS.pageSize)
    .execute();
}

async function loadRoutes(
  database: Database,
  tripQuery: SelectQueryBuilder<Schema, 'trips', object>,
  period: Period,
  timestamp: number,
): Promise<TripRoute[]> {
  const trips = await tripQuery
    .select([...CLOUD_TRIP_COLUMNS, 'key'])
    .orderBy('startedAt')
    .execute();
  const tripKeys = trips.map(trip => trip.key);
  const chunksByTripKey = await findChunks(database, tripKeys, period, timestamp);
  return trips.map(({key, ...trip}) => ({trip, chunks: chunksByTripKey.get(key) ?? []}));
}

export async function findTripRoute(
  database: Database,
  userId: string,
  tripId: string,
  timestamp: number,
): Promise<TripRoute | undefined> {
  const tripQuery = selectUnexpiredTrips(database, userId, timestamp).where('id', '=', tripId);
  const [route] = await loadRoutes(database, tripQuery, UNBOUNDED_PERIOD, timestamp);
  return route;
}

/** Chunks are whole, so a trip's first and last one can hold points outside `period`. */
export async function findPeriodRoutes(
  database: Database,
  userId: string,
  period: Period,
  timestamp: number,
): Promise<TripRoute[]> {
  const tripQuery = selectPeriodTrips(database, userId, period, timestamp);
  const routes = await loadRoutes(database, tripQuery, period, timestamp);
  return routes.filter(route => route.chunks.length > 0);
}

export async function deleteTrip(
  database: Database,
  userId: string,
  tripId: string,
): Promise<void> {
  await database
    .deleteFrom('trips')
    .where('userId', '=', userId)
    .where('id', '=', tripId)
    .execute();
}
