import {getDistanceM} from '../tracks/geodesy';
import type {TrackPoint} from '../tracks/trackPoint';
import {KMH_PER_MPS} from '../units';
import type {EventTrigger} from './eventTrigger';

const MIN_SPEED_DROP_MPS = 30 / KMH_PER_MPS;
/** GPS runs at 1 Hz, so "under 1 s" would never be measured; the excess allows for jitter. */
const MAX_DROP_DURATION_MS = 1100;
const MAX_ACCURACY_M = 25;
/** How far positions are checked before the drop, and speeds and positions after it. */
const CORROBORATION_MS = 3000;
/** A receiver that is silent for longer has lost its signal, which makes its last speed suspect. */
const MAX_CONFIRMATION_DELAY_MS = 10_000;

type MeasuredFix = TrackPoint & {speedMps: number};

interface SpeedDrop {
  before: MeasuredFix;
  after: MeasuredFix;
}

/** Finds a fall in reported speed that the positions before and after it bear out. */
export class SuddenStopDetector {
  private recentFixes: TrackPoint[] = [];
  private drop: SpeedDrop | null = null;

  /** Takes unfiltered fixes in time order. A stop is reported 3 s after it happened. */
  addFix(fix: TrackPoint): EventTrigger | null {
    if (fix.accuracyM !== null && fix.accuracyM > MAX_ACCURACY_M) {
      return null;
    }
    const trigger = this.drop && this.confirmDrop(this.drop, fix);
    const oldestTimestamp = fix.timestamp - MAX_DROP_DURATION_MS - CORROBORATION_MS;
    this.recentFixes = this.recentFixes.filter(({timestamp}) => timestamp >= oldestTimestamp);
    if (!trigger && hasSpeed(fix)) {
      this.drop ??= this.findDrop(fix);
    }
    this.recentFixes.push(fix);
    return trigger;
  }

  private findDrop(after: MeasuredFix): SpeedDrop | null {
    const before = this.recentFixes
      .filter(hasSpeed)
      .find(
        ({timestamp, speedMps}) =>
          after.timestamp - timestamp <= MAX_DROP_DURATION_MS &&
          speedMps - after.speedMps > MIN_SPEED_DROP_MPS,
      );
    const [oldestFix] = this.recentFixes;
    if (!before || !oldestFix || oldestFix.timestamp >= before.timestamp) {
      return null;
    }
    const drop = {before, after};
    return isNearerHighSpeed(getMeanSpeedMps(oldestFix, before), drop) ? drop : null;
  }

  private confirmDrop(drop: SpeedDrop, fix: TrackPoint): EventTrigger | null {
    const elapsedMs = fix.timestamp - drop.after.timestamp;
    const hasResumed = hasSpeed(fix) && isNearerHighSpeed(fix.speedMps, drop);
    if (!hasResumed && elapsedMs < CORROBORATION_MS) {
      return null;
    }
    this.drop = null;
    const isConfirmed =
      !hasResumed &&
      elapsedMs <= MAX_CONFIRMATION_DELAY_MS &&
      !isNearerHighSpeed(getMeanSpeedMps(drop.after, fix), drop);
    return isConfirmed ? {kind: 'sudden_stop', timestamp: drop.after.timestamp, peakG: null} : null;
  }
}

function hasSpeed(fix: TrackPoint): fix is MeasuredFix {
  return fix.speedMps !== null && fix.speedMps >= 0;
}

function getMeanSpeedMps(from: TrackPoint, to: TrackPoint): number {
  return getDistanceM(from, to) / ((to.timestamp - from.timestamp) / 1000);
}

function isNearerHighSpeed(speedMps: number, {before, after}: SpeedDrop): boolean {
  return speedMps > (before.speedMps + after.speedMps) / 2;
}
