import { discardRefusal, readRefusals, retryRefusals } from '@clicker/phone/src/sync/refusals';
import { afterAll, expect, test } from 'vitest';
import { syncInTurn, teacherWithTwoDevices } from '../support/phone';
import { aClass, aLesson, anEnrollment, aQuiz } from '../support/rows';
import { startServer } from '../support/server';

const server = await startServer();
afterAll(server.stop);

async function discardFirstRefusal(phone) {
  const [refusal] = await phone.store.read(readRefusals);
  await discardRefusal(phone.store, refusal.entryId);
}

test.each([
  ['no title', { title: '' }, 'invalid'],
  ['another owner', { ownerId: crypto.randomUUID() }, 'forbidden'],
  ['more bytes than a push may hold', { title: 'x'.repeat(5_000_000) }, 'tooLarge'],
])('a row with %s is set aside while the rest upload', async (_fault, changes, reason) => {
  const { user, phone, tablet } = await teacherWithTwoDevices(server);
  const bad = aQuiz(user, changes);
  await phone.save({ quizzes: [aQuiz(user), bad, aQuiz(user)] });

  await syncInTurn(phone, tablet);

  expect(await tablet.rows('quizzes')).toHaveLength(2);
  expect(phone.status()).toMatchObject({ phase: 'idle', waitingRows: 0, refusedRows: 1 });
  expect(await phone.store.read(readRefusals)).toMatchObject([
    { table: 'quizzes', rowId: bad.id, reason, row: { id: bad.id } },
  ]);
});

test('a refused row is not sent again unasked', async () => {
  const { user, phone } = await teacherWithTwoDevices(server);
  await phone.save({ quizzes: [aQuiz(user, { title: '' })] });

  await syncInTurn(phone, phone);

  expect(phone.network.requestsTo('/sync')).toHaveLength(1);
});

test('correcting a refused class lets everything in it through', async () => {
  const { user, phone, tablet } = await teacherWithTwoDevices(server);
  const lesson = aLesson(user);
  await phone.save({ ...lesson, classes: [{ ...lesson.classes[0], name: '' }] });
  await phone.sync();
  expect(phone.status().refusedRows).toBe(8);

  await phone.save({ classes: lesson.classes });
  await syncInTurn(phone, tablet);

  expect(phone.status().refusedRows).toBe(0);
  expect(await tablet.rows('sheets')).toHaveLength(3);
});

test('a retry uploads a child whose parent has since arrived from elsewhere', async () => {
  const { teacher, user, phone } = await teacherWithTwoDevices(server);
  const schoolClass = aClass(user);
  await phone.save({ enrollments: [anEnrollment(schoolClass)] });
  await phone.sync();
  expect(await phone.store.read(readRefusals)).toMatchObject([{ reason: 'parentMissing' }]);
  await teacher.pushOne('classes', schoolClass);

  await retryRefusals(phone.store);
  await phone.sync();

  expect(await teacher.rows('enrollments')).toHaveLength(1);
});

test('a row uploads in the same sync that brings its missing parent', async () => {
  const { teacher, user, phone } = await teacherWithTwoDevices(server);
  const schoolClass = aClass(user);
  await phone.save({ enrollments: [anEnrollment(schoolClass)] });
  await phone.sync();
  await teacher.pushOne('classes', schoolClass);

  await phone.sync();

  expect(await teacher.rows('enrollments')).toHaveLength(1);
});

test('discarding a row that the server never had removes it', async () => {
  const { user, phone } = await teacherWithTwoDevices(server);
  await phone.save({ quizzes: [aQuiz(user, { title: '' })] });
  await phone.sync();

  await discardFirstRefusal(phone);

  expect(await phone.rows('quizzes')).toEqual([]);
});

test("discarding an edit brings back the server's copy with no network", async () => {
  const { teacher, user, phone } = await teacherWithTwoDevices(server);
  const quiz = aQuiz(user);
  await teacher.pushOne('quizzes', quiz);
  await phone.sync();
  await phone.save({ quizzes: [{ ...quiz, title: '' }] });
  await phone.sync();
  phone.network.disconnect();

  await discardFirstRefusal(phone);

  expect(await phone.rows('quizzes')).toEqual([quiz]);
});

test('discarding an edit brings in what changed while it was set aside', async () => {
  const { user, phone, tablet } = await teacherWithTwoDevices(server);
  const quiz = aQuiz(user);
  await phone.save({ quizzes: [{ ...quiz, title: '' }] });
  await tablet.save({ quizzes: [{ ...quiz, title: 'From the tablet' }] });
  await syncInTurn(phone, tablet, phone);

  await discardFirstRefusal(phone);

  expect(await phone.rows('quizzes')).toMatchObject([{ title: 'From the tablet' }]);
});

test("discarding an edit too large to send brings back the server's copy at the next sync", async () => {
  const { teacher, user, phone } = await teacherWithTwoDevices(server);
  const quiz = aQuiz(user);
  await teacher.pushOne('quizzes', quiz);
  await phone.sync();
  await phone.save({ quizzes: [{ ...quiz, title: 'x'.repeat(5_000_000) }] });
  await phone.sync();

  await discardFirstRefusal(phone);
  await phone.sync();

  expect(await phone.rows('quizzes')).toEqual([quiz]);
});
