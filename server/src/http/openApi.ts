import fastifySwagger from '@fastify/swagger';
import type {FastifyInstance} from 'fastify';
import {jsonSchemaTransform} from 'fastify-type-provider-zod';

/** Describes every route that is registered afterwards. */
export async function registerOpenApi(server: FastifyInstance): Promise<void> {
  await server.register(fastifySwagger, {
    openapi: {
      openapi: '3.1.0',
      info: {title: 'Dashcam GPS API', version: '1'},
      components: {securitySchemes: {session: {type: 'http', scheme: 'bearer'}}},
    },
    exposeHeadRoutes: true,
    transform: jsonSchemaTransform,
  });
  server.get('/openapi.json', {schema: {summary: 'This document.'}}, () => server.swagger());
}
