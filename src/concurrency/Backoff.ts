/** Delays that double from `initialDelayMs` up to `maxDelayMs`. */
export class Backoff {
  private attemptCount = 0;

  constructor(
    private readonly initialDelayMs: number,
    private readonly maxDelayMs: number,
  ) {}

  takeNextDelayMs(): number {
    return Math.min(this.initialDelayMs * 2 ** this.attemptCount++, this.maxDelayMs);
  }

  reset(): void {
    this.attemptCount = 0;
  }
}
