import type {StoreEvent} from '../../dev/billing/FakeBillingProvider';
import {expect} from '../support/fixtures';
import type {Phone} from '../support/Phone';

/** Starts on the Plans screen. */
export async function buyPro(phone: Phone): Promise<void> {
  await phone.getButton('Choose Pro').click();
  await expect(phone.getText('You’re on Pro')).toBeVisible();
  await phone.getButton('Got it').click();
}

export function triggerStoreEvent(phone: Phone, event: StoreEvent): Promise<void> {
  return phone.evaluate(({platform}, name) => platform.billing.triggerEvent(name), event);
}
