import {useNavigation} from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import RouteIcon from 'lucide-react-native/icons/route';
import Settings from 'lucide-react-native/icons/settings';
import Video from 'lucide-react-native/icons/video';
import {observer} from 'mobx-react-lite';
import {type ReactElement, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {useServices} from '../../../app/servicesContext';
import {startInterval} from '../../../concurrency/startInterval';
import {useFormatters} from '../../../i18n/useFormatters';
import {Chip} from '../../../ui/Chip';
import {IconButton} from '../../../ui/IconButton';
import {Row} from '../../../ui/Stack';
import {StatusDot} from '../../../ui/StatusDot';
import {useIsTouchLocked} from '../../../ui/touchLock';
import type {ActiveTrip} from '../ActiveTrip';

const STATUS_ICONS = {recording: undefined, starting: Video, route_only: RouteIcon};

export const DashboardHeader = observer(function DashboardHeader({
  activeTrip,
}: {
  activeTrip: ActiveTrip;
}): ReactElement {
  const {t} = useTranslation();
  const {recorder} = useServices();
  const navigation = useNavigation();
  const isTouchLocked = useIsTouchLocked();
  return (
    <Row>
      <VideoStatusChip activeTrip={activeTrip} />
      <Row isFlexible justify="flex-end">
        {isTouchLocked && <Chip tone="overlay" icon={Lock} label={t('common.touchLocked')} />}
      </Row>
      <IconButton
        icon={Settings}
        variant="overlay"
        accessibilityLabel={t('recording.settings')}
        isDisabled={recorder.isStopping}
        onPress={() => navigation.navigate('Settings')}
      />
    </Row>
  );
});

const VideoStatusChip = observer(function VideoStatusChip({
  activeTrip,
}: {
  activeTrip: ActiveTrip;
}): ReactElement {
  const {t} = useTranslation();
  const elapsedTime = useFormatters().formatElapsedTime(useElapsedS(activeTrip));
  const {status} = activeTrip.video;
  return (
    <Row style={styles.status}>
      <Chip
        tone="overlay"
        icon={STATUS_ICONS[status]}
        leading={status === 'recording' && <StatusDot color="dangerText" />}
        label={t(`recording.status.${status}`, {elapsedTime})}
      />
    </Row>
  );
});

function useElapsedS(activeTrip: ActiveTrip): number {
  const {clock} = useServices().platform;
  const [elapsedS, setElapsedS] = useState(() => activeTrip.getElapsedS());
  useEffect(
    // Twice a second, since a late timer at 1 Hz would skip a second now and then.
    () => startInterval(clock, () => setElapsedS(activeTrip.getElapsedS()), 500),
    [activeTrip, clock],
  );
  return elapsedS;
}

const styles = StyleSheet.create({status: {maxWidth: '65%'}});
