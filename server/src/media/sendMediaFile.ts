import send from '@fastify/send';
import type {FastifyReply} from 'fastify';

import {assertSessionActive, authenticateSignedUrl} from '../auth/authentication';
import type {ServerContext} from '../context';
import {ApiError} from '../http/ApiError';
import {sendRevocableStream} from '../http/sendRevocableStream';

/**
 * Answers the request of a signed URL with a file of the media volume, and supports `Range`.
 * `authorizeFile` rejects unless the account may read the file. It runs again during the download.
 */
export async function sendMediaFile(
  context: ServerContext,
  reply: FastifyReply,
  authorizeFile: (userId: string) => Promise<{storageKey: string}>,
): Promise<FastifyReply> {
  const {account, sessionId} = await authenticateSignedUrl(context, reply.request);
  const {storageKey} = await authorizeFile(account.id);
  const result = await send(reply.request.raw, storageKey, {
    root: context.config.mediaDirectory,
    cacheControl: false,
  });
  if (result.statusCode === 404) {
    // The library's own message holds the file's path.
    throw new ApiError('not_found', 'The file is missing from the media volume');
  }
  if (result.type === 'error') {
    throw result.metadata.error;
  }
  reply.status(result.statusCode).headers(result.headers);
  return sendRevocableStream(reply, result.stream, async () => {
    await assertSessionActive(context, sessionId);
    await authorizeFile(account.id);
  });
}
