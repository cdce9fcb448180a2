import type {ReactElement} from 'react';
import {Animated, View} from 'react-native';

import {createStyles} from './theme/theme';
import {RADII} from './theme/tokens';
import {useAnimatedTarget} from './useAnimatedTarget';

/** Draws a switch's state. The row around it is the control, which keeps it under the touch lock. */
export function SwitchIndicator({isOn}: {isOn: boolean}): ReactElement {
  const styles = useStyles();
  const translateX = useAnimatedTarget(isOn ? 20 : 0);
  return (
    <View style={[styles.track, isOn && styles.activeTrack]}>
      <Animated.View style={[styles.thumb, {transform: [{translateX}]}]} />
    </View>
  );
}

const useStyles = createStyles(colors => ({
  track: {width: 50, padding: 2, borderRadius: RADII.pill, backgroundColor: colors.outline},
  activeTrack: {backgroundColor: colors.accentFill},
  thumb: {width: 26, height: 26, borderRadius: RADII.pill, backgroundColor: colors.onFill},
}));
