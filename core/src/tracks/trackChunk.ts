import {PbfReader, PbfWriter} from 'pbf';

import {isInRange, TRACK_POINT_RANGES, type TrackPoint} from './trackPoint';

const FORMAT_VERSION = 1;

/** A minute of route at one fix a second: the usual size of a chunk. */
export const TRACK_CHUNK_POINT_COUNT = 60;
export const MAX_TRACK_CHUNK_POINT_COUNT = 600;
/** No valid chunk is larger: a point's seven varints take at most 32 bytes. */
export const MAX_TRACK_CHUNK_SIZE_BYTES = 32 * MAX_TRACK_CHUNK_POINT_COUNT + 32;

/** The bytes are not a valid chunk, or the points cannot form one. */
export class TrackChunkError extends Error {
  override name = 'TrackChunkError';
}

interface Column {
  field: keyof TrackPoint;
  /** Integer steps per unit of the field. */
  scale: number;
  /**
   * Time and position are always present and change at a steady rate, so their deltas are taken
   * from a linear prediction. The other columns are nullable and store plain deltas.
   */
  isLinear: boolean;
}

/** In stored order. A column's Protocol Buffers field number is its index plus 1. */
const COLUMNS: readonly Column[] = [
  {field: 'timestamp', scale: 1, isLinear: true},
  {field: 'latitude', scale: 1e6, isLinear: true},
  {field: 'longitude', scale: 1e6, isLinear: true},
  {field: 'altitudeM', scale: 10, isLinear: false},
  {field: 'speedMps', scale: 10, isLinear: false},
  {field: 'accuracyM', scale: 10, isLinear: false},
  {field: 'headingDeg', scale: 1, isLinear: false},
];

/** A typed array cannot hold `null`. */
const NULL_VALUE = -Infinity;

/** The columns of the chunk that is being decoded. Allocating them would take longer than decoding. */
const decodedColumns = Object.fromEntries(
  COLUMNS.map(({field}) => [field, new Float64Array(MAX_TRACK_CHUNK_POINT_COUNT)]),
) as Record<keyof TrackPoint, Float64Array>;

/**
 * Encodes 1 to `MAX_TRACK_CHUNK_POINT_COUNT` points in ascending order of time.
 * @throws TrackChunkError when the count, the order or a value is outside its limits.
 */
export function encodeTrackChunk(points: readonly TrackPoint[]): Uint8Array {
  checkPointCount(points.length);
  checkTimestampOrder(
    points.map(point => Math.round(point.timestamp)),
    points.length,
  );
  const writer = new PbfWriter();
  writer.writeVarint(FORMAT_VERSION);
  COLUMNS.forEach((column, index) => {
    writer.writePackedSVarint(index + 1, encodeColumn(column, points));
  });
  return writer.finish().slice();
}

/**
 * Returns at least one point, in ascending order of time.
 * @throws TrackChunkError for any bytes that are not a whole, valid chunk.
 */
export function decodeTrackChunk(bytes: Uint8Array): TrackPoint[] {
  const points = new Array<TrackPoint>(decodeColumns(bytes));
  const {timestamp, latitude, longitude, altitudeM, speedMps, accuracyM, headingDeg} =
    decodedColumns;
  // This loop makes no call, because without a JIT a call costs more than the rest of a value.
  for (let index = 0; index < points.length; index++) {
    points[index] = {
      timestamp: timestamp[index],
      latitude: latitude[index],
      longitude: longitude[index],
      altitudeM: altitudeM[index] === NULL_VALUE ? null : altitudeM[index],
      speedMps: speedMps[index] === NULL_VALUE ? null : speedMps[index],
      accuracyM: accuracyM[index] === NULL_VALUE ? null : accuracyM[index],
      headingDeg: headingDeg[index] === NULL_VALUE ? null : headingDeg[index],
    } as TrackPoint;
  }
  checkTimestampOrder(timestamp, points.length);
  return points;
}

/** A value is stored as its steps above this origin, which leaves 0 to stand for `null`. */
function getColumnOrigin({field, scale}: Column): number {
  return TRACK_POINT_RANGES[field].min * scale - 1;
}

