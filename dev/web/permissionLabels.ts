import type {PermissionName} from '../../src/platform/permissions';

export const PERMISSION_LABELS: Record<PermissionName, string> = {
  camera: 'Camera',
  microphone: 'Microphone',
  location: 'Location',
  backgroundLocation: 'Background location',
  bluetooth: 'Bluetooth',
  notifications: 'Notifications',
};

export const PERMISSION_NAMES = Object.keys(PERMISSION_LABELS) as PermissionName[];
