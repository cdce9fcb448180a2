import type {ErrorCode} from '@dashcam/core/api/errors';

/** The server answered with an error status. `code` is the API's stable error code. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly retryAfterMs: number | null = null,
  ) {
    super(message);
  }
}

/** No usable answer arrived: the connection failed, timed out or returned something else. */
export class NetworkError extends Error {}

/** Thrown by an upload handler when no retry can succeed, as when the job's file is missing. */
export class PermanentUploadError extends Error {
  constructor(
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): error is ApiError {
  return error instanceof ApiError && codes.some(code => code === error.code);
}

/** The server sends `Retry-After` in seconds. */
export function getRetryAfterMs(headers: Record<string, string>): number | null {
  const delayS = Number(headers['retry-after']);
  return delayS > 0 ? delayS * 1000 : null;
}

/** For a response without the API's error body, such as a proxy's. It never rejects a job. */
export function createTransientError(
  status: number,
  headers: Record<string, string>,
): ApiError | NetworkError {
  const message = `Response with status ${status} has no API error body`;
  return status === 429 || status >= 500
    ? new ApiError(status, 'service_unavailable', message, getRetryAfterMs(headers))
    : new NetworkError(message);
}
