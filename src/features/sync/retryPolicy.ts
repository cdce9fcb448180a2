import {ApiError, hasErrorCode, NetworkError, PermanentUploadError} from './requestErrors';
import type {UploadStatus} from './uploadJob';

const MAX_RETRY_COUNT = 5;
const FIRST_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_AFTER_MS = 3_600_000;

/** Client-error statuses that a later attempt can get past. */
const TRANSIENT_CLIENT_STATUSES = [401, 408, 423, 425, 429];
/** The server is down or its media volume is full, which says nothing about the job. */
const OUTAGE_STATUSES = [502, 503, 504, 507];

export interface UploadFailure {
  status: UploadStatus;
  /** Time until the failed job's next attempt. */
  jobDelayMs: number;
  /** Time until any job of the same kind starts, so that an outage does not drain a backlog. */
  kindDelayMs: number;
  isOutage: boolean;
}

/** A 4xx or a `PermanentUploadError` rejects the job. Anything else retries after 2, 4 … 32 s. */
export function classifyFailure(error: unknown, previousFailureCount: number): UploadFailure {
  const failureCount = previousFailureCount + 1;
  const errorCode = getErrorCode(error);
  if (isPermanentError(error)) {
    const status = {state: 'rejected', failureCount, errorCode} as const;
    return {status, jobDelayMs: 0, kindDelayMs: 0, isOutage: false};
  }
  const apiError = error instanceof ApiError ? error : null;
  const retryAfterMs = Math.min(apiError?.retryAfterMs ?? 0, MAX_RETRY_AFTER_MS);
  return {
    status: {state: failureCount > MAX_RETRY_COUNT ? 'failed' : 'pending', failureCount, errorCode},
    jobDelayMs: Math.max(FIRST_RETRY_DELAY_MS * 2 ** previousFailureCount, retryAfterMs),
    kindDelayMs: Math.max(FIRST_RETRY_DELAY_MS, retryAfterMs),
    isOutage: apiError ? OUTAGE_STATUSES.includes(apiError.status) : error instanceof NetworkError,
  };
}

function isPermanentError(error: unknown): boolean {
  if (hasErrorCode(error, 'consent_required')) {
    // The job waits for the consent to be given again.
    return false;
  }
  if (error instanceof ApiError) {
    return (
      error.status >= 400 && error.status < 500 && !TRANSIENT_CLIENT_STATUSES.includes(error.status)
    );
  }
  return error instanceof PermanentUploadError;
}

function getErrorCode(error: unknown): string {
  if (error instanceof ApiError || error instanceof PermanentUploadError) {
    return error.code;
  }
  return error instanceof NetworkError ? 'network_error' : 'local_error';
}
