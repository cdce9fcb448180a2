import {createPermissionStatuses} from '../../dev/fakes/FakePermissionProvider';
import type {Phone} from '../support/Phone';
import {scene} from '../support/scene';

scene.use({
  conditions: {permissions: {...createPermissionStatuses('granted'), bluetooth: 'blocked'}},
});

async function failToSave(phone: Phone) {
  await phone.evaluate(({platform, services}) => {
    services.notices.dismissCurrentNotice();
    platform.sqlite.isDiskFull = true;
  });
  await phone.page.getByRole('switch').first().dispatchEvent('click');
  await phone.page.waitForFunction(() => window.phone!.services.notices.currentNotice);
  await phone.evaluate(({platform}) => void (platform.sqlite.isDiskFull = false));
}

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

  // A notice keeps the language in which it was raised, so each variant raises its own.
  await capture('settings-save-failed', {showsNotice: true, prepare: () => failToSave(phone)});
});
