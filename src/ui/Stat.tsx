import type {PropsWithChildren, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Row} from './Stack';
import {Text} from './Text';
import type {ColorName} from './theme/theme';
import {SPACING} from './theme/tokens';

const SIZE_VARIANTS = {
  large: {value: 'figureLarge', unit: 'bodyMedium'},
  medium: {value: 'figure', unit: 'label'},
  small: {value: 'figureSmall', unit: 'label'},
} as const;

interface StatProps {
  value: string;
  unit?: string;
  label?: string;
  size?: keyof typeof SIZE_VARIANTS;
  color?: ColorName;
  /** For a row that can neither wrap nor scroll: only the label grows with the text size, by 10%. */
  hasFixedSize?: boolean;
  testID?: string;
}

/** A figure with a small unit. Spread a `Measurement` into it. */
export function Stat({
  value,
  unit,
  label,
  size = 'medium',
  color,
  hasFixedSize = false,
  testID,
}: StatProps): ReactElement {
  const variants = SIZE_VARIANTS[size];
  return (
    <View
      accessible
      aria-label={[label, value, unit].filter(Boolean).join(' ')}
      testID={testID}
      style={styles.stat}
    >
      {label !== undefined && (
        <Text
          variant="label"
          color="textSecondary"
          numberOfLines={1}
          maxFontSizeMultiplier={hasFixedSize ? 1.1 : 1.3}
        >
          {label}
        </Text>
      )}
      <Row align="baseline" gap="xs">
        <Text
          variant={variants.value}
          color={color}
          allowFontScaling={!hasFixedSize}
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {value}
        </Text>
        {unit !== undefined && (
          <Text
            variant={variants.unit}
            role="none"
            color="textSecondary"
            allowFontScaling={!hasFixedSize}
            style={styles.unit}
          >
            {unit}
          </Text>
        )}
      </Row>
    </View>
  );
}

/** Spreads `Stat`s over the width, and wraps them when the text is large. */
export function StatRow({children}: PropsWithChildren): ReactElement {
  return <View style={styles.statRow}>{children}</View>;
}

const styles = StyleSheet.create({
  stat: {flexShrink: 1},
  unit: {fontFamily: 'Inter-Medium', flexShrink: 0},
  statRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: SPACING.md,
  },
});
