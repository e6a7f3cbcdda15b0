import { errorReplySchema } from '@clicker/core/api/errors';
import { PROTOCOL_VERSION } from '@clicker/core/sync/protocol';
import swagger from '@fastify/swagger';
import type { FastifyInstance, FastifySchema } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

export const ACCESS_TOKEN_SECURITY = [{ accessToken: [] }];

/** Describes every route that is registered after it, from the schemas that check its requests. */
export function serveOpenApi(server: FastifyInstance): void {
  server.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Classroom Clicker Quiz', version: String(PROTOCOL_VERSION) },
      components: {
        securitySchemes: { accessToken: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } },
      },
    },
    transform: (route) => jsonSchemaTransform({ ...route, schema: withErrorReplies(route.schema) }),
  });
  server.register(documentRoute);
}

function documentRoute(server: FastifyInstance): void {
  server.get('/openapi.json', { schema: { hide: true } }, () => server.swagger());
}

function withErrorReplies(schema: FastifySchema): FastifySchema {
  const errors = { '4xx': errorReplySchema, '5xx': errorReplySchema };
  return { ...schema, response: Object.assign(errors, schema.response) };
}
