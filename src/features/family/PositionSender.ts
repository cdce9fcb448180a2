import {familyEndpoints} from '@dashcam/core/api/familyEndpoints';
import type {TrackPoint} from '@dashcam/core/tracks/trackPoint';

import type {Trip} from '../recording/entities';
import type {TripRecorder} from '../recording/TripRecorder';
import type {ApiClient} from '../sync/ApiClient';
import {REQUEST_TIMEOUT_MS} from './familyDependencies';
import type {ViewerStore} from './ViewerStore';

const SEND_INTERVAL_MS = 15_000;

interface PositionSenderDependencies {
  api: ApiClient;
  viewers: ViewerStore;
  recorder: Pick<TripRecorder, 'getTimestamp'>;
}

interface LiveTrip {
  trip: Trip;
  latestPoint: TrackPoint;
  /** The timestamp from which a point is sent. */
  dueTimestamp: number;
  isRequestPending: boolean;
  hasSentPosition: boolean;
}

/**
 * Sends the trip's position to its viewers. Points drive it, because timers stop in Android's
 * background. It bypasses the upload queue and never retries: the next point replaces a lost one.
 */
export class PositionSender {
  private liveTrip: LiveTrip | null = null;

  constructor(private readonly dependencies: PositionSenderDependencies) {}

  /** Returns at once, so that recording never waits for the network. */
  handlePoint(trip: Trip, point: TrackPoint): void {
    if (this.liveTrip?.trip.id !== trip.id) {
      const initialState = {dueTimestamp: 0, isRequestPending: false, hasSentPosition: false};
      this.liveTrip = {trip, latestPoint: point, ...initialState};
    }
    this.liveTrip.latestPoint = point;
    if (!this.liveTrip.isRequestPending) {
      void this.sendDuePoints(this.liveTrip);
    }
  }

  /** If this request is lost, the route backup tells the server that the trip has ended. */
  handleTripEnd(): void {
    const {api, viewers} = this.dependencies;
    if (this.liveTrip?.hasSentPosition) {
      const body = {tripId: this.liveTrip.trip.id, timestamp: viewers.getServerTimestamp()};
      api.callEndpoint(familyEndpoints.endLiveTrip, {body}).catch(() => undefined);
    }
    this.liveTrip = null;
  }

  /** It loops because a batch of fixes makes a newer point due while the first is being sent. */
  private async sendDuePoints(liveTrip: LiveTrip): Promise<void> {
    const {viewers} = this.dependencies;
    liveTrip.isRequestPending = true;
    while (this.isSharing(liveTrip) && liveTrip.latestPoint.timestamp >= liveTrip.dueTimestamp) {
      liveTrip.dueTimestamp = liveTrip.latestPoint.timestamp + SEND_INTERVAL_MS;
      if (viewers.activeViewers.length === 0) {
        await viewers.refreshViewersIfStale();
      }
      if (this.isSharing(liveTrip) && viewers.activeViewers.length > 0) {
        await this.sendLatestPoint(liveTrip);
      }
    }
    liveTrip.isRequestPending = false;
  }

  private isSharing(liveTrip: LiveTrip): boolean {
    return this.liveTrip === liveTrip && this.dependencies.viewers.isSharingTrip;
  }

  private sendLatestPoint(liveTrip: LiveTrip): Promise<void> {
    const {api, viewers, recorder} = this.dependencies;
    const {id: tripId, vehicleType} = liveTrip.trip;
    const {latitude, longitude, speedMps, timestamp} = liveTrip.latestPoint;
    const ageMs = Math.max(0, recorder.getTimestamp() - timestamp);
    const body = {
      tripId,
      timestamp: Math.round(viewers.getServerTimestamp() - ageMs),
      position: {latitude, longitude, speedMps, vehicleType},
    };
    liveTrip.hasSentPosition = true;
    return viewers.loadViewerList(() =>
      api.callEndpoint(familyEndpoints.updateLivePosition, {body, timeoutMs: REQUEST_TIMEOUT_MS}),
    );
  }
}
