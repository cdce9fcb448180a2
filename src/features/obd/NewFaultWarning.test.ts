import {createObdHarness} from '../../../dev/testing/createObdHarness';
import type {RecordingHarness} from '../../../dev/testing/RecordingHarness';

let harness: RecordingHarness;

beforeEach(async () => {
  ({harness} = await createObdHarness(({vehicle}) => (vehicle.faults = [])));
  await harness.startTrip();
  harness.platform.bluetooth.vehicle.faults = [{code: 'P0217', status: 'stored'}];
});

it('announces a code that appears during a trip', async () => {
  await harness.advanceSeconds(16);

  expect(harness.services.obd.faultWarning.code).toBe('P0217');
});

it('dismisses the warning without a touch', async () => {
  await harness.advanceSeconds(46);

  expect(harness.services.obd.faultWarning.code).toBeNull();
});

it('announces each code once per trip', async () => {
  await harness.advanceSeconds(120);

  expect(harness.platform.device.playedHaptics).toEqual(['start', 'warning']);
});
