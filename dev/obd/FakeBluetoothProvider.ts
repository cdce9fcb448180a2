import {waitForDelay} from '../../src/concurrency/waitForDelay';
import {
  type BluetoothDevice,
  type BluetoothProvider,
  type BluetoothState,
  type SerialConnection,
  type SerialListener,
  UART_SERVICE_UUIDS,
} from '../../src/platform/bluetooth';
import type {Clock} from '../../src/platform/clock';
import type {Unsubscribe} from '../../src/platform/subscription';
import {FakeElm327} from './FakeElm327';
import {FakeVehicle} from './FakeVehicle';

export const FAKE_ADAPTER: BluetoothDevice = {
  id: '66:1E:21:00:AB:C1',
  name: 'OBDII',
  serviceUuids: UART_SERVICE_UUIDS.slice(0, 1),
};

const OTHER_DEVICES: BluetoothDevice[] = [
  {id: 'F4:12:FA:70:1D:02', name: 'Smart Band 8', serviceUuids: []},
  {id: '5C:03:39:8E:44:7B', name: null, serviceUuids: []},
];

const DISCOVERY_DELAY_MS = 400;
const REPLY_DELAY_MS = 40;

/** A radio with one ELM327 adapter in range, plugged into `vehicle`. */
export class FakeBluetoothProvider implements BluetoothProvider {
  readonly vehicle = new FakeVehicle();
  readonly adapter = new FakeElm327(this.vehicle);
  /** Called with each command that reaches the adapter. */
  onCommand: (command: string) => void = () => undefined;
  /** Writing this command fails. */
  failingCommand: string | null = null;
  /** Added to the delay of the next reply only. */
  nextReplyDelayMs = 0;
  packetSizeBytes = 20;

  private state: BluetoothState = 'on';
  private isAdapterInRange = true;
  private serialListener: SerialListener | null = null;
  private lastReplyAtMs = 0;
  private readonly stateListeners = new Set<(state: BluetoothState) => void>();

  constructor(private readonly clock: Clock) {}

  get isConnected(): boolean {
    return this.serialListener !== null;
  }

  setState(state: BluetoothState): void {
    this.state = state;
    this.stateListeners.forEach(listener => listener(state));
    this.dropUnreachableLink();
  }

  setAdapterInRange(isInRange: boolean): void {
    this.isAdapterInRange = isInRange;
    this.dropUnreachableLink();
  }

  subscribe(listener: (state: BluetoothState) => void): Unsubscribe {
    this.stateListeners.add(listener);
    void Promise.resolve().then(() => this.stateListeners.has(listener) && listener(this.state));
    return () => this.stateListeners.delete(listener);
  }

  startScan(onDevice: (device: BluetoothDevice) => void, onError: () => void): Unsubscribe {
    return this.clock.setTimeout(() => {
      if (this.state !== 'on') {
        onError();
      } else if (this.isAdapterInRange) {
        [...OTHER_DEVICES, FAKE_ADAPTER].forEach(device => onDevice(device));
      }
    }, DISCOVERY_DELAY_MS);
  }

  async connect(deviceId: string, listener: SerialListener): Promise<SerialConnection> {
    await waitForDelay(this.clock, DISCOVERY_DELAY_MS);
    if (deviceId !== FAKE_ADAPTER.id || !this.isReachable() || this.isConnected) {
      throw new Error(`Device ${deviceId} is unreachable or has no UART service`);
    }
    this.serialListener = listener;
    return {
      write: async bytes => this.handleWrite(new TextDecoder().decode(bytes).trim(), listener),
      close: async () => {
        if (this.serialListener === listener) {
          this.serialListener = null;
        }
      },
    };
  }

  private handleWrite(command: string, listener: SerialListener): void {
    if (this.serialListener !== listener || command === this.failingCommand) {
      throw new Error(`Characteristic write of ${command} failed`);
    }
    this.onCommand(command);
    const reply = new TextEncoder().encode(this.adapter.runCommand(command));
    const nowMs = this.clock.getMonotonicMs();
    this.lastReplyAtMs =
      Math.max(this.lastReplyAtMs, nowMs) + REPLY_DELAY_MS + this.nextReplyDelayMs;
    this.nextReplyDelayMs = 0;
    this.clock.setTimeout(() => this.sendPackets(reply, listener), this.lastReplyAtMs - nowMs);
  }

  private sendPackets(reply: Uint8Array, listener: SerialListener): void {
    for (let offset = 0; offset < reply.length; offset += this.packetSizeBytes) {
      if (this.serialListener === listener) {
        listener.onData(reply.slice(offset, offset + this.packetSizeBytes));
      }
    }
  }

  private isReachable(): boolean {
    return this.state === 'on' && this.isAdapterInRange;
  }

  private dropUnreachableLink(): void {
    if (!this.isReachable()) {
      this.serialListener?.onDisconnect();
      this.serialListener = null;
    }
  }
}
