import {HOUR_MS} from '@dashcam/core/durations';

import {relaunchFakePlatform} from '../../../dev/fakes/createFakePlatform';
import {createTestUploadQueue} from '../../../dev/testing/createTestUploadQueue';
import {ApiError, NetworkError} from './requestErrors';

const REFUSAL = new ApiError(400, 'invalid_request', 'Refused');

/** A queue whose one job, `clip`, has failed with `error` until it ran out of retries. */
async function createQueueWithFailedJob(error: Error = new NetworkError('Lost')) {
  const context = await createTestUploadQueue();
  context.errorsByEntityId.set('clip', error);
  await context.enqueueJob('event_clip', 'clip');
  await context.platform.clock.advance(HOUR_MS);
  context.errorsByEntityId.clear();
  return context;
}

it('retries five times with exponential backoff', async () => {
  const {attempts} = await createQueueWithFailedJob();

  expect(attempts.map(attempt => attempt.startedMs / 1000)).toEqual([0, 2, 6, 14, 30, 62]);
});

it('reports a job as failed after its last retry', async () => {
  const {queue} = await createQueueWithFailedJob();

  const statuses = await queue.readJobStatuses('event_clip');

  expect(statuses.get('clip')).toMatchObject({state: 'failed', errorCode: 'network_error'});
});

it('uses no retry while offline', async () => {
  const {platform, queue, enqueueJob} = await createTestUploadQueue();
  await enqueueJob('event_clip', 'clip');

  platform.network.setConnectionType('offline');
  await platform.clock.advance(HOUR_MS);

  const statuses = await queue.readJobStatuses('event_clip');
  expect(statuses.get('clip')).toMatchObject({state: 'pending', failureCount: 0});
});

it('restarts a failed job on reconnection', async () => {
  const {platform, attempts} = await createQueueWithFailedJob();

  platform.network.setConnectionType('offline');
  platform.network.setConnectionType('metered');
  await platform.clock.settle();

  expect(attempts).toHaveLength(7);
});

it('restarts a failed job at launch', async () => {
  const {platform} = await createQueueWithFailedJob();

  const relaunched = await createTestUploadQueue(await relaunchFakePlatform(platform));

  expect(relaunched.getAttemptedIds()).toEqual(['clip']);
});

it('restarts a failed job when another job shows that the server is reachable again', async () => {
  const {attempts, enqueueJob, getAttemptedIds} = await createQueueWithFailedJob();
  await enqueueJob('route', 'trip');

  await attempts.at(-1)!.resolve();

  expect(getAttemptedIds().slice(-2)).toEqual(['trip', 'clip']);
});

it('restarts a job that failed on a full media volume when another job succeeds', async () => {
  const {attempts, enqueueJob, getAttemptedIds} = await createQueueWithFailedJob(
    new ApiError(507, 'storage_full', 'The media volume is full'),
  );
  await enqueueJob('route', 'trip');

  await attempts.at(-1)!.resolve();

  expect(getAttemptedIds().slice(-2)).toEqual(['trip', 'clip']);
});

it('waits for Retry-After before any job of the kind runs', async () => {
  const {platform, attempts, enqueueJob} = await createTestUploadQueue();
  await enqueueJob('photo', 'first');
  await enqueueJob('photo', 'second');

  await attempts[0]!.reject(new ApiError(429, 'rate_limited', 'Slow down', 45_000));
  await platform.clock.advance(HOUR_MS);

  expect(attempts[1]).toMatchObject({entityId: 'second', startedMs: 45_000});
});

it('runs the next job at once after a rejection', async () => {
  const {attempts, enqueueJob, getAttemptedIds} = await createTestUploadQueue();
  await enqueueJob('route', 'refused');
  await enqueueJob('route', 'valid');

  await attempts[0]!.reject(REFUSAL);

  expect(getAttemptedIds()).toEqual(['refused', 'valid']);
});

it('runs a lower job while a higher one waits for its retry', async () => {
  const {errorsByEntityId, enqueueJob, getAttemptedIds} = await createTestUploadQueue();
  errorsByEntityId.set('clip', new ApiError(500, 'internal_error', 'Failed'));
  await enqueueJob('event_clip', 'clip');

  await enqueueJob('route', 'trip');

  expect(getAttemptedIds()).toEqual(['clip', 'trip']);
});

it('does not restart a rejected job with the cycle', async () => {
  const {platform, queue, attempts} = await createQueueWithFailedJob(REFUSAL);

  queue.restartCycle();
  await platform.clock.settle();

  expect(attempts).toHaveLength(1);
});

it('restarts a rejected job on a manual retry', async () => {
  const {platform, queue, attempts} = await createQueueWithFailedJob(REFUSAL);

  await queue.retryJob('event_clip', 'clip');
  await platform.clock.settle();

  expect(attempts).toHaveLength(2);
});

it('retries from runDueTimers while the system suspends timers', async () => {
  const {platform, timers, attempts, enqueueJob} = await createTestUploadQueue();
  await enqueueJob('route', 'trip');
  await attempts[0]!.reject(new NetworkError('Lost'));
  platform.clock.cancelAllTimers();
  await platform.clock.advance(5_000);

  timers.runDueTimers();
  await platform.clock.settle();

  expect(attempts.map(attempt => attempt.startedMs)).toEqual([0, 5_000]);
});

it('pauses instead of looping when a full disk prevents recording an outcome', async () => {
  const {platform, attempts, enqueueJob} = await createTestUploadQueue();
  await enqueueJob('route', 'trip');
  platform.sqlite.isDiskFull = true;

  await attempts[0]!.resolve();
  await platform.clock.advance(10_000);

  expect(attempts.map(attempt => attempt.startedMs)).toEqual([0, 10_000]);
});
