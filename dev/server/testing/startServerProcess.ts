import {fork} from 'node:child_process';

import {DevServerClient} from '../../web/devServerClient';
import {extractSignInCode} from '../FakeMailer';
import type {DevServerOptions} from '../startDevServer';

/** Relative to the repository root, where tests run. */
const ENTRY_PATH = 'dev/server/testing/serverProcessMain.ts';

interface ServerAddresses {
  url: string;
  databaseUrl: string;
  mediaDirectory: string;
}

export interface ServerProcess extends ServerAddresses {
  /** The code in the newest message to `email`. */
  getSignInCode(email: string): Promise<string>;
  /** Sets the server's time to its base time plus `offsetMs`. */
  setClockOffset(offsetMs: number): Promise<void>;
  /** Shuts down gracefully, and removes the storage if the process created it. */
  close(): Promise<void>;
  /** Sends SIGKILL, which leaves the storage in place. */
  kill(): Promise<void>;
}

/**
 * Starts the dev server in a child process, on a fresh database unless `databaseUrl` is given.
 * It loads no server code here, so the app's CommonJS tests can call it.
 */
export async function startServerProcess(
  options: Partial<DevServerOptions> = {},
): Promise<ServerProcess> {
  const child = fork(ENTRY_PATH, [JSON.stringify(options)], {execArgv: ['--import', 'tsx']});
  const exit = new Promise<void>(resolve => child.once('exit', () => resolve()));
  const message = await Promise.race([
    new Promise<ServerAddresses | {errorMessage: string}>(resolve =>
      child.once('message', resolve),
    ),
    exit.then(() => ({errorMessage: `The server process exited with code ${child.exitCode}`})),
  ]);
  if ('errorMessage' in message) {
    throw new Error(message.errorMessage);
  }

  const devClient = new DevServerClient(message.url);
  return {
    ...message,
    getSignInCode: async email => extractSignInCode(await devClient.listMail(email)),
    setClockOffset: offsetMs => devClient.setClockOffset(offsetMs),
    close() {
      if (child.connected) {
        child.disconnect();
      }
      return exit;
    },
    kill() {
      child.kill('SIGKILL');
      return exit;
    },
  };
}
