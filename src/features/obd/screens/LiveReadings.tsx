import {observer} from 'mobx-react-lite';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {useServices} from '../../../app/servicesContext';
import {Card} from '../../../ui/Card';
import {ProgressBar} from '../../../ui/ProgressBar';
import {Row, Stack} from '../../../ui/Stack';
import {Stat} from '../../../ui/Stat';
import {SPACING} from '../../../ui/theme/tokens';
import {RpmGauge} from './RpmGauge';
import {useReadingFigures} from './useReadingFigures';

/** The reading at which each tile's bar is full. */
const FULL_SCALES = {coolantCelsius: 140, speedKmh: 200, throttlePercent: 100, fuelPercent: 100};

export const LiveReadings = observer(function LiveReadings(): ReactElement {
  const {readings} = useServices().obd.engine;
  const figures = useReadingFigures(readings);

  const renderTile = (name: keyof typeof FULL_SCALES): ReactElement => {
    const fraction = Math.min((readings[name] ?? 0) / FULL_SCALES[name], 1);
    return (
      <Card style={styles.tile}>
        <Stat {...figures[name]} />
        <ProgressBar accessibilityLabel={figures[name].label} parts={[{fraction}]} height={4} />
      </Card>
    );
  };

  return (
    <Stack gap="sm">
      <Card>
        <RpmGauge rpm={readings.rpm} figure={figures.rpm} />
      </Card>
      <Row gap="sm">
        {renderTile('coolantCelsius')}
        {renderTile('speedKmh')}
      </Row>
      <Row gap="sm">
        {renderTile('throttlePercent')}
        {renderTile('fuelPercent')}
      </Row>
    </Stack>
  );
});

const styles = StyleSheet.create({tile: {flex: 1, gap: SPACING.xs, paddingVertical: SPACING.md}});
