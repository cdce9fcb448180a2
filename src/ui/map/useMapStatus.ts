import {useEffect, useState} from 'react';

import type {NetworkMonitor} from '../../platform/network';

type MapStatus = 'loading' | 'loaded' | 'unavailable';

const LOAD_TIMEOUT_MS = 20_000;
const RETRY_DELAY_MS = 60_000;

/**
 * Gives up on a base map that does not load, and tries again later or when the network returns.
 * Loading begins once there is a camera.
 */
export function useMapStatus(
  network: NetworkMonitor,
  hasCamera: boolean,
): [MapStatus, (status: MapStatus) => void] {
  const [status, setStatus] = useState<MapStatus>('loading');

  useEffect(() => {
    if (status === 'loading' && hasCamera) {
      const timer = setTimeout(() => setStatus('unavailable'), LOAD_TIMEOUT_MS);
      return () => clearTimeout(timer);
    }
    if (status === 'unavailable') {
      const timer = setTimeout(() => setStatus('loading'), RETRY_DELAY_MS);
      return () => clearTimeout(timer);
    }
  }, [hasCamera, status]);

  useEffect(
    () =>
      network.subscribe(connectionType => {
        if (connectionType !== 'offline') {
          setStatus(current => (current === 'unavailable' ? 'loading' : current));
        }
      }),
    [network],
  );

  return [status, setStatus];
}
