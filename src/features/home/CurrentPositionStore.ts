import {action, makeObservable, observableRef} from 'mobx';

import {logFailure} from '../../concurrency/logFailure';
import type {LocationFix, LocationProvider} from '../../platform/location';
import type {Unsubscribe} from '../../platform/subscription';

/** Where the phone is outside a trip. Nothing here is stored. */
export class CurrentPositionStore {
  /** The system's cached position until a fix arrives. */
  position: LocationFix | null = null;
  /** The newest fix since watching began. */
  liveFix: LocationFix | null = null;

  constructor(
    private readonly location: Pick<LocationProvider, 'getLastKnownFix' | 'watchPosition'>,
  ) {
    makeObservable<this, 'setLiveFix' | 'setCachedFix'>(this, {
      position: observableRef,
      liveFix: observableRef,
      setLiveFix: action,
      setCachedFix: action,
    });
  }

  watchPosition(): Unsubscribe {
    this.setLiveFix(null);
    const reading = this.location.getLastKnownFix().then(fix => this.setCachedFix(fix));
    void logFailure('Reading the last known position', reading);
    return this.location.watchPosition(fix => this.setLiveFix(fix));
  }

  private setLiveFix(fix: LocationFix | null): void {
    this.liveFix = fix;
    this.position = fix ?? this.position;
  }

  private setCachedFix(fix: LocationFix | null): void {
    this.position = this.liveFix ?? fix ?? this.position;
  }
}
