import pg from 'pg';

import {createTestStorage} from '../../../dev/server/testing/createTestStorage';
import {startServerProcess} from '../../../dev/server/testing/startServerProcess';
import {waitUntil} from '../../../dev/server/testing/waitUntil';

/** A purge runs one `delete` on the empty table, so the trigger logs one row a purge. */
const PURGE_LOG_SQL = `
  create table purge_log ();
  create function log_purge() returns trigger language plpgsql as
    'begin insert into purge_log default values; return null; end';
  create trigger log_purge after delete on tombstones execute function log_purge()`;

const OVERDUE_PURGE_SQL = `
  insert into graphile_worker._private_known_crontabs (identifier, known_since)
  values ('purge', now() - interval '2 days')`;

const PURGE_COUNT_SQL = `
  select from purge_log
  union all select from graphile_worker.jobs where task_identifier = 'purge'`;

const RUNNING_PURGE_SQL = `
  select from graphile_worker.jobs where task_identifier = 'purge' and locked_at is not null`;

let storage;
let database;

beforeEach(async () => {
  storage = await createTestStorage();
  database = new pg.Client(storage.databaseUrl);
  await database.connect();
});

afterEach(async () => {
  await database.end();
  await storage.remove();
});

it('runs a scheduled purge once when two processes find it due', async () => {
  const {databaseUrl, mediaDirectory} = storage;
  await database.query(PURGE_LOG_SQL);
  await database.query(OVERDUE_PURGE_SQL);

  const servers = await Promise.all(
    [1, 2].map(() => startServerProcess({databaseUrl, mediaDirectory})),
  );
  await waitUntil(async () => (await database.query('select from purge_log')).rowCount > 0);
  await Promise.all(servers.map(server => server.close()));

  expect((await database.query(PURGE_COUNT_SQL)).rowCount).toBe(1);
});

it('removes a job from the queue when it finishes during the shutdown', async () => {
  const {databaseUrl, mediaDirectory} = storage;
  await database.query(OVERDUE_PURGE_SQL);
  await database.query('begin; lock table tombstones');
  const server = await startServerProcess({databaseUrl, mediaDirectory});
  await waitUntil(async () => (await database.query(RUNNING_PURGE_SQL)).rowCount > 0);

  const shutdown = server.close();
  await waitUntil(() =>
    fetch(`${server.url}/health`).then(
      () => false,
      () => true,
    ),
  );
  await database.query('commit');
  await shutdown;

  expect((await database.query(RUNNING_PURGE_SQL)).rowCount).toBe(0);
});
