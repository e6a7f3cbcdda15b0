import { TABLE_NAMES } from '@clicker/core/rows/tables';
import { afterAll, expect, test } from 'vitest';
import { syncInTurn, teacherWithTwoDevices } from '../support/phone';
import {
  aClass,
  aLesson,
  anEnrollment,
  aQuestion,
  aQuiz,
  aSession,
  several,
} from '../support/rows';
import { startServer } from '../support/server';

const server = await startServer();
afterAll(server.stop);

test('a first sync brings the teacher and the school', async () => {
  const { user, phone } = await teacherWithTwoDevices(server);

  expect(await phone.rows('users')).toEqual([user]);
  expect(await phone.rows('schools')).toMatchObject([{ id: user.schoolId }]);
});

test('a lesson reaches a second device whole', async () => {
  const { user, phone, tablet } = await teacherWithTwoDevices(server);
  await phone.save(aLesson(user));

  await syncInTurn(phone, tablet);

  expect(await tablet.rows('sheets')).toHaveLength(3);
  for (const table of TABLE_NAMES) {
    expect(new Set(await tablet.rows(table))).toEqual(new Set(await phone.rows(table)));
  }
});

test('text arrives exactly as it was typed', async () => {
  const { user, phone, tablet } = await teacherWithTwoDevices(server);
  const options = ['3 < 5', 'A & B', 'ಲಕ್ಷ್ಮಿ 🙂', '"\\frac{1}{2}"'];
  await phone.save({ questions: [aQuestion(user, { options })] });

  await syncInTurn(phone, tablet);

  expect(await tablet.rows('questions')).toMatchObject([{ options }]);
});

test('a deletion reaches a second device', async () => {
  const { user, phone, tablet } = await teacherWithTwoDevices(server);
  const quiz = aQuiz(user);
  await phone.save({ quizzes: [quiz] });
  await syncInTurn(phone, tablet);

  await phone.save({ quizzes: [{ ...quiz, deletedAt: 1000 }] });
  await syncInTurn(phone, tablet);

  expect(await tablet.rows('quizzes')).toMatchObject([{ deletedAt: 1000 }]);
});

test('a new class gets its code in the sync that uploads it', async () => {
  const { user, phone } = await teacherWithTwoDevices(server);
  await phone.save({ classes: [aClass(user)] });

  await phone.sync();

  expect(await phone.rows('classes')).toMatchObject([{ joinCode: expect.any(String) }]);
});

test('a phone does not download what it has just uploaded', async () => {
  const { user, phone } = await teacherWithTwoDevices(server);
  await phone.save(aLesson(user));
  let downloadedTables;
  phone.network.onNext('/changes', async (send) => {
    const page = await (await send()).json();
    downloadedTables = Object.keys(page.rows);
    return Response.json(page);
  });

  await phone.sync();

  // The class comes back because the server gave it a code.
  expect(downloadedTables).toEqual(['classes']);
});

test('a parent saved after several batches of children still uploads first', async () => {
  const { teacher, user, phone } = await teacherWithTwoDevices(server);
  const schoolClass = aClass(user);
  const enrollments = several(200, () => anEnrollment(schoolClass));
  await phone.save({ enrollments, classes: [schoolClass] });
  const refusedCounts = new Set();
  phone.syncer.status.subscribe((status) => refusedCounts.add(status.refusedRows));

  await phone.sync();

  expect(refusedCounts).toEqual(new Set([0]));
  expect(await teacher.rows('enrollments')).toHaveLength(200);
});

test('screens are told when rows arrive', async () => {
  const { user, phone, tablet } = await teacherWithTwoDevices(server);
  await phone.save({ quizzes: [aQuiz(user)] });
  tablet.onRowsChanged.mockClear();

  await syncInTurn(phone, tablet);

  expect(tablet.onRowsChanged).toHaveBeenCalledOnce();
});

test('screens are left alone when nothing has changed', async () => {
  const { phone } = await teacherWithTwoDevices(server);
  phone.onRowsChanged.mockClear();

  await phone.sync();

  expect(phone.onRowsChanged).not.toHaveBeenCalled();
});

test('more sessions than a batch holds all reach a second device', async () => {
  const { user, phone, tablet } = await teacherWithTwoDevices(server);
  const schoolClass = aClass(user);
  await phone.save({ classes: [schoolClass], sessions: several(60, () => aSession(schoolClass)) });

  await syncInTurn(phone, tablet);

  expect(await tablet.rows('sessions')).toHaveLength(60);
});
