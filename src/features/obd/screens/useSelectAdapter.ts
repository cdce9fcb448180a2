import {useTranslation} from 'react-i18next';

import {useServices} from '../../../app/servicesContext';
import type {ObdAdapter} from '../AdapterScanner';

/** Returns a function that connects to an adapter, or forgets the current one when given `null`. */
export function useSelectAdapter(): (adapter: ObdAdapter | null) => void {
  const {t} = useTranslation();
  const {notices, obd} = useServices();
  return adapter => {
    obd.connection
      .selectAdapter(adapter)
      .catch(() => notices.showNotice({tone: 'error', title: t('obd.connection.saveFailed')}));
  };
}
