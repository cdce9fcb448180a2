import {selectUartCharacteristics} from './selectUartCharacteristics';

function createCharacteristic(service: string, ...properties: string[]) {
  return {
    serviceUUID: `0000${service}-0000-1000-8000-00805f9b34fb`,
    isNotifiable: properties.includes('notify'),
    isIndicatable: properties.includes('indicate'),
    isWritableWithResponse: properties.includes('write'),
    isWritableWithoutResponse: properties.includes('writeWithoutResponse'),
  };
}

describe('selectUartCharacteristics', () => {
  it('prefers a known UART service to an earlier vendor service', () => {
    const firmwareUpdate = createCharacteristic('fe59', 'notify', 'write');
    const receiver = createCharacteristic('fff0', 'notify', 'write');
    const transmitter = createCharacteristic('fff0', 'writeWithoutResponse');

    const actual = selectUartCharacteristics([firmwareUpdate, receiver, transmitter]);

    expect(actual).toEqual({receiver, transmitter});
  });

  it('discovers an unknown service by the properties of its characteristic', () => {
    const serial = createCharacteristic('abf0', 'indicate', 'write');

    expect(selectUartCharacteristics([serial])).toEqual({receiver: serial, transmitter: serial});
  });

  it('returns null for a device with standard services only', () => {
    expect(selectUartCharacteristics([createCharacteristic('180d', 'notify', 'write')])).toBeNull();
  });
});
