import {makeObservable, observable, runInAction} from 'mobx';

import {SerialQueue} from '../../../concurrency/SerialQueue';
import type {Clock} from '../../../platform/clock';
import type {LocationFix, LocationProvider, TrackingNotification} from '../../../platform/location';
import {awaitLocationOperation} from './awaitLocationOperation';

interface LocationTrackerDependencies {
  clock: Pick<Clock, 'setTimeout'>;
  location: Pick<LocationProvider, 'isServiceEnabled' | 'startTracking' | 'stopTracking'>;
  getTrackingNotification: () => TrackingNotification;
  onFixes: (fixes: LocationFix[]) => Promise<void>;
}

/** Keeps the OS's location updates running for one trip. Video goes on while they are not. */
export class LocationTracker {
  isUnavailable = false;
  private isTracking = false;
  private isStopped = false;
  private readonly queue = new SerialQueue();

  constructor(private readonly dependencies: LocationTrackerDependencies) {
    makeObservable(this, {isUnavailable: observable});
  }

  /** Starts the updates unless they are running. Call it in the foreground. Never rejects. */
  ensureTracking(): Promise<void> {
    return this.queue.enqueueOperation(async () => {
      await awaitLocationOperation(this.dependencies.clock, 'startTracking', this.startTracking());
      runInAction(() => {
        this.isUnavailable = !this.isTracking;
      });
    });
  }

  async stop(): Promise<void> {
    const {clock, location} = this.dependencies;
    this.isStopped = true;
    await this.queue.enqueueOperation(() =>
      awaitLocationOperation(clock, 'stopTracking', location.stopTracking()),
    );
  }

  private async startTracking(): Promise<void> {
    const {location, getTrackingNotification, onFixes} = this.dependencies;
    if (!(await location.isServiceEnabled())) {
      this.isTracking = false;
    } else if (!this.isTracking && !this.isStopped) {
      await location.startTracking(getTrackingNotification(), onFixes);
      this.isTracking = true;
    }
  }
}
