import {type ReactElement, type ReactNode, useRef} from 'react';
import {type GestureResponderEvent, StyleSheet, View} from 'react-native';

import {useIsTouchLocked} from './touchLock';

const ADJUSTMENT_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

interface SliderAreaProps {
  accessibilityLabel: string;
  valueText: string;
  height: number;
  onWidthChange: (width: number) => void;
  /** A tap or a drag, at `x` from the left edge. A drag can leave the area on both sides. */
  onDrag: (x: number) => void;
  onDragEnd?: () => void;
  /** A screen reader's step. */
  onAdjust: (direction: 1 | -1) => void;
  /** Draws the slider. It receives no touch. */
  children: ReactNode;
}

/** The gesture and the accessibility of a horizontal slider. */
export function SliderArea({
  accessibilityLabel,
  valueText,
  height,
  onWidthChange,
  onDrag,
  onDragEnd,
  onAdjust,
  children,
}: SliderAreaProps): ReactElement {
  const isTouchLocked = useIsTouchLocked();
  const leftPageX = useRef(0);
  // Android's `locationX` is unreliable once the finger leaves the view, so a drag uses `pageX`.
  const startDrag = ({nativeEvent}: GestureResponderEvent): void => {
    leftPageX.current = nativeEvent.pageX - nativeEvent.locationX;
    onDrag(nativeEvent.locationX);
  };
  return (
    <View
      accessible
      // iOS maps no trait to `role="slider"`, which VoiceOver therefore cannot adjust.
      accessibilityRole="adjustable"
      aria-label={accessibilityLabel}
      aria-valuetext={valueText}
      accessibilityActions={ADJUSTMENT_ACTIONS}
      onAccessibilityAction={({nativeEvent}) =>
        onAdjust(nativeEvent.actionName === 'increment' ? 1 : -1)
      }
      onLayout={({nativeEvent}) => onWidthChange(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => !isTouchLocked}
      onResponderGrant={startDrag}
      onResponderMove={({nativeEvent}) => onDrag(nativeEvent.pageX - leftPageX.current)}
      onResponderRelease={() => onDragEnd?.()}
      onResponderTerminate={() => onDragEnd?.()}
      style={{height}}
    >
      <View style={styles.drawing}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  drawing: {flex: 1, justifyContent: 'center', pointerEvents: 'none'},
});
