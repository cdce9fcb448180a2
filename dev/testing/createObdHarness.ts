import {FAKE_ADAPTER, type FakeBluetoothProvider} from '../obd/FakeBluetoothProvider';
import {RecordingHarness} from './RecordingHarness';

/** Long enough to connect, initialize the adapter and read every value once. */
export const CONNECT_DURATION_MS = 4000;

interface ObdHarness {
  harness: RecordingHarness;
  /** Every command that has reached the adapter. */
  commands: string[];
}

/** The app with the fake adapter connected, as on the Engine screen. The vehicle has fault P0301. */
export async function createObdHarness(
  configureBluetooth?: (bluetooth: FakeBluetoothProvider) => void,
): Promise<ObdHarness> {
  const harness = await RecordingHarness.create();
  const {bluetooth, clock} = harness.platform;
  const commands: string[] = [];
  bluetooth.onCommand = command => commands.push(command);
  bluetooth.vehicle.faults = [{code: 'P0301', status: 'stored'}];
  configureBluetooth?.(bluetooth);

  const {connection} = harness.services.obd;
  connection.retainConnection();
  await connection.selectAdapter({id: FAKE_ADAPTER.id, name: 'OBDII'});
  await clock.advance(CONNECT_DURATION_MS);
  return {harness, commands};
}
