import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { connect } from '@clicker/server/database/connect';
import { syncEpoch } from '@clicker/server/tables/sync-epoch';
import { expect, onTestFinished, test } from 'vitest';
import { createTestDatabase } from '../support/database';
import { several } from '../support/rows';
import { signUpTeacher } from '../support/server-client';

async function emptyDatabase() {
  const { url, drop } = await createTestDatabase();
  onTestFinished(drop);
  return url;
}

function runServer(settings) {
  const env = { ...process.env, HOST: '127.0.0.1', PORT: '0', ...settings };
  const child = spawn(process.execPath, ['--import', 'tsx', 'server/main.ts'], { env });
  onTestFinished(() => void child.kill('SIGKILL'));
  return child;
}

async function listeningServer() {
  const JWT_SECRET = randomBytes(32).toString('base64');
  const child = runServer({ DATABASE_URL: await emptyDatabase(), JWT_SECRET });
  for await (const line of createInterface(child.stdout)) {
    const url = line.match(/http:\/\/[\d.:]+/)?.[0];
    if (url) return { child, url };
  }
  throw new Error(await text(child.stderr));
}

test('the production server sets up an empty database by itself', async () => {
  const teacher = await signUpTeacher(await listeningServer());

  expect(await teacher.rows('users')).toEqual([teacher.user]);
});

test('it ends cleanly when told to', async () => {
  const { child, url } = await listeningServer();
  await signUpTeacher({ url });

  child.kill('SIGTERM');

  expect(await once(child, 'exit')).toEqual([0, null]);
});

test('it refuses to start without its settings', async () => {
  const child = runServer({ DATABASE_URL: undefined, JWT_SECRET: undefined });

  const [advice, [exitCode]] = await Promise.all([text(child.stderr), once(child, 'exit')]);

  expect(advice).toMatch(/Set DATABASE_URL .*\nSet JWT_SECRET /);
  expect(exitCode).toBe(1);
});

test('servers that start together migrate once', async () => {
  const url = await emptyDatabase();

  const connections = await Promise.all(several(4, () => connect(url)));
  for (const { close } of connections) onTestFinished(close);

  expect(await connections[0].db.$count(syncEpoch)).toBe(1);
});
