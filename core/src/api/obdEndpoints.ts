import {obdSnapshotSchema} from '../obd/obdSnapshot';
import type {Endpoint} from './endpoint';
import {createPageSchema, pageQuerySchema} from './fields';

export const obdEndpoints = {
  uploadSnapshot: {
    method: 'POST',
    path: '/v1/obd-snapshots',
    summary: 'Store an engine snapshot. A repeated upload can only add `clearedAt`.',
    access: 'session',
    requiresConsent: true,
    body: obdSnapshotSchema,
  },
  listSnapshots: {
    method: 'GET',
    path: '/v1/obd-snapshots',
    summary: 'List the engine snapshots in the cloud.',
    access: 'session',
    query: pageQuerySchema,
    response: createPageSchema(obdSnapshotSchema),
  },
} as const satisfies Record<string, Endpoint>;
