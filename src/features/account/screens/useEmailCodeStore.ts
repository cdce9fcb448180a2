import {useEffect, useState} from 'react';

import {useServices} from '../../../app/servicesContext';
import {type CodeRequests, EmailCodeStore} from '../EmailCodeStore';

/** A store that lasts as long as the calling screen. It keeps the first render's arguments. */
export function useEmailCodeStore(requests: CodeRequests, initialEmail?: string): EmailCodeStore {
  const {network, platform} = useServices();
  const [store] = useState(
    () => new EmailCodeStore({...requests, network, clock: platform.clock}, initialEmail),
  );
  useEffect(() => () => store.stopCountdown(), [store]);
  return store;
}
