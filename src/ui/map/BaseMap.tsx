import {createBaseMapStyle} from '@dashcam/core/design/baseMapStyle';
import {createMarkOverlay, type MapMark} from '@dashcam/core/design/mapMarks';
import {createRouteOverlay} from '@dashcam/core/design/routeOverlay';
import {type ReactElement, useContext, useMemo} from 'react';
import {StyleSheet} from 'react-native';

import type {MapViewProps} from '../../platform/mapView';
import {ColorSchemeContext} from '../theme/theme';
import {useMapPlatform} from './mapPlatform';
import type {RouteScene} from './useRouteScene';

interface BaseMapProps extends Omit<MapViewProps, 'mapStyle' | 'overlays' | 'style'> {
  scene: RouteScene;
  positionMark: MapMark | null;
  hasLabels: boolean;
}

/** The platform's map with the scene as overlays, each rebuilt only when its own part changes. */
export function BaseMap({
  scene: {settledLines, recentLines, marks, stroke},
  positionMark,
  hasLabels,
  ...mapViewProps
}: BaseMapProps): ReactElement {
  const {MapView, mapTileSource} = useMapPlatform();
  const {fontName} = mapTileSource;
  const colorScheme = useContext(ColorSchemeContext);

  const mapStyle = useMemo(
    () => createBaseMapStyle(mapTileSource, colorScheme, {hasLabels}),
    [colorScheme, hasLabels, mapTileSource],
  );
  const overlays = [
    useMemo(() => createRouteOverlay('settled', settledLines, stroke), [settledLines, stroke]),
    useMemo(() => createRouteOverlay('recent', recentLines, stroke), [recentLines, stroke]),
    useMemo(() => createMarkOverlay('marks', marks, fontName), [fontName, marks]),
    useMemo(
      () => createMarkOverlay('position', positionMark ? [positionMark] : [], fontName),
      [fontName, positionMark],
    ),
  ];

  return (
    <MapView
      mapStyle={mapStyle}
      overlays={overlays}
      style={StyleSheet.absoluteFill}
      {...mapViewProps}
    />
  );
}
