import {setTimeout as delay} from 'node:timers/promises';

const POLL_INTERVAL_MS = 20;
const TIMEOUT_MS = 30_000;

export async function waitUntil(isSatisfied: () => Promise<boolean> | boolean): Promise<void> {
  const deadline = performance.now() + TIMEOUT_MS;
  while (!(await isSatisfied())) {
    if (performance.now() > deadline) {
      throw new Error(`Condition was not met within ${TIMEOUT_MS} ms: ${isSatisfied.toString()}`);
    }
    await delay(POLL_INTERVAL_MS);
  }
}
