import {createPermissionStatuses} from '../../dev/fakes/FakePermissionProvider';
import {scene} from '../support/scene';

scene('onboarding', async ({phone, capture}) => {
  await phone.relaunch({permissions: createPermissionStatuses('requestable')});
  await capture('onboarding-welcome');

  await phone.getButton('Get started').click();
  await capture('onboarding-permissions');

  await phone.relaunch({
    permissions: {...createPermissionStatuses('granted'), backgroundLocation: 'requestable'},
  });
  await phone.getButton('Get started').click();
  await phone.getButton('Continue').click();
  await capture('onboarding-background-location');

  await phone.getButton('Not now').click();
  await capture('onboarding-vehicle');

  await phone.getButton('Continue').click();
  await capture('onboarding-account');
});
