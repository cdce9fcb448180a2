import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';

import {VectorTile} from '@mapbox/vector-tile';
import {PbfReader} from 'pbf';

type Properties = Record<string, string | number | boolean>;

/** Gives the OpenMapTiles layer and properties of a feature, or `null` to leave it out. */
type FeatureConverter = (properties: Properties) => [layerName: string, Properties] | null;

/** Chicago at zoom 13 in the Mapbox Streets schema (© OpenStreetMap contributors, ODbL). */
const FIXTURE_DIRECTORY = path.join(
  path.dirname(require.resolve('@mapbox/mvt-fixtures/package.json')),
  'real-world/chicago',
);

const ROAD_CLASSES: Record<string, string> = {
  motorway: 'motorway',
  motorway_link: 'motorway',
  trunk: 'trunk',
  primary: 'primary',
  secondary: 'secondary',
  tertiary: 'tertiary',
  link: 'tertiary',
  street: 'minor',
  street_limited: 'minor',
  service: 'service',
  pedestrian: 'path',
  track: 'track',
  major_rail: 'rail',
};

const CONVERTERS: Record<string, FeatureConverter> = {
  road: properties => {
    const roadClass = ROAD_CLASSES[String(properties.class)];
    return roadClass ? ['transportation', {class: roadClass}] : null;
  },
  road_label: properties => {
    const roadClass = ROAD_CLASSES[String(properties.class)];
    return roadClass ? ['transportation_name', {class: roadClass, ...getNames(properties)}] : null;
  },
  water: () => ['water', {class: 'lake'}],
  waterway: properties => ['waterway', {class: String(properties.class)}],
  landuse: properties => {
    if (properties.class === 'park') {
      return ['park', {class: 'park'}];
    }
    const isLandcover = ['grass', 'wood', 'sand'].includes(String(properties.class));
    return isLandcover ? ['landcover', {class: String(properties.class)}] : null;
  },
  building: () => ['building', {}],
  place_label: properties => ['place', {class: String(properties.type), ...getNames(properties)}],
};

/** The features of every fixture tile, by OpenMapTiles layer. */
export function readFixtureLayers(): Map<string, GeoJSON.Feature[]> {
  const layers = new Map<string, GeoJSON.Feature[]>();
  for (const fileName of readdirSync(FIXTURE_DIRECTORY)) {
    const [z = 0, x = 0, y = 0] = path.parse(fileName).name.split('-').map(Number);
    const tile = new VectorTile(
      new PbfReader(readFileSync(path.join(FIXTURE_DIRECTORY, fileName))),
    );
    for (const [sourceName, layer] of Object.entries(tile.layers)) {
      for (let index = 0; index < layer.length; index++) {
        const feature = layer.feature(index);
        const converted = CONVERTERS[sourceName]?.(feature.properties);
        if (converted) {
          const [layerName, properties] = converted;
          const features = layers.get(layerName) ?? [];
          features.push({
            type: 'Feature',
            geometry: feature.toGeoJSON(x, y, z).geometry,
            properties,
          });
          layers.set(layerName, features);
        }
      }
    }
  }
  return layers;
}

function getNames({name = ''}: Properties): Properties {
  return {name, 'name:latin': name};
}
