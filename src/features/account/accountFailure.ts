import {hasErrorCode, NetworkError} from '../sync/requestErrors';
import {TripActiveError} from './AccountManager';

const API_FAILURES = [
  'email_rejected',
  'email_in_use',
  'invalid_code',
  'code_expired',
  'rate_limited',
  'unauthorized',
] as const;

/** Each has a message under `account.failures`. */
export type AccountFailure =
  | (typeof API_FAILURES)[number]
  | 'invalid_email'
  | 'incomplete_code'
  | 'trip_active'
  | 'offline'
  | 'unreachable'
  | 'unexpected';

export function getAccountFailure(error: unknown, isOnline: boolean): AccountFailure {
  if (error instanceof TripActiveError) {
    return 'trip_active';
  }
  if (error instanceof NetworkError) {
    return isOnline ? 'unreachable' : 'offline';
  }
  return API_FAILURES.find(code => hasErrorCode(error, code)) ?? 'unexpected';
}
