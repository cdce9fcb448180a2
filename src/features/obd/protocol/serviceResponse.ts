import {assembleMessages, type EcuMessage} from './ecuMessages';
import {formatHexByte} from './frames';
import {type ObdFailure, type ParseResult, ResponseCode} from './ObdError';
import {parseReplyLines} from './replyLines';

const POSITIVE_RESPONSE_OFFSET = 0x40;
const NEGATIVE_RESPONSE = 0x7f;

/** The bytes of a request: the service and, for service 01, the PID. */
export type ObdRequest = readonly [service: number, pid?: number];

export interface ServiceResponse {
  /** At least one. `bytes` holds the data after the service and PID. */
  answers: EcuMessage[];
  /** The final negative response of each unit that gave one. */
  refusals: ObdFailure[];
  isIncomplete: boolean;
}

export function formatCommand([service, pid]: ObdRequest): string {
  return formatHexByte(service) + (pid === undefined ? '' : formatHexByte(pid));
}

/** Selects the messages that answer `request`: a busy bus also carries answers to others. */
export function parseServiceResponse(
  request: ObdRequest,
  reply: string,
): ParseResult<ServiceResponse> {
  const lines = parseReplyLines(formatCommand(request), reply);
  if ('failure' in lines) {
    return lines;
  }
  const [service, pid] = request;
  const prefix = [service + POSITIVE_RESPONSE_OFFSET, ...(pid === undefined ? [] : [pid])];
  const {messages, isIncomplete} = assembleMessages(lines.value);
  const isAnswer = (message: EcuMessage): boolean => hasPrefix(message, prefix);
  const isRefusal = (message: EcuMessage): boolean =>
    message.bytes.length >= 3 && hasPrefix(message, [NEGATIVE_RESPONSE, service]);

  const responses = messages.filter(message => isAnswer(message) || isRefusal(message));
  const finalResponses = responses.filter(
    (message, index) => !(isRefusal(message) && isSuperseded(message, responses.slice(index + 1))),
  );
  const answers = finalResponses
    .filter(isAnswer)
    .map(message => ({...message, bytes: message.bytes.slice(prefix.length)}));
  const refusals = finalResponses
    .filter(isRefusal)
    .map((message): ObdFailure => ({kind: 'negative_response', responseCode: message.bytes[2]}));

  if (answers.length > 0) {
    return {value: {answers, refusals, isIncomplete}};
  }
  return {failure: (isIncomplete ? undefined : refusals[0]) ?? {kind: 'malformed'}};
}

function hasPrefix(message: EcuMessage, prefix: readonly number[]): boolean {
  return prefix.every((byte, index) => message.bytes[index] === byte);
}

/** "Response pending" is provisional: the unit's next message replaces it. */
function isSuperseded(refusal: EcuMessage, laterResponses: readonly EcuMessage[]): boolean {
  return (
    refusal.bytes[2] === ResponseCode.responsePending &&
    laterResponses.some(response => response.ecuAddress === refusal.ecuAddress)
  );
}
