import {DAY_MS, HOUR_MS} from '@dashcam/core/durations';

import {openPrivacy} from '../flows/privacyFlows';
import {expect} from '../support/fixtures';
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

scene('events without content', async ({phone, capture}) => {
  await phone.completeOnboarding();
  await phone.getButton('Important moments').click();
  await capture('events-empty');
  await phone.getButton('Back').click();

  await phone.evaluate(({platform}) => {
    platform.httpClient.selectFault = ({url}) => (url.includes('/events') ? 'stalled' : null);
  });
  await phone.signIn();
  await phone.getButton('Important moments').click();
  await capture('events-loading');

  await phone.advanceTime(60_000);
  await expect(phone.getButton('Try again')).toBeVisible();
  await capture('events-error');

  await phone.setConditions({network: 'offline'});
  await capture('events-cloud-offline');
});

scene('events of a guest', async ({phone, capture}) => {
  await phone.completeOnboarding();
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
  await expect(phone.getText('Evidence not exported')).toBeVisible();
  await capture('events-export-failed');

  await phone.page.keyboard.press('Escape');
  await phone.getButton('Delete').click();
  await capture('events-delete');
});

scene('events of an account', async ({phone, capture}) => {
  await phone.completeOnboarding();
  await phone.signIn();
  await recordShock(phone, 5);
  await phone.jumpTime(3 * DAY_MS - 7 * HOUR_MS);
  await recordShock(phone, 3.8);
  await phone.jumpTime(6 * HOUR_MS);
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

  await phone.evaluate(({platform}) => void (platform.httpClient.selectFault = () => null));
  await phone.getButton('Back').click();
  await openPrivacy(phone);
  await phone.page.getByRole('switch', {name: /Cloud backup/}).click();
  await phone.getButton('Turn off backup').click();
  await expect(phone.getText(/^Off since/)).toBeVisible();
  await phone.relaunch();
  await phone.getButton('Important moments').click();
  await capture('events-backup-off');
});

scene('crash of a phone that broke', async ({phone: brokenPhone, openPhone, capture}) => {
  await brokenPhone.completeOnboarding({vehicleType: 'motorcycle'});
  const email = await brokenPhone.signIn();
  await startTrip(brokenPhone);
  await brokenPhone.advanceTime(10_000);
  await brokenPhone.triggerShock(6.2);
  await brokenPhone.advanceTime(14_000);
  await brokenPhone.evaluate(({platform}) => {
    platform.httpClient.selectFault = ({url}) => (url.includes('/media') ? 'stalled' : null);
  });
  await brokenPhone.triggerShock(4.6);
  await brokenPhone.page.close();

  const phone = await openPhone();
  await phone.completeOnboarding();
  await phone.signIn(email);
  await phone.getButton('Important moments').click();
  await capture('events-restored', {phone});

  await phone.getButton(/no video/).click();
  await capture('player-not-uploaded', {phone});
  await phone.getButton('Back').click();

  await phone.getButton(/6\.\d g/).click();
  await expect(phone.getText('From the cloud')).toBeVisible();
  await phone.getButton('Pause').click();
  await capture('player-portrait', {phone, includesLandscape: true});
  await phone.getButton('Export').click();
  await capture('player-evidence', {phone});

  await phone.evaluate(({platform}) => void (platform.httpClient.selectFault = () => 'stalled'));
  await phone.getButton('Export evidence').click();
  await capture('player-evidence-preparing', {phone});
  await phone.page.keyboard.press('Escape');
  await phone.getButton('Back').click();

  await phone.getButton(/6\.\d g/).click();
  await capture('player-cloud-loading', {phone});
  await phone.advanceTime(60_000);
  await expect(phone.getButton('Try again')).toBeVisible();
  await capture('player-unreachable', {phone});

  await phone.setConditions({network: 'offline'});
  await phone.getButton('Try again').click();
  await phone.advanceTime(60_000);
  await capture('player-offline', {phone});
});
