import {idSchema} from '@dashcam/core/api/fields';
import {mediaParamsSchema} from '@dashcam/core/api/mediaEndpoints';
import fastifyStatic from '@fastify/static';
import type {FastifyInstance} from 'fastify';
import type {ZodTypeProvider} from 'fastify-type-provider-zod';

import {authenticateSignedUrl} from '../auth/authentication';
import {createSignedUrl, signedQuerySchema} from '../auth/signedUrl';
import type {ServerContext} from '../context';
import {ApiError} from '../http/ApiError';
import {findMedia, type MediaKey} from './mediaQueries';

export function createDownloadUrl(
  context: ServerContext,
  {userId, kind, id}: MediaKey,
  sessionId: string,
): string {
  return createSignedUrl(context, `/v1/files/${userId}/${kind}/${id}`, sessionId);
}

export function registerDownloadRoutes(server: FastifyInstance, context: ServerContext): void {
  const {database, config, clock} = context;
  server.register(fastifyStatic, {root: config.mediaDirectory, serve: false, cacheControl: false});

  server.withTypeProvider<ZodTypeProvider>().route({
    method: ['GET', 'HEAD'],
    url: '/v1/files/:ownerId/:kind/:mediaId',
    schema: {
      summary: 'Download a file through a signed URL. Supports Range.',
      params: mediaParamsSchema.extend({ownerId: idSchema}),
      querystring: signedQuerySchema.partial(),
    },
    async handler(request, reply) {
      const {account} = await authenticateSignedUrl(context, request);
      const {ownerId, kind, mediaId} = request.params;
      const key = {userId: ownerId, kind, id: mediaId};
      const media = await findMedia(database, key, clock.getTimestamp());
      if (media === undefined || media.userId !== account.id) {
        throw new ApiError('not_found', `${kind} (${mediaId}) is not stored`);
      }
      return reply.sendFile(media.storageKey);
    },
  });
}
