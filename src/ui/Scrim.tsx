import type {Size} from '@dashcam/core/design/viewport';
import {type ReactElement, useId} from 'react';
import {StyleSheet} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';

export type ScrimStop = readonly [offset: number, opacity: number];

interface ScrimProps {
  /** In points: on Android a shape sized in percent keeps its first size after a rotation. */
  size: Size;
  color: string;
  stops: readonly ScrimStop[];
  isHorizontal?: boolean;
}

/** A gradient of one colour from its parent's top left corner, which keeps text on it readable. */
export function Scrim({
  size: {width, height},
  color,
  stops,
  isHorizontal = false,
}: ScrimProps): ReactElement {
  const id = `${useId()}${isHorizontal ? 'horizontal' : 'vertical'}`;
  return (
    <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient
          key={id}
          id={id}
          x1={0}
          y1={0}
          x2={Number(isHorizontal)}
          y2={Number(!isHorizontal)}
        >
          {stops.map(([offset, opacity]) => (
            <Stop key={offset} offset={offset} stopColor={color} stopOpacity={opacity} />
          ))}
        </LinearGradient>
      </Defs>
      <Rect width={width} height={height} fill={`url(#${id})`} />
    </Svg>
  );
}
