import type {FaultStatus} from '@dashcam/core/obd/obdSnapshot';

import type {EcuMessage} from './ecuMessages';
import {type BusType, formatHexByte} from './frames';
import {type ObdFailure, type ParseResult, ResponseCode} from './ObdError';
import {parseServiceResponse} from './serviceResponse';

export const FAULT_SERVICES: Record<FaultStatus, number> = {
  stored: 0x03,
  pending: 0x07,
  permanent: 0x0a,
};

export const CLEAR_SERVICE = 0x04;

const SYSTEM_LETTERS = 'PCBU';
const PADDING_CODE = 'P0000';

/**
 * Returns the codes of all units, without duplicates. A partly readable reply is a failure, because
 * a partial list would pass for a complete one. `busType` is `null` when the adapter has not told it.
 */
export function parseDtcResponse(
  status: FaultStatus,
  reply: string,
  busType: BusType | null,
): ParseResult<string[]> {
  const response = parseServiceResponse([FAULT_SERVICES[status]], reply);
  if ('failure' in response) {
    return response;
  }
  const codeLists = response.value.answers.map(answer => decodeCodeList(answer, busType));
  if (response.value.isIncomplete || codeLists.includes(null)) {
    return {failure: {kind: 'malformed'}};
  }
  return {value: [...new Set(codeLists.flatMap(codes => codes ?? []))]};
}

/** Succeeds when a unit confirmed with `44` and none that supports the service refused. */
export function parseClearResponse(reply: string): ParseResult<true> {
  const response = parseServiceResponse([CLEAR_SERVICE], reply);
  if ('failure' in response) {
    return response;
  }
  const refusal = response.value.refusals.find(failure => !isUnsupported(failure));
  return refusal ? {failure: refusal} : {value: true};
}

/** Vehicles answer a request that they do not implement with a refusal or with silence. */
export function isUnsupported({kind, responseCode}: ObdFailure): boolean {
  return (
    kind === 'no_data' ||
    responseCode === ResponseCode.serviceNotSupported ||
    responseCode === ResponseCode.subFunctionNotSupported
  );
}

/** A CAN list starts with a count, which makes its length odd. Legacy lists are padded with zeros. */
function decodeCodeList(answer: EcuMessage, knownBusType: BusType | null): string[] | null {
  const {bytes} = answer;
  const busType = answer.busType ?? knownBusType ?? (bytes.length % 2 === 1 ? 'can' : 'legacy');
  if (busType === 'legacy') {
    const hasHalfCode = bytes.length % 2 === 1 && bytes.at(-1) !== 0;
    return hasHalfCode ? null : decodeCodes(bytes);
  }
  const [count = 0, ...codeBytes] = bytes;
  return codeBytes.length < count * 2 ? null : decodeCodes(codeBytes.slice(0, count * 2));
}

function decodeCodes(bytes: readonly number[]): string[] {
  return Array.from({length: Math.floor(bytes.length / 2)}, (_, index) => {
    const [high = 0, low = 0] = bytes.slice(index * 2);
    return SYSTEM_LETTERS.charAt(high >> 6) + formatHexByte(high & 0x3f) + formatHexByte(low);
  }).filter(code => code !== PADDING_CODE);
}
