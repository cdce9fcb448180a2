import {z} from 'zod';

import {eventRecordSchema} from '../events/eventRecord';
import type {Endpoint} from './endpoint';
import {createPageSchema, idSchema, pageQuerySchema, timestampSchema} from './fields';

/** The first arrival sets both values; a later revision changes neither. */
const eventReceiptSchema = z.object({receivedAt: timestampSchema, expiresAt: timestampSchema});

const cloudEventSchema = eventReceiptSchema.extend({
  record: eventRecordSchema,
  /** The clip is the `event_clip` file with the event's id. */
  hasClip: z.boolean(),
});

export type EventReceipt = z.infer<typeof eventReceiptSchema>;
export type CloudEvent = z.infer<typeof cloudEventSchema>;

export const eventEndpoints = {
  uploadEvent: {
    method: 'POST',
    path: '/v1/events',
    summary: 'Store an event record, unless its revision or a later one is already stored.',
    access: 'session',
    requiresConsent: true,
    body: eventRecordSchema,
    response: eventReceiptSchema,
  },
  listEvents: {
    method: 'GET',
    path: '/v1/events',
    summary: 'List the events in the cloud.',
    access: 'session',
    query: pageQuerySchema,
    response: createPageSchema(cloudEventSchema),
  },
  deleteEvent: {
    method: 'DELETE',
    path: '/v1/events/:eventId',
    summary: 'Delete an event with its clip.',
    access: 'session',
    params: z.object({eventId: idSchema}),
  },
} as const satisfies Record<string, Endpoint>;
