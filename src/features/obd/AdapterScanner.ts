import {makeAutoObservable} from 'mobx';

import {
  type BluetoothDevice,
  type BluetoothProvider,
  type BluetoothState,
  UART_SERVICE_UUIDS,
} from '../../platform/bluetooth';
import type {Clock} from '../../platform/clock';
import type {Unsubscribe} from '../../platform/subscription';

const SCAN_DURATION_MS = 10_000;

const ADAPTER_NAME_PATTERN = /obd|elm|v-?link|vgate|icar|veepeak|konnwei|viecar|carista/i;

export interface ObdAdapter {
  id: string;
  name: string;
}

interface ScannedDevice extends ObdAdapter {
  /** Adapters need not advertise their service, so other devices are listed too. */
  isLikelyAdapter: boolean;
}

interface AdapterScannerDependencies {
  bluetooth: BluetoothProvider;
  clock: Clock;
}

/** Tracks whether Bluetooth is usable, and lists the devices in range. */
export class AdapterScanner {
  /** `null` until the radio has reported. */
  bluetoothState: BluetoothState | null = null;
  isScanning = false;
  devices: ScannedDevice[] = [];

  private scanSubscriptions: Unsubscribe[] = [];

  constructor(private readonly dependencies: AdapterScannerDependencies) {
    makeAutoObservable<this, 'dependencies' | 'scanSubscriptions'>(this, {
      dependencies: false,
      scanSubscriptions: false,
    });
  }

  /** Keeps `bluetoothState` current. Call it only with the Bluetooth permission. */
  watchBluetooth(): Unsubscribe {
    return this.dependencies.bluetooth.subscribe(state => this.setBluetoothState(state));
  }

  startScan(): void {
    const {bluetooth, clock} = this.dependencies;
    this.stopScan();
    this.devices = [];
    this.isScanning = true;
    this.scanSubscriptions = [
      bluetooth.startScan(
        device => this.addDevice(device),
        () => this.stopScan(),
      ),
      clock.setTimeout(() => this.stopScan(), SCAN_DURATION_MS),
    ];
  }

  stopScan(): void {
    this.scanSubscriptions.splice(0).forEach(unsubscribe => unsubscribe());
    this.isScanning = false;
  }

  private setBluetoothState(state: BluetoothState): void {
    this.bluetoothState = state;
  }

  private addDevice({id, name, serviceUuids}: BluetoothDevice): void {
    const hasUartService = serviceUuids.some(uuid => UART_SERVICE_UUIDS.includes(uuid));
    const isLikelyAdapter = hasUartService || ADAPTER_NAME_PATTERN.test(name ?? '');
    // A device spreads its name and its services over several advertisements.
    const knownDevice = this.devices.find(device => device.id === id);
    if (knownDevice) {
      knownDevice.name = name ?? knownDevice.name;
      knownDevice.isLikelyAdapter ||= isLikelyAdapter;
    } else if (name !== null || hasUartService) {
      this.devices.push({id, name: name ?? id, isLikelyAdapter});
    }
  }
}
