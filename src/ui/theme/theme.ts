import {COLORS, type Colors, type ColorScheme} from '@dashcam/core/design/colors';
import {createContext, useContext} from 'react';
import {StyleSheet} from 'react-native';

export type ColorName = keyof Colors;

export const ColorSchemeContext = createContext<ColorScheme>('dark');

export function useColors(): Colors {
  return COLORS[useContext(ColorSchemeContext)];
}

/** Builds a style sheet once per colour scheme and returns the hook that selects between them. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  getStyles: (colors: Colors) => Styles,
): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(getStyles(COLORS.light)),
    dark: StyleSheet.create(getStyles(COLORS.dark)),
  };
  return function useStyles() {
    return styleSheets[useContext(ColorSchemeContext)];
  };
}
