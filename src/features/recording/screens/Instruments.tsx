import {observer} from 'mobx-react-lite';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {useServices} from '../../../app/servicesContext';
import {useFormatters} from '../../../i18n/useFormatters';
import {Row, Stack} from '../../../ui/Stack';
import {Stat} from '../../../ui/Stat';
import {SPACING} from '../../../ui/theme/tokens';
import {RpmFigure} from '../../obd/screens/RpmFigure';
import type {ActiveTrip} from '../ActiveTrip';
import {Compass} from './Compass';
import type {DashboardLayout} from './dashboardLayout';
import {MainFigure} from './MainFigure';
import {selectFigures} from './selectFigures';
import {Variometer} from './Variometer';

/** The row of small figures and the gap above it. */
const SMALL_FIGURES_HEIGHT = 60;
/** The small figures are left out rather than make the main figure lower than this. */
const MIN_MAIN_FIGURE_HEIGHT = 64;

interface InstrumentsProps {
  activeTrip: ActiveTrip;
  layout: DashboardLayout;
  maxHeight?: number;
}

/** One very large figure, a gauge beside it and three small figures, chosen by vehicle. */
export const Instruments = observer(function Instruments({
  activeTrip,
  layout,
  maxHeight = Infinity,
}: InstrumentsProps): ReactElement {
  const {t} = useTranslation();
  const {vehicleType} = activeTrip;
  const {readings} = activeTrip.telemetry;
  const {mainFigure, smallFigures} = selectFigures(vehicleType, readings, useFormatters(), t);
  const isEngineConnected = useServices().obd.connection.status === 'connected';
  const isBoat = vehicleType === 'boat';
  const hasVariometer = vehicleType === 'flight';
  // In landscape a compass would lie in the middle of the road.
  const hasCompass = !hasVariometer && !layout.isLandscape;
  const gaugeSize = (layout.isCompact ? 72 : 88) + (isBoat ? 16 : 0);
  const gaugeWidth = hasVariometer || hasCompass ? gaugeSize : 0;
  const hasSmallFigures = maxHeight >= MIN_MAIN_FIGURE_HEIGHT + SMALL_FIGURES_HEIGHT;
  const mainFigureHeight = maxHeight - (hasSmallFigures ? SMALL_FIGURES_HEIGHT : 0);
  return (
    <Stack gap="xs" style={styles.instruments}>
      <Row justify="space-between">
        <MainFigure
          figure={mainFigure}
          width={layout.instrumentsWidth - gaugeWidth - 3 * SPACING.sm}
          maxHeight={Math.min(mainFigureHeight, layout.isCompact ? 98 : 140)}
        />
        {hasVariometer && <Variometer verticalSpeedMps={readings.verticalSpeedMps} />}
        {hasCompass && (
          <Compass headingDeg={readings.headingDeg} size={gaugeSize} pointCount={isBoat ? 16 : 8} />
        )}
      </Row>
      {hasSmallFigures && (
        <Row gap="xs" align="flex-start">
          {smallFigures.map(({name, ...figure}) => (
            <Stack key={name} style={styles.smallFigure}>
              {name === 'topSpeed' && isEngineConnected ? (
                <RpmFigure />
              ) : (
                <Stat testID={`figure-${name}`} hasFixedSize {...figure} />
              )}
            </Stack>
          ))}
        </Row>
      )}
    </Stack>
  );
});

const styles = StyleSheet.create({
  instruments: {paddingHorizontal: SPACING.sm},
  // The minimum keeps the columns still as values change; a long label may take more.
  smallFigure: {flexGrow: 1, flexShrink: 1, minWidth: '24%'},
});
