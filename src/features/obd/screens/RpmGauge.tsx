import {scaleLinear} from 'd3-scale';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path, Text as SvgText} from 'react-native-svg';

import {Text} from '../../../ui/Text';
import {useColors} from '../../../ui/theme/theme';
import {TYPOGRAPHY} from '../../../ui/theme/tokens';
import type {ReadingFigure} from './useReadingFigures';

const MAX_RPM = 7000;
const REDLINE_RPM = 6000;
const WIDTH = 220;
const HEIGHT = 168;
const CENTER = WIDTH / 2;
const ARC_RADIUS = 100;
const LABEL_RADIUS = 78;

/** Radians clockwise from straight up. */
const getAngle = scaleLinear([0, MAX_RPM], [(-2 * Math.PI) / 3, (2 * Math.PI) / 3]).clamp(true);

export function RpmGauge({rpm, figure}: {rpm: number | null; figure: ReadingFigure}): ReactElement {
  const colors = useColors();
  const arcStyle = {fill: 'none', strokeWidth: 12, strokeLinecap: 'round'} as const;
  return (
    <View accessible aria-label={`${figure.label} ${figure.text}`} style={styles.gauge}>
      <Svg width={WIDTH} height={HEIGHT}>
        <Path {...arcStyle} d={createArcPath(MAX_RPM)} stroke={colors.surfaceRaised} />
        {rpm !== null && <Path {...arcStyle} d={createArcPath(rpm)} stroke={colors.marker} />}
        {getAngle.ticks(7).map(tickRpm => {
          const {x, y} = getPosition(tickRpm, LABEL_RADIUS);
          return (
            <SvgText
              key={tickRpm}
              x={x}
              y={y + 4}
              textAnchor="middle"
              fontFamily={TYPOGRAPHY.label.fontFamily}
              fontSize={TYPOGRAPHY.label.fontSize}
              fill={tickRpm >= REDLINE_RPM ? colors.dangerText : colors.textTertiary}
            >
              {String(tickRpm / 1000)}
            </SvgText>
          );
        })}
      </Svg>
      <View style={styles.figure}>
        <Text variant="figureLarge" allowFontScaling={false}>
          {figure.value}
        </Text>
        <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.3}>
          {figure.unit}
        </Text>
      </View>
    </View>
  );
}

function getPosition(rpm: number, radius: number): {x: number; y: number} {
  const angle = getAngle(rpm);
  return {x: CENTER + radius * Math.sin(angle), y: CENTER - radius * Math.cos(angle)};
}

function createArcPath(rpm: number): string {
  const start = getPosition(0, ARC_RADIUS);
  const end = getPosition(rpm, ARC_RADIUS);
  const largeArcFlag = getAngle(rpm) - getAngle(0) > Math.PI ? 1 : 0;
  return `M${start.x} ${start.y}A${ARC_RADIUS} ${ARC_RADIUS} 0 ${largeArcFlag} 1 ${end.x} ${end.y}`;
}

const styles = StyleSheet.create({
  gauge: {alignSelf: 'center'},
  figure: {position: 'absolute', top: 80, left: 0, right: 0, alignItems: 'center'},
});
