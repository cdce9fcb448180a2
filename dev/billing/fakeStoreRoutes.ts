import {randomUUID} from 'node:crypto';

import type {FastifyInstance} from 'fastify';

import {type FakeStoreGateway, FAKE_STORE_AUTHORIZATION} from './FakeStoreGateway';
import {FAKE_STORE_PATH, type FakeStoreUpdate} from './fakeStoreUpdate';

export function registerFakeStoreRoutes(server: FastifyInstance, gateway: FakeStoreGateway): void {
  server.put<{Body: FakeStoreUpdate}>(
    FAKE_STORE_PATH,
    {schema: {hide: true}},
    async ({body: {subscription, sendsNotification}}, reply) => {
      gateway.subscriptions.set(subscription.id, subscription);
      if (!sendsNotification) {
        return reply.status(204).send();
      }
      const delivery = await server.inject({
        method: 'POST',
        url: `/v1/store-notifications/${subscription.store}`,
        headers: {authorization: FAKE_STORE_AUTHORIZATION},
        payload: {id: randomUUID(), subscriptionId: subscription.id},
      });
      return reply.status(delivery.statusCode).send();
    },
  );
}
