import type {VehicleType} from '../vehicleType';
import {normalizeFix} from './normalizeFix';
import {TRACK_POINT_RANGES, type TrackPoint} from './trackPoint';
import {getAccuracyM, measureStep, type TrackStep} from './trackStep';

/** One limit serves all surface vehicles, so that a wrong vehicle setting loses no route. */
const MAX_SURFACE_SPEED_MPS = 100;
const MAX_ACCELERATION_MPS2 = 6;
const MAX_PRECISE_ACCURACY_M = 50;
/** Coarse fixes are used once no precise one has come for this long. */
const PRECISE_FIX_TIMEOUT_MS = 60_000;
const FIRST_PRECISE_FIX_TIMEOUT_MS = 15_000;
/** Fixes are about a second old on arrival, and the GPS clock differs a little from the device's. */
const START_TOLERANCE_MS = 2000;
/** Fixes still dated before the start after this long are live, and the device's clock is ahead. */
const CACHED_FIX_PERIOD_MS = 30_000;
/** A fix further than this from the previous one needs confirmation. */
const MAX_CONTINUOUS_INTERVAL_MS = 60_000;
/** This many consistent fixes overrule any route that contradicts them. */
const MAX_CONFIRMATION_COUNT = 60;
const MIN_FALSE_ZERO_SPEED_MPS = 2;

/** `unconfirmed` and `impossible_jump` fixes are returned later if the next ones bear them out. */
export type RejectionReason =
  | 'invalid'
  | 'cached'
  | 'duplicate'
  | 'out_of_order'
  | 'inaccurate'
  | 'unconfirmed'
  | 'impossible_jump';

export interface FilterResult {
  /** To append to the track: usually the fix alone, preceded by any held fixes that it confirms. */
  points: TrackPoint[];
  /** Set exactly when `points` is empty. */
  rejectionReason: RejectionReason | null;
}

/** The end of a sequence of fixes in which each is reachable from the one before. */
interface Run {
  lastPoint: TrackPoint;
  /** Speed over the last step, from positions; `null` for a run of one fix. */
  stepSpeedMps: number | null;
  pointCount: number;
}

/** Turns one trip's raw fixes into points of ascending time that `encodeTrackChunk` accepts. */
export class TrackFilter {
  private readonly maxSpeedMps: number;
  private acceptedRun: Run | null = null;
  private heldRun: Run | null = null;
  private heldPoints: TrackPoint[] = [];
  private coarseFixesAllowedAt: number | null = null;

  /** @param startedAt The device's time at the start of the trip. */
  constructor(
    vehicleType: VehicleType,
    private readonly startedAt: number,
  ) {
    this.maxSpeedMps =
      vehicleType === 'flight' ? TRACK_POINT_RANGES.speedMps.max : MAX_SURFACE_SPEED_MPS;
  }

  /** @param receivedAt The device's time now. Sort a batch by timestamp before passing its fixes. */
  processFix(fix: TrackPoint, receivedAt: number): FilterResult {
    const point = normalizeFix(fix, receivedAt);
    if (point === null) {
      return {points: [], rejectionReason: 'invalid'};
    }
    const rejectionReason = this.checkTime(point, receivedAt) ?? this.checkAccuracy(point);
    if (rejectionReason !== null) {
      return {points: [], rejectionReason};
    }
    if (point.speedMps !== null && point.speedMps > this.maxSpeedMps) {
      point.speedMps = null;
    }
    const {acceptedRun} = this;
    const isRecent =
      acceptedRun !== null &&
      point.timestamp - acceptedRun.lastPoint.timestamp <= MAX_CONTINUOUS_INTERVAL_MS;
    const extendedRun = isRecent ? this.extendRun(acceptedRun, point) : null;
    return extendedRun ? this.acceptRun(extendedRun, [extendedRun.lastPoint]) : this.holdFix(point);
  }

  private checkTime({timestamp}: TrackPoint, receivedAt: number): RejectionReason | null {
    if (
      timestamp < this.startedAt - START_TOLERANCE_MS &&
      receivedAt < this.startedAt + CACHED_FIX_PERIOD_MS
    ) {
      return 'cached';
    }
    const lastTimestamp = this.acceptedRun?.lastPoint.timestamp ?? -Infinity;
    if (timestamp === lastTimestamp || timestamp === this.heldRun?.lastPoint.timestamp) {
      return 'duplicate';
    }
    return timestamp < lastTimestamp ? 'out_of_order' : null;
  }

