import type {ReactElement} from 'react';
import {View} from 'react-native';

import {type ColorName, createStyles, useColors} from './theme/theme';
import {RADII} from './theme/tokens';

interface ProgressBarProps {
  accessibilityLabel: string;
  /** Drawn end to end. Each `fraction` is a share of the whole bar, from 0 to 1. */
  parts: readonly {fraction: number; color?: ColorName}[];
  height?: number;
}

export function ProgressBar({
  accessibilityLabel,
  parts,
  height = 6,
}: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const totalFraction = parts.reduce((sum, part) => sum + part.fraction, 0);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(Math.min(totalFraction, 1) * 100)}
      style={[styles.track, {height}]}
    >
      {parts.map(
        ({fraction, color = 'accentText'}, index) =>
          fraction > 0 && (
            <View
              key={index}
              style={{width: `${fraction * 100}%`, backgroundColor: colors[color]}}
            />
          ),
      )}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  track: {
    flexDirection: 'row',
    gap: 2,
    overflow: 'hidden',
    borderRadius: RADII.pill,
    backgroundColor: colors.surfaceRaised,
  },
}));
