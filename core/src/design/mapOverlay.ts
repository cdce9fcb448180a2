import type {LayerSpecification} from '@maplibre/maplibre-gl-style-spec';
import type {FeatureCollection} from 'geojson';

/** A GeoJSON source and the layers that draw it. Only a source whose `data` changed is updated. */
export interface MapOverlay {
  id: string;
  data: FeatureCollection;
  /** Each layer's `source` is the overlay's `id`. */
  layers: LayerSpecification[];
}