  private checkAccuracy(point: TrackPoint): RejectionReason | null {
    if (getAccuracyM(point) <= MAX_PRECISE_ACCURACY_M) {
      this.coarseFixesAllowedAt = point.timestamp + PRECISE_FIX_TIMEOUT_MS;
      return null;
    }
    this.coarseFixesAllowedAt ??= point.timestamp + FIRST_PRECISE_FIX_TIMEOUT_MS;
    return point.timestamp < this.coarseFixesAllowedAt ? 'inaccurate' : null;
  }

  /** Returns `null` when the vehicle cannot have reached `point` from the end of `run`. */
  private extendRun(run: Run, point: TrackPoint): Run | null {
    const step = measureStep(run.lastPoint, point);
    const knownSpeedMps = Math.max(
      run.stepSpeedMps ?? this.maxSpeedMps,
      run.lastPoint.speedMps ?? 0,
      point.speedMps ?? 0,
    );
    const reachableSpeedMps = Math.min(
      this.maxSpeedMps,
      knownSpeedMps + (MAX_ACCELERATION_MPS2 * step.durationS) / 2,
    );
    // A reported accuracy is a 68% radius; twice that covers nearly every honest fix.
    const reachableM = reachableSpeedMps * step.durationS + 2 * step.uncertaintyM;
    if (step.durationS <= 0 || step.distanceM > reachableM) {
      return null;
    }
    return {
      lastPoint: hasFalseZeroSpeed(run, point, step) ? {...point, speedMps: null} : point,
      stepSpeedMps: step.distanceM / step.durationS,
      pointCount: run.pointCount + 1,
    };
  }

  /** Holds a fix that does not continue the route, until enough later fixes agree with it. */
  private holdFix(point: TrackPoint): FilterResult {
    const {acceptedRun} = this;
    let heldRun = this.heldRun && this.extendRun(this.heldRun, point);
    if (heldRun === null || this.isHoldingCachedFix(point)) {
      heldRun = {lastPoint: point, stepSpeedMps: null, pointCount: 1};
      this.heldPoints = [];
    }
    this.heldRun = heldRun;
    this.heldPoints.push(heldRun.lastPoint);

    const isJump =
      acceptedRun !== null && this.extendRun(acceptedRun, this.heldPoints[0] ?? point) === null;
    const requiredCount = isJump ? Math.min(acceptedRun.pointCount + 1, MAX_CONFIRMATION_COUNT) : 2;
    if (heldRun.pointCount >= requiredCount) {
      const earlierCount = isJump ? 0 : (acceptedRun?.pointCount ?? 0);
      const pointCount = earlierCount + heldRun.pointCount;
      return this.acceptRun({...heldRun, pointCount}, this.heldPoints);
    }
    return {points: [], rejectionReason: isJump ? 'impossible_jump' : 'unconfirmed'};
  }

  /** True when the held fix predates the trip and `nextPoint` comes long after it. */
  private isHoldingCachedFix(nextPoint: TrackPoint): boolean {
    const heldTimestamp = this.heldRun?.lastPoint.timestamp ?? Infinity;
    return (
      heldTimestamp < this.startedAt - START_TOLERANCE_MS &&
      nextPoint.timestamp - heldTimestamp > MAX_CONTINUOUS_INTERVAL_MS
    );
  }

  private acceptRun(run: Run, points: TrackPoint[]): FilterResult {
    this.acceptedRun = run;
    this.heldRun = null;
    this.heldPoints = [];
    return {points, rejectionReason: null};
  }
}

/**
 * Android reports a missing speed and heading as 0. The first zero after a real speed is kept
 * unless the heading vanished with it and the positions kept their pace: it may be a crash.
 */
function hasFalseZeroSpeed(run: Run, point: TrackPoint, step: TrackStep): boolean {
  const stepSpeedMps = step.distanceM / step.durationS;
  const hasMoved =
    stepSpeedMps > MIN_FALSE_ZERO_SPEED_MPS && step.distanceM > step.uncertaintyM / 2;
  if (point.speedMps !== 0 || !hasMoved) {
    return false;
  }
  const {speedMps, headingDeg} = run.lastPoint;
  const hasLostHeading = Boolean(headingDeg) && !point.headingDeg;
  return !speedMps || (hasLostHeading && stepSpeedMps > 0.9 * speedMps);
}
