import {observer} from 'mobx-react-lite';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StatusBar, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {createStyles} from '../../../ui/theme/theme';
import {RADII, SPACING} from '../../../ui/theme/tokens';
import {Touchable} from '../../../ui/Touchable';
import type {PlayerItem} from '../playerItem';
import type {PlayerStore} from '../PlayerStore';
import {Scrubber} from './Scrubber';
import {TransportControls} from './TransportControls';
import {VideoOverlay} from './VideoOverlay';

interface FullScreenControlsProps {
  player: PlayerStore;
  item: PlayerItem;
  onExit: () => void;
}

/** A tap on the video hides or shows the scrubber and the buttons. The speed and time stay. */
export const FullScreenControls = observer(function FullScreenControls({
  player,
  item,
  onExit,
}: FullScreenControlsProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {top, right, bottom, left} = useSafeAreaInsets();
  const [isPanelVisible, setIsPanelVisible] = useState(true);
  return (
    <View style={[styles.controls, {top, right, left, bottom: Math.max(bottom, SPACING.sm)}]}>
      <StatusBar hidden />
      <View style={styles.picture}>
        {player.source?.state.status === 'ready' && (
          <Touchable
            aria-label={t(isPanelVisible ? 'player.hideControls' : 'player.showControls')}
            onPress={() => setIsPanelVisible(!isPanelVisible)}
            style={StyleSheet.absoluteFill}
          />
        )}
        <VideoOverlay player={player} item={item} isFullScreen onResize={onExit} />
      </View>
      {isPanelVisible && (
        <View style={styles.panel}>
          <View style={styles.scrubber}>
            <Scrubber player={player} item={item} />
          </View>
          <TransportControls player={player} item={item} />
        </View>
      )}
    </View>
  );
});

const useStyles = createStyles(colors => ({
  controls: {position: 'absolute', pointerEvents: 'box-none'},
  picture: {flex: 1, pointerEvents: 'box-none'},
  // The buttons go beside the scrubber in landscape, and wrap below it in portrait.
  panel: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: SPACING.lg,
    rowGap: SPACING.sm,
    marginHorizontal: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.card,
    backgroundColor: colors.overlay,
  },
  scrubber: {flexGrow: 1, flexBasis: 250},
}));
