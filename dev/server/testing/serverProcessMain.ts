import {type DevServerOptions, startDevServer} from '../startDevServer';
import {createTestStorage} from './createTestStorage';

/** The child of `startServerProcess`. It shuts down when its parent disconnects or dies. */
async function runServer(options: Partial<DevServerOptions>): Promise<void> {
  const storage = options.databaseUrl === undefined ? await createTestStorage() : undefined;
  const server = await startDevServer({port: 0, ...storage, ...options});
  process.once('disconnect', async () => {
    await server.close();
    await storage?.remove();
  });
  const {databaseUrl, mediaDirectory} = server.context.config;
  process.send?.({url: server.url, databaseUrl, mediaDirectory});
}

runServer(JSON.parse(process.argv[2] ?? '{}') as Partial<DevServerOptions>).catch((error: Error) =>
  process.send?.({errorMessage: error.message}, () => process.exit(1)),
);
