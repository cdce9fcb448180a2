import type {FastifyInstance} from 'fastify';
import {sql} from 'kysely';

import type {ServerContext} from '../context';
import {ApiError} from '../http/ApiError';

export function registerHealthRoutes(server: FastifyInstance, context: ServerContext): void {
  server.get(
    '/health',
    {exposeHeadRoute: true, schema: {summary: 'The process is running.'}},
    () => ({status: 'ok'}),
  );

  server.get(
    '/ready',
    {
      exposeHeadRoute: true,
      schema: {summary: 'The database answers and the media volume is writable.'},
    },
    async () => {
      await sql`select 1`.execute(context.database);
      if (!(await context.mediaVolume.isWritable())) {
        throw new ApiError('service_unavailable', 'MEDIA_DIRECTORY is not writable');
      }
      return {status: 'ok'};
    },
  );
}
