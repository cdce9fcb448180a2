import {startDevServer} from './server/startDevServer';
import {startPreviewServer} from './web/startPreviewServer';

const {PORT = '5173', MEDIA_DIRECTORY} = process.env;
/** The end-to-end tests set these two. */
const {PREVIEW_BUILD_DIRECTORY, FIXED_TIMESTAMP} = process.env;

/** Starts the server and the browser preview behind one URL. */
async function startDevelopment(): Promise<void> {
  const publicUrl = `http://localhost:${PORT}`;
  const server = await startDevServer({
    port: 0,
    publicUrl,
    mediaDirectory: MEDIA_DIRECTORY,
    fixedTimestamp: FIXED_TIMESTAMP ? Number(FIXED_TIMESTAMP) : undefined,
  }).catch((error: Error) => {
    console.warn(`${error.message}\nContinuing without the server: the app records as a guest.`);
    return null;
  });
  await startPreviewServer({
    port: Number(PORT),
    serverUrl: server?.url ?? null,
    buildDirectory: PREVIEW_BUILD_DIRECTORY,
  });
  console.log(`Dashcam GPS is running at ${publicUrl}`);
}

startDevelopment().catch((error: Error) => {
  console.error(error.message);
  // The server may already be listening, which would keep the process alive.
  process.exit(1);
});
