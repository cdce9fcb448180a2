import {DAY_MS} from '@dashcam/core/durations';

import {signInThroughScreen} from './flows/accountFlows';
import {buyPro, triggerStoreEvent} from './flows/planFlows';
import {startTripThroughScreen, stopTripThroughScreen} from './flows/tripFlows';
import {expect, test} from './support/fixtures';
import {createTestEmail, type Phone} from './support/Phone';

async function openPlansAsNewAccount(phone: Phone): Promise<void> {
  await phone.completeOnboarding();
  await phone.signIn();
  await phone.getButton('Pro trial · 30 days').click();
}

test(
  'a new account has 30 days of Pro, and on day 31 still records without dual camera',
  {tag: '@acceptance-07'},
  async ({phone}) => {
    const dualCameraSwitch = phone.page.getByRole('switch', {name: 'Road and cabin cameras'});
    await openPlansAsNewAccount(phone);
    await expect(phone.page.getByRole('heading', {name: 'Pro trial'})).toBeVisible();
    await expect(phone.page.getByLabel('30 days left')).toBeVisible();
    await phone.getButton('Back').click();
    await phone.getButton('Settings').click();
    await dualCameraSwitch.click();

    await phone.jumpTime(31 * DAY_MS);
    await phone.relaunch();

    await expect(phone.getText('Your Pro trial has ended')).toBeVisible();
    await phone.getButton('Settings').click();
    await expect(phone.page.getByRole('switch').first()).toBeVisible();
    await expect(dualCameraSwitch).toHaveCount(0);
    await phone.getButton('Back').click();
    await expect(phone.getButton('Start')).toBeVisible();
    await expect(phone.getText('Your Pro trial has ended')).toBeHidden();

    await startTripThroughScreen(phone);
    await phone.advanceTime(5000);
    await stopTripThroughScreen(phone);
    await expect
      .poll(() => phone.queryRows("SELECT camera FROM video_segments WHERE state = 'complete'"))
      .toEqual([{camera: 'road'}]);
  },
);

test('a guest signs in, buys Essential and upgrades to Pro', async ({phone}) => {
  await phone.completeOnboarding();
  await phone.getButton('Settings').click();
  await phone.getButton('Plans').click();
  await phone.getButton('Choose Essential').click();
  await signInThroughScreen(phone, createTestEmail());

  await phone.getButton('Choose Essential').click();
  await expect(phone.getText('You’re on Essential monthly')).toBeVisible();
  await phone.getButton('Got it').click();
  await buyPro(phone);

  await expect(phone.getText('Pro monthly renews on')).toBeVisible();
});

test('a new account restores the subscription of a deleted one', async ({phone}) => {
  await openPlansAsNewAccount(phone);
  await buyPro(phone);
  await phone.evaluate(({services}) => services.accountManager.deleteAccount());
  await phone.signIn();
  await expect(phone.page.getByLabel('30 days left')).toBeVisible();

  await phone.getButton('Restore purchases').click();

  await expect(phone.getText('Pro monthly is active on this account')).toBeVisible();
});

for (const event of ['lapse', 'refund'] as const) {
  test(`a ${event} ends the plan, and Home says so after the trip`, async ({phone}) => {
    await openPlansAsNewAccount(phone);
    await phone.page.getByRole('radio', {name: 'Yearly'}).click();
    await buyPro(phone);
    await phone.jumpTime(31 * DAY_MS);
    await phone.relaunch();
    await startTripThroughScreen(phone);

    await triggerStoreEvent(phone, event);

    await expect
      .poll(() => phone.evaluate(({services}) => services.planEndNotice.endedPlan))
      .toBe('pro');
    await expect(phone.getText('Your Pro plan has ended')).toBeHidden();
    await stopTripThroughScreen(phone);
    await expect(phone.getText('Your Pro plan has ended')).toBeVisible();
  });
}
