import type {VehicleType} from '../vehicleType';
import {normalizeFix} from './normalizeFix';
import {SpikeFilter} from './SpikeFilter';
import {TRACK_POINT_RANGES, type TrackPoint} from './trackPoint';
import {isPrecise, isSignalGap, measureStep, type TrackStep} from './trackStep';

/** One limit serves all surface vehicles, so that a wrong vehicle setting loses no route. */
const MAX_SURFACE_SPEED_MPS = 100;
const MAX_ACCELERATION_MPS2 = 6;
/** Some receivers round their timestamps to whole seconds. */
const TIMESTAMP_ERROR_S = 0.5;
/** Coarse fixes are used once no precise one has come for this long. */
const PRECISE_FIX_TIMEOUT_MS = 60_000;
const FIRST_PRECISE_FIX_TIMEOUT_MS = 15_000;
/** Fixes are about a second old on arrival, and the GPS clock differs a little from the device's. */
const START_TOLERANCE_MS = 2000;
/** Fixes still dated before the start after this long are live, and the device's clock is ahead. */
const CACHED_FIX_PERIOD_MS = 30_000;
/** A fix further than this from the previous one needs confirmation. */
const MAX_CONTINUOUS_INTERVAL_MS = 60_000;
/** A jump that lasts this long becomes the route, once the vehicle could have travelled there. */
const JUMP_CONFIRMATION_MS = 15_000;
/** A jump that lasts this long overrules any route that contradicts it. */
const MAX_JUMP_CONFIRMATION_MS = 120_000;
/** A pause confirms nothing, so an interval between fixes adds at most this to a jump's duration. */
const MAX_JUMP_INTERVAL_MS = 5000;
const MIN_FALSE_ZERO_SPEED_MPS = 2;

/** An `unconfirmed`, `impossible_jump` or `spike` fix is returned later if others confirm it. */
type RejectionReason =
  | 'invalid'
  | 'cached'
  | 'duplicate'
  | 'out_of_order'
  | 'inaccurate'
  | 'unconfirmed'
  | 'impossible_jump'
  | 'spike';

interface FilterResult {
  /** To append to the track: usually the fix alone, preceded by any held fixes that it confirms. */
  points: TrackPoint[];
  /** Set exactly when `points` is empty. */
  rejectionReason: RejectionReason | null;
}

/** A sequence of fixes in which each is reachable from the one before. */
interface Run {
  startedAt: number;
  lastPoint: TrackPoint;
  /** Speed over the last step, from positions; `null` for a run of one fix. */
  stepSpeedMps: number | null;
}

