import type {Feature} from 'geojson';

import type {Route} from '../tracks/route';
import type {Coordinates} from '../tracks/trackPoint';
import {COLORS, type ColorScheme, MAP_COLORS} from './colors';
import type {MapOverlay} from './mapOverlay';

/** A circle on the map, with an optional character or bolt in it. */
export interface MapMark extends Coordinates {
  radius: number;
  color: string;
  strokeWidth: number;
  strokeColor: string;
  text?: string;
  textColor?: string;
  hasBolt?: boolean;
  haloRadius?: number;
}

export const MARK_TEXT_SIZE = 15;
export const MARK_BOLT_SIZE = 15;
export const MARK_HALO_OPACITY = 0.2;

/** The name under which a map view registers `assets/images/mapBolt.png`, and that file's width. */
export const BOLT_IMAGE_NAME = 'bolt';
const BOLT_IMAGE_SIZE_PX = 45;

/** A ring at the start of each of `startedRoutes`, and a dot at the end of each of `endedRoutes`. */
export function createEndpointMarks(
  startedRoutes: readonly Route[],
  endedRoutes: readonly Route[],
  colorScheme: ColorScheme,
): MapMark[] {
  const {textPrimary} = COLORS[colorScheme];
  const {markOutline} = MAP_COLORS[colorScheme];
  const starts = startedRoutes.flatMap(route => route.slice(0, 1));
  const ends = endedRoutes.flatMap(route => route.slice(-1));
  return [
    ...starts.map(({latitude, longitude}) => ({
      latitude,
      longitude,
      radius: 4,
      color: markOutline,
      strokeWidth: 3,
      strokeColor: textPrimary,
    })),
    ...ends.map(({latitude, longitude}) => ({
      latitude,
      longitude,
      radius: 5,
      color: textPrimary,
      strokeWidth: 2,
      strokeColor: markOutline,
    })),
  ];
}

export function createEventMark(
  {latitude, longitude}: Coordinates,
  colorScheme: ColorScheme,
): MapMark {
  const {warningFill} = COLORS[colorScheme];
  const strokeColor = MAP_COLORS[colorScheme].markOutline;
  return {
    latitude,
    longitude,
    radius: 11,
    color: warningFill,
    strokeWidth: 2,
    strokeColor,
    hasBolt: true,
  };
}

export function createPositionMark(
  {latitude, longitude}: Coordinates,
  colorScheme: ColorScheme,
): MapMark {
  const {marker, onFill} = COLORS[colorScheme];
  return {
    latitude,
    longitude,
    radius: 7,
    color: marker,
    strokeWidth: 3,
    strokeColor: onFill,
    textColor: onFill,
  };
}

export function createMarkOverlay(
  id: string,
  marks: readonly MapMark[],
  fontName: string,
): MapOverlay {
  const features = marks.map(({latitude, longitude, ...properties}): Feature => ({
    type: 'Feature',
    geometry: {type: 'Point', coordinates: [longitude, latitude]},
    properties,
  }));
  return {
    id,
    data: {type: 'FeatureCollection', features},
    layers: [
      {
        id: `${id}-halo`,
        type: 'circle',
        source: id,
        filter: ['has', 'haloRadius'],
        paint: {
          'circle-radius': ['get', 'haloRadius'],
          'circle-color': ['get', 'color'],
          'circle-opacity': MARK_HALO_OPACITY,
        },
      },
      {
        id: `${id}-circle`,
        type: 'circle',
        source: id,
        paint: {
          'circle-radius': ['get', 'radius'],
          'circle-color': ['get', 'color'],
          'circle-stroke-width': ['get', 'strokeWidth'],
          'circle-stroke-color': ['get', 'strokeColor'],
        },
      },
      {
        id: `${id}-bolt`,
        type: 'symbol',
        source: id,
        filter: ['has', 'hasBolt'],
        layout: {
          'icon-image': BOLT_IMAGE_NAME,
          'icon-size': MARK_BOLT_SIZE / BOLT_IMAGE_SIZE_PX,
          'icon-allow-overlap': true,
        },
      },
      {
        id: `${id}-text`,
        type: 'symbol',
        source: id,
        filter: ['has', 'text'],
        layout: {
          'text-field': ['get', 'text'],
          'text-font': [fontName],
          'text-size': MARK_TEXT_SIZE,
          'text-allow-overlap': true,
        },
        paint: {
          'text-color': ['get', 'textColor'],
          'text-halo-color': ['get', 'textColor'],
          'text-halo-width': 0.4,
        },
      },
    ],
  };
}
