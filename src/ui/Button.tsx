import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {ActivityIndicator, type StyleProp, StyleSheet, View, type ViewStyle} from 'react-native';

import {Icon} from './Icon';
import {Text} from './Text';
import {type ColorName, useColors} from './theme/theme';
import {RADII, SPACING} from './theme/tokens';
import {Touchable} from './Touchable';

const VARIANT_COLORS = {
  primary: {foreground: 'onFill', background: 'accentFill'},
  secondary: {foreground: 'textPrimary', background: 'surfaceRaised'},
  secondaryAccent: {foreground: 'accentText', background: 'surfaceRaised'},
  secondaryDanger: {foreground: 'dangerText', background: 'surfaceRaised'},
  danger: {foreground: 'onFill', background: 'recordFill'},
  record: {foreground: 'onFill', background: 'recordFill'},
  text: {foreground: 'accentText', background: null},
  textDanger: {foreground: 'dangerText', background: null},
} satisfies Record<string, {foreground: ColorName; background: ColorName | null}>;

export interface ButtonAction {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
}

interface ButtonProps extends ButtonAction {
  variant?: keyof typeof VARIANT_COLORS;
  /** 44, 54 and 68 pt high. */
  size?: 'small' | 'medium' | 'large';
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  /** Replaces `label` for screen readers where several buttons share one. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  size = 'medium',
  isDisabled = false,
  isLoading = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const {foreground, background} = VARIANT_COLORS[variant];
  const fill = background ? {backgroundColor: colors[background]} : styles.unfilled;
  return (
    <Touchable
      aria-label={accessibilityLabel}
      isBusy={isLoading}
      isDisabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, styles[size], fill, style]}
    >
      {isLoading && <ActivityIndicator color={colors[foreground]} />}
      {!isLoading && icon && <Icon icon={icon} color={foreground} size={18} />}
      {!isLoading && variant === 'record' && (
        <View style={[styles.recordDot, {backgroundColor: colors[foreground]}]} />
      )}
      <Text
        variant={LABEL_VARIANTS[size]}
        role="none"
        color={foreground}
        align="center"
        maxFontSizeMultiplier={1.3}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const LABEL_VARIANTS = {small: 'subhead', medium: 'bodyStrong', large: 'heading'} as const;

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  small: {borderRadius: RADII.button},
  medium: {minHeight: 54, borderRadius: RADII.button},
  large: {minHeight: 68, borderRadius: RADII.card},
  unfilled: {paddingHorizontal: SPACING.xs},
  recordDot: {width: 18, height: 18, borderRadius: RADII.pill},
});
