import {idSchema} from '@dashcam/core/api/fields';
import type {FastifyInstance} from 'fastify';
import type {ZodTypeProvider} from 'fastify-type-provider-zod';
import {z} from 'zod';

import {signedQuerySchema} from '../auth/signedUrl';
import type {ServerContext} from '../context';
import {ApiError} from '../http/ApiError';
import {sendMediaFile} from '../media/sendMediaFile';
import {isSharingAllowed} from './followedPeople';
import {findSharedPhoto} from './followingQueries';

/** The signature names the viewer's session. The grant and the plan are read on every request. */
export function registerSharedPhotoRoutes(server: FastifyInstance, context: ServerContext): void {
  const {database, clock} = context;

  server.withTypeProvider<ZodTypeProvider>().route({
    method: 'GET',
    url: '/v1/family/grants/:grantId/photos/:photoId',
    schema: {
      summary: 'Download a photo of a followed person through a signed URL.',
      params: z.object({grantId: idSchema, photoId: idSchema}),
      querystring: signedQuerySchema.partial(),
    },
    handler: ({params}, reply) =>
      sendMediaFile(context, reply, async viewerId => {
        const timestamp = clock.getTimestamp();
        const photo = await findSharedPhoto(database, {...params, viewerId}, timestamp);
        if (photo === undefined || !isSharingAllowed(photo, timestamp)) {
          throw new ApiError('not_found', `photo (${params.photoId}) is not shared`);
        }
        return photo;
      }),
  });
}
