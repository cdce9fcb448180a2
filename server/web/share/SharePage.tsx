import {sumSharedTrips} from '@dashcam/core/links/sharedTrip';
import {getVertexAtTimestamp} from '@dashcam/core/tracks/interpolateRoute';
import {type ProfileCursor, selectProfileMetric} from '@dashcam/core/tracks/ProfileChartLayout';
import type {Route} from '@dashcam/core/tracks/route';
import type {VNode} from 'preact';
import {useMemo, useState} from 'preact/hooks';

import type {LinkState} from './LinkWatcher';
import {usePage} from './pageContext';
import {LinkNotes, PanelHeader, RoutePlaceholder, SpeedLegend, Totals} from './panelSections';
import {ProfileChart} from './ProfileChart';
import {RouteMap} from './RouteMap';

/** The cursor is kept as a time, so it stays where it is when new route arrives. */
function findCursor(routes: Route[], timestamp: number): ProfileCursor | null {
  const routeIndex = routes.findIndex(route => timestamp <= (route.at(-1)?.timestamp ?? 0));
  const vertex = getVertexAtTimestamp(routes[routeIndex] ?? [], timestamp);
  return vertex && {routeIndex, vertex};
}

export function SharePage({
  status,
  trips,
  hasFailed,
  onRetry,
}: LinkState & {onRetry: () => void}): VNode {
  const {messages} = usePage();
  const [cursorTimestamp, setCursorTimestamp] = useState<number | null>(null);
  const totals = useMemo(() => sumSharedTrips(trips ?? []), [trips]);
  const metric = selectProfileMetric(totals.routes);
  const cursor = cursorTimestamp === null ? null : findCursor(totals.routes, cursorTimestamp);
  const isLive = status.serverTimestamp < status.toTimestamp;

  return (
    <main class="share-page">
      <section class="panel">
        <PanelHeader status={status} isLive={isLive} />
        {trips?.length ? (
          <>
            <Totals totals={totals} />
            {metric && (
              <ProfileChart
                totals={totals}
                metric={metric}
                status={status}
                cursor={cursor}
                onMoveCursor={setCursorTimestamp}
              />
            )}
            <SpeedLegend />
          </>
        ) : (
          <RoutePlaceholder
            isLoaded={trips !== null}
            isLive={isLive}
            hasFailed={hasFailed}
            onRetry={onRetry}
          />
        )}
        {trips && hasFailed && (
          <p class="warning" role="status">
            {messages.stale}
          </p>
        )}
        <LinkNotes status={status} isLive={isLive} />
      </section>
      <RouteMap totals={totals} marker={cursor?.vertex ?? null} />
    </main>
  );
}
