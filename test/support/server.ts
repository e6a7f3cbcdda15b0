import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buildServer, type ServerOptions } from '@clicker/server/build-server';
import { connect } from '@clicker/server/database/connect';
import { folderFiles } from '@clicker/server/files/folder-files';
import { hash } from '@node-rs/argon2';
import { cannedAi } from '../../dev/server/canned-ai';
import { createTestDatabase } from './database';
import { TestClock } from './server-clock';
import { Mailbox } from './server-mailbox';

export type TestServer = Awaited<ReturnType<typeof startServer>>;

type Options = Partial<Pick<ServerOptions, 'ai' | 'log' | 'mailer' | 'trustedProxies'>>;

/** Argon2 is slow on purpose, and tests sign up thousands of people. */
const hashPassword = (password: string) => hash(password, { memoryCost: 8, timeCost: 1 });

/** The real server, on a free loopback port and a fresh database. */
export async function startServer(options: Options = {}) {
  const database = await createTestDatabase();
  const { db, close } = await connect(database.url);
  const jwtSecret = randomBytes(32).toString('base64');
  const clock = new TestClock(Date.now);
  const mailbox = new Mailbox(db);
  const filesFolder = await mkdtemp(join(tmpdir(), 'clicker-files-'));
  const files = folderFiles(filesFolder);
  const services = {
    db,
    ai: cannedAi,
    mailer: mailbox,
    files,
    clock: clock.now,
    hashPassword,
    jwtSecret,
  };
  const server = buildServer({ ...services, ...options });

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
    await rm(filesFolder, { recursive: true });
  }

  return {
    url,
    databaseUrl: database.url,
    filesFolder,
    db,
    clock,
    mailbox,
    services,
    routes,
    stop,
  };
}
