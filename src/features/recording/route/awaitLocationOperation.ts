import {logFailure} from '../../../concurrency/logFailure';
import {withTimeout} from '../../../concurrency/withTimeout';
import type {Clock} from '../../../platform/clock';

const OPERATION_TIMEOUT_MS = 10_000;

/** Never rejects: a location service that hangs or fails must block neither a launch nor a stop. */
export function awaitLocationOperation(
  clock: Pick<Clock, 'setTimeout'>,
  operationName: string,
  operation: Promise<void>,
): Promise<void> {
  return logFailure(
    operationName,
    withTimeout(clock, operation, OPERATION_TIMEOUT_MS, operationName),
  );
}
