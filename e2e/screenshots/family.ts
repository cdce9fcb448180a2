import {DAY_MS} from '@dashcam/core/durations';
import {TRIAL_DAYS} from '@dashcam/core/plans/entitlement';

import {setRequestFault} from '../flows/accountFlows';
import {connectFamily, openFamilyTab} from '../flows/familyFlows';
import {expect} from '../support/fixtures';
import {scene} from '../support/scene';

scene('family-setup', async ({phone, capture}) => {
  await phone.completeOnboarding();
  await openFamilyTab(phone);
  await capture('family-guest');

  await setRequestFault(phone, '/family/', 'stalled');
  await phone.signIn();
  await capture('family-loading');
  await phone.advanceTime(10_000);
  await capture('family-error');

  await setRequestFault(phone, '/family/', null);
  await phone.getButton('Try again').click();
  await expect(phone.getText('Nobody can see you yet')).toBeVisible();
  await capture('family-empty');

  await phone.getButton(/^Enter a code/).click();
  await capture('family-enter-code');
  await phone.getButton('Cancel').click();

  await phone.getButton(/^Invite by code/).click();
  await capture('family-invite-name-missing', {
    async prepare() {
      await phone.page.getByRole('textbox').fill(' ');
      await phone.page.getByRole('textbox').clear();
      await phone.getButton(/^(Create code|Criar código)$/).click();
    },
  });
  await phone.page.getByLabel('Your name', {exact: true}).fill('Marina');
  await capture('family-invite');
  await phone.getButton('Create code').click();
  await expect(phone.getButton('Share code')).toBeVisible();
  await capture('family-invite-code');
  await phone.getButton('Done').click();

  const cancelInviteButton = phone.getButton(/^Cancel(ar o convite| the pending)/);
  await capture('family-invite-pending', {
    prepare: () => cancelInviteButton.scrollIntoViewIfNeeded(),
  });
  await cancelInviteButton.click();
  await capture('family-invite-cancel');
  await phone.getButton('Cancel invite').click();

  await phone.getButton(/^Your name/).click();
  await capture('family-rename');
  await phone.getButton('Cancel').click();

  await phone.getButton(/^Enter a code/).click();
  await phone.page.getByLabel('Invite code').fill('WMW-4KP-W9M');
  await phone.getButton('Follow').click();
  await expect(phone.getText('This code is wrong')).toBeVisible();
  await capture('family-code-wrong');
  await phone.setConditions({network: 'offline'});
  await phone.getButton('Follow').click();
  await capture('family-code-offline');
});

scene('family-live', async ({phone: viewer, openPhone, capture}) => {
  const owner = await openPhone();
  for (const phone of [owner, viewer]) {
    await phone.completeOnboarding();
    await phone.signIn();
  }
  await connectFamily(owner, viewer);
  await capture('family-idle');

  await owner.getButton('Start').click();
  await expect(owner.getText('Visible to João')).toBeVisible();
  await owner.setSpeed(47);
  await owner.advanceTime(130_000);
  await capture('family-dashboard', {phone: owner});

  await viewer.advanceTime(5000);
  await capture('family-live');
  await viewer.getButton(/^Marina/).click();
  await capture('family-person');
  await viewer.getButton('Back').click();

  await viewer.jumpTime(5 * 60_000);
  await viewer.advanceTime(5000);
  await capture('family-no-signal');

  await viewer.setConditions({network: 'offline'});
  await viewer.advanceTime(15_000);
  await capture('family-offline');

  await viewer.setConditions({network: 'wifi'});
  await viewer.advanceTime(5000);
  await viewer.getButton(/^Marina/).click();
  await viewer.setConditions({network: 'offline'});
  await viewer.advanceTime(15_000);
  await capture('family-person-offline');
  await viewer.setConditions({network: 'wifi'});

  await owner.evaluate(async ({services, clockDriver}) => {
    await Promise.all([services.recorder.stopTrip(), clockDriver.advanceTime(2000)]);
  });
  await viewer.advanceTime(5000);
  await capture('family-person-ended');

  await openFamilyTab(owner);
  await capture('family-viewers', {phone: owner});
  await owner.getButton('Remove João').click();
  await capture('family-remove', {phone: owner});
  await owner.getButton('Cancel').click();

  await owner.jumpTime(TRIAL_DAYS * DAY_MS);
  await owner.advanceTime(60_000);
  await capture('family-needs-plan', {phone: owner});

  await owner.getButton('Remove João').click();
  await owner.getButton('Remove').click();
  await expect(owner.getButton('Remove João')).toBeHidden();
  await viewer.advanceTime(5000);
  await capture('family-person-removed');
});
