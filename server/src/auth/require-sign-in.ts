import type { FastifyInstance } from 'fastify';
import { HttpError } from '../http/errors';
import { ACCESS_TOKEN_SECURITY } from '../http/openapi';
import type { Services } from '../services';
import { verifyAccessToken } from './access-tokens';
import { isRevoked } from './refresh-tokens';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on routes behind `requireSignIn`. */
    userId: string;
  }
}

/** Guards every route of the calling plugin, before any body is read. */
export function requireSignIn(server: FastifyInstance, services: Services): void {
  server.decorateRequest('userId', '');

  server.addHook('onRoute', (route) => {
    route.schema = { ...route.schema, security: ACCESS_TOKEN_SECURITY };
  });

  server.addHook('onRequest', async (request) => {
    const token = request.headers.authorization?.match(/^Bearer (.+)$/i)?.[1];
    const signIn = token ? await verifyAccessToken(services, token) : null;
    if (!signIn || (await isRevoked(services, signIn))) throw new HttpError('signInNeeded');
    request.userId = signIn.userId;
  });
}
