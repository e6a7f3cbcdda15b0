import { PROTOCOL_HEADER } from '@clicker/core/sync/protocol';
import type { FastifyInstance } from 'fastify';
import { HttpError } from '../http/errors';

/** Raise it only when older apps would misread or damage rows: it stops them syncing. */
const OLDEST_PROTOCOL_VERSION = 1;

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on routes behind `requireProtocol`. */
    protocolVersion: number;
  }
}

/** Turns an outdated app away before its request is judged by rules that it does not know. */
export function requireProtocol(server: FastifyInstance): void {
  server.decorateRequest('protocolVersion', 0);

  server.addHook('onRequest', (request, _reply, done) => {
    const version = Number(request.headers[PROTOCOL_HEADER]);
    if (!Number.isSafeInteger(version) || version < OLDEST_PROTOCOL_VERSION) {
      throw new HttpError('updateNeeded');
    }
    request.protocolVersion = version;
    done();
  });
}
