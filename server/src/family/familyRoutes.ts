import {familyEndpoints} from '@dashcam/core/api/familyEndpoints';
import {idSchema} from '@dashcam/core/api/fields';
import fastifyStatic from '@fastify/static';
import type {FastifyInstance} from 'fastify';
import type {ZodTypeProvider} from 'fastify-type-provider-zod';
import {z} from 'zod';

import {assertFeature} from '../account/assertFeature';
import {authenticateSessionId} from '../auth/authentication';
import {signedQuerySchema, verifySignedUrl} from '../auth/signedUrl';
import type {ServerContext} from '../context';
import {ApiError} from '../http/ApiError';
import {registerEndpoint} from '../http/registerEndpoint';
import {isSharingAllowed, listFollowedPeople} from './followedPeople';
import {findSharedPhoto} from './followingQueries';
import {deleteGrant, listViewers} from './grantQueries';
import {acceptInvite, createInvite} from './invites';
import {saveLiveUpdate} from './livePositions';

export function registerFamilyRoutes(server: FastifyInstance, context: ServerContext): void {
  const {database, preparedDatabase, clock} = context;

  registerEndpoint(server, context, familyEndpoints.createInvite, ({account}) =>
    createInvite(context, account),
  );

  registerEndpoint(server, context, familyEndpoints.acceptInvite, ({account, body}) =>
    acceptInvite(context, account, body.code),
  );

  registerEndpoint(server, context, familyEndpoints.deleteGrant, ({account, params}) =>
    deleteGrant(database, params.grantId, account.id),
  );

  registerEndpoint(server, context, familyEndpoints.listViewers, ({account}) =>
    listViewers(preparedDatabase, account.id, clock.getTimestamp()),
  );

  registerEndpoint(server, context, familyEndpoints.listFollowedPeople, async session => {
    const serverTimestamp = clock.getTimestamp();
    return {people: await listFollowedPeople(context, session, serverTimestamp), serverTimestamp};
  });

  registerEndpoint(server, context, familyEndpoints.updateLivePosition, ({account, body}) => {
    assertFeature(account, 'familyLive', clock.getTimestamp());
    return saveLiveUpdate(context, account.id, body);
  });

  registerEndpoint(server, context, familyEndpoints.endLiveTrip, ({account, body}) =>
    saveLiveUpdate(context, account.id, {...body, position: null}),
  );

  registerPhotoRoute(server, context);
}

/** The signature names the viewer's session. The grant and the plan are read on every request. */
function registerPhotoRoute(server: FastifyInstance, context: ServerContext): void {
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
      const {account} = await authenticateSessionId(context, verifySignedUrl(context, request));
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
