import {z} from 'zod';

import type {Clock} from '../../platform/clock';

/** The server's time and the phone's, read at the same moment. */
export const timeSampleSchema = z.object({
  serverTimestamp: z.number(),
  deviceTimestamp: z.number(),
});

type TimeSample = z.infer<typeof timeSampleSchema>;

/** Estimates the server's time from one sample, whatever the phone's date is set to. */
export class ServerClock {
  private readonly startMonotonicMs: number;

  constructor(
    private readonly clock: Clock,
    private readonly sample: TimeSample,
  ) {
    this.startMonotonicMs = clock.getMonotonicMs();
  }

  /** The wall clock can be set back, and the monotonic one misses sleep and earlier launches. */
  getTimestamp(): number {
    const wallElapsedMs = this.clock.getTimestamp() - this.sample.deviceTimestamp;
    const monotonicElapsedMs = this.clock.getMonotonicMs() - this.startMonotonicMs;
    return Math.round(this.sample.serverTimestamp + Math.max(wallElapsedMs, monotonicElapsedMs));
  }
}
