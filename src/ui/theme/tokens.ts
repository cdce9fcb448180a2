import type {TextStyle} from 'react-native';

/** A 4 pt grid. `lg` is the screen margin. */
export const SPACING = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32} as const;

export type SpacingName = keyof typeof SPACING;

export const RADII = {tile: 10, control: 12, button: 16, card: 20, sheet: 28, pill: 999} as const;

export const MIN_TOUCH_TARGET = 44;

/** Keeps lines readable in landscape and on tablets. */
export const MAX_CONTENT_WIDTH = 640;

function createFigureStyle(fontSize: number, lineHeight: number): TextStyle {
  return {
    fontFamily: 'BarlowSemiCondensed-SemiBold',
    fontVariant: ['tabular-nums'],
    fontSize,
    lineHeight,
  };
}

/** Each weight is its own family, so no style sets `fontWeight`. */
export const TYPOGRAPHY = {
  title: {fontFamily: 'Inter-Bold', fontSize: 30, lineHeight: 36, letterSpacing: -0.6},
  heading: {fontFamily: 'Inter-Bold', fontSize: 20, lineHeight: 26, letterSpacing: -0.3},
  body: {fontFamily: 'Inter-Regular', fontSize: 16, lineHeight: 23},
  bodyMedium: {fontFamily: 'Inter-Medium', fontSize: 16, lineHeight: 21},
  bodyStrong: {fontFamily: 'Inter-SemiBold', fontSize: 16, lineHeight: 21},
  subhead: {fontFamily: 'Inter-SemiBold', fontSize: 14, lineHeight: 19},
  caption: {fontFamily: 'Inter-Regular', fontSize: 13, lineHeight: 18},
  captionStrong: {fontFamily: 'Inter-SemiBold', fontSize: 13, lineHeight: 18},
  label: {fontFamily: 'Inter-Medium', fontSize: 12, lineHeight: 16},
  figureHero: createFigureStyle(132, 140),
  figureLarge: createFigureStyle(52, 58),
  figure: createFigureStyle(28, 34),
  figureSmall: createFigureStyle(22, 26),
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;
