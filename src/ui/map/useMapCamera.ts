import {
  createFitCamera,
  createFollowCamera,
  type Padding,
  type Size,
} from '@dashcam/core/design/viewport';
import {getBounds} from '@dashcam/core/tracks/mapProjection';
import type {LiveRoute, Route} from '@dashcam/core/tracks/route';
import type {Coordinates} from '@dashcam/core/tracks/trackPoint';
import {useMemo} from 'react';

import type {MapCamera} from '../../platform/mapView';

export interface MapCameraProps {
  /** `follow` keeps `marker` in the middle; `fit` shows all of `routes`. */
  camera: 'follow' | 'fit';
  routes?: readonly Route[];
  liveRoute?: LiveRoute;
  /** The current position or the time cursor. */
  marker?: Coordinates | null;
  /** The zoom level while following. */
  zoom?: number;
  padding?: Padding;
}

/**
 * Keeps its identity until the view has to move, so that a render never undoes the user's pan.
 * Each mode falls back to the other when it has nothing to show; `null` when neither has.
 */
export function useMapCamera(
  {camera: mode, routes, liveRoute, marker, zoom: followZoom = 15, padding = {}}: MapCameraProps,
  size: Size | null,
): MapCamera | null {
  const bounds = useMemo(() => getBounds(routes?.flat() ?? []), [routes]);
  const target = marker ?? liveRoute?.recent.at(-1);

  let camera: MapCamera | undefined;
  if (size && bounds && (mode === 'fit' || !target)) {
    camera = createFitCamera(bounds, size, padding);
  } else if (size && target) {
    camera = createFollowCamera(target, followZoom, padding);
  }

  const {latitude, longitude} = camera?.center ?? {};
  const zoom = camera?.zoom;
  return useMemo(
    () =>
      latitude === undefined || longitude === undefined || zoom === undefined
        ? null
        : {center: {latitude, longitude}, zoom},
    [latitude, longitude, zoom],
  );
}
