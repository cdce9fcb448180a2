import {createContext, useContext} from 'react';
import {useWindowDimensions} from 'react-native';

/** At the default text size, a narrower or lower window has no room for decoration. */
const MIN_REGULAR_WIDTH = 270;
const MIN_REGULAR_HEIGHT = 450;

/** The share of the window's width that a column of a side-by-side layout has. */
export const WidthFractionContext = createContext(1);

/**
 * Whether text is so large for the window that a layout must give up width or height to it.
 * `reservedHeight` is the part of the window that other content takes.
 */
export function useWindowConstraints(reservedHeight = 0): {isNarrow: boolean; isShort: boolean} {
  const {width, height, fontScale} = useWindowDimensions();
  const widthFraction = useContext(WidthFractionContext);
  return {
    isNarrow: (width * widthFraction) / fontScale < MIN_REGULAR_WIDTH,
    isShort: (height - reservedHeight) / fontScale < MIN_REGULAR_HEIGHT,
  };
}
