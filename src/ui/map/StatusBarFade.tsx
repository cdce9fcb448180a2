import {MAP_COLORS} from '@dashcam/core/design/colors';
import {type ReactElement, useContext, useId} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaFrame, useSafeAreaInsets} from 'react-native-safe-area-context';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';

import {ColorSchemeContext} from '../theme/theme';

/** A child of a map that reaches the top of the screen. It keeps street names off the status bar. */
export function StatusBarFade(): ReactElement {
  const {land} = MAP_COLORS[useContext(ColorSchemeContext)];
  const {width} = useSafeAreaFrame();
  const height = useSafeAreaInsets().top * 1.6;
  const gradientId = useId();
  return (
    <View style={styles.fade}>
      <Svg width={width} height={height}>
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0.3} stopColor={land} stopOpacity={0.9} />
            <Stop offset={1} stopColor={land} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width={width} height={height} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  fade: {position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none'},
});
