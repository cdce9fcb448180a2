import {
  type FastifyReply,
  type FastifyRequest,
  type FastifyServerOptions,
  LogController,
} from 'fastify';

import type {Config} from '../config';

/**
 * Fastify's own request log holds the URL, and its error log every property of an error, such as
 * the failing row of a query. Both are replaced, so no credential or personal data is logged.
 */
export function createLoggingOptions(
  level: Config['logLevel'],
): Pick<FastifyServerOptions, 'logger' | 'logController'> {
  return {
    logController: new LogController({disableRequestLogging: true}),
    logger: {
      level,
      serializers: {
        req: request => ({method: request.method}),
        err: ({name, code, message, stack = ''}) => ({type: name, code, message, stack}),
      },
    },
  };
}

/** `route` is the pattern, such as `/v1/trips/:tripId`, without parameters or query. */
export async function logRequest(request: FastifyRequest, reply: FastifyReply): Promise<void> {
  request.log.info(
    {
      address: request.ip,
      method: request.method,
      route: request.routeOptions.url,
      status: reply.statusCode,
      durationMs: Math.round(reply.elapsedTime),
    },
    'request',
  );
}
