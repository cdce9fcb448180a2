import {createFitCamera} from '@dashcam/core/design/viewport';
import type {SharedTotals} from '@dashcam/core/links/sharedTrip';
import {getBounds} from '@dashcam/core/tracks/mapProjection';
import type {Coordinates} from '@dashcam/core/tracks/trackPoint';
import type {VNode} from 'preact';
import {useMemo, useRef} from 'preact/hooks';

import {Icon, type IconName} from './Icon';
import {usePage} from './pageContext';
import {RouteLayer} from './RouteLayer';
import {useBaseMap} from './useBaseMap';
import {useColorScheme} from './useColorScheme';
import {useElementBox} from './useElementBox';

interface RouteMapProps {
  totals: SharedTotals;
  marker: Coordinates | null;
}

/** The route on a dot grid, which the streets replace when their tiles arrive. */
export function RouteMap({totals, marker}: RouteMapProps): VNode {
  const {messages, map} = usePage();
  const colorScheme = useColorScheme();
  const frameRef = useRef<HTMLDivElement>(null);
  const containerRef = useRef<HTMLDivElement>(null);
  const box = useElementBox(frameRef);
  const bounds = useMemo(() => getBounds(totals.routes.flat()), [totals]);
  const fitCamera = useMemo(
    () => bounds && box && createFitCamera(bounds, box, box.padding),
    [bounds, box],
  );
  const {baseMap, tileStatus, camera, fitRoute} = useBaseMap(containerRef, fitCamera, colorScheme);

  const renderButton = (icon: IconName, label: string, onClick: () => void): VNode => (
    <button aria-label={label} title={label} onClick={onClick}>
      <Icon name={icon} />
    </button>
  );

  return (
    <div ref={frameRef} class="map" data-tiles={tileStatus}>
      <div class="base-map">
        <div ref={containerRef} />
      </div>
      {bounds && box && camera && (
        <RouteLayer
          totals={totals}
          marker={marker}
          camera={camera}
          size={box}
          colorScheme={colorScheme}
        />
      )}
      {baseMap && box && (
        <div class="map-buttons">
          {renderButton('plus', messages.zoomIn, () => baseMap.changeZoom(1, box.padding))}
          {renderButton('minus', messages.zoomOut, () => baseMap.changeZoom(-1, box.padding))}
          {renderButton('frame', messages.fitRoute, fitRoute)}
        </div>
      )}
      {tileStatus !== 'loading' && (
        <p class="attribution">
          {tileStatus === 'loaded' ? map.attribution : messages.mapUnavailable}
        </p>
      )}
    </div>
  );
}
