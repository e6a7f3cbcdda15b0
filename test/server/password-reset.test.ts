import { accountEndpoints } from '@clicker/core/api/account';
import { authEndpoints } from '@clicker/core/api/auth';
import { afterAll, expect, test } from 'vitest';
import { startServer } from '../support/server';
import { callerOf } from '../support/server-caller';

const server = await startServer();
const { call, signUp } = callerOf(server);
afterAll(server.stop);

const password = 'a new password';
const WRONG_CODE = { code: 'wrongCode' };

async function forgetfulTeacher() {
  const teacher = await signUp();
  await server.mailbox.mailsTo(teacher.email);
  await call(authEndpoints.forgotPassword, { email: teacher.email });
  return { ...teacher, code: await server.mailbox.codeFor(teacher.email) };
}

function reset({ email, code }) {
  return call(authEndpoints.resetPassword, { email, code, password });
}

test('the mailed code sets a new password', async () => {
  const { user, email, code } = await forgetfulTeacher();

  await reset({ email, code });

  expect(await call(authEndpoints.signIn, { email, password })).toMatchObject({ user });
});

test('a reset signs other phones out', async () => {
  const teacher = await forgetfulTeacher();

  await reset(teacher);

  await expect(teacher.call(accountEndpoints.details)).rejects.toMatchObject({
    code: 'signInNeeded',
  });
});

test('a reset confirms the email', async () => {
  const { accessToken } = await reset(await forgetfulTeacher());

  const details = await call(accountEndpoints.details, {}, accessToken);

  expect(details.emailVerified).toBe(true);
});

test('the code works once', async () => {
  const teacher = await forgetfulTeacher();
  await reset(teacher);

  await expect(reset(teacher)).rejects.toMatchObject(WRONG_CODE);
});

test('the code fits no other account', async () => {
  const { code } = await forgetfulTeacher();
  const { email } = await signUp();

  await expect(reset({ email, code })).rejects.toMatchObject(WRONG_CODE);
});

test('the code ends when the password is changed', async () => {
  const teacher = await forgetfulTeacher();

  await teacher.call(accountEndpoints.changePassword, {
    password: teacher.password,
    newPassword: 'remembered it',
  });

  await expect(reset(teacher)).rejects.toMatchObject(WRONG_CODE);
});

test('asking for a code does not tell that an email has no account', async () => {
  expect(await call(authEndpoints.forgotPassword, { email: 'nobody@example.org' })).toEqual({});
});

test('nor does trying a code', async () => {
  const resetting = reset({ email: 'nobody@example.org', code: '12345678' });

  await expect(resetting).rejects.toMatchObject(WRONG_CODE);
});
