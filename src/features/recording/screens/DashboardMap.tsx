import type {VehicleType} from '@dashcam/core/vehicleType';
import CompassIcon from 'lucide-react-native/icons/compass';
import Satellite from 'lucide-react-native/icons/satellite-dish';
import {observer} from 'mobx-react-lite';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {Chip} from '../../../ui/Chip';
import {RouteMap} from '../../../ui/map/RouteMap';
import {Row} from '../../../ui/Stack';
import {RADII, SPACING} from '../../../ui/theme/tokens';
import {ViewerChip} from '../../family/screens/ViewerChip';
import type {ActiveTrip} from '../ActiveTrip';
import {formatCompassPoint, formatDegrees} from './selectFigures';

/** Shows roughly the last few minutes of travel at the vehicle's usual speed. */
const MAP_ZOOMS: Record<VehicleType, number> = {
  car: 14,
  motorcycle: 14,
  truck: 14,
  bicycle: 14.5,
  boat: 13.5,
  flight: 14,
};

interface DashboardMapProps {
  activeTrip: ActiveTrip;
  /** For a layout whose instruments do not show the heading. */
  showsHeading?: boolean;
}

export const DashboardMap = observer(function DashboardMap({
  activeTrip,
  showsHeading = false,
}: DashboardMapProps): ReactElement {
  const {t} = useTranslation();
  const {telemetry, vehicleType} = activeTrip;
  const {hasSignal, headingDeg} = telemetry.readings;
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
        {showsHeading && hasSignal && headingDeg !== null && (
          <Chip
            tone="overlay"
            icon={CompassIcon}
            label={`${formatCompassPoint(t, headingDeg, 8)} ${formatDegrees(headingDeg)}`}
          />
        )}
        {!hasSignal && <Chip tone="warning" icon={Satellite} label={t('recording.searchingGps')} />}
        <ViewerChip />
      </Row>
    </RouteMap>
  );
});

const styles = StyleSheet.create({
  map: {flex: 1, borderRadius: RADII.card},
  chips: {position: 'absolute', top: SPACING.sm, left: SPACING.sm, right: SPACING.sm},
});
