import { gunzipSync } from 'node:zlib';
import { countRows } from '@clicker/core/sync/protocol';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { syncInTurn, teacherWithTwoDevices } from '../support/phone';
import { aLesson, aQuiz, several } from '../support/rows';
import { startServer } from '../support/server';

const server = await startServer();
afterAll(server.stop);

function batchSizes(phone) {
  const sizes = phone.network.requestsTo('/sync').map(async (request) => {
    const { rows } = JSON.parse(gunzipSync(await request.arrayBuffer()).toString());
    return countRows(rows);
  });
  return Promise.all(sizes);
}

function pageSizes(phone) {
  const urls = phone.network.requestsTo('/changes').map((request) => new URL(request.url));
  return urls.map((url) => Number(url.searchParams.get('limit')));
}

/** One sync in which the reply from `path` starts to arrive, then stalls for ten seconds. */
async function syncStallingAt(phone, path) {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  onTestFinished(() => void vi.useRealTimers());
  phone.network.onNext(path, async () => {
    const pull = () => void vi.advanceTimersByTime(10_000);
    return new Response(new ReadableStream({ pull }, { highWaterMark: 0 }));
  });
  await phone.sync();
  vi.useRealTimers();
}

test('a reply that stalls halfway times out with the work kept', async () => {
  const { user, phone } = await teacherWithTwoDevices(server);
  await phone.save(aLesson(user));

  await syncStallingAt(phone, '/sync');

  expect(phone.status()).toMatchObject({ phase: 'offline', waitingAnswers: 6 });
});

test('the batch after a timeout is smaller', async () => {
  const { user, phone } = await teacherWithTwoDevices(server);
  await phone.save({ quizzes: several(40, () => aQuiz(user)) });

  await syncStallingAt(phone, '/sync');
  await phone.sync();

  expect((await batchSizes(phone)).slice(0, 2)).toEqual([40, 10]);
});

test('the page after a timeout is smaller', async () => {
  const { phone } = await teacherWithTwoDevices(server);

  await syncStallingAt(phone, '/changes');
  await phone.sync();

  expect(pageSizes(phone).slice(-2)).toEqual([50, 13]);
});

test('a batch that a proxy finds too large goes through in parts', async () => {
  const { teacher, user, phone } = await teacherWithTwoDevices(server);
  await phone.save({ quizzes: several(40, () => aQuiz(user)) });
  phone.network.onNext('/sync', async () => new Response('<h1>Too large</h1>', { status: 413 }));

  await phone.sync();

  expect((await batchSizes(phone)).slice(0, 2)).toEqual([40, 10]);
  expect(await teacher.rows('quizzes')).toHaveLength(40);
});

test('more rows than any batch holds all arrive', async () => {
  const { user, phone, tablet } = await teacherWithTwoDevices(server);
  await phone.save({ quizzes: several(1500, () => aQuiz(user)) });

  await syncInTurn(phone, tablet);

  expect(await tablet.rows('quizzes')).toHaveLength(1500);
});

test.each([200, 401, 511])(
  'a Wi-Fi login page with status %i counts as offline',
  async (status) => {
    const { user, phone } = await teacherWithTwoDevices(server);
    await phone.save(aLesson(user));
    phone.network.onNext('/sync', async () => new Response('<h1>Log in</h1>', { status }));

    await phone.sync();

    expect(phone.status()).toMatchObject({ phase: 'offline', waitingAnswers: 6 });
  },
);

test('a reply that does not answer for every row clears none', async () => {
  const { user, phone } = await teacherWithTwoDevices(server);
  await phone.save({ quizzes: several(2, () => aQuiz(user)) });
  const reply = { now: 0, results: { quizzes: [{ outcome: 'saved' }] } };
  phone.network.onNext('/sync', async () => Response.json(reply));

  await phone.sync();

  expect(phone.status()).toMatchObject({ phase: 'failed', waitingRows: 2 });
});

test('what a newer server adds to a page is ignored', async () => {
  const { teacher, user, phone } = await teacherWithTwoDevices(server);
  const quiz = aQuiz(user);
  await teacher.pushOne('quizzes', quiz);
  phone.network.onNext('/changes', async (send) => {
    const page = await (await send()).json();
    const rows = { quizzes: [{ ...quiz, newField: 1 }], newTable: [{ id: 1 }] };
    return Response.json({ ...page, rows });
  });

  await phone.sync();

  expect(await phone.rows('quizzes')).toEqual([quiz]);
});
