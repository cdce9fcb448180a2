import {autorun} from 'mobx';

import type {ConditionsStore} from '../web/phoneConditions';
import type {FakeBillingProvider} from './FakeBillingProvider';
import {sendFakeStoreUpdate} from './fakeStoreUpdate';

/** Keeps the preview's store account in the phone's conditions, and the dev server informed of it. */
export function connectFakeStore(conditions: ConditionsStore, billing: FakeBillingProvider): void {
  autorun(() => {
    const {system, storeBehavior, storeAccount} = conditions.values;
    billing.store = system === 'ios' ? 'app_store' : 'play_store';
    billing.behavior = storeBehavior;
    billing.account = storeAccount;
  });
  billing.accountChanges.subscribe(storeAccount => conditions.updateConditions({storeAccount}));
  billing.publishUpdate = update => sendFakeStoreUpdate(location.origin, update);

  // The server's side forgets everything when it restarts.
  const {subscription} = billing.account;
  if (subscription) {
    billing.publishUpdate({subscription, sendsNotification: false}).catch(console.warn);
  }
}
