import {createPermissionStatuses} from '../../dev/fakes/FakePermissionProvider';
import {scene} from '../support/scene';

const GRANTED = createPermissionStatuses('granted');

scene('home', async ({phone, capture}) => {
  await phone.completeOnboarding();
  await capture('home-finding-gps');

  await phone.advanceTime(3000);
  await capture('home');

  await phone.signIn();
  await capture('home-trial');

  await phone.relaunch({permissions: {...GRANTED, camera: 'blocked'}, isMapFailing: true});
  await phone.advanceTime(3000);
  await capture('home-route-only-without-map');

  await phone.relaunch({permissions: {...GRANTED, location: 'blocked'}});
  await capture('home-location-denied');
});

scene('render-failure', async ({phone, capture}) => {
  await phone.completeOnboarding();
  await phone.evaluate(({services}) => {
    services.geocoder.lookup = () => {
      throw new Error('cityTable is unreadable');
    };
  });
  await phone.advanceTime(3000);
  await capture('render-failure');
});
