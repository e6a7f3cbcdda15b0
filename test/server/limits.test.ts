import { gzipSync } from 'node:zlib';
import { MAX_BATCH_ROWS, MAX_PUSH_BYTES } from '@clicker/core/sync/limits';
import { PROTOCOL_HEADER, PROTOCOL_VERSION } from '@clicker/core/sync/protocol';
import { afterAll, expect, test } from 'vitest';
import { aQuestion, aSignUp, several } from '../support/rows';
import { startServer } from '../support/server';
import { apiOf, signUpTeacher } from '../support/server-client';

const server = await startServer();
afterAll(server.stop);

const teacher = await signUpTeacher(server);

async function pushGzipped(body) {
  const response = await fetch(`${server.url}/sync`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${teacher.accessToken}`,
      [PROTOCOL_HEADER]: String(PROTOCOL_VERSION),
      'content-type': 'application/json',
      'content-encoding': 'gzip',
    },
    body,
  });
  return { status: response.status, ...(await response.json()) };
}

function pushOf(rows) {
  return JSON.stringify({ writerId: crypto.randomUUID(), rows });
}

test.each([
  ['inflates past the limit', ' '.repeat(10 * MAX_PUSH_BYTES)],
  ['nests deeply', '['.repeat(100_000) + ']'.repeat(100_000)],
  ['holds a million values', pushOf({ questions: [{ options: several(1_000_000, () => 0) }] })],
  ['holds too many rows', pushOf({ classes: [{}], quizzes: several(MAX_BATCH_ROWS, () => ({})) })],
])('a push that %s is too large', async (_fault, json) => {
  expect(await pushGzipped(gzipSync(json))).toMatchObject({ status: 413, code: 'tooLarge' });
});

test.each([
  ['is not gzip', pushOf({})],
  ['is cut short', gzipSync(pushOf({})).subarray(0, 20)],
  ['is not JSON', gzipSync('<html>')],
  ['names a table that does not sync', gzipSync(pushOf({ accounts: [] }))],
  ['sets a prototype', gzipSync('{"__proto__":{"pro":true}}')],
])('a push that %s is invalid', async (_fault, body) => {
  expect(await pushGzipped(body)).toMatchObject({ status: 400, code: 'invalidRequest' });
});

test('brackets inside text are not nesting', async () => {
  const question = aQuestion(teacher.user, { stem: `\\" ${'[{'.repeat(100)}` });

  expect(await teacher.pushOne('questions', question)).toEqual({ outcome: 'saved' });
});

test('a form is held to a smaller limit than a push', async () => {
  const signingUp = apiOf(server).signUp(aSignUp({ name: 'x'.repeat(20_000) }));

  await expect(signingUp).rejects.toMatchObject({ problem: 'tooLarge' });
});
