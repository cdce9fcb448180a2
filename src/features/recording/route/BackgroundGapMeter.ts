/** A shorter silence is an ordinary loss of signal. */
const MIN_GAP_MS = 60_000;

/** Adds up the time without any fix in the background, the mark of a battery saver. */
export class BackgroundGapMeter {
  private gapMs = 0;
  private lastFixTimestamp = -Infinity;
  /** The background periods that no fix has followed yet. */
  private periods: {fromTimestamp: number; toTimestamp: number}[] = [];

  setForeground(isForeground: boolean, timestamp: number): void {
    const lastPeriod = this.periods.at(-1);
    if (!isForeground) {
      this.periods.push({fromTimestamp: timestamp, toTimestamp: Infinity});
    } else if (lastPeriod) {
      lastPeriod.toTimestamp = Math.min(lastPeriod.toTimestamp, timestamp);
    }
  }

  /** Takes the fix's own time, so a batch that Android delivers late leaves no gap. */
  addFix(timestamp: number): void {
    this.gapMs = this.getGapMs(timestamp);
    this.lastFixTimestamp = Math.max(this.lastFixTimestamp, timestamp);
    this.periods = this.periods.filter(period => period.toTimestamp > timestamp);
  }

  getGapMs(untilTimestamp: number): number {
    return this.periods
      .map(
        period =>
          Math.min(period.toTimestamp, untilTimestamp) -
          Math.max(period.fromTimestamp, this.lastFixTimestamp),
      )
      .filter(silenceMs => silenceMs >= MIN_GAP_MS)
      .reduce((totalMs, silenceMs) => totalMs + silenceMs, this.gapMs);
  }
}