/** Turns one trip's raw fixes into points of ascending time that `encodeTrackChunk` accepts. */
export class TrackFilter {
  private readonly maxSpeedMps: number;
  private readonly spikeFilter = new SpikeFilter();
  private acceptedRun: Run | null = null;
  private heldRun: Run | null = null;
  private heldPoints: TrackPoint[] = [];
  private isHoldingJump = false;
  private jumpDurationMs = 0;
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
    return this.continueHeldRun(point) ?? this.continueRoute(point) ?? this.holdFix(point);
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
    if (isPrecise(point)) {
      this.coarseFixesAllowedAt = point.timestamp + PRECISE_FIX_TIMEOUT_MS;
      return null;
    }
    this.coarseFixesAllowedAt ??= point.timestamp + FIRST_PRECISE_FIX_TIMEOUT_MS;
    return point.timestamp < this.coarseFixesAllowedAt ? 'inaccurate' : null;
  }

  /** Returns `null` when the vehicle cannot have reached `point` from the end of `run`. */
  private extendRun(run: Run, point: TrackPoint): Run | null {
    const step = measureStep(run.lastPoint, point);
    const reachableSpeedMps = Math.min(
      this.maxSpeedMps,
      getKnownSpeedMps(run, point) + (MAX_ACCELERATION_MPS2 * step.durationS) / 2,
    );
    // A reported accuracy is a 68% radius; twice that covers nearly every honest fix.
    const reachableM =
      reachableSpeedMps * (step.durationS + TIMESTAMP_ERROR_S) + 2 * step.uncertaintyM;
    if (step.durationS <= 0 || step.distanceM > reachableM) {
      return null;
    }
    return {
      startedAt: run.startedAt,
      lastPoint: hasFalseZeroSpeed(run, point, step) ? {...point, speedMps: null} : point,
      stepSpeedMps: step.distanceM / step.durationS,
    };
  }

  /** Returns `null` unless `point` agrees with the held fixes better than with the route. */
  private continueHeldRun(point: TrackPoint): FilterResult | null {
    const {acceptedRun, heldRun} = this;
    const run = heldRun && this.extendRun(heldRun, point);
    if (heldRun === null || run === null || this.isCachedFix(heldRun.lastPoint, point)) {
      return null;
    }
    const isReachable = acceptedRun !== null && this.extendRun(acceptedRun, point) !== null;
    if (this.isHoldingJump && isReachable && this.heldPoints.length === 1) {
      return null;
    }
    this.heldRun = run;
    this.heldPoints.push(run.lastPoint);
    if (acceptedRun === null) {
      return this.acceptRun(run, this.heldPoints);
    }
    const joinedRun = {...run, startedAt: acceptedRun.startedAt};
    if (!this.isHoldingJump) {
      const isRecent = point.timestamp - run.startedAt < JUMP_CONFIRMATION_MS;
      return isRecent && isUnexplainedGap(acceptedRun, point)
        ? {points: [], rejectionReason: 'unconfirmed'}
        : this.acceptRun(joinedRun, this.heldPoints);
    }
    const intervalMs = point.timestamp - heldRun.lastPoint.timestamp;
    this.jumpDurationMs += Math.min(intervalMs, MAX_JUMP_INTERVAL_MS);
    if (this.jumpDurationMs >= JUMP_CONFIRMATION_MS && isReachable) {
      // Without the held fixes, the route takes a possible step to the new position.
      return this.acceptRun(joinedRun, [run.lastPoint]);
    }
    const acceptedMs = acceptedRun.lastPoint.timestamp - acceptedRun.startedAt;
    return this.jumpDurationMs > Math.min(acceptedMs, MAX_JUMP_CONFIRMATION_MS)
      ? this.acceptRun(run, this.heldPoints)
      : {points: [], rejectionReason: 'impossible_jump'};
  }

  private continueRoute(point: TrackPoint): FilterResult | null {
    const {acceptedRun} = this;
    const isContinuous =
      acceptedRun !== null &&
      point.timestamp - acceptedRun.lastPoint.timestamp <= MAX_CONTINUOUS_INTERVAL_MS &&
      !isUnexplainedGap(acceptedRun, point);
    const run = isContinuous ? this.extendRun(acceptedRun, point) : null;
    return run && this.acceptRun(run, [run.lastPoint]);
  }

  /** Starts a held run with a fix that continues nothing. */
  private holdFix(point: TrackPoint): FilterResult {
    this.heldRun = {startedAt: point.timestamp, lastPoint: point, stepSpeedMps: null};
    this.heldPoints = [point];
    this.jumpDurationMs = 0;
    this.isHoldingJump = this.acceptedRun !== null && !this.extendRun(this.acceptedRun, point);
    return {points: [], rejectionReason: this.isHoldingJump ? 'impossible_jump' : 'unconfirmed'};
  }

  /** True when `point` predates the trip and `nextPoint` comes long after it. */
  private isCachedFix(point: TrackPoint, nextPoint: TrackPoint): boolean {
    return (
      point.timestamp < this.startedAt - START_TOLERANCE_MS &&
      nextPoint.timestamp - point.timestamp > MAX_CONTINUOUS_INTERVAL_MS
    );
  }

  private acceptRun(run: Run, runPoints: TrackPoint[]): FilterResult {
    this.acceptedRun = run;
    this.heldRun = null;
    this.heldPoints = [];
    const points = runPoints.flatMap(point => this.spikeFilter.addPoint(point));
    return {points, rejectionReason: points.length > 0 ? null : 'spike'};
  }
}

/** The highest speed at either end of the step to `point`; unbounded after a run of one fix. */
function getKnownSpeedMps({stepSpeedMps, lastPoint}: Run, point: TrackPoint): number {
  return Math.max(stepSpeedMps ?? Infinity, lastPoint.speedMps ?? 0, point.speedMps ?? 0);
}

/**
 * A long pause puts any position within reach, and a receiver's first positions after one are its
 * worst. True when reaching `point` took over twice the speed at either end of the pause.
 */
function isUnexplainedGap(run: Run, point: TrackPoint): boolean {
  const step = measureStep(run.lastPoint, point);
  const explainedM = getKnownSpeedMps(run, point) * step.durationS + step.uncertaintyM;
  return isSignalGap(step) && step.distanceM > 2 * explainedM;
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
