import type {Route} from '@dashcam/core/tracks/route';
import {RouteBuilder} from '@dashcam/core/tracks/RouteBuilder';
import type {TrackPoint} from '@dashcam/core/tracks/trackPoint';
import type {TrackStatistics} from '@dashcam/core/tracks/trackStatistics';

import type {LocalDay} from './localDays';

/** The part of one trip that falls on one day. */
export interface TripDaySummary extends LocalDay, TrackStatistics {
  route: Route;
}

/** Splits one trip's points at midnight and summarizes each day's. */
export class TripDayBuilder {
  /** Where to resume reading the trip's chunks. */
  nextSequenceNumber = 0;
  private readonly routeBuilders: RouteBuilder[] = [];
  private lastPoint: TrackPoint | null = null;

  /** Skips points that were already added. `days` may have grown since the last call. */
  addPoints(points: readonly TrackPoint[], days: readonly LocalDay[]): void {
    for (const point of points) {
      if (point.timestamp > (this.lastPoint?.timestamp ?? -Infinity)) {
        const dayIndex = days.findIndex(day => point.timestamp < day.dayEndedAt);
        this.getRouteBuilder(dayIndex === -1 ? days.length - 1 : dayIndex).addPoint(point);
        this.lastPoint = point;
      }
    }
  }

  getSummaries(days: readonly LocalDay[]): TripDaySummary[] {
    return days.map((day, dayIndex) => {
      const builder = this.routeBuilders[dayIndex] ?? new RouteBuilder();
      return {...day, ...builder.getStatistics(), route: builder.getRoute()};
    });
  }

  private getRouteBuilder(dayIndex: number): RouteBuilder {
    let builder = this.routeBuilders[dayIndex];
    if (builder === undefined) {
      builder = this.routeBuilders[dayIndex] = new RouteBuilder();
      // A day starts where the previous one ended, so that the step across midnight counts.
      if (this.lastPoint !== null) {
        builder.addPoint(this.lastPoint);
      }
    }
    return builder;
  }
}
