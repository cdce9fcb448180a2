import {createContext, useContext} from 'react';

import type {Platform} from '../../platform/platform';

type MapPlatform = Pick<Platform, 'MapView' | 'mapTileSource' | 'network'>;

export const MapPlatformContext = createContext<MapPlatform | null>(null);

export function useMapPlatform(): MapPlatform {
  const mapPlatform = useContext(MapPlatformContext);
  if (!mapPlatform) {
    throw new Error('useMapPlatform requires a MapPlatformContext provider');
  }
  return mapPlatform;
}
