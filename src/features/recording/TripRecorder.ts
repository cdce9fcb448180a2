import type {TrackPoint} from '@dashcam/core/tracks/trackPoint';
import {DateTime} from 'luxon';
import {computed, makeObservable, observable, observableRef, runInAction} from 'mobx';

import {logFailure} from '../../concurrency/logFailure';
import {SerialQueue} from '../../concurrency/SerialQueue';
import {withTimeout} from '../../concurrency/withTimeout';
import {ActiveTrip, type ActiveTripDependencies} from './ActiveTrip';
import type {Trip} from './entities';
import {TripClock} from './TripClock';
import {saveTrip} from './tripQueries';
import type {TripReportStore} from './TripReportStore';

const ORIENTATION_TIMEOUT_MS = 2_000;

interface TripRecorderDependencies extends ActiveTripDependencies {
  tripReports: TripReportStore;
  getAccountId: () => string | null;
}

/** Starts and stops trips. Other features read the running trip here. */
export class TripRecorder {
  activeTrip: ActiveTrip | null = null;
  isStopping = false;
  /** Starts and stops run one at a time, so a double tap makes one trip. */
  private readonly transitions = new SerialQueue();

  constructor(private readonly dependencies: TripRecorderDependencies) {
    makeObservable(this, {
      activeTrip: observableRef,
      isStopping: observable,
      isTripActive: computed,
    });
  }

  get isTripActive(): boolean {
    return this.activeTrip !== null;
  }

  get trip(): Trip | null {
    return this.activeTrip?.trip ?? null;
  }

  get latestPoint(): TrackPoint | null {
    return this.activeTrip?.telemetry.latestPoint ?? null;
  }

  /** The device supports dual camera and the user has Pro. */
  get isDualCameraOffered(): boolean {
    return this.dependencies.dualCamera.isOffered;
  }

  /** Dual camera is offered and its setting is on. */
  get isDualCameraEnabled(): boolean {
    return this.dependencies.dualCamera.isEnabled;
  }

  /** The time on the running trip's clock, which its points and segments share. */
  getTimestamp(): number {
    return (this.activeTrip?.tripClock ?? this.dependencies.clock).getTimestamp();
  }

  /** Rejects only when the trip's row cannot be written. Does nothing during a trip. */
  startTrip(): Promise<void> {
    return this.transitions.enqueueOperation(async () => {
      if (!this.activeTrip) {
        await this.beginTrip();
      }
    });
  }

  stopTrip(): Promise<void> {
    return this.transitions.enqueueOperation(async () => {
      if (this.activeTrip) {
        await this.endTrip(this.activeTrip);
      }
    });
  }

  /**
   * Postpones the rollover until `timestamp`, then closes the current files. Resolves when their
   * rows are final, or sooner when the trip stops. A later `timestamp` extends every caller's wait.
   */
  async finalizeSegmentsAt(timestamp: number): Promise<void> {
    await this.activeTrip?.video.controller.finalizeSegmentsAt(timestamp);
  }

  private async beginTrip(): Promise<void> {
    const {camera, clock, device, notifier, permissions, storage, tripReports} = this.dependencies;
    const [orientation] = await Promise.all([
      withTimeout(clock, camera.getOrientation(), ORIENTATION_TIMEOUT_MS, 'getOrientation').catch(
        () => 'up' as const,
      ),
      logFailure('Reading storage usage', storage.refreshUsage()),
      permissions.refreshStatuses(),
    ]);
    const tripClock = new TripClock(clock);
    const trip = this.createTrip(tripClock.getTimestamp());
    await this.insertTrip(trip);
    const activeTrip = new ActiveTrip(this.dependencies, trip, tripClock, orientation);
    runInAction(() => {
      this.activeTrip = activeTrip;
      tripReports.dismissReport();
    });
    device.playHaptic('start');
    await logFailure('Keeping the screen awake', device.setKeepAwake(true));
    await notifier.notifyListeners('tripStarted', {trip});
    await activeTrip.start();
  }

  private async endTrip(activeTrip: ActiveTrip): Promise<void> {
    const {device, notifier, touchLock, tripReports} = this.dependencies;
    runInAction(() => {
      this.isStopping = true;
    });
    device.playHaptic('stop');
    const report = await activeTrip.stop();
    await notifier.notifyListeners('tripEnded', {trip: report.trip, isRecovered: false});
    await logFailure('Letting the screen sleep', device.setKeepAwake(false));
    runInAction(() => {
      this.activeTrip = null;
      this.isStopping = false;
      touchLock.release();
      tripReports.showReport(report);
    });
  }

  /** Loop deletion can take long, so the start waits for it only when the disk has no room. */
  private async insertTrip(trip: Trip): Promise<void> {
    const {database, storage} = this.dependencies;
    try {
      await saveTrip(database, trip);
    } catch {
      await storage.reclaimSpace(null);
      await saveTrip(database, trip);
    }
  }

  private createTrip(startedAt: number): Trip {
    const {clock, device, settings, getAccountId} = this.dependencies;
    const timeZone = clock.getTimeZone();
    const localTime = DateTime.fromMillis(startedAt, {zone: timeZone});
    return {
      id: device.createUuid(),
      accountId: getAccountId(),
      vehicleType: settings.values.vehicleType,
      state: 'recording',
      startedAt,
      endedAt: null,
      timeZone,
      // A zone that `Intl` does not know by name still has the device's offset.
      utcOffsetMinutes: (localTime.isValid ? localTime : DateTime.fromMillis(startedAt)).offset,
      distanceM: 0,
      maxSpeedMps: 0,
      elevationGainM: 0,
    };
  }
}
