import path from 'node:path';

import {createPermissionStatuses} from '../../dev/fakes/FakePermissionProvider';
import {OUTPUT_DIRECTORY, scene} from '../support/scene';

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

scene('launch-failure', async ({phone}) => {
  // The next launch fails when it applies the migrations a second time.
  await phone.queryRows('DELETE FROM migrations');
  await phone.page.addInitScript(() => (window.reportError = console.error));
  await phone.relaunch();
  await phone.getText('already exists').waitFor();
  // Without services the language cannot be switched, so there are no variants.
  await phone.page.screenshot({path: path.join(OUTPUT_DIRECTORY, 'launch-failure.png')});
});
