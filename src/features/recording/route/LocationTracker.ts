import {makeObservable, observable, runInAction} from 'mobx';

import {logFailure} from '../../../concurrency/logFailure';
import {SerialQueue} from '../../../concurrency/SerialQueue';
import {withTimeout} from '../../../concurrency/withTimeout';
import type {Clock} from '../../../platform/clock';
import type {LocationFix, LocationProvider, TrackingNotification} from '../../../platform/location';

const OPERATION_TIMEOUT_MS = 10_000;

interface Dependencies {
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

  constructor(private readonly dependencies: Dependencies) {
    makeObservable(this, {isUnavailable: observable});
  }

  /** Starts the updates unless they are running. Call it in the foreground. Never rejects. */
  ensureTracking(): Promise<void> {
    return this.queue.enqueueOperation(async () => {
      await this.awaitOperation('startTracking', this.startTracking());
      runInAction(() => {
        this.isUnavailable = !this.isTracking;
      });
    });
  }

  async stop(): Promise<void> {
    this.isStopped = true;
    await this.queue.enqueueOperation(() =>
      this.awaitOperation('stopTracking', this.dependencies.location.stopTracking()),
    );
  }

  /** A location service that hangs or fails must not keep the trip from stopping. */
  private awaitOperation(name: string, operation: Promise<void>): Promise<void> {
    const {clock} = this.dependencies;
    return logFailure(name, withTimeout(clock, operation, OPERATION_TIMEOUT_MS, name));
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
