import BluetoothSearching from 'lucide-react-native/icons/bluetooth-searching';
import KeyRound from 'lucide-react-native/icons/key-round';
import Unplug from 'lucide-react-native/icons/unplug';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../../../ui/Button';
import {Explainer} from '../../../ui/Explainer';
import type {ObdAdapter} from '../AdapterScanner';
import {DisconnectedLayout} from './DisconnectedLayout';
import {useSelectAdapter} from './useSelectAdapter';

const STATUS_ICONS = {connecting: BluetoothSearching, unreachable: Unplug, ignition_off: KeyRound};

interface ConnectionProgressProps {
  adapter: ObdAdapter;
  status: keyof typeof STATUS_ICONS;
}

export function ConnectionProgress({adapter, status}: ConnectionProgressProps): ReactElement {
  const {t} = useTranslation();
  const selectAdapter = useSelectAdapter();
  return (
    <DisconnectedLayout
      footer={
        <Button
          label={t('obd.connection.chooseAnother')}
          variant="secondary"
          onPress={() => selectAdapter(null)}
        />
      }
    >
      <Explainer
        icon={STATUS_ICONS[status]}
        tone={status === 'connecting' ? 'accent' : 'warning'}
        title={t(`obd.connection.${status}.title`, {name: adapter.name})}
        message={t(`obd.connection.${status}.message`, {name: adapter.name})}
      />
    </DisconnectedLayout>
  );
}
