import {createPermissionStatuses} from '../dev/fakes/FakePermissionProvider';
import {expect, test} from './support/fixtures';

test.use({
  conditions: {
    permissions: {...createPermissionStatuses('granted'), backgroundLocation: 'requestable'},
  },
});

test('onboards a guest once, and keeps the vehicle after a relaunch', async ({phone}) => {
  await phone.getButton('Get started').click();
  await phone.getButton('Continue').click();
  await phone.getButton('Not now').click();
  await phone.page.getByRole('radio', {name: /^Bicycle/}).click();
  await phone.getButton('Continue').click();
  await phone.getButton('Continue without account').click();
  await expect(phone.getButton('Start')).toBeVisible();

  await phone.relaunch();

  await expect(phone.getText('Bicycle · 1080p')).toBeVisible();
});
