import type {LucideIcon} from 'lucide-react-native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import type {ButtonAction} from './Button';
import {Icon} from './Icon';
import {Stack} from './Stack';
import {Text} from './Text';
import {useColors} from './theme/theme';
import {RADII, SPACING} from './theme/tokens';
import {type ColorPair, type Tone, TONE_COLORS} from './theme/tone';
import {Touchable} from './Touchable';
import {useWindowConstraints} from './useWindowConstraints';

/** `alert` is solid amber, readable at a glance on footage. */
const BANNER_COLORS: Record<Tone | 'alert', ColorPair> = {
  ...TONE_COLORS,
  alert: {foreground: 'onWarningFill', background: 'warningFill'},
};

interface BannerProps {
  title: string;
  message?: string;
  icon: LucideIcon;
  tone?: keyof typeof BANNER_COLORS;
  action?: ButtonAction;
}

export function Banner({
  title,
  message,
  icon,
  tone = 'warning',
  action,
}: BannerProps): ReactElement {
  const colors = useColors();
  const {foreground, background} = BANNER_COLORS[tone];
  const needsFullWidth = useWindowConstraints().isNarrow && tone !== 'alert';
  // An alert lies on the Dashboard, which cannot scroll.
  const maxFontScale = tone === 'alert' ? 1.2 : 2;
  const textColor = tone === 'alert' ? foreground : 'textPrimary';
  return (
    <View style={[styles.banner, {backgroundColor: colors[background]}]}>
      {!needsFullWidth && <Icon icon={icon} color={foreground} />}
      <View style={styles.content}>
        <Stack
          accessible
          role="alert"
          aria-live="polite"
          style={[styles.text, needsFullWidth && styles.fullWidth]}
        >
          <Text variant="subhead" color={textColor} maxFontSizeMultiplier={maxFontScale}>
            {title}
          </Text>
          {message !== undefined && (
            <Text variant="caption" color={textColor} maxFontSizeMultiplier={maxFontScale}>
              {message}
            </Text>
          )}
        </Stack>
        {action && (
          <Touchable onPress={() => action.onPress()} style={styles.action}>
            <Text variant="subhead" color={foreground} maxFontSizeMultiplier={maxFontScale}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 14,
    borderRadius: RADII.button,
  },
  // The action wraps below the text when the text would be narrower than its basis.
  content: {flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md},
  text: {flexGrow: 1, flexShrink: 1, flexBasis: 128, paddingVertical: SPACING.md},
  fullWidth: {flexBasis: '100%'},
  action: {justifyContent: 'center', flexShrink: 1},
});
