import {exportScopeSchema, privacyEndpoints} from '@dashcam/core/api/privacyEndpoints';
import {HOUR_MS} from '@dashcam/core/durations';
import type {FastifyInstance} from 'fastify';
import type {ZodTypeProvider} from 'fastify-type-provider-zod';
import {z} from 'zod';

import {assertSessionActive, authenticateSignedUrl} from '../../auth/authentication';
import {enforceRateLimit, type RateLimit} from '../../auth/rateLimit';
import {createSignedUrl, signedQuerySchema} from '../../auth/signedUrl';
import type {ServerContext} from '../../context';
import {registerEndpoint} from '../../http/registerEndpoint';
import {sendRevocableStream} from '../../http/sendRevocableStream';
import {createZipStream} from './createZipStream';
import {listExportEntries} from './tableExporters';

const EXPORTS_PATH = privacyEndpoints.createExportUrl.path;
const DOWNLOAD_LIMIT: RateLimit = {name: 'export_downloads', maxCount: 10, windowMs: HOUR_MS};

export function registerExportRoutes(server: FastifyInstance, context: ServerContext): void {
  registerEndpoint(server, context, privacyEndpoints.createExportUrl, async input => ({
    url: createSignedUrl(context, `${EXPORTS_PATH}/${input.body.scope}`, input.sessionId),
  }));

  server.withTypeProvider<ZodTypeProvider>().route({
    method: 'GET',
    url: `${EXPORTS_PATH}/:scope`,
    schema: {
      summary: "Download the account's data as a ZIP through a signed URL.",
      params: z.object({scope: exportScopeSchema}),
      querystring: signedQuerySchema.partial(),
    },
    async handler(request, reply) {
      const {account, sessionId} = await authenticateSignedUrl(context, request);
      await enforceRateLimit(context, DOWNLOAD_LIMIT, {userId: account.id});
      const timestamp = context.clock.getTimestamp();
      const entries = listExportEntries({...context, ...request.params, account, timestamp});
      const archive = createZipStream(entries, new Date(timestamp));
      reply
        .type('application/zip')
        .header('content-disposition', 'attachment; filename="dashcam-gps-data.zip"');
      return sendRevocableStream(reply, archive, () => assertSessionActive(context, sessionId));
    },
  });
}
