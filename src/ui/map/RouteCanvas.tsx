import {MAP_COLORS} from '@dashcam/core/design/colors';
import type {LinePosition, RouteLines} from '@dashcam/core/design/routeLines';
import type {RouteStroke} from '@dashcam/core/design/routeOverlay';
import {formatLinePath, projectToScreen, type Size} from '@dashcam/core/design/viewport';
import type {Coordinates} from '@dashcam/core/tracks/trackPoint';
import {memo, type ReactElement, useContext, useId} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, Defs, G, Path, Pattern, Rect} from 'react-native-svg';

import type {MapCamera} from '../../platform/mapView';
import {ColorSchemeContext} from '../theme/theme';
import {MarkShape} from './MarkShape';
import type {RouteScene} from './useRouteScene';

const GRID_SPACING = 24;

interface RouteCanvasProps {
  scene: RouteScene;
  camera: MapCamera | null;
  size: Size;
}

/** The route on a dot grid, for when there is no base map. */
export function RouteCanvas({scene, camera, size}: RouteCanvasProps): ReactElement {
  const colors = MAP_COLORS[useContext(ColorSchemeContext)];
  const patternId = useId();
  // The grid is fixed to the ground, which shows movement where there is nothing else to see.
  const ground = camera ? projectToScreen({latitude: 0, longitude: 0}, camera, size) : {x: 0, y: 0};
  return (
    <View testID="route-canvas" style={[StyleSheet.absoluteFill, {backgroundColor: colors.land}]}>
      <Svg {...size}>
        <Defs>
          <Pattern
            id={patternId}
            width={GRID_SPACING}
            height={GRID_SPACING}
            patternUnits="userSpaceOnUse"
          >
            <Circle cx={2} cy={2} r={1.1} fill={colors.grid} />
          </Pattern>
        </Defs>
        <G transform={`translate(${ground.x % GRID_SPACING} ${ground.y % GRID_SPACING})`}>
          <Rect
            x={-GRID_SPACING}
            y={-GRID_SPACING}
            width={size.width + 2 * GRID_SPACING}
            height={size.height + 2 * GRID_SPACING}
            fill={`url(#${patternId})`}
          />
        </G>
        {camera && (
          <>
            <PositionedLines
              lines={scene.settledLines}
              stroke={scene.stroke}
              camera={camera}
              size={size}
            />
            <PositionedLines
              lines={scene.recentLines}
              stroke={scene.stroke}
              camera={camera}
              size={size}
            />
            {scene.marks.map((mark, index) => (
              <MarkShape key={index} mark={mark} {...projectToScreen(mark, camera, size)} />
            ))}
          </>
        )}
      </Svg>
    </View>
  );
}

interface LinesProps {
  lines: RouteLines;
  stroke: RouteStroke;
}

/** Paths are relative to their first position, so a moving camera changes only this translation. */
function PositionedLines({
  lines,
  stroke,
  camera,
  size,
}: LinesProps & {camera: MapCamera; size: Size}): ReactElement | null {
  const origin = lines.outlines[0]?.[0] ?? lines.gaps[0]?.[0];
  if (!origin) {
    return null;
  }
  const {x, y} = projectToScreen(toCoordinates(origin), camera, size);
  return (
    <G transform={`translate(${x} ${y})`}>
      <LinePaths lines={lines} stroke={stroke} origin={origin} zoom={camera.zoom} />
    </G>
  );
}

const LinePaths = memo(function LinePaths({
  lines,
  stroke,
  origin,
  zoom,
}: LinesProps & {origin: LinePosition; zoom: number}): ReactElement {
  const formatPath = (pathLines: LinePosition[][]): string =>
    formatLinePath(pathLines, toCoordinates(origin), zoom);

  return (
    <G fill="none" strokeLinejoin="round">
      <Path
        d={formatPath(lines.gaps)}
        stroke={stroke.gapColor}
        strokeWidth={stroke.gapWidth}
        strokeDasharray={stroke.gapDashes.map(length => length * stroke.gapWidth)}
      />
      <Path
        d={formatPath(lines.outlines)}
        stroke={stroke.outlineColor}
        strokeWidth={stroke.outlineWidth}
      />
      {[...lines.linesByColor].map(([color, coloredLines]) => (
        <Path
          key={color}
          d={formatPath(coloredLines)}
          stroke={color}
          strokeWidth={stroke.width}
          strokeLinecap="round"
        />
      ))}
    </G>
  );
});

function toCoordinates([longitude, latitude]: LinePosition): Coordinates {
  return {latitude, longitude};
}
