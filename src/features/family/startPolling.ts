import type {Platform} from '../../platform/platform';
import type {Unsubscribe} from '../../platform/subscription';

const POLL_INTERVAL_MS = 5000;

/** Calls `poll` now and every 5 s while the app is in the foreground, and on each return to it. */
export function startPolling(
  {appLifecycle, clock}: Pick<Platform, 'appLifecycle' | 'clock'>,
  poll: () => void,
): Unsubscribe {
  let cancelTimer: Unsubscribe | undefined;

  function restartTimer(): void {
    cancelTimer?.();
    if (appLifecycle.isForeground()) {
      cancelTimer = clock.setTimeout(restartTimer, POLL_INTERVAL_MS);
      poll();
    }
  }

  const unsubscribe = appLifecycle.subscribe(restartTimer);
  restartTimer();
  return () => {
    unsubscribe();
    cancelTimer?.();
  };
}
