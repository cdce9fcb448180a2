import type {ColorScheme} from '@dashcam/core/design/colors';
import {createEndpointMarks, createPositionMark} from '@dashcam/core/design/mapMarks';
import {createRouteLines} from '@dashcam/core/design/routeLines';
import {getRouteStroke} from '@dashcam/core/design/routeOverlay';
import {
  formatLinePath,
  type MapCamera,
  projectToScreen,
  type Size,
} from '@dashcam/core/design/viewport';
import type {SharedTotals} from '@dashcam/core/links/sharedTrip';
import type {RouteVertex} from '@dashcam/core/tracks/route';
import type {Coordinates} from '@dashcam/core/tracks/trackPoint';
import type {VNode} from 'preact';
import {useMemo} from 'preact/hooks';

interface RouteLayerProps {
  /** With at least one route. */
  totals: SharedTotals;
  marker: Coordinates | null;
  camera: MapCamera;
  size: Size;
  colorScheme: ColorScheme;
}

/** The route as SVG above the base map, so it needs neither the map library, WebGL nor tiles. */
export function RouteLayer({totals, marker, camera, size, colorScheme}: RouteLayerProps): VNode {
  const {routes, vehicleType} = totals;
  const origin = routes[0]?.[0] as RouteVertex;
  const lines = useMemo(() => createRouteLines(routes, vehicleType), [routes, vehicleType]);

  // Paths are rebuilt for each whole zoom level. In between, only their transform changes.
  const pathZoom = Math.ceil(camera.zoom);
  const paths = useMemo(() => {
    const stroke = getRouteStroke(colorScheme);
    return (
      <>
        <path
          d={formatLinePath(lines.gaps, origin, pathZoom)}
          stroke={stroke.gapColor}
          stroke-width={stroke.gapWidth}
          stroke-dasharray={stroke.gapDashes.map(length => length * stroke.gapWidth).join()}
        />
        <path
          d={formatLinePath(lines.outlines, origin, pathZoom)}
          stroke={stroke.outlineColor}
          stroke-width={stroke.outlineWidth}
        />
        {[...lines.linesByColor].map(([color, coloredLines]) => (
          <path
            key={color}
            d={formatLinePath(coloredLines, origin, pathZoom)}
            stroke={color}
            stroke-width={stroke.width}
            stroke-linecap="round"
          />
        ))}
      </>
    );
  }, [lines, origin, pathZoom, colorScheme]);

  const formatTranslation = (position: Coordinates): string => {
    const {x, y} = projectToScreen(position, camera, size);
    return `translate(${x} ${y})`;
  };
  const marks = [
    ...createEndpointMarks(routes, routes, colorScheme),
    ...(marker ? [createPositionMark(marker, colorScheme)] : []),
  ];
  return (
    <svg class="route-layer" aria-hidden="true">
      <g
        data-testid="shared-route"
        transform={`${formatTranslation(origin)} scale(${2 ** (camera.zoom - pathZoom)})`}
      >
        {paths}
      </g>
      {marks.map((mark, index) => (
        <g key={index} transform={formatTranslation(mark)}>
          <circle r={mark.radius + mark.strokeWidth} fill={mark.strokeColor} />
          <circle r={mark.radius} fill={mark.color} />
        </g>
      ))}
    </svg>
  );
}
