import {ElevationGainCounter} from './ElevationGainCounter';
import {MIN_MOVING_SPEED_MPS, Odometer} from './Odometer';
import {TopSpeedTracker} from './TopSpeedTracker';
import type {TrackPoint} from './trackPoint';
import {isDiscontinuity, isPrecise, measureStep, type TrackStep} from './trackStep';

/** Points searched for one far enough back to estimate a speed from. */
const SPEED_ESTIMATE_POINT_COUNT = 10;
const SURGE_ACCELERATION_MPS2 = 2;
const MIN_JUMP_M = 20;

export interface TrackStatistics {
  distanceM: number;
  elevationGainM: number;
  maxSpeedMps: number;
  movingTimeS: number;
}

/** Keeps a filtered track's statistics current, in constant time and memory for each point. */
export class TrackStatisticsAccumulator {
  private readonly odometer = new Odometer();
  private readonly elevationGainCounter = new ElevationGainCounter();
  private readonly topSpeedTracker = new TopSpeedTracker();
  /** Newest first. */
  private recentPoints: TrackPoint[] = [];
  private currentSpeedMps: number | null = null;
  private movingTimeS = 0;

  addPoint(point: TrackPoint): void {
    const previous = this.recentPoints[0] ?? point;
    const step = measureStep(previous, point);
    const jumpDistanceM = getJumpDistanceM(previous, point, step);
    if (jumpDistanceM === null) {
      this.odometer.addPoint(point);
    } else {
      this.odometer.skipTo(point, jumpDistanceM);
      this.recentPoints = [];
    }
    const {isMoving} = this.odometer;
    const stepSpeedMps = isMoving && jumpDistanceM === null ? getStepSpeedMps(point, step) : 0;

    this.currentSpeedMps = point.speedMps ?? this.estimateSpeedMps(point);
    this.topSpeedTracker.addSample({
      timestamp: point.timestamp,
      speedMps: point.speedMps ?? stepSpeedMps,
      isReported: point.speedMps !== null,
    });
    if (Math.min(stepSpeedMps, this.currentSpeedMps ?? 0) >= MIN_MOVING_SPEED_MPS) {
      this.movingTimeS += step.durationS;
    }
    if (point.altitudeM !== null) {
      // Coarse positions cannot show that the vehicle stands.
      const isStanding = !isMoving && isPrecise(point);
      this.elevationGainCounter.addAltitude(point.timestamp, point.altitudeM, isStanding);
    }
    if (this.recentPoints.unshift(point) > SPEED_ESTIMATE_POINT_COUNT) {
      this.recentPoints.pop();
    }
  }

  getStatistics(): TrackStatistics {
    return {
      distanceM: this.odometer.getDistanceM(),
      elevationGainM: this.elevationGainCounter.gainM,
      maxSpeedMps: this.topSpeedTracker.maxSpeedMps,
      movingTimeS: this.movingTimeS,
    };
  }

  /** The last point's reported speed or, without one, an estimate from the recent positions. */
  getCurrentSpeedMps(): number | null {
    return this.currentSpeedMps;
  }

  /** Uses the shortest interval over which the movement stands out from the position error. */
  private estimateSpeedMps(point: TrackPoint): number | null {
    let step: TrackStep | null = null;
    for (const earlierPoint of this.recentPoints) {
      step = measureStep(earlierPoint, point);
      if (step.distanceM > 2 * step.uncertaintyM) {
        return step.distanceM / step.durationS;
      }
    }
    return step && (this.odometer.isMoving ? step.distanceM / step.durationS : 0);
  }
}

/** When the position jumped, the distance really travelled meanwhile; otherwise `null`. */
function getJumpDistanceM(from: TrackPoint, to: TrackPoint, step: TrackStep): number | null {
  if (from.speedMps === null || to.speedMps === null) {
    return isDiscontinuity(step) ? 0 : null;
  }
  const expectedM = ((from.speedMps + to.speedMps) / 2) * step.durationS;
  // The vehicle may have accelerated for half of the step and braked for the rest.
  const surgeM = (SURGE_ACCELERATION_MPS2 * step.durationS ** 2) / 4;
  const maxDistanceM = 2 * expectedM + surgeM + Math.max(MIN_JUMP_M, 2 * step.uncertaintyM);
  return step.distanceM > maxDistanceM || isDiscontinuity(step) ? expectedM : null;
}

/** Between coarse points, only the movement beyond their error counts. */
function getStepSpeedMps(point: TrackPoint, step: TrackStep): number {
  const distanceM = step.distanceM - (isPrecise(point) ? 0 : step.uncertaintyM);
  return distanceM > 0 ? distanceM / step.durationS : 0;
}

/** Statistics of one trip's filtered points. Never pass the points of several trips together. */
export function computeTrackStatistics(points: Iterable<TrackPoint>): TrackStatistics {
  const accumulator = new TrackStatisticsAccumulator();
  for (const point of points) {
    accumulator.addPoint(point);
  }
  return accumulator.getStatistics();
}

export function sumTrackStatistics(parts: readonly TrackStatistics[]): TrackStatistics {
  return parts.reduce(
    (sum, part) => ({
      distanceM: sum.distanceM + part.distanceM,
      elevationGainM: sum.elevationGainM + part.elevationGainM,
      maxSpeedMps: Math.max(sum.maxSpeedMps, part.maxSpeedMps),
      movingTimeS: sum.movingTimeS + part.movingTimeS,
    }),
    {distanceM: 0, elevationGainM: 0, maxSpeedMps: 0, movingTimeS: 0},
  );
}
