import {getVertexAtTimestamp} from '@dashcam/core/tracks/interpolateRoute';
import type {RouteVertex} from '@dashcam/core/tracks/route';
import {makeAutoObservable, observableRef, runInAction} from 'mobx';

import type {TripHistory} from '../TripHistory';
import type {DayTrip} from './dayQueries';

interface CursorPosition {
  tripId: string;
  vertex: RouteVertex;
}

/** The moment of the day that the map, the profile and the video strips all point at. */
export class DayCursor {
  position: CursorPosition | null = null;
  /** Where the last drag on the profile ended, for a trip's videos to scroll to. */
  settledPosition: CursorPosition | null = null;

  constructor(private readonly history: Pick<TripHistory, 'readNearestPoint'>) {
    makeAutoObservable<this, 'history'>(this, {
      history: false,
      position: observableRef,
      settledPosition: observableRef,
    });
  }

  /** Follows a drag along the simplified route, without reading the database. */
  moveTo(position: CursorPosition): void {
    this.position = position;
  }

  /** Ends a tap or drag. */
  settle(): Promise<void> {
    this.settledPosition = this.position;
    return this.readRecordedPoint();
  }

  async selectTimestamp(trip: DayTrip, timestamp: number): Promise<void> {
    const vertex = getVertexAtTimestamp(trip.route, timestamp);
    this.position = vertex && {tripId: trip.tripId, vertex};
    await this.readRecordedPoint();
  }

  /** Replaces the interpolated values with recorded ones, unless the cursor moves meanwhile. */
  private async readRecordedPoint(): Promise<void> {
    const {position} = this;
    if (position === null) {
      return;
    }
    const {tripId, vertex} = position;
    const point = await this.history
      .readNearestPoint(tripId, vertex.timestamp)
      .catch((error: unknown) => {
        console.warn(`Reading a point of trip ${tripId} failed`, error);
        return null;
      });
    if (point !== null && this.position === position) {
      const speedMps = point.speedMps ?? vertex.speedMps;
      runInAction(() => (this.position = {tripId, vertex: {...vertex, ...point, speedMps}}));
    }
  }
}
