import { gzipSync } from 'node:zlib';
import { authEndpoints } from '@clicker/core/api/auth';
import { MAX_BATCH_ROWS, MAX_PUSH_BYTES } from '@clicker/core/sync/limits';
import { PROTOCOL_HEADER, PROTOCOL_VERSION } from '@clicker/core/sync/protocol';
import { afterAll, describe, expect, test } from 'vitest';
import { aQuestion, aSignUp, several } from '../support/rows';
import { startServer } from '../support/server';
import { apiOf, signUpTeacher } from '../support/server-client';

const server = await startServer();
afterAll(server.stop);

const teacher = await signUpTeacher(server);

const GZIPPED = { 'content-encoding': 'gzip' };
const PLAIN = {};

async function post(path, body, encoding = GZIPPED) {
  const response = await fetch(server.url + path, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${teacher.accessToken}`,
      [PROTOCOL_HEADER]: String(PROTOCOL_VERSION),
      'content-type': 'application/json',
      ...encoding,
    },
    body,
  });
  return { status: response.status, ...(await response.json()) };
}

function pushOf(rows) {
  return JSON.stringify({ writerId: crypto.randomUUID(), rows });
}

const paths = server.routes.flatMap((route) => route.match(/^POST (.+)/)?.[1] ?? []);

describe.each([
  ['is oversized', ' '.repeat(MAX_PUSH_BYTES + 1), PLAIN],
  ['inflates past the limit', gzipSync(' '.repeat(3 * MAX_PUSH_BYTES)), GZIPPED],
  ['nests deeply', '['.repeat(5000) + ']'.repeat(5000), PLAIN],
])('a body that %s', (_fault, body, encoding) => {
  test.each(paths)('is too large for %s', async (path) => {
    expect(await post(path, body, encoding)).toMatchObject({ status: 413, code: 'tooLarge' });
  });
});

test.each([
  ['holds a million values', pushOf({ questions: [{ options: several(1_000_000, () => 0) }] })],
  ['holds too many rows', pushOf({ classes: [{}], quizzes: several(MAX_BATCH_ROWS, () => ({})) })],
])('a push that %s is too large', async (_fault, json) => {
  expect(await post('/sync', gzipSync(json))).toMatchObject({ status: 413, code: 'tooLarge' });
});

test.each([
  ['is not gzip', pushOf({})],
  ['is cut short', gzipSync(pushOf({})).subarray(0, 20)],
  ['is not JSON', gzipSync('<html>')],
  ['names a table that does not sync', gzipSync(pushOf({ accounts: [] }))],
  ['sets a prototype', gzipSync('{"__proto__":{"pro":true}}')],
])('a push that %s is invalid', async (_fault, body) => {
  expect(await post('/sync', body)).toMatchObject({ status: 400, code: 'invalidRequest' });
});

test('brackets inside text are not nesting', async () => {
  const question = aQuestion(teacher.user, { stem: `\\" ${'[{'.repeat(100)}` });

  expect(await teacher.pushOne('questions', question)).toEqual({ outcome: 'saved' });
});

test('a form is held to a smaller limit than a push', async () => {
  const signingUp = apiOf(server).call(authEndpoints.signUp, aSignUp({ name: 'x'.repeat(20_000) }));

  await expect(signingUp).rejects.toMatchObject({ problem: 'tooLarge' });
});
