interface CancellableTask<Result> {
  result: Promise<Result>;
  cancel(): void;
}

/**
 * Runs a native task under `signal`. An abort rejects at once, because the libraries do not all
 * settle a task that was cancelled.
 */
export function runAbortable<Result>(
  signal: AbortSignal | undefined,
  startTask: () => CancellableTask<Result>,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    if (signal?.aborted) {
      reject(createAbortError());
      return;
    }
    const task = startTask();
    const abortTask = (): void => {
      reject(createAbortError());
      task.cancel();
    };
    signal?.addEventListener('abort', abortTask);
    void task.result
      .finally(() => signal?.removeEventListener('abort', abortTask))
      .then(resolve, reject);
  });
}

function createAbortError(): Error {
  return Object.assign(new Error('The operation was aborted'), {name: 'AbortError'});
}
