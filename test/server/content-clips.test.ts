import { randomBytes } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { drawQuestions } from '@clicker/content/bank';
import { contentEndpoints } from '@clicker/core/api/content';
import { seededRandom } from '@clicker/core/random';
import { afterAll, describe, expect, test } from 'vitest';
import { inProcess } from '../support/content-in-process';
import { contentTeamOf, downloadPages } from '../support/content-team';
import { startServer } from '../support/server';
import { signUpTeacher } from '../support/server-client';
import { csv } from '../support/spreadsheets';

const server = await startServer();
const teacher = await signUpTeacher(server);
const { run, runOn } = contentTeamOf(server, inProcess);
afterAll(server.stop);

const MP4 = Buffer.concat([Buffer.from('\0\0\0\x10ftypisom\0\0\0\0'), randomBytes(4000)]);

async function clipsOn(topicId) {
  return (await teacher.call(contentEndpoints.clips, { topicIds: [topicId] })).clips;
}

async function attachTo(topicId) {
  await runOn(MP4, 'attach-clip', '--topic', topicId);
  return (await clipsOn(topicId))[0];
}

describe('a clip', async () => {
  const { id } = await attachTo('maths-1-sorting');
  const get = (headers) => fetch(`${server.url}/clips/${id}`, { headers });

  test('is served whole as a video', async () => {
    const response = await get();

    expect(response.headers.get('content-type')).toBe('video/mp4');
    expect(Buffer.from(await response.arrayBuffer())).toEqual(MP4);
  });

  test('is served by range', async () => {
    const response = await get({ range: 'bytes=100-2099' });

    expect(response.status).toBe(206);
    expect(response.headers.get('content-range')).toBe(`bytes 100-2099/${MP4.length}`);
    expect(Buffer.from(await response.arrayBuffer())).toEqual(MP4.subarray(100, 2100));
  });

  test('has no range past its end', async () => {
    const response = await get({ range: 'bytes=9000-' });

    expect(response.status).toBe(416);
    expect(await response.json()).toMatchObject({ code: 'invalidRequest' });
  });
});

test('a second clip takes the place of the first', async () => {
  const first = await attachTo('maths-1-position');

  const second = await attachTo('maths-1-position');

  expect(await clipsOn('maths-1-position')).toEqual([second]);
  expect(await readdir(server.filesFolder)).not.toContain(first.id);
});

test("a built-in question's clip is listed under its topic", async () => {
  const wanted = { topicIds: ['maths-1-equal-groups'], language: 'en', difficulty: null, count: 1 };
  const [{ bankId, topicId }] = drawQuestions(wanted, [], seededRandom('clip'));

  await runOn(MP4, 'attach-clip', '--question', bankId);

  expect(await clipsOn(topicId)).toMatchObject([{ topicId, bankId }]);
});

test("a withdrawn question's clip goes with it", async () => {
  await runOn(csv('Topic,Question,A,B,Answer', 'maths-2-addition,20 + 30,50,60,A'), 'import');
  const [[{ bankId }]] = await downloadPages(teacher, ['maths-2-addition']);
  await runOn(MP4, 'attach-clip', '--question', bankId);
  const [{ id }] = await clipsOn('maths-2-addition');

  await run('withdraw', bankId);

  expect((await fetch(`${server.url}/clips/${id}`)).status).toBe(404);
});

test.each([
  ['not an MP4', () => Buffer.from('\0\0\0\x10ftypheic\0\0\0\0'), '--topic'],
  ['over 100 MB', () => Buffer.concat([MP4], 100_000_001), '--topic'],
  ['No topic has the id', () => MP4, '--topic'],
  ['No question has the id', () => MP4, '--question'],
])('a refusal says "%s"', async (cause, make, option) => {
  const result = await runOn(make(), 'attach-clip', option, 'unknown');

  expect(result).toEqual({ code: 1, stdout: '', stderr: expect.stringContaining(cause) });
});
