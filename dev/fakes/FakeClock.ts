import type {Clock} from '../../src/platform/clock';
import type {Unsubscribe} from '../../src/platform/subscription';

/** 2027-01-10 12:00 in São Paulo. */
export const DEFAULT_TIMESTAMP = Date.UTC(2027, 0, 10, 15);

export interface FakeClockOptions {
  /** The initial wall-clock time. */
  timestamp?: number;
  timeZone?: string;
  /** Resolves in a later task, after every pending microtask. */
  waitForNextTask?: () => Promise<void>;
}

interface Timer {
  dueMs: number;
  callback: () => void;
  owner: 'app' | 'system';
}

/** A clock that moves only when `advance` is called. */
export class FakeClock implements Clock {
  timeZone: string;
  /** False lets time pass during tracked operations, as it does in real life. */
  waitsForOperations = true;
  /** While this returns true, the timers of `setTimeout` wait and those of the system still run. */
  areAppTimersSuspended: () => boolean = () => false;

  private monotonicMs = 0;
  private originTimestamp: number;
  /** Sorted by `dueMs`, then by creation. */
  private timers: Timer[] = [];
  private readonly pendingOperations = new Set<Promise<unknown>>();
  private readonly waitForNextTask: () => Promise<void>;

  constructor({
    timestamp = DEFAULT_TIMESTAMP,
    timeZone = 'America/Sao_Paulo',
    waitForNextTask = () => new Promise(resolve => setImmediate(resolve)),
  }: FakeClockOptions = {}) {
    this.originTimestamp = timestamp;
    this.timeZone = timeZone;
    this.waitForNextTask = waitForNextTask;
  }

  getTimestamp(): number {
    return Math.round(this.originTimestamp + this.monotonicMs);
  }

  getMonotonicMs(): number {
    return this.monotonicMs;
  }

  getTimeZone(): string {
    return this.timeZone;
  }

  setTimeout(callback: () => void, delayMs: number): Unsubscribe {
    return this.addTimer('app', callback, delayMs);
  }

  /** For simulated hardware, which goes on while the app's timers are suspended. */
  setSystemTimeout(callback: () => void, delayMs: number): Unsubscribe {
    return this.addTimer('system', callback, delayMs);
  }

  /** Repeats a `setSystemTimeout`. */
  setInterval(callback: () => void, intervalMs: number): Unsubscribe {
    const runCallback = (): void => {
      cancelTimer = this.setSystemTimeout(runCallback, intervalMs);
      callback();
    };
    let cancelTimer = this.setSystemTimeout(runCallback, intervalMs);
    return () => cancelTimer();
  }

  /** Waits as simulated hardware does. A `delayMs` of 0 needs no `advance`. */
  async waitForSystem(delayMs: number, signal?: AbortSignal): Promise<void> {
    signal?.throwIfAborted();
    if (delayMs === 0) {
      return;
    }
    await new Promise<void>((resolve, reject) => {
      const abortWait = (): void => {
        cancelTimer();
        reject(signal?.reason);
      };
      const cancelTimer = this.setSystemTimeout(() => {
        signal?.removeEventListener('abort', abortWait);
        resolve();
      }, delayMs);
      signal?.addEventListener('abort', abortWait);
    });
  }

  /** Runs the timers that fall due in order, and settles the work of each before the next. */
  async advance(durationMs: number): Promise<void> {
    const endMs = this.monotonicMs + durationMs;
    await this.settle();
    for (let timer = this.takeDueTimer(endMs); timer; timer = this.takeDueTimer(endMs)) {
      this.monotonicMs = Math.max(this.monotonicMs, timer.dueMs);
      timer.callback();
      await this.settle();
    }
    this.monotonicMs = Math.max(this.monotonicMs, endMs);
  }

  /** Waits for promise chains and tracked operations without moving the time. */
  async settle(): Promise<void> {
    await this.waitForNextTask();
    while (this.waitsForOperations && this.pendingOperations.size > 0) {
      await Promise.allSettled(this.pendingOperations);
      await this.waitForNextTask();
    }
  }

  /** Stops simulated time until real I/O, such as a request or an encoder, has finished. */
  async trackOperation<Result>(operation: Promise<Result>): Promise<Result> {
    this.pendingOperations.add(operation);
    try {
      return await operation;
    } finally {
      this.pendingOperations.delete(operation);
    }
  }

  /** Changes the device's date. Monotonic time and timers are unaffected. */
  jumpWallClock(offsetMs: number): void {
    this.originTimestamp += offsetMs;
  }

  cancelAllTimers(): void {
    this.timers = [];
  }

  private addTimer(owner: Timer['owner'], callback: () => void, delayMs: number): Unsubscribe {
    const timer = {dueMs: this.monotonicMs + Math.max(0, delayMs), callback, owner};
    const laterIndex = this.timers.findIndex(({dueMs}) => dueMs > timer.dueMs);
    this.timers.splice(laterIndex === -1 ? this.timers.length : laterIndex, 0, timer);
    return () => {
      this.timers = this.timers.filter(other => other !== timer);
    };
  }

  private takeDueTimer(endMs: number): Timer | undefined {
    const isSuspended = this.areAppTimersSuspended();
    const index = this.timers.findIndex(({owner}) => owner === 'system' || !isSuspended);
    const isDue = (this.timers[index]?.dueMs ?? Infinity) <= endMs;
    return isDue ? this.timers.splice(index, 1)[0] : undefined;
  }
}
