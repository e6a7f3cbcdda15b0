import { randomBytes } from 'node:crypto';
import { fileURLToPath } from 'node:url';
import { buildServer } from '@clicker/server/build-server';
import { connect } from '@clicker/server/database/connect';
import { folderFiles } from '@clicker/server/files/folder-files';
import cors from '@fastify/cors';
import { hash } from '@node-rs/argon2';
import { seedDemoSchool } from '../demo/seed';
import { cannedAi } from './canned-ai';
import { printingMailer } from './printing-mailer';

/** The browser preview calls the API from another port, which a phone never does. */
const PREVIEW_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

const FILES_FOLDER = fileURLToPath(new URL('../files', import.meta.url));

interface Options {
  databaseUrl: string;
  host: string;
  port: number;
}

export interface DevApi {
  url: string;
  stop: () => Promise<void>;
}

/** The real server, with the demo school in it. */
export async function startDevApi({ databaseUrl, host, port }: Options): Promise<DevApi> {
  const { db, close } = await connect(databaseUrl);
  const files = folderFiles(FILES_FOLDER);
  // A new secret at each start only makes signed-in apps refresh their tokens.
  const server = buildServer({
    db,
    ai: cannedAi,
    mailer: printingMailer,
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
