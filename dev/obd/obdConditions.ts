import type {Fault} from '@dashcam/core/obd/obdSnapshot';

import type {BluetoothState} from '../../src/platform/bluetooth';
import type {FakeBluetoothProvider} from './FakeBluetoothProvider';
import type {ClearBehavior, FakeProtocol} from './FakeVehicle';

const FAULT_SETS = {
  none: [],
  misfire: [{code: 'P0301', status: 'stored'}],
  several: [
    {code: 'P0171', status: 'stored'},
    {code: 'P0420', status: 'stored'},
    {code: 'P1340', status: 'stored'},
    {code: 'P0128', status: 'pending'},
    {code: 'P0420', status: 'permanent'},
  ],
} satisfies Record<string, Fault[]>;

/** The control panel's switches for the adapter and the vehicle. */
export interface ObdConditions {
  bluetoothState: BluetoothState;
  isAdapterInRange: boolean;
  isIgnitionOn: boolean;
  obdProtocol: FakeProtocol;
  faultSet: keyof typeof FAULT_SETS;
  clearBehavior: ClearBehavior | 'write_failure';
  /** Ignores formatting commands, splits replies into single bytes and lacks the fuel level. */
  isCloneAdapter: boolean;
}

export const DEFAULT_OBD_CONDITIONS: ObdConditions = {
  bluetoothState: 'on',
  isAdapterInRange: true,
  isIgnitionOn: true,
  obdProtocol: 'can11',
  faultSet: 'misfire',
  clearBehavior: 'accept',
  isCloneAdapter: false,
};

type ConditionFollower = <Name extends keyof ObdConditions>(
  name: Name,
  applyValue: (value: ObdConditions[Name]) => unknown,
) => void;

export function followObdConditions(
  followCondition: ConditionFollower,
  bluetooth: FakeBluetoothProvider,
): void {
  const {adapter, vehicle} = bluetooth;
  followCondition('bluetoothState', state => bluetooth.setState(state));
  followCondition('isAdapterInRange', isInRange => bluetooth.setAdapterInRange(isInRange));
  followCondition('isIgnitionOn', isOn => (vehicle.isIgnitionOn = isOn));
  followCondition('obdProtocol', protocol => (vehicle.protocol = protocol));
  followCondition('faultSet', name => (vehicle.faults = [...FAULT_SETS[name]]));
  followCondition('clearBehavior', behavior => {
    bluetooth.failingCommand = behavior === 'write_failure' ? '04' : null;
    vehicle.clearBehavior = behavior === 'write_failure' ? 'accept' : behavior;
  });
  followCondition('isCloneAdapter', isClone => {
    adapter.rejectsSettings = isClone;
    bluetooth.packetSizeBytes = isClone ? 1 : 20;
    vehicle.hasFuelLevel = !isClone;
  });
}
