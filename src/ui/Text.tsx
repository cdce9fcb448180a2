import type {ReactElement} from 'react';
import {Text as NativeText, type TextProps as NativeTextProps} from 'react-native';

import {type ColorName, useColors} from './theme/theme';
import {type TextVariant, TYPOGRAPHY} from './theme/tokens';

interface TextProps extends Omit<NativeTextProps, 'onPress' | 'onLongPress'> {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

/** Text that is already large grows less with the system's text size. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  title: 1.2,
  heading: 1.3,
  figureHero: 1,
  figureLarge: 1,
  figure: 1.3,
};

export function Text({
  variant = 'body',
  color = 'textPrimary',
  align,
  style,
  ...textProps
}: TextProps): ReactElement {
  const colors = useColors();
  return (
    <NativeText
      role={variant === 'title' || variant === 'heading' ? 'heading' : undefined}
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      style={[
        TYPOGRAPHY[variant],
        {color: colors[color], textAlign: align, flexShrink: 1},
        // A fixed line height does not shrink with the font, so on a phone a rounding error in the
        // view's height would shrink the text to 4 pt.
        textProps.adjustsFontSizeToFit && {lineHeight: undefined},
        style,
      ]}
      {...textProps}
    />
  );
}
