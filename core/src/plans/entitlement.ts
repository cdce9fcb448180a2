import {DAY_MS} from '../durations';

export const PLANS = ['none', 'essential', 'pro'] as const;
export const PLAN_PERIODS = ['monthly', 'yearly'] as const;

export type Plan = (typeof PLANS)[number];
export type PlanPeriod = (typeof PLAN_PERIODS)[number];
export type Tier = 'free' | 'essential' | 'pro';

export const TRIAL_DAYS = 30;

/** The fields of an account that decide its entitlement. */
export interface PlanState {
  plan: Plan;
  /** The end of the paid period, the store's grace period included. */
  planExpiresAt: number | null;
  trialEndsAt: number;
}

export interface Entitlement {
  tier: Tier;
  /** `true` when only the trial grants `tier`. */
  isTrial: boolean;
  /** When `tier` ends unless it is renewed; `null` for `free`. */
  expiresAt: number | null;
}

const FEATURE_TIERS = {
  cloudCopies: ['essential', 'pro'],
  shareLinks: ['essential', 'pro'],
  dualCamera: ['pro'],
  familyLive: ['pro'],
} satisfies Record<string, Tier[]>;

/** `cloudCopies` covers day photos and light copies. */
export type PaidFeature = keyof typeof FEATURE_TIERS;

export function getTrialEnd(accountCreatedAt: number): number {
  return accountCreatedAt + TRIAL_DAYS * DAY_MS;
}

/** A started day counts as a whole one, so a new account has 30 left. */
export function getTrialDaysLeft(trialEndsAt: number, timestamp: number): number {
  return Math.min(TRIAL_DAYS, Math.max(0, Math.ceil((trialEndsAt - timestamp) / DAY_MS)));
}

/** Returns the highest tier that applies at `timestamp`. `planState` is `null` for a guest. */
export function getEntitlement(planState: PlanState | null, timestamp: number): Entitlement {
  if (planState !== null) {
    const {plan, planExpiresAt, trialEndsAt} = planState;
    const activePlan = planExpiresAt !== null && timestamp < planExpiresAt ? plan : 'none';
    if (activePlan !== 'pro' && timestamp < trialEndsAt) {
      return {tier: 'pro', isTrial: true, expiresAt: trialEndsAt};
    }
    if (activePlan !== 'none') {
      return {tier: activePlan, isTrial: false, expiresAt: planExpiresAt};
    }
  }
  return {tier: 'free', isTrial: false, expiresAt: null};
}

export function hasFeature(tier: Tier, feature: PaidFeature): boolean {
  const tiers: Tier[] = FEATURE_TIERS[feature];
  return tiers.includes(tier);
}
