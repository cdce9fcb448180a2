import type {Permission, PermissionStatus as SystemStatus} from 'react-native-permissions';

import type {PermissionName, PermissionStatus} from '../../platform/permissions';

/** Notifications have functions of their own in react-native-permissions. */
export type DevicePermissionName = Exclude<PermissionName, 'notifications'>;

const ANDROID_10_API_LEVEL = 29;
const ANDROID_12_API_LEVEL = 31;

export const IOS_PERMISSIONS: Record<DevicePermissionName, Permission[]> = {
  camera: ['ios.permission.CAMERA'],
  microphone: ['ios.permission.MICROPHONE'],
  location: ['ios.permission.LOCATION_WHEN_IN_USE'],
  backgroundLocation: ['ios.permission.LOCATION_ALWAYS'],
  bluetooth: ['ios.permission.BLUETOOTH'],
};

export function getAndroidPermissions(
  apiLevel: number,
): Record<DevicePermissionName, Permission[]> {
  // Android 12 ignores a request for fine location that does not include coarse location.
  const location: Permission[] = [
    'android.permission.ACCESS_FINE_LOCATION',
    'android.permission.ACCESS_COARSE_LOCATION',
  ];
  return {
    camera: ['android.permission.CAMERA'],
    microphone: ['android.permission.RECORD_AUDIO'],
    location,
    backgroundLocation:
      apiLevel >= ANDROID_10_API_LEVEL
        ? ['android.permission.ACCESS_BACKGROUND_LOCATION']
        : location,
    bluetooth:
      apiLevel >= ANDROID_12_API_LEVEL
        ? ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']
        : location,
  };
}

/** A capability needs all of its system permissions. The library's `denied` means not yet asked. */
export function combineStatuses(statuses: SystemStatus[]): PermissionStatus {
  if (statuses.includes('blocked') || statuses.includes('unavailable')) {
    return 'blocked';
  }
  return statuses.includes('denied') ? 'requestable' : 'granted';
}
