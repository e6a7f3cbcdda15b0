import { setPro } from '@clicker/server/admin/pro';
import Fastify from 'fastify';
import { startServer } from '../server';

const server = await startServer();

// The tests run in other processes, so they read its mail and play its operator over HTTP.
const backstage = Fastify();
backstage.get('/code', ({ query }) => server.mailbox.codeFor(query.email));
backstage.post('/pro', ({ body }) => setPro(server.db, body, true));
const backstageUrl = await backstage.listen({ host: '127.0.0.1', port: 0 });

process.once('disconnect', async () => {
  await backstage.close();
  await server.stop();
});
process.send({
  TEST_SERVER_URL: server.url,
  TEST_BACKSTAGE_URL: backstageUrl,
  TEST_DATABASE_URL: server.databaseUrl,
  TEST_FILES_FOLDER: server.filesFolder,
});
