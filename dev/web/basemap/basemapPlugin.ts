import {GeoJSONVT} from '@maplibre/geojson-vt';
import {fromGeojsonVt} from '@maplibre/vt-pbf';
import type {Connect, Plugin} from 'vite';

import {readFixtureLayers} from './fixtureLayers';

const MAX_ZOOM = 13;
const TILE_PATH = /^\/(\d+)\/(\d+)\/(\d+)\.pbf$/;

/** Serves `/basemap/tiles.json` and its tiles, in the schema that the app's map style expects. */
export function createBasemapPlugin(): Plugin {
  let indexes: [layerName: string, index: GeoJSONVT][] | undefined;

  const encodeTile = (z: number, x: number, y: number): Uint8Array => {
    indexes ??= [...readFixtureLayers()].map(([layerName, features]) => [
      layerName,
      new GeoJSONVT({type: 'FeatureCollection', features}, {maxZoom: MAX_ZOOM, indexMaxZoom: 0}),
    ]);
    const layers = indexes.map(
      ([layerName, index]) => [layerName, index.getTile(z, x, y) ?? {features: []}] as const,
    );
    return fromGeojsonVt(Object.fromEntries(layers), {version: 2, extent: 4096});
  };

  const handleRequest: Connect.SimpleHandleFunction = (request, response) => {
    const tilePath = TILE_PATH.exec(request.url ?? '');
    if (tilePath) {
      response.setHeader('cache-control', 'max-age=3600');
      response.end(encodeTile(Number(tilePath[1]), Number(tilePath[2]), Number(tilePath[3])));
    } else if (request.url === '/tiles.json') {
      const tiles = [`http://${request.headers.host}/basemap/{z}/{x}/{y}.pbf`];
      response.setHeader('content-type', 'application/json');
      response.end(JSON.stringify({tilejson: '3.0.0', tiles, minzoom: 0, maxzoom: MAX_ZOOM}));
    } else {
      response.writeHead(404).end();
    }
  };

  return {
    name: 'basemap',
    configureServer: server => void server.middlewares.use('/basemap', handleRequest),
    configurePreviewServer: server => void server.middlewares.use('/basemap', handleRequest),
  };
}
