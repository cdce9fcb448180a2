import {normalizeFix} from '@dashcam/core/tracks/normalizeFix';
import {TrackFilter} from '@dashcam/core/tracks/TrackFilter';
import type {TrackPoint} from '@dashcam/core/tracks/trackPoint';
import {makeObservable, observable, runInAction} from 'mobx';

import {logFailure} from '../../../concurrency/logFailure';
import {SerialQueue} from '../../../concurrency/SerialQueue';
import type {LocationFix} from '../../../platform/location';
import type {TouchLock} from '../TouchLock';
import type {TripClock} from '../TripClock';
import type {BackgroundGapMeter} from './BackgroundGapMeter';
import {convertAltitude} from './convertAltitude';
import type {Telemetry} from './Telemetry';
import {TrackWriter, type TrackWriterDependencies} from './TrackWriter';

interface RouteLoggerDependencies extends TrackWriterDependencies {
  gapMeter: BackgroundGapMeter;
  telemetry: Telemetry;
  touchLock: TouchLock;
  tripClock: TripClock;
}

/** The pipeline from raw fixes to the stored route: convert, filter, show, store, notify. */
export class RouteLogger {
  /** True while points exist only in memory, because the database rejects writes. */
  hasUnsavedPoints = false;
  private readonly filter: TrackFilter;
  private readonly writer: TrackWriter;
  private readonly queue = new SerialQueue();
  private isClosed = false;

  constructor(private readonly dependencies: RouteLoggerDependencies) {
    const {vehicleType, startedAt} = dependencies.getTrip();
    this.filter = new TrackFilter(vehicleType, startedAt);
    this.writer = new TrackWriter(dependencies);
    makeObservable(this, {hasUnsavedPoints: observable});
  }

  /** Never rejects. */
  async handleFixes(fixes: readonly LocationFix[]): Promise<void> {
    if (this.isClosed) {
      return;
    }
    const processing = this.queue.enqueueOperation(async () => {
      for (const fix of this.convertFixes(fixes)) {
        await this.processFix(fix);
      }
    });
    await logFailure('Processing fixes', processing);
  }

  /** Retries failed writes and seals an overdue chunk, for times when no fix arrives. */
  flushPoints(): Promise<void> {
    return this.queue.enqueueOperation(() => this.writePoints());
  }

  /** Ignores further fixes, and resolves when those already received are processed. */
  async close(): Promise<void> {
    this.isClosed = true;
    await this.flushPoints();
  }

  /** Moves every point into a chunk. Rejects when the database does, and may be called again. */
  sealRoute(): Promise<void> {
    return this.queue.enqueueOperation(async () => {
      await this.writer.writePoints();
      await this.writer.sealTail();
    });
  }

  /** Returns the valid fixes in order, on the trip's clock and with altitude above sea level. */
  private convertFixes(fixes: readonly LocationFix[]): TrackPoint[] {
    const {tripClock} = this.dependencies;
    const convertedFixes: TrackPoint[] = [];
    for (const fix of fixes) {
      const point = normalizeFix(fix, tripClock.getTimestamp());
      if (point) {
        convertedFixes.push({
          ...point,
          timestamp: tripClock.convertFixTimestamp(point.timestamp),
          altitudeM: convertAltitude({...point, altitudeDatum: fix.altitudeDatum}),
        });
      }
    }
    return convertedFixes.sort((first, second) => first.timestamp - second.timestamp);
  }

  private async processFix(fix: TrackPoint): Promise<void> {
    const {gapMeter, notifier, telemetry, touchLock, tripClock, getTrip} = this.dependencies;
    gapMeter.addFix(fix.timestamp);
    const {points} = this.filter.processFix(fix, tripClock.getTimestamp());
    for (const point of points) {
      telemetry.addPoint(point);
      if (telemetry.readings.speedMps !== null) {
        touchLock.updateSpeed(telemetry.readings.speedMps, point.timestamp);
      }
      this.writer.addPoint(point);
      await this.writePoints();
      await notifier.notifyListeners('pointAccepted', {trip: getTrip(), point});
    }
    await notifier.notifyListeners('fixReceived', {trip: getTrip(), fix});
  }

  private async writePoints(): Promise<void> {
    let hasFailed = false;
    try {
      await this.writer.writePoints();
    } catch (error) {
      hasFailed = true;
      if (!this.hasUnsavedPoints) {
        console.warn('Points are kept in memory until the database accepts writes', error);
      }
    }
    runInAction(() => {
      this.hasUnsavedPoints = hasFailed;
    });
  }
}
