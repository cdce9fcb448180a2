import type {TrackPoint} from '@dashcam/core/tracks/trackPoint';

import type {Unsubscribe} from './subscription';

/** An unfiltered measurement, with the datum in which the operating system reported its altitude. */
export interface LocationFix extends TrackPoint {
  altitudeDatum: 'ellipsoid' | 'sea_level';
}

/** Text of Android's foreground-service notification. */
export interface TrackingNotification {
  title: string;
  body: string;
}

export interface LocationProvider {
  /** False when location is switched off for the whole device. */
  isServiceEnabled(): Promise<boolean>;
  /** Opens the device's location switch on Android. iOS can only open the app's own settings. */
  openServiceSettings(): Promise<void>;
  getLastKnownFix(): Promise<LocationFix | null>;
  /** Foreground updates for the Home map. */
  watchPosition(onFix: (fix: LocationFix) => void): Unsubscribe;
  /**
   * Delivers about one fix a second, also in the background. Call it in the foreground. A batch may
   * hold cached, duplicate or unordered fixes. The process stays awake until `onFixes` resolves.
   */
  startTracking(
    notification: TrackingNotification,
    onFixes: (fixes: LocationFix[]) => Promise<void>,
  ): Promise<void>;
  /** Also stops tracking that an earlier process left running. Does nothing when there is none. */
  stopTracking(): Promise<void>;
}
