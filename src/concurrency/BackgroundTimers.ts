import type {Clock} from '../platform/clock';
import type {Unsubscribe} from '../platform/subscription';

interface Timer {
  dueMonotonicMs: number;
  fire: () => void;
}

/** Timeouts that also fire while Android suspends timers: each GPS fix calls `runDueTimers`. */
export class BackgroundTimers {
  private readonly timers = new Set<Timer>();

  constructor(private readonly clock: Pick<Clock, 'getMonotonicMs' | 'setTimeout'>) {}

  getMonotonicMs(): number {
    return this.clock.getMonotonicMs();
  }

  setTimeout(callback: () => void, delayMs: number): Unsubscribe {
    const timer: Timer = {
      dueMonotonicMs: this.clock.getMonotonicMs() + delayMs,
      fire: () => {
        cancelTimer();
        callback();
      },
    };
    const cancelClockTimer = this.clock.setTimeout(timer.fire, delayMs);
    const cancelTimer = (): void => {
      this.timers.delete(timer);
      cancelClockTimer();
    };
    this.timers.add(timer);
    return cancelTimer;
  }

  runDueTimers(): void {
    const monotonicMs = this.clock.getMonotonicMs();
    for (const timer of [...this.timers]) {
      if (timer.dueMonotonicMs <= monotonicMs && this.timers.has(timer)) {
        timer.fire();
      }
    }
  }
}
