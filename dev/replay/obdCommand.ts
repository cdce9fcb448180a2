import {FAULT_STATUSES} from '@dashcam/core/obd/obdSnapshot';
import {z} from 'zod';

import {
  CLEAR_SERVICE,
  FAULT_SERVICES,
  parseClearResponse,
  parseDtcResponse,
} from '../../src/features/obd/protocol/faultCodes';
import {type BusType, formatHexByte} from '../../src/features/obd/protocol/frames';
import {
  LIVE_DATA_SERVICE,
  MONITOR_STATUS_PID,
  parseMonitorStatusResponse,
  parseReadingResponse,
  parseSupportResponse,
  PIDS_PER_BITMAP,
  type ReadingName,
  READINGS,
} from '../../src/features/obd/protocol/liveData';
import type {ParseResult} from '../../src/features/obd/protocol/ObdError';
import {ReplyBuffer} from '../../src/features/obd/protocol/ReplyBuffer';
import {compactLine, parseTextResponse} from '../../src/features/obd/protocol/replyLines';
import {parseServiceResponse} from '../../src/features/obd/protocol/serviceResponse';
import {InputError, type ReplayCommand} from './command';
import {convertToInputError, parseArguments, readInputFile} from './parseArguments';

/** A case's `headers` is not needed: the parser recognizes headers by their shape. */
const casesSchema = z.array(
  z.object({command: z.string(), reply: z.string(), protocol: z.string().default('unknown')}),
);

type ObdCase = z.infer<typeof casesSchema>[number];

const UNITS: Record<ReadingName, string> = {
  coolantCelsius: 'celsius',
  fuelPercent: 'percent',
  rpm: 'rpm',
  speedKmh: 'km/h',
  throttlePercent: 'percent',
};

/** Runs a JSON file of ELM327 exchanges through the app's parsers. */
export const obdCommand: ReplayCommand = {
  usage: 'FILE',
  run(args) {
    const {filePath} = parseArguments(args, []);
    const text = new TextDecoder().decode(readInputFile(filePath));
    const cases = casesSchema.safeParse(convertToInputError((): unknown => JSON.parse(text)));
    if (!cases.success) {
      throw new InputError(`${filePath} is not a list of cases:\n${z.prettifyError(cases.error)}`);
    }
    return cases.data.map(replayCase);
  },
};

function replayCase(obdCase: ObdCase): object {
  const command = compactLine(obdCase.command);
  const [reply] = new ReplyBuffer().appendBytes(new TextEncoder().encode(obdCase.reply));
  if (reply === undefined) {
    return {error: 'timeout'};
  }
  const result = decodeReply(command, reply, getBusType(obdCase.protocol));
  if ('value' in result) {
    return result.value;
  }
  const {kind, responseCode} = result.failure;
  return responseCode === undefined
    ? {error: kind}
    : {error: kind, service: command.slice(0, 2), nrc: formatHexByte(responseCode)};
}

function decodeReply(command: string, reply: string, busType: BusType | null): ParseResult<object> {
  if (!/^[0-9A-F]{2,}$/.test(command)) {
    return mapValue(parseTextResponse(command, reply), text => ({text}));
  }
  const service = parseInt(command.slice(0, 2), 16);
  const status = FAULT_STATUSES.find(candidate => FAULT_SERVICES[candidate] === service);
  if (status) {
    return mapValue(parseDtcResponse(status, reply, busType), codes => ({codes}));
  }
  if (service === CLEAR_SERVICE) {
    return mapValue(parseClearResponse(reply), cleared => ({cleared}));
  }
  const pid = parseInt(command.slice(2, 4), 16);
  return (
    (service === LIVE_DATA_SERVICE ? decodeLiveData(pid, reply) : null) ??
    mapValue(parseServiceResponse([service, pid], reply), () => ({error: 'unsupported_command'}))
  );
}

function decodeLiveData(pid: number, reply: string): ParseResult<object> | null {
  if (pid % PIDS_PER_BITMAP === 0) {
    return mapValue(parseSupportResponse(pid, reply), bitmaps => ({
      bitmaps: bitmaps.map(bitmap => bitmap.toString(16).toUpperCase().padStart(8, '0')),
    }));
  }
  if (pid === MONITOR_STATUS_PID) {
    return mapValue(parseMonitorStatusResponse(reply), status => ({
      mil: status.isWarningLightOn,
      dtc_count: status.storedCodeCount,
    }));
  }
  const name = (Object.keys(READINGS) as ReadingName[]).find(key => READINGS[key].pid === pid);
  if (name === undefined) {
    return null;
  }
  return mapValue(parseReadingResponse(name, reply), value => ({
    value: Number(value.toFixed(2)),
    unit: UNITS[name],
  }));
}

function getBusType(protocol: string): BusType | null {
  if (/^can/i.test(protocol)) {
    return 'can';
  }
  return /^(legacy|iso9141|kwp|j1850)/i.test(protocol) ? 'legacy' : null;
}

function mapValue<Value>(
  result: ParseResult<Value>,
  convertValue: (value: Value) => object,
): ParseResult<object> {
  return 'value' in result ? {value: convertValue(result.value)} : result;
}
