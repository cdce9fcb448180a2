import {createPermissionStatuses} from '../../dev/fakes/FakePermissionProvider';
import {scene} from '../support/scene';

const GRANTED = createPermissionStatuses('granted');

scene('home', async ({phone, capture}) => {
  await phone.completeOnboarding();
  await capture('home-finding-gps');

  await phone.advanceTime(3000);
  await capture('home', {includesLandscape: true});

  await phone.signIn();
  await phone.updateSettings({isDualCameraEnabled: true});
  await capture('home-trial');

  await phone.relaunch({permissions: {...GRANTED, camera: 'blocked'}, isMapFailing: true});
  await phone.advanceTime(3000);
  await capture('home-route-only-without-map');

  await phone.relaunch({permissions: {...GRANTED, location: 'blocked'}});
  await capture('home-location-denied');

  await phone.relaunch({permissions: GRANTED, isLocationEnabled: false});
  await capture('home-location-service-off');
});

scene('home-storage', async ({phone, capture}) => {
  await phone.completeOnboarding();
  await phone.evaluate(({services}) => services.storage.setEventClipBytes(16e9));
  await phone.advanceTime(3000);
  await capture('home-all-protected', {includesLandscape: true});

  await phone.relaunch({capacityBytes: 0.5e9});
  await phone.advanceTime(3000);
  await capture('home-device-full');
});

scene('home-starting', async ({phone, capture}) => {
  await phone.completeOnboarding();
  await phone.advanceTime(3000);
  await phone.evaluate(({services}) => {
    services.recorder.startTrip = () => new Promise(() => undefined);
  });
  await phone.getButton('Start').click();
  await capture('home-starting');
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
