import type {ClipSpan, EventRecord} from '@dashcam/core/events/eventRecord';
import {getClipWindow} from '@dashcam/core/events/eventTrigger';

import type {TripRange} from '../recording/entities';

/** An event as lists show it, with the state of its files. Its `EventRecord` has the details. */
export interface TripEvent extends Pick<
  EventRecord,
  'id' | 'tripId' | 'kind' | 'timestamp' | 'timeZone' | 'latitude' | 'longitude' | 'peakG'
> {
  /** `null` for a guest's event. */
  accountId: string | null;
  /** The post-roll is still being recorded, or the final clip is being built. */
  isClipPending: boolean;
  /** `FileSystem` paths, or `null` when this phone has no such file. */
  clipPath: string | null;
  thumbnailPath: string | null;
  /** The server's time of receipt; `null` until the record has arrived. */
  receivedAt: number | null;
  expiresAt: number | null;
  hasCloudClip: boolean;
  /** It came from the cloud, not from this phone's sensors. */
  isRestored: boolean;
}

/** The part of its trip that an event's clip covers. */
export function getClipRange(record: EventRecord): TripRange {
  return {tripId: record.tripId, ...getClipWindow(record)};
}

/** Never empty: without a clip, one span of the period that a clip would cover. */
export function getClipSpans(record: EventRecord): ClipSpan[] {
  const {fromTimestamp, toTimestamp} = getClipWindow(record);
  return record.clipSpans?.length
    ? record.clipSpans
    : [{offsetS: 0, durationS: (toTimestamp - fromTimestamp) / 1000, timestamp: fromTimestamp}];
}
