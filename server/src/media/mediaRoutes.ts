import {API_LIMITS} from '@dashcam/core/api/limits';
import {type CloudMedia, mediaEndpoints} from '@dashcam/core/api/mediaEndpoints';
import type {FastifyInstance} from 'fastify';

import type {ServerContext} from '../context';
import type {MediaTable} from '../database/schema';
import {ApiError} from '../http/ApiError';
import {createPage} from '../http/createPage';
import {registerEndpoint} from '../http/registerEndpoint';
import {deleteRecord} from '../retention/tombstones';
import {createUpload} from './createUpload';
import {createDownloadUrl} from './downloadRoutes';
import {deleteMediaRows, findMedia, listMedia} from './mediaQueries';

export function registerMediaRoutes(server: FastifyInstance, context: ServerContext): void {
  const {database, clock} = context;

  /** The response schema drops the columns that `CloudMedia` lacks. */
  function toCloudMedia(media: MediaTable, sessionId: string): CloudMedia {
    return {...media, url: createDownloadUrl(context, media, sessionId)};
  }

  registerEndpoint(server, context, mediaEndpoints.createMediaUpload, input => {
    const {account, params, body} = input;
    const key = {userId: account.id, kind: params.kind, id: params.mediaId};
    return createUpload(context, input, key, body);
  });

  registerEndpoint(server, context, mediaEndpoints.getMedia, async input => {
    const {account, sessionId, params} = input;
    const key = {userId: account.id, kind: params.kind, id: params.mediaId};
    const media = await findMedia(database, key, clock.getTimestamp());
    if (media === undefined) {
      throw new ApiError('not_found', `${key.kind} (${key.id}) is not stored`);
    }
    return toCloudMedia(media, sessionId);
  });

  registerEndpoint(server, context, mediaEndpoints.listMedia, async input => {
    const {account, sessionId, params, query} = input;
    const filter = {userId: account.id, kind: params.kind, tripId: query.tripId};
    const rows = await listMedia(database, filter, query.cursor, clock.getTimestamp());
    const items = rows.map(media => toCloudMedia(media, sessionId));
    return createPage(items, API_LIMITS.pageSize, media => media.id);
  });

  registerEndpoint(server, context, mediaEndpoints.deleteMedia, ({account, params}) => {
    const key = {userId: account.id, kind: params.kind, id: params.mediaId};
    return deleteRecord(context, key, transaction => deleteMediaRows(transaction, key));
  });
}
