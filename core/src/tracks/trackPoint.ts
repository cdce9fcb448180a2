/** WGS 84 degrees. */
export interface Coordinates {
  latitude: number;
  longitude: number;
}

/** One GPS measurement. A value that the receiver did not report is `null`, never 0. */
export interface TrackPoint extends Coordinates {
  /** Milliseconds since the Unix epoch. */
  timestamp: number;
  /** Height above mean sea level. */
  altitudeM: number | null;
  speedMps: number | null;
  /** Horizontal error radius. */
  accuracyM: number | null;
  /** Course over ground, clockwise from true north. */
  headingDeg: number | null;
}

export interface ValueRange {
  min: number;
  max: number;
}

/** Inclusive limits of a stored point. `TrackFilter` returns only points within them. */
export const TRACK_POINT_RANGES: Record<keyof TrackPoint, ValueRange> = {
  timestamp: {min: 0, max: Date.UTC(2200, 0)},
  latitude: {min: -90, max: 90},
  longitude: {min: -180, max: 180},
  altitudeM: {min: -1000, max: 30_000},
  speedMps: {min: 0, max: 350},
  accuracyM: {min: 0, max: 50_000},
  headingDeg: {min: 0, max: 360},
};

/** False for `NaN`. */
export function isInRange(value: number, range: ValueRange): boolean {
  return value >= range.min && value <= range.max;
}
