import { afterAll, expect, test } from 'vitest';
import { backUp } from '../support/backup';
import { syncedPhoneOf, syncInTurn, teacherWithTwoDevices } from '../support/phone';
import { aLesson, aQuiz } from '../support/rows';
import { openClass } from '../support/school';
import { startServer } from '../support/server';
import { signUpStudent, signUpTeacher } from '../support/server-client';

const server = await startServer();
afterAll(server.stop);

const SETTLED = { phase: 'idle', waitingRows: 0, refusedRows: 0 };

test('a phone gives back what the server lost', async () => {
  const { user, phone, tablet } = await teacherWithTwoDevices(server);
  const restore = await backUp(server);
  await phone.save(aLesson(user));
  await phone.sync();

  await restore();
  await syncInTurn(tablet, phone, tablet);

  expect(await tablet.rows('sheets')).toHaveLength(3);
  expect(phone.status()).toMatchObject(SETTLED);
});

test('an older copy given back later does not replace a newer one', async () => {
  const { teacher, user, phone, tablet } = await teacherWithTwoDevices(server);
  const restore = await backUp(server);
  const quiz = aQuiz(user, { title: 'Older' });
  await phone.save({ quizzes: [quiz] });
  await syncInTurn(phone, tablet);
  await phone.save({ quizzes: [{ ...quiz, title: 'Newer' }] });
  await phone.sync();

  await restore();
  await syncInTurn(phone, tablet);

  expect(await teacher.rows('quizzes')).toMatchObject([{ title: 'Newer' }]);
});

test('a restore between the push and the pull loses nothing', async () => {
  const { teacher, user, phone } = await teacherWithTwoDevices(server);
  phone.network.beforeNextReply('/sync', await backUp(server));
  await phone.save(aLesson(user));

  await syncInTurn(phone, phone);

  expect(await teacher.rows('sheets')).toHaveLength(3);
});

test("a student's lost sheet returns once the teacher has synced", async () => {
  const { teacher, join, teach } = await openClass(server);
  const { student, entry } = await join();
  const teachersPhone = await syncedPhoneOf(server, teacher);
  const studentsPhone = await syncedPhoneOf(server, student);
  const restore = await backUp(server);
  const { sheets } = await teach(entry);
  await syncInTurn(teachersPhone, studentsPhone);

  await restore();
  await syncInTurn(studentsPhone, teachersPhone, studentsPhone);

  expect(await studentsPhone.rows('sheets')).toEqual(sheets);
});

test("a student's own edit is given back", async () => {
  const student = await signUpStudent(server);
  const phone = await syncedPhoneOf(server, student);
  const restore = await backUp(server);
  await phone.save({ users: [{ ...student.user, grade: 7 }] });
  await phone.sync();

  await restore();
  await phone.sync();

  expect(await student.rows('users')).toMatchObject([{ grade: 7 }]);
});

test("a student is not shown the teacher's lost rows as refused", async () => {
  const teacher = await signUpTeacher(server);
  const student = await signUpStudent(server);
  const phone = await syncedPhoneOf(server, student);
  const restore = await backUp(server);
  const { join, teach } = await openClass(server, teacher);
  await teach((await join(student)).entry);
  await phone.sync();

  await restore();
  await phone.sync();

  expect(phone.status()).toMatchObject(SETTLED);
});

test('a pupil whose account is newer than the backup gets their sheets back with a slip', async () => {
  const { teacher, join, teach, slipFor } = await openClass(server);
  const teachersPhone = await syncedPhoneOf(server, teacher);
  const restore = await backUp(server);
  const { entry } = await join();
  const { sheets } = await teach(entry);
  await teachersPhone.sync();

  await restore();
  await teachersPhone.sync();
  const student = await signUpStudent(server, await slipFor(entry));

  expect(await student.rows('sheets')).toEqual(sheets);
});

test('a phone whose account is newer than the backup keeps its work', async () => {
  const restore = await backUp(server);
  const { user, phone } = await teacherWithTwoDevices(server);
  await phone.save(aLesson(user));
  await phone.sync();

  await restore();
  await phone.sync();

  expect(phone.status().phase).toBe('signInNeeded');
  expect(await phone.rows('sheets')).toHaveLength(3);
});

test('a phone whose sign-in is newer than the backup gives its work back at the next', async () => {
  const teacher = await signUpTeacher(server);
  const restore = await backUp(server);
  const phone = await syncedPhoneOf(server, teacher);
  await phone.save(aLesson(teacher.user));
  await phone.sync();
  await restore();
  await phone.sync();
  expect(phone.status().phase).toBe('signInNeeded');

  await phone.signIn();
  await phone.sync();

  expect(await teacher.rows('sheets')).toHaveLength(3);
});
