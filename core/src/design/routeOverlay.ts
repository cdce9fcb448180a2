import type {Feature} from 'geojson';

import {COLORS, type ColorScheme, MAP_COLORS} from './colors';
import type {MapOverlay} from './mapOverlay';
import type {LinePosition, RouteLines} from './routeLines';

export interface RouteStroke {
  width: number;
  outlineWidth: number;
  outlineColor: string;
  gapWidth: number;
  gapColor: string;
  /** Dash and space, as multiples of `gapWidth`. */
  gapDashes: [number, number];
}

export function getRouteStroke(colorScheme: ColorScheme, width = 5): RouteStroke {
  return {
    width,
    outlineWidth: width + 2.5,
    outlineColor: MAP_COLORS[colorScheme].routeOutline,
    gapWidth: width * 0.6,
    gapColor: COLORS[colorScheme].textSecondary,
    gapDashes: [2, 2],
  };
}

export function createRouteOverlay(id: string, lines: RouteLines, stroke: RouteStroke): MapOverlay {
  const features = [
    createLineFeature(lines.outlines, {kind: 'outline'}),
    createLineFeature(lines.gaps, {kind: 'gap'}),
    ...[...lines.linesByColor].map(([color, coloredLines]) =>
      createLineFeature(coloredLines, {kind: 'speed', color}),
    ),
  ].flat();
  const line = {type: 'line', source: id} as const;
  return {
    id,
    data: {type: 'FeatureCollection', features},
    layers: [
      {
        ...line,
        id: `${id}-gap`,
        filter: ['==', ['get', 'kind'], 'gap'],
        paint: {
          'line-color': stroke.gapColor,
          'line-width': stroke.gapWidth,
          'line-dasharray': stroke.gapDashes,
        },
      },
      {
        ...line,
        id: `${id}-outline`,
        filter: ['==', ['get', 'kind'], 'outline'],
        layout: {'line-join': 'round'},
        paint: {'line-color': stroke.outlineColor, 'line-width': stroke.outlineWidth},
      },
      {
        ...line,
        id: `${id}-speed`,
        filter: ['==', ['get', 'kind'], 'speed'],
        layout: {'line-join': 'round', 'line-cap': 'round'},
        paint: {'line-color': ['get', 'color'], 'line-width': stroke.width},
      },
    ],
  };
}

/** Returns no feature for no `lines`, since an empty geometry is not valid GeoJSON. */
function createLineFeature(lines: LinePosition[][], properties: Feature['properties']): Feature[] {
  return lines.length === 0
    ? []
    : [{type: 'Feature', geometry: {type: 'MultiLineString', coordinates: lines}, properties}];
}
