import type {ReactElement} from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import {MIN_TOUCH_TARGET} from './theme/tokens';
import {useIsTouchLocked} from './touchLock';

interface TouchableProps extends Omit<PressableProps, 'style' | 'disabled' | 'aria-busy'> {
  isDisabled?: boolean;
  /** Ignores presses like `isDisabled`, without being dimmed. */
  isBusy?: boolean;
  /** Only hold-to-stop sets this. */
  ignoresTouchLock?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The one pressable primitive: a 44 pt target, pressed feedback and the touch lock. */
export function Touchable({
  isDisabled = false,
  isBusy = false,
  ignoresTouchLock = false,
  role = 'button',
  style,
  ...pressableProps
}: TouchableProps): ReactElement {
  const isTouchLocked = useIsTouchLocked();
  const isInactive = isDisabled || isBusy || (isTouchLocked && !ignoresTouchLock);
  return (
    <Pressable
      role={role}
      disabled={isInactive}
      aria-busy={isBusy}
      style={({pressed}) => [
        styles.target,
        style,
        pressed && styles.pressed,
        isInactive && !isBusy && styles.inactive,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: {minWidth: MIN_TOUCH_TARGET, minHeight: MIN_TOUCH_TARGET},
  pressed: {opacity: 0.7},
  inactive: {opacity: 0.45},
});
