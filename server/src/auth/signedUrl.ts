import {idSchema, timestampQuerySchema} from '@dashcam/core/api/fields';
import {API_LIMITS} from '@dashcam/core/api/limits';
import type {FastifyRequest} from 'fastify';
import {z} from 'zod';

import type {ServerContext} from '../context';
import {ApiError} from '../http/ApiError';
import {areHashesEqual, computeKeyedHash} from './keyedHash';

export const signedQuerySchema = z.object({
  subject: idSchema,
  expires: timestampQuerySchema,
  signature: z.string(),
});

function computeSignature(secret: string, path: string, subject: string, expires: number): string {
  return computeKeyedHash(secret, 'url', `${path}\n${subject}\n${expires}`);
}

/**
 * Returns a short-lived absolute URL for `path`. `subject` is the UUID of what grants the access,
 * such as a session. The route looks it up on every request, so revoking it ends the URL.
 */
export function createSignedUrl(
  {config, clock}: ServerContext,
  path: string,
  subject: string,
  issuedAt = clock.getTimestamp(),
): string {
  const expires = issuedAt + API_LIMITS.signedUrlLifetimeMs;
  const signature = computeSignature(config.secret, path, subject, expires);
  return `${config.publicUrl}${path}?subject=${subject}&expires=${expires}&signature=${signature}`;
}

/**
 * Returns the subject of the request's signed URL.
 * @throws ApiError `invalid_signature`.
 */
export function verifySignedUrl({config, clock}: ServerContext, request: FastifyRequest): string {
  const {data: query} = signedQuerySchema.safeParse(request.query);
  const [path = ''] = request.url.split('?', 1);
  if (
    query === undefined ||
    query.expires <= clock.getTimestamp() ||
    !areHashesEqual(
      computeSignature(config.secret, path, query.subject, query.expires),
      query.signature,
    )
  ) {
    throw new ApiError('invalid_signature', 'The URL is unsigned, altered or expired');
  }
  return query.subject;
}
