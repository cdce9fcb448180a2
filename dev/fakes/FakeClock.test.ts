import {FakeClock} from './FakeClock';

it('runs timers in the order of their due times', async () => {
  const clock = new FakeClock();
  const calls = [];
  clock.setTimeout(() => calls.push('second'), 20);
  clock.setTimeout(() => calls.push('first'), 10);

  await clock.advance(20);

  expect(calls).toEqual(['first', 'second']);
});

it('holds time until a tracked operation has finished', async () => {
  const clock = new FakeClock();
  const operation = new Promise(resolve => setTimeout(() => resolve(clock.getMonotonicMs()), 1));
  void clock.trackOperation(operation);

  await clock.advance(1000);

  expect(await operation).toBe(0);
});

it('leaves monotonic time alone when the wall clock jumps', () => {
  const clock = new FakeClock({timestamp: 5000});

  clock.jumpWallClock(-3000);

  expect([clock.getTimestamp(), clock.getMonotonicMs()]).toEqual([2000, 0]);
});
