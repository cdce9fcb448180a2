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

describe('while app timers are suspended', () => {
  function createSuspendedClock() {
    const clock = new FakeClock();
    const callback = jest.fn();
    clock.areAppTimersSuspended = () => true;
    return {clock, callback};
  }

  it('runs system timers', async () => {
    const {clock, callback} = createSuspendedClock();
    clock.setSystemTimeout(callback, 10);

    await clock.advance(10);

    expect(callback).toHaveBeenCalledTimes(1);
  });

  it('runs an overdue app timer only after the suspension', async () => {
    const {clock, callback} = createSuspendedClock();
    clock.setTimeout(() => callback(clock.getMonotonicMs()), 10);
    await clock.advance(500);

    clock.areAppTimersSuspended = () => false;
    await clock.advance(0);

    expect(callback.mock.calls).toEqual([[500]]);
  });
});
