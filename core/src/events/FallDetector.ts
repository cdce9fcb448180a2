import {KMH_PER_MPS} from '../units';
import type {AccelerationHistory} from './AccelerationHistory';
import type {EventTrigger} from './eventTrigger';
import {getAngleRad, type Vector} from './vector';

const CHECK_INTERVAL_MS = 250;
/** Averages out engine and road vibration. */
const TILT_WINDOW_MS = 500;
/** The upright direction is the mean of a window that ends before a slow fall can have begun. */
const UPRIGHT_LEAD_MS = 2000;
const UPRIGHT_WINDOW_MS = 3000;
const MIN_TILT_RAD = Math.PI / 4;
/** Braking tilts the measured gravity too, but never this far for this long. */
const MIN_TILT_DURATION_MS = 2000;
const MIN_SPEED_MPS = 10 / KMH_PER_MPS;
/** Short enough that parking and then unmounting the phone is no fall. */
const MAX_TIME_SINCE_MOVING_MS = 3000;
/** Most of the upright window must be riding, so that lifting the vehicle and leaving is no fall. */
const MIN_RIDE_DURATION_MS = UPRIGHT_LEAD_MS + UPRIGHT_WINDOW_MS / 2;

/** Finds a two-wheeler going down: a change of tilt that stays, right after moving. */
export class FallDetector {
  private isMoving = false;
  private rideStartMs = Infinity;
  private lastMovingMs = -Infinity;
  private nextCheckMs = -Infinity;
  private tilt: {startMs: number; upright: Vector} | null = null;

  constructor(private readonly history: AccelerationHistory) {}

  setSpeed(speedMps: number): void {
    this.isMoving = speedMps > MIN_SPEED_MPS;
  }

  /** Takes the phone's orientation from `timestampMs` on as the new upright one. */
  resetOrientation(timestampMs: number): void {
    this.tilt = null;
    this.nextCheckMs = timestampMs + UPRIGHT_LEAD_MS + UPRIGHT_WINDOW_MS;
  }

  /** `history` must hold the samples up to `timestampMs`. */
  detectFall(timestampMs: number): EventTrigger | null {
    if (timestampMs < this.nextCheckMs) {
      return null;
    }
    this.nextCheckMs = timestampMs + CHECK_INTERVAL_MS;
    this.trackRide(timestampMs);
    if (!this.tilt && timestampMs - this.rideStartMs < MIN_RIDE_DURATION_MS) {
      return null;
    }

    const windowStartMs = timestampMs - TILT_WINDOW_MS;
    const tilt = this.tilt ?? {startMs: windowStartMs, upright: this.getUpright(timestampMs)};
    const gravity = this.history.integrateAcceleration(windowStartMs, timestampMs);
    this.tilt = getAngleRad(gravity, tilt.upright) > MIN_TILT_RAD ? tilt : null;
    if (!this.tilt || windowStartMs - tilt.startMs < MIN_TILT_DURATION_MS) {
      return null;
    }
    this.resetOrientation(timestampMs);
    const peakG = this.history.getPeakG(tilt.startMs - UPRIGHT_LEAD_MS, timestampMs);
    return {kind: 'fall', timestamp: tilt.startMs, peakG};
  }

  private trackRide(timestampMs: number): void {
    if (this.isMoving) {
      this.rideStartMs = Math.min(this.rideStartMs, timestampMs);
      this.lastMovingMs = timestampMs;
    } else if (timestampMs - this.lastMovingMs > MAX_TIME_SINCE_MOVING_MS) {
      this.rideStartMs = Infinity;
    }
  }

  private getUpright(timestampMs: number): Vector {
    const toMs = timestampMs - UPRIGHT_LEAD_MS;
    return this.history.integrateAcceleration(toMs - UPRIGHT_WINDOW_MS, toMs);
  }
}
