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
