import {getForegroundPermissionsAsync} from 'expo-location';
import {Platform} from 'react-native';
import {
  checkMultiple,
  checkNotifications,
  openSettings,
  requestMultiple,
  requestNotifications,
} from 'react-native-permissions';

import type {
  PermissionName,
  PermissionProvider,
  PermissionStatus,
} from '../../platform/permissions';
import {combineStatuses, getAndroidPermissions, IOS_PERMISSIONS} from './systemPermissions';

const SYSTEM_PERMISSIONS =
  Platform.OS === 'android' ? getAndroidPermissions(Platform.Version) : IOS_PERMISSIONS;

export class NativePermissionProvider implements PermissionProvider {
  /** Android reveals that a permission is blocked only in the answer to a request. */
  private readonly blockedPermissions = new Set<PermissionName>();

  async getStatus(permission: PermissionName): Promise<PermissionStatus> {
    const status = await queryStatus(permission, 'check');
    if (status === 'granted') {
      this.blockedPermissions.delete(permission);
    }
    return this.blockedPermissions.has(permission) ? 'blocked' : status;
  }

  async requestPermission(permission: PermissionName): Promise<PermissionStatus> {
    const status = await queryStatus(permission, 'request');
    if (status === 'blocked' && Platform.OS === 'android') {
      this.blockedPermissions.add(permission);
    } else {
      this.blockedPermissions.delete(permission);
    }
    return status;
  }

  openSystemSettings(): Promise<void> {
    return openSettings('application');
  }
}

async function queryStatus(
  permission: PermissionName,
  operation: 'check' | 'request',
): Promise<PermissionStatus> {
  if (permission === 'notifications') {
    return queryNotificationStatus(operation);
  }
  const queryMultiple = operation === 'check' ? checkMultiple : requestMultiple;
  const status = combineStatuses(
    Object.values(await queryMultiple(SYSTEM_PERMISSIONS[permission])),
  );
  if (Platform.OS === 'ios' && permission === 'location' && status === 'granted') {
    // Approximate location is kilometres off, and only the system settings make it precise.
    const {ios} = await getForegroundPermissionsAsync();
    return ios?.accuracy === 'reduced' ? 'blocked' : 'granted';
  }
  return status;
}

/** The app's one notification is that of Android's foreground service, so iOS is never asked. */
async function queryNotificationStatus(operation: 'check' | 'request'): Promise<PermissionStatus> {
  if (Platform.OS === 'ios') {
    return 'granted';
  }
  const {status} = await (operation === 'check' ? checkNotifications() : requestNotifications());
  return combineStatuses([status]);
}
