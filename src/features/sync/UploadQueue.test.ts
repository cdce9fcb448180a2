import {runInAction} from 'mobx';

import {relaunchFakePlatform} from '../../../dev/fakes/createFakePlatform';
import {createTestUploadQueue} from '../../../dev/testing/createTestUploadQueue';

describe('order', () => {
  it('runs a backlog in priority order', async () => {
    const {platform, attempts, enqueueJob, getAttemptedIds} = await createTestUploadQueue();
    platform.network.setConnectionType('offline');
    for (const kind of ['light_copy', 'photo', 'route', 'event_clip', 'event_record'] as const) {
      await enqueueJob(kind, kind);
    }

    platform.network.setConnectionType('unmetered');
    await platform.clock.settle();
    for (const attempt of attempts) {
      await attempt.resolve();
    }

    const expected = ['event_record', 'event_clip', 'route', 'photo', 'light_copy'];
    expect(getAttemptedIds()).toEqual(expected);
  });

  it('starts a higher job while a lower one is transferring', async () => {
    const {enqueueJob, getAttemptedIds} = await createTestUploadQueue();
    await enqueueJob('light_copy', 'copy');

    await enqueueJob('event_clip', 'clip');

    expect(getAttemptedIds()).toEqual(['copy', 'clip']);
  });

  it('holds a lower job while a higher one is transferring', async () => {
    const {enqueueJob, getAttemptedIds} = await createTestUploadQueue();
    await enqueueJob('event_clip', 'clip');

    await enqueueJob('photo', 'photo');

    expect(getAttemptedIds()).toEqual(['clip']);
  });

  it('runs the newest job of a kind ahead of its backlog', async () => {
    const {attempts, enqueueJob, getAttemptedIds} = await createTestUploadQueue();
    await enqueueJob('event_clip', 'running');
    await enqueueJob('event_clip', 'older');
    await enqueueJob('event_clip', 'newest');

    await attempts[0]!.resolve();

    expect(getAttemptedIds()).toEqual(['running', 'newest']);
  });
});

describe('persistence', () => {
  it('removes a job that succeeds', async () => {
    const {queue, attempts, enqueueJob} = await createTestUploadQueue();
    await enqueueJob('route', 'trip');

    await attempts[0]!.resolve();

    expect(await queue.readJobStatuses('route')).toEqual(new Map());
  });

  it('runs a job again when it is re-enqueued in flight', async () => {
    const {attempts, enqueueJob, getAttemptedIds} = await createTestUploadQueue();
    await enqueueJob('event_record', 'event');
    await enqueueJob('event_record', 'event');

    await attempts[0]!.resolve();

    expect(getAttemptedIds()).toEqual(['event', 'event']);
  });

  it('does not run a job whose transaction rolls back', async () => {
    const {platform, database, queue, attempts} = await createTestUploadQueue();

    const transaction = database.runTransaction(async executor => {
      await queue.enqueueJob(executor, {accountId: 'ana', kind: 'route', entityId: 'trip'});
      await platform.clock.settle();
      throw new Error('Rolled back');
    });

    await expect(transaction).rejects.toThrow('Rolled back');
    await platform.clock.settle();
    expect(attempts).toEqual([]);
  });

  it('runs a job that was in flight at a kill after the next launch', async () => {
    const {platform, enqueueJob} = await createTestUploadQueue();
    await enqueueJob('event_clip', 'clip');

    const relaunched = await createTestUploadQueue(await relaunchFakePlatform(platform));

    expect(relaunched.getAttemptedIds()).toEqual(['clip']);
  });

  it('aborts and removes a cancelled job', async () => {
    const {platform, database, queue, attempts, enqueueJob} = await createTestUploadQueue();
    await enqueueJob('photo', 'photo');

    await queue.cancelJob(database, 'photo', 'photo');
    await platform.clock.settle();

    expect(attempts.map(attempt => attempt.signal.aborted)).toEqual([true]);
  });
});

describe('network rules', () => {
  it('aborts a light copy on a metered network, and runs it again on Wi-Fi', async () => {
    const {platform, attempts, enqueueJob} = await createTestUploadQueue();
    await enqueueJob('light_copy', 'copy');

    platform.network.setConnectionType('metered');
    await platform.clock.advance(60_000);
    platform.network.setConnectionType('unmetered');
    await platform.clock.settle();

    expect(attempts).toMatchObject([{signal: {aborted: true}}, {startedMs: 60_000}]);
  });

  it('runs a light copy on a metered network when isWifiOnly is false', async () => {
    const {platform, settings, enqueueJob, getAttemptedIds} = await createTestUploadQueue();
    platform.network.setConnectionType('metered');
    await enqueueJob('light_copy', 'copy');

    await settings.updateSettings({isWifiOnly: false});
    await platform.clock.settle();

    expect(getAttemptedIds()).toEqual(['copy']);
  });

  it('runs an event clip on a metered network', async () => {
    const {platform, enqueueJob, getAttemptedIds} = await createTestUploadQueue();
    platform.network.setConnectionType('metered');

    await enqueueJob('event_clip', 'clip');

    expect(getAttemptedIds()).toEqual(['clip']);
  });
});

describe('accounts', () => {
  it("aborts an account's job and keeps it waiting while another account is current", async () => {
    const {platform, account, attempts, enqueueJob} = await createTestUploadQueue();
    await enqueueJob('event_clip', 'clip');

    runInAction(() => (account.accountId = 'bruno'));
    await platform.clock.advance(60_000);

    expect(attempts.map(attempt => attempt.signal.aborted)).toEqual([true]);
  });

  it('runs only deletions while canUpload is false', async () => {
    const {account, enqueueJob, getAttemptedIds} = await createTestUploadQueue();
    runInAction(() => (account.canUpload = false));

    await enqueueJob('route', 'route');
    await enqueueJob('trip_deletion', 'deletion');

    expect(getAttemptedIds()).toEqual(['deletion']);
  });
});

describe('getProgress', () => {
  it('reports the progress of the running job only', async () => {
    const {queue, attempts, enqueueJob} = await createTestUploadQueue();
    await enqueueJob('photo', 'running');
    await enqueueJob('photo', 'waiting');

    attempts[0]!.onProgress(0.4);

    expect(['running', 'waiting'].map(id => queue.getProgress('photo', id))).toEqual([0.4, null]);
  });
});

describe('flushJobs', () => {
  it('resolves to true once the last job has succeeded', async () => {
    const {queue, attempts, enqueueJob} = await createTestUploadQueue();
    await enqueueJob('route', 'trip');

    const flush = queue.flushJobs('route');
    await attempts[0]!.resolve();

    await expect(flush).resolves.toBe(true);
  });

  it('resolves to false when the connection is lost', async () => {
    const {platform, queue, enqueueJob} = await createTestUploadQueue();
    await enqueueJob('route', 'trip');

    const flush = queue.flushJobs('route');
    platform.network.setConnectionType('offline');

    await expect(flush).resolves.toBe(false);
  });

  it('resolves to false when a job keeps failing', async () => {
    const {platform, queue, errorsByEntityId, enqueueJob} = await createTestUploadQueue();
    errorsByEntityId.set('trip', new Error('Failed'));
    await enqueueJob('route', 'trip');

    const flush = queue.flushJobs('route');
    await platform.clock.advance(2_000);

    await expect(flush).resolves.toBe(false);
  });
});
