import {GPS_WEEK_ROLLOVER_MS} from '@dashcam/core/tracks/normalizeFix';
import {TrackFilter} from '@dashcam/core/tracks/TrackFilter';
import type {TrackPoint} from '@dashcam/core/tracks/trackPoint';
import type {VehicleType} from '@dashcam/core/vehicleType';

import {InputError} from './command';
import {parseCsvTable} from './parseCsvTable';

const GPS_EPOCH = Date.UTC(1980, 0, 6);
/** No phone that runs the app recorded before this, so an earlier GPS date is a week rollover. */
const EARLIEST_RECORDING_TIMESTAMP = Date.UTC(2008, 0);
/** A first fix this much older than the second was cached before the recording began. */
const MAX_FIRST_INTERVAL_MS = 10_000;

/** A row without a time or position is a moment without a fix, and is skipped. */
export function parseTrackCsv(bytes: Buffer): TrackPoint[] {
  const rows = parseCsvTable(bytes, {
    required: ['timestamp_ms', 'latitude', 'longitude'],
    optional: ['altitude_m', 'speed_mps', 'accuracy_m', 'heading_deg'],
    skipIncompleteRows: true,
  });
  const timestampCount = new Set(rows.map(row => row.timestamp_ms)).size;
  if (timestampCount * 20 < rows.length) {
    throw new InputError(
      `timestamp_ms has ${timestampCount} distinct values in ${rows.length} rows; ` +
        'a spreadsheet may have rounded it, so save that column with all its digits',
    );
  }
  const timestampScale = isInSeconds(rows.map(row => row.timestamp_ms)) ? 1000 : 1;
  return rows.map(row => ({
    timestamp: row.timestamp_ms * timestampScale,
    latitude: row.latitude,
    longitude: row.longitude,
    altitudeM: row.altitude_m,
    speedMps: row.speed_mps,
    accuracyM: row.accuracy_m,
    headingDeg: row.heading_deg,
  }));
}

/** As milliseconds, such values would be a recording from 1970 at over ten fixes a second. */
function isInSeconds(timestamps: number[]): boolean {
  const middleIndex = Math.floor(timestamps.length / 2);
  const [middle = Infinity, next = Infinity] = timestamps.slice(middleIndex, middleIndex + 2);
  return middle < GPS_EPOCH / 10 && Math.abs(next - middle) < 100;
}

/** Filters fixes as a trip does. A file has no device clock, so one is inferred from the fixes. */
export function filterRecordedFixes(fixes: TrackPoint[], vehicleType: VehicleType): TrackPoint[] {
  const arrivals = fixes
    .map(fix => ({fix, receivedAt: inferDeviceTimestamp(fix.timestamp)}))
    .sort((left, right) => left.receivedAt - right.receivedAt);
  const [first = 0, second = first, third = second] = arrivals.map(({receivedAt}) => receivedAt);
  const isFirstCached = second - first > Math.max(MAX_FIRST_INTERVAL_MS, 3 * (third - second));
  const filter = new TrackFilter(vehicleType, isFirstCached ? second : first);
  return arrivals.flatMap(({fix, receivedAt}) => filter.processFix(fix, receivedAt).points);
}

function inferDeviceTimestamp(fixTimestamp: number): number {
  let timestamp = fixTimestamp;
  while (timestamp >= GPS_EPOCH && timestamp < EARLIEST_RECORDING_TIMESTAMP) {
    timestamp += GPS_WEEK_ROLLOVER_MS;
  }
  return timestamp;
}
