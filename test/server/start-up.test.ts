import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { authEndpoints } from '@clicker/core/api/auth';
import { connect } from '@clicker/server/database/connect';
import { accounts } from '@clicker/server/tables/accounts';
import { syncEpoch } from '@clicker/server/tables/sync-epoch';
import { expect, onTestFinished, test } from 'vitest';
import { createTestDatabase } from '../support/database';
import { several } from '../support/rows';
import { callerOf, outcomesOf } from '../support/server-caller';
import { signUpTeacher } from '../support/server-client';
import { startSmtpServer } from '../support/smtp';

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

async function listeningServer(databaseUrl?: string) {
  const smtp = await startSmtpServer();
  const child = runServer({
    DATABASE_URL: databaseUrl ?? (await emptyDatabase()),
    JWT_SECRET: randomBytes(32).toString('base64'),
    SMTP_URL: smtp.url,
    MAIL_FROM: 'quiz@example.org',
  });
  for await (const line of createInterface(child.stdout)) {
    const url = line.match(/http:\/\/[\d.:]+/)?.[0];
    if (url) return { child, url, smtp };
  }
  throw new Error(await text(child.stderr));
}

test('the production server sets up an empty database by itself', async () => {
  const teacher = await signUpTeacher(await listeningServer());

  expect(await teacher.rows('users')).toEqual([teacher.user]);
});

test('it stores a password as a hash that is slow to guess', async () => {
  const databaseUrl = await emptyDatabase();
  await signUpTeacher(await listeningServer(databaseUrl));

  const { db, close } = await connect(databaseUrl);
  onTestFinished(close);

  const [{ passwordHash }] = await db.select().from(accounts);
  expect(passwordHash).toContain('$argon2id$v=19$m=19456,t=2,p=1$');
});

test('it sends mail through the SMTP server that it was given', async () => {
  const server = await listeningServer();

  const { email } = await callerOf(server).signUp();

  await expect
    .poll(() => server.smtp.received, { timeout: 30_000 })
    .toMatchObject([{ from: 'quiz@example.org', to: email }]);
});

test('two processes share one limit on guesses', async () => {
  const databaseUrl = await emptyDatabase();
  const servers = await Promise.all(several(2, () => listeningServer(databaseUrl)));
  const guess = { email: 'meera@example.org', password: 'a guess' };

  const guesses = servers.flatMap((server) =>
    several(10, () => callerOf(server).call(authEndpoints.signIn, guess)),
  );

  expect(await outcomesOf(guesses)).toEqual({ wrongCredentials: 10, tooManyAttempts: 10 });
});

test('it ends cleanly when told to', async () => {
  const { child, url } = await listeningServer();
  await signUpTeacher({ url });

  child.kill('SIGTERM');

  expect(await once(child, 'exit')).toEqual([0, null]);
});

test('it refuses to start without its settings', async () => {
  const child = runServer({ DATABASE_URL: undefined, JWT_SECRET: undefined, SMTP_URL: undefined });

  const [advice, [exitCode]] = await Promise.all([text(child.stderr), once(child, 'exit')]);

  expect(advice).toMatch(/Set DATABASE_URL .*\nSet JWT_SECRET .*\nSet SMTP_URL /);
  expect(exitCode).toBe(1);
});

test('servers that start together migrate once', async () => {
  const url = await emptyDatabase();

  const connections = await Promise.all(several(4, () => connect(url)));
  for (const { close } of connections) onTestFinished(close);

  expect(await connections[0].db.$count(syncEpoch)).toBe(1);
});
