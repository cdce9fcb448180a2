import type {ObdErrorKind, ParseResult} from './ObdError';

/** Matched against a line in upper case and without spaces. */
const ADAPTER_ERRORS: readonly (readonly [RegExp, ObdErrorKind])[] = [
  [/UNABLETOCONNECT/, 'unable_to_connect'],
  [/BUSINIT.*ERROR|^\.*ERROR$/, 'bus_init_error'],
  [/CANERROR/, 'can_error'],
  [/BUSBUSY/, 'bus_busy'],
  [/BUSERROR/, 'bus_error'],
  [/BUFFERFULL/, 'buffer_full'],
  [/DATAERROR/, 'data_error'],
  [/RXERROR/, 'rx_error'],
  [/FBERROR/, 'fb_error'],
  [/LVRESET/, 'lv_reset'],
  [/^ERR\d\d$/, 'internal_error'],
  [/STOPPED/, 'stopped'],
];

/** These describe the reply only when it holds nothing else. */
const EMPTY_REPLY_ERRORS = new Map<string, ObdErrorKind>([
  ['NODATA', 'no_data'],
  ['?', 'unknown_command'],
]);

/** Some clones put data on the same line as the progress message. */
const PROGRESS_PATTERN = /^(SEARCHING[. ]*|BUS ?INIT:?[. ]*(OK)?)/i;

export function compactLine(line: string): string {
  return line.replaceAll(' ', '').toUpperCase();
}

/** Returns the lines of `reply` without echo and progress messages, or the error that it reports. */
export function parseReplyLines(command: string, reply: string): ParseResult<string[]> {
  const rawLines = reply.split(/[\r\n]/).map(line => line.trim());
  for (const line of rawLines.map(compactLine)) {
    const adapterError = ADAPTER_ERRORS.find(([pattern]) => pattern.test(line));
    if (adapterError) {
      return {failure: {kind: adapterError[1]}};
    }
  }

  const lines = rawLines
    .map(line => line.replace(PROGRESS_PATTERN, '').trim())
    .filter(line => line !== '' && compactLine(line) !== compactLine(command));
  const contentLines = lines.filter(line => !EMPTY_REPLY_ERRORS.has(compactLine(line)));
  if (contentLines.length > 0) {
    return {value: contentLines};
  }
  return {failure: {kind: EMPTY_REPLY_ERRORS.get(compactLine(lines.at(-1) ?? '')) ?? 'malformed'}};
}

/** The text that answers an AT command. */
export function parseTextResponse(command: string, reply: string): ParseResult<string> {
  const lines = parseReplyLines(command, reply);
  return 'failure' in lines ? lines : {value: lines.value.at(-1) ?? ''};
}
