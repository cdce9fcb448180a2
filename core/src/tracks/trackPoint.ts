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
