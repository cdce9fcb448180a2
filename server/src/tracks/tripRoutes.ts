import {API_LIMITS} from '@dashcam/core/api/limits';
import {tripEndpoints} from '@dashcam/core/api/tripEndpoints';
import type {FastifyInstance} from 'fastify';

import type {ServerContext} from '../context';
import {ApiError} from '../http/ApiError';
import {createPage} from '../http/createPage';
import {registerEndpoint} from '../http/registerEndpoint';
import {deleteMediaRows} from '../media/mediaQueries';
import {deleteRecord} from '../retention/tombstones';
import {assertValidPeriod} from './assertValidPeriod';
import {storeRoute} from './routeUpload';
import {
  deleteTrip,
  findPeriodRoutes,
  findTripRoute,
  listDeletedTrips,
  listTrips,
} from './tripQueries';

export function registerTripRoutes(server: FastifyInstance, context: ServerContext): void {
  const {database, clock} = context;

  registerEndpoint(server, context, tripEndpoints.uploadRoute, ({account, body}) =>
    storeRoute(context, account, body),
  );

  registerEndpoint(server, context, tripEndpoints.getPeriodRoutes, ({account, query}) => {
    assertValidPeriod(query);
    return findPeriodRoutes(database, account.id, query, clock.getTimestamp());
  });

  registerEndpoint(server, context, tripEndpoints.getTripRoute, async ({account, params}) => {
    const route = await findTripRoute(database, account.id, params.tripId, clock.getTimestamp());
    if (route === undefined) {
      throw new ApiError('not_found', `trip (${params.tripId}) is not stored`);
    }
    return route;
  });

  registerEndpoint(server, context, tripEndpoints.listTrips, async ({account, query}) => {
    const trips = await listTrips(database, account.id, query.cursor, clock.getTimestamp());
    return createPage(trips, API_LIMITS.pageSize, trip => trip.id);
  });

  registerEndpoint(server, context, tripEndpoints.listDeletedTrips, async ({account, query}) => {
    const trips = await listDeletedTrips(database, account.id, query.cursor, clock.getTimestamp());
    return createPage(trips, API_LIMITS.pageSize, trip => trip.id);
  });

  registerEndpoint(server, context, tripEndpoints.deleteTrip, ({account, params: {tripId}}) => {
    const userId = account.id;
    return deleteRecord(context, {userId, kind: 'trip', id: tripId}, async transaction => {
      await deleteTrip(transaction, userId, tripId);
      await deleteMediaRows(transaction, {userId, kind: 'photo', tripId});
      await deleteMediaRows(transaction, {userId, kind: 'light_copy', tripId});
    });
  });
}
