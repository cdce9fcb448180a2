import {usePreventRemove} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {type ReactElement, useState} from 'react';
import {ScrollView, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {createStyles} from '../../../ui/theme/theme';
import {SPACING} from '../../../ui/theme/tokens';
import type {PlayerItem} from '../playerItem';
import type {PlayerStore} from '../PlayerStore';
import {FullScreenControls} from './FullScreenControls';
import {PlayerActions} from './PlayerActions';
import {PlayerHeader} from './PlayerHeader';
import {PlayerMap} from './PlayerMap';
import {Scrubber} from './Scrubber';
import {TransportControls} from './TransportControls';
import {VideoOverlay} from './VideoOverlay';
import {VideoStage} from './VideoStage';

/** A shorter window has no room for the map below the playback buttons. */
const MIN_STACKED_WINDOW_HEIGHT = 720;

interface PlayerLayoutProps {
  player: PlayerStore;
  item: PlayerItem;
  title: string;
}

/** The video keeps its position in the tree, so rotation and full screen do not reload it. */
export const PlayerLayout = observer(function PlayerLayout({
  player,
  item,
  title,
}: PlayerLayoutProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const {width, height} = useWindowDimensions();
  const [isFullScreen, setIsFullScreen] = useState(false);
  usePreventRemove(isFullScreen, () => setIsFullScreen(false));

  const isWide = width > height;
  const safeArea = {
    paddingTop: insets.top,
    paddingBottom: Math.max(insets.bottom, SPACING.md),
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  const isVideoFlexible = isFullScreen || isWide || player.isPortrait;
  const areDetailsFlexible = isWide || !player.isPortrait;
  const isCompact = player.isPortrait || height < MIN_STACKED_WINDOW_HEIGHT;

  return (
    <View style={[styles.screen, isWide && styles.row, !isFullScreen && safeArea]}>
      <View style={isVideoFlexible && styles.flexible}>
        {!isFullScreen && <PlayerHeader item={item} title={title} />}
        <VideoStage
          player={player}
          style={isVideoFlexible ? styles.flexible : {minHeight: (width * 9) / 16}}
        >
          {isFullScreen ? (
            <FullScreenControls player={player} item={item} onExit={() => setIsFullScreen(false)} />
          ) : (
            <VideoOverlay player={player} item={item} onResize={() => setIsFullScreen(true)} />
          )}
        </VideoStage>
      </View>
      {!isFullScreen && (
        <View style={areDetailsFlexible && styles.flexible}>
          <ScrollView
            scrollEnabled={!player.playback.isScrubbing}
            contentContainerStyle={styles.details}
          >
            <Scrubber player={player} item={item} />
            <View style={[styles.controlsAndMap, isCompact && styles.row]}>
              <TransportControls player={player} item={item} isCompact={isCompact} />
              <PlayerMap player={player} item={item} isCompact={isCompact} />
            </View>
          </ScrollView>
          <PlayerActions player={player} item={item} />
        </View>
      )}
    </View>
  );
});

const useStyles = createStyles(colors => ({
  screen: {flex: 1, backgroundColor: colors.background},
  row: {flexDirection: 'row'},
  flexible: {flex: 1},
  controlsAndMap: {flexGrow: 1, gap: SPACING.md},
  details: {flexGrow: 1, gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md},
}));
