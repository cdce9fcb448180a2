import {useNavigation} from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import RouteIcon from 'lucide-react-native/icons/route';
import Settings from 'lucide-react-native/icons/settings';
import Video from 'lucide-react-native/icons/video';
import {observer} from 'mobx-react-lite';
import {type ReactElement, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions} from 'react-native';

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

/** Widths, at the default text size, from which each label of the lock chip fits. */
const FULL_LOCK_LABEL_WIDTH = 190;
const SHORT_LOCK_LABEL_WIDTH = 120;

export const DashboardHeader = observer(function DashboardHeader({
  activeTrip,
}: {
  activeTrip: ActiveTrip;
}): ReactElement {
  const {t} = useTranslation();
  const {recorder} = useServices();
  const navigation = useNavigation();
  return (
    <Row>
      {!recorder.isStopping && <VideoStatusChip activeTrip={activeTrip} />}
      <LockChip />
      <IconButton
        icon={Settings}
        variant="overlay"
        accessibilityLabel={t('settings.title')}
        isDisabled={recorder.isStopping}
        onPress={() => navigation.navigate('Settings')}
      />
    </Row>
  );
});

/** Fills the room between the status chip and Settings, with the longest label that fits. */
function LockChip(): ReactElement {
  const {t} = useTranslation();
  const isTouchLocked = useIsTouchLocked();
  const [width, setWidth] = useState(Infinity);
  const unscaledWidth = width / useWindowDimensions().fontScale;
  const isShort = unscaledWidth < FULL_LOCK_LABEL_WIDTH;
  return (
    <Row isFlexible justify="flex-end" onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      {isTouchLocked && (
        <Chip
          tone="overlay"
          icon={Lock}
          label={t(isShort ? 'recording.locked' : 'common.touchLocked')}
          isIconOnly={unscaledWidth < SHORT_LOCK_LABEL_WIDTH}
        />
      )}
    </Row>
  );
}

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

const styles = StyleSheet.create({status: {maxWidth: '68%'}});
