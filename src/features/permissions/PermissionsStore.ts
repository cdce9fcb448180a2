import {makeAutoObservable, runInAction} from 'mobx';

import {logFailure} from '../../concurrency/logFailure';
import {withTimeout} from '../../concurrency/withTimeout';
import type {AppLifecycle} from '../../platform/appLifecycle';
import type {Clock} from '../../platform/clock';
import type {LocationProvider} from '../../platform/location';
import type {
  PermissionName,
  PermissionProvider,
  PermissionStatus,
} from '../../platform/permissions';

interface PermissionsDependencies {
  permissions: PermissionProvider;
  location: Pick<LocationProvider, 'isServiceEnabled' | 'openServiceSettings'>;
  appLifecycle: AppLifecycle;
  clock: Pick<Clock, 'setTimeout'>;
}

/** The launch and the start of a trip wait for the statuses. */
const REFRESH_TIMEOUT_MS = 3_000;

/** In the order of their prompts. Background location follows its own disclosure. */
export const FOREGROUND_PERMISSIONS = [
  'location',
  'camera',
  'microphone',
  'notifications',
  'bluetooth',
] as const;

/** What keeps the app from receiving positions. */
type LocationBlocker = 'permission_requestable' | 'permission_blocked' | 'service_disabled';

/** The permission statuses, read again whenever the app returns from the system settings. */
export class PermissionsStore {
  readonly statuses: Record<PermissionName, PermissionStatus> = {
    camera: 'requestable',
    microphone: 'requestable',
    location: 'requestable',
    backgroundLocation: 'requestable',
    bluetooth: 'requestable',
    notifications: 'requestable',
  };

  private isLocationServiceEnabled = true;

  private constructor(private readonly dependencies: PermissionsDependencies) {
    makeAutoObservable<this, 'dependencies'>(this, {dependencies: false});
  }

  static async load(dependencies: PermissionsDependencies): Promise<PermissionsStore> {
    const store = new PermissionsStore(dependencies);
    dependencies.appLifecycle.subscribe(isForeground => {
      if (isForeground) {
        void store.refreshStatuses();
      }
    });
    await store.refreshStatuses();
    return store;
  }

  get locationBlocker(): LocationBlocker | null {
    const status = this.statuses.location;
    if (!this.isLocationServiceEnabled) {
      return 'service_disabled';
    }
    return status === 'granted' ? null : `permission_${status}`;
  }

  isGranted(permission: PermissionName): boolean {
    return this.statuses[permission] === 'granted';
  }

  /** Never rejects: a status that cannot be read keeps its last value. */
  async refreshStatuses(): Promise<void> {
    const permissions = Object.keys(this.statuses) as PermissionName[];
    const refresh = Promise.allSettled([
      ...permissions.map(permission => this.refreshStatus(permission)),
      this.refreshLocationService(),
    ]);
    await logFailure(
      'Reading the permissions',
      withTimeout(this.dependencies.clock, refresh, REFRESH_TIMEOUT_MS, 'refreshStatuses'),
    );
  }

  /** Android offers background location only after foreground location. */
  get canRequestBackgroundLocation(): boolean {
    return this.isGranted('location') && this.statuses.backgroundLocation === 'requestable';
  }

  /** Shows the system prompt, if the system still offers one. A failed prompt grants nothing. */
  async requestPermission(permission: PermissionName): Promise<void> {
    if (this.statuses[permission] !== 'requestable') {
      return;
    }
    const request = this.dependencies.permissions.requestPermission(permission);
    await logFailure(`Requesting the permission (${permission})`, request);
    // One answer can change two statuses: location and background location.
    await this.refreshStatuses();
  }

  /** One at a time, because the systems drop a prompt while another is open. */
  async requestForegroundPermissions(): Promise<void> {
    for (const permission of FOREGROUND_PERMISSIONS) {
      await this.requestPermission(permission);
    }
  }

  /** Shows the system prompt, or opens the system settings once the permission is blocked. */
  async resolvePermission(permission: PermissionName): Promise<void> {
    if (this.statuses[permission] === 'blocked') {
      await this.openSystemSettings();
    } else {
      await this.requestPermission(permission);
    }
  }

  /** Never rejects. */
  openSystemSettings(): Promise<void> {
    return logFailure(
      'Opening the system settings',
      this.dependencies.permissions.openSystemSettings(),
    );
  }

  /** Opens the prompt or the system screen that removes `locationBlocker`. Never rejects. */
  resolveLocationBlocker(): Promise<void> {
    return this.isLocationServiceEnabled
      ? this.resolvePermission('location')
      : logFailure(
          'Opening the location settings',
          this.dependencies.location.openServiceSettings(),
        );
  }

  private async refreshStatus(permission: PermissionName): Promise<void> {
    this.setStatus(permission, await this.dependencies.permissions.getStatus(permission));
  }

  private async refreshLocationService(): Promise<void> {
    const isEnabled = await this.dependencies.location.isServiceEnabled();
    runInAction(() => {
      this.isLocationServiceEnabled = isEnabled;
    });
  }

  private setStatus(permission: PermissionName, status: PermissionStatus): void {
    this.statuses[permission] = status;
  }
}
