import { randomBytes } from 'node:crypto';
import { buildServer, type ServerOptions } from '@clicker/server/build-server';
import { connect } from '@clicker/server/database/connect';
import { createTestDatabase } from './database';
import { TestClock } from './server-clock';

export type TestServer = Awaited<ReturnType<typeof startServer>>;

/** The real server, on a free loopback port and a fresh database. */
export async function startServer(options: Pick<ServerOptions, 'log'> = {}) {
  const database = await createTestDatabase();
  const { db, close } = await connect(database.url);
  const jwtSecret = randomBytes(32).toString('base64');
  const clock = new TestClock(Date.now);
  const server = buildServer({ db, clock: clock.now, jwtSecret, ...options });
  const url = await server.listen({ host: '127.0.0.1', port: 0 });

  async function stop() {
    await server.close();
    await close();
    await database.drop();
  }

  return { url, db, clock, stop };
}
