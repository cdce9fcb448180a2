import type {Plan, PlanPeriod} from './entitlement';

/** The iOS bundle id and the Android package name. */
export const APPLICATION_ID = 'br.app.dashcamgps';

export const STORES = ['app_store', 'play_store'] as const;

/** The same in both stores. */
export const PRODUCT_IDS = [
  'essential_monthly',
  'essential_yearly',
  'pro_monthly',
  'pro_yearly',
] as const;

export type Store = (typeof STORES)[number];
export type ProductId = (typeof PRODUCT_IDS)[number];
export type PaidPlan = Exclude<Plan, 'none'>;

export const PRODUCTS: Record<ProductId, {plan: PaidPlan; period: PlanPeriod}> = {
  essential_monthly: {plan: 'essential', period: 'monthly'},
  essential_yearly: {plan: 'essential', period: 'yearly'},
  pro_monthly: {plan: 'pro', period: 'monthly'},
  pro_yearly: {plan: 'pro', period: 'yearly'},
};

export function getProductId(plan: PaidPlan, period: PlanPeriod): ProductId {
  return `${plan}_${period}`;
}

/** Returns `null` for an id that is not one of `PRODUCT_IDS`. */
export function parseProductId(id: string | null | undefined): ProductId | null {
  return PRODUCT_IDS.find(productId => productId === id) ?? null;
}

/** An upgrade starts at once. Any other change waits for the end of the period that is paid for. */
export function isUpgrade(fromProductId: ProductId, toProductId: ProductId): boolean {
  return PRODUCTS[fromProductId].plan === 'essential' && PRODUCTS[toProductId].plan === 'pro';
}
