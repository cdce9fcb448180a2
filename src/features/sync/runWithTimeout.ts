import type {BackgroundTimers} from '../../concurrency/BackgroundTimers';
import {NetworkError} from './requestErrors';

interface TimeoutOptions {
  timers: Pick<BackgroundTimers, 'setTimeout'>;
  timeoutMs: number;
  signal?: AbortSignal;
}

/**
 * Runs an HTTP request that is aborted by `signal`, or after `timeoutMs` without a call of
 * `restartTimeout`. Every failure rejects with a `NetworkError`.
 */
export async function runWithTimeout<Response>(
  {timers, timeoutMs, signal}: TimeoutOptions,
  sendRequest: (requestSignal: AbortSignal, restartTimeout: () => void) => Promise<Response>,
): Promise<Response> {
  if (signal?.aborted) {
    throw new NetworkError('The request was aborted before it started');
  }
  const abortController = new AbortController();
  const abortRequest = (): void => abortController.abort();
  let cancelTimeout = timers.setTimeout(abortRequest, timeoutMs);
  signal?.addEventListener('abort', abortRequest);
  try {
    return await sendRequest(abortController.signal, () => {
      cancelTimeout();
      cancelTimeout = timers.setTimeout(abortRequest, timeoutMs);
    });
  } catch (cause) {
    throw new NetworkError(`The request failed or exceeded timeoutMs (${timeoutMs})`, {cause});
  } finally {
    cancelTimeout();
    signal?.removeEventListener('abort', abortRequest);
  }
}