function encodeColumn(column: Column, points: readonly TrackPoint[]): number[] {
  const origin = getColumnOrigin(column);
  let previous = 0;
  let slope = 0;
  return points.map((point, index) => {
    const value = point[column.field];
    if (value !== null && !isInRange(value, TRACK_POINT_RANGES[column.field])) {
      throw createRangeError(column, index, value);
    }
    const code = value === null ? 0 : Math.round(value * column.scale) - origin;
    const delta = code - previous - slope;
    slope = column.isLinear && index > 0 ? code - previous : 0;
    previous = code;
    return delta;
  });
}

/** Fills `decodedColumns` and returns the number of points. */
function decodeColumns(bytes: Uint8Array): number {
  if (bytes.length === 0 || bytes.length > MAX_TRACK_CHUNK_SIZE_BYTES) {
    throw new TrackChunkError(
      `sizeBytes (${bytes.length}) must be between 1 and ${MAX_TRACK_CHUNK_SIZE_BYTES}`,
    );
  }
  if (bytes[0] !== FORMAT_VERSION) {
    throw new TrackChunkError(`format version (${bytes[0]}) must be ${FORMAT_VERSION}`);
  }
  const reader = new PbfReader(bytes);
  reader.pos = 1;
  let pointCount = 0;
  COLUMNS.forEach((column, index) => {
    const valueCount = readField(reader, index + 1, column);
    pointCount ||= checkPointCount(valueCount);
    if (valueCount !== pointCount) {
      throw new TrackChunkError(
        `${column.field} column length (${valueCount}) must equal pointCount (${pointCount})`,
      );
    }
  });
  if (reader.pos !== bytes.length) {
    throw new TrackChunkError(`sizeBytes (${bytes.length}) must equal the data's (${reader.pos})`);
  }
  return pointCount;
}

/** Returns the number of values in the field. */
function readField(reader: PbfReader, fieldNumber: number, column: Column): number {
  try {
    if (reader.nextField() !== fieldNumber) {
      throw new TrackChunkError(`${column.field} column (field ${fieldNumber}) is missing`);
    }
    return decodeColumn(reader, column);
  } catch (cause) {
    const message = `${column.field} column is truncated or holds an invalid varint`;
    throw cause instanceof TrackChunkError ? cause : new TrackChunkError(message, {cause});
  }
}

function decodeColumn(reader: PbfReader, column: Column): number {
  const {field, scale, isLinear} = column;
  const values = decodedColumns[field];
  const origin = getColumnOrigin(column);
  const maxCode = TRACK_POINT_RANGES[field].max * scale - origin;
  const minCode = isLinear ? 1 : 0;
  const endOffset = reader.readPackedEnd();
  let code = 0;
  let slope = 0;
  let index = 0;
  for (; reader.pos < endOffset; index++) {
    const zigzag = reader.readVarint();
    // Undone here, because pbf's signed reader makes a second call for each value.
    const step = slope + (zigzag & 1 ? (zigzag + 1) / -2 : zigzag / 2);
    code += step;
    slope = isLinear && index > 0 ? step : 0;
    if (code < minCode || code > maxCode) {
      throw createRangeError(column, index, (code + origin) / scale);
    }
    values[index] = code === 0 ? NULL_VALUE : (code + origin) / scale;
  }
  return index;
}

function checkPointCount(pointCount: number): number {
  if (pointCount < 1 || pointCount > MAX_TRACK_CHUNK_POINT_COUNT) {
    throw new TrackChunkError(
      `pointCount (${pointCount}) must be between 1 and ${MAX_TRACK_CHUNK_POINT_COUNT}`,
    );
  }
  return pointCount;
}

function checkTimestampOrder(timestamps: ArrayLike<number>, pointCount: number): void {
  for (let index = 1; index < pointCount; index++) {
    const timestamp = timestamps[index] as number;
    const previous = timestamps[index - 1] as number;
    if (timestamp <= previous) {
      throw new TrackChunkError(
        `timestamp (${timestamp}) must be greater than the previous point's (${previous})`,
      );
    }
  }
}

function createRangeError({field}: Column, index: number, value: number): TrackChunkError {
  const {min, max} = TRACK_POINT_RANGES[field];
  return new TrackChunkError(
    `points[${index}].${field} (${value}) must be between ${min} and ${max}`,
  );
}
