import {getDistanceM} from './geodesy';
import {TRACK_POINT_RANGES, type TrackPoint} from './trackPoint';

/** A typical GPS error under open sky, for receivers that report none. */
const ASSUMED_ACCURACY_M = 5;
/** Satellite fixes stay below this among tall buildings; network positions start at it. */
const MIN_COARSE_ACCURACY_M = 100;
const MIN_GAP_DURATION_S = 20;
const MIN_GAP_DISTANCE_M = 100;

/** The movement between two points of a track. */
export interface TrackStep {
  distanceM: number;
  durationS: number;
  /** How much of `distanceM` the two points' errors could explain. */
  uncertaintyM: number;
}

function getAccuracyM(point: TrackPoint): number {
  return point.accuracyM ?? ASSUMED_ACCURACY_M;
}

/** False for positions from mobile networks, or from dead reckoning in a tunnel. */
export function isPrecise(point: TrackPoint): boolean {
  return getAccuracyM(point) < MIN_COARSE_ACCURACY_M;
}

export function measureStep(from: TrackPoint, to: TrackPoint): TrackStep {
  return {
    distanceM: getDistanceM(from, to),
    durationS: (to.timestamp - from.timestamp) / 1000,
    uncertaintyM: getAccuracyM(from) + getAccuracyM(to),
  };
}

/** No vehicle makes this step: the receiver corrected an earlier, wrong position. */
export function isDiscontinuity({distanceM, durationS, uncertaintyM}: TrackStep): boolean {
  return distanceM - uncertaintyM > TRACK_POINT_RANGES.speedMps.max * durationS;
}

/** The path taken during this step is unknown. A pause without movement is no gap. */
export function isSignalGap(step: TrackStep): boolean {
  const isLong = step.durationS > MIN_GAP_DURATION_S && step.distanceM > MIN_GAP_DISTANCE_M;
  return isLong || isDiscontinuity(step);
}
