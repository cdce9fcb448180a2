import {z} from 'zod';

import {PRODUCT_IDS, STORES} from '../plans/products';
import {accountEndpoints} from './accountEndpoints';
import type {Endpoint} from './endpoint';
import {timestampSchema} from './fields';

/** Apple's signed transaction, which holds three certificates, has about 6,000 characters. */
const MAX_PURCHASE_TOKEN_LENGTH = 20_000;

const subscriptionSchema = z.object({
  store: z.enum(STORES),
  productId: z.enum(PRODUCT_IDS),
  /** The product that replaces `productId` at the next renewal. */
  nextProductId: z.enum(PRODUCT_IDS).nullable(),
  /**
   * Only `active` and `grace` (a renewal failed and the store keeps access open) grant the plan.
   * `pending` awaits its first payment. `suspended` is on hold or paused, and can resume.
   * `ended` is expired, refunded or revoked.
   */
  status: z.enum(['pending', 'active', 'grace', 'suspended', 'ended']),
  /** The end of the paid period, or of the grace period. */
  expiresAt: timestampSchema,
  willRenew: z.boolean(),
});

const billingStateSchema = accountEndpoints.getAccount.response.extend({
  /** `null` unless the account has one that is `active`, `grace` or `suspended`. */
  subscription: subscriptionSchema.nullable(),
  /** The stores whose purchases this server can verify. */
  configuredStores: z.array(z.enum(STORES)),
});

export type Subscription = z.infer<typeof subscriptionSchema>;
export type BillingState = z.infer<typeof billingStateSchema>;

export function grantsPlan({status}: Subscription): boolean {
  return status === 'active' || status === 'grace';
}

export const billingEndpoints = {
  getBillingState: {
    method: 'GET',
    path: '/v1/billing',
    summary: 'Get the account with its current subscription.',
    access: 'session',
    response: billingStateSchema,
  },
  submitPurchase: {
    method: 'POST',
    path: '/v1/purchases',
    summary: 'Verify a purchase with its store and bind it to the account. It is safe to repeat.',
    access: 'session',
    body: z.object({
      store: z.enum(STORES),
      /** Apple's signed transaction or Google's purchase token. */
      purchaseToken: z
        .string()
        .max(MAX_PURCHASE_TOKEN_LENGTH)
        .regex(/^\w[\w.-]*$/),
    }),
    response: billingStateSchema,
  },
} as const satisfies Record<string, Endpoint>;
