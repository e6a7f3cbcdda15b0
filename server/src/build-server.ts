import { PICTURE_TIMEOUT_MS } from '@clicker/core/pictures/limits';
import Fastify, { type FastifyInstance } from 'fastify';
import { serializerCompiler } from 'fastify-type-provider-zod';
import { accountRoutes, exportRoute } from './account/routes';
import { aiRoutes } from './ai/routes';
import { authRoutes } from './auth/routes';
import { clipRoute } from './content/clip-route';
import { contentRoutes } from './content/routes';
import type { Connection } from './database/connect';
import { familyRoutes } from './families/routes';
import { replyToErrors } from './http/errors';
import { speakGzip } from './http/gzip';
import { healthRoute } from './http/health';
import { acceptBoundedJson } from './http/json';
import { type LogDestination, loggerOptions } from './http/logging';
import { serveOpenApi } from './http/openapi';
import { validateWithZod } from './http/validation';
import { inboxRoute } from './inbox/routes';
import { runJobs } from './jobs/run-jobs';
import { noteRoutes } from './notes/routes';
import { pictureRoutes } from './pictures/routes';
import { schoolRoutes } from './schools/routes';
import type { Services } from './services';
import { syncRoutes } from './sync/routes';

/** Enough for a form. A route that takes more sets its own limit. */
const MAX_BODY_BYTES = 16 * 1024;

/** Frees the socket of a phone that lost its signal halfway. No request is slower than a picture. */
const REQUEST_TIMEOUT_MS = PICTURE_TIMEOUT_MS;

/** On shutdown, how long requests under way get to finish. A phone sends a cut one again. */
const CLOSING_GRACE_MS = 3000;

export interface ServerOptions extends Services {
  db: Connection['db'];
  /** The addresses or ranges whose X-Forwarded-For is believed. Without it, nobody's is. */
  trustedProxies?: string[];
  /** Without it, nothing is logged. */
  log?: LogDestination;
}

/** The server is not yet ready or listening, so the caller can still add plugins and hooks. */
export function buildServer(options: ServerOptions): FastifyInstance {
  const { log, trustedProxies = [], ...services } = options;
  const server = Fastify({
    logger: log ? loggerOptions(log) : false,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: trustedProxies,
  });

  server.setValidatorCompiler(validateWithZod);
  server.setSerializerCompiler(serializerCompiler);
  acceptBoundedJson(server);
  replyToErrors(server);
  speakGzip(server);

  // Replies are private, and a cached `/health` would tell a phone the wrong time.
  server.addHook('onRequest', (_request, reply, done) => {
    reply.header('cache-control', 'no-store');
    done();
  });

  server.addHook('preClose', (done) => {
    setTimeout(() => server.server.closeAllConnections(), CLOSING_GRACE_MS).unref();
    done();
  });

  serveOpenApi(server);
  server.register(healthRoute, services);
  server.register(authRoutes, services);
  server.register(accountRoutes, services);
  server.register(exportRoute, services);
  server.register(schoolRoutes, services);
  server.register(familyRoutes, services);
  server.register(syncRoutes, services);
  server.register(inboxRoute, services);
  server.register(pictureRoutes, services);
  server.register(contentRoutes, services);
  server.register(clipRoute, services);
  server.register(noteRoutes, services);
  server.register(aiRoutes, services);
  server.register(runJobs, { services, pool: services.db.$client });

  return server;
}
