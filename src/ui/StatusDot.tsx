import type {ReactElement} from 'react';
import {Animated} from 'react-native';

import {type ColorName, useColors} from './theme/theme';
import {RADII} from './theme/tokens';
import {usePulse} from './usePulse';

/** The pulsing dot of something live, such as a recording. */
export function StatusDot({color}: {color: ColorName}): ReactElement {
  const backgroundColor = useColors()[color];
  const opacity = usePulse();
  return (
    <Animated.View
      style={{width: 9, height: 9, borderRadius: RADII.pill, backgroundColor, opacity}}
    />
  );
}
