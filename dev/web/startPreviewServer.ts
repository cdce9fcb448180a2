import {createViteConfig} from './viteConfig';

export interface PreviewServerOptions {
  port: number;
  /** The origin of the app's server; `null` when it is not running. */
  serverUrl: string | null;
  /** The output of a Vite build. Without it the sources are served, with hot reload. */
  buildDirectory?: string;
}

export async function startPreviewServer({
  port,
  serverUrl,
  buildDirectory,
}: PreviewServerOptions): Promise<void> {
  // tsx would compile a static import to CommonJS, in which Vite's `import.meta.resolve` fails.
  const {createServer, preview} = await import('vite');
  const listenOptions = {
    port,
    strictPort: true,
    proxy: serverUrl ? {'^/(?!preview|$|\\?)': serverUrl} : undefined,
  };
  if (buildDirectory) {
    await preview({
      ...createViteConfig('production'),
      build: {outDir: buildDirectory},
      preview: listenOptions,
    });
  } else {
    const server = await createServer({
      ...createViteConfig('development'),
      // Unbundled, each launch of the app would request over 800 modules.
      experimental: {bundledDev: true},
      server: listenOptions,
    });
    await server.listen();
  }
}
