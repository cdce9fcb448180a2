import {useNavigation} from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import History from 'lucide-react-native/icons/history';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import {observer} from 'mobx-react-lite';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useServices} from '../../../app/servicesContext';
import {ListCard} from '../../../ui/Card';
import {ListRow} from '../../../ui/ListRow';
import {Section} from '../../../ui/Section';
import {renderFaultRows} from './FaultRow';

export const FaultSection = observer(function FaultSection(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {engine, snapshots} = useServices().obd;
  const {faults, hasRequestedFaults} = engine;
  const notes = [
    engine.isWarningLightOn && t('obd.faults.warningLightOn'),
    faults?.some(({status}) => status === 'permanent') && t('obd.faults.permanentNote'),
  ].filter(Boolean);
  return (
    <Section title={t('obd.faults.title')} footnote={notes.join(' ') || undefined}>
      <ListCard>
        {faults === null && !hasRequestedFaults && (
          <ListRow icon={ScanSearch} title={t('obd.faults.reading')} />
        )}
        {faults === null && hasRequestedFaults && (
          <ListRow
            icon={CircleAlert}
            iconTone="warning"
            title={t('obd.faults.unreadable')}
            subtitle={t('obd.faults.retrying')}
          />
        )}
        {faults?.length === 0 && (
          <ListRow icon={CircleCheck} iconTone="success" title={t('obd.faults.none')} />
        )}
        {renderFaultRows(faults ?? [])}
        <ListRow
          icon={History}
          title={t('obd.history.title')}
          value={String(snapshots.snapshots.length)}
          onPress={() => navigation.navigate('FaultHistory')}
        />
      </ListCard>
    </Section>
  );
});
