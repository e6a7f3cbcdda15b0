import { MAX_PUSH_BYTES } from '@clicker/core/sync/limits';
import {
  pullReplySchema,
  pullRequestSchema,
  pushReplySchema,
  pushRequestSchema,
} from '@clicker/core/sync/protocol';
import type { FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { requireSignIn } from '../auth/require-sign-in';
import type { Services } from '../services';
import { pull } from './pull';
import { push } from './push';
import { requireProtocol } from './require-protocol';

export function syncRoutes(server: FastifyInstance, services: Services): void {
  const routes = server.withTypeProvider<ZodTypeProvider>();
  requireSignIn(server, services);
  requireProtocol(server);

  // Rows were validated on their way in, so replies skip a second pass over every answer.
  server.setSerializerCompiler(() => (reply) => JSON.stringify(reply));

  routes.post(
    '/sync',
    {
      bodyLimit: MAX_PUSH_BYTES,
      schema: { body: pushRequestSchema, response: { 200: pushReplySchema } },
    },
    ({ userId, body }) => push(services, userId, body),
  );

  routes.get(
    '/changes',
    { schema: { querystring: pullRequestSchema, response: { 200: pullReplySchema } } },
    ({ userId, protocolVersion, query }) => pull(services, userId, protocolVersion, query),
  );
}
