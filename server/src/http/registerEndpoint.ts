import {
  BINARY_CONTENT_TYPE,
  type Endpoint,
  type EndpointInput,
  type EndpointOutput,
} from '@dashcam/core/api/endpoint';
import {errorResponseSchema} from '@dashcam/core/api/errors';
import type {FastifyInstance, FastifyRequest, FastifySchema} from 'fastify';
import {z} from 'zod';

import {authenticateToken, type Session} from '../auth/authentication';
import type {ServerContext} from '../context';
import {assertBackupConsent} from '../privacy/consent';

const BINARY_RESPONSE = {
  content: {[BINARY_CONTENT_TYPE]: {schema: z.string().meta({format: 'binary'})}},
};

/** A public endpoint gets the client's address, and any other the caller's session. */
type Caller<E extends Endpoint> = E['access'] extends 'session' ? Session : {address: string};

type EndpointHandler<E extends Endpoint> = (
  input: EndpointInput<E> & Caller<E>,
) => Promise<E extends {response: z.ZodType} ? EndpointOutput<E> : unknown>;

function createRouteSchema(endpoint: Endpoint): FastifySchema {
  const {summary, access, params, query, body, response, binary} = endpoint;
  const successResponse = response
    ? {200: binary === 'response' ? BINARY_RESPONSE : response}
    : {204: z.null()};
  return {
    summary,
    ...(access === 'session' && {security: [{session: []}]}),
    ...(params && {params}),
    ...(query && {querystring: query}),
    ...(body && {body}),
    ...(binary === 'body' && {consumes: [BINARY_CONTENT_TYPE]}),
    response: {...successResponse, default: errorResponseSchema},
  };
}

/**
 * Serves `endpoint`: authenticates, rate-limits and checks consent before the body is read,
 * validates the input, and encodes what `handle` returns with the response schema.
 */
export function registerEndpoint<E extends Endpoint>(
  server: FastifyInstance,
  context: ServerContext,
  endpoint: E,
  handle: EndpointHandler<E>,
): void {
  const callers = new WeakMap<FastifyRequest, Session | {address: string}>();
  server.route({
    method: endpoint.method,
    url: endpoint.path,
    schema: createRouteSchema(endpoint),
    async onRequest(request) {
      const caller =
        endpoint.access === 'session'
          ? await authenticateToken(context, request.headers.authorization)
          : {address: request.ip};
      if (endpoint.requiresConsent && 'account' in caller) {
        assertBackupConsent(caller.account);
      }
      callers.set(request, caller);
    },
    async handler(request, reply) {
      const {params, query, body} = request;
      const input = {params, query, body, ...callers.get(request)};
      const output = await handle(input as unknown as EndpointInput<E> & Caller<E>);
      if (endpoint.response === undefined) {
        return reply.status(204).send();
      }
      if (endpoint.binary === 'response') {
        return reply.type(BINARY_CONTENT_TYPE).send(endpoint.response.encode(output));
      }
      return output;
    },
  });
}
