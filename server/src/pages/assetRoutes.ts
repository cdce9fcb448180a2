import path from 'node:path';

import fastifyCompress from '@fastify/compress';
import type {FastifyInstance} from 'fastify';

import type {ServerContext} from '../context';
import {ApiError} from '../http/ApiError';
import {createContentSecurityPolicy} from './sendPage';
import {ASSET_PATH} from './WebAssets';

const CONTENT_TYPES: Record<string, string> = {
  '.css': 'text/css; charset=utf-8',
  '.js': 'text/javascript; charset=utf-8',
  '.svg': 'image/svg+xml',
  '.woff': 'font/woff',
  '.woff2': 'font/woff2',
};

export async function registerAssetRoutes(
  server: FastifyInstance,
  {config, webAssets}: ServerContext,
): Promise<void> {
  await server.register(fastifyCompress, {globalDecompression: false});

  server.get<{Params: {fileName: string}}>(
    `${ASSET_PATH}/:fileName`,
    {schema: {summary: 'A script, stylesheet, font or icon of the web pages.'}},
    ({params: {fileName}}, reply) => {
      const content = webAssets.findContent(fileName);
      if (content === undefined) {
        throw new ApiError('not_found', 'No asset has this fileName');
      }
      return (
        reply
          .header('content-type', CONTENT_TYPES[path.extname(fileName)])
          .header('cache-control', 'public, max-age=31536000, immutable')
          // The map's worker fetches tiles under the policy of its own script.
          .header('content-security-policy', createContentSecurityPolicy([config.map.origin]))
          .send(Buffer.from(content.buffer, content.byteOffset, content.byteLength))
      );
    },
  );
}
