export type ObdErrorKind =
  | 'buffer_full'
  | 'bus_busy'
  | 'bus_error'
  | 'bus_init_error'
  | 'can_error'
  | 'data_error'
  | 'disconnected'
  | 'fb_error'
  | 'internal_error'
  | 'lv_reset'
  | 'malformed'
  | 'negative_response'
  | 'no_data'
  | 'rx_error'
  | 'stopped'
  | 'timeout'
  | 'unable_to_connect'
  | 'unknown_command'
  | 'write_failed';

/** Negative response codes of ISO 14229, which a vehicle sends as `7F <service> <code>`. */
export const ResponseCode = {
  serviceNotSupported: 0x11,
  subFunctionNotSupported: 0x12,
  conditionsNotCorrect: 0x22,
  responsePending: 0x78,
} as const;

/** Why a command has no usable reply. */
export interface ObdFailure {
  kind: ObdErrorKind;
  /** Set when `kind` is `negative_response`. */
  responseCode?: number;
}

/** Parsers return a failure and never throw: adapters send arbitrary bytes. */
export type ParseResult<Value> = {value: Value} | {failure: ObdFailure};

export class ObdError extends Error {
  constructor(
    command: string,
    readonly failure: ObdFailure,
  ) {
    super(`Command ${command} failed: ${JSON.stringify(failure)}`);
  }
}

const ADAPTER_FAILURE_KINDS: readonly ObdErrorKind[] = ['disconnected', 'timeout', 'write_failed'];

/** True when the adapter did not answer, and false when it reported on the vehicle. */
export function isAdapterFailure(error: unknown): boolean {
  return !(error instanceof ObdError) || ADAPTER_FAILURE_KINDS.includes(error.failure.kind);
}
