import {validateStyleMin} from '@maplibre/maplibre-gl-style-spec';

import {createBaseMapStyle} from './baseMapStyle';
import {createEventMark, createMarkOverlay} from './mapMarks';
import {createRouteLines} from './routeLines';
import {createRouteOverlay, getRouteStroke} from './routeOverlay';

const TILE_SOURCE = {
  tileJsonUrl: 'https://tiles.invalid/planet',
  glyphsUrl: 'https://tiles.invalid/fonts/{fontstack}/{range}.pbf',
  fontName: 'Noto Sans Regular',
  attribution: '© OpenStreetMap',
};

it.each(['light', 'dark'] as const)('builds a valid %s style with its overlays', colorScheme => {
  const style = createBaseMapStyle(TILE_SOURCE, colorScheme, {hasLabels: true});
  const overlays = [
    createRouteOverlay('route', createRouteLines([], 'car'), getRouteStroke(colorScheme)),
    createMarkOverlay(
      'marks',
      [createEventMark({latitude: 0, longitude: 0}, colorScheme)],
      TILE_SOURCE.fontName,
    ),
  ];
  for (const {id, data, layers} of overlays) {
    style.sources[id] = {type: 'geojson', data};
    style.layers.push(...layers);
  }

  expect(validateStyleMin(style)).toEqual([]);
});
