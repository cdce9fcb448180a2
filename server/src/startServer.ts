import type {FastifyBaseLogger, FastifyInstance} from 'fastify';

import {buildServer} from './buildServer';
import type {ServerContext, ServerDependencies} from './context';
import {createDatabase, createPool, createPreparedDatabase} from './database/database';
import {migrateDatabase} from './database/migrateDatabase';
import {startJobRunner} from './jobs/jobRunner';
import {assertVolumeMounted} from './media/assertVolumeMounted';
import {MediaVolume} from './media/MediaVolume';
import {WebAssets} from './pages/WebAssets';

/** Requests still open this long after `close` are cut off. Uploads resume from their offset. */
const SHUTDOWN_TIMEOUT_MS = 20_000;

export interface RunningServer {
  url: string;
  context: ServerContext;
  log: FastifyBaseLogger;
  /** Finishes open requests and running jobs, then releases every connection. */
  close(): Promise<void>;
}

/** Migrates the database, listens and starts the job runner. */
export async function startServer(
  dependencies: ServerDependencies,
  extendServer?: (server: FastifyInstance, context: ServerContext) => void,
): Promise<RunningServer> {
  const {config} = dependencies;
  await migrateDatabase(config.databaseUrl);
  const mediaVolume = await MediaVolume.open(config.mediaDirectory, config.mediaReservedBytes);
  const webAssets = await WebAssets.build();
  const pool = createPool(config.databaseUrl, config.databasePoolSize);
  const context = {
    ...dependencies,
    database: createDatabase(pool),
    preparedDatabase: createPreparedDatabase(pool),
    mediaVolume,
    webAssets,
  };
  await assertVolumeMounted(context);

  const server = await buildServer(context);
  extendServer?.(server, context);
  const url = await server.listen({host: config.host, port: config.port});
  const jobRunner = await startJobRunner(context, pool, server.log);

  async function shutDown(): Promise<void> {
    const timer = setTimeout(() => server.server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
    await Promise.all([server.close(), jobRunner.stop()]);
    clearTimeout(timer);
    await pool.end();
  }

  let shutdown: Promise<void> | undefined;
  return {url, context, log: server.log, close: () => (shutdown ??= shutDown())};
}
