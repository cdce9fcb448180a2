import type {Clock} from '../../platform/clock';
import type {Unsubscribe} from '../../platform/subscription';

type Timers = Pick<Clock, 'setTimeout'>;

const WRITE_RETRY_INTERVAL_MS = 10_000;

/** Rejects when `operation` has not settled after `timeoutMs`. The operation itself goes on. */
export function withTimeout<Result>(
  timers: Timers,
  operation: Promise<Result>,
  timeoutMs: number,
  operationName: string,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const cancelTimer = timers.setTimeout(
      () => reject(new Error(`${operationName} exceeded timeoutMs (${timeoutMs})`)),
      timeoutMs,
    );
    operation.then(resolve, reject).finally(cancelTimer);
  });
}

export function startInterval(
  timers: Timers,
  callback: () => void,
  intervalMs: number,
): Unsubscribe {
  let cancelTimer = timers.setTimeout(handleTimer, intervalMs);
  function handleTimer(): void {
    cancelTimer = timers.setTimeout(handleTimer, intervalMs);
    callback();
  }
  return () => cancelTimer();
}

/**
 * Returns whether the first attempt of `write` succeeded. After a failure, such as a full disk,
 * `write` is repeated in the background until it succeeds.
 */
export async function writeWithRetry(timers: Timers, write: () => Promise<void>): Promise<boolean> {
  try {
    await write();
    return true;
  } catch (error) {
    console.warn(`A write failed and is retried in ${WRITE_RETRY_INTERVAL_MS} ms`, error);
    timers.setTimeout(() => void writeWithRetry(timers, write), WRITE_RETRY_INTERVAL_MS);
    return false;
  }
}
