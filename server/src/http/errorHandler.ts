import {ERROR_STATUSES, type ErrorCode} from '@dashcam/core/api/errors';
import type {FastifyError, FastifyReply, FastifyRequest} from 'fastify';

import {isMissingUserError, isTransientDatabaseError} from '../database/databaseErrors';
import {ApiError, createDeletedAccountError} from './ApiError';

const MAX_MESSAGE_LENGTH = 500;
const FULL_VOLUME_CODES = ['ENOSPC', 'EDQUOT'];

/** Refusals by Fastify and its plugins. Any other 4xx of theirs is `invalid_request`. */
const CODES_BY_STATUS: Record<number, ErrorCode> = {
  404: 'not_found',
  413: 'payload_too_large',
  415: 'unsupported_media_type',
  416: 'range_not_satisfiable',
};

function toApiError(error: FastifyError): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (error.statusCode !== undefined && error.statusCode < 500) {
    const code = CODES_BY_STATUS[error.statusCode] ?? 'invalid_request';
    return new ApiError(code, error.message.slice(0, MAX_MESSAGE_LENGTH));
  }
  if (isMissingUserError(error)) {
    return createDeletedAccountError();
  }
  if (isTransientDatabaseError(error)) {
    return new ApiError('service_unavailable', 'The database is unavailable');
  }
  if (FULL_VOLUME_CODES.includes(error.code)) {
    return new ApiError('storage_full', 'The media volume is full');
  }
  return new ApiError('internal_error', 'The request failed unexpectedly');
}

/** Answers any error with `{code, message}`. */
export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const {code, message, retryAfterS} = toApiError(error);
  const status = ERROR_STATUSES[code];
  if (status >= 500) {
    request.log.error({err: error}, code);
  }
  if (retryAfterS !== undefined) {
    reply.header('retry-after', retryAfterS);
  }
  reply.status(status).send({code, message});
}
