import type {StoreGateways} from './billing/storeGateway';
import type {Config} from './config';
import type {Database} from './database/database';
import type {Mailer} from './mail/mailer';
import type {MediaVolume} from './media/MediaVolume';
import type {WebAssets} from './pages/WebAssets';

export interface Clock {
  /** Milliseconds since the Unix epoch. */
  getTimestamp(): number;
}

/** What an entry point passes to `startServer`. */
export interface ServerDependencies {
  config: Config;
  clock: Clock;
  mailer: Mailer;
  storeGateways: StoreGateways;
}

/** What routes and jobs work with. Nothing in it holds state between requests. */
export interface ServerContext extends ServerDependencies {
  database: Database;
  /** See `createPreparedDatabase`. */
  preparedDatabase: Database;
  mediaVolume: MediaVolume;
  webAssets: WebAssets;
}
