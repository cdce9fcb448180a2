import {getCalendars} from 'expo-localization';

import type {Clock} from '../platform/clock';

export const nativeClock: Clock = {
  getTimestamp: () => Date.now(),
  getMonotonicMs: () => performance.now(),
  // Hermes caches its own time zone, which goes stale when a trip crosses into another.
  getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',

  setTimeout(callback, delayMs) {
    const timerId = setTimeout(callback, delayMs);
    return () => clearTimeout(timerId);
  },
};
