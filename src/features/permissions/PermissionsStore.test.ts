import {createFakePlatform} from '../../../dev/fakes/createFakePlatform';
import {createPermissionStatuses} from '../../../dev/fakes/FakePermissionProvider';
import {PermissionsStore} from './PermissionsStore';

async function loadStore(status) {
  const platform = await createFakePlatform();
  platform.permissions.statuses = createPermissionStatuses(status);
  return {platform, store: await PermissionsStore.load(platform)};
}

describe('PermissionsStore', () => {
  it('reads the statuses again when the app returns to the foreground', async () => {
    const {platform, store} = await loadStore('blocked');
    platform.appLifecycle.setForeground(false);
    platform.permissions.statuses.location = 'granted';

    platform.appLifecycle.setForeground(true);
    await platform.clock.settle();

    expect(store.locationBlocker).toBeNull();
  });

  it('reports a disabled location service although the permission is granted', async () => {
    const {platform, store} = await loadStore('granted');
    platform.location.isEnabled = false;

    await store.refreshStatuses();

    expect(store.locationBlocker).toBe('service_disabled');
  });

  it('opens the system settings to resolve a blocked permission', async () => {
    const {platform, store} = await loadStore('blocked');

    await store.resolvePermission('camera');

    expect(platform.permissions.systemSettingsOpenCount).toBe(1);
  });

  it('requests the remaining permissions after one prompt fails', async () => {
    const {platform, store} = await loadStore('requestable');
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
    platform.permissions.answerPrompt = async permission =>
      permission === 'location' ? Promise.reject(new Error('no activity')) : 'granted';

    await store.requestForegroundPermissions();

    expect(store.statuses).toMatchObject({location: 'requestable', camera: 'granted'});
  });
});
