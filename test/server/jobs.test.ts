import { accountEndpoints } from '@clicker/core/api/account';
import { authEndpoints } from '@clicker/core/api/auth';
import { DAY } from '@clicker/core/durations';
import { queueJob } from '@clicker/server/jobs/queue';
import { smtpMailer } from '@clicker/server/mail/smtp-mailer';
import { codes } from '@clicker/server/tables/codes';
import { limitCounters } from '@clicker/server/tables/limit-counters';
import { refreshTokens } from '@clicker/server/tables/refresh-tokens';
import { sql } from 'drizzle-orm';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { startServer } from '../support/server';
import { callerOf } from '../support/server-caller';
import { codeIn } from '../support/server-mailbox';
import { startSmtpServer } from '../support/smtp';

const PATIENTLY = { timeout: 30_000 };

async function serverWith(options) {
  const server = await startServer(options);
  onTestFinished(server.stop);
  const query = async (statement) => (await server.db.execute(statement)).rows;
  const readJobs = () => query(sql`SELECT * FROM graphile_worker.jobs`);
  return { ...server, ...callerOf(server), query, readJobs };
}

describe('over SMTP', () => {
  const mailingTo = (smtp) => serverWith({ mailer: smtpMailer(smtp.url, 'quiz@example.org') });

  async function codeOfMail(smtp, index) {
    const { message } = await vi.waitUntil(() => smtp.received[index], PATIENTLY);
    return codeIn(message);
  }

  function firstFailure(server) {
    const findFailed = async () => (await server.readJobs()).find((job) => job.last_error);
    return vi.waitUntil(findFailed, PATIENTLY);
  }

  test('a verification code arrives', async () => {
    const smtp = await startSmtpServer();
    const teacher = await (await mailingTo(smtp)).signUp();

    const code = await codeOfMail(smtp, 0);

    expect(await teacher.call(accountEndpoints.verifyEmail, { code })).toEqual({});
  });

  test('a reset code arrives', async () => {
    const smtp = await startSmtpServer();
    const server = await mailingTo(smtp);
    const { user, email } = await server.signUp();
    await codeOfMail(smtp, 0);

    await server.call(authEndpoints.forgotPassword, { email });

    const form = { email, code: await codeOfMail(smtp, 1), password: 'a new password' };
    expect(await server.call(authEndpoints.resetPassword, form)).toMatchObject({ user });
  });

  test('a code arrives once a mail server that was down is back', async () => {
    const down = await startSmtpServer();
    const server = await mailingTo(down);
    await down.stop();
    const teacher = await server.signUp();
    await firstFailure(server);

    const code = await codeOfMail(await startSmtpServer({ port: down.port }), 0);

    expect(await teacher.call(accountEndpoints.verifyEmail, { code })).toEqual({});
  });

  test("a deleted account's waiting mail is dropped", async () => {
    const server = await mailingTo(await startSmtpServer({ refuse: () => 'Try later' }));
    const { call, password } = await server.signUp();
    const { id } = await firstFailure(server);

    await call(accountEndpoints.delete, { password });

    expect(await server.readJobs()).not.toContainEqual(expect.objectContaining({ id }));
  });
});

describe('pruning', () => {
  async function rowsLeftAfter(time) {
    const server = await serverWith({});
    await server.mailbox.mailsTo((await server.signUp()).email);
    server.clock.moveBy(time);

    await queueJob(server.db, { task: 'prune', key: 'prune', payload: {} });
    await expect.poll(server.readJobs, PATIENTLY).toEqual([]);

    return {
      codes: await server.db.$count(codes),
      refreshTokens: await server.db.$count(refreshTokens),
      limitCounters: await server.db.$count(limitCounters),
    };
  }

  test('keeps what is still in force', async () => {
    expect(await rowsLeftAfter(0)).toEqual({ codes: 1, refreshTokens: 1, limitCounters: 2 });
  });

  test('removes what has expired', async () => {
    expect(await rowsLeftAfter(180 * DAY)).toEqual({
      codes: 0,
      refreshTokens: 0,
      limitCounters: 0,
    });
  });
});

test('mail still goes out after a worker has failed to record its job', async () => {
  let log = '';
  const server = await serverWith({ log: { write: (line) => (log += line) } });
  await server.query(sql`
    CREATE FUNCTION fail() RETURNS trigger LANGUAGE plpgsql AS 'BEGIN RAISE ''Disk full''; END';
    CREATE TRIGGER fail BEFORE DELETE ON graphile_worker._private_jobs EXECUTE FUNCTION fail()
  `);
  await server.signUp();
  await vi.waitUntil(() => log.includes('Disk full'), PATIENTLY);
  await server.query(sql`DROP FUNCTION fail CASCADE`);

  const { email } = await server.signUp();

  expect(await server.mailbox.mailsTo(email)).toHaveLength(1);
});
