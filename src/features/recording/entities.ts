import type {CameraRole} from '@dashcam/core/cameraRole';
import type {VehicleType} from '@dashcam/core/vehicleType';

/** `paused` means that the app is in the background: the route is logged, but no video. */
type TripState = 'recording' | 'paused' | 'ended';

export interface TripTotals {
  distanceM: number;
  maxSpeedMps: number;
  elevationGainM: number;
}

/** Timestamps are epoch milliseconds. The totals are current as of the trip's last chunk. */
export interface Trip extends TripTotals {
  id: string;
  /** `null` for a guest's trip. */
  accountId: string | null;
  vehicleType: VehicleType;
  state: TripState;
  startedAt: number;
  endedAt: number | null;
  /** IANA name. */
  timeZone: string;
  /** The zone's offset at `startedAt`, which stays right when the zone's rules change. */
  utcOffsetMinutes: number;
}

/** About a minute of a trip's route. It never changes once stored. */
export interface TrackChunk {
  tripId: string;
  /** Starts at 0 and has no gaps. */
  sequenceNumber: number;
  /** Timestamps of the first and last point. */
  fromTimestamp: number;
  toTimestamp: number;
  pointCount: number;
  /** From `encodeTrackChunk`. */
  data: Uint8Array;
}

/**
 * - `prepared`: the row exists and its recorder has not started.
 * - `writing`: the recorder is running; `durationS` and `sizeBytes` are still 0.
 * - `complete`: the file is closed and playable.
 * - `damaged`: the file is missing or unplayable.
 * - `overwritten`: loop storage deleted the file.
 * - `deleted`: the user deleted the file.
 */
type SegmentState = 'prepared' | 'writing' | 'complete' | 'damaged' | 'overwritten' | 'deleted';

export interface VideoSegment {
  id: string;
  tripId: string;
  camera: CameraRole;
  state: SegmentState;
  startedAt: number;
  durationS: number;
  /** A `FileSystem` path, or `null` when this phone has no file. */
  localPath: string | null;
  sizeBytes: number;
  hasAudio: boolean;
  isProtected: boolean;
}

/** A frame of the road camera. The position is `null` when there was no fix. */
export interface DayPhoto {
  id: string;
  tripId: string;
  timestamp: number;
  latitude: number | null;
  longitude: number | null;
  /** A `FileSystem` path, or `null` when this phone has no file. */
  localPath: string | null;
  sizeBytes: number;
}

/** A period of one trip, both ends included. */
export interface TripRange {
  tripId: string;
  fromTimestamp: number;
  toTimestamp: number;
}
