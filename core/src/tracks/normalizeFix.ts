import {DAY_MS} from '../durations';
import {isInRange, TRACK_POINT_RANGES, type TrackPoint, type ValueRange} from './trackPoint';

/** GPS counts weeks in 10 bits, so an old receiver reports dates a multiple of this too early. */
export const GPS_WEEK_ROLLOVER_MS = 1024 * 7 * DAY_MS;

/** How near the device's clock a corrected date must fall for the error to count as a rollover. */
const ROLLOVER_TOLERANCE_MS = 30 * DAY_MS;

/**
 * Corrects a week rollover and replaces impossible measurements, such as iOS's -1, with `null`.
 * Returns `null` when the fix has no usable time or position.
 */
export function normalizeFix(fix: TrackPoint, receivedAt: number): TrackPoint | null {
  const timestamp = Math.round(correctWeekRollover(fix.timestamp, receivedAt));
  const {latitude, longitude} = fix;
  // Receivers without a position report exactly 0°, 0°.
  const hasPosition =
    isInRange(latitude, TRACK_POINT_RANGES.latitude) &&
    isInRange(longitude, TRACK_POINT_RANGES.longitude) &&
    (latitude !== 0 || longitude !== 0);
  if (!hasPosition || !isInRange(timestamp, TRACK_POINT_RANGES.timestamp)) {
    return null;
  }
  return {
    timestamp,
    latitude,
    longitude,
    altitudeM: keepInRange(fix.altitudeM, TRACK_POINT_RANGES.altitudeM),
    speedMps: keepInRange(fix.speedMps, TRACK_POINT_RANGES.speedMps),
    accuracyM: fix.accuracyM === 0 ? null : keepAccuracy(fix.accuracyM),
    headingDeg: keepInRange(fix.headingDeg, TRACK_POINT_RANGES.headingDeg),
  };
}

function correctWeekRollover(timestamp: number, receivedAt: number): number {
  const rolloverCount = Math.round((receivedAt - timestamp) / GPS_WEEK_ROLLOVER_MS);
  const corrected = timestamp + rolloverCount * GPS_WEEK_ROLLOVER_MS;
  const isRollover = rolloverCount > 0 && Math.abs(receivedAt - corrected) < ROLLOVER_TOLERANCE_MS;
  return isRollover ? corrected : timestamp;
}

function keepInRange(value: number | null, range: ValueRange): number | null {
  return value !== null && isInRange(value, range) ? value : null;
}

/** An excessive radius is capped: as `null`, the worst fix would pass for an ordinary one. */
function keepAccuracy(accuracyM: number | null): number | null {
  const range = TRACK_POINT_RANGES.accuracyM;
  return accuracyM === null ? null : keepInRange(Math.min(accuracyM, range.max), range);
}
