import type {VehicleType} from '../vehicleType';
import {AccelerationHistory} from './AccelerationHistory';
import type {AccelerationSample} from './accelerationSample';
import type {EventTrigger} from './eventTrigger';
import {FallDetector} from './FallDetector';
import {type EventSensitivity, ShockDetector} from './ShockDetector';

/** Detects shocks and falls in one trip's accelerometer samples, on the samples' own clock. */
export class MotionDetector {
  private readonly history = new AccelerationHistory();
  private readonly shockDetector: ShockDetector;
  private readonly fallDetector: FallDetector | null;
  private lastTimestampMs = -Infinity;

  constructor(
    vehicleType: VehicleType,
    sensitivity: EventSensitivity,
    private readonly onTrigger: (trigger: EventTrigger) => void,
  ) {
    this.shockDetector = new ShockDetector(this.history, vehicleType, sensitivity);
    const canFall = vehicleType === 'motorcycle' || vehicleType === 'bicycle';
    this.fallDetector = canFall ? new FallDetector(this.history) : null;
  }

  /** Ignores a sample that is out of order or not finite. */
  addSample(sample: AccelerationSample): void {
    const {timestampMs, xG, yG, zG} = sample;
    const magnitudeG = Math.sqrt(xG * xG + yG * yG + zG * zG);
    if (!Number.isFinite(magnitudeG + timestampMs) || timestampMs < this.lastTimestampMs) {
      return;
    }
    this.lastTimestampMs = timestampMs;
    this.history.addSample(sample, magnitudeG);

    const shock = this.shockDetector.addSample(sample, magnitudeG);
    if (shock?.kind === 'phone_drop') {
      // A phone that has left its mount says nothing about the vehicle's tilt.
      this.fallDetector?.resetOrientation(timestampMs);
    }
    this.reportTrigger(shock);
    this.reportTrigger(this.fallDetector?.detectFall(timestampMs) ?? null);
  }

  setSensitivity(sensitivity: EventSensitivity): void {
    this.shockDetector.sensitivity = sensitivity;
  }

  setSpeed(speedMps: number): void {
    this.fallDetector?.setSpeed(speedMps);
  }

  /** Reports a shock that is still being measured. Call it when the samples stop. */
  flushShock(): void {
    this.reportTrigger(this.shockDetector.finishShock());
  }

  /** The highest magnitude in `[fromMs, toMs)`; `null` when no recent sample falls in it. */
  getPeakG(fromMs: number, toMs: number): number | null {
    return this.history.getPeakG(fromMs, toMs);
  }

  private reportTrigger(trigger: EventTrigger | null): void {
    if (trigger) {
      this.onTrigger(trigger);
    }
  }
}
