import {combineStatuses, getAndroidPermissions} from './systemPermissions';

describe('combineStatuses', () => {
  it.each([
    [['granted', 'granted'], 'granted'],
    [['limited'], 'granted'],
    [['denied', 'granted'], 'requestable'],
    [['blocked', 'denied'], 'blocked'],
    [['unavailable'], 'blocked'],
  ])('maps %j to %s', (statuses, expected) => {
    expect(combineStatuses(statuses)).toBe(expected);
  });
});

describe('getAndroidPermissions', () => {
  it('uses the location permissions for Bluetooth before Android 12', () => {
    const permissions = getAndroidPermissions(30);

    expect(permissions.bluetooth).toEqual(permissions.location);
  });

  it('uses the scan and connect permissions for Bluetooth from Android 12', () => {
    expect(getAndroidPermissions(31).bluetooth).toEqual([
      'android.permission.BLUETOOTH_SCAN',
      'android.permission.BLUETOOTH_CONNECT',
    ]);
  });

  it('uses the location permissions for background location before Android 10', () => {
    const permissions = getAndroidPermissions(28);

    expect(permissions.backgroundLocation).toEqual(permissions.location);
  });
});
