import Engine from 'lucide-react-native/icons/engine';
import {observer} from 'mobx-react-lite';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useServices} from '../../../app/servicesContext';
import {Banner} from '../../../ui/Banner';
import {describeFaultCode} from '../describeFaultCode';

export const FaultWarningBanner = observer(function FaultWarningBanner(): ReactElement | null {
  const {t} = useTranslation();
  const {code} = useServices().obd.faultWarning;
  if (code === null) {
    return null;
  }
  return (
    <Banner
      tone="alert"
      icon={Engine}
      title={t('obd.faults.warning', {code})}
      message={describeFaultCode(code, t)}
    />
  );
});
