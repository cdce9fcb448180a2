import type {LinkScope} from '@dashcam/core/links/linkRules';
import {type SharedTotals, type SharedTrip, sumSharedTrips} from '@dashcam/core/links/sharedTrip';
import {TripTrimmer} from '@dashcam/core/links/TripTrimmer';
import type {VehicleType} from '@dashcam/core/vehicleType';

import type {QueryExecutor} from '../../database/Database';
import {VISIBLE_TRIP_CONDITION} from '../account/tripVisibility';
import {type ChunkRange, forEachTrackPage} from '../history/forEachTrackPage';

export interface LinkPreview extends SharedTotals {
  /** Trips of the period that were recorded as a guest, and so are not in the cloud. */
  guestTripCount: number;
}

interface PreviewRequest {
  accountId: string | null;
  scope: LinkScope;
  /** Once it is aborted, the rest of the route is skipped. */
  signal?: AbortSignal;
}

/** A trip, with the range of its chunks that overlap the period. */
interface PeriodTrip extends Required<ChunkRange> {
  accountId: string | null;
  vehicleType: VehicleType;
}

function listPeriodTrips(
  database: QueryExecutor,
  {accountId, scope}: PreviewRequest,
): Promise<PeriodTrip[]> {
  const period = [scope.toTimestamp, scope.fromTimestamp];
  // CROSS JOIN makes SQLite select the trips first, and read only their chunks.
  return database.executeQuery<PeriodTrip>(
    `SELECT id AS tripId, account_id AS accountId, vehicle_type AS vehicleType,
      MIN(sequence_number) AS firstSequenceNumber, MAX(sequence_number) AS lastSequenceNumber
    FROM trips CROSS JOIN track_chunks ON trip_id = id
    WHERE ${VISIBLE_TRIP_CONDITION} AND started_at <= ? AND (ended_at IS NULL OR ended_at >= ?)
      AND from_timestamp <= ? AND to_timestamp >= ?
    GROUP BY id ORDER BY started_at`,
    [accountId, ...period, ...period],
  );
}

async function findEndChunk(
  database: QueryExecutor,
  tripId: string,
  order: 'ASC' | 'DESC',
): Promise<Uint8Array | undefined> {
  const [chunk] = await database.executeQuery<{data: Uint8Array}>(
    `SELECT data FROM track_chunks WHERE trip_id = ? ORDER BY sequence_number ${order} LIMIT 1`,
    [tripId],
  );
  return chunk?.data;
}

async function trimTrip(
  database: QueryExecutor,
  trip: PeriodTrip,
  {scope, signal}: PreviewRequest,
): Promise<SharedTrip | null> {
  const first = await findEndChunk(database, trip.tripId, 'ASC');
  const last = await findEndChunk(database, trip.tripId, 'DESC');
  if (!first || !last) {
    return null;
  }
  const trimmer = new TripTrimmer(trip.vehicleType, {first, last}, scope);
  await forEachTrackPage(database, trip, points => trimmer.addPoints(points), signal);
  return trimmer.getSharedTrip();
}

/** What a link with `scope` shows once this phone's route has been uploaded. */
export async function loadLinkPreview(
  database: QueryExecutor,
  request: PreviewRequest,
): Promise<LinkPreview> {
  const trips = await listPeriodTrips(database, request);
  const accountTrips = trips.filter(trip => trip.accountId !== null);
  const sharedTrips: (SharedTrip | null)[] = [];
  for (const trip of accountTrips) {
    sharedTrips.push(await trimTrip(database, trip, request));
  }
  return {
    ...sumSharedTrips(sharedTrips.filter(trip => trip !== null)),
    guestTripCount: trips.length - accountTrips.length,
  };
}
