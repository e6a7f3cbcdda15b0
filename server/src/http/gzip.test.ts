import { gzipSync } from 'node:zlib';
import Fastify from 'fastify';
import { expect, onTestFinished, test } from 'vitest';
import { speakGzip } from './gzip';

/** `closed` gives the stream that inflated the one request, once it can do no more. */
async function startWatchedServer() {
  const server = Fastify({ bodyLimit: 100_000 });
  onTestFinished(() => server.close());
  speakGzip(server);
  await server.after();

  const closed = new Promise((resolve) => {
    async function preParsing(_request, _reply, inflater) {
      inflater.once('close', () => resolve(inflater));
    }
    server.post('/', { preParsing }, () => ({}));
  });
  return { url: await server.listen({ host: '127.0.0.1', port: 0 }), closed };
}

test('a refused body is not inflated to its end', async () => {
  const { url, closed } = await startWatchedServer();
  // Under 50 kB, so all of it has arrived by the time it is refused.
  const bomb = gzipSync(Buffer.alloc(50_000_000));
  const headers = { 'content-type': 'application/json', 'content-encoding': 'gzip' };

  const { status } = await fetch(url, { method: 'POST', headers, body: bomb });

  const { bytesWritten: gzippedBytesRead } = await closed;
  expect(status).toBe(413);
  expect(gzippedBytesRead).toBeLessThan(bomb.length / 10);
});
