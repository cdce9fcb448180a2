import type {AccelerationSample} from '@dashcam/core/events/accelerationSample';

import type {Accelerometer} from '../../src/platform/accelerometer';
import type {AppLifecycle} from '../../src/platform/appLifecycle';
import type {Device} from '../../src/platform/device';
import type {Unsubscribe} from '../../src/platform/subscription';
import {Emitter} from './Emitter';

export class FakeAccelerometer implements Accelerometer {
  private readonly samples = new Emitter<AccelerationSample>();

  constructor(
    private readonly device: Device,
    private readonly appLifecycle: AppLifecycle,
  ) {}

  get isSubscribed(): boolean {
    return this.samples.listenerCount > 0;
  }

  subscribe(listener: (sample: AccelerationSample) => void): Unsubscribe {
    return this.samples.subscribe(listener);
  }

  /** Drops the samples in the background unless the device has a background accelerometer. */
  emitSamples(samples: readonly AccelerationSample[]): void {
    if (this.appLifecycle.isForeground() || this.device.hasBackgroundAccelerometer) {
      samples.forEach(sample => this.samples.emit(sample));
    }
  }
}
