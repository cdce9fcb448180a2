import type {Clock} from '../platform/clock';

const WRITE_RETRY_INTERVAL_MS = 10_000;

/**
 * Returns whether the first attempt of `write` succeeded. After a failure, such as a full disk,
 * `write` is repeated in the background until it succeeds.
 */
export async function writeWithRetry(
  clock: Pick<Clock, 'setTimeout'>,
  write: () => Promise<void>,
  retryIntervalMs = WRITE_RETRY_INTERVAL_MS,
): Promise<boolean> {
  try {
    await write();
    return true;
  } catch (error) {
    console.warn(`A write failed and is retried in ${retryIntervalMs} ms`, error);
    clock.setTimeout(() => void writeWithRetry(clock, write, retryIntervalMs), retryIntervalMs);
    return false;
  }
}
