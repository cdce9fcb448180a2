import * as Location from 'expo-location';
import {defineTask} from 'expo-task-manager';
import {Linking, Platform} from 'react-native';

import type {LocationFix, LocationProvider, TrackingNotification} from '../../platform/location';
import type {Unsubscribe} from '../../platform/subscription';
import {convertAndroidLocation, convertIosLocation} from './locationFix';

const TRACKING_TASK_NAME = 'trip-tracking';
const FIX_INTERVAL_MS = 1000;

export class NativeLocationProvider implements LocationProvider {
  private onFixes: ((fixes: LocationFix[]) => Promise<void>) | null = null;

  /** Construct it while the bundle loads: the OS may launch the app only to deliver fixes. */
  constructor() {
    defineTask<{locations?: Location.LocationObject[]} | null>(TRACKING_TASK_NAME, async task => {
      // An error, such as a lost signal, comes without locations; the task keeps running.
      const fixes = (task.data?.locations ?? [])
        .map(location => convertLocation(location, 'ellipsoid'))
        .filter(fix => fix !== null);
      if (fixes.length > 0) {
        await this.onFixes?.(fixes);
      }
    });
  }

  isServiceEnabled(): Promise<boolean> {
    return Location.hasServicesEnabledAsync();
  }

  openServiceSettings(): Promise<void> {
    return Platform.OS === 'android'
      ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : Linking.openSettings();
  }

  async getLastKnownFix(): Promise<LocationFix | null> {
    const {granted} = await Location.getForegroundPermissionsAsync();
    const location = granted ? await Location.getLastKnownPositionAsync() : null;
    return location && convertLocation(location, 'sea_level');
  }

  watchPosition(onFix: (fix: LocationFix) => void): Unsubscribe {
    let isSubscribed = true;
    const subscription = Location.watchPositionAsync(
      {
        accuracy: Location.Accuracy.High,
        timeInterval: FIX_INTERVAL_MS,
        distanceInterval: 0,
        mayShowUserSettingsDialog: false,
      },
      location => {
        const fix = convertLocation(location, 'sea_level');
        if (isSubscribed && fix !== null) {
          onFix(fix);
        }
      },
      // It rejects without permission or with location off, which callers query separately.
    ).catch(() => null);
    return () => {
      isSubscribed = false;
      void subscription.then(activeSubscription => activeSubscription?.remove());
    };
  }

  async startTracking(
    notification: TrackingNotification,
    onFixes: (fixes: LocationFix[]) => Promise<void>,
  ): Promise<void> {
    this.onFixes = onFixes;
    await Location.startLocationUpdatesAsync(TRACKING_TASK_NAME, {
      accuracy: Location.Accuracy.BestForNavigation,
      // The automotive type would snap boats, bicycles and flights to the nearest road.
      activityType: Location.ActivityType.OtherNavigation,
      timeInterval: FIX_INTERVAL_MS,
      distanceInterval: 0,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle: notification.title,
        notificationBody: notification.body,
      },
    });
  }

  async stopTracking(): Promise<void> {
    this.onFixes = null;
    if (await Location.hasStartedLocationUpdatesAsync(TRACKING_TASK_NAME)) {
      await Location.stopLocationUpdatesAsync(TRACKING_TASK_NAME);
    }
  }
}

/** On iOS, expo-location reports ellipsoidal height to tasks and sea-level height elsewhere. */
function convertLocation(
  location: Location.LocationObject,
  iosAltitudeDatum: LocationFix['altitudeDatum'],
): LocationFix | null {
  return Platform.OS === 'ios'
    ? convertIosLocation(location, iosAltitudeDatum)
    : convertAndroidLocation(location);
}
