import Wifi from 'lucide-react-native/icons/wifi';
import {observer} from 'mobx-react-lite';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useServices} from '../../../app/servicesContext';
import {useFormatters} from '../../../i18n/useFormatters';
import {ConfirmationSheet} from '../../../ui/ConfirmationSheet';
import {SwitchRow} from '../../../ui/ListRow';
import {useSaveSettings} from '../../settings/screens/useSaveSettings';

/** One camera's light copies take about 2 MB a minute. */
const LIGHT_COPY_BYTES_PER_HOUR = 120_000_000;

export const WifiOnlyRow = observer(function WifiOnlyRow(): ReactElement {
  const {t} = useTranslation();
  const formatters = useFormatters();
  const {isWifiOnly} = useServices().settings.values;
  const saveSettings = useSaveSettings();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <SwitchRow
        icon={Wifi}
        title={t('account.wifiOnly.title')}
        isOn={isWifiOnly}
        onChange={isOn => (isOn ? saveSettings({isWifiOnly: true}) : setIsConfirming(true))}
      />
      <ConfirmationSheet
        isVisible={isConfirming}
        title={t('account.wifiOnly.question')}
        message={t('account.wifiOnly.message', {
          size: formatters.formatBytes(LIGHT_COPY_BYTES_PER_HOUR).text,
        })}
        confirmLabel={t('account.wifiOnly.confirm')}
        cancelLabel={t('account.wifiOnly.decline')}
        onConfirm={() => {
          saveSettings({isWifiOnly: false});
          setIsConfirming(false);
        }}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
});
