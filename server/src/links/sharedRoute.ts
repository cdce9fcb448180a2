import type {LinkStatus} from '@dashcam/core/api/linkEndpoints';
import type {CloudTrip, RouteChunk} from '@dashcam/core/api/tripRoute';
import type {SharedTrip} from '@dashcam/core/links/sharedTrip';
import {trimTrip} from '@dashcam/core/links/trimTrip';

import {computeKeyedHash} from '../auth/keyedHash';
import {createSignedUrl} from '../auth/signedUrl';
import type {ServerContext} from '../context';
import type {Database} from '../database/database';
import type {LinkRow} from './linkQueries';

export const SHARED_ROUTE_PATH = '/v1/shared-route';

function findPeriodTrips(
  database: Database,
  link: LinkRow,
  timestamp: number,
): Promise<{key: number; vehicleType: CloudTrip['vehicleType']; sizeBytes: number}[]> {
  return database
    .selectFrom('trips')
    .select(['key', 'vehicleType', 'sizeBytes'])
    .where('userId', '=', link.userId)
    .where('lastTimestamp', '>=', link.fromTimestamp)
    .where('firstTimestamp', '<=', link.toTimestamp)
    .where('expiresAt', '>', timestamp)
    .orderBy('startedAt')
    .execute();
}

/** One statement, so that the last chunk is never older than the period's chunks. */
function findPeriodAndEndChunks(
  database: Database,
  tripKey: number,
  link: LinkRow,
  timestamp: number,
): Promise<RouteChunk[]> {
  const chunks = database
    .selectFrom('routeChunks')
    .where('tripKey', '=', tripKey)
    .where('expiresAt', '>', timestamp);
  const lastNumber = chunks.select('sequenceNumber').orderBy('sequenceNumber', 'desc').limit(1);
  return chunks
    .select(['sequenceNumber', 'data'])
    .where(builder =>
      builder.or([
        builder('sequenceNumber', '=', 0),
        builder('sequenceNumber', '=', lastNumber),
        builder.and([
          builder('lastTimestamp', '>=', link.fromTimestamp),
          builder('firstTimestamp', '<=', link.toTimestamp),
        ]),
      ]),
    )
    .orderBy('sequenceNumber')
    .execute();
}

/** Loads one trip at a time, so other requests are served between the trips of a long period. */
export async function loadSharedTrips(
  {database, clock}: ServerContext,
  link: LinkRow,
): Promise<SharedTrip[]> {
  const timestamp = clock.getTimestamp();
  const sharedTrips: (SharedTrip | null)[] = [];
  for (const {key, vehicleType} of await findPeriodTrips(database, link, timestamp)) {
    const chunks = await findPeriodAndEndChunks(database, key, link, timestamp);
    sharedTrips.push(trimTrip({vehicleType, chunks}, link));
  }
  return sharedTrips.filter(trip => trip !== null);
}

/** Reads no chunk, so an open page can poll it. */
export async function loadLinkStatus(context: ServerContext, link: LinkRow): Promise<LinkStatus> {
  const {database, clock, config} = context;
  const {fromTimestamp, toTimestamp, hidesEnds, timeZone, unitSystem, expiresAt} = link;
  const serverTimestamp = clock.getTimestamp();
  const trips = await findPeriodTrips(database, link, serverTimestamp);
  return {
    fromTimestamp,
    toTimestamp,
    hidesEnds,
    timeZone,
    unitSystem,
    expiresAt,
    serverTimestamp,
    routeUrl: createSignedUrl(context, SHARED_ROUTE_PATH, link.key),
    routeRevision: computeKeyedHash(config.secret, 'route', JSON.stringify([link.key, trips])),
  };
}
