import {MAP_COLORS} from '@dashcam/core/design/colors';
import {type ReactElement, useContext} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaFrame, useSafeAreaInsets} from 'react-native-safe-area-context';

import {Scrim, type ScrimStop} from '../Scrim';
import {ColorSchemeContext} from '../theme/theme';

const STOPS: readonly ScrimStop[] = [
  [0.3, 0.9],
  [1, 0],
];

/** A child of a map that reaches the top of the screen. It keeps street names off the status bar. */
export function StatusBarFade(): ReactElement {
  const {land} = MAP_COLORS[useContext(ColorSchemeContext)];
  const {width} = useSafeAreaFrame();
  const height = useSafeAreaInsets().top * 1.6;
  return (
    <View style={[styles.fade, {height}]}>
      <Scrim size={{width, height}} color={land} stops={STOPS} />
    </View>
  );
}

const styles = StyleSheet.create({
  fade: {position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none'},
});
