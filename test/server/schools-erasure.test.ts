import { readRow } from '@clicker/server/sync/read-rows';
import { rulesByTable } from '@clicker/server/sync/rules-by-table';
import { afterAll, describe, expect, test } from 'vitest';
import { aFolder, aPlacement, aSignUp } from '../support/rows';
import { erase, openClass } from '../support/school';
import { startServer } from '../support/server';
import { signUp, signUpColleague, signUpParent, signUpStudent } from '../support/server-client';

const server = await startServer();
afterAll(server.stop);

function stored(table, { id }) {
  return readRow(server.db, rulesByTable[table], id);
}

describe('erasing a teacher', async () => {
  const principal = await signUp(server, aSignUp({ role: 'principal' }));
  const { teacher, lesson } = await openClass(server, await signUpColleague(server, principal));
  const folder = aFolder(teacher.user);
  await teacher.pushOne('folders', folder);
  const placement = aPlacement(teacher.user);
  await teacher.pushOne('placements', placement);
  await erase(teacher);

  test('removes their folders', async () => {
    expect(await stored('folders', folder)).toBeUndefined();
  });

  test('removes their placements', async () => {
    expect(await stored('placements', placement)).toBeUndefined();
  });

  test.each(['kits', 'questions', 'quizzes'])('removes their %s', async (table) => {
    expect(await stored(table, lesson[table][0])).toBeUndefined();
  });

  test.each(['classes', 'enrollments', 'sessions', 'sheets'])(
    'leaves the school its %s',
    async (table) => {
      expect(await stored(table, lesson[table][0])).toEqual(lesson[table][0]);
    },
  );

  test('sends the principal a tombstone with no name', async () => {
    const tombstone = await principal.row('users', teacher.user.id);

    expect(tombstone).toMatchObject({ name: '–', deletedAt: expect.any(Number) });
  });
});

describe('erasing a student', async () => {
  const oldSchool = await openClass(server);
  const newSchool = await openClass(server);
  const { student, entry: oldEntry } = await oldSchool.join();
  const { entry: newEntry } = await newSchool.join(student);
  const { sheets } = await newSchool.teach(newEntry);
  const [link] = await (await signUpParent(server, student)).rows('parentLinks');
  await erase(student);

  test.each([
    ['old', oldSchool, oldEntry],
    ['new', newSchool, newEntry],
  ])('unties their entry in the %s school', async (_which, { teacher }, entry) => {
    expect(await teacher.row('enrollments', entry.id)).toEqual({ ...entry, studentId: null });
  });

  test('leaves the class its sheets', async () => {
    expect(await newSchool.teacher.rows('sheets')).toContainEqual(sheets[0]);
  });

  test('removes their details', async () => {
    expect(await stored('users', student.user)).toMatchObject({
      name: '–',
      grade: null,
      board: null,
    });
  });

  test('removes their links', async () => {
    expect(await stored('parentLinks', link)).toBeUndefined();
  });
});

test('an erased parent is no longer sent to their child', async () => {
  const student = await signUpStudent(server);

  await erase(await signUpParent(server, student));

  expect((await student.pull()).rows).toEqual({ users: [student.user] });
});
