import { randomBytes } from 'node:crypto';
import { buildServer, type ServerOptions } from '@clicker/server/build-server';
import { connect } from '@clicker/server/database/connect';
import { createTestDatabase } from './database';
import { TestClock } from './server-clock';
import { Mailbox } from './server-mailbox';

export type TestServer = Awaited<ReturnType<typeof startServer>>;

type Options = Partial<Pick<ServerOptions, 'log' | 'mailer' | 'trustedProxies'>>;

/** The real server, on a free loopback port and a fresh database. */
export async function startServer(options: Options = {}) {
  const database = await createTestDatabase();
  const { db, close } = await connect(database.url);
  const jwtSecret = randomBytes(32).toString('base64');
  const clock = new TestClock(Date.now);
  const mailbox = new Mailbox(db);
  const server = buildServer({ db, mailer: mailbox, clock: clock.now, jwtSecret, ...options });

  /** Every route that is served, such as "POST /sync". */
  const routes: string[] = [];
  server.addHook('onRoute', ({ method, url }) => {
    if (method !== 'HEAD') routes.push(`${method} ${url}`);
  });

  const url = await server.listen({ host: '127.0.0.1', port: 0 });

  async function stop() {
    await server.close();
    await close();
    await database.drop();
  }

  return { url, databaseUrl: database.url, db, clock, mailbox, routes, stop };
}
