import {SerialQueue} from './SerialQueue';

/**
 * Returns a function that starts `operation`, which must not reject. Runs never overlap, and all
 * calls made during one run cause a single further run.
 */
export function coalesceCalls(operation: () => Promise<void>): () => void {
  const queue = new SerialQueue();
  let isRunQueued = false;
  return () => {
    if (!isRunQueued) {
      isRunQueued = true;
      void queue.enqueueOperation(() => {
        isRunQueued = false;
        return operation();
      });
    }
  };
}
