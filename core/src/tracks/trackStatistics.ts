import type {TrackPoint} from './trackPoint';
import {isDiscontinuity, measureStep} from './trackStep';

export interface TrackStatistics {
  distanceM: number;
  elevationGainM: number;
  maxSpeedMps: number;
  movingTimeS: number;
}

/** Keeps a filtered track's statistics current, in constant time and memory for each point. */
export class TrackStatisticsAccumulator {
  private anchor: TrackPoint | null = null;
  private baseAltitudeM: number | null = null;
  private speedMps: number | null = null;
  private readonly totals = {distanceM: 0, elevationGainM: 0, maxSpeedMps: 0, movingTimeS: 0};

  addPoint(point: TrackPoint): void {
    const step = measureStep((this.anchor ??= point), point);
    this.speedMps = point.speedMps ?? (step.durationS > 0 ? step.distanceM / step.durationS : null);
    this.totals.maxSpeedMps = Math.max(this.totals.maxSpeedMps, point.speedMps ?? 0);
    if ((point.speedMps ?? 0) > 1 || step.distanceM > 2 * step.uncertaintyM) {
      this.totals.distanceM += isDiscontinuity(step) ? 0 : step.distanceM;
      this.totals.movingTimeS += step.durationS;
      this.anchor = point;
    }
    if (point.altitudeM !== null) {
      const riseM = point.altitudeM - (this.baseAltitudeM ??= point.altitudeM);
      if (Math.abs(riseM) >= 3) {
        this.totals.elevationGainM += Math.max(0, riseM);
        this.baseAltitudeM = point.altitudeM;
      }
    }
  }

  getStatistics(): TrackStatistics {
    return {...this.totals};
  }

  /** The last point's reported speed or, without one, an estimate from the recent positions. */
  getCurrentSpeedMps(): number | null {
    return this.speedMps;
  }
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
