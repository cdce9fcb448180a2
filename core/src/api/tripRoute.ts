import {PbfReader, PbfWriter} from 'pbf';
import {z} from 'zod';

import {VEHICLE_TYPES} from '../vehicleType';
import {idSchema, timestampSchema, timeZoneSchema} from './fields';

const FORMAT_VERSION = 1;
const MAX_UTC_OFFSET_MINUTES = 18 * 60;
const MAX_SEQUENCE_NUMBER = 2 ** 31 - 1;

/** Statistics are not stored: they are computed from the route. */
export const cloudTripSchema = z.object({
  id: idSchema,
  vehicleType: z.enum(VEHICLE_TYPES),
  startedAt: timestampSchema,
  /** `null` until the trip's end has been uploaded. */
  endedAt: timestampSchema.nullable(),
  timeZone: timeZoneSchema,
  /** The zone's offset at `startedAt`, for readers with other time zone data. */
  utcOffsetMinutes: z.int().min(-MAX_UTC_OFFSET_MINUTES).max(MAX_UTC_OFFSET_MINUTES),
});

const bytesSchema = z.custom<Uint8Array>(value => ArrayBuffer.isView(value), 'Expected bytes');

export interface RouteChunk {
  /** A chunk is immutable: the first upload of a number is kept. */
  sequenceNumber: number;
  /** The output of `encodeTrackChunk`. */
  data: Uint8Array;
}

/** `readRouteChunk` checks each chunk, because a schema takes longer than the rest of a day's read. */
const tripRouteSchema = z.object({trip: cloudTripSchema, chunks: z.custom<RouteChunk[]>()});

export type CloudTrip = z.infer<typeof cloudTripSchema>;
export type TripRoute = z.infer<typeof tripRouteSchema>;

function writeTripRoute(writer: PbfWriter, {trip, chunks}: TripRoute): void {
  writer.writeVarint(FORMAT_VERSION);
  writer.writeString(trip.id);
  writer.writeString(trip.vehicleType);
  writer.writeVarint(trip.startedAt);
  writer.writeBoolean(trip.endedAt !== null);
  if (trip.endedAt !== null) {
    writer.writeVarint(trip.endedAt);
  }
  writer.writeString(trip.timeZone);
  writer.writeSVarint(trip.utcOffsetMinutes);
  writer.writeVarint(chunks.length);
  for (const chunk of chunks) {
    writer.writeVarint(chunk.sequenceNumber);
    writer.writeBytes(chunk.data);
  }
}

/** `PbfReader` yields `undefined` past the end of its buffer instead of throwing. */
function assertWithinBounds(reader: PbfReader): void {
  if (reader.pos > reader.length) {
    throw new Error(`Route is truncated at ${reader.length} bytes`);
  }
}

function readRouteChunk(reader: PbfReader): RouteChunk {
  const chunk = {sequenceNumber: reader.readVarint(), data: reader.readBytes()};
  assertWithinBounds(reader);
  if (chunk.sequenceNumber > MAX_SEQUENCE_NUMBER) {
    throw new Error(
      `sequenceNumber (${chunk.sequenceNumber}) must be at most ${MAX_SEQUENCE_NUMBER}`,
    );
  }
  return chunk;
}

/** `tripRouteSchema` validates the trip's values. */
function readTripRoute(reader: PbfReader): TripRoute {
  const formatVersion = reader.readVarint();
  if (formatVersion !== FORMAT_VERSION) {
    throw new Error(`formatVersion (${formatVersion}) must be ${FORMAT_VERSION}`);
  }
  const trip = {
    id: reader.readString(),
    vehicleType: reader.readString() as CloudTrip['vehicleType'],
    startedAt: reader.readVarint(),
    endedAt: reader.readBoolean() ? reader.readVarint() : null,
    timeZone: reader.readString(),
    utcOffsetMinutes: reader.readSVarint(),
  };
  const chunkCount = reader.readVarint();
  assertWithinBounds(reader);
  const chunks: RouteChunk[] = [];
  while (chunks.length < chunkCount) {
    chunks.push(readRouteChunk(reader));
  }
  return {trip, chunks};
}

/** Converts between a list of routes and their concatenated binary form. */
export const tripRoutesCodec = z.codec(bytesSchema, z.array(tripRouteSchema), {
  encode(routes) {
    const writer = new PbfWriter();
    routes.forEach(route => writeTripRoute(writer, route));
    return writer.finish();
  },
  decode(bytes, context) {
    const reader = new PbfReader(bytes);
    const routes: TripRoute[] = [];
    try {
      while (reader.pos < reader.length) {
        routes.push(readTripRoute(reader));
      }
    } catch (error) {
      context.issues.push({code: 'custom', input: bytes, message: (error as Error).message});
    }
    return routes;
  },
});

/** The same format with exactly one route. */
export const tripRouteCodec = z.codec(tripRoutesCodec.check(z.length(1)), tripRouteSchema, {
  encode: route => [route],
  decode: routes => routes[0] as TripRoute,
});
