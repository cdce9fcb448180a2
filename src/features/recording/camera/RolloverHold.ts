import type {Clock} from '../../../platform/clock';
import type {Unsubscribe} from '../../../platform/subscription';
import type {TripClock} from '../TripClock';

/** Events in close succession would otherwise postpone the first one's clip without limit. */
const MAX_HOLD_MS = 60_000;

/** Postpones the end of the current segments, so that no gap falls inside an event's post-roll. */
export class RolloverHold {
  private startTimestamp = 0;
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

  /**
   * Resolves at the latest `timestamp` that any caller asked for, or on `release`. A `timestamp`
   * that would make the hold too long starts another hold when this one is over.
   */
  async holdUntil(timestamp: number): Promise<void> {
    if (this.isActive && timestamp - this.startTimestamp > MAX_HOLD_MS) {
      await this.waitForRelease();
    }
    if (!this.isActive) {
      this.startTimestamp = this.tripClock.getTimestamp();
    }
    this.untilTimestamp = Math.max(this.untilTimestamp, timestamp);
    this.cancelTimer?.();
    const delayMs = Math.max(0, this.untilTimestamp - this.tripClock.getTimestamp());
    this.cancelTimer = this.timers.setTimeout(() => this.release(), delayMs);
    await this.waitForRelease();
  }

  release(): void {
    this.cancelTimer?.();
    this.releaseCallbacks.splice(0).forEach(callback => callback());
  }

  private waitForRelease(): Promise<void> {
    return new Promise(resolve => this.releaseCallbacks.push(resolve));
  }
}
