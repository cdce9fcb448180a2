import type {Unsubscribe} from './subscription';

export type BluetoothState = 'on' | 'off' | 'unauthorized' | 'unsupported';

export interface BluetoothDevice {
  id: string;
  name: string | null;
  /** 16-bit identifiers are expanded to lowercase 128-bit UUIDs. */
  serviceUuids: string[];
}

export interface SerialListener {
  /** A reply may be split across calls at any byte. */
  onData(bytes: Uint8Array): void;
  /** The link was lost. Not called after `close`. */
  onDisconnect(): void;
}

/** A byte stream over a Bluetooth LE UART service. */
export interface SerialConnection {
  /** At most 20 bytes, the payload of one packet at the default MTU. */
  write(bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

export interface BluetoothProvider {
  /** Reports the current state, then each change. On iOS the first call may prompt for access. */
  subscribe(listener: (state: BluetoothState) => void): Unsubscribe;
  /** A device may be reported more than once. */
  startScan(onDevice: (device: BluetoothDevice) => void, onError: () => void): Unsubscribe;
  /** Rejects when the device is out of reach or has no UART service. */
  connect(deviceId: string, listener: SerialListener): Promise<SerialConnection>;
}

/** The UART services of known ELM327 adapters. */
export const UART_SERVICE_UUIDS: readonly string[] = [
  '0000fff0-0000-1000-8000-00805f9b34fb',
  '0000ffe0-0000-1000-8000-00805f9b34fb',
  '000018f0-0000-1000-8000-00805f9b34fb',
  'e7810a71-73ae-499d-8c15-faa9aef0c3f2',
];
