import {useEffect, useState} from 'react';
import {Animated} from 'react-native';

import {useReduceMotion} from './useReduceMotion';

/** An opacity that fades out and in, or stays at 1 when the user reduces motion. */
export function usePulse(): Animated.Value {
  const [opacity] = useState(() => new Animated.Value(1));
  const isMotionReduced = useReduceMotion();
  useEffect(() => {
    if (isMotionReduced) {
      opacity.setValue(1);
      return;
    }
    // One timing with a periodic easing loops natively; a sequence would call back into JavaScript.
    const animation = Animated.loop(
      Animated.timing(opacity, {
        toValue: 0.4,
        duration: 1600,
        easing: progress => Math.sin(progress * Math.PI),
        isInteraction: false,
        useNativeDriver: true,
      }),
    );
    animation.start();
    return () => animation.stop();
  }, [isMotionReduced, opacity]);
  return opacity;
}
