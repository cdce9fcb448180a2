import {useFocusEffect} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {type ReactElement, useCallback, useState} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useServices} from '../../../app/servicesContext';
import {RouteMap} from '../../../ui/map/RouteMap';
import {StatusBarFade} from '../../../ui/map/StatusBarFade';
import {MIN_TOUCH_TARGET, SPACING} from '../../../ui/theme/tokens';
import {HomeHeader} from './HomeHeader';
import {StartCard} from './StartCard';

const MAP_ZOOM = 14.4;
const MARGIN = SPACING.md;
const LANDSCAPE_CARD_WIDTH = 360;

export const HomeMap = observer(function HomeMap(): ReactElement {
  const {currentPosition} = useServices();
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  const [cardHeight, setCardHeight] = useState(0);
  useFocusEffect(useCallback(() => currentPosition.watchPosition(), [currentPosition]));

  const isLandscape = window.width > window.height;
  const mapPadding = isLandscape
    ? {left: insets.left + MARGIN + LANDSCAPE_CARD_WIDTH, right: insets.right}
    : {top: insets.top + MIN_TOUCH_TARGET, bottom: cardHeight + MARGIN};
  const safeArea = {marginTop: insets.top, marginLeft: insets.left, marginRight: insets.right};

  return (
    <RouteMap
      camera="follow"
      zoom={MAP_ZOOM}
      marker={currentPosition.position}
      padding={mapPadding}
      style={styles.map}
    >
      <StatusBarFade />
      <View style={[styles.controls, safeArea]}>
        <HomeHeader />
        <View
          onLayout={event => setCardHeight(event.nativeEvent.layout.height)}
          style={[styles.card, isLandscape && styles.landscapeCard]}
        >
          <StartCard />
        </View>
      </View>
    </RouteMap>
  );
});

const styles = StyleSheet.create({
  map: {flex: 1},
  controls: {
    flex: 1,
    justifyContent: 'space-between',
    gap: SPACING.sm,
    padding: MARGIN,
    paddingTop: SPACING.sm,
  },
  card: {flexShrink: 1},
  landscapeCard: {width: LANDSCAPE_CARD_WIDTH},
});
