import {runAbortable} from './runAbortable';

function createPendingTask() {
  return {result: new Promise(() => {}), cancel: jest.fn()};
}

describe('runAbortable', () => {
  it('resolves with the result of the task', async () => {
    const task = {result: Promise.resolve(42), cancel: jest.fn()};

    await expect(runAbortable(undefined, () => task)).resolves.toBe(42);
  });

  it('does not start the task when the signal is already aborted', async () => {
    const startTask = jest.fn(createPendingTask);

    await expect(runAbortable(AbortSignal.abort(), startTask)).rejects.toThrow('aborted');
    expect(startTask).not.toHaveBeenCalled();
  });

  it('cancels and rejects on abort even though the task never settles', async () => {
    const controller = new AbortController();
    const task = createPendingTask();
    const result = runAbortable(controller.signal, () => task);

    controller.abort();

    await expect(result).rejects.toThrow('aborted');
    expect(task.cancel).toHaveBeenCalledTimes(1);
  });

  it('does not cancel a task that has finished', async () => {
    const controller = new AbortController();
    const task = {result: Promise.resolve(), cancel: jest.fn()};
    await runAbortable(controller.signal, () => task);

    controller.abort();

    expect(task.cancel).not.toHaveBeenCalled();
  });
});
