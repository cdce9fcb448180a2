import type {AddLayerObject, GeoJSONSource, Map as MapLibreMap} from 'maplibre-gl';

import type {MapOverlay} from '../../../../src/platform/mapView';

/** The overlays that a map currently draws, by id. */
export type AppliedOverlays = Map<string, MapOverlay>;

/** Brings `map` and `applied` in line with `overlays`, uploading only data that changed. */
export function applyOverlays(
  map: MapLibreMap,
  applied: AppliedOverlays,
  overlays: MapOverlay[],
): void {
  const previousLayers = [...applied.values()].flatMap(({layers}) => layers);
  const nextLayers = overlays.flatMap(({layers}) => layers);
  const haveLayersChanged = JSON.stringify(previousLayers) !== JSON.stringify(nextLayers);
  if (haveLayersChanged) {
    previousLayers.forEach(({id}) => map.removeLayer(id));
  }
  for (const id of applied.keys()) {
    if (!overlays.some(overlay => overlay.id === id)) {
      map.removeSource(id);
    }
  }
  for (const {id, data} of overlays) {
    const previous = applied.get(id);
    if (!previous) {
      map.addSource(id, {type: 'geojson', data});
    } else if (previous.data !== data) {
      void map.getSource<GeoJSONSource>(id)?.setData(data);
    }
  }
  if (haveLayersChanged) {
    nextLayers.forEach(layer => map.addLayer(layer as AddLayerObject));
  }
  applied.clear();
  overlays.forEach(overlay => applied.set(overlay.id, overlay));
}
