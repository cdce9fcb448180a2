import {HOUR_MS} from '@dashcam/core/durations';
import {useNavigation} from '@react-navigation/native';
import Zap from 'lucide-react-native/icons/zap';
import {type ReactElement, useCallback} from 'react';
import {useTranslation} from 'react-i18next';

import {useServices} from '../../../app/servicesContext';
import {useQuery} from '../../../app/useQuery';
import {useFormatters} from '../../../i18n/useFormatters';
import {Banner} from '../../../ui/Banner';

const MAX_CRASH_AGE_MS = 2 * HOUR_MS;

/** Puts the evidence one tap from Home while the user may still be at the roadside. */
export function RecentCrashBanner(): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const formatters = useFormatters();
  const {events, platform} = useServices();
  const query = useQuery(
    useCallback(
      () => events.findRecentCrash(platform.clock.getTimestamp() - MAX_CRASH_AGE_MS),
      [events, platform],
    ),
  );
  const crash = query.status === 'loaded' ? query.value : null;
  if (!crash) {
    return null;
  }
  return (
    <Banner
      icon={Zap}
      title={t('events.recentCrash.title', {
        kind: t(`events.kinds.${crash.kind}`),
        time: formatters.formatTimestamp(crash.timestamp, 'time', crash.timeZone),
      })}
      message={t('events.recentCrash.message')}
      action={{
        label: t('events.recentCrash.action'),
        onPress: () => navigation.navigate('Player', {eventId: crash.id}),
      }}
    />
  );
}
