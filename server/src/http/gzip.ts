import compress from '@fastify/compress';
import type { FastifyInstance, preParsingHookHandler } from 'fastify';

/** Inflates requests and compresses replies. A route's body limit counts the inflated bytes. */
export function speakGzip(server: FastifyInstance): void {
  server.register(compress, { encodings: ['gzip'], requestEncodings: ['gzip'] });

  // On each route, because a hook on the server would run before the plugin's, and miss its stream.
  server.addHook('onRoute', (route) => {
    route.preParsing = [route.preParsing ?? [], stopInflatingAfterReply].flat();
  });
}

/** What had already arrived of a refused body would otherwise still be inflated, up to 1,000-fold. */
const stopInflatingAfterReply: preParsingHookHandler = (request, reply, body, done) => {
  if (body !== request.raw) reply.raw.once('close', () => body.destroy());
  done(null, body);
};
