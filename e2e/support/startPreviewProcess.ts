import {spawn} from 'node:child_process';
import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {mkdtemp, rm} from 'node:fs/promises';
import {type AddressInfo, createServer} from 'node:net';
import {tmpdir} from 'node:os';
import path from 'node:path';

import {
  createMissingDatabase,
  dropDatabase,
  getDatabaseUrl,
  replaceDatabaseName,
} from '../../dev/server/localDatabase';
import {DevServerClient} from '../../dev/web/devServerClient';

export interface PreviewProcess {
  /** The origin of the preview and, through its proxy, of the server. */
  url: string;
  databaseUrl: string;
  devApi: DevServerClient;
  stop: () => Promise<void>;
}

/** Runs `npm run dev`'s entry point on the built preview, with its own port, database and media. */
export async function startPreviewProcess(fixedTimestamp: number): Promise<PreviewProcess> {
  const port = await findFreePort();
  const databaseName = `dashcam_e2e_${randomUUID().slice(0, 8)}`;
  const databaseUrl = replaceDatabaseName(getDatabaseUrl(), databaseName);
  await createMissingDatabase(databaseUrl);
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'dashcam-media-'));
  const child = spawn(process.execPath, ['--import', 'tsx', 'dev/main.ts'], {
    cwd: path.join(__dirname, '../..'),
    env: {
      ...process.env,
      PORT: String(port),
      DATABASE_URL: databaseUrl,
      MEDIA_DIRECTORY: mediaDirectory,
      FIXED_TIMESTAMP: String(fixedTimestamp),
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  const url = `http://localhost:${port}`;
  await new Promise<void>((resolve, reject) => {
    child.stdout.on('data', (output: Buffer) =>
      output.includes(url) ? resolve() : process.stdout.write(output),
    );
    void exit.then(([code]) => reject(new Error(`dev/main.ts exited with code ${code}`)));
  });
  return {
    url,
    databaseUrl,
    devApi: new DevServerClient(url),
    stop: async () => {
      child.kill();
      await exit;
      await dropDatabase(databaseUrl);
      await rm(mediaDirectory, {recursive: true});
    },
  };
}

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, 'localhost');
  await once(server, 'listening');
  const {port} = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}
