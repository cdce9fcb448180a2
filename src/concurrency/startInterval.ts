import type {Clock} from '../platform/clock';
import type {Unsubscribe} from '../platform/subscription';

export function startInterval(
  clock: Pick<Clock, 'setTimeout'>,
  callback: () => void,
  intervalMs: number,
): Unsubscribe {
  let cancelTimer = clock.setTimeout(handleTimer, intervalMs);
  function handleTimer(): void {
    cancelTimer = clock.setTimeout(handleTimer, intervalMs);
    callback();
  }
  return () => cancelTimer();
}
