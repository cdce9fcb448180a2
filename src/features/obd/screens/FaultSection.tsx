import {useNavigation} from '@react-navigation/native';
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
  const {faults} = engine;
  const notes = [
    engine.isWarningLightOn && t('obd.faults.warningLightOn'),
    faults?.some(({status}) => status === 'permanent') && t('obd.faults.permanentNote'),
  ].filter(Boolean);
  return (
    <Section title={t('obd.faults.title')} footnote={notes.join(' ') || undefined}>
      <ListCard>
        {faults === null && <ListRow icon={ScanSearch} title={t('obd.faults.reading')} />}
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
