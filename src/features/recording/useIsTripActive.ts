import {reaction} from 'mobx';
import {useCallback, useSyncExternalStore} from 'react';

import {useServices} from '../../app/servicesContext';

/** For a navigator's `if`, which runs outside any `observer` component. */
export function useIsTripActive(): boolean {
  const {recorder} = useServices();
  const subscribe = useCallback(
    (onChange: () => void) => reaction(() => recorder.isTripActive, onChange),
    [recorder],
  );
  return useSyncExternalStore(subscribe, () => recorder.isTripActive);
}
