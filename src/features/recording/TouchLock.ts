import {KMH_PER_MPS} from '@dashcam/core/units';
import {makeAutoObservable} from 'mobx';

import type {Clock} from '../../platform/clock';
import type {Unsubscribe} from '../../platform/subscription';

const LOCK_SPEED_MPS = 10 / KMH_PER_MPS;
const SLOW_RELEASE_DELAY_MS = 3_000;
/** Long enough for a tunnel. */
const NO_FIX_RELEASE_DELAY_MS = 180_000;

/** Engages above 10 km/h during a trip. */
export class TouchLock {
  isLocked = false;
  /** Timestamp of the first point of the current run at or below the lock speed. */
  private slowSinceTimestamp: number | null = null;
  private cancelNoFixTimer: Unsubscribe | null = null;

  constructor(private readonly clock: Pick<Clock, 'setTimeout'>) {
    makeAutoObservable<this, 'clock' | 'slowSinceTimestamp' | 'cancelNoFixTimer'>(this, {
      clock: false,
      slowSinceTimestamp: false,
      cancelNoFixTimer: false,
    });
  }

  /** Only measured speed releases the lock early: one false 0 at a tunnel's mouth does not. */
  updateSpeed(speedMps: number, timestamp: number): void {
    this.cancelNoFixTimer?.();
    this.cancelNoFixTimer = this.clock.setTimeout(() => this.release(), NO_FIX_RELEASE_DELAY_MS);
    if (speedMps > LOCK_SPEED_MPS) {
      this.isLocked = true;
      this.slowSinceTimestamp = null;
      return;
    }
    this.slowSinceTimestamp ??= timestamp;
    if (timestamp - this.slowSinceTimestamp >= SLOW_RELEASE_DELAY_MS) {
      this.release();
    }
  }

  release(): void {
    this.cancelNoFixTimer?.();
    this.slowSinceTimestamp = null;
    this.isLocked = false;
  }
}
