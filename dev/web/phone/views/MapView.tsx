import 'maplibre-gl/dist/maplibre-gl.css';

import {BOLT_IMAGE_NAME} from '@dashcam/core/design/mapMarks';
import {Map as MapLibreMap, setWorkerUrl, type StyleSpecification} from 'maplibre-gl';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?worker&url';
import {observer} from 'mobx-react-lite';
import {
  type ComponentType,
  type ReactElement,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import {View} from 'react-native';

import boltImageUrl from '../../../../assets/images/mapBolt.png';
import type {MapViewProps} from '../../../../src/platform/mapView';
import type {ClockDriver} from '../ClockDriver';
import {applyOverlays, type AppliedOverlays} from './mapOverlays';

setWorkerUrl(workerUrl);

const boltImage = new Image();
boltImage.src = boltImageUrl;
await boltImage.decode();

const GESTURES = ['dragPan', 'scrollZoom', 'doubleClickZoom', 'touchZoomRotate'] as const;

/** While the observable `isBasemapAvailable` returns false, every request of the map fails. */
export function createMapView(
  clockDriver: ClockDriver,
  isBasemapAvailable: () => boolean,
): ComponentType<MapViewProps> {
  return observer(function MapView(props: MapViewProps): ReactElement {
    return <MapCanvas {...props} clockDriver={clockDriver} isAvailable={isBasemapAvailable()} />;
  });
}

interface MapCanvasProps extends MapViewProps {
  clockDriver: ClockDriver;
  isAvailable: boolean;
}

/** Not an `observer`: React 19.2 never updates the `useEffectEvent` of a memoized component. */
function MapCanvas({clockDriver, isAvailable, ...props}: MapCanvasProps): ReactElement {
  const {mapStyle, overlays, camera, cameraAnimationMs, isInteractive, style} = props;
  const {latitude, longitude} = camera.center;
  const containerRef = useRef<HTMLDivElement>(null);
  const [loaded, setLoaded] = useState<{map: MapLibreMap; applied: AppliedOverlays} | null>(null);

  const reportLoad = useEffectEvent(() => props.onLoad());
  const reportError = useEffectEvent(() => props.onError());
  const getCamera = useEffectEvent(() => ({
    center: {lat: latitude, lng: longitude},
    zoom: camera.zoom,
  }));
  const getAnimationMs = useEffectEvent(() => cameraAnimationMs);

  useEffect(() => {
    const container = containerRef.current;
    if (!container) {
      return undefined;
    }
    const map = new MapLibreMap({
      container,
      style: mapStyle as StyleSpecification,
      ...getCamera(),
      attributionControl: false,
      dragRotate: false,
      keyboard: false,
      trackResize: false,
      fadeDuration: 0,
      transformRequest: url => ({url: isAvailable ? url : `${url}.unavailable`}),
    });
    let hasFailed = false;
    // The screenshot tool waits for `aria-busy` to clear.
    map.on('render', () =>
      container.setAttribute('aria-busy', String(!map.loaded() || map.isMoving())),
    );
    map.on('idle', () => container.setAttribute('aria-busy', 'false'));
    map.on('moveend', () => (container.dataset.longitude = map.getCenter().lng.toFixed(5)));
    map.on('style.load', () => {
      map.addImage(BOLT_IMAGE_NAME, boltImage);
      setLoaded({map, applied: new Map()});
    });
    map.on('load', () => hasFailed || reportLoad());
    map.on('error', ({error}) => {
      console.warn(error.message);
      hasFailed = true;
      container.setAttribute('aria-busy', 'false');
      reportError();
    });
    container.setAttribute('aria-busy', 'true');
    map.getCanvas().tabIndex = -1;
    // The map's own tracking is throttled, and a resize cancels a camera move.
    const resizeObserver = new ResizeObserver(
      () => container.clientWidth > 0 && map.resize().jumpTo(getCamera()),
    );
    resizeObserver.observe(container);
    return () => {
      resizeObserver.disconnect();
      setLoaded(null);
      map.remove();
    };
  }, [mapStyle, isAvailable]);

  useEffect(() => {
    return clockDriver.scheduleDrawing(() => {
      // A map that has been removed has no style.
      if (loaded?.map.style) {
        applyOverlays(loaded.map, loaded.applied, overlays);
      }
    });
  }, [clockDriver, loaded, overlays]);

  useEffect(() => {
    const options = {
      ...getCamera(),
      duration: getAnimationMs(),
      easing: (progress: number) => progress,
    };
    return clockDriver.scheduleDrawing(() => loaded?.map.style && loaded.map.easeTo(options));
  }, [clockDriver, loaded, latitude, longitude, camera.zoom]);

  useEffect(() => {
    GESTURES.forEach(gesture => loaded?.map[gesture][isInteractive ? 'enable' : 'disable']());
  }, [loaded, isInteractive]);

  return (
    <View style={style} pointerEvents={isInteractive ? 'auto' : 'none'}>
      <div ref={containerRef} className="fill" data-testid="map" />
    </View>
  );
}
