import {idSchema} from '@dashcam/core/api/fields';
import fastifyStatic from '@fastify/static';
import type {FastifyInstance} from 'fastify';
import type {ZodTypeProvider} from 'fastify-type-provider-zod';
import {z} from 'zod';

import {authenticateSignedUrl} from '../auth/authentication';
import {signedQuerySchema} from '../auth/signedUrl';
import type {ServerContext} from '../context';
import {ApiError} from '../http/ApiError';
import {isSharingAllowed} from './followedPeople';
import {findSharedPhoto} from './followingQueries';

/** The signature names the viewer's session. The grant and the plan are read on every request. */
export function registerSharedPhotoRoutes(server: FastifyInstance, context: ServerContext): void {
  const {database, config, clock} = context;
  server.register(fastifyStatic, {root: config.mediaDirectory, serve: false, cacheControl: false});

  server.withTypeProvider<ZodTypeProvider>().route({
    method: 'GET',
    url: '/v1/family/grants/:grantId/photos/:photoId',
    schema: {
      summary: 'Download a photo of a followed person through a signed URL.',
      params: z.object({grantId: idSchema, photoId: idSchema}),
      querystring: signedQuerySchema.partial(),
    },
    async handler(request, reply) {
      const {account} = await authenticateSignedUrl(context, request);
      const timestamp = clock.getTimestamp();
      const key = {...request.params, viewerId: account.id};
      const photo = await findSharedPhoto(database, key, timestamp);
      if (photo === undefined || !isSharingAllowed(photo, timestamp)) {
        throw new ApiError('not_found', `photo (${key.photoId}) is not shared`);
      }
      return reply.sendFile(photo.storageKey);
    },
  });
}
