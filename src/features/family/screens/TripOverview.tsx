import type {FollowedPerson} from '@dashcam/core/api/familyEndpoints';
import SatelliteDish from 'lucide-react-native/icons/satellite-dish';
import {observer} from 'mobx-react-lite';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {useServices} from '../../../app/servicesContext';
import {useFormatters} from '../../../i18n/useFormatters';
import {Avatar} from '../../../ui/Avatar';
import {Chip} from '../../../ui/Chip';
import {ListRow} from '../../../ui/ListRow';
import {RouteMap} from '../../../ui/map/RouteMap';
import {Row, Stack} from '../../../ui/Stack';
import {Stat} from '../../../ui/Stat';
import {StatusDot} from '../../../ui/StatusDot';
import {SPACING} from '../../../ui/theme/tokens';
import {Touchable} from '../../../ui/Touchable';
import {describeTripStatus} from '../describeTripStatus';

const MAP_ZOOM = 14;

interface TripOverviewProps {
  person: FollowedPerson;
  mapHeight: number;
  isMapInteractive?: boolean;
  onPress?: () => void;
}

/** A followed person's name and trip status, below a map while they are on a trip. */
export const TripOverview = observer(function TripOverview({
  person: {displayName, tripStatus},
  mapHeight,
  isMapInteractive,
  onPress,
}: TripOverviewProps): ReactElement {
  const {t} = useTranslation();
  const formatters = useFormatters();
  const {family, geocoder} = useServices();
  const {summary, position, isLive} = describeTripStatus(
    tripStatus,
    family.following.serverTimestamp,
    {t, formatters, geocoder},
  );
  const speed =
    isLive && position && formatters.formatSpeed(position.speedMps, position.vehicleType);
  const signal = t(isLive ? 'family.status.live' : 'family.status.noSignal');
  const map = position && (
    <RouteMap
      camera="follow"
      zoom={MAP_ZOOM}
      marker={position}
      markerName={displayName}
      isInteractive={isMapInteractive}
      style={{height: mapHeight}}
    >
      <Row style={styles.status}>
        {isLive ? (
          <Chip tone="success" leading={<StatusDot color="successText" />} label={signal} />
        ) : (
          <Chip tone="warning" icon={SatelliteDish} label={signal} />
        )}
      </Row>
    </RouteMap>
  );
  return (
    <Stack>
      {map && onPress ? (
        <Touchable
          aria-label={t('family.person.mapOf', {name: displayName, signal})}
          onPress={onPress}
        >
          {map}
        </Touchable>
      ) : (
        map
      )}
      <ListRow
        leading={<Avatar name={displayName} />}
        title={displayName}
        subtitle={summary}
        trailing={speed && <Stat size="small" {...speed} />}
        onPress={onPress}
      />
    </Stack>
  );
});

const styles = StyleSheet.create({
  status: {position: 'absolute', top: SPACING.md, left: SPACING.md},
});
