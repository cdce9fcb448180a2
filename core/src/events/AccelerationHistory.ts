import type {AccelerationSample} from './accelerationSample';
import type {Vector} from './vector';

/** Holds the longest clip window, 35 s, at over 400 samples a second. */
const CAPACITY = 16_384;
/** A longer interval is a gap in delivery, which counts toward no mean. */
const MAX_SAMPLE_INTERVAL_MS = 250;

const COLUMN = {
  timestampMs: 0,
  magnitudeG: 1,
  // Running integrals over time, so that any window's mean is a difference of two rows.
  coveredMs: 2,
  x: 3,
  y: 4,
  z: 5,
  squaredDeviation: 6,
} as const;
const COLUMN_COUNT = 7;

/**
 * A ring buffer of recent samples. Adding one takes constant time and allocates nothing. Queries
 * weight each sample by the interval before it, so they do not depend on the sample rate.
 */
export class AccelerationHistory {
  private readonly rows = new Float64Array(CAPACITY * COLUMN_COUNT);
  private sampleCount = 0;
  private lastTimestampMs = -Infinity;
  private coveredMs = 0;
  private integralX = 0;
  private integralY = 0;
  private integralZ = 0;
  private integralSquaredDeviation = 0;

  /** `sample.timestampMs` must not be less than the previous sample's. */
  addSample({timestampMs, xG, yG, zG}: AccelerationSample, magnitudeG: number): void {
    const intervalMs = timestampMs - this.lastTimestampMs;
    const weightMs = intervalMs > MAX_SAMPLE_INTERVAL_MS ? 0 : intervalMs;
    const offset = (this.sampleCount++ % CAPACITY) * COLUMN_COUNT;
    const {rows} = this;
    rows[offset + COLUMN.timestampMs] = this.lastTimestampMs = timestampMs;
    rows[offset + COLUMN.magnitudeG] = magnitudeG;
    rows[offset + COLUMN.coveredMs] = this.coveredMs += weightMs;
    rows[offset + COLUMN.x] = this.integralX += xG * weightMs;
    rows[offset + COLUMN.y] = this.integralY += yG * weightMs;
    rows[offset + COLUMN.z] = this.integralZ += zG * weightMs;
    rows[offset + COLUMN.squaredDeviation] = this.integralSquaredDeviation +=
      (magnitudeG - 1) ** 2 * weightMs;
  }

  /** The integral of acceleration over the window, in g·ms. Zero when it holds no samples. */
  integrateAcceleration(fromMs: number, toMs: number): Vector {
    return {
      x: this.integrateColumn(COLUMN.x, fromMs, toMs),
      y: this.integrateColumn(COLUMN.y, fromMs, toMs),
      z: this.integrateColumn(COLUMN.z, fromMs, toMs),
    };
  }

  /** The root mean square of magnitude minus 1 g. Zero when the window holds no samples. */
  getRoughnessG(fromMs: number, toMs: number): number {
    const coveredMs = this.integrateColumn(COLUMN.coveredMs, fromMs, toMs);
    const integral = this.integrateColumn(COLUMN.squaredDeviation, fromMs, toMs);
    return coveredMs > 0 ? Math.sqrt(integral / coveredMs) : 0;
  }

  /** The highest magnitude in `[fromMs, toMs)`; `null` when it holds no samples. */
  getPeakG(fromMs: number, toMs: number): number | null {
    let peakG: number | null = null;
    for (let index = this.findFirstIndex(fromMs); index < this.sampleCount; index++) {
      if (this.getValue(index, COLUMN.timestampMs) >= toMs) {
        break;
      }
      peakG = Math.max(peakG ?? 0, this.getValue(index, COLUMN.magnitudeG));
    }
    return peakG;
  }

  private integrateColumn(column: number, fromMs: number, toMs: number): number {
    return this.interpolateColumn(column, toMs) - this.interpolateColumn(column, fromMs);
  }

  private interpolateColumn(column: number, timestampMs: number): number {
    const index = this.findFirstIndex(timestampMs);
    if (index === this.getOldestIndex()) {
      return this.getValue(index, column);
    }
    const previousValue = this.getValue(index - 1, column);
    if (index === this.sampleCount) {
      return previousValue;
    }
    const previousMs = this.getValue(index - 1, COLUMN.timestampMs);
    const fraction =
      (timestampMs - previousMs) / (this.getValue(index, COLUMN.timestampMs) - previousMs);
    return previousValue + (this.getValue(index, column) - previousValue) * fraction;
  }

  /** The index of the first sample at or after `timestampMs`; `sampleCount` when there is none. */
  private findFirstIndex(timestampMs: number): number {
    let low = this.getOldestIndex();
    let high = this.sampleCount;
    while (low < high) {
      const middle = Math.floor((low + high) / 2);
      if (this.getValue(middle, COLUMN.timestampMs) < timestampMs) {
        low = middle + 1;
      } else {
        high = middle;
      }
    }
    return low;
  }

  private getOldestIndex(): number {
    return Math.max(0, this.sampleCount - CAPACITY);
  }

  private getValue(index: number, column: number): number {
    return this.rows[(index % CAPACITY) * COLUMN_COUNT + column] ?? 0;
  }
}
