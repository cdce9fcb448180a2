import {billingEndpoints, type BillingState} from '@dashcam/core/api/billingEndpoints';
import {HOUR_MS} from '@dashcam/core/durations';
import {STORES} from '@dashcam/core/plans/products';
import type {FastifyInstance} from 'fastify';
import type {ZodTypeProvider} from 'fastify-type-provider-zod';
import {z} from 'zod';

import {readAccount} from '../account/accountQueries';
import {enforceRateLimit, type RateLimit} from '../auth/rateLimit';
import type {ServerContext} from '../context';
import {ApiError} from '../http/ApiError';
import {registerEndpoint} from '../http/registerEndpoint';
import {applyNotification} from './applyNotification';
import {findCurrentSubscription} from './currentSubscription';
import {getStoreGateway} from './storeGateway';
import {refreshDueSubscriptions, synchronizeSubscription} from './synchronizeSubscription';

/** Each submission spends the quota of a store's API. */
const PURCHASE_LIMIT: RateLimit = {name: 'purchases', maxCount: 60, windowMs: HOUR_MS};

export function registerBillingRoutes(server: FastifyInstance, serverContext: ServerContext): void {
  const context = {...serverContext, log: server.log};

  registerEndpoint(server, context, billingEndpoints.getBillingState, async ({account}) => {
    await refreshDueSubscriptions(context, account.id);
    return readBillingState(context, account.id);
  });

  registerEndpoint(server, context, billingEndpoints.submitPurchase, async ({account, body}) => {
    const {store, purchaseToken} = body;
    await enforceRateLimit(context, PURCHASE_LIMIT, {userId: account.id});
    const id = await getStoreGateway(context.storeGateways, store).getSubscriptionId(purchaseToken);
    const ownerId = await synchronizeSubscription(context, {store, id}, account.id);
    if (ownerId !== account.id) {
      throw new ApiError('purchase_conflict', 'The purchase belongs to another account');
    }
    return readBillingState(context, account.id);
  });

  server.withTypeProvider<ZodTypeProvider>().post(
    '/v1/store-notifications/:store',
    {
      schema: {
        summary: 'Receive a notification that Apple signed or that Google Pub/Sub pushed.',
        params: z.object({store: z.enum(STORES)}),
      },
    },
    async ({params: {store}, headers: {authorization}, body}, reply) => {
      const gateway = getStoreGateway(context.storeGateways, store);
      const notification = await gateway.verifyNotification({authorization, body});
      if (notification) {
        await applyNotification(context, store, notification);
      }
      return reply.status(204).send();
    },
  );
}

async function readBillingState(context: ServerContext, userId: string): Promise<BillingState> {
  const {database, clock, storeGateways} = context;
  const serverTimestamp = clock.getTimestamp();
  return {
    account: await readAccount(database, userId),
    serverTimestamp,
    subscription: await findCurrentSubscription(database, userId, serverTimestamp),
    configuredStores: STORES.filter(store => store in storeGateways),
  };
}
