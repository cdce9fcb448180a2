import path from 'node:path';
import {fileURLToPath} from 'node:url';

import {build} from 'esbuild';

import {createThemeCss} from './themeCss';

export const ASSET_PATH = '/assets';

const WEB_DIRECTORY = fileURLToPath(new URL('../../web', import.meta.url));

/** Sources by the name of their output, which is served with a content hash before its extension. */
const ENTRY_POINTS = {
  'icon.svg': '../../assets/icon.svg',
  'document.css': './styles/document.css',
  'share.css': './share/share.css',
  'share.js': './share/main.tsx',
  'map.css': 'maplibre-gl/dist/maplibre-gl.css',
  'mapWorker.js': 'maplibre-gl/dist/maplibre-gl-worker.mjs',
} as const;

export type AssetName = keyof typeof ENTRY_POINTS;

/** The pages' scripts, styles and fonts. Bundling them at start leaves an operator no build step. */
export class WebAssets {
  private constructor(private readonly contentsByFileName: Map<string, Uint8Array>) {}

  static async build(): Promise<WebAssets> {
    const {outputFiles} = await build({
      absWorkingDir: WEB_DIRECTORY,
      entryPoints: Object.entries(ENTRY_POINTS).map(([name, source]) => ({
        in: source,
        out: path.parse(name).name,
      })),
      entryNames: '[name].[hash]',
      outdir: 'assets',
      write: false,
      bundle: true,
      splitting: true,
      minify: true,
      format: 'esm',
      target: ['chrome111', 'firefox115', 'safari16.4'],
      loader: {'.svg': 'copy', '.woff': 'file', '.woff2': 'file'},
      banner: {css: createThemeCss()},
    });
    return new WebAssets(
      new Map(outputFiles.map(file => [path.basename(file.path), file.contents])),
    );
  }

  getUrl(assetName: AssetName): string {
    const fileName = [...this.contentsByFileName.keys()].find(
      candidate => candidate.replace(/\.\w+(?=\.)/, '') === assetName,
    );
    return `${ASSET_PATH}/${fileName}`;
  }

  findContent(fileName: string): Uint8Array | undefined {
    return this.contentsByFileName.get(fileName);
  }
}
