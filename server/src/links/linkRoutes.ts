import {linkEndpoints, type ShareLink} from '@dashcam/core/api/linkEndpoints';
import fastifyCompress from '@fastify/compress';
import type {FastifyInstance} from 'fastify';

import {enforceRateLimit, getAddressSubject, MINUTE_MS, type RateLimit} from '../auth/rateLimit';
import {verifySignedUrl} from '../auth/signedUrl';
import type {ServerContext} from '../context';
import {ApiError} from '../http/ApiError';
import {registerEndpoint} from '../http/registerEndpoint';
import {createLink} from './createLink';
import {deleteLink, findActiveLink, type LinkRow, listActiveLinks} from './linkQueries';
import {loadLinkStatus, loadSharedTrips, SHARED_ROUTE_PATH} from './sharedRoute';
import {SHARE_PAGE_PATH} from './sharePageRoutes';

/** For each address. An open page loads the route about once a minute during a trip. */
const ROUTE_LOAD_LIMIT: RateLimit = {name: 'shared_route', maxCount: 120, windowMs: MINUTE_MS};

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

  registerEndpoint(server, context, linkEndpoints.getLinkStatus, async ({params}) => {
    const link = await findActiveLink(database, {id: params.linkId}, clock.getTimestamp());
    if (link === undefined) {
      throw new ApiError('not_found', 'The link is unknown, expired or cancelled');
    }
    return loadLinkStatus(context, link);
  });

  server.get(
    SHARED_ROUTE_PATH,
    {schema: {summary: 'Get the trimmed route of an active link, by its signed `routeUrl`.'}},
    async request => {
      const key = verifySignedUrl(context, request);
      const link = await findActiveLink(database, {key}, clock.getTimestamp());
      if (link === undefined) {
        throw new ApiError('invalid_signature', 'The link is expired or cancelled');
      }
      const subject = getAddressSubject(config.secret, request.ip);
      await enforceRateLimit(context, ROUTE_LOAD_LIMIT, subject);
      return loadSharedTrips(context, link);
    },
  );
}
