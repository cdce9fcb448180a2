import path from 'node:path';

import react from '@vitejs/plugin-react';
import type {InlineConfig} from 'vite';

import {createBasemapPlugin} from './basemap/basemapPlugin';

/** The `.web.*` extensions select the libraries' own browser files; the app has none. */
const EXTENSIONS = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

/** The preview lives under `/preview/`, which leaves every other path to the server. */
export function createViteConfig(mode: 'development' | 'production'): InlineConfig {
  return {
    configFile: false,
    root: __dirname,
    base: '/preview/',
    mode,
    logLevel: 'warn',
    clearScreen: false,
    cacheDir: path.join(__dirname, '../../.data/vite'),
    plugins: [react(), createBasemapPlugin()],
    define: {global: 'globalThis', __DEV__: JSON.stringify(mode === 'development')},
    resolve: {
      alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
      extensions: EXTENSIONS,
    },
    build: {
      minify: false,
      reportCompressedSize: false,
      chunkSizeWarningLimit: Infinity,
      rolldownOptions: {
        input: ['index.html', 'phone.html'].map(fileName => path.join(__dirname, fileName)),
        moduleTypes: {'.js': 'jsx'},
        checks: {pluginTimings: false},
      },
    },
  };
}
