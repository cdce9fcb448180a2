import {BOLT_IMAGE_NAME} from '@dashcam/core/design/mapMarks';
import {
  Camera,
  GeoJSONSource,
  Images,
  Layer,
  type LngLat,
  Map,
} from '@maplibre/maplibre-react-native';
import {memo, type ReactElement, useState} from 'react';

import boltImage from '../../../assets/images/mapBolt.png';
import type {MapOverlay, MapViewProps} from '../../platform/mapView';

const IMAGES = {[BOLT_IMAGE_NAME]: boltImage};

/** Memoized because every render of a source serializes its `data`. */
const Overlay = memo(function Overlay({id, data, layers}: MapOverlay) {
  return (
    <GeoJSONSource id={id} data={data}>
      {layers.map(layer => (
        <Layer key={layer.id} {...layer} />
      ))}
    </GeoJSONSource>
  );
});

export function NativeMapView({
  mapStyle,
  overlays,
  camera,
  cameraAnimationMs,
  isInteractive,
  onLoad,
  onError,
  style,
}: MapViewProps): ReactElement {
  const center: LngLat = [camera.center.longitude, camera.center.latitude];
  const [initialViewState] = useState({center, zoom: camera.zoom});
  return (
    <Map
      mapStyle={mapStyle}
      style={style}
      // Android's default SurfaceView ignores rounded corners and the stacking order.
      androidView="texture"
      dragPan={isInteractive}
      touchZoom={isInteractive}
      doubleTapZoom={isInteractive}
      doubleTapHoldZoom={isInteractive}
      touchRotate={false}
      touchPitch={false}
      compass={false}
      logo={false}
      // The caller shows `MapTileSource.attribution`.
      attribution={false}
      onDidFinishLoadingMap={() => onLoad()}
      onDidFailLoadingMap={() => onError()}
    >
      <Camera
        initialViewState={initialViewState}
        center={center}
        zoom={camera.zoom}
        duration={cameraAnimationMs}
        easing={cameraAnimationMs > 0 ? 'linear' : undefined}
      />
      <Images images={IMAGES} />
      {overlays.map(overlay => (
        <Overlay key={overlay.id} {...overlay} />
      ))}
    </Map>
  );
}
