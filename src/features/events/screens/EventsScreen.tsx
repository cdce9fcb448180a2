import {useNavigation} from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Zap from 'lucide-react-native/icons/zap';
import {observer} from 'mobx-react-lite';
import {type ReactElement, useCallback, useEffect} from 'react';
import {useTranslation} from 'react-i18next';

import {useServices} from '../../../app/servicesContext';
import {useQuery} from '../../../app/useQuery';
import {Banner} from '../../../ui/Banner';
import {Button} from '../../../ui/Button';
import {EmptyState} from '../../../ui/EmptyState';
import {ErrorState} from '../../../ui/Explainer';
import {Screen} from '../../../ui/Screen';
import {SkeletonList} from '../../../ui/Skeleton';
import {EventList} from './EventList';

export const EventsScreen = observer(function EventsScreen(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {cloudRestore, events} = useServices();
  const query = useQuery(useCallback(() => events.listEvents(), [events]));

  // Someone whose other phone has just been lost expects its last event at once.
  useEffect(() => void cloudRestore.restoreAll(), [cloudRestore]);

  if (query.status === 'loaded' && query.value.length > 0) {
    return (
      <Screen title={t('events.title')} isScrollable={false}>
        <EventList
          events={query.value}
          header={<BackupBanner />}
          onSelect={eventId => navigation.navigate('Player', {eventId})}
        />
      </Screen>
    );
  }
  return (
    <Screen title={t('events.title')}>
      {query.status === 'loading' && <SkeletonList rowCount={4} />}
      {query.status === 'failed' && <ErrorState onRetry={query.retry} />}
      {query.status === 'loaded' && <NoEvents />}
    </Screen>
  );
});

/** An empty list means "none" only once the cloud has answered. */
const NoEvents = observer(function NoEvents(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {account, cloudRestore, network} = useServices();
  if (cloudRestore.state === 'restoring') {
    return <SkeletonList rowCount={4} />;
  }
  if (cloudRestore.state === 'failed') {
    return (
      <ErrorState
        isOffline={!network.isOnline}
        message={t('events.cloudUnreachable')}
        onRetry={() => void cloudRestore.restoreAll()}
      />
    );
  }
  return (
    <EmptyState icon={Zap} title={t('events.empty.title')} message={t('events.empty.message')}>
      {!account.hasSession && (
        <Button
          label={t('events.empty.restore')}
          variant="secondaryAccent"
          onPress={() => navigation.navigate('SignIn')}
        />
      )}
    </EmptyState>
  );
});

const BackupBanner = observer(function BackupBanner(): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {account} = useServices();
  if (account.canUpload) {
    return null;
  }
  if (account.hasSession) {
    return (
      <Banner
        icon={CloudOff}
        title={t('events.backupOff.title')}
        message={t('events.backupOff.message')}
        action={{
          label: t('events.backupOff.action'),
          onPress: () => navigation.navigate('Privacy'),
        }}
      />
    );
  }
  return (
    <Banner
      icon={CloudOff}
      tone="accent"
      title={t('events.signIn.title')}
      message={t('events.signIn.message')}
      action={{label: t('events.signIn.action'), onPress: () => navigation.navigate('SignIn')}}
    />
  );
});
