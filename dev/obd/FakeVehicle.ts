import type {Fault, FaultStatus} from '@dashcam/core/obd/obdSnapshot';

export const FAKE_PROTOCOLS = ['can11', 'can29', 'iso9141', 'kwp'] as const;

export type FakeProtocol = (typeof FAKE_PROTOCOLS)[number];

/** `pending` answers "response pending" to the first request and accepts the second. */
export type ClearBehavior = 'accept' | 'refuse' | 'pending';

/** The message of the control unit at `ecuIndex`: 0 is the engine and 1 the transmission. */
export interface EcuResponse {
  ecuIndex: number;
  bytes: number[];
}

const STATUS_BY_SERVICE: Record<number, FaultStatus> = {3: 'stored', 7: 'pending', 10: 'permanent'};
const CODES_PER_LEGACY_MESSAGE = 3;

/** Two control units that answer OBD-II requests. It shares no code with the app's decoders. */
export class FakeVehicle {
  protocol: FakeProtocol = 'can11';
  isIgnitionOn = true;
  hasFuelLevel = true;
  clearBehavior: ClearBehavior = 'accept';
  faults: Fault[] = [];
  /** Requests for this service get no answer, which the adapter reports as `NO DATA`. */
  silentService: number | null = null;
  getSpeedKmh = (): number => 0;

  get isCan(): boolean {
    return this.protocol.startsWith('can');
  }

  answerRequest([service = 0, pid = 0]: number[]): EcuResponse[] {
    if (!this.isIgnitionOn || service === this.silentService) {
      return [];
    }
    const status = STATUS_BY_SERVICE[service];
    if (status) {
      return this.listCodes(service, status);
    }
    if (service === 4) {
      return [{ecuIndex: 0, bytes: this.clearCodes()}];
    }
    const data = service === 1 ? this.getPidData()[pid] : undefined;
    return data ? [{ecuIndex: 0, bytes: [0x41, pid, ...data]}] : [];
  }

  private getPidData(): Record<number, number[] | undefined> {
    const speedKmh = Math.min(255, Math.round(this.getSpeedKmh()));
    // A gear change every 25 km/h.
    const rpm = speedKmh === 0 ? 780 : 1350 + (speedKmh % 25) * 38 + speedKmh * 6;
    const storedCount = this.faults.filter(fault => fault.status === 'stored').length;
    return {
      0x00: [0x88, 0x18, 0x80, 0x01],
      0x01: [(storedCount > 0 ? 0x80 : 0) | storedCount, 0x07, 0xe5, 0x00],
      0x05: [89 + 40],
      0x0c: [(rpm * 4) >> 8, (rpm * 4) & 0xff],
      0x0d: [speedKmh],
      0x11: [Math.min(255, 36 + speedKmh)],
      0x20: [0x00, this.hasFuelLevel ? 0x02 : 0x00, 0x00, 0x00],
      0x2f: this.hasFuelLevel ? [163] : undefined,
    };
  }

  private listCodes(service: number, status: FaultStatus): EcuResponse[] {
    const codes = this.faults.filter(fault => fault.status === status).map(encodeFault);
    const responseService = service + 0x40;
    if (this.isCan) {
      return [
        {ecuIndex: 1, bytes: [responseService, 0]},
        {ecuIndex: 0, bytes: [responseService, codes.length, ...codes.flat()]},
      ];
    }
    const responses: EcuResponse[] = [];
    while (codes.length > 0) {
      const codeBytes = codes.splice(0, CODES_PER_LEGACY_MESSAGE).flat();
      responses.push({ecuIndex: 0, bytes: [responseService, ...codeBytes, 0, 0, 0, 0].slice(0, 7)});
    }
    return responses;
  }

  private clearCodes(): number[] {
    if (this.clearBehavior === 'refuse') {
      return [0x7f, 0x04, 0x22];
    }
    if (this.clearBehavior === 'pending') {
      this.clearBehavior = 'accept';
      return [0x7f, 0x04, 0x78];
    }
    this.faults = this.faults.filter(fault => fault.status === 'permanent');
    return [0x44];
  }
}

function encodeFault({code}: Fault): number[] {
  const value = ('PCBU'.indexOf(code.charAt(0)) << 14) | parseInt(code.slice(1), 16);
  return [value >> 8, value & 0xff];
}
