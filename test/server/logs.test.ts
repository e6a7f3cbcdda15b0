import { accountEndpoints, exportEndpoint } from '@clicker/core/api/account';
import { authEndpoints } from '@clicker/core/api/auth';
import { spacedCode } from '@clicker/core/accounts/codes';
import { smtpMailer } from '@clicker/server/mail/smtp-mailer';
import { sql } from 'drizzle-orm';
import { expect, onTestFinished, test } from 'vitest';
import { startServer } from '../support/server';
import { callerOf, outcomesOf } from '../support/server-caller';
import { schoolWithCodes, STUDENT_STEP } from '../support/server-codes';
import { codeIn } from '../support/server-mailbox';
import { startSmtpServer } from '../support/smtp';

const PATIENTLY = { timeout: 30_000 };

async function loggingServer(options = {}) {
  let log = '';
  function write(line) {
    // Their digits could match a code by chance.
    const { time, pid, responseTime, ...entry } = JSON.parse(line);
    log += JSON.stringify(entry);
  }
  const server = await startServer({ ...options, log: { write } });
  onTestFinished(server.stop);

  const leaked = (secrets) => secrets.filter((secret) => log.includes(secret));
  return { ...server, ...callerOf(server), readLog: () => log, leaked };
}

const tokensOf = ({ accessToken, refreshToken }) => [accessToken, refreshToken];

test('no way of signing up logs a secret', async () => {
  const server = await loggingServer();
  const { classCode, slipCode, invitationCode, linkCode } = (await schoolWithCodes(server)).codes;
  const slipForm = { slipCode, username: 'asha.k', password: 'mango season' };

  const pupil = await server.call(authEndpoints.signUpWithSlip, slipForm);
  const people = [
    await server.signUp({ invitationCode }),
    await server.signUp({ ...STUDENT_STEP, classCode }),
    await server.signUp({ role: 'parent', linkCode }),
  ];

  const secrets = [
    ...[classCode, invitationCode, linkCode, ...Object.values(slipForm)],
    ...[pupil, ...people].flatMap(tokensOf),
    ...people.flatMap(({ email, password }) => [email, password]),
  ];
  expect(server.readLog()).toContain(authEndpoints.signUpWithSlip.path);
  expect(server.leaked(secrets)).toEqual([]);
});

test("no step in an account's life logs a secret", async () => {
  const { call, signUp, mailbox, readLog, leaked } = await loggingServer();
  const [password, newPassword] = ['second password', 'third password'];

  const teacher = await signUp();
  const { email, refreshToken, user } = teacher;
  const verificationCode = await mailbox.codeFor(email);
  await teacher.call(accountEndpoints.verifyEmail, { code: verificationCode });
  const refreshed = await call(authEndpoints.refresh, { refreshToken });
  await call(authEndpoints.signOut, { refreshToken });
  await call(authEndpoints.forgotPassword, { email });
  const code = await mailbox.codeFor(email);
  const reset = await call(authEndpoints.resetPassword, { email, code, password });
  const signedIn = await call(authEndpoints.signIn, { email, password });
  await call(exportEndpoint, { userId: user.id, password });
  const changed = await call(
    accountEndpoints.changePassword,
    { password, newPassword },
    signedIn.accessToken,
  );
  await call(accountEndpoints.delete, { password: newPassword }, changed.accessToken);

  const secrets = [
    ...[email, teacher.password, password, newPassword, refreshed.accessToken],
    ...[teacher, reset, signedIn, changed].flatMap(tokensOf),
    ...[verificationCode, code].flatMap((mailed) => [mailed, spacedCode(mailed)]),
  ];
  expect(readLog()).toContain('Completed task');
  expect(leaked(secrets)).toEqual([]);
});

test('a refused request logs nothing that it held', async () => {
  const { url, call, readLog } = await loggingServer();
  const secret = 'K7M2QX9WZ4';

  await outcomesOf([
    call(authEndpoints.signIn, { email: 'meera@example.org', password: secret }),
    call(authEndpoints.signUp, { password: secret }),
    call(accountEndpoints.details, {}, secret),
    fetch(`${url}/${secret}?code=${secret}`),
    fetch(url + authEndpoints.signIn.path, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: `{"password":${secret}}`,
    }),
  ]);

  expect(readLog().match(/incoming request/g)).toHaveLength(5);
  expect(readLog()).not.toContain(secret);
});

test("a mail server's refusal is logged without its words", async () => {
  const smtp = await startSmtpServer({ refuse: (message) => `${codeIn(message)} looks like spam` });
  const server = await loggingServer({ mailer: smtpMailer(smtp.url, 'quiz@example.org') });

  const { email } = await server.signUp();

  await expect.poll(server.readLog, PATIENTLY).toContain('SMTP failed');
  const secrets = [email, codeIn(smtp.received[0].message), new URL(smtp.url).password];
  expect(server.leaked(secrets)).toEqual([]);
});

test("a job's failed query is logged without its parameters", async () => {
  const server = await loggingServer();
  await server.db.execute(sql`ALTER TABLE codes ADD CHECK (false)`);

  const { user } = await server.signUp();

  await expect.poll(server.readLog, PATIENTLY).toContain('SQLSTATE 23514');
  expect(server.readLog()).not.toContain(user.id);
});
