import {RecordingHarness} from '../../../dev/testing/RecordingHarness';

let harness: RecordingHarness;

beforeEach(async () => {
  harness = await RecordingHarness.create();
  await harness.startTrip();
});

const isLocked = () => harness.services.touchLock.isLocked;

it('stays released at 10 km/h', async () => {
  await harness.drive(3, {speedMps: 10 / 3.6});

  expect(isLocked()).toBe(false);
});

it('engages above 10 km/h', async () => {
  await harness.drive(2, {speedMps: 2.9});

  expect(isLocked()).toBe(true);
});

it.each([
  [3, true],
  [4, false],
])('after %d slow fixes at 1 Hz has isLocked %p', async (fixCount, expected) => {
  await harness.drive(3, {speedMps: 4});
  await harness.drive(fixCount, {speedMps: 1});

  expect(isLocked()).toBe(expected);
});

it.each([
  [179, true],
  [180, false],
])('after %d s without a fix has isLocked %p', async (durationS, expected) => {
  await harness.drive(3);
  await harness.advanceSeconds(durationS);

  expect(isLocked()).toBe(expected);
});

it('releases when the trip stops', async () => {
  await harness.drive(3);
  await harness.services.recorder.stopTrip();

  expect(isLocked()).toBe(false);
});
