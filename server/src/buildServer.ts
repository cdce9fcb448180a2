import {BINARY_CONTENT_TYPE} from '@dashcam/core/api/endpoint';
import {API_LIMITS} from '@dashcam/core/api/limits';
import fastifyHelmet from '@fastify/helmet';
import Fastify, {type FastifyInstance} from 'fastify';
import {serializerCompiler, validatorCompiler} from 'fastify-type-provider-zod';

import {registerAccountRoutes} from './account/accountRoutes';
import {registerAuthRoutes} from './auth/authRoutes';
import {registerBillingRoutes} from './billing/billingRoutes';
import type {ServerContext} from './context';
import {registerEventRoutes} from './events/eventRoutes';
import {registerFamilyRoutes} from './family/familyRoutes';
import {registerSharedPhotoRoutes} from './family/sharedPhotoRoutes';
import {registerHealthRoutes} from './health/healthRoutes';
import {ApiError} from './http/ApiError';
import {sendError} from './http/errorHandler';
import {createLoggingOptions, logRequest} from './http/logging';
import {registerOpenApi} from './http/openApi';
import {registerLinkRoutes} from './links/linkRoutes';
import {registerSharePageRoutes} from './links/sharePageRoutes';
import {registerDownloadRoutes} from './media/downloadRoutes';
import {registerMediaRoutes} from './media/mediaRoutes';
import {registerUploadRoutes} from './media/uploadRoutes';
import {registerSnapshotRoutes} from './obd/snapshotRoutes';
import {registerAssetRoutes} from './pages/assetRoutes';
import {registerExportRoutes} from './privacy/export/exportRoutes';
import {registerDeletionRoutes} from './privacy/pages/deletionRoutes';
import {registerDocumentRoutes} from './privacy/pages/documentRoutes';
import {registerPrivacyRoutes} from './privacy/privacyRoutes';
import {registerTripRoutes} from './tracks/tripRoutes';

const IDLE_SOCKET_TIMEOUT_MS = 2 * 60_000;
/** Long enough for one PATCH over a weak cellular link. */
const REQUEST_TIMEOUT_MS = 30 * 60_000;

const ROUTE_GROUPS = [
  registerHealthRoutes,
  registerAuthRoutes,
  registerAccountRoutes,
  registerTripRoutes,
  registerEventRoutes,
  registerMediaRoutes,
  registerUploadRoutes,
  registerDownloadRoutes,
  registerSnapshotRoutes,
  registerBillingRoutes,
  registerAssetRoutes,
  registerLinkRoutes,
  registerSharePageRoutes,
  registerFamilyRoutes,
  registerSharedPhotoRoutes,
  registerPrivacyRoutes,
  registerExportRoutes,
  registerDocumentRoutes,
  registerDeletionRoutes,
];

export async function buildServer(context: ServerContext): Promise<FastifyInstance> {
  const server = Fastify({
    ...createLoggingOptions(context.config.logLevel),
    trustProxy: context.config.trustedProxies,
    bodyLimit: API_LIMITS.maxBodyBytes,
    connectionTimeout: IDLE_SOCKET_TIMEOUT_MS,
    requestTimeout: REQUEST_TIMEOUT_MS,
    exposeHeadRoutes: false,
    // A request that arrives on an open connection during shutdown is still served.
    return503OnClosing: false,
    frameworkErrors: sendError,
  });

  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(serializerCompiler);
  server.setErrorHandler(sendError);
  server.setNotFoundHandler(() => {
    throw new ApiError('not_found', 'No resource has this method and path');
  });
  server.removeContentTypeParser('text/plain');
  server.addContentTypeParser(BINARY_CONTENT_TYPE, {parseAs: 'buffer'}, (_request, body, done) =>
    done(null, body),
  );
  server.addHook('onRequest', async (_request, reply) => {
    reply.header('cache-control', 'no-store');
  });
  server.addHook('onResponse', logRequest);
  await server.register(fastifyHelmet);
  await registerOpenApi(server);

  // Each group is a plugin, so the parsers, hooks and decorators that it adds stay inside it.
  for (const registerRoutes of ROUTE_GROUPS) {
    server.register(async scope => registerRoutes(scope, context));
  }
  return server;
}
