import type {AccelerationSample} from '@dashcam/core/events/accelerationSample';
import {Accelerometer as Sensor} from 'expo-sensors';
import {Platform} from 'react-native';

import type {Accelerometer} from '../platform/accelerometer';
import type {AppLifecycle} from '../platform/appLifecycle';
import type {Unsubscribe} from '../platform/subscription';

/** Android drops a sample that arrives exactly one interval after the last, so it asks for half. */
const UPDATE_INTERVAL_MS = Platform.OS === 'android' ? 5 : 10;

export class NativeAccelerometer implements Accelerometer {
  constructor(private readonly appLifecycle: Pick<AppLifecycle, 'subscribe'>) {}

  subscribe(listener: (sample: AccelerationSample) => void): Unsubscribe {
    let stopSensor = startSensor(listener);
    // When Android destroys the activity in the background, expo-sensors stops the sensor and does
    // not start it again for the next activity.
    const unsubscribeFromLifecycle = this.appLifecycle.subscribe(isForeground => {
      if (isForeground && Platform.OS === 'android') {
        stopSensor();
        stopSensor = startSensor(listener);
      }
    });
    return () => {
      unsubscribeFromLifecycle();
      stopSensor();
    };
  }
}

function startSensor(listener: (sample: AccelerationSample) => void): Unsubscribe {
  Sensor.setUpdateInterval(UPDATE_INTERVAL_MS);
  const subscription = Sensor.addListener(({timestamp, x, y, z}) =>
    listener({timestampMs: timestamp * 1000, xG: x, yG: y, zG: z}),
  );
  return () => subscription.remove();
}
