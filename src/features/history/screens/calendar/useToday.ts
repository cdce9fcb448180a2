import {useCallback, useSyncExternalStore} from 'react';

import {useServices} from '../../../../app/servicesContext';
import {getLocalDate} from '../../calendar/monthGrid';

/** The phone's date as `YYYY-MM-DD`, read again when the app returns to the foreground. */
export function useToday(): string {
  const {appLifecycle, clock} = useServices().platform;
  return useSyncExternalStore(
    useCallback(onChange => appLifecycle.subscribe(onChange), [appLifecycle]),
    () => getLocalDate(clock.getTimestamp(), clock.getTimeZone()),
  );
}
