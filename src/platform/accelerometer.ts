import type {AccelerationSample} from '@dashcam/core/events/accelerationSample';

import type {Unsubscribe} from './subscription';

export interface Accelerometer {
  /** Delivers about 100 samples a second. `timestampMs` is on the sensor's own monotonic clock. */
  subscribe(listener: (sample: AccelerationSample) => void): Unsubscribe;
}
