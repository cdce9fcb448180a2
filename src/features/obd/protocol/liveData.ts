import type {EngineReadings} from '@dashcam/core/obd/obdSnapshot';

import type {EcuMessage} from './ecuMessages';
import type {ParseResult} from './ObdError';
import {parseServiceResponse} from './serviceResponse';

export const LIVE_DATA_SERVICE = 0x01;
export const MONITOR_STATUS_PID = 0x01;

/** PIDs 00, 20, 40, ... each list which of the next 32 PIDs are supported. */
export const PIDS_PER_BITMAP = 0x20;

export type ReadingName = keyof EngineReadings;

interface ReadingDefinition {
  pid: number;
  byteCount: number;
  convert: (rawValue: number) => number;
}

const convertToPercent = (rawValue: number): number => (rawValue * 100) / 255;

/** The formulas of SAE J1979. */
export const READINGS: Record<ReadingName, ReadingDefinition> = {
  coolantCelsius: {pid: 0x05, byteCount: 1, convert: rawValue => rawValue - 40},
  rpm: {pid: 0x0c, byteCount: 2, convert: rawValue => rawValue / 4},
  speedKmh: {pid: 0x0d, byteCount: 1, convert: rawValue => rawValue},
  throttlePercent: {pid: 0x11, byteCount: 1, convert: convertToPercent},
  fuelPercent: {pid: 0x2f, byteCount: 1, convert: convertToPercent},
};

export interface MonitorStatus {
  isWarningLightOn: boolean;
  storedCodeCount: number;
}

type PidValue = Pick<EcuMessage, 'ecuAddress'> & {rawValue: number};

/** When several units answer, the one with the lowest address is the engine's. */
export function parseReadingResponse(name: ReadingName, reply: string): ParseResult<number> {
  const {pid, byteCount, convert} = READINGS[name];
  const values = parsePidValues(pid, byteCount, reply);
  if ('failure' in values) {
    return values;
  }
  const engineValue = values.value.reduce((lowest, candidate) =>
    (candidate.ecuAddress ?? 0) < (lowest.ecuAddress ?? 0) ? candidate : lowest,
  );
  return {value: convert(engineValue.rawValue)};
}

/** Returns one 32-bit map for each unit. */
export function parseSupportResponse(basePid: number, reply: string): ParseResult<number[]> {
  const values = parsePidValues(basePid, 4, reply);
  return 'failure' in values ? values : {value: values.value.map(({rawValue}) => rawValue)};
}

/** The most significant bit of `bitmap` stands for `basePid + 1`. */
export function listSupportedPids(basePid: number, bitmap: number): number[] {
  return Array.from({length: PIDS_PER_BITMAP}, (_, index) => index)
    .filter(index => (bitmap >>> (PIDS_PER_BITMAP - 1 - index)) & 1)
    .map(index => basePid + index + 1);
}

export function parseMonitorStatusResponse(reply: string): ParseResult<MonitorStatus> {
  const values = parsePidValues(MONITOR_STATUS_PID, 4, reply);
  if ('failure' in values) {
    return values;
  }
  const statusBytes = values.value.map(({rawValue}) => rawValue >>> 24);
  return {
    value: {
      isWarningLightOn: statusBytes.some(byte => byte & 0x80),
      storedCodeCount: statusBytes.reduce((sum, byte) => sum + (byte & 0x7f), 0),
    },
  };
}

/** Returns at least one big-endian value. Bytes past `byteCount` are padding. */
function parsePidValues(pid: number, byteCount: number, reply: string): ParseResult<PidValue[]> {
  const response = parseServiceResponse([LIVE_DATA_SERVICE, pid], reply);
  if ('failure' in response) {
    return response;
  }
  const values = response.value.answers
    .filter(({bytes}) => bytes.length >= byteCount)
    .map(({ecuAddress, bytes}) => ({
      ecuAddress,
      rawValue: bytes.slice(0, byteCount).reduce((value, byte) => value * 256 + byte, 0),
    }));
  return values.length > 0 ? {value: values} : {failure: {kind: 'malformed'}};
}
