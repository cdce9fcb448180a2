import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {Icon} from './Icon';
import {type ColorName, useColors} from './theme/theme';
import {MIN_TOUCH_TARGET, RADII} from './theme/tokens';
import {Touchable} from './Touchable';

const VARIANT_COLORS = {
  control: {foreground: 'textPrimary', background: 'control'},
  overlay: {foreground: 'onFill', background: 'overlay'},
  inverse: {foreground: 'background', background: 'textPrimary'},
  plain: {foreground: 'textPrimary', background: null},
} satisfies Record<string, {foreground: ColorName; background: ColorName | null}>;

interface IconButtonProps {
  icon: LucideIcon;
  accessibilityLabel: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  /** Overrides the variant's icon colour. */
  color?: ColorName;
  /** The diameter. */
  size?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'control',
  color = VARIANT_COLORS[variant].foreground,
  size = MIN_TOUCH_TARGET,
  isDisabled,
}: IconButtonProps): ReactElement {
  const colors = useColors();
  const {background} = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      isDisabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        {width: size, height: size},
        background && {backgroundColor: colors[background]},
      ]}
    >
      <Icon icon={icon} color={color} size={Math.round(size * 0.46)} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill},
});
