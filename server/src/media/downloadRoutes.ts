import {idSchema} from '@dashcam/core/api/fields';
import {mediaParamsSchema} from '@dashcam/core/api/mediaEndpoints';
import type {FastifyInstance} from 'fastify';
import type {ZodTypeProvider} from 'fastify-type-provider-zod';

import {createSignedUrl, signedQuerySchema} from '../auth/signedUrl';
import type {ServerContext} from '../context';
import {ApiError} from '../http/ApiError';
import {findMedia, type MediaKey} from './mediaQueries';
import {sendMediaFile} from './sendMediaFile';

export function createDownloadUrl(
  context: ServerContext,
  {userId, kind, id}: MediaKey,
  sessionId: string,
): string {
  return createSignedUrl(context, `/v1/files/${userId}/${kind}/${id}`, sessionId);
}

export function registerDownloadRoutes(server: FastifyInstance, context: ServerContext): void {
  const {database, clock} = context;

  server.withTypeProvider<ZodTypeProvider>().route({
    method: ['GET', 'HEAD'],
    url: '/v1/files/:ownerId/:kind/:mediaId',
    schema: {
      summary: 'Download a file through a signed URL. Supports Range.',
      params: mediaParamsSchema.extend({ownerId: idSchema}),
      querystring: signedQuerySchema.partial(),
    },
    handler: ({params: {ownerId, kind, mediaId}}, reply) =>
      sendMediaFile(context, reply, async userId => {
        const media = await findMedia(database, {userId, kind, id: mediaId}, clock.getTimestamp());
        if (media?.userId !== ownerId) {
          throw new ApiError('not_found', `${kind} (${mediaId}) is not stored`);
        }
        return media;
      }),
  });
}
