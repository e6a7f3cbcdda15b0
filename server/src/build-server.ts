import compress from '@fastify/compress';
import Fastify, { type FastifyInstance } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { authRoutes } from './auth/routes';
import { replyToErrors } from './http/errors';
import { healthRoute } from './http/health';
import { acceptBoundedJson } from './http/json';
import { type LogDestination, loggerOptions } from './http/logging';
import type { Services } from './services';
import { syncRoutes } from './sync/routes';

/** Enough for a form. A route that takes more sets its own limit. */
const MAX_BODY_BYTES = 16 * 1024;

/** Frees the socket of a phone that lost its signal halfway through a request. */
const REQUEST_TIMEOUT_MS = 30_000;

/** On shutdown, how long requests under way get to finish. A phone sends a cut one again. */
const CLOSING_GRACE_MS = 3000;

export interface ServerOptions extends Services {
  /** Without it, nothing is logged. */
  log?: LogDestination;
}

/** The server is not yet ready or listening, so the caller can still add plugins and hooks. */
export function buildServer({ log, ...services }: ServerOptions): FastifyInstance {
  const server = Fastify({
    logger: log ? loggerOptions(log) : false,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
  });

  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(serializerCompiler);
  acceptBoundedJson(server);
  replyToErrors(server);
  server.register(compress, { encodings: ['gzip'], requestEncodings: ['gzip'] });

  // Replies are private, and a cached `/health` would tell a phone the wrong time.
  server.addHook('onRequest', (_request, reply, done) => {
    reply.header('cache-control', 'no-store');
    done();
  });

  server.addHook('preClose', (done) => {
    setTimeout(() => server.server.closeAllConnections(), CLOSING_GRACE_MS).unref();
    done();
  });

  server.register(healthRoute, services);
  server.register(authRoutes, services);
  server.register(syncRoutes, services);

  return server;
}
