/** One accelerometer reading in the device's axes, gravity included. */
export interface AccelerationSample {
  /** Milliseconds. Only differences between samples are meaningful. */
  timestampMs: number;
  xG: number;
  yG: number;
  zG: number;
}
