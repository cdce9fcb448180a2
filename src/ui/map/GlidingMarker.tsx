import type {MapMark} from '@dashcam/core/design/mapMarks';
import type {ScreenPoint} from '@dashcam/core/design/viewport';
import type {ReactElement} from 'react';
import {Animated, StyleSheet} from 'react-native';
import Svg from 'react-native-svg';

import {useAnimatedTarget} from '../useAnimatedTarget';
import {MarkShape} from './MarkShape';

const HALF_SIZE = 40;

/** A view above the map, so that it moves on the UI thread without updating a map source. */
export function GlidingMarker({mark, x, y}: ScreenPoint & {mark: MapMark}): ReactElement {
  const translateX = useAnimatedTarget(Math.round(x));
  const translateY = useAnimatedTarget(Math.round(y));
  return (
    <Animated.View style={[styles.marker, {transform: [{translateX}, {translateY}]}]}>
      <Svg width={2 * HALF_SIZE} height={2 * HALF_SIZE}>
        <MarkShape mark={mark} x={HALF_SIZE} y={HALF_SIZE} />
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  marker: {position: 'absolute', top: -HALF_SIZE, left: -HALF_SIZE, pointerEvents: 'none'},
});
