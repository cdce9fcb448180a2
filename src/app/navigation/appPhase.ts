import {reaction} from 'mobx';
import {useCallback, useSyncExternalStore} from 'react';

import type {Services} from '../createServices';
import {useServices} from '../servicesContext';

/** Decides the root screen. */
type AppPhase = 'onboarding' | 'idle' | 'recording';

function getAppPhase({recorder, settings}: Services): AppPhase {
  if (recorder.isTripActive) {
    return 'recording';
  }
  return settings.values.isOnboardingComplete ? 'idle' : 'onboarding';
}

/** The navigator that calls this is no MobX observer, so the hook subscribes by itself. */
function useAppPhase(): AppPhase {
  const services = useServices();
  const subscribe = useCallback(
    (onChange: () => void) => reaction(() => getAppPhase(services), onChange),
    [services],
  );
  return useSyncExternalStore(subscribe, () => getAppPhase(services));
}

export function useIsOnboarding(): boolean {
  return useAppPhase() === 'onboarding';
}

export function useIsIdle(): boolean {
  return useAppPhase() === 'idle';
}

export function useIsRecording(): boolean {
  return useAppPhase() === 'recording';
}
