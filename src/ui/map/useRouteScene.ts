import {createEndpointMarks, createEventMark, type MapMark} from '@dashcam/core/design/mapMarks';
import {createRouteLines, type RouteLines} from '@dashcam/core/design/routeLines';
import {getRouteStroke, type RouteStroke} from '@dashcam/core/design/routeOverlay';
import type {LiveRoute, Route} from '@dashcam/core/tracks/route';
import type {Coordinates} from '@dashcam/core/tracks/trackPoint';
import type {VehicleType} from '@dashcam/core/vehicleType';
import {useContext, useMemo} from 'react';

import {ColorSchemeContext} from '../theme/theme';

export interface RouteSceneProps {
  /** Finished trips. They are processed again whenever the array's identity changes. */
  routes?: readonly Route[];
  liveRoute?: LiveRoute;
  /** Sets the speed at which the route reaches its fastest colour. */
  vehicleType?: VehicleType;
  events?: readonly Coordinates[];
  /** A thumbnail: a thinner route, no labels and no endpoint marks. */
  isCompact?: boolean;
}

/** What the base map and the blank canvas both draw. A GPS fix changes only `recentLines`. */
export interface RouteScene {
  settledLines: RouteLines;
  recentLines: RouteLines;
  marks: readonly MapMark[];
  stroke: RouteStroke;
}

export function useRouteScene({
  routes,
  liveRoute,
  vehicleType = 'car',
  events,
  isCompact,
}: RouteSceneProps): RouteScene {
  const colorScheme = useContext(ColorSchemeContext);
  const {settled, recent} = liveRoute ?? {};
  const liveStart = settled?.[0] ?? recent?.[0];

  const settledLines = useMemo(
    () => createRouteLines([...(routes ?? []), settled ?? []], vehicleType),
    [routes, settled, vehicleType],
  );
  const recentLines = useMemo(
    () => createRouteLines([recent ?? []], vehicleType),
    [recent, vehicleType],
  );
  const marks = useMemo(() => {
    const eventMarks = (events ?? []).map(event => createEventMark(event, colorScheme));
    if (isCompact) {
      return eventMarks;
    }
    const endedRoutes = routes ?? [];
    const startedRoutes = liveStart ? [...endedRoutes, [liveStart]] : endedRoutes;
    return [...createEndpointMarks(startedRoutes, endedRoutes, colorScheme), ...eventMarks];
  }, [colorScheme, events, isCompact, liveStart, routes]);
  const stroke = useMemo(
    () => getRouteStroke(colorScheme, isCompact ? 3.5 : undefined),
    [colorScheme, isCompact],
  );

  return {settledLines, recentLines, marks, stroke};
}
