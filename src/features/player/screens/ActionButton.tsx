import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {ActivityIndicator, useWindowDimensions} from 'react-native';

import {Icon} from '../../../ui/Icon';
import {Text} from '../../../ui/Text';
import {type ColorName, createStyles, useColors} from '../../../ui/theme/theme';
import {RADII, SPACING} from '../../../ui/theme/tokens';
import {Touchable} from '../../../ui/Touchable';

/** Below this width of their row, at the normal text size, three labels do not fit beside icons. */
const MIN_INLINE_WIDTH = 370;

interface ActionButtonProps {
  label: string;
  icon: LucideIcon;
  color?: ColorName;
  isDisabled?: boolean;
  isLoading?: boolean;
  onPress: () => void;
}

/** One of three buttons that share the Player's width. */
export function ActionButton({
  label,
  icon,
  color = 'textPrimary',
  isDisabled,
  isLoading,
  onPress,
}: ActionButtonProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const {width, height, fontScale} = useWindowDimensions();
  // In landscape the video takes half of the window.
  const rowWidth = width > height ? width / 2 : width;
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, rowWidth / fontScale >= MIN_INLINE_WIDTH && styles.inline]}
    >
      {isLoading ? (
        <ActivityIndicator color={colors[color]} />
      ) : (
        <Icon icon={icon} color={color} size={18} />
      )}
      <Text variant="subhead" color={color} numberOfLines={1} maxFontSizeMultiplier={1.1}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(colors => ({
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 6,
    minHeight: 54,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.button,
    backgroundColor: colors.surfaceRaised,
  },
  inline: {flexDirection: 'row'},
}));
