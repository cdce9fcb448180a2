import {linkEndpoints, type ShareLink} from '@dashcam/core/api/linkEndpoints';
import fastifyCompress from '@fastify/compress';
import type {FastifyInstance} from 'fastify';
import type {ZodTypeProvider} from 'fastify-type-provider-zod';
import {z} from 'zod';

import {enforceRateLimit} from '../auth/rateLimit';
import {signedQuerySchema, verifySignedUrl} from '../auth/signedUrl';
import type {ServerContext} from '../context';
import {ApiError} from '../http/ApiError';
import {registerEndpoint} from '../http/registerEndpoint';
import {createLink} from './createLink';
import {ROUTE_PART_LIMIT, STATUS_LIMIT} from './linkLimits';
import {deleteLink, findActiveLink, type LinkRow, listActiveLinks} from './linkQueries';
import {loadLinkStatus, loadRoutePart, SHARED_ROUTE_PATH} from './sharedRoute';
import {SHARE_PAGE_PATH} from './sharePageRoutes';

export async function registerLinkRoutes(
  server: FastifyInstance,
  context: ServerContext,
): Promise<void> {
  const {database, clock, config} = context;
  await server.register(fastifyCompress, {globalDecompression: false});

  const addUrl = (link: LinkRow): ShareLink => ({
    ...link,
    url: `${config.publicUrl}${SHARE_PAGE_PATH}/${link.id}`,
  });

  registerEndpoint(server, context, linkEndpoints.createLink, async ({account, body}) =>
    addUrl(await createLink(context, account, body)),
  );

  registerEndpoint(server, context, linkEndpoints.listLinks, async ({account}) =>
    (await listActiveLinks(database, account.id, clock.getTimestamp())).map(addUrl),
  );

  registerEndpoint(server, context, linkEndpoints.cancelLink, ({account, params}) =>
    deleteLink(database, account.id, params.linkId),
  );

  registerEndpoint(server, context, linkEndpoints.getLinkStatus, async ({params, address}) => {
    await enforceRateLimit(context, STATUS_LIMIT, {address});
    const link = await findActiveLink(database, {id: params.linkId}, clock.getTimestamp());
    if (link === undefined) {
      throw new ApiError('not_found', 'The link is unknown, expired or cancelled');
    }
    return loadLinkStatus(context, link);
  });

  server.withTypeProvider<ZodTypeProvider>().route({
    method: 'GET',
    url: `${SHARED_ROUTE_PATH}/:partIndex`,
    schema: {
      summary: "Get one of an active link's `routeParts` through its signed URL.",
      params: z.object({partIndex: z.coerce.number().int()}),
      querystring: signedQuerySchema.partial(),
    },
    async handler(request) {
      const key = verifySignedUrl(context, request);
      const link = await findActiveLink(database, {key}, clock.getTimestamp());
      if (link === undefined) {
        throw new ApiError('invalid_signature', 'The link is expired or cancelled');
      }
      await enforceRateLimit(context, ROUTE_PART_LIMIT, {address: request.ip});
      return loadRoutePart(context, link, request.params.partIndex);
    },
  });
}
