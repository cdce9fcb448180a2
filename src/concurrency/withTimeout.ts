import type {Clock} from '../platform/clock';

/** Rejects when `operation` has not settled after `timeoutMs`. The operation itself goes on. */
export function withTimeout<Result>(
  clock: Pick<Clock, 'setTimeout'>,
  operation: Promise<Result>,
  timeoutMs: number,
  operationName: string,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const cancelTimer = clock.setTimeout(
      () => reject(new Error(`${operationName} exceeded timeoutMs (${timeoutMs})`)),
      timeoutMs,
    );
    operation.then(resolve, reject).finally(cancelTimer);
  });
}
