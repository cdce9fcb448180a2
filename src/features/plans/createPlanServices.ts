import {compareStructural, reaction} from 'mobx';

import {logFailure} from '../../concurrency/logFailure';
import type {Database} from '../../database/Database';
import type {Platform} from '../../platform/platform';
import type {SyncServices} from '../sync/createSyncServices';
import {PlanEndNotice} from './PlanEndNotice';
import {SubscriptionStore} from './SubscriptionStore';

export interface PlanServices {
  subscriptions: SubscriptionStore;
  planEndNotice: PlanEndNotice;
}

interface PlanDependencies extends Pick<SyncServices, 'account' | 'api' | 'network'> {
  platform: Pick<Platform, 'appLifecycle' | 'billing'>;
  database: Database;
}

/** Completes interrupted purchases now, at sign-in, on reconnection and in the foreground. */
export function createPlanServices(dependencies: PlanDependencies): PlanServices {
  const {account, api, database, network, platform} = dependencies;
  const {appLifecycle, billing} = platform;
  const subscriptions = new SubscriptionStore({account, api, billing});
  const planEndNotice = new PlanEndNotice({database, account, subscriptions});
  const completePurchases = (): void => {
    if (account.hasSession) {
      void logFailure('Completing purchases', subscriptions.completePurchases());
    }
  };

  reaction(() => [account.hasSession, network.isOnline], completePurchases, {
    fireImmediately: true,
  });
  appLifecycle.subscribe(isForeground => isForeground && completePurchases());
  billing.subscribe(() => {
    completePurchases();
    if (account.hasSession) {
      void logFailure('Refreshing the subscription', subscriptions.refreshState());
    }
  });
  reaction(
    () => [planEndNotice.currentPlan, network.isOnline],
    () => void logFailure('Detecting the end of a plan', planEndNotice.detectPlanEnd()),
    {fireImmediately: true, equals: compareStructural},
  );
  return {subscriptions, planEndNotice};
}
