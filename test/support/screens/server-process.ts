import Fastify from 'fastify';
import { startServer } from '../server';

const server = await startServer();

// The tests run in other processes, so they read the server's mail over HTTP.
const mail = Fastify();
mail.get('/code', ({ query }) => server.mailbox.codeFor(query.email));
const mailUrl = await mail.listen({ host: '127.0.0.1', port: 0 });

process.once('disconnect', async () => {
  await mail.close();
  await server.stop();
});
process.send({
  TEST_SERVER_URL: server.url,
  TEST_MAIL_URL: mailUrl,
  TEST_DATABASE_URL: server.databaseUrl,
  TEST_FILES_FOLDER: server.filesFolder,
});
