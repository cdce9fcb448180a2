import type {FastifyBaseLogger} from 'fastify';
import {Logger, run, type Runner} from 'graphile-worker';
import type pg from 'pg';

import {refreshDueSubscriptions} from '../billing/synchronizeSubscription';
import type {ServerContext} from '../context';
import {deleteQueuedFiles} from '../media/fileDeletions';
import {purgeExpiredRecords} from '../retention/purge';

/**
 * In UTC; 06:00 is 03:00 in Brasília. `fill` makes up for a purge that no process was running for.
 * `delete_files` finishes the deletions that a crash interrupted.
 */
const CRONTAB = `
0 6 * * * purge ?fill=1d&jobKey=purge
* * * * * delete_files ?max=1&jobKey=delete_files
* * * * * refresh_subscriptions ?max=1&jobKey=refresh_subscriptions
`;

const POLL_INTERVAL_MS = 10_000;

/** Every process runs this. The queue in PostgreSQL gives each scheduled job to one of them. */
export function startJobRunner(
  context: ServerContext,
  pool: pg.Pool,
  log: FastifyBaseLogger,
): Promise<Runner> {
  return run({
    pgPool: pool,
    crontab: CRONTAB,
    pollInterval: POLL_INTERVAL_MS,
    noHandleSignals: true,
    // Only with batching does `stop` wait for a job's result to be stored. Without it the pool may
    // end first, and the job stays locked and runs again.
    preset: {worker: {completeJobBatchDelay: 0, failJobBatchDelay: 0}},
    logger: new Logger(() => (level, message) => {
      if (level === 'error') {
        log.error(message);
      }
    }),
    taskList: {
      async purge() {
        await purgeExpiredRecords(context);
        log.info('purge finished');
      },
      delete_files: () => deleteQueuedFiles(context),
      refresh_subscriptions: () => refreshDueSubscriptions({...context, log}),
    },
  });
}
