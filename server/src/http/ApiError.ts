import type {ErrorCode} from '@dashcam/core/api/errors';

interface ApiErrorOptions extends ErrorOptions {
  retryAfterS?: number;
}

/** An expected refusal. `message` goes to the client, and to the log when the status is 5xx. */
export class ApiError extends Error {
  override name = 'ApiError';
  readonly retryAfterS: number | undefined;

  constructor(
    readonly code: ErrorCode,
    message: string,
    options: ApiErrorOptions = {},
  ) {
    super(message, options);
    this.retryAfterS = options.retryAfterS;
  }
}

/** For a request whose account was deleted after it had been authenticated. */
export function createDeletedAccountError(): ApiError {
  return new ApiError('unauthorized', 'The account was deleted');
}
