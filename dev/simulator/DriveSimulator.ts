import type {AccelerationSample} from '@dashcam/core/events/accelerationSample';
import type {VehicleType} from '@dashcam/core/vehicleType';

import type {FakePlatform} from '../fakes/createFakePlatform';
import type {Course} from './Course';
import {GpsReceiver} from './GpsReceiver';
import {GRAVITY, type Incident} from './incidents';
import {createNoise} from './noise';
import {type Terrain, VEHICLE_PROFILES} from './vehicleProfiles';

export interface DriveControls {
  vehicleType: VehicleType;
  speedKmh: number;
  /** Slows for corners and varies the speed. Without it the vehicle holds `speedKmh` exactly. */
  hasTraffic: boolean;
  hasGpsSignal: boolean;
}

/** What the cameras need to know about the vehicle at one instant. */
export interface VehiclePose {
  terrain: Terrain;
  distanceM: number;
  headingDeg: number;
  upcomingTurnDeg: number;
}

const STEP_MS = 250;
const STEPS_PER_FIX = 4;
const SAMPLE_INTERVAL_MS = 10;
const ACCELERATION_MPS2 = 2.2;
const BRAKING_MPS2 = 3.2;
const IDLE_VIBRATION_G = 0.004;
const LOOKAHEAD_M = 45;
const HISTORY_STEP_COUNT = 40;

/** Moves a vehicle along its course, and feeds the fake GPS at 1 Hz and accelerometer at 100 Hz. */
export class DriveSimulator {
  speedMps = 0;
  distanceM = 0;

  private vehicleType: VehicleType;
  private course: Course;
  private stepCount = 0;
  private incident: (Incident & {startMs: number}) | null = null;
  private history: {monotonicMs: number; distanceM: number}[] = [];
  private readonly receiver = new GpsReceiver();
  private readonly getNoise = createNoise(7);

  /** `getControls` is read on every step. */
  constructor(
    private readonly platform: Pick<FakePlatform, 'accelerometer' | 'clock' | 'location'>,
    private readonly getControls: () => DriveControls,
  ) {
    this.vehicleType = getControls().vehicleType;
    this.course = VEHICLE_PROFILES[this.vehicleType].createCourse();
    platform.clock.setInterval(() => this.runStep(), STEP_MS);
  }

  /** Starts at the next fix, so that a change of speed falls between two fixes. */
  triggerIncident(incident: Incident): void {
    const remainingSteps = STEPS_PER_FIX - (this.stepCount % STEPS_PER_FIX);
    const lastStepMs = this.history.at(-1)?.monotonicMs ?? this.platform.clock.getMonotonicMs();
    this.incident = {...incident, startMs: lastStepMs + remainingSteps * STEP_MS};
  }

  /** The pose one step before `monotonicMs`, which may lie up to 10 s in the past. */
  getPose(monotonicMs: number): VehiclePose {
    const index = this.history.findLastIndex(step => step.monotonicMs <= monotonicMs);
    const [from, to] = [this.history[index - 1], this.history[index]];
    const distanceM =
      from && to
        ? from.distanceM +
          ((to.distanceM - from.distanceM) * (monotonicMs - to.monotonicMs)) / STEP_MS
        : this.distanceM;
    return {
      terrain: VEHICLE_PROFILES[this.vehicleType].terrain,
      distanceM,
      headingDeg: this.course.getHeadingDeg(distanceM),
      upcomingTurnDeg: this.course.getTurnDeg(distanceM, LOOKAHEAD_M),
    };
  }

  emitFix(): Promise<void> {
    const {clock, location} = this.platform;
    const position = this.course.getPosition(this.distanceM);
    const headingDeg = this.course.getHeadingDeg(this.distanceM);
    return location.emitFixes([
      this.receiver.measureFix(clock.getTimestamp(), position, this.speedMps, headingDeg),
    ]);
  }

  private runStep(): void {
    const {accelerometer, clock} = this.platform;
    const controls = this.getControls();
    const monotonicMs = clock.getMonotonicMs();
    this.selectCourse(controls.vehicleType);
    this.moveVehicle(controls, monotonicMs);
    this.history = [
      ...this.history.slice(-HISTORY_STEP_COUNT),
      {monotonicMs, distanceM: this.distanceM},
    ];
    if (accelerometer.isSubscribed) {
      accelerometer.emitSamples(this.createSamples(monotonicMs - STEP_MS));
    }
    this.stepCount += 1;
    if (this.stepCount % STEPS_PER_FIX === 0 && controls.hasGpsSignal) {
      void this.emitFix();
    }
  }

  private selectCourse(vehicleType: VehicleType): void {
    if (vehicleType !== this.vehicleType) {
      this.vehicleType = vehicleType;
      this.course = VEHICLE_PROFILES[vehicleType].createCourse();
      this.distanceM = 0;
      this.history = [];
    }
  }

  private moveVehicle(controls: DriveControls, monotonicMs: number): void {
    const stepS = STEP_MS / 1000;
    const decelerationMps2 = this.getIncidentAt(monotonicMs - STEP_MS)?.decelerationMps2;
    const targetMps = decelerationMps2 ? 0 : this.getTargetSpeedMps(controls);
    const minMps = this.speedMps - (decelerationMps2 ?? BRAKING_MPS2) * stepS;
    const maxMps = this.speedMps + ACCELERATION_MPS2 * stepS;
    const nextSpeedMps = Math.min(maxMps, Math.max(minMps, targetMps));
    this.distanceM += ((this.speedMps + nextSpeedMps) / 2) * stepS;
    this.speedMps = nextSpeedMps;
  }

  private getTargetSpeedMps({speedKmh, hasTraffic}: DriveControls): number {
    if (!hasTraffic) {
      return speedKmh / 3.6;
    }
    const isOnRoad = VEHICLE_PROFILES[this.vehicleType].terrain === 'road';
    const turnDeg = isOnRoad ? Math.abs(this.course.getTurnDeg(this.distanceM, LOOKAHEAD_M)) : 0;
    const cornerFactor = Math.max(0.45, 1 - turnDeg / 120);
    const flowFactor =
      1 + 0.17 * Math.sin(this.distanceM / 310) + 0.06 * Math.sin(this.distanceM / 83);
    return (speedKmh / 3.6) * cornerFactor * flowFactor;
  }

  private createSamples(startMs: number): AccelerationSample[] {
    const {vibrationG} = VEHICLE_PROFILES[this.vehicleType];
    const noiseG = this.speedMps > 0 ? vibrationG : IDLE_VIBRATION_G;
    return Array.from({length: STEP_MS / SAMPLE_INTERVAL_MS}, (_, index) => {
      const timestampMs = startMs + (index + 1) * SAMPLE_INTERVAL_MS;
      const incident = this.getIncidentAt(timestampMs);
      const [xG, yG, zG] = incident?.getAcceleration(timestampMs - incident.startMs) ?? GRAVITY;
      return {
        timestampMs,
        xG: xG + noiseG * this.getNoise(),
        yG: yG + noiseG * this.getNoise(),
        zG: zG + noiseG * this.getNoise(),
      };
    });
  }

  private getIncidentAt(monotonicMs: number): (Incident & {startMs: number}) | null {
    const {incident} = this;
    const elapsedMs = monotonicMs - (incident?.startMs ?? Infinity);
    return incident && elapsedMs >= 0 && elapsedMs <= incident.durationMs ? incident : null;
  }
}
