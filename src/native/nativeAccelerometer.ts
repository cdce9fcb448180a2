import {Accelerometer as Sensor} from 'expo-sensors';
import {Platform} from 'react-native';

import type {Accelerometer} from '../platform/accelerometer';

/** Android drops a sample that arrives exactly one interval after the last, so it asks for half. */
const UPDATE_INTERVAL_MS = Platform.OS === 'android' ? 5 : 10;

export const nativeAccelerometer: Accelerometer = {
  subscribe(listener) {
    Sensor.setUpdateInterval(UPDATE_INTERVAL_MS);
    const subscription = Sensor.addListener(({timestamp, x, y, z}) =>
      listener({timestampMs: timestamp * 1000, xG: x, yG: y, zG: z}),
    );
    return () => subscription.remove();
  },
};
