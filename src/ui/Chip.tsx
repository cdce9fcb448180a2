import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {Icon} from './Icon';
import {Text} from './Text';
import {useColors} from './theme/theme';
import {RADII, SPACING} from './theme/tokens';
import {type ColorPair, type Tone, TONE_COLORS} from './theme/tone';
import {Touchable} from './Touchable';

/** `overlay` and `event` lie on footage; `control` lies on a map. */
type ChipTone = Tone | 'overlay' | 'event' | 'control';

const CHIP_COLORS: Record<ChipTone, ColorPair> = {
  ...TONE_COLORS,
  overlay: {foreground: 'onFill', background: 'overlay'},
  event: {foreground: 'onWarningFill', background: 'warningFill'},
  control: {foreground: 'accentText', background: 'control'},
};

interface ChipProps {
  label: string;
  tone?: ChipTone;
  icon?: LucideIcon;
  /** Drawn before the label, such as a `StatusDot`. */
  leading?: ReactNode;
  /** Hides `label` from sight, not from screen readers. */
  isIconOnly?: boolean;
  onPress?: () => void;
}

export function Chip({
  label,
  tone = 'neutral',
  icon,
  leading,
  isIconOnly,
  onPress,
}: ChipProps): ReactElement {
  const colors = useColors();
  const {foreground, background} = CHIP_COLORS[tone];
  const chip = (
    <View
      accessible={isIconOnly}
      aria-label={isIconOnly ? label : undefined}
      style={[styles.chip, isIconOnly && styles.circle, {backgroundColor: colors[background]}]}
    >
      {leading}
      {icon && <Icon icon={icon} color={foreground} size={14} />}
      {!isIconOnly && (
        <Text
          variant="captionStrong"
          color={foreground}
          numberOfLines={2}
          maxFontSizeMultiplier={1.3}
          style={styles.label}
        >
          {label}
        </Text>
      )}
    </View>
  );
  return onPress ? (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.target}>
      {chip}
    </Touchable>
  ) : (
    chip
  );
}

const styles = StyleSheet.create({
  target: {flexDirection: 'row', alignItems: 'center', flexShrink: 1},
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: 6,
    minHeight: 28,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.button,
  },
  circle: {paddingHorizontal: 7},
  label: {fontVariant: ['tabular-nums']},
});
