import type {Coordinates} from '@dashcam/core/tracks/trackPoint';
import type {MapProps} from '@maplibre/maplibre-react-native';
import type {StyleProp, ViewStyle} from 'react-native';

export type MapStyle = Exclude<MapProps['mapStyle'], string>;

export type MapLayer = MapStyle['layers'][number];

/** A GeoJSON source and the layers that draw it. Only a source whose `data` changed is updated. */
export interface MapOverlay {
  id: string;
  data: GeoJSON.FeatureCollection;
  /** Each layer's `source` is the overlay's `id`. */
  layers: MapLayer[];
}

/** North is up. `zoom` is MapLibre's: the world is 512 × 2^zoom points wide. */
export interface MapCamera {
  center: Coordinates;
  zoom: number;
}

/** Where the base map comes from: vector tiles in the OpenMapTiles schema, and label fonts. */
export interface MapTileSource {
  tileJsonUrl: string;
  /** `null` draws labels with a font that the app has loaded. */
  glyphsUrl: string | null;
  fontName: string;
  attribution: string;
}

export interface MapViewProps {
  mapStyle: MapStyle;
  /** Drawn above the style's layers, in order. */
  overlays: MapOverlay[];
  /** The view moves when this value changes; between changes the user may pan an interactive map. */
  camera: MapCamera;
  /** 0 jumps to a new `camera`. */
  cameraAnimationMs: number;
  isInteractive: boolean;
  /** The base map's tiles have been drawn. Failed tiles report nothing, so callers use a timeout. */
  onLoad: () => void;
  onError: () => void;
  style?: StyleProp<ViewStyle>;
}
