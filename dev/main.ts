import {startPreviewServer} from './web/startPreviewServer';

const {PORT = '5173', PREVIEW_BUILD_DIRECTORY} = process.env;

async function startDevelopment(): Promise<void> {
  await startPreviewServer({
    port: Number(PORT),
    serverUrl: null,
    buildDirectory: PREVIEW_BUILD_DIRECTORY,
  });
  console.log(`Dashcam GPS is running at http://localhost:${PORT}`);
}

void startDevelopment();
