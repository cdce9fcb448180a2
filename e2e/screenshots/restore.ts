import {expect} from '../support/fixtures';
import {scene} from '../support/scene';

const RESTORE_TIMEOUT_MS = 60_000;

scene('crash restored on a new phone', async ({phone: lostPhone, openPhone, capture}) => {
  await lostPhone.completeOnboarding({vehicleType: 'motorcycle'});
  const email = await lostPhone.signIn();
  await lostPhone.setSpeed(45);
  await lostPhone.evaluate(({services}) => services.recorder.startTrip());
  await lostPhone.advanceTime(12_000);
  await lostPhone.triggerShock(4.6);
  await lostPhone.setConditions({motion: 'parked'});
  await lostPhone.advanceTime(10_000);
  await lostPhone.evaluate(({services}) => services.recorder.stopTrip());
  await lostPhone.advanceTime(10_000);
  await lostPhone.page.close();

  const phone = await openPhone();
  await phone.completeOnboarding();
  await phone.evaluate(({platform}) => {
    platform.httpClient.selectFault = ({url}) => (url.includes('/trips') ? 'stalled' : null);
  });
  await phone.signIn(email);
  await phone.page.getByRole('tab', {name: 'Calendar'}).click();
  await capture('calendar-loading', {phone});
  await phone.advanceTime(RESTORE_TIMEOUT_MS);
  await expect(phone.getButton('Try again')).toBeVisible();
  await capture('calendar-restore-failed', {phone});

  await phone.evaluate(({platform}) => void (platform.httpClient.selectFault = () => null));
  await phone.getButton('Try again').click();
  await phone.getButton(/^Today/).click();
  await capture('day-detail-restored', {phone});

  await phone.getButton(/^Impact/).click();
  await expect(phone.getText('From the cloud')).toBeVisible();
  await phone.getButton('Pause').click();
  await capture('player-portrait', {phone});
  await phone.getButton('Export').click();
  await capture('player-evidence', {phone});
  await phone.page.keyboard.press('Escape');
  await phone.getButton('Back').click();

  await phone.setConditions({network: 'offline'});
  await phone.getButton(/^Impact/).click();
  await capture('player-offline', {phone});
  await phone.getButton('Back').click();
  await phone.getButton('Day Play').click();
  await capture('day-play-offline', {phone});
});
