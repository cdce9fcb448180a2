import {createPermissionStatuses} from '../../dev/fakes/FakePermissionProvider';
import {scene} from '../support/scene';

scene.use({
  conditions: {permissions: {...createPermissionStatuses('granted'), bluetooth: 'blocked'}},
});

scene('settings', async ({phone, capture}) => {
  await phone.completeOnboarding();
  await phone.getButton('Settings').click();
  await capture('settings');

  await phone.getButton(/^Vehicle/).click();
  await capture('settings-vehicle');
  await phone.page.getByRole('radio', {name: 'Car'}).click();

  await phone.getButton(/^Storage cap/).click();
  await capture('settings-storage-cap');
  await phone.getButton('Cancel').click();

  await phone.getButton('Permissions').click();
  await capture('settings-permissions');
  await phone.getButton('Back').click();

  await phone.getButton('Background logging').click();
  await capture('settings-background-logging');
  await phone.getButton('Back').click();

  await phone.evaluate(({platform}) => void (platform.sqlite.isDiskFull = true));
  await phone.page.getByRole('switch', {name: 'Record sound'}).click();
  await phone.getText('The change was not saved').waitFor();
  await phone.evaluate(({platform}) => void (platform.sqlite.isDiskFull = false));
  await capture('settings-save-failed', {showsNotice: true});
});
