import type { FastifyInstance } from 'fastify';
import { HttpError } from '../http/errors';
import type { Services } from '../services';
import { verifyAccessToken } from './access-tokens';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on routes behind `requireSignIn`. */
    userId: string;
  }
}

/** Guards every route of the calling plugin, before any body is read. */
export function requireSignIn(server: FastifyInstance, services: Services): void {
  server.decorateRequest('userId', '');

  server.addHook('onRequest', async (request) => {
    const token = request.headers.authorization?.match(/^Bearer (.+)$/i)?.[1];
    const userId = token ? await verifyAccessToken(services, token) : null;
    if (!userId) throw new HttpError('signInNeeded');
    request.userId = userId;
  });
}
