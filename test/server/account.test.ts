import { randomUUID } from 'node:crypto';
import { accountEndpoints, exportEndpoint } from '@clicker/core/api/account';
import { authEndpoints } from '@clicker/core/api/auth';
import { accounts } from '@clicker/server/tables/accounts';
import { codes } from '@clicker/server/tables/codes';
import { refreshTokens } from '@clicker/server/tables/refresh-tokens';
import { afterAll, describe, expect, test } from 'vitest';
import { aSignUp } from '../support/rows';
import { startServer } from '../support/server';
import { callerOf } from '../support/server-caller';
import { schoolWithCodes } from '../support/server-codes';

const server = await startServer();
const { call, signUp } = callerOf(server);
afterAll(server.stop);

const { details, sendVerification, verifyEmail, changePassword } = accountEndpoints;
const WRONG_PASSWORD = { code: 'wrongPassword' };
const SIGN_IN_NEEDED = { code: 'signInNeeded' };

describe('an email', () => {
  async function verify(person) {
    await person.call(verifyEmail, { code: await server.mailbox.codeFor(person.email) });
  }

  test('is not confirmed at first', async () => {
    const { email, call } = await signUp();

    expect(await call(details)).toEqual({ email, emailVerified: false, username: null });
  });

  test('is confirmed by the code mailed at sign-up', async () => {
    const teacher = await signUp();

    await verify(teacher);

    expect(await teacher.call(details)).toMatchObject({ emailVerified: true });
  });

  test("is not confirmed by someone else's code", async () => {
    const code = await server.mailbox.codeFor((await signUp()).email);
    const teacher = await signUp();

    await expect(teacher.call(verifyEmail, { code })).rejects.toMatchObject({ code: 'wrongCode' });
  });

  test('gets another code on request', async () => {
    const teacher = await signUp();
    await server.mailbox.mailsTo(teacher.email);

    await teacher.call(sendVerification);

    expect(await server.mailbox.mailsTo(teacher.email)).toHaveLength(2);
  });

  test('gets no more codes once confirmed', async () => {
    const teacher = await signUp();
    await verify(teacher);

    await teacher.call(sendVerification);

    expect(await server.mailbox.mailsTo(teacher.email)).toHaveLength(1);
  });

  test('cannot be confirmed for an account that has none', async () => {
    const { slipCode } = (await schoolWithCodes(server)).codes;
    const form = { slipCode, username: 'asha', password: 'mango season' };
    const { accessToken } = await call(authEndpoints.signUpWithSlip, form);

    const asking = call(sendVerification, {}, accessToken);

    await expect(asking).rejects.toMatchObject({ code: 'forbidden' });
  });
});

describe('changing the password', () => {
  const newPassword = 'a new password';
  const change = ({ call, password }) => call(changePassword, { password, newPassword });

  test('needs the old one', async () => {
    const teacher = await signUp();

    await expect(change({ ...teacher, password: 'a guess' })).rejects.toMatchObject(WRONG_PASSWORD);
  });

  test('replaces the old one', async () => {
    const teacher = await signUp();
    const signIn = (password) => call(authEndpoints.signIn, { email: teacher.email, password });

    await change(teacher);

    await expect(signIn(teacher.password)).rejects.toMatchObject({ code: 'wrongCredentials' });
    expect(await signIn(newPassword)).toMatchObject({ user: teacher.user });
  });

  test('ends earlier sign-ins', async () => {
    const teacher = await signUp();

    await change(teacher);

    await expect(teacher.call(details)).rejects.toMatchObject(SIGN_IN_NEEDED);
    await expect(call(authEndpoints.refresh, teacher)).rejects.toMatchObject(SIGN_IN_NEEDED);
  });

  test('gives this phone a new sign-in', async () => {
    const teacher = await signUp();

    const { accessToken } = await change(teacher);

    expect(await call(details, {}, accessToken)).toMatchObject({ email: teacher.email });
  });
});

const erase = ({ call, password }) => call(accountEndpoints.delete, { password });

describe('deleting an account', () => {
  test('needs the password', async () => {
    const teacher = await signUp();

    await expect(erase({ ...teacher, password: 'a guess' })).rejects.toMatchObject(WRONG_PASSWORD);
  });

  test('signs it out', async () => {
    const teacher = await signUp();

    await erase(teacher);

    await expect(teacher.call(details)).rejects.toMatchObject(SIGN_IN_NEEDED);
  });

  test.each(Object.entries({ accounts, refreshTokens, codes }))(
    'leaves nothing of it in %s',
    async (_name, table) => {
      const teacher = await signUp();
      await server.mailbox.mailsTo(teacher.email);
      const readTable = async () => JSON.stringify(await server.db.select().from(table));
      expect(await readTable()).toContain(teacher.user.id);

      await erase(teacher);

      expect(await readTable()).not.toContain(teacher.user.id);
    },
  );

  test('frees its email', async () => {
    const form = aSignUp();
    await erase(await signUp(form));

    expect(await signUp(form)).toMatchObject({ user: { name: form.name } });
  });
});

describe('an export', () => {
  const exportFor = ({ user, password }) => call(exportEndpoint, { userId: user.id, password });

  test('gives the details for the password alone', async () => {
    const teacher = await signUp();

    expect(await exportFor(teacher)).toMatchObject({ email: teacher.email });
  });

  test('is refused for a wrong password', async () => {
    const { user } = await signUp();

    await expect(exportFor({ user, password: 'a guess' })).rejects.toMatchObject(WRONG_PASSWORD);
  });

  test('says so when the server has never heard of the account', async () => {
    const exporting = exportFor({ user: { id: randomUUID() }, password: 'a guess' });

    await expect(exporting).rejects.toMatchObject({ code: 'accountGone' });
  });

  test('says so when the account was deleted', async () => {
    const teacher = await signUp();
    await erase(teacher);

    await expect(exportFor(teacher)).rejects.toMatchObject({ code: 'accountGone' });
  });
});
