import {observer} from 'mobx-react-lite';
import {type ReactElement, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {RouteMap} from '../../../../ui/map/RouteMap';
import {BackButton} from '../../../../ui/ScreenHeader';
import {Text} from '../../../../ui/Text';
import {MIN_TOUCH_TARGET, SPACING} from '../../../../ui/theme/tokens';
import {ShareButton} from '../../../sharing/screens/ShareButton';
import type {DayCursor} from '../../day/DayCursor';
import type {Day} from '../../day/dayQueries';
import {listEventPositions} from '../../listEventPositions';

interface DayMapProps {
  /** `null` while the day loads. */
  day: Day | null;
  cursor: DayCursor;
  /** The height of the map's bottom edge that something else covers. */
  coveredHeight: number;
  style: StyleProp<ViewStyle>;
}

/** All of the day's routes, its important moments and the cursor, under the screen's buttons. */
export const DayMap = observer(function DayMap({
  day,
  cursor,
  coveredHeight,
  style,
}: DayMapProps): ReactElement {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const routes = useMemo(() => day?.trips.map(trip => trip.route), [day]);
  const events = useMemo(() => day?.trips.flatMap(trip => listEventPositions(trip.events)), [day]);
  const hasRoute = routes?.some(route => route.length > 0);
  const {position} = cursor;
  const isCursorOnDay = day?.trips.some(trip => trip.tripId === position?.tripId);
  return (
    <RouteMap
      camera="fit"
      routes={routes}
      events={events}
      vehicleType={day?.vehicleType}
      marker={isCursorOnDay ? position?.vertex : null}
      padding={{top: insets.top + MIN_TOUCH_TARGET / 2, bottom: coveredHeight, left: insets.left}}
      isInteractive
      style={style}
    >
      <View
        style={[styles.buttons, {top: insets.top + SPACING.sm, left: insets.left + SPACING.lg}]}
      >
        <BackButton />
        {day && hasRoute && <ShareButton trips={day.trips} />}
      </View>
      {day && !hasRoute && (
        <Text variant="subhead" color="textSecondary" align="center" style={styles.message}>
          {t('history.day.noRoute')}
        </Text>
      )}
    </RouteMap>
  );
});

const styles = StyleSheet.create({
  message: {position: 'absolute', top: '50%', left: SPACING.xl, right: SPACING.xl},
  buttons: {
    position: 'absolute',
    right: SPACING.lg,
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
});
