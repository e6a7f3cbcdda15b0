import { authEndpoints } from '@clicker/core/api/auth';
import { DAY, MINUTE } from '@clicker/core/durations';
import { accounts } from '@clicker/server/tables/accounts';
import { refreshTokens } from '@clicker/server/tables/refresh-tokens';
import { afterAll, describe, expect, test } from 'vitest';
import { startServer } from '../support/server';
import { apiOf, signUpTeacher } from '../support/server-client';

const server = await startServer();
const api = apiOf(server);
afterAll(server.stop);

const SIGN_IN_NEEDED = { problem: 'signInNeeded' };

const refresh = (refreshToken) => api.call(authEndpoints.refresh, { refreshToken });
const signOut = (refreshToken) => api.call(authEndpoints.signOut, { refreshToken });

describe('signing in', () => {
  test('ignores the case of the email', async () => {
    const { user, credentials } = await signUpTeacher(server);

    const signedIn = await api.call(authEndpoints.signIn, {
      ...credentials,
      email: credentials.email.toUpperCase(),
    });

    expect(signedIn.user).toEqual(user);
  });

  test.each([{ password: 'not the password' }, { email: 'nobody@example.org' }])(
    'does not say which part was wrong: %o',
    async (mistake) => {
      const { credentials } = await signUpTeacher(server);

      const response = await fetch(`${server.url}/auth/signin`, {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify({ ...credentials, ...mistake }),
      });

      expect(response.status).toBe(401);
      expect(await response.json()).toEqual({
        code: 'wrongCredentials',
        message: 'Wrong email or password',
      });
    },
  );
});

describe('an access token', () => {
  const encode = (value) => Buffer.from(JSON.stringify(value)).toString('base64url');

  test('expires after a quarter of an hour', async () => {
    const teacher = await signUpTeacher(server);

    server.clock.moveBy(15 * MINUTE);

    await expect(teacher.pull()).rejects.toMatchObject(SIGN_IN_NEEDED);
  });

  test('ends with its sign-in', async () => {
    const teacher = await signUpTeacher(server);

    await signOut(teacher.refreshToken);

    await expect(teacher.pull()).rejects.toMatchObject(SIGN_IN_NEEDED);
  });

  test('cannot be rewritten for another user', async () => {
    const [header, , signature] = (await signUpTeacher(server)).accessToken.split('.');
    const [, payload] = (await signUpTeacher(server)).accessToken.split('.');

    const pulling = api.pull(`${header}.${payload}.${signature}`, { limit: 1 });

    await expect(pulling).rejects.toMatchObject(SIGN_IN_NEEDED);
  });

  test('cannot go unsigned', async () => {
    const [, payload] = (await signUpTeacher(server)).accessToken.split('.');

    const pulling = api.pull(`${encode({ alg: 'none' })}.${payload}.`, { limit: 1 });

    await expect(pulling).rejects.toMatchObject(SIGN_IN_NEEDED);
  });

  test.each([
    ['POST', '/sync'],
    ['GET', '/changes'],
  ])('is needed for %s %s', async (method, path) => {
    const response = await fetch(server.url + path, { method });

    expect(response.status).toBe(401);
  });
});

describe('a refresh token', () => {
  test('lives on while it is used', async () => {
    const { refreshToken } = await signUpTeacher(server);
    server.clock.moveBy(170 * DAY);
    await refresh(refreshToken);

    server.clock.moveBy(170 * DAY);

    expect(await refresh(refreshToken)).toEqual({ accessToken: expect.any(String) });
  });

  test('works again when its reply was lost', async () => {
    const { refreshToken } = await signUpTeacher(server);
    await refresh(refreshToken);

    const { accessToken } = await refresh(refreshToken);

    expect(await api.pull(accessToken, { limit: 1 })).toMatchObject({ restarted: true });
  });

  test('expires after 180 days unused', async () => {
    const { refreshToken } = await signUpTeacher(server);

    server.clock.moveBy(180 * DAY);

    await expect(refresh(refreshToken)).rejects.toMatchObject(SIGN_IN_NEEDED);
  });

  test('is revoked by signing out', async () => {
    const { refreshToken } = await signUpTeacher(server);

    await signOut(refreshToken);

    await expect(refresh(refreshToken)).rejects.toMatchObject(SIGN_IN_NEEDED);
  });

  test('outlives a sign-out on another device', async () => {
    const { credentials, refreshToken } = await signUpTeacher(server);
    const otherDevice = await api.call(authEndpoints.signIn, credentials);

    await signOut(otherDevice.refreshToken);

    expect(await refresh(refreshToken)).toEqual({ accessToken: expect.any(String) });
  });
});

test('the database holds secrets only as hashes', async () => {
  const { credentials, refreshToken } = await signUpTeacher(server);

  const stored = JSON.stringify([
    await server.db.select().from(accounts),
    await server.db.select().from(refreshTokens),
  ]);

  expect(stored).toContain('$argon2id$');
  expect(stored).not.toContain(credentials.password);
  expect(stored).not.toContain(refreshToken);
});
