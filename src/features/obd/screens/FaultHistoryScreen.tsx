import type {ObdSnapshot} from '@dashcam/core/obd/obdSnapshot';
import History from 'lucide-react-native/icons/history';
import {observer} from 'mobx-react-lite';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useServices} from '../../../app/servicesContext';
import {useFormatters} from '../../../i18n/useFormatters';
import {Card, ListCard} from '../../../ui/Card';
import {Chip} from '../../../ui/Chip';
import {EmptyState} from '../../../ui/EmptyState';
import {ErrorState} from '../../../ui/Explainer';
import {ListRow} from '../../../ui/ListRow';
import {Screen} from '../../../ui/Screen';
import {SkeletonList} from '../../../ui/Skeleton';
import {Stat, StatRow} from '../../../ui/Stat';
import {renderFaultRows} from './FaultRow';
import {useReadingFigures} from './useReadingFigures';

export const FaultHistoryScreen = observer(function FaultHistoryScreen(): ReactElement {
  const {t} = useTranslation();
  const store = useServices().obd.snapshots;
  return (
    <Screen title={t('obd.history.title')}>
      {store.loadState === 'loading' && <SkeletonList rowCount={3} />}
      {store.loadState === 'failed' && <ErrorState onRetry={() => void store.loadSnapshots()} />}
      {store.loadState === 'loaded' && store.snapshots.length === 0 && (
        <EmptyState
          icon={History}
          title={t('obd.history.emptyTitle')}
          message={t('obd.history.emptyMessage')}
        />
      )}
      {store.snapshots.map(snapshot => (
        <SnapshotCard key={snapshot.id} {...snapshot} />
      ))}
    </Screen>
  );
});

function SnapshotCard({timestamp, clearedAt, faults, readings}: ObdSnapshot): ReactElement {
  const {t} = useTranslation();
  const formatters = useFormatters();
  const {rpm, coolantCelsius, throttlePercent, fuelPercent} = useReadingFigures(readings);
  return (
    <ListCard>
      <ListRow
        title={formatters.formatTimestamp(timestamp, 'date')}
        subtitle={formatters.formatTimestamp(timestamp, 'time')}
        trailing={
          <Chip
            label={t(clearedAt === null ? 'obd.history.notCleared' : 'obd.history.cleared')}
            tone={clearedAt === null ? 'danger' : 'success'}
          />
        }
      />
      {renderFaultRows(faults)}
      <Card>
        <StatRow>
          {[rpm, coolantCelsius, throttlePercent, fuelPercent].map(figure => (
            <Stat key={figure.label} size="small" {...figure} />
          ))}
        </StatRow>
      </Card>
    </ListCard>
  );
}
