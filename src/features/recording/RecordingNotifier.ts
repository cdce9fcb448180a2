import type {TrackPoint} from '@dashcam/core/tracks/trackPoint';

import type {Unsubscribe} from '../../platform/subscription';
import type {DayPhoto, TrackChunk, Trip, VideoSegment} from './entities';

/** Each notification's payload. Rows that a payload describes are already committed. */
export interface RecordingNotifications {
  tripStarted: {trip: Trip};
  /** Follows the trip's last chunk, segment and photo. `isRecovered`: ended at launch, after a kill. */
  tripEnded: {trip: Trip; isRecovered: boolean};
  /** Every fix, before the filter: on the trip's clock, in order, with altitude above sea level. */
  fixReceived: {trip: Trip; fix: TrackPoint};
  pointAccepted: {trip: Trip; point: TrackPoint};
  chunkSealed: {trip: Trip; chunk: TrackChunk};
  /** The segment's state is `complete` or `damaged`. */
  segmentFinished: {trip: Trip; segment: VideoSegment};
  photoSaved: {trip: Trip; photo: DayPhoto};
}

type NotificationName = keyof RecordingNotifications;

type Listener<Name extends NotificationName> = (
  payload: RecordingNotifications[Name],
) => void | Promise<void>;

/**
 * Tells other features what was recorded. Listeners are awaited, so that their writes finish before
 * the OS suspends the process: a listener may write rows, but must not wait for the network.
 */
export class RecordingNotifier {
  private readonly listeners: {[Name in NotificationName]: Set<Listener<Name>>} = {
    tripStarted: new Set(),
    tripEnded: new Set(),
    fixReceived: new Set(),
    pointAccepted: new Set(),
    chunkSealed: new Set(),
    segmentFinished: new Set(),
    photoSaved: new Set(),
  };

  subscribe<Name extends NotificationName>(name: Name, listener: Listener<Name>): Unsubscribe {
    this.listeners[name].add(listener);
    return () => {
      this.listeners[name].delete(listener);
    };
  }

  /** Never rejects: a listener's failure is logged and does not stop the others. */
  async notifyListeners<Name extends NotificationName>(
    name: Name,
    payload: RecordingNotifications[Name],
  ): Promise<void> {
    for (const listener of [...this.listeners[name]]) {
      try {
        await listener(payload);
      } catch (error) {
        console.warn(`A ${name} listener failed`, error);
      }
    }
  }
}
