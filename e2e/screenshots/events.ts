import {DAY_MS} from '@dashcam/core/durations';

import type {Phone} from '../support/Phone';
import {scene} from '../support/scene';

async function startTrip(phone: Phone) {
  await phone.evaluate(({services}) => services.recorder.startTrip());
  await phone.setSpeed(40);
}

async function stopTrip(phone: Phone) {
  await phone.evaluate(({services}) => services.recorder.stopTrip());
  await phone.setConditions({motion: 'parked'});
  await phone.advanceTime(10_000);
}

async function recordShock(phone: Phone, peakG: number) {
  await startTrip(phone);
  await phone.triggerShock(peakG);
  await stopTrip(phone);
}

scene('events of a guest', async ({phone, capture}) => {
  await phone.completeOnboarding();
  await phone.getButton('Important moments').click();
  await capture('events-empty');

  await phone.getButton('Back').click();
  await startTrip(phone);
  await phone.triggerShock(4.1);
  await capture('events-dashboard-notice', {showsNotice: true});

  await stopTrip(phone);
  await capture('home-recent-crash');

  await phone.getButton('Important moments').click();
  await capture('events-guest');

  await phone.getButton(/Impact/).click();
  await phone.evaluate(({platform}) => platform.fileSystem.setFreeBytes(1e6));
  await phone.getButton('Export').click();
  await phone.getButton('Export evidence').click();
  await capture('events-export-failed');

  await phone.page.keyboard.press('Escape');
  await phone.getButton('Delete').click();
  await capture('events-delete');
});

scene('events of an account', async ({phone, openPhone, capture}) => {
  await phone.completeOnboarding();
  const email = await phone.signIn();
  await recordShock(phone, 5);
  await phone.jumpTime(3 * DAY_MS - 7 * 3_600_000);
  await recordShock(phone, 3.8);
  await phone.jumpTime(6 * 3_600_000);
  await phone.setConditions({network: 'offline'});
  await recordShock(phone, 4.1);
  await phone.getButton('Important moments').click();
  await capture('events-offline');

  await phone.evaluate(({platform}) => {
    platform.httpClient.uploadBytesPerSecond = 5000;
    platform.network.setConnectionType('metered');
  });
  await phone.advanceTime(10_000);
  await capture('events-uploading');

  await phone.evaluate(({platform}) => {
    platform.httpClient.selectFault = () => 'lost_request';
    platform.network.setConnectionType('offline');
    platform.network.setConnectionType('unmetered');
  });
  await phone.advanceTime(70_000);
  await capture('events-failed');

  const otherPhone = await openPhone();
  await otherPhone.completeOnboarding();
  await otherPhone.signIn(email);
  await otherPhone.getButton('Important moments').click();
  await capture('events-restored', {phone: otherPhone});
});
