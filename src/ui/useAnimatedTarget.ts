import {useEffect, useState} from 'react';
import {Animated, Easing} from 'react-native';

import {useReduceMotion} from './useReduceMotion';

/** A transform or opacity value that eases to each new `targetValue`. */
export function useAnimatedTarget(targetValue: number, initialValue = targetValue): Animated.Value {
  const [value] = useState(() => new Animated.Value(initialValue));
  const isMotionReduced = useReduceMotion();
  useEffect(() => {
    const animation = Animated.timing(value, {
      toValue: targetValue,
      duration: isMotionReduced ? 0 : 220,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    animation.start();
    return () => animation.stop();
  }, [isMotionReduced, targetValue, value]);
  return value;
}
