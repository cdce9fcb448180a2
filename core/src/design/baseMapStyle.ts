import type {
  ExpressionSpecification,
  LayerSpecification,
  StyleSpecification,
} from '@maplibre/maplibre-gl-style-spec';

import {type ColorScheme, MAP_COLORS} from './colors';

/** Where the base map comes from: vector tiles in the OpenMapTiles schema, and label fonts. */
export interface MapTileSource {
  tileJsonUrl: string;
  /** `null` draws labels with a font that the app has loaded. */
  glyphsUrl: string | null;
  fontName: string;
  attribution: string;
}

type MapColors = (typeof MAP_COLORS)[ColorScheme];

const SOURCE = 'base';

/** In drawing order. `widths` are points at zoom levels 10, 14 and 18. */
const ROAD_LEVELS = [
  {color: 'minorRoad', classes: ['service', 'track', 'path'], minzoom: 14, widths: [0, 0.8, 6]},
  {color: 'minorRoad', classes: ['minor'], minzoom: 11, widths: [0.2, 2.4, 18]},
  {color: 'secondaryRoad', classes: ['tertiary', 'secondary'], minzoom: 8, widths: [0.8, 3.6, 24]},
  {color: 'majorRoad', classes: ['primary', 'trunk', 'motorway'], minzoom: 4, widths: [1.4, 5, 30]},
] as const;

/** A quiet MapLibre style on which the route is the strongest mark. */
export function createBaseMapStyle(
  tileSource: MapTileSource,
  colorScheme: ColorScheme,
  {hasLabels}: {hasLabels: boolean},
): StyleSpecification {
  const colors = MAP_COLORS[colorScheme];
  return {
    version: 8,
    ...(tileSource.glyphsUrl !== null && {glyphs: tileSource.glyphsUrl}),
    sources: {[SOURCE]: {type: 'vector', url: tileSource.tileJsonUrl}},
    layers: [
      ...createAreaLayers(colors),
      ...createRoadLayers(colors),
      ...(hasLabels ? createLabelLayers(colors, tileSource.fontName) : []),
    ],
  };
}

function matchClass(classes: readonly string[]): ExpressionSpecification {
  return ['match', ['get', 'class'], [...classes], true, false];
}

function createAreaLayers(colors: MapColors): LayerSpecification[] {
  const fill = {type: 'fill', source: SOURCE} as const;
  return [
    {id: 'land', type: 'background', paint: {'background-color': colors.land}},
    {...fill, id: 'park', 'source-layer': 'park', paint: {'fill-color': colors.park}},
    {
      ...fill,
      id: 'vegetation',
      'source-layer': 'landcover',
      filter: matchClass(['grass', 'wood']),
      paint: {'fill-color': colors.park},
    },
    {...fill, id: 'water', 'source-layer': 'water', paint: {'fill-color': colors.water}},
    {
      id: 'waterway',
      type: 'line',
      source: SOURCE,
      'source-layer': 'waterway',
      paint: {'line-color': colors.water, 'line-width': 1.5},
    },
    {
      ...fill,
      id: 'building',
      'source-layer': 'building',
      minzoom: 15.5,
      paint: {'fill-color': colors.building},
    },
  ];
}

function createRoadLayers(colors: MapColors): LayerSpecification[] {
  return ROAD_LEVELS.map(({color, classes, minzoom, widths: [far, middle, near]}) => ({
    id: `road-${classes[0]}`,
    type: 'line',
    source: SOURCE,
    'source-layer': 'transportation',
    minzoom,
    filter: matchClass(classes),
    layout: {'line-cap': 'round', 'line-join': 'round'},
    paint: {
      'line-color': colors[color],
      'line-width': ['interpolate', ['exponential', 1.5], ['zoom'], 10, far, 14, middle, 18, near],
    },
  }));
}

function createLabelLayers(colors: MapColors, fontName: string): LayerSpecification[] {
  const label = {
    type: 'symbol',
    source: SOURCE,
    paint: {'text-color': colors.label, 'text-halo-color': colors.land, 'text-halo-width': 1.2},
  } as const;
  const text = {'text-field': '{name}', 'text-font': [fontName]};
  return [
    {
      ...label,
      id: 'street-name',
      'source-layer': 'transportation_name',
      minzoom: 13.5,
      layout: {
        ...text,
        'text-size': 10,
        'text-padding': 14,
        'symbol-placement': 'line',
        'symbol-spacing': 420,
      },
    },
    {
      ...label,
      id: 'place-name',
      'source-layer': 'place',
      maxzoom: 13.5,
      filter: matchClass(['city', 'town', 'village', 'suburb']),
      layout: {...text, 'text-size': 12, 'text-padding': 16},
    },
  ];
}
