import {SensorClock} from './SensorClock';

it('ignores the delay of a sample that arrives late', () => {
  const clock = new SensorClock();
  clock.addArrival(1000, 501_000);
  clock.addArrival(1010, 501_900);

  expect(clock.toTimestamp(1010)).toBe(501_010);
});

it('follows a sensor clock that fell behind during a gap', () => {
  const clock = new SensorClock();
  clock.addArrival(1000, 501_000);
  clock.addArrival(60_000, 620_000);

  expect(clock.toTimestamp(60_000)).toBe(620_000);
});
