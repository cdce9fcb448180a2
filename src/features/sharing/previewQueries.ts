import type {RouteChunk} from '@dashcam/core/api/tripRoute';
import {type SharedTotals, type SharedTrip, sumSharedTrips} from '@dashcam/core/links/sharedTrip';
import {type LinkScope, trimTrip} from '@dashcam/core/links/trimTrip';
import type {VehicleType} from '@dashcam/core/vehicleType';

import type {QueryExecutor} from '../../database/Database';
import {VISIBLE_TRIP_CONDITION} from '../account/tripVisibility';

export interface LinkPreview extends SharedTotals {
  /** Trips of the period that were recorded as a guest, and so are not in the cloud. */
  guestTripCount: number;
}

interface PreviewRequest {
  accountId: string | null;
  scope: LinkScope;
  /** The start of cloud retention. */
  minTimestamp: number;
  /** Once it is aborted, the remaining trips are skipped. */
  signal?: AbortSignal;
}

interface PeriodTrip {
  id: string;
  accountId: string | null;
  vehicleType: VehicleType;
}

function listPeriodTrips(
  database: QueryExecutor,
  {accountId, scope}: PreviewRequest,
): Promise<PeriodTrip[]> {
  return database.executeQuery<PeriodTrip>(
    `SELECT id, account_id AS accountId, vehicle_type AS vehicleType FROM trips
    WHERE ${VISIBLE_TRIP_CONDITION} AND started_at <= ? AND (ended_at IS NULL OR ended_at >= ?)
    ORDER BY started_at`,
    [accountId, scope.toTimestamp, scope.fromTimestamp],
  );
}

function listPeriodAndEndChunks(
  database: QueryExecutor,
  tripId: string,
  {scope, minTimestamp}: PreviewRequest,
): Promise<RouteChunk[]> {
  return database.executeQuery<RouteChunk>(
    `SELECT sequence_number AS sequenceNumber, data FROM track_chunks
    WHERE trip_id = ? AND to_timestamp >= ? AND (
      (to_timestamp >= ? AND from_timestamp <= ?)
      OR sequence_number IN (0, (SELECT MAX(sequence_number) FROM track_chunks WHERE trip_id = ?))
    ) ORDER BY sequence_number`,
    [tripId, minTimestamp, scope.fromTimestamp, scope.toTimestamp, tripId],
  );
}

/** What a link with `scope` shows once this phone's route has been uploaded. */
export async function loadLinkPreview(
  database: QueryExecutor,
  request: PreviewRequest,
): Promise<LinkPreview> {
  const trips = await listPeriodTrips(database, request);
  const accountTrips = trips.filter(trip => trip.accountId !== null);
  const sharedTrips: (SharedTrip | null)[] = [];
  for (const {id, vehicleType} of accountTrips) {
    if (request.signal?.aborted) {
      break;
    }
    const chunks = await listPeriodAndEndChunks(database, id, request);
    sharedTrips.push(trimTrip({vehicleType, chunks}, request.scope));
  }
  return {
    ...sumSharedTrips(sharedTrips.filter(trip => trip !== null)),
    guestTripCount: trips.length - accountTrips.length,
  };
}
