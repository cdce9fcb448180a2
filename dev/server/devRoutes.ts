import type {FastifyInstance} from 'fastify';
import type {ZodTypeProvider} from 'fastify-type-provider-zod';
import {z} from 'zod';

import type {ServerContext} from '../../server/src/context';
import {purgeExpiredRecords} from '../../server/src/retention/purge';
import type {FakeMailer} from './FakeMailer';
import type {MovableClock} from './MovableClock';

/** The routes that the control panel and tests use to reach the fakes. */
export function registerDevRoutes(
  untypedServer: FastifyInstance,
  context: ServerContext,
  {mailer, clock}: {mailer: FakeMailer; clock: MovableClock},
): void {
  const server = untypedServer.withTypeProvider<ZodTypeProvider>();

  server.get(
    '/dev-api/mailbox',
    {schema: {hide: true, querystring: z.object({email: z.string().optional()})}},
    request => mailer.getMessages(request.query.email),
  );

  server.get('/dev-api/clock', {schema: {hide: true}}, () => ({offsetMs: clock.offsetMs}));

  server.put(
    '/dev-api/clock',
    {schema: {hide: true, body: z.object({offsetMs: z.number()})}},
    async request => {
      const offsetMs = Math.round(request.body.offsetMs);
      if (offsetMs < clock.offsetMs) {
        // A window that opened in the future would otherwise stay open until then.
        await context.database.deleteFrom('rateLimits').execute();
      }
      clock.offsetMs = offsetMs;
      return {offsetMs};
    },
  );

  // The scheduled purge follows real time, not the moved clock.
  server.post('/dev-api/purge', {schema: {hide: true}}, async (_request, reply) => {
    await purgeExpiredRecords(context);
    return reply.status(204).send();
  });
}
