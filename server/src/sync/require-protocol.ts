import { PROTOCOL_HEADER, PROTOCOL_VERSION } from '@clicker/core/sync/protocol';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { HttpError } from '../http/errors';

/** Raise it only when older apps would misread or damage rows: it stops them syncing. */
const OLDEST_PROTOCOL_VERSION = 1;

const headersSchema = z.looseObject({
  [PROTOCOL_HEADER]: z
    .string()
    .describe(
      `The version of the sync protocol that the app speaks. The newest is ${PROTOCOL_VERSION}`,
    ),
});

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on routes behind `requireProtocol`. */
    protocolVersion: number;
  }
}

/** Turns an outdated app away before its request is judged by rules that it does not know. */
export function requireProtocol(server: FastifyInstance): void {
  server.decorateRequest('protocolVersion', 0);

  // Only for the OpenAPI document: the hook below has refused a bad header before validation.
  server.addHook('onRoute', (route) => {
    route.schema = { ...route.schema, headers: headersSchema };
  });

  server.addHook('onRequest', (request, _reply, done) => {
    const version = Number(request.headers[PROTOCOL_HEADER]);
    if (!Number.isSafeInteger(version) || version < OLDEST_PROTOCOL_VERSION) {
      throw new HttpError('updateNeeded');
    }
    request.protocolVersion = version;
    done();
  });
}
