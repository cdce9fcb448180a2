import type {VehicleType} from '@dashcam/core/vehicleType';
import Satellite from 'lucide-react-native/icons/satellite-dish';
import {observer} from 'mobx-react-lite';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {Chip} from '../../../ui/Chip';
import {RouteMap} from '../../../ui/map/RouteMap';
import {Row} from '../../../ui/Stack';
import {RADII, SPACING} from '../../../ui/theme/tokens';
import {ViewerChip} from '../../family/ViewerChip';
import type {ActiveTrip} from '../ActiveTrip';

/** Shows roughly the last few minutes of travel at the vehicle's usual speed. */
const MAP_ZOOMS: Record<VehicleType, number> = {
  car: 14,
  motorcycle: 14,
  truck: 14,
  bicycle: 14.5,
  boat: 13.5,
  flight: 13,
};

export const DashboardMap = observer(function DashboardMap({
  activeTrip,
}: {
  activeTrip: ActiveTrip;
}): ReactElement {
  const {t} = useTranslation();
  const {telemetry, vehicleType} = activeTrip;
  return (
    <RouteMap
      camera="follow"
      zoom={MAP_ZOOMS[vehicleType]}
      vehicleType={vehicleType}
      liveRoute={telemetry.liveRoute}
      marker={telemetry.latestPoint}
      style={styles.map}
    >
      <Row isWrapping style={styles.chips}>
        {!telemetry.readings.hasSignal && (
          <Chip tone="warning" icon={Satellite} label={t('recording.searchingGps')} />
        )}
        <ViewerChip />
      </Row>
    </RouteMap>
  );
});

const styles = StyleSheet.create({
  map: {flex: 1, borderRadius: RADII.card},
  chips: {position: 'absolute', top: SPACING.sm, left: SPACING.sm, right: SPACING.sm},
});
