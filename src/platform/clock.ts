import type {Unsubscribe} from './subscription';

export interface Clock {
  /** Wall-clock milliseconds since the Unix epoch. Jumps when the device's time is changed. */
  getTimestamp(): number;
  /** Milliseconds from an arbitrary origin that never jump. Use it for durations. */
  getMonotonicMs(): number;
  /** The device's IANA time zone, such as `America/Sao_Paulo`. */
  getTimeZone(): string;
  /** Android suspends timers in the background, so background work is driven by location fixes. */
  setTimeout(callback: () => void, delayMs: number): Unsubscribe;
}
