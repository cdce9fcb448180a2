import type {MediaKind} from '@dashcam/core/api/mediaEndpoints';
import type {CameraRole} from '@dashcam/core/cameraRole';
import type {ClipSpan, EventRecord} from '@dashcam/core/events/eventRecord';
import type {Route} from '@dashcam/core/tracks/route';
import type {TrackPoint} from '@dashcam/core/tracks/trackPoint';
import type {VehicleType} from '@dashcam/core/vehicleType';

import type {TripEvent} from '../events/tripEvent';
import type {Trip, VideoSegment} from '../recording/entities';

export type PlayerTarget = {segmentId: string} | {eventId: string};

/** Why there is no video. Each has a message under `player.problems`. */
export type AbsenceReason =
  'saving' | 'not_recorded' | 'not_uploaded' | 'overwritten' | 'deleted' | 'missing' | 'damaged';

/** Where a video may be found, in the order in which to try. */
export interface VideoLocation {
  /** The id of the segment or event. */
  mediaId: string;
  localPath: string | null;
  /** `null` when the cloud has no copy. */
  cloudKind: MediaKind | null;
  /** What to say when neither exists. */
  absenceReason: AbsenceReason;
}

export interface CameraVideo {
  location: VideoLocation;
  /** Maps a position in the video to the time of recording. Never empty. */
  spans: ClipSpan[];
}

interface ItemDetails {
  id: string;
  timeZone: string;
  vehicleType: VehicleType;
  /** From a little before the video to a little after it. */
  points: TrackPoint[];
  route: Route;
  events: TripEvent[];
  videos: {road: CameraVideo} & Partial<Record<CameraRole, CameraVideo>>;
  /** The full-quality recordings of both cameras. */
  segments: VideoSegment[];
}

export interface SegmentItem extends ItemDetails {
  kind: 'segment';
  trip: Trip;
  /** The trip's neighbouring road segments that can be played. */
  previousId: string | null;
  nextId: string | null;
}

export interface EventItem extends ItemDetails {
  kind: 'event';
  event: TripEvent;
  record: EventRecord;
}

/** What the Player shows: a minute of a trip, or an event's clip. */
export type PlayerItem = SegmentItem | EventItem;
