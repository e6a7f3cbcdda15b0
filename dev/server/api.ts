import { randomBytes } from 'node:crypto';
import { buildServer } from '@clicker/server/build-server';
import { connect } from '@clicker/server/database/connect';
import { folderFiles } from '@clicker/server/files/folder-files';
import type { Mailer } from '@clicker/server/mail/mailer';
import cors from '@fastify/cors';
import { hash } from '@node-rs/argon2';
import { seedDemoSchool } from '../demo/seed';
import { cannedAi } from './canned-ai';

/** The browser preview calls the API from another port, which a phone never does. */
const PREVIEW_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

interface Options {
  databaseUrl: string;
  filesFolder: string;
  mailer: Mailer;
  host: string;
  port: number;
}

export interface DevApi {
  url: string;
  stop: () => Promise<void>;
}

/** The real server, with the demo school in it. */
export async function startDevApi(options: Options): Promise<DevApi> {
  const { databaseUrl, filesFolder, mailer, host, port } = options;
  const { db, close } = await connect(databaseUrl);
  const files = folderFiles(filesFolder);
  // A new secret at each start only makes signed-in apps refresh their tokens.
  const server = buildServer({
    db,
    ai: cannedAi,
    mailer,
    files,
    clock: Date.now,
    hashPassword: hash,
    jwtSecret: randomBytes(32).toString('base64'),
  });
  server.register(cors, { origin: PREVIEW_ORIGIN });
  server.addHook('onClose', close);

  const url = await server.listen({ host, port });
  await seedDemoSchool(url, { db, files });
  return { url, stop: () => server.close() };
}
