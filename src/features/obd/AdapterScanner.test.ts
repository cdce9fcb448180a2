import {FakeClock} from '../../../dev/fakes/FakeClock';
import {FAKE_ADAPTER} from '../../../dev/obd/FakeBluetoothProvider';
import {AdapterScanner} from './AdapterScanner';

function scanDevices(advertisements) {
  const bluetooth = {startScan: jest.fn()};
  const scanner = new AdapterScanner({bluetooth, clock: new FakeClock()});
  scanner.startScan();
  const [onDevice] = bluetooth.startScan.mock.calls[0];
  advertisements.forEach(advertisement => onDevice(advertisement));
  return scanner.devices;
}

it('recognizes an adapter by its name', () => {
  const devices = scanDevices([{id: '1', name: 'IOS-Vlink', serviceUuids: []}]);

  expect(devices).toMatchObject([{isLikelyAdapter: true}]);
});

it('leaves out a device that has neither a name nor a UART service', () => {
  expect(scanDevices([{id: '1', name: null, serviceUuids: []}])).toEqual([]);
});

it('takes the name from a later advertisement', () => {
  const devices = scanDevices([{...FAKE_ADAPTER, name: null}, FAKE_ADAPTER]);

  expect(devices).toMatchObject([{name: 'OBDII'}]);
});
