import type {MapTileSource} from '@dashcam/core/design/baseMapStyle';
import type {MapOverlay} from '@dashcam/core/design/mapOverlay';
import type {MapCamera} from '@dashcam/core/design/viewport';
import type {MapProps} from '@maplibre/maplibre-react-native';
import type {StyleProp, ViewStyle} from 'react-native';

type MapStyle = Exclude<MapProps['mapStyle'], string>;

export type {MapCamera, MapOverlay, MapTileSource};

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
