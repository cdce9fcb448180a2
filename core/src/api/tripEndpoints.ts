import {z} from 'zod';

import type {Endpoint} from './endpoint';
import {
  createPageSchema,
  idSchema,
  pageQuerySchema,
  timestampQuerySchema,
  timestampSchema,
} from './fields';
import {cloudTripSchema, tripRouteCodec, tripRoutesCodec} from './tripRoute';

const tripParamsSchema = z.object({tripId: idSchema});

const listedTripSchema = cloudTripSchema.extend({
  /** Unexpired chunks. It tells a phone whether its copy of the route is complete. */
  chunkCount: z.int(),
  /** The expiry of the chunk that is kept longest. */
  expiresAt: timestampSchema,
});

export type ListedTrip = z.infer<typeof listedTripSchema>;

export const tripEndpoints = {
  uploadRoute: {
    method: 'POST',
    path: '/v1/routes',
    summary: 'Store a trip and any of its chunks. Chunks that are past retention are dropped.',
    access: 'session',
    requiresConsent: true,
    binary: 'body',
    body: tripRouteCodec,
  },
  getPeriodRoutes: {
    method: 'GET',
    path: '/v1/routes',
    summary: 'Get the whole chunks that overlap a period, grouped by trip in order of start.',
    access: 'session',
    query: z.object({fromTimestamp: timestampQuerySchema, toTimestamp: timestampQuerySchema}),
    binary: 'response',
    response: tripRoutesCodec,
  },
  getTripRoute: {
    method: 'GET',
    path: '/v1/routes/:tripId',
    summary: 'Get a trip with its chunks in order of sequence number.',
    access: 'session',
    params: tripParamsSchema,
    binary: 'response',
    response: tripRouteCodec,
  },
  listTrips: {
    method: 'GET',
    path: '/v1/trips',
    summary: 'List the trips in the cloud.',
    access: 'session',
    query: pageQuerySchema,
    response: createPageSchema(listedTripSchema),
  },
  listDeletedTrips: {
    method: 'GET',
    path: '/v1/deleted-trips',
    summary: 'List the trips deleted in the last 90 days. A trip that expired is not among them.',
    access: 'session',
    query: pageQuerySchema,
    response: createPageSchema(z.object({id: idSchema})),
  },
  deleteTrip: {
    method: 'DELETE',
    path: '/v1/trips/:tripId',
    summary: 'Delete a trip with its route, photos and light copies. Its events stay.',
    access: 'session',
    params: tripParamsSchema,
  },
} as const satisfies Record<string, Endpoint>;
