import {FAULT_STATUSES, type Fault} from '@dashcam/core/obd/obdSnapshot';

import type {Elm327Client} from './Elm327Client';
import {
  CLEAR_SERVICE,
  FAULT_SERVICES,
  isUnsupported,
  parseClearResponse,
  parseDtcResponse,
} from './faultCodes';
import type {BusType} from './frames';
import {
  listSupportedPids,
  LIVE_DATA_SERVICE,
  MONITOR_STATUS_PID,
  type MonitorStatus,
  parseMonitorStatusResponse,
  parseReadingResponse,
  parseSupportResponse,
  PIDS_PER_BITMAP,
  type ReadingName,
  READINGS,
} from './liveData';
import {ObdError, type ParseResult} from './ObdError';
import {parseTextResponse} from './replyLines';
import {formatCommand, type ObdRequest} from './serviceResponse';

/**
 * Reset, echo off, line feeds off, spaces off, headers on, automatic protocol. The replies are
 * ignored: clones answer `?` to some of these, and the parsers accept either form of each setting.
 */
const SETUP_COMMANDS = ['ATZ', 'ATE0', 'ATL0', 'ATS0', 'ATH1', 'ATSP0'];

/** The first request tries every protocol, and the slow K-line handshakes take seconds each. */
const PROTOCOL_SEARCH_TIMEOUT_MS = 20_000;

/** Control units write to flash memory before they confirm. */
const CLEAR_TIMEOUT_MS = 10_000;

/** The OBD-II services of a vehicle whose ignition is on. Methods reject with an `ObdError`. */
export class VehicleSession {
  private readonly supportedPids = new Set<number>();
  private busType: BusType | null = null;

  private constructor(private readonly client: Elm327Client) {}

  /** Initializes the adapter, detects the protocol and learns which PIDs the vehicle supports. */
  static async open(client: Elm327Client): Promise<VehicleSession> {
    for (const command of SETUP_COMMANDS) {
      await client.sendCommand(command);
    }
    // Some clones print a second prompt after a reset.
    client.requestResynchronization();
    const session = new VehicleSession(client);
    await session.loadSupportedPids(0);
    if (session.supportedPids.has(PIDS_PER_BITMAP)) {
      await session.loadSupportedPids(PIDS_PER_BITMAP).catch(ignoreUnsupported);
    }
    session.busType = parseBusType(await client.sendCommand('ATDPN'));
    return session;
  }

  supportsReading(name: ReadingName): boolean {
    return this.supportedPids.has(READINGS[name].pid);
  }

  readValue(name: ReadingName): Promise<number> {
    return this.sendRequest([LIVE_DATA_SERVICE, READINGS[name].pid], reply =>
      parseReadingResponse(name, reply),
    );
  }

  /** Every vehicle answers this request, so a failure means that the ignition is off. */
  readMonitorStatus(): Promise<MonitorStatus> {
    return this.sendRequest([LIVE_DATA_SERVICE, MONITOR_STATUS_PID], parseMonitorStatusResponse);
  }

  /** Silence means no codes, unless `storedCodeCount` shows that a reply was lost. */
  async readFaults({storedCodeCount}: MonitorStatus): Promise<Fault[]> {
    const faults: Fault[] = [];
    for (const status of FAULT_STATUSES) {
      const request = this.sendRequest([FAULT_SERVICES[status]], reply =>
        parseDtcResponse(status, reply, this.busType),
      );
      const isReplyRequired = status === 'stored' && storedCodeCount > 0;
      const codes = await (isReplyRequired ? request : request.catch(ignoreUnsupported));
      faults.push(...(codes ?? []).map(code => ({code, status})));
    }
    return faults;
  }

  /** The only sender of service 04. */
  async clearFaults(): Promise<void> {
    await this.sendRequest([CLEAR_SERVICE], parseClearResponse, CLEAR_TIMEOUT_MS);
  }

  private async loadSupportedPids(basePid: number): Promise<void> {
    const bitmaps = await this.sendRequest(
      [LIVE_DATA_SERVICE, basePid],
      reply => parseSupportResponse(basePid, reply),
      PROTOCOL_SEARCH_TIMEOUT_MS,
    );
    for (const pid of bitmaps.flatMap(bitmap => listSupportedPids(basePid, bitmap))) {
      this.supportedPids.add(pid);
    }
  }

  private async sendRequest<Value>(
    request: ObdRequest,
    parseReply: (reply: string) => ParseResult<Value>,
    timeoutMs?: number,
  ): Promise<Value> {
    const command = formatCommand(request);
    const result = parseReply(await this.client.sendCommand(command, timeoutMs));
    if ('value' in result) {
      return result.value;
    }
    if (result.failure.kind === 'malformed') {
      this.client.requestResynchronization();
    }
    throw new ObdError(command, result.failure);
  }
}

/** `ATDPN` gives the protocol's number, after an `A` when it was detected: 1 to 5 are not CAN. */
function parseBusType(reply: string): BusType | null {
  const text = parseTextResponse('ATDPN', reply);
  const protocolNumber = 'value' in text ? /^A?([1-9A-C])$/.exec(text.value)?.[1] : undefined;
  if (protocolNumber === undefined) {
    return null;
  }
  return parseInt(protocolNumber, 16) <= 5 ? 'legacy' : 'can';
}

function ignoreUnsupported(error: unknown): null {
  if (error instanceof ObdError && isUnsupported(error.failure)) {
    return null;
  }
  throw error;
}
