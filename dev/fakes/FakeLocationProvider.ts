import type {AppLifecycle} from '../../src/platform/appLifecycle';
import type {
  LocationFix,
  LocationProvider,
  TrackingNotification,
} from '../../src/platform/location';
import type {Unsubscribe} from '../../src/platform/subscription';
import {Emitter} from './Emitter';
import type {FakePermissionProvider} from './FakePermissionProvider';

export class FakeLocationProvider implements LocationProvider {
  isEnabled = true;
  lastKnownFix: LocationFix | null = null;
  /** The foreground service's notification; `null` while not tracking. */
  notification: TrackingNotification | null = null;
  serviceSettingsOpenCount = 0;

  private readonly foregroundFixes = new Emitter<LocationFix>();
  private onFixes: ((fixes: LocationFix[]) => Promise<void>) | null = null;

  constructor(
    private readonly permissions: FakePermissionProvider,
    private readonly appLifecycle: AppLifecycle,
  ) {}

  get isTracking(): boolean {
    return this.notification !== null;
  }

  async isServiceEnabled(): Promise<boolean> {
    return this.isEnabled;
  }

  async openServiceSettings(): Promise<void> {
    this.serviceSettingsOpenCount += 1;
    this.permissions.onOpenSystemSettings();
  }

  async getLastKnownFix(): Promise<LocationFix | null> {
    return this.isAvailable() ? this.lastKnownFix : null;
  }

  watchPosition(onFix: (fix: LocationFix) => void): Unsubscribe {
    return this.foregroundFixes.subscribe(onFix);
  }

  async startTracking(
    notification: TrackingNotification,
    onFixes: (fixes: LocationFix[]) => Promise<void>,
  ): Promise<void> {
    if (!this.isAvailable()) {
      throw new Error('startTracking requires the location permission and location services');
    }
    if (!this.appLifecycle.isForeground()) {
      throw new Error('startTracking must be called in the foreground');
    }
    this.notification = notification;
    this.onFixes = onFixes;
  }

  async stopTracking(): Promise<void> {
    this.notification = null;
    this.onFixes = null;
  }

  /** Delivers one batch, and resolves when the tracking callback has handled it. */
  async emitFixes(fixes: LocationFix[]): Promise<void> {
    const lastFix = fixes.at(-1);
    if (!lastFix || !this.isAvailable()) {
      return;
    }
    this.lastKnownFix = lastFix;
    if (this.appLifecycle.isForeground()) {
      this.foregroundFixes.emit(lastFix);
    }
    await this.onFixes?.(fixes);
  }

  private isAvailable(): boolean {
    return this.isEnabled && this.permissions.isGranted('location');
  }
}
