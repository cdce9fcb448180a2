import {grantsPlan} from '@dashcam/core/api/billingEndpoints';
import {compareStructural, makeAutoObservable, runInAction} from 'mobx';
import {z} from 'zod';

import {SerialQueue} from '../../concurrency/SerialQueue';
import type {Database} from '../../database/Database';
import {readPreference, writePreference} from '../../database/preferenceQueries';
import type {AccountStore} from '../account/AccountStore';
import type {SubscriptionStore} from './SubscriptionStore';

const PREFERENCE_KEY = 'knownPlan';

/** The plan that the user last knew they had. */
const knownPlanSchema = z.object({
  accountId: z.string(),
  plan: z.enum(['free', 'essential', 'pro', 'trial']),
});

type KnownPlan = z.infer<typeof knownPlanSchema>;

interface PlanEndNoticeDependencies {
  database: Database;
  account: AccountStore;
  subscriptions: SubscriptionStore;
}

/** Decides when to say, once, that the trial or a plan has ended. */
export class PlanEndNotice {
  endedPlan: Exclude<KnownPlan['plan'], 'free'> | null = null;

  private readonly changes = new SerialQueue();

  constructor(private readonly dependencies: PlanEndNoticeDependencies) {
    makeAutoObservable<this, 'dependencies' | 'changes'>(this, {
      dependencies: false,
      changes: false,
    });
  }

  /** `null` for a guest. */
  get currentPlan(): KnownPlan | null {
    const {accountId, entitlement} = this.dependencies.account;
    const plan = entitlement.isTrial ? 'trial' : entitlement.tier;
    return accountId === null ? null : {accountId, plan};
  }

  /** Call it when `currentPlan` changes. Rejects when an end needs the server's confirmation. */
  detectPlanEnd(): Promise<void> {
    const {database, subscriptions} = this.dependencies;
    return this.changes.enqueueOperation(async () => {
      const knownPlan = await readPreference(database, PREFERENCE_KEY, knownPlanSchema);
      if (compareStructural(knownPlan, this.currentPlan)) {
        runInAction(() => (this.endedPlan = null));
        return;
      }
      if (getEndedPlan(knownPlan, this.currentPlan) === null) {
        await this.saveCurrentPlan();
        return;
      }
      // The cached plan also runs out when the phone has not heard of a renewal.
      const {subscription} = await subscriptions.refreshState();
      const isRenewing = knownPlan?.plan !== 'trial' && subscription && grantsPlan(subscription);
      runInAction(() => {
        this.endedPlan = isRenewing ? null : getEndedPlan(knownPlan, this.currentPlan);
      });
    });
  }

  dismissNotice(): Promise<void> {
    return this.changes.enqueueOperation(async () => {
      if (this.endedPlan !== null) {
        await this.saveCurrentPlan();
      }
    });
  }

  private async saveCurrentPlan(): Promise<void> {
    this.endedPlan = null;
    await writePreference(this.dependencies.database, PREFERENCE_KEY, this.currentPlan);
  }
}

/** A downgrade that the user chose, and a trial that a Pro plan takes over, are not ends. */
function getEndedPlan(
  known: KnownPlan | null,
  current: KnownPlan | null,
): PlanEndNotice['endedPlan'] {
  if (known === null || known.plan === 'free' || known.accountId !== current?.accountId) {
    return null;
  }
  const hasEnded =
    current.plan === 'free' || (known.plan === 'trial' && current.plan === 'essential');
  return hasEnded ? known.plan : null;
}
