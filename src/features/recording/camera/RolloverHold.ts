import type {Clock} from '../../../platform/clock';
import type {Unsubscribe} from '../../../platform/subscription';
import type {TripClock} from '../TripClock';

/** Postpones the end of the current segments, so that no gap falls inside an event's post-roll. */
export class RolloverHold {
  private untilTimestamp = 0;
  private cancelTimer: Unsubscribe | null = null;
  private releaseCallbacks: (() => void)[] = [];

  constructor(
    private readonly timers: Pick<Clock, 'setTimeout'>,
    private readonly tripClock: Pick<TripClock, 'getTimestamp'>,
  ) {}

  get isActive(): boolean {
    return this.releaseCallbacks.length > 0;
  }

  /** Resolves at the latest `timestamp` that any caller asked for, or on `release`. */
  holdUntil(timestamp: number): Promise<void> {
    this.untilTimestamp = Math.max(this.untilTimestamp, timestamp);
    this.cancelTimer?.();
    const delayMs = Math.max(0, this.untilTimestamp - this.tripClock.getTimestamp());
    this.cancelTimer = this.timers.setTimeout(() => this.release(), delayMs);
    return new Promise(resolve => this.releaseCallbacks.push(resolve));
  }

  release(): void {
    this.cancelTimer?.();
    this.releaseCallbacks.splice(0).forEach(callback => callback());
  }
}
