import {makeAutoObservable, observableRef} from 'mobx';

import {logFailure} from '../../concurrency/logFailure';
import type {Clock} from '../../platform/clock';
import type {LocationFix, LocationProvider} from '../../platform/location';
import type {Unsubscribe} from '../../platform/subscription';

const SIGNAL_TIMEOUT_MS = 15_000;

interface CurrentPositionDependencies {
  clock: Pick<Clock, 'setTimeout'>;
  location: Pick<LocationProvider, 'getLastKnownFix' | 'watchPosition'>;
}

/** Where the phone is outside a trip. Nothing here is stored. */
export class CurrentPositionStore {
  /** The system's cached position until a fix arrives. */
  position: LocationFix | null = null;
  /** The newest fix, or `null` while there is no signal. */
  liveFix: LocationFix | null = null;
  private cancelSignalTimer: Unsubscribe | null = null;

  constructor(private readonly dependencies: CurrentPositionDependencies) {
    makeAutoObservable<this, 'dependencies' | 'cancelSignalTimer'>(this, {
      dependencies: false,
      cancelSignalTimer: false,
      position: observableRef,
      liveFix: observableRef,
    });
  }

  watchPosition(): Unsubscribe {
    const {location} = this.dependencies;
    const reading = location.getLastKnownFix().then(fix => this.setCachedFix(fix));
    void logFailure('Reading the last known position', reading);
    return location.watchPosition(fix => this.setLiveFix(fix));
  }

  private setLiveFix(fix: LocationFix): void {
    const {clock} = this.dependencies;
    this.liveFix = fix;
    this.position = fix;
    this.cancelSignalTimer?.();
    this.cancelSignalTimer = clock.setTimeout(() => this.clearLiveFix(), SIGNAL_TIMEOUT_MS);
  }

  private clearLiveFix(): void {
    this.liveFix = null;
  }

  private setCachedFix(fix: LocationFix | null): void {
    this.position = this.liveFix ?? fix ?? this.position;
  }
}
