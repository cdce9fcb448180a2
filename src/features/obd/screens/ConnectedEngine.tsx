import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Plug from 'lucide-react-native/icons/plug';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Button} from '../../../ui/Button';
import {ListCard} from '../../../ui/Card';
import {Chip} from '../../../ui/Chip';
import {ListRow} from '../../../ui/ListRow';
import {Screen} from '../../../ui/Screen';
import {Section} from '../../../ui/Section';
import type {ObdAdapter} from '../AdapterScanner';
import {ClearCodesButton} from './ClearCodesButton';
import {FaultSection} from './FaultSection';
import {LiveReadings} from './LiveReadings';
import {useSelectAdapter} from './useSelectAdapter';

export function ConnectedEngine({adapter}: {adapter: ObdAdapter}): ReactElement {
  const {t} = useTranslation();
  const selectAdapter = useSelectAdapter();
  return (
    <Screen
      title={t('obd.title')}
      actions={<Chip label={t('obd.connected')} icon={Bluetooth} tone="success" />}
      footer={<ClearCodesButton />}
    >
      <LiveReadings />
      <FaultSection />
      <Section title={t('obd.connection.adapter')}>
        <ListCard>
          <ListRow
            icon={Plug}
            title={adapter.name}
            subtitle={t('obd.connection.reconnects')}
            trailing={
              <Button
                label={t('obd.connection.forget')}
                size="small"
                variant="textDanger"
                onPress={() => selectAdapter(null)}
              />
            }
          />
        </ListCard>
      </Section>
    </Screen>
  );
}
