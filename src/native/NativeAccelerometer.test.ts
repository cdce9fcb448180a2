import {FakeAppLifecycle} from '../../dev/fakes/FakeAppLifecycle';
import {NativeAccelerometer} from './NativeAccelerometer';

/** As on Android, the sensor starts with its first listener and stops with its last. */
const mockSensor = {
  isRunning: false,
  listeners: new Set(),
  setUpdateInterval: jest.fn(),
  addListener(listener) {
    this.isRunning ||= this.listeners.size === 0;
    this.listeners.add(listener);
    return {
      remove: () => {
        this.listeners.delete(listener);
        this.isRunning &&= this.listeners.size > 0;
      },
    };
  },
};

jest.mock('react-native', () => ({Platform: {OS: 'android'}}));
jest.mock('expo-sensors', () => ({
  get Accelerometer() {
    return mockSensor;
  },
}));

function subscribeToAccelerometer() {
  mockSensor.listeners.clear();
  const appLifecycle = new FakeAppLifecycle();
  const listener = jest.fn();
  const unsubscribe = new NativeAccelerometer(appLifecycle).subscribe(listener);
  return {appLifecycle, listener, unsubscribe};
}

it('converts the timestamp from seconds to milliseconds', () => {
  const {listener} = subscribeToAccelerometer();

  mockSensor.listeners.forEach(emit => emit({timestamp: 12.5, x: 0.1, y: 0.2, z: 1}));

  expect(listener.mock.calls).toEqual([[{timestampMs: 12_500, xG: 0.1, yG: 0.2, zG: 1}]]);
});

it('restarts the sensor after Android has destroyed the activity', () => {
  const {appLifecycle} = subscribeToAccelerometer();
  appLifecycle.setForeground(false);
  mockSensor.isRunning = false;

  appLifecycle.setForeground(true);

  expect(mockSensor.isRunning).toBe(true);
});

it('leaves the sensor stopped after unsubscribing', () => {
  const {appLifecycle, unsubscribe} = subscribeToAccelerometer();
  appLifecycle.setForeground(false);
  unsubscribe();

  appLifecycle.setForeground(true);

  expect(mockSensor.isRunning).toBe(false);
});
