export type PermissionName =
  'camera' | 'microphone' | 'location' | 'backgroundLocation' | 'bluetooth' | 'notifications';

/** `requestable` can still show the system prompt; `blocked` changes only in the system settings. */
export type PermissionStatus = 'granted' | 'requestable' | 'blocked';

export interface PermissionProvider {
  getStatus(permission: PermissionName): Promise<PermissionStatus>;
  requestPermission(permission: PermissionName): Promise<PermissionStatus>;
  openSystemSettings(): Promise<void>;
}
