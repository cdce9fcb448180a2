import {getForegroundPermissionsAsync} from 'expo-location';
import {Platform} from 'react-native';
import {
  checkMultiple,
  checkNotifications,
  type NotificationsResponse,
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
    const status = await checkStatus(permission);
    if (status === 'granted') {
      this.blockedPermissions.delete(permission);
    }
    return this.blockedPermissions.has(permission) ? 'blocked' : status;
  }

  async requestPermission(permission: PermissionName): Promise<PermissionStatus> {
    const answer = await showPrompt(permission);
    if (answer === 'blocked' && Platform.OS === 'android') {
      this.blockedPermissions.add(permission);
    } else {
      this.blockedPermissions.delete(permission);
    }
    // The answer is not the status: iOS answers `unavailable` for Bluetooth while the radio is off.
    return this.getStatus(permission);
  }

  openSystemSettings(): Promise<void> {
    return openSettings('application');
  }
}

async function checkStatus(permission: PermissionName): Promise<PermissionStatus> {
  if (permission === 'notifications') {
    return queryNotificationStatus(checkNotifications);
  }
  const status = combineStatuses(
    Object.values(await checkMultiple(SYSTEM_PERMISSIONS[permission])),
  );
  if (Platform.OS === 'ios' && permission === 'location' && status === 'granted') {
    // Approximate location is kilometres off, and only the system settings make it precise.
    const {ios} = await getForegroundPermissionsAsync();
    return ios?.accuracy === 'reduced' ? 'blocked' : 'granted';
  }
  return status;
}

async function showPrompt(permission: PermissionName): Promise<PermissionStatus> {
  return permission === 'notifications'
    ? queryNotificationStatus(requestNotifications)
    : combineStatuses(Object.values(await requestMultiple(SYSTEM_PERMISSIONS[permission])));
}

/** The app's one notification is that of Android's foreground service, so iOS is never asked. */
async function queryNotificationStatus(
  querySystem: () => Promise<NotificationsResponse>,
): Promise<PermissionStatus> {
  return Platform.OS === 'ios' ? 'granted' : combineStatuses([(await querySystem()).status]);
}
