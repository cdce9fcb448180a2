const WINDOW_MS = 5000;

/**
 * Converts between the accelerometer's clock and the trip's. A sample can arrive late, when the
 * JavaScript thread was busy, but never early, so the smallest recent difference is the offset.
 * Old differences are dropped because the two clocks drift apart while the phone sleeps.
 */
export class SensorClock {
  private windowEndMs = -Infinity;
  private previousOffsetMs = Infinity;
  private currentOffsetMs = Infinity;

  addArrival(sensorMs: number, arrivalTimestamp: number): void {
    if (sensorMs >= this.windowEndMs) {
      const isAfterGap = sensorMs >= this.windowEndMs + WINDOW_MS;
      this.previousOffsetMs = isAfterGap ? Infinity : this.currentOffsetMs;
      this.currentOffsetMs = Infinity;
      this.windowEndMs = sensorMs + WINDOW_MS;
    }
    this.currentOffsetMs = Math.min(this.currentOffsetMs, arrivalTimestamp - sensorMs);
  }

  toTimestamp(sensorMs: number): number {
    return Math.round(sensorMs + this.getOffsetMs());
  }

  /** `-Infinity` before the first sample. */
  toSensorMs(timestamp: number): number {
    return timestamp - this.getOffsetMs();
  }

  private getOffsetMs(): number {
    return Math.min(this.previousOffsetMs, this.currentOffsetMs);
  }
}
