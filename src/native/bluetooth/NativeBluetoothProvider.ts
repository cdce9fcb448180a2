import {fromByteArray, toByteArray} from 'base64-js';
import {
  BleManager,
  type Characteristic,
  type Device,
  fullUUID,
  ScanMode,
  State,
} from 'react-native-ble-plx';

import type {
  BluetoothDevice,
  BluetoothProvider,
  BluetoothState,
  SerialConnection,
  SerialListener,
} from '../../platform/bluetooth';
import type {Unsubscribe} from '../../platform/subscription';
import {selectUartCharacteristics} from './selectUartCharacteristics';

/** Without it, iOS waits forever for a device that is out of reach. */
const CONNECT_TIMEOUT_MS = 10_000;

/** `Unknown` and `Resetting` are transient and have no entry. */
const BLUETOOTH_STATES: Partial<Record<State, BluetoothState>> = {
  [State.PoweredOn]: 'on',
  [State.PoweredOff]: 'off',
  [State.Unauthorized]: 'unauthorized',
  [State.Unsupported]: 'unsupported',
};

export class NativeBluetoothProvider implements BluetoothProvider {
  private createdManager: BleManager | null = null;

  /** Created on first use, because creating it makes iOS ask for the Bluetooth permission. */
  private get manager(): BleManager {
    this.createdManager ??= new BleManager();
    return this.createdManager;
  }

  subscribe(listener: (state: BluetoothState) => void): Unsubscribe {
    const subscription = this.manager.onStateChange(nativeState => {
      const state = BLUETOOTH_STATES[nativeState];
      if (state) {
        listener(state);
      }
    }, true);
    return () => subscription.remove();
  }

  startScan(onDevice: (device: BluetoothDevice) => void, onError: () => void): Unsubscribe {
    // Unfiltered: many adapters do not advertise their UART service. Android's default scan mode
    // listens for only a tenth of the time.
    this.manager
      .startDeviceScan(null, {scanMode: ScanMode.LowLatency}, (_error, device) => {
        if (device) {
          onDevice({
            id: device.id,
            name: device.localName ?? device.name,
            serviceUuids: (device.serviceUUIDs ?? []).map(fullUUID),
          });
        } else {
          onError();
        }
      })
      .catch(onError);
    return () => void this.manager.stopDeviceScan().catch(() => undefined);
  }

  async connect(deviceId: string, listener: SerialListener): Promise<SerialConnection> {
    await this.waitForKnownState();
    const device = await this.manager.connectToDevice(deviceId, {timeout: CONNECT_TIMEOUT_MS});
    try {
      return await openSerialConnection(device, listener);
    } catch (error) {
      await disconnectDevice(device);
      throw error;
    }
  }

  /** iOS rejects a connection until a new manager has learned the radio's state. */
  private waitForKnownState(): Promise<void> {
    return new Promise(resolve => {
      const unsubscribe = this.subscribe(() => {
        unsubscribe();
        resolve();
      });
    });
  }
}

async function openSerialConnection(
  device: Device,
  listener: SerialListener,
): Promise<SerialConnection> {
  const uart = selectUartCharacteristics(await discoverCharacteristics(device));
  if (!uart) {
    throw new Error(`Device ${device.id} has no service that can be both written and monitored`);
  }
  let isOpen = true;
  // A lost link also ends the monitor with an error.
  const monitor = uart.receiver.monitor((error, characteristic) => {
    if (isOpen && error) {
      listener.onDisconnect();
    } else if (isOpen && characteristic?.value) {
      listener.onData(toByteArray(characteristic.value));
    }
  });
  return {
    async write(bytes) {
      const {transmitter} = uart;
      const value = fromByteArray(bytes);
      await (transmitter.isWritableWithResponse
        ? transmitter.writeWithResponse(value)
        : transmitter.writeWithoutResponse(value));
    },
    async close() {
      isOpen = false;
      monitor.remove();
      await disconnectDevice(device);
    },
  };
}

async function discoverCharacteristics(device: Device): Promise<Characteristic[]> {
  await device.discoverAllServicesAndCharacteristics();
  const services = await device.services();
  return (await Promise.all(services.map(service => service.characteristics()))).flat();
}

/** The library rejects when the link is already gone, which is the state that callers need. */
async function disconnectDevice(device: Device): Promise<void> {
  await device.cancelConnection().catch(() => undefined);
}
