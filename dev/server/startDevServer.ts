import {mkdir} from 'node:fs/promises';
import path from 'node:path';

import {parseConfig} from '../../server/src/config';
import {ACCOUNTS_DIRECTORY} from '../../server/src/media/MediaVolume';
import type {Environment} from '../../server/src/parseEnvironment';
import {type RunningServer, startServer} from '../../server/src/startServer';
import {FakeStoreGateway} from '../billing/FakeStoreGateway';
import {registerFakeStoreRoutes} from '../billing/fakeStoreRoutes';
import {registerDevRoutes} from './devRoutes';
import {FakeMailer} from './FakeMailer';
import {createMissingDatabase, getDatabaseUrl} from './localDatabase';
import {MovableClock} from './MovableClock';

const DEV_ENVIRONMENT: Environment = {
  HOST: '127.0.0.1',
  SERVER_SECRET: 'development-secret-that-protects-nothing',
  SMTP_URL: 'smtp://127.0.0.1',
  MAIL_FROM: 'dashcam@example.com',
  OPERATOR_NAME: 'Example Operator Ltda.',
  OPERATOR_ADDRESS: 'Rua Exemplo, 100, São Paulo, SP',
  OPERATOR_EMAIL: 'privacy@example.com',
  LOG_LEVEL: 'warn',
  MEDIA_RESERVED_BYTES: '0',
  // Every caller is on loopback, and simulated drives run faster than real time.
  ADDRESS_SIGN_INS_PER_HOUR: '1000000',
  ACCOUNT_REQUESTS_PER_MINUTE: '1000000',
};

export interface DevServerOptions {
  /** 0 takes a free port. */
  port: number;
  /** The origin that signed URLs name, such as Vite's. Default: the server's own. */
  publicUrl?: string;
  /** Default: `DATABASE_URL`, else the local `dashcam` database. It is created if missing. */
  databaseUrl?: string;
  mediaDirectory?: string;
  /** Stops the clock at this time, so that only its offset moves it. */
  fixedTimestamp?: number;
  /** Any other configuration variables. */
  environment?: Environment;
}

export interface DevServer extends RunningServer {
  mailer: FakeMailer;
  clock: MovableClock;
}

/**
 * Starts the real server on loopback with a fake mailer, a fake store and a movable clock.
 * @throws Error that says what to set when PostgreSQL cannot be reached.
 */
export async function startDevServer(options: DevServerOptions): Promise<DevServer> {
  const {port, publicUrl, databaseUrl = getDatabaseUrl(), mediaDirectory = '.data/media'} = options;
  await createMissingDatabase(databaseUrl);
  // Checkouts share one database, so it may list files that this one lacks.
  await mkdir(path.join(mediaDirectory, ACCOUNTS_DIRECTORY), {recursive: true});
  const config = parseConfig({
    ...DEV_ENVIRONMENT,
    PORT: String(port),
    PUBLIC_URL: publicUrl ?? 'http://127.0.0.1',
    MAP_TILEJSON_URL: `${publicUrl ?? 'http://127.0.0.1'}/basemap/tiles.json`,
    MAP_ATTRIBUTION: '© OpenStreetMap',
    DATABASE_URL: databaseUrl,
    MEDIA_DIRECTORY: path.resolve(mediaDirectory),
    ...options.environment,
  });
  const clock = new MovableClock(() => options.fixedTimestamp ?? Date.now());
  const mailer = new FakeMailer(clock);
  const fakeStore = new FakeStoreGateway(clock);
  const storeGateways = {app_store: fakeStore, play_store: fakeStore};

  const server = await startServer({config, clock, mailer, storeGateways}, (fastify, context) => {
    registerDevRoutes(fastify, context, {mailer, clock});
    registerFakeStoreRoutes(fastify, fakeStore);
  });
  // With port 0, the server's own address is known only now.
  config.publicUrl = publicUrl ?? server.url;
  return {...server, mailer, clock};
}
