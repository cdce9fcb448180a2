import Cloud from 'lucide-react-native/icons/cloud';
import Maximize from 'lucide-react-native/icons/maximize';
import Minimize from 'lucide-react-native/icons/minimize';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import {observer} from 'mobx-react-lite';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useFormatters} from '../../../i18n/useFormatters';
import {Chip} from '../../../ui/Chip';
import {IconButton} from '../../../ui/IconButton';
import {Row} from '../../../ui/Stack';
import {MIN_TOUCH_TARGET, SPACING} from '../../../ui/theme/tokens';
import {joinFacts} from '../../history/joinFacts';
import type {PlayerItem} from '../playerItem';
import type {PlayerStore} from '../PlayerStore';

interface VideoOverlayProps {
  player: PlayerStore;
  item: PlayerItem;
  isFullScreen?: boolean;
  onResize: () => void;
}

/** What lies on the video: its speed and time, its origin, the camera switch and full screen. */
export const VideoOverlay = observer(function VideoOverlay({
  player,
  item,
  isFullScreen = false,
  onResize,
}: VideoOverlayProps): ReactElement {
  const {t} = useTranslation();
  const state = player.source?.state;
  const isReady = state?.status === 'ready';
  const otherCamera = player.camera === 'road' ? 'cabin' : 'road';
  return (
    <View style={styles.overlay}>
      <Row justify="space-between" style={styles.row}>
        <Row>
          {isReady && state.isCloudCopy && (
            <Chip tone="overlay" icon={Cloud} label={t('player.cloudCopy')} />
          )}
        </Row>
        {item.videos.cabin && (
          <Chip
            tone="overlay"
            icon={SwitchCamera}
            label={t(`player.showCamera.${otherCamera}`)}
            onPress={() => player.selectCamera(otherCamera)}
          />
        )}
      </Row>
      <Row justify="space-between" style={styles.row}>
        <Readout player={player} item={item} />
        {(isReady || isFullScreen) && (
          <IconButton
            icon={isFullScreen ? Minimize : Maximize}
            variant="overlay"
            accessibilityLabel={t(isFullScreen ? 'player.exitFullScreen' : 'player.fullScreen')}
            onPress={onResize}
          />
        )}
      </Row>
    </View>
  );
});

const Readout = observer(function Readout({
  player,
  item,
}: Pick<VideoOverlayProps, 'player' | 'item'>): ReactElement {
  const formatters = useFormatters();
  const {speedMps, timestamp} = player;
  const label = joinFacts([
    speedMps !== null && formatters.formatSpeed(speedMps, item.vehicleType).text,
    formatters.formatTimestamp(timestamp, 'timeWithSeconds', item.timeZone),
  ]);
  return (
    <Row testID="player-readout">
      <Chip tone="overlay" label={label} />
    </Row>
  );
});

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    pointerEvents: 'box-none',
  },
  row: {minHeight: MIN_TOUCH_TARGET, pointerEvents: 'box-none'},
});
