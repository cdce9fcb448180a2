import type {Clock} from '../platform/clock';

/** Resolves after `delayMs`, or as soon as `signal` is aborted. */
export function waitForDelay(
  clock: Pick<Clock, 'setTimeout'>,
  delayMs: number,
  signal?: AbortSignal,
): Promise<void> {
  return new Promise(resolve => {
    if (signal?.aborted) {
      resolve();
      return;
    }
    const finishDelay = (): void => {
      cancelTimer();
      signal?.removeEventListener('abort', finishDelay);
      resolve();
    };
    const cancelTimer = clock.setTimeout(finishDelay, delayMs);
    signal?.addEventListener('abort', finishDelay);
  });
}
