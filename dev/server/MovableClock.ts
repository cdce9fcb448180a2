import type {Clock} from '../../server/src/context';

/** A base time plus an offset that the control panel and tests move. */
export class MovableClock implements Clock {
  offsetMs = 0;

  constructor(private readonly getBaseTimestamp: () => number) {}

  getTimestamp(): number {
    return this.getBaseTimestamp() + this.offsetMs;
  }
}
