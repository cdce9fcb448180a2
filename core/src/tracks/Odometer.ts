import type {TrackPoint} from './trackPoint';
import {measureStep, type TrackStep} from './trackStep';

export const MIN_MOVING_SPEED_MPS = 0.5;
/** Moored and parked receivers report less than this. */
const MIN_TRUSTED_SPEED_MPS = 2;
/** A standing receiver drifts within this radius, however accurate it claims to be. */
const MIN_DRIFT_RADIUS_M = 50;
/** The vehicle stands once it reports no movement and has added no distance for this long. */
const MOVEMENT_TIMEOUT_S = 20;

/**
 * Measures distance in chords from an anchor point. The anchor advances only when the vehicle is
 * further from it than the position error explains, so that drift and jitter add nothing.
 */
export class Odometer {
  isMoving = false;
  private anchor: TrackPoint | null = null;
  private anchoredDistanceM = 0;
  /** The chord since the anchor, while the reported speed shows it to be movement. */
  private pendingDistanceM = 0;

  getDistanceM(): number {
    return this.anchoredDistanceM + this.pendingDistanceM;
  }

  addPoint(point: TrackPoint): void {
    const chord = measureStep((this.anchor ??= point), point);
    const hasSpeed = (point.speedMps ?? 0) >= MIN_TRUSTED_SPEED_MPS;
    this.isMoving &&=
      chord.durationS <= MOVEMENT_TIMEOUT_S || (point.speedMps ?? 0) >= MIN_MOVING_SPEED_MPS;
    if (chord.distanceM > this.getMinChordM(chord, hasSpeed)) {
      this.anchoredDistanceM += chord.distanceM;
      this.pendingDistanceM = 0;
      this.anchor = point;
      this.isMoving = true;
    } else if (hasSpeed && this.isMoving) {
      this.pendingDistanceM = chord.distanceM;
    }
  }

  /** Continues from `point` after a jump, adding `distanceM` instead of the jump's length. */
  skipTo(point: TrackPoint, distanceM: number): void {
    this.anchoredDistanceM = this.getDistanceM() + distanceM;
    this.pendingDistanceM = 0;
    this.anchor = point;
  }

  private getMinChordM({uncertaintyM}: TrackStep, hasSpeed: boolean): number {
    if (hasSpeed) {
      return uncertaintyM;
    }
    return Math.max(2 * uncertaintyM, this.isMoving ? 0 : MIN_DRIFT_RADIUS_M);
  }
}
