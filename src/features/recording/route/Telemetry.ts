import type {LiveRoute} from '@dashcam/core/tracks/route';
import {RouteBuilder} from '@dashcam/core/tracks/RouteBuilder';
import type {TrackPoint} from '@dashcam/core/tracks/trackPoint';
import {action, makeObservable, observableRef} from 'mobx';

import type {Clock} from '../../../platform/clock';
import type {Unsubscribe} from '../../../platform/subscription';
import type {TripTotals} from '../entities';

const MAX_LIVE_VERTEX_COUNT = 500;
const SIGNAL_TIMEOUT_MS = 6_000;
/** GPS altitude is too noisy for a difference between consecutive fixes. */
const VERTICAL_SPEED_WINDOW_MS = 5_000;
/** A lower speed, and the course reported with it, is noise. */
const MIN_MOVING_SPEED_MPS = 0.7;

/** What the Dashboard shows. A measurement is `null` when it is unknown or out of date. */
export interface Readings extends TripTotals {
  hasSignal: boolean;
  speedMps: number | null;
  altitudeM: number | null;
  /** The last course at which the vehicle moved. */
  headingDeg: number | null;
  verticalSpeedMps: number | null;
  heightAboveStartM: number | null;
}

const NO_SIGNAL_READINGS = {
  hasSignal: false,
  speedMps: null,
  altitudeM: null,
  headingDeg: null,
  verticalSpeedMps: null,
  heightAboveStartM: null,
} as const;

/** A running trip's live figures and route. Each point takes bounded time and memory. */
export class Telemetry {
  latestPoint: TrackPoint | null = null;
  readings: Readings = {...NO_SIGNAL_READINGS, distanceM: 0, maxSpeedMps: 0, elevationGainM: 0};
  liveRoute: LiveRoute = {settled: [], recent: []};
  private readonly routeBuilder = new RouteBuilder(MAX_LIVE_VERTEX_COUNT);
  private recentAltitudes: {timestamp: number; altitudeM: number}[] = [];
  private startAltitudeM: number | null = null;
  private hasMoved = false;
  private cancelSignalTimer: Unsubscribe | null = null;

  constructor(private readonly clock: Pick<Clock, 'setTimeout'>) {
    makeObservable<this, 'clearSignal'>(this, {
      latestPoint: observableRef,
      readings: observableRef,
      liveRoute: observableRef,
      addPoint: action,
      clearSignal: action,
    });
  }

  addPoint(point: TrackPoint): void {
    this.routeBuilder.addPoint(point);
    const {altitudeM} = point;
    const {distanceM, maxSpeedMps, elevationGainM} = this.routeBuilder.getStatistics();
    const speedMps = this.routeBuilder.getCurrentSpeedMps();
    const isMoving = (speedMps ?? 0) >= MIN_MOVING_SPEED_MPS;
    // The first fixes have the worst altitude, so the start follows them until the vehicle moves.
    if (!this.hasMoved || this.startAltitudeM === null) {
      this.startAltitudeM = altitudeM;
    }
    this.hasMoved ||= isMoving;
    this.readings = {
      hasSignal: true,
      distanceM,
      maxSpeedMps,
      elevationGainM,
      speedMps,
      altitudeM,
      headingDeg: (isMoving ? point.headingDeg : null) ?? this.readings.headingDeg,
      verticalSpeedMps: this.measureVerticalSpeedMps(point),
      heightAboveStartM: altitudeM === null ? null : altitudeM - (this.startAltitudeM ?? altitudeM),
    };
    this.latestPoint = point;
    this.liveRoute = this.routeBuilder.getLiveRoute();
    this.cancelSignalTimer?.();
    this.cancelSignalTimer = this.clock.setTimeout(() => this.clearSignal(), SIGNAL_TIMEOUT_MS);
  }

  /** Keeps the last readings, which the Dashboard shows while the trip is saved. */
  stop(): void {
    this.cancelSignalTimer?.();
  }

  private clearSignal(): void {
    this.readings = {...this.readings, ...NO_SIGNAL_READINGS};
  }

  private measureVerticalSpeedMps({timestamp, altitudeM}: TrackPoint): number | null {
    if (altitudeM === null) {
      return null;
    }
    this.recentAltitudes = this.recentAltitudes.filter(
      sample => timestamp - sample.timestamp <= VERTICAL_SPEED_WINDOW_MS,
    );
    const [oldest] = this.recentAltitudes;
    this.recentAltitudes.push({timestamp, altitudeM});
    return oldest ? (altitudeM - oldest.altitudeM) / ((timestamp - oldest.timestamp) / 1000) : null;
  }
}
