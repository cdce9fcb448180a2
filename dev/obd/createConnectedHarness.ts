import {RecordingHarness} from '../testing/RecordingHarness';
import {FAKE_ADAPTER, type FakeBluetoothProvider} from './FakeBluetoothProvider';

/** Long enough to connect, initialize the adapter and read every value once. */
export const CONNECT_DURATION_MS = 4000;

interface ConnectedHarness {
  harness: RecordingHarness;
  /** Every command that has reached the adapter. */
  commands: string[];
}

/** The app with the fake adapter connected, as on the Engine screen. The vehicle has fault P0301. */
export async function createConnectedHarness(
  configureBluetooth?: (bluetooth: FakeBluetoothProvider) => void,
): Promise<ConnectedHarness> {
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
