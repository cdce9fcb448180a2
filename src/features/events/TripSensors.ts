import type {AccelerationSample} from '@dashcam/core/events/accelerationSample';
import type {AccelerationTrace} from '@dashcam/core/events/eventRecord';
import type {EventTrigger} from '@dashcam/core/events/eventTrigger';
import {MotionDetector} from '@dashcam/core/events/MotionDetector';
import {SuddenStopDetector} from '@dashcam/core/events/SuddenStopDetector';
import type {TrackPoint} from '@dashcam/core/tracks/trackPoint';
import {reaction} from 'mobx';

import type {Accelerometer} from '../../platform/accelerometer';
import type {Unsubscribe} from '../../platform/subscription';
import type {Trip} from '../recording/entities';
import type {SettingsStore} from '../settings/SettingsStore';
import {SensorClock} from './SensorClock';

const TRACE_INTERVAL_MS = 20;
/** A trigger that no shock caused takes the peak from this far on either side of it. */
const PEAK_SEARCH_MS = 2000;

interface TripSensorsDependencies {
  accelerometer: Accelerometer;
  settings: Pick<SettingsStore, 'values'>;
  /** The trip's clock. */
  getTimestamp: () => number;
  onTrigger: (trigger: EventTrigger) => void;
}

/** Runs the detectors during one trip, and reports their triggers on the trip's clock. */
export class TripSensors {
  private readonly motionDetector: MotionDetector;
  private readonly suddenStopDetector = new SuddenStopDetector();
  private readonly sensorClock = new SensorClock();
  private readonly subscriptions: Unsubscribe[];

  constructor(
    readonly trip: Trip,
    private readonly dependencies: TripSensorsDependencies,
  ) {
    const {accelerometer, settings, onTrigger} = dependencies;
    this.motionDetector = new MotionDetector(
      trip.vehicleType,
      settings.values.eventSensitivity,
      trigger =>
        onTrigger({...trigger, timestamp: this.sensorClock.toTimestamp(trigger.timestamp)}),
    );
    this.subscriptions = [
      accelerometer.subscribe(sample => this.addSample(sample)),
      reaction(
        () => settings.values.eventSensitivity,
        sensitivity => this.motionDetector.setSensitivity(sensitivity),
      ),
    ];
  }

  /** Takes every fix, before the track filter. */
  addFix(fix: TrackPoint): void {
    if (fix.speedMps !== null) {
      this.motionDetector.setSpeed(fix.speedMps);
    }
    const trigger = this.suddenStopDetector.addFix(fix);
    if (trigger) {
      this.reportWithPeak(trigger);
    }
  }

  reportManualTrigger(): void {
    this.reportWithPeak({kind: 'manual', timestamp: this.dependencies.getTimestamp()});
  }

  /** Reports a shock that is still being measured, for when the samples may stop. */
  flushShock(): void {
    this.motionDetector.flushShock();
  }

  /** `readTrace` keeps working afterwards. */
  stop(): void {
    this.subscriptions.forEach(unsubscribe => unsubscribe());
    this.flushShock();
  }

  readTrace(fromTimestamp: number, toTimestamp: number): AccelerationTrace {
    const length = Math.ceil((toTimestamp - fromTimestamp) / TRACE_INTERVAL_MS);
    const magnitudesG = Array.from({length}, (_, index) => {
      const timestamp = fromTimestamp + index * TRACE_INTERVAL_MS;
      const peakG = this.getPeakG(timestamp, timestamp + TRACE_INTERVAL_MS);
      return peakG === null ? null : Math.round(peakG * 100) / 100;
    });
    return {startTimestamp: fromTimestamp, intervalMs: TRACE_INTERVAL_MS, magnitudesG};
  }

  private addSample(sample: AccelerationSample): void {
    this.sensorClock.addArrival(sample.timestampMs, this.dependencies.getTimestamp());
    this.motionDetector.addSample(sample);
  }

  private reportWithPeak({kind, timestamp}: Omit<EventTrigger, 'peakG'>): void {
    const peakG = this.getPeakG(timestamp - PEAK_SEARCH_MS, timestamp + PEAK_SEARCH_MS);
    this.dependencies.onTrigger({kind, timestamp: Math.round(timestamp), peakG});
  }

  private getPeakG(fromTimestamp: number, toTimestamp: number): number | null {
    const {sensorClock} = this;
    return this.motionDetector.getPeakG(
      sensorClock.toSensorMs(fromTimestamp),
      sensorClock.toSensorMs(toTimestamp),
    );
  }
}
