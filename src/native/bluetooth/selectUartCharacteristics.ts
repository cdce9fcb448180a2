import type {Characteristic} from 'react-native-ble-plx';

import {UART_SERVICE_UUIDS} from '../../platform/bluetooth';

/** The Bluetooth SIG's own services, 1800 to 187F, never carry a serial stream. */
const STANDARD_SERVICE_PATTERN = /^000018[0-7]/;

type CharacteristicProperties = Pick<
  Characteristic,
  | 'serviceUUID'
  | 'isNotifiable'
  | 'isIndicatable'
  | 'isWritableWithResponse'
  | 'isWritableWithoutResponse'
>;

/** Finds the serial stream: in a known UART service, or else in any vendor service that fits. */
export function selectUartCharacteristics<Candidate extends CharacteristicProperties>(
  characteristics: readonly Candidate[],
): {receiver: Candidate; transmitter: Candidate} | null {
  const vendorServiceUuids = characteristics
    .map(({serviceUUID}) => serviceUUID)
    .filter(uuid => !STANDARD_SERVICE_PATTERN.test(uuid));
  for (const serviceUuid of [...UART_SERVICE_UUIDS, ...vendorServiceUuids]) {
    const candidates = characteristics.filter(({serviceUUID}) => serviceUUID === serviceUuid);
    const receiver = candidates.find(
      ({isNotifiable, isIndicatable}) => isNotifiable || isIndicatable,
    );
    const writableCandidates = candidates.filter(
      candidate => candidate.isWritableWithResponse || candidate.isWritableWithoutResponse,
    );
    // A receiver may also be flagged writable although the adapter listens on another one.
    const transmitter =
      writableCandidates.find(candidate => candidate !== receiver) ?? writableCandidates[0];
    if (receiver && transmitter) {
      return {receiver, transmitter};
    }
  }
  return null;
}
