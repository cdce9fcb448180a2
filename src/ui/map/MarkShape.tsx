import {
  type MapMark,
  MARK_BOLT_SIZE,
  MARK_HALO_OPACITY,
  MARK_TEXT_SIZE,
} from '@dashcam/core/design/mapMarks';
import type {ScreenPoint} from '@dashcam/core/design/viewport';
import type {ReactElement} from 'react';
import {Circle, G, Image, Text} from 'react-native-svg';

import boltImage from '../../../assets/images/mapBolt.png';
import {TYPOGRAPHY} from '../theme/tokens';

/** The SVG form of a mark. MapLibre draws a circle's stroke outside its radius, and so does this. */
export function MarkShape({mark, x, y}: ScreenPoint & {mark: MapMark}): ReactElement {
  return (
    <G transform={`translate(${x} ${y})`}>
      {mark.haloRadius !== undefined && (
        <Circle r={mark.haloRadius} fill={mark.color} fillOpacity={MARK_HALO_OPACITY} />
      )}
      <Circle r={mark.radius + mark.strokeWidth} fill={mark.strokeColor} />
      <Circle r={mark.radius} fill={mark.color} />
      {mark.hasBolt && (
        <Image
          href={boltImage}
          x={-MARK_BOLT_SIZE / 2}
          y={-MARK_BOLT_SIZE / 2}
          width={MARK_BOLT_SIZE}
          height={MARK_BOLT_SIZE}
        />
      )}
      {mark.text !== undefined && (
        <Text
          y={MARK_TEXT_SIZE * 0.36}
          fill={mark.textColor}
          fontFamily={TYPOGRAPHY.heading.fontFamily}
          fontSize={MARK_TEXT_SIZE}
          textAnchor="middle"
        >
          {mark.text}
        </Text>
      )}
    </G>
  );
}
