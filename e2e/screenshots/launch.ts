import {scene} from '../support/scene';

scene('launch-failure', async ({phone, capture}) => {
  // Each later launch fails when it applies the migrations a second time.
  await phone.queryRows('DELETE FROM migrations');
  await phone.page.addInitScript(() => (window.reportError = console.error));

  await capture('launch-failure', {setLanguage: locale => phone.relaunch({locale})});
});
