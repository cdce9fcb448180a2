import {setRequestFault} from '../flows/accountFlows';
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
  await setRequestFault(phone, '/trips', 'stalled');
  await phone.signIn(email);
  await phone.page.getByRole('tab', {name: 'Calendar'}).click();
  await capture('calendar-loading', {phone});
  await phone.advanceTime(RESTORE_TIMEOUT_MS);
  await expect(phone.getButton('Try again')).toBeVisible();
  await capture('calendar-restore-failed', {phone});

  await setRequestFault(phone, '/trips', null);
  await phone.getButton('Try again').click();
  await phone.getButton(/^Today/).click();
  await capture('day-detail-restored', {phone});
});
