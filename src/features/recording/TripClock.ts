import type {Clock} from '../../platform/clock';

/** A smaller difference between the wall clock's and the monotonic clock's progress is jitter. */
const MIN_CLOCK_CHANGE_MS = 2_000;

/** The monotonic clock stands still while the device sleeps, which Doze limits to about this. */
const MAX_SLEEP_MS = 30 * 60_000;

/**
 * The wall clock as it was set when the trip started. Later changes of the device's time are
 * cancelled, so that a trip's points, segments and events stay in order and in step.
 */
export class TripClock {
  private correctionMs = 0;
  private lastWallTimestamp: number;
  private lastMonotonicMs: number;
  private canDeviceSleep = false;

  constructor(private readonly clock: Pick<Clock, 'getTimestamp' | 'getMonotonicMs'>) {
    this.lastWallTimestamp = clock.getTimestamp();
    this.lastMonotonicMs = clock.getMonotonicMs();
  }

  getTimestamp(): number {
    const wallTimestamp = this.clock.getTimestamp();
    const monotonicMs = this.clock.getMonotonicMs();
    const changeMs = wallTimestamp - this.lastWallTimestamp - (monotonicMs - this.lastMonotonicMs);
    const isSleep = this.canDeviceSleep && changeMs > 0 && changeMs <= MAX_SLEEP_MS;
    if (Math.abs(changeMs) >= MIN_CLOCK_CHANGE_MS && !isSleep) {
      this.correctionMs -= changeMs;
    }
    this.lastWallTimestamp = wallTimestamp;
    this.lastMonotonicMs = monotonicMs;
    return Math.round(wallTimestamp + this.correctionMs);
  }

  /** A trip keeps the device awake only in the foreground. */
  setForeground(isForeground: boolean): void {
    // Attributes the time up to now to the previous state.
    this.getTimestamp();
    this.canDeviceSleep = !isForeground;
  }

  /** A fix carries the device's time or the satellites', and only the first needs correcting. */
  convertFixTimestamp(fixTimestamp: number): number {
    const currentTimestamp = this.getTimestamp();
    const correctedTimestamp = fixTimestamp + this.correctionMs;
    const isDeviceTime =
      Math.abs(correctedTimestamp - currentTimestamp) < Math.abs(fixTimestamp - currentTimestamp);
    return Math.round(isDeviceTime ? correctedTimestamp : fixTimestamp);
  }
}
