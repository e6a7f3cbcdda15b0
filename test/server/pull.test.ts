import { countRows, PROTOCOL_HEADER, PROTOCOL_VERSION } from '@clicker/core/sync/protocol';
import { takeVersions } from '@clicker/server/sync/scopes';
import { writeRows } from '@clicker/server/sync/write-rows';
import { users } from '@clicker/server/tables/users';
import { afterAll, expect, test } from 'vitest';
import { aLesson, aQuiz, edited, several } from '../support/rows';
import { startServer } from '../support/server';
import { signUpTeacher } from '../support/server-client';

const server = await startServer();
afterAll(server.stop);

async function pullPages(teacher, query) {
  const pages = [await teacher.pull(query)];
  while (pages.at(-1).hasMore) {
    pages.push(await teacher.pull({ ...query, since: pages.at(-1).cursor }));
  }
  return pages;
}

function idsIn(pages) {
  return pages.flatMap((page) => Object.values(page.rows).flat()).map((row) => row.id);
}

function fetchChanges(teacher, { since = '', protocolVersion = PROTOCOL_VERSION } = {}) {
  return fetch(`${server.url}/changes?since=${since}`, {
    headers: { authorization: `Bearer ${teacher.accessToken}`, [PROTOCOL_HEADER]: protocolVersion },
  });
}

test('pages hold each row once', async () => {
  const teacher = await signUpTeacher(server);
  await teacher.push(aLesson(teacher.user));

  const pages = await pullPages(teacher, { limit: 4 });

  expect(pages.map((page) => countRows(page.rows))).toEqual([4, 4, 4, 1]);
  expect(idsIn(pages).sort()).toEqual(idsIn([await teacher.pull()]).sort());
});

test('a page lists rows in the order that they were written', async () => {
  const teacher = await signUpTeacher(server);
  const quizzes = several(20, () => aQuiz(teacher.user));
  await teacher.push({ quizzes });
  // Once it knows the table to be small, PostgreSQL stops reading it in the order of its index.
  await server.db.execute('ANALYZE quizzes');

  const page = await teacher.pull();

  expect(page.rows.quizzes).toEqual(quizzes);
});

test("a row is found beyond a long run of other people's writes", async () => {
  const teacher = await signUpTeacher(server);
  const { cursor } = await teacher.pull();
  const { schoolId } = teacher.user;
  await server.db.transaction((transaction) => takeVersions(transaction, schoolId, 50_000));
  const quiz = aQuiz(teacher.user);
  await teacher.pushOne('quizzes', quiz);

  expect(idsIn(await pullPages(teacher, { since: cursor }))).toEqual([quiz.id]);
});

test('a reader misses nothing while eight writers commit', async () => {
  const teacher = await signUpTeacher(server);
  const pages = [await teacher.pull()];
  const catchUp = async () =>
    pages.push(...(await pullPages(teacher, { since: pages.at(-1).cursor })));
  async function write() {
    for (const size of [1, 30, 2, 15, 2]) {
      await teacher.push({ quizzes: several(size, () => aQuiz(teacher.user)) });
    }
  }

  let isWriting = true;
  const writing = Promise.all(several(8, write)).finally(() => (isWriting = false));
  while (isWriting) await catchUp();
  await writing;
  await catchUp();

  expect(new Set(idsIn(pages.slice(1))).size).toBe(8 * 50);
});

test("the server's own change reaches the phone that last wrote the row", async () => {
  const teacher = await signUpTeacher(server);
  const writerId = crypto.randomUUID();
  const user = edited(teacher.user, { showIdk: true });
  await teacher.push({ users: [user] }, writerId);
  const { cursor } = await teacher.pull();

  const upgraded = { ...user, pro: true };
  await server.db.transaction((transaction) =>
    writeRows(transaction, users, user.schoolId, [upgraded]),
  );

  expect((await teacher.pull({ since: cursor, writerId })).rows).toEqual({ users: [upgraded] });
});

test('a cursor that cannot be read restarts the pull', async () => {
  const teacher = await signUpTeacher(server);

  const page = await teacher.pull({ since: 'yesterday' });

  expect(page).toMatchObject({ restarted: true, rows: { users: [teacher.user] } });
});

test('updating the app restarts the pull', async () => {
  const teacher = await signUpTeacher(server);
  const { cursor: since } = await teacher.pull();

  const response = await fetchChanges(teacher, { since, protocolVersion: PROTOCOL_VERSION + 1 });

  expect(await response.json()).toMatchObject({ restarted: true, rows: { users: [teacher.user] } });
});

test("a row carries none of the server's private fields", async () => {
  const teacher = await signUpTeacher(server);

  const page = await (await fetchChanges(teacher)).json();

  expect(page.rows.users).toEqual([teacher.user]);
});

test('a page is gzipped', async () => {
  const teacher = await signUpTeacher(server);
  await teacher.push(aLesson(teacher.user));

  const response = await fetchChanges(teacher);

  expect(response.headers.get('content-encoding')).toBe('gzip');
});
