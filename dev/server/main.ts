import { once } from 'node:events';
import { networkInterfaces } from 'node:os';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import { DEMO_LOGINS, DEMO_PASSWORD } from '../demo/seed';
import { startDevApi } from './api';
import { createDatabaseIfMissing, developmentDatabaseUrl, NoDatabaseError } from './database';
import { runExpo } from './expo';
import { printingMailer } from './printing-mailer';

const API_PORT = 3000;
const APP_PORT = 8081;
const FILES_FOLDER = fileURLToPath(new URL('../files', import.meta.url));

const { lan } = parseArgs({ options: { lan: { type: 'boolean', default: false } } }).values;
const address = lan ? lanAddress() : '127.0.0.1';
const apiUrl = `http://${address}:${API_PORT}`;
const databaseUrl = developmentDatabaseUrl();

try {
  await createDatabaseIfMissing(databaseUrl);
} catch (error) {
  if (!(error instanceof NoDatabaseError)) throw error;
  console.error(error.message);
  process.exit(1);
}

const api = await startDevApi({
  databaseUrl,
  filesFolder: FILES_FOLDER,
  mailer: printingMailer,
  host: lan ? '0.0.0.0' : address,
  port: API_PORT,
});

console.log(`
  The app         http://localhost:${APP_PORT}
  Second device   the same address in a private window
  Sign in as      ${Object.values(DEMO_LOGINS).join(', ')}
  Password        ${DEMO_PASSWORD}
  Mail            is printed here
  API             ${apiUrl}/health
  On a phone      ${lan ? `open exp://${address}:${APP_PORT} in Expo Go` : 'npm run dev -- --lan, then open it in Expo Go'}
`);

const expo = runExpo(
  ['start', '--port', String(APP_PORT), '--host', lan ? 'lan' : 'localhost'],
  apiUrl,
  'inherit',
);
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => expo.kill());
await once(expo, 'exit');
await api.stop();
process.exitCode = expo.exitCode ?? 0;

function lanAddress(): string {
  const found = Object.values(networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  if (!found) throw new Error('This computer is on no network that a phone could share.');
  return found.address;
}
