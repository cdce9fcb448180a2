import {useEffect, useRef, useState} from 'react';
import {Animated, type GestureResponderHandlers, PanResponder} from 'react-native';

const DISMISS_DISTANCE = 80;
/** Points per millisecond. */
const DISMISS_VELOCITY = 0.8;

interface DragToDismiss {
  /** How far down the finger has dragged. */
  offset: Animated.Value;
  panHandlers: GestureResponderHandlers;
}

export function useDragToDismiss(onDismiss: () => void): DragToDismiss {
  const [offset] = useState(() => new Animated.Value(0));
  const onDismissRef = useRef(onDismiss);
  useEffect(() => {
    onDismissRef.current = onDismiss;
  });

  // Created once: a responder that is replaced during a drag loses the gesture's start.
  const [{panHandlers}] = useState(() => {
    function resetOffset(): void {
      Animated.spring(offset, {toValue: 0, bounciness: 0, useNativeDriver: true}).start();
    }
    return PanResponder.create({
      onStartShouldSetPanResponder: () => true,
      onPanResponderMove: (_event, {dy}) => offset.setValue(Math.max(dy, 0)),
      onPanResponderRelease: (_event, {dy, vy}) => {
        if (dy > DISMISS_DISTANCE || vy > DISMISS_VELOCITY) {
          onDismissRef.current();
        }
        resetOffset();
      },
      onPanResponderTerminate: resetOffset,
    });
  });
  return {offset, panHandlers};
}
