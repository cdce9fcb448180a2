import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg, {Line} from 'react-native-svg';

import {useFormatters} from '../../../i18n/useFormatters';
import {Text} from '../../../ui/Text';
import {useColors} from '../../../ui/theme/theme';
import {formatCompassPoint, formatDegrees} from './selectFigures';

const TICK_ANGLES_DEG = Array.from({length: 24}, (_, index) => index * 15);

interface CompassProps {
  headingDeg: number | null;
  size: number;
  pointCount: 8 | 16;
}

/** The direction of travel is up, and the red tick points north. */
export function Compass({headingDeg, size, pointCount}: CompassProps): ReactElement {
  const {t} = useTranslation();
  const formatters = useFormatters();
  const isKnown = headingDeg !== null;
  const point = isKnown
    ? formatCompassPoint(t, headingDeg, pointCount)
    : formatters.formatNumber(null);
  const degrees = isKnown ? formatDegrees(headingDeg) : '';
  return (
    <View
      accessible
      aria-label={`${t('recording.figures.heading')} ${point} ${degrees}`}
      style={[styles.compass, {width: size, height: size}]}
    >
      <View style={[StyleSheet.absoluteFill, {transform: [{rotate: `${-(headingDeg ?? 0)}deg`}]}]}>
        <Dial size={size} hasNorth={isKnown} />
      </View>
      <Text
        variant="figureSmall"
        color={isKnown ? 'textPrimary' : 'textTertiary'}
        maxFontSizeMultiplier={1}
      >
        {point}
      </Text>
      {isKnown && (
        <Text variant="label" color="textSecondary" maxFontSizeMultiplier={1}>
          {degrees}
        </Text>
      )}
    </View>
  );
}

const Dial = memo(function Dial({size, hasNorth}: {size: number; hasNorth: boolean}): ReactElement {
  const colors = useColors();
  return (
    <Svg width={size} height={size} viewBox="-50 -50 100 100">
      {TICK_ANGLES_DEG.map(angleDeg => {
        const isCardinal = angleDeg % 90 === 0;
        return (
          <Line
            key={angleDeg}
            x1={0}
            x2={0}
            y1={-48}
            y2={isCardinal ? -39 : -44}
            stroke={angleDeg === 0 && hasNorth ? colors.dangerText : colors.outline}
            strokeWidth={isCardinal ? 3 : 1.5}
            strokeLinecap="round"
            transform={`rotate(${angleDeg})`}
          />
        );
      })}
    </Svg>
  );
});

const styles = StyleSheet.create({compass: {alignItems: 'center', justifyContent: 'center'}});
