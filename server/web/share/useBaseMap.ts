import type {ColorScheme} from '@dashcam/core/design/colors';
import type {MapCamera} from '@dashcam/core/design/viewport';
import type {RefObject} from 'preact';
import {useEffect, useRef, useState} from 'preact/hooks';

import type {BaseMap} from './BaseMap';
import {usePage} from './pageContext';

interface BaseMapState {
  /** `null` until the map library has loaded, and for good when it cannot run. */
  baseMap: BaseMap | null;
  tileStatus: 'loading' | 'loaded' | 'unavailable';
  /** The map's camera, or `fitCamera` while there is no map. */
  camera: MapCamera | null;
  fitRoute: () => void;
}

/** Loads the map library once there is a route. The map follows `fitCamera` until a gesture. */
export function useBaseMap(
  containerRef: RefObject<HTMLElement | null>,
  fitCamera: MapCamera | null,
  colorScheme: ColorScheme,
): BaseMapState {
  const {map: source, messages} = usePage();
  const [baseMap, setBaseMap] = useState<BaseMap | null>(null);
  const [tileStatus, setTileStatus] = useState<BaseMapState['tileStatus']>('loading');
  const [mapCamera, setMapCamera] = useState<MapCamera | null>(null);
  const [isFitted, setIsFitted] = useState(true);
  const hasRequestedMap = useRef(false);

  useEffect(() => {
    if (fitCamera === null || hasRequestedMap.current) {
      return;
    }
    hasRequestedMap.current = true;
    const onError = (): void =>
      setTileStatus(status => (status === 'loaded' ? status : 'unavailable'));
    import('./BaseMap')
      .then(module =>
        setBaseMap(
          new module.BaseMap({
            container: containerRef.current as HTMLElement,
            source,
            label: messages.map,
            camera: fitCamera,
            colorScheme,
            onMove: setMapCamera,
            onGesture: () => setIsFitted(false),
            onTileLoad: () => setTileStatus('loaded'),
            onError,
          }),
        ),
      )
      .catch(onError);
  });

  useEffect(() => () => baseMap?.remove(), [baseMap]);
  useEffect(() => baseMap?.setColorScheme(colorScheme), [baseMap, colorScheme]);
  useEffect(() => {
    if (isFitted && fitCamera) {
      baseMap?.setCamera(fitCamera);
    }
  }, [baseMap, isFitted, fitCamera]);

  return {baseMap, tileStatus, camera: mapCamera ?? fitCamera, fitRoute: () => setIsFitted(true)};
}
