import type {AccelerationSample} from '@dashcam/core/events/accelerationSample';
import {
  canMergeTrigger,
  type EventTrigger,
  type MergedTriggers,
  mergeTrigger,
} from '@dashcam/core/events/eventTrigger';
import {MotionDetector} from '@dashcam/core/events/MotionDetector';
import type {EventSensitivity} from '@dashcam/core/events/ShockDetector';
import {SuddenStopDetector} from '@dashcam/core/events/SuddenStopDetector';
import type {TrackPoint} from '@dashcam/core/tracks/trackPoint';
import type {VehicleType} from '@dashcam/core/vehicleType';

interface MotionOptions {
  vehicleType: VehicleType;
  sensitivity: EventSensitivity;
  /** What GPS reports throughout. */
  speedMps: number;
}

export function detectMotionEvents(
  samples: readonly AccelerationSample[],
  {vehicleType, sensitivity, speedMps}: MotionOptions,
): EventTrigger[] {
  const triggers: EventTrigger[] = [];
  const detector = new MotionDetector(vehicleType, sensitivity, trigger => triggers.push(trigger));
  detector.setSpeed(speedMps);
  samples.forEach(sample => detector.addSample(sample));
  detector.flushShock();
  return mergeTriggers(triggers);
}

export function detectTrackEvents(fixes: readonly TrackPoint[]): EventTrigger[] {
  const detector = new SuddenStopDetector();
  const orderedFixes = [...fixes].sort((left, right) => left.timestamp - right.timestamp);
  return mergeTriggers(orderedFixes.flatMap(fix => detector.addFix(fix) ?? []));
}

function mergeTriggers(triggers: EventTrigger[]): EventTrigger[] {
  const events: MergedTriggers[] = [];
  for (const trigger of triggers) {
    const lastEvent = events.at(-1);
    if (lastEvent && canMergeTrigger(lastEvent, trigger)) {
      events[events.length - 1] = mergeTrigger(lastEvent, trigger);
    } else {
      events.push({...trigger, lastTriggerTimestamp: trigger.timestamp});
    }
  }
  return events.map(({timestamp, kind, peakG}) => ({
    timestamp,
    kind,
    peakG: peakG === null ? null : Number(peakG.toFixed(2)),
  }));
}
