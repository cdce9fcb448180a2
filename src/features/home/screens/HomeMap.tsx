import {useFocusEffect} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {type ReactElement, useCallback, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useServices} from '../../../app/servicesContext';
import {RouteMap} from '../../../ui/map/RouteMap';
import {StatusBarFade} from '../../../ui/map/StatusBarFade';
import {MIN_TOUCH_TARGET, SPACING} from '../../../ui/theme/tokens';
import {HomeHeader} from './HomeHeader';
import {StartCard} from './StartCard';

const MAP_ZOOM = 14.4;
const MARGIN = SPACING.md;
/** Between the header and the card: room for the position and the map's attribution. */
const MIN_MAP_HEIGHT = 24;

export const HomeMap = observer(function HomeMap(): ReactElement {
  const {currentPosition} = useServices();
  const insets = useSafeAreaInsets();
  const [cardHeight, setCardHeight] = useState(0);
  useFocusEffect(useCallback(() => currentPosition.watchPosition(), [currentPosition]));

  const mapPadding = {
    top: insets.top + SPACING.sm + MIN_TOUCH_TARGET,
    bottom: cardHeight + MARGIN,
    left: insets.left,
    right: insets.right,
  };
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
          style={styles.card}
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
    gap: MIN_MAP_HEIGHT,
    padding: MARGIN,
    paddingTop: SPACING.sm,
  },
  card: {flexShrink: 1},
});
