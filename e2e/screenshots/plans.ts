import {DAY_MS} from '@dashcam/core/durations';

import {setRequestFault} from '../flows/accountFlows';
import {triggerStoreEvent} from '../flows/planFlows';
import {expect} from '../support/fixtures';
import {scene} from '../support/scene';

scene('plans', async ({phone, capture}) => {
  const captureOutcome = async (name: string): Promise<void> => {
    await expect(phone.getButton('Got it')).toBeVisible();
    await capture(name);
    await phone.getButton('Got it').click();
  };
  await phone.completeOnboarding();
  await phone.setConditions({storeBehavior: 'unavailable'});
  await phone.getButton('Settings').click();
  await phone.getButton('Plans').click();
  await capture('plans-guest-unavailable');

  await phone.setConditions({storeBehavior: 'failed'});
  await phone.signIn();
  await capture('plans-trial');
  await phone.setConditions({network: 'offline'});
  await capture('plans-offline');
  await phone.setConditions({network: 'wifi'});
  await phone.page.getByRole('radio', {name: 'Yearly'}).click();
  await phone.getButton('Choose Pro').click();
  await captureOutcome('plans-failed');

  await phone.setConditions({storeBehavior: 'pending'});
  await phone.getButton('Choose Pro').click();
  await phone.getButton('Got it').click();
  await capture('plans-pending');

  await phone.setConditions({storeBehavior: 'approve'});
  await triggerStoreEvent(phone, 'pay');
  await expect(phone.getText('Pro yearly renews on')).toBeVisible();
  await capture('plans-subscribed');
  await capture('plans-terms', {
    prepare: () => phone.getButton(/./).last().scrollIntoViewIfNeeded(),
  });
  await setRequestFault(phone, '/v1/', 'stalled');
  await phone.getButton('Choose Essential').click();
  await capture('plans-purchasing', {
    prepare: () => phone.getButton(/Essen[ct]ial/).scrollIntoViewIfNeeded(),
  });
  await phone.advanceTime(20_000);
  await captureOutcome('plans-unreachable');

  await setRequestFault(phone, '/v1/', null);
  await phone.getButton('Choose Essential').click();
  await captureOutcome('plans-scheduled');

  await phone.getButton('Back').click();
  await phone.getButton('Delete account').click();
  await capture('plans-deletion-warning');

  await phone.jumpTime(31 * DAY_MS);
  await phone.relaunch();
  await triggerStoreEvent(phone, 'refund');
  await expect(phone.getText('Your Pro plan has ended')).toBeVisible();
  await capture('plans-ended');
  await phone.getButton('See plans').click();
  await capture('plans-free');
  await phone.getButton('Choose Pro').click();
  await captureOutcome('plans-purchased');
});

scene('plans-loading', async ({phone, capture}) => {
  await phone.completeOnboarding();
  await phone.evaluate(({platform}) => {
    platform.billing.fetchPrices = () => new Promise(() => undefined);
  });
  await phone.getButton('Settings').click();
  await phone.getButton('Plans').click();
  await capture('plans-loading');
});
