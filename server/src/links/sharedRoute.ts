import type {LinkStatus} from '@dashcam/core/api/linkEndpoints';
import {DAY_MS} from '@dashcam/core/durations';
import type {SharedTrip} from '@dashcam/core/links/sharedTrip';

import {computeKeyedHash} from '../auth/keyedHash';
import {createSignedUrl} from '../auth/signedUrl';
import type {ServerContext} from '../context';
import type {LinkRow} from './linkQueries';
import {type LinkTripRow, listLinkChunks, listLinkTrips} from './sharedRouteQueries';
import {trimTrip} from './trimTrip';

export const SHARED_ROUTE_PATH = '/v1/shared-route';

/**
 * A part holds the trips that start in the same 24 hours of the period. One request computes one
 * part, and a running trip changes only its own.
 */
function getPartIndex({fromTimestamp, toTimestamp}: LinkRow, trip: LinkTripRow): number {
  const startedAt = Math.min(Math.max(trip.startedAt, fromTimestamp), toTimestamp);
  return Math.floor((startedAt - fromTimestamp) / DAY_MS);
}

function selectPartTrips(link: LinkRow, trips: LinkTripRow[], partIndex: number): LinkTripRow[] {
  return trips.filter(trip => getPartIndex(link, trip) === partIndex);
}

export async function loadRoutePart(
  {database, clock}: ServerContext,
  link: LinkRow,
  partIndex: number,
): Promise<SharedTrip[]> {
  const timestamp = clock.getTimestamp();
  const trips = await listLinkTrips(database, link, timestamp);
  const sharedTrips: (SharedTrip | null)[] = [];
  for (const trip of selectPartTrips(link, trips, partIndex)) {
    const chunks = await listLinkChunks(database, trip.key, link, timestamp);
    sharedTrips.push(await trimTrip(trip, chunks, link));
  }
  return sharedTrips.filter(trip => trip !== null);
}

/** Reads no chunk, so an open page can poll it. */
export async function loadLinkStatus(context: ServerContext, link: LinkRow): Promise<LinkStatus> {
  const {database, clock, config} = context;
  const {fromTimestamp, toTimestamp, hidesEnds, timeZone, unitSystem, expiresAt} = link;
  const serverTimestamp = clock.getTimestamp();
  const trips = await listLinkTrips(database, link, serverTimestamp);
  const partIndexes = new Set(trips.map(trip => getPartIndex(link, trip)));
  const routeParts = [...partIndexes].map(partIndex => {
    const state = JSON.stringify([link.key, selectPartTrips(link, trips, partIndex)]);
    return {
      url: createSignedUrl(context, `${SHARED_ROUTE_PATH}/${partIndex}`, link.key),
      revision: computeKeyedHash(config.secret, 'route', state),
    };
  });
  return {
    fromTimestamp,
    toTimestamp,
    hidesEnds,
    timeZone,
    unitSystem,
    expiresAt,
    serverTimestamp,
    routeParts,
  };
}
