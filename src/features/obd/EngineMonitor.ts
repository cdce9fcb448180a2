import type {EngineReadings, Fault} from '@dashcam/core/obd/obdSnapshot';
import {makeAutoObservable, observableRef, runInAction} from 'mobx';

import {SerialQueue} from '../../concurrency/SerialQueue';
import {waitForDelay} from '../../concurrency/waitForDelay';
import type {Clock} from '../../platform/clock';
import type {ReadingName} from './protocol/liveData';
import {ObdError} from './protocol/ObdError';
import type {VehicleSession} from './protocol/VehicleSession';

/** Each cycle reads the fast readings and one of the slow ones. */
const FAST_READINGS: readonly ReadingName[] = ['rpm', 'speedKmh'];
const SLOW_READINGS: readonly ReadingName[] = ['throttlePercent', 'coolantCelsius', 'fuelPercent'];

const CYCLE_DELAY_MS = 400;
const FAULT_POLL_INTERVAL_MS = 15_000;

/** Cheap adapters drop a reply now and then, so one failed cycle does not end a session. */
const MAX_FAILED_CYCLES = 3;

const NO_READINGS: EngineReadings = {
  rpm: null,
  speedKmh: null,
  coolantCelsius: null,
  throttlePercent: null,
  fuelPercent: null,
};

/** Polls the connected vehicle and holds its latest readings and fault codes. */
export class EngineMonitor {
  readings: EngineReadings = {...NO_READINGS};
  /** `null` until the codes of the current session have been read. */
  faults: Fault[] | null = null;
  /** True with `faults` still `null` means that the codes are unreadable. */
  hasRequestedFaults = false;
  isWarningLightOn = false;

  private session: VehicleSession | null = null;
  private readonly sessionQueue = new SerialQueue();

  constructor(private readonly clock: Clock) {
    makeAutoObservable<this, 'clock' | 'session'>(this, {
      clock: false,
      faults: observableRef,
      session: false,
    });
  }

  /** Resolves when `signal` aborts, and rejects when the vehicle or the adapter stops answering. */
  async pollVehicle(session: VehicleSession, signal: AbortSignal): Promise<void> {
    this.session = session;
    try {
      await this.runCycles(session, signal);
    } finally {
      this.resetState();
    }
  }

  /** Runs `operation` between two cycles, so that no poll reads the vehicle halfway through it. */
  runExclusively<Result>(operation: (session: VehicleSession) => Promise<Result>): Promise<Result> {
    return this.sessionQueue.enqueueOperation(async () => {
      if (!this.session) {
        throw new ObdError('none', {kind: 'disconnected'});
      }
      return operation(this.session);
    });
  }

  /** A failure keeps the codes of the last successful read. */
  async refreshFaults(session: VehicleSession): Promise<void> {
    try {
      const monitorStatus = await session.readMonitorStatus();
      const faults = await session.readFaults(monitorStatus);
      runInAction(() => {
        this.isWarningLightOn = monitorStatus.isWarningLightOn;
        this.faults = faults;
      });
    } finally {
      runInAction(() => (this.hasRequestedFaults = true));
    }
  }

  /** Rejects when no reading succeeds. One that fails alone becomes `null`. */
  async refreshReadings(session: VehicleSession, names: readonly ReadingName[]): Promise<void> {
    const supportedNames = names.filter(name => session.supportsReading(name));
    const errors: unknown[] = [];
    for (const name of supportedNames) {
      const value = await session.readValue(name).catch((error: unknown) => {
        errors.push(error);
        return null;
      });
      runInAction(() => (this.readings[name] = value));
    }
    if (errors.length > 0 && errors.length === supportedNames.length) {
      throw errors[0];
    }
  }

  private async runCycles(session: VehicleSession, signal: AbortSignal): Promise<void> {
    let failedCycleCount = 0;
    let nextFaultPollMs = 0;
    for (let cycleIndex = 0; !signal.aborted; cycleIndex++) {
      const slowIndex = cycleIndex % SLOW_READINGS.length;
      const names = [...FAST_READINGS, ...SLOW_READINGS.slice(slowIndex, slowIndex + 1)];
      try {
        await this.runExclusively(async () => {
          await this.refreshReadings(session, names);
          if (this.clock.getMonotonicMs() >= nextFaultPollMs) {
            // Set first: a vehicle with unreadable codes still shows its readings.
            nextFaultPollMs = this.clock.getMonotonicMs() + FAULT_POLL_INTERVAL_MS;
            await this.refreshFaults(session);
          }
        });
        failedCycleCount = 0;
      } catch (error) {
        failedCycleCount += 1;
        if (failedCycleCount === MAX_FAILED_CYCLES) {
          throw error;
        }
      }
      await waitForDelay(this.clock, CYCLE_DELAY_MS, signal);
    }
  }

  private resetState(): void {
    this.session = null;
    this.readings = {...NO_READINGS};
    this.faults = null;
    this.hasRequestedFaults = false;
    this.isWarningLightOn = false;
  }
}
