import type {EventRecord} from '@dashcam/core/events/eventRecord';

import type {EventDetails} from '../../src/features/events/EventStore';
import {
  createCollisionPhase,
  createRestPhase,
  createTestSamples,
  type MotionPhase,
} from './createTestSamples';
import type {RecordingHarness} from './RecordingHarness';

/** Longer than the post-roll of a trigger, and than its merge window. */
export const EVENT_CLOSE_S = 16;

/** Drives for 3 s, with `phase` starting 1 s before the end. Returns when `phase` started. */
export async function driveThrough(
  phone: RecordingHarness,
  phase: MotionPhase = createCollisionPhase(6),
): Promise<number> {
  const {accelerometer, clock} = phone.platform;
  const phases = [createRestPhase(2000), phase, createRestPhase(1000 - phase.durationMs)];
  const samples = createTestSamples(phases, {startMs: clock.getMonotonicMs()});
  const phaseTimestamp = clock.getTimestamp() + 2000;
  for (const sample of samples) {
    clock.setTimeout(
      () => accelerometer.emitSamples([sample]),
      sample.timestampMs - clock.getMonotonicMs(),
    );
  }
  await phone.drive(3);
  return phaseTimestamp;
}

/** Records a whole trip with one impact, and returns its finished record. */
export async function recordImpact(phone: RecordingHarness): Promise<EventRecord> {
  await phone.startTrip();
  await phone.drive(15);
  await driveThrough(phone);
  await phone.drive(EVENT_CLOSE_S);
  await phone.services.recorder.stopTrip();
  await phone.platform.clock.settle();
  return (await readLatestEvent(phone)).record;
}

export async function readLatestEvent({services}: RecordingHarness): Promise<EventDetails> {
  const [event] = await services.events.listEvents();
  const details = event && (await services.events.findEventDetails(event.id));
  if (!details) {
    throw new Error('No event is stored');
  }
  return details;
}
