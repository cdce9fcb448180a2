import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import {observer} from 'mobx-react-lite';
import {type ReactElement, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Icon} from '../../../ui/Icon';
import {RouteMap} from '../../../ui/map/RouteMap';
import {Text} from '../../../ui/Text';
import {createStyles} from '../../../ui/theme/theme';
import {RADII, SPACING} from '../../../ui/theme/tokens';
import {listEventPositions} from '../../history/listEventPositions';
import type {PlayerItem} from '../playerItem';
import type {PlayerStore} from '../PlayerStore';

export const PlayerMap = observer(function PlayerMap({
  player,
  item,
  isCompact,
}: {
  player: PlayerStore;
  item: PlayerItem;
  isCompact: boolean;
}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const routes = useMemo(() => [item.route], [item]);
  const events = useMemo(() => listEventPositions(item.events), [item]);
  if (item.route.length === 0) {
    return (
      <View style={[styles.map, styles.noRoute]}>
        <Icon icon={MapPinOff} color="textSecondary" />
        <Text variant="caption" color="textSecondary" align="center">
          {t('events.unknownPlace')}
        </Text>
      </View>
    );
  }
  return (
    <RouteMap
      camera="fit"
      routes={routes}
      events={events}
      vehicleType={item.vehicleType}
      marker={player.cursor}
      isCompact={isCompact}
      style={styles.map}
    />
  );
});

const useStyles = createStyles(colors => ({
  map: {flex: 1, minHeight: 100, borderRadius: RADII.card},
  noRoute: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    backgroundColor: colors.surface,
  },
}));
