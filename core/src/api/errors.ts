import {z} from 'zod';

/** Every error code of the API, with its HTTP status. Codes are stable; messages are not. */
export const ERROR_STATUSES = {
  invalid_request: 400,
  /** The sign-in code is wrong and attempts remain, or the invite code is not a valid one. */
  invalid_code: 400,
  /** The sign-in code is expired, used or out of attempts: request a new one. */
  code_expired: 400,
  /** The mail server refuses the address. */
  email_rejected: 400,
  /** The invite code was issued by the caller. */
  own_invite: 400,
  /** The token is missing, unknown, expired or revoked. */
  unauthorized: 401,
  plan_required: 402,
  /** The signed URL is altered, expired or revoked: request a fresh one. */
  invalid_signature: 403,
  /** The account has no consent to cloud backup: keep the upload until it has. */
  consent_required: 403,
  not_found: 404,
  /** `Upload-Offset` is not the server's offset: read it and continue from there. */
  offset_mismatch: 409,
  quota_exceeded: 409,
  /** The purchase is genuine and belongs to another account. */
  purchase_conflict: 409,
  /** The new email belongs to another account. */
  email_in_use: 409,
  /** The owner deleted the record, so it cannot be uploaded again. */
  record_deleted: 410,
  /** The record is already past its retention. */
  record_expired: 410,
  payload_too_large: 413,
  unsupported_media_type: 415,
  range_not_satisfiable: 416,
  /** The bytes do not have the declared SHA-256. The server has discarded them. */
  checksum_mismatch: 422,
  /** The store does not confirm the purchase as a subscription of this app. */
  invalid_purchase: 422,
  /** `Retry-After` gives the delay in seconds. */
  rate_limited: 429,
  internal_error: 500,
  /** The database, the mail server or a store cannot be reached. Retry. */
  service_unavailable: 503,
  /** The server has no credentials for the purchase's store. */
  store_not_configured: 503,
  /** The server's media volume is full. Retry later. */
  storage_full: 507,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;

/** `code` is an `ErrorCode`, or one that a newer server has added. */
export const errorResponseSchema = z.object({code: z.string(), message: z.string()});
