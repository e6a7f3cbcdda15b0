import { startServer } from '../server';

const server = await startServer();
process.once('disconnect', server.stop);
process.send({ TEST_SERVER_URL: server.url });
