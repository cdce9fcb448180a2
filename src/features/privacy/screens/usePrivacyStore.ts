import {useState} from 'react';

import {useServices} from '../../../app/servicesContext';
import {PrivacyStore} from '../PrivacyStore';

/** A store that lasts as long as the calling component. */
export function usePrivacyStore(): PrivacyStore {
  const services = useServices();
  const [store] = useState(() => new PrivacyStore(services));
  return store;
}
