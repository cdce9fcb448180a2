import {HOUR_MS} from '@dashcam/core/durations';
import fc from 'fast-check';

const STEP_COUNT = 26;
const MAX_STEP_DURATION_S = 9;
/** About the count of durable operations from an event's trigger to the end of its upload. */
const MAX_OPERATION_COUNT = 30;
const REQUEST_FAULT_COUNT = 64;

/** What the driver and the road do. */
export type DriverAction =
  | 'drive'
  | 'impact'
  | 'bump'
  | 'save_moment'
  | 'delete_event'
  | 'toggle_trip'
  | 'toggle_foreground';

export type PhoneFault =
  | {type: 'kill'}
  /** Every write fails, whatever the app deletes. */
  | {type: 'full_disk'; durationS: number}
  /** Below the device reserve, so that loop storage deletes every segment that it may. */
  | {type: 'low_disk'; durationS: number}
  | {type: 'offline'; durationS: number}
  | {type: 'cellular'; durationS: number}
  | {type: 'clock_change'; offsetMs: number};

/** `cut_upload` and `expired_url` affect only a request that carries a file's bytes. */
export type NetworkFault =
  'lost_request' | 'lost_response' | 'stalled' | 'cut_upload' | 'expired_url';

interface ShiftStep {
  action: DriverAction;
  durationS: number;
  /** Strikes when the app has completed `operationCount` more durable operations. */
  fault: (PhoneFault & {operationCount: number}) | null;
}

export interface ShiftPlan {
  steps: ShiftStep[];
  /** Applied to consecutive requests, cyclically. */
  networkFaults: (NetworkFault | null)[];
}

function pickWeighted<Value>(
  ...entries: [weight: number, fc.Arbitrary<Value>][]
): fc.Arbitrary<Value> {
  return fc.oneof(...entries.map(([weight, arbitrary]) => ({weight, arbitrary})));
}

const actionArbitrary = pickWeighted<DriverAction>(
  [20, fc.constant('drive')],
  [4, fc.constant('impact')],
  [4, fc.constantFrom('bump', 'save_moment')],
  [5, fc.constantFrom('delete_event', 'toggle_trip', 'toggle_foreground')],
);

const phoneFaultArbitrary = pickWeighted<PhoneFault>(
  [3, fc.constant({type: 'kill'})],
  [
    5,
    fc.record({
      type: fc.constantFrom('full_disk', 'low_disk', 'offline', 'cellular'),
      durationS: fc.integer({min: 1, max: 45}),
    }),
  ],
  [
    1,
    fc.record({
      type: fc.constant('clock_change'),
      offsetMs: fc.constantFrom(-HOUR_MS, -5000, 5000, HOUR_MS),
    }),
  ],
);

const stepArbitrary = fc.record<ShiftStep>({
  action: actionArbitrary,
  durationS: fc.integer({min: 1, max: MAX_STEP_DURATION_S}),
  fault: fc.oneof(
    fc.constant(null),
    fc
      .tuple(phoneFaultArbitrary, fc.nat(MAX_OPERATION_COUNT))
      .map(([fault, operationCount]) => ({...fault, operationCount})),
  ),
});

const networkFaultArbitrary = pickWeighted<NetworkFault | null>(
  [6, fc.constant(null)],
  [2, fc.constantFrom('lost_request', 'lost_response', 'stalled')],
  [3, fc.constantFrom('cut_upload', 'expired_url')],
);

const planArbitrary = fc.record<ShiftPlan>({
  steps: fc.array(stepArbitrary, {minLength: STEP_COUNT, maxLength: STEP_COUNT}),
  networkFaults: fc.array(networkFaultArbitrary, {
    minLength: REQUEST_FAULT_COUNT,
    maxLength: REQUEST_FAULT_COUNT,
  }),
});

/** About two minutes of driving with some 13 phone faults. The same seed gives the same plan. */
export function createShiftPlan(seed: number): ShiftPlan {
  return fc.sample(planArbitrary, {seed, numRuns: 1, unbiased: true})[0] as ShiftPlan;
}
