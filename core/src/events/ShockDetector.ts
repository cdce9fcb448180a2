import type {VehicleType} from '../vehicleType';
import type {AccelerationHistory} from './AccelerationHistory';
import type {AccelerationSample} from './accelerationSample';
import type {EventTrigger} from './eventTrigger';
import {getPerpendicularLength, type Vector} from './vector';

export const EVENT_SENSITIVITIES = ['low', 'medium', 'high'] as const;

export type EventSensitivity = (typeof EVENT_SENSITIVITIES)[number];

export const THRESHOLDS_G: Record<EventSensitivity, number> = {high: 2.5, medium: 3.5, low: 4.5};

const SATURATION_G = 4;
const SATURATION_TOLERANCE_G = 0.1;
const SATURATION_NOISE_G = 0.002;

/** The reference windows end this long before a shock, which keeps its rising edge out of them. */
const LEAD_MS = 300;
const GRAVITY_WINDOW_MS = 2000;
const ROUGHNESS_WINDOW_MS = 10_000;
const ROUGH_RIDE_G = 0.08;

const CONFIRMATION_WINDOW_MS = 150;
const CONFIRMATION_VELOCITY_MPS = 1.5;
const MPS_PER_G_MS = 9.80665 / 1000;
/** Bounds the reporting delay while crossings keep coming. */
const MAX_SHOCK_DURATION_MS = 500;

const FREE_FALL_G = 0.4;
const FREE_FALL_DURATION_MS = 150;
const FREE_FALL_LOOKBACK_MS = 1500;
/** A fall from handlebar height, which no bump gives: its landing counts on a rough ride too. */
const LONG_FREE_FALL_DURATION_MS = 400;

/** Threshold crossings that follow each other closely, while their confirmation is measured. */
interface Shock {
  startMs: number;
  lastCrossingMs: number;
  peakG: number;
  gravity: Vector;
  isAfterFreeFall: boolean;
  isOnRoughRide: boolean;
  isConfirmed: boolean;
}

/** Finds threshold crossings and classifies them as `impact`, `minor_shock` or `phone_drop`. */
export class ShockDetector {
  private previousSample: AccelerationSample | null = null;
  private lowMagnitudeStartMs: number | null = null;
  private freeFallStartMs = -Infinity;
  private freeFallEndMs = -Infinity;
  private shock: Shock | null = null;

  constructor(
    private readonly history: AccelerationHistory,
    private readonly vehicleType: VehicleType,
    public sensitivity: EventSensitivity,
  ) {}

  /** `history` must already hold `sample`. */
  addSample(sample: AccelerationSample, magnitudeG: number): EventTrigger | null {
    const {timestampMs} = sample;
    this.trackFreeFall(timestampMs, magnitudeG);
    const trigger = this.shock && hasEnded(this.shock, timestampMs) ? this.finishShock() : null;
    if (magnitudeG > THRESHOLDS_G[this.sensitivity] || this.isSaturated(sample)) {
      this.shock ??= this.startShock(timestampMs);
      this.shock.lastCrossingMs = timestampMs;
      this.shock.peakG = Math.max(this.shock.peakG, magnitudeG);
    }
    if (this.shock && !this.shock.isConfirmed) {
      const velocityChangeMps = this.getVelocityChangeMps(timestampMs, this.shock.gravity);
      this.shock.isConfirmed = velocityChangeMps > CONFIRMATION_VELOCITY_MPS;
    }
    this.previousSample = sample;
    return trigger;
  }

  /** Classifies the shock in progress from the samples so far. */
  finishShock(): EventTrigger | null {
    const {shock} = this;
    this.shock = null;
    if (!shock || (shock.isOnRoughRide && !shock.isConfirmed)) {
      return null;
    }
    const shockKind = shock.isConfirmed ? 'impact' : 'minor_shock';
    const kind = shock.isAfterFreeFall ? 'phone_drop' : shockKind;
    return {kind, timestamp: shock.startMs, peakG: shock.peakG};
  }

  private startShock(startMs: number): Shock {
    const gravityEndMs = startMs - LEAD_MS;
    const isAfterFreeFall = startMs - this.freeFallEndMs <= FREE_FALL_LOOKBACK_MS;
    const isAfterLongFreeFall =
      isAfterFreeFall && this.freeFallEndMs - this.freeFallStartMs >= LONG_FREE_FALL_DURATION_MS;
    return {
      startMs,
      lastCrossingMs: startMs,
      peakG: 0,
      gravity: this.history.integrateAcceleration(gravityEndMs - GRAVITY_WINDOW_MS, gravityEndMs),
      isAfterFreeFall,
      isOnRoughRide:
        !isAfterLongFreeFall && this.wasRideRough(isAfterFreeFall ? this.freeFallStartMs : startMs),
      isConfirmed: false,
    };
  }

  /** Cars and trucks are sprung well enough for every crossing to count. */
  private wasRideRough(timestampMs: number): boolean {
    if (this.vehicleType === 'car' || this.vehicleType === 'truck') {
      return false;
    }
    const toMs = timestampMs - LEAD_MS;
    return this.history.getRoughnessG(toMs - ROUGHNESS_WINDOW_MS, toMs) > ROUGH_RIDE_G;
  }

  /** A bump accelerates along gravity; a collision changes the velocity across it. */
  private getVelocityChangeMps(toMs: number, gravity: Vector): number {
    const integral = this.history.integrateAcceleration(toMs - CONFIRMATION_WINDOW_MS, toMs);
    return getPerpendicularLength(integral, gravity) * MPS_PER_G_MS;
  }

  private trackFreeFall(timestampMs: number, magnitudeG: number): void {
    if (magnitudeG >= FREE_FALL_G) {
      this.lowMagnitudeStartMs = null;
      return;
    }
    this.lowMagnitudeStartMs ??= timestampMs;
    if (timestampMs - this.lowMagnitudeStartMs >= FREE_FALL_DURATION_MS) {
      this.freeFallStartMs = this.lowMagnitudeStartMs;
      this.freeFallEndMs = timestampMs;
    }
  }

  private isSaturated({xG, yG, zG}: AccelerationSample): boolean {
    const previous = this.previousSample;
    return (
      previous !== null &&
      (isAxisSaturated(xG, previous.xG) ||
        isAxisSaturated(yG, previous.yG) ||
        isAxisSaturated(zG, previous.zG))
    );
  }
}

function hasEnded(shock: Shock, timestampMs: number): boolean {
  return (
    timestampMs - shock.lastCrossingMs > CONFIRMATION_WINDOW_MS ||
    timestampMs - shock.startMs > MAX_SHOCK_DURATION_MS
  );
}

/** Many sensors stop at 4 g, which is below the low sensitivity's threshold. */
function isAxisSaturated(valueG: number, previousValueG: number): boolean {
  return (
    Math.abs(Math.abs(valueG) - SATURATION_G) <= SATURATION_TOLERANCE_G &&
    Math.abs(valueG - previousValueG) <= SATURATION_NOISE_G
  );
}
