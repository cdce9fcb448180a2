import {SerialQueue} from '../../../src/concurrency/SerialQueue';
import type {Unsubscribe} from '../../../src/platform/subscription';
import {FakeClock} from '../../fakes/FakeClock';
import {DevServerClient} from '../devServerClient';
import {advanceWorldTimeTo, getBaseTimestamp, getWorldTimestamp} from '../worldTime';

const TICK_MS = 33;
/** A slow machine runs slower than the time scale asks, instead of falling ever further behind. */
const MAX_STEP_MS = 15_000;
const DRIFT_TOLERANCE_MS = 2000;

/** Moves a phone's clock with real time, and keeps the other phones and the server in step. */
export class ClockDriver {
  readonly clock = new FakeClock({
    timestamp: getWorldTimestamp(),
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    waitForNextTask,
  });

  private readonly advances = new SerialQueue();
  private readonly devServer = new DevServerClient(location.origin);
  private serverOffsetMs = -Infinity;

  constructor(private readonly getTimeScale: () => number) {}

  /** Adopts the server's time when another browser has moved it ahead, then starts ticking. */
  async startClock(): Promise<void> {
    await this.synchronizeServerClock();
    advanceWorldTimeTo(getBaseTimestamp() + this.serverOffsetMs);
    this.catchUpWithWorldTime();
    void this.runTicks();
  }

  advanceTime(durationMs: number): Promise<void> {
    return this.advances.enqueueOperation(async () => {
      this.clock.waitsForOperations = this.getTimeScale() !== 1;
      await this.clock.advance(durationMs);
      if (this.clock.getTimestamp() > getWorldTimestamp() + this.getToleranceMs()) {
        advanceWorldTimeTo(this.clock.getTimestamp());
      }
    });
  }

  /**
   * Runs `draw` once the current advance has ended, unless it is cancelled first. Views use it to
   * skip the intermediate states of fast time, which cost more to draw than to simulate.
   */
  scheduleDrawing(draw: () => void): Unsubscribe {
    let isCancelled = false;
    void this.advances.enqueueOperation(async () => isCancelled || draw());
    return () => (isCancelled = true);
  }

  /** Moves the date of the phones and the server forward, and runs the server's daily purge. */
  async jumpTime(durationMs: number): Promise<void> {
    this.clock.jumpWallClock(durationMs);
    advanceWorldTimeTo(this.clock.getTimestamp());
    await this.synchronizeServerClock();
    await this.devServer.purgeExpiredRecords().catch(() => undefined);
  }

  /** Does nothing when the server is not running. */
  async synchronizeServerClock(): Promise<void> {
    const offsetMs = this.clock.getTimestamp() - getBaseTimestamp();
    if (offsetMs > this.serverOffsetMs + this.getToleranceMs()) {
      this.serverOffsetMs = await this.devServer.raiseClockOffset(offsetMs).catch(() => -Infinity);
    }
  }

  private async runTicks(): Promise<never> {
    for (let lastTickMs = performance.now(); ;) {
      const remainingMs = lastTickMs + TICK_MS - performance.now();
      await new Promise(resolve => setTimeout(resolve, remainingMs));
      const elapsedMs = performance.now() - lastTickMs;
      lastTickMs += elapsedMs;
      if (this.getTimeScale() > 0) {
        const stepMs = Math.min(MAX_STEP_MS, Math.round(elapsedMs * this.getTimeScale()));
        await this.advanceTime(stepMs).catch(reportError);
        this.catchUpWithWorldTime();
      }
    }
  }

  /** A running clock always differs a little from the world's time; a paused one is exact. */
  private getToleranceMs(): number {
    return this.getTimeScale() === 0 ? 0 : DRIFT_TOLERANCE_MS;
  }

  private catchUpWithWorldTime(): void {
    const lagMs = getWorldTimestamp() - this.clock.getTimestamp();
    if (lagMs > DRIFT_TOLERANCE_MS) {
      this.clock.jumpWallClock(lagMs);
    }
  }
}

const taskChannel = new MessageChannel();
const taskCallbacks: (() => void)[] = [];
taskChannel.port1.onmessage = () => taskCallbacks.shift()?.();

/** A message is the fastest way to a new task: nested `setTimeout` calls take 4 ms each. */
function waitForNextTask(): Promise<void> {
  return new Promise(resolve => {
    taskCallbacks.push(resolve);
    taskChannel.port2.postMessage(null);
  });
}
