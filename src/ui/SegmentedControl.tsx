import type {ReactElement} from 'react';
import {View} from 'react-native';

import {Text} from './Text';
import {createStyles} from './theme/theme';
import {RADII, SPACING} from './theme/tokens';
import {Touchable} from './Touchable';

interface SegmentedControlProps<Value> {
  accessibilityLabel: string;
  options: readonly {value: Value; label: string; isDisabled?: boolean}[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  accessibilityLabel,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={accessibilityLabel} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            isDisabled={option.isDisabled}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <Text
                variant="subhead"
                maxFontSizeMultiplier={1.3}
                color={isSelected ? 'textPrimary' : 'textSecondary'}
                align="center"
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  track: {flexDirection: 'row', borderRadius: RADII.button, backgroundColor: colors.surfaceRaised},
  target: {flexGrow: 1, flexShrink: 1, padding: 3},
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: SPACING.xs,
    borderRadius: RADII.button - 3,
  },
  selectedSegment: {backgroundColor: colors.controlSelected},
}));
