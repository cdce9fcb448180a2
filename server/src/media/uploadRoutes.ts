import {idSchema} from '@dashcam/core/api/fields';
import {ERRORS, Server as TusServer} from '@tus/server';
import type {FastifyInstance} from 'fastify';
import {z} from 'zod';

import {authenticateSignedUrl} from '../auth/authentication';
import {createSignedUrl, signedQuerySchema} from '../auth/signedUrl';
import type {ServerContext} from '../context';
import {ApiError} from '../http/ApiError';
import {assertBackupConsent} from '../privacy/consent';
import {PostgresLocker} from './PostgresLocker';
import {UploadStore} from './UploadStore';

const UPLOADS_PATH = '/v1/uploads';
const PATCH_CONTENT_TYPE = 'application/offset+octet-stream';
/** How long a request may go on after a newer one has asked for its lock. */
const LOCK_DRAIN_TIMEOUT_MS = 100;

export function createUploadUrl(
  context: ServerContext,
  uploadId: string,
  sessionId: string,
): string {
  return createSignedUrl(context, `${UPLOADS_PATH}/${uploadId}`, sessionId);
}

/** tus reports its own refusals as `{status_code, body}`. */
function translateTusError(error: Error | {status_code: number; body: string}): Error {
  if (!('status_code' in error)) {
    return error;
  }
  if (error === ERRORS.INVALID_OFFSET || error === ERRORS.ABORTED) {
    return new ApiError('offset_mismatch', 'Upload-Offset must equal the stored offset');
  }
  const code = error.status_code === 413 ? 'payload_too_large' : 'invalid_request';
  return new ApiError(code, error.body.trim());
}

/** HEAD and PATCH of tus 1.0.0. `createMediaUpload` takes the place of its creation request. */
export function registerUploadRoutes(server: FastifyInstance, context: ServerContext): void {
  const tusServer = new TusServer({
    path: UPLOADS_PATH,
    datastore: new UploadStore(context),
    locker: new PostgresLocker(context.database),
    lockDrainTimeout: LOCK_DRAIN_TIMEOUT_MS,
    allowedOrigins: () => false,
    getFileIdFromRequest: request => new URL(request.url).pathname.split('/').at(-1),
    // Thrown out of `handle`, so that the server's error handler writes the response.
    onResponseError(_request, error) {
      throw translateTusError(error);
    },
  });

  // tus reads the body as a stream.
  server.removeAllContentTypeParsers();
  server.addContentTypeParser(PATCH_CONTENT_TYPE, (_request, _payload, done) => done(null));

  server.route({
    method: ['HEAD', 'PATCH'],
    url: `${UPLOADS_PATH}/:uploadId`,
    schema: {
      summary: 'Read the offset (HEAD) or append bytes (PATCH) through a signed tus 1.0.0 URL.',
      params: z.object({uploadId: idSchema}),
      querystring: signedQuerySchema,
      headers: z.looseObject({
        'tus-resumable': z.literal('1.0.0'),
        'upload-offset': z
          .string()
          .regex(/^(0|[1-9]\d{0,14})$/)
          .optional(),
      }),
    },
    async onRequest(request) {
      const {account} = await authenticateSignedUrl(context, request);
      assertBackupConsent(account);
    },
    async handler(request, reply) {
      await tusServer.handle(request.raw, reply.raw);
      reply.hijack();
    },
  });
}
