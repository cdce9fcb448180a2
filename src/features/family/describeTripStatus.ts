import type {LivePosition, TripStatus} from '@dashcam/core/api/familyEndpoints';
import type {Formatters} from '@dashcam/core/Formatters';
import type {TFunction} from 'i18next';

import {describePlace} from '../places/describePlace';
import type {Geocoder} from '../places/geocoder';

const MAX_LIVE_AGE_MS = 60_000;

export interface TripDescription {
  summary: string;
  /** `null` outside a trip. */
  position: LivePosition | null;
  isLive: boolean;
}

export function describeTripStatus(
  status: TripStatus,
  serverTimestamp: number,
  {t, formatters, geocoder}: {t: TFunction; formatters: Formatters; geocoder: Geocoder},
): TripDescription {
  if (!('timestamp' in status)) {
    return {summary: t(`family.status.${status.state}`), position: null, isLive: false};
  }
  const ageMs = serverTimestamp - status.timestamp;
  const age = formatters.formatDuration(Math.max(1, Math.floor(ageMs / 1000))).text;
  if (status.state !== 'active') {
    return {summary: t(`family.status.${status.state}`, {age}), position: null, isLive: false};
  }
  const {position} = status;
  return {
    summary: t('family.status.active', {place: describePlace(geocoder, position) ?? '', age}),
    position,
    isLive: ageMs <= MAX_LIVE_AGE_MS,
  };
}
