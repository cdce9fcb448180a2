import {z} from 'zod';

import {coordinatesSchema, idSchema, timestampSchema, timeZoneSchema} from '../api/fields';
import {VEHICLE_TYPES} from '../vehicleType';
import {EVENT_KINDS} from './eventKind';

const MAX_TRACE_LENGTH = 4000;
export const MAX_ROUTE_POINT_COUNT = 600;
const MAX_CLIP_SPAN_COUNT = 50;

const {latitude: latitudeSchema, longitude: longitudeSchema} = coordinatesSchema.shape;
const magnitudeSchema = z.number().min(0).max(1000);

/** The highest magnitude in each interval, gravity included; `null` where there was no sample. */
const accelerationTraceSchema = z.object({
  startTimestamp: timestampSchema,
  intervalMs: z.int().min(1).max(1000),
  magnitudesG: z.array(magnitudeSchema.nullable()).max(MAX_TRACE_LENGTH),
});

/** The clip's `durationS` seconds from `offsetS` were recorded from `timestamp` on. */
const clipSpanSchema = z.object({
  offsetS: z.number().min(0),
  durationS: z.number().min(0),
  timestamp: timestampSchema,
});

const routePointSchema = z.object({
  timestamp: timestampSchema,
  latitude: latitudeSchema,
  longitude: longitudeSchema,
  altitudeM: z.number().nullable(),
  speedMps: z.number().nullable(),
  accuracyM: z.number().nullable(),
  headingDeg: z.number().nullable(),
});

/** Everything about an event except its clip's bytes. It is uploaded again after each change. */
export const eventRecordSchema = z.object({
  id: idSchema,
  tripId: idSchema,
  /** Grows with each change, so a late upload of an older version is ignored. */
  revision: z.int().min(1).max(1_000_000),
  kind: z.enum(EVENT_KINDS),
  vehicleType: z.enum(VEHICLE_TYPES),
  /** The first trigger. */
  timestamp: timestampSchema,
  lastTriggerTimestamp: timestampSchema,
  timeZone: timeZoneSchema,
  /** `null` when the trip had no fix yet. */
  latitude: latitudeSchema.nullable(),
  longitude: longitudeSchema.nullable(),
  /** The speed just before the first trigger. */
  speedMps: z.number().min(0).max(1000).nullable(),
  /** `null` when the accelerometer delivered nothing, as in the background on Android. */
  peakG: magnitudeSchema.nullable(),
  accelerationTrace: accelerationTraceSchema,
  /** From a minute before the event to the end of its post-roll. */
  route: z.array(routePointSchema).max(MAX_ROUTE_POINT_COUNT),
  /** Of the latest clip: `null` until one has been built, and empty when no video covers the event. */
  clipSpans: z.array(clipSpanSchema).max(MAX_CLIP_SPAN_COUNT).nullable(),
});

export type EventRecord = z.infer<typeof eventRecordSchema>;
export type AccelerationTrace = z.infer<typeof accelerationTraceSchema>;
export type ClipSpan = z.infer<typeof clipSpanSchema>;
