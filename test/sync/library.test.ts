import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { syncInTurn, teacherWithTwoDevices } from '../support/phone';
import { aClass, aFolder, aQuestion, aQuiz, aSession } from '../support/rows';
import { startServer } from '../support/server';

const server = await startServer();
afterAll(server.stop);

const exam = { durationMin: 40, marks: 20 };

test('an exam reaches a second device in its folder', async () => {
  const { user, phone, tablet } = await teacherWithTwoDevices(server);
  const folder = aFolder(user, { name: 'Term 2', position: 3 });
  const details = { folderId: folder.id, language: 'kn', exam };
  await phone.save({ folders: [folder], quizzes: [aQuiz(user, details)] });

  await syncInTurn(phone, tablet);

  expect(await tablet.rows('folders')).toMatchObject([{ name: 'Term 2', position: 3 }]);
  expect(await tablet.rows('quizzes')).toMatchObject([details]);
});

test("a question's details reach a second device", async () => {
  const { user, phone, tablet } = await teacherWithTwoDevices(server);
  const details = { chapterName: 'Fractions', topicName: 'Halves', youtubeId: 'abcdefghijk' };
  await phone.save({ questions: [aQuestion(user, details)] });

  await syncInTurn(phone, tablet);

  expect(await tablet.rows('questions')).toMatchObject([details]);
});

test('a quiz uploads without its folder', async () => {
  const { teacher, user, phone } = await teacherWithTwoDevices(server);
  await phone.save({ quizzes: [aQuiz(user, { folderId: randomUUID() })] });

  await phone.sync();

  expect(await teacher.rows('quizzes')).toHaveLength(1);
});

test('a session keeps the total marks that it was first stored with', async () => {
  const { user, phone } = await teacherWithTwoDevices(server);
  const schoolClass = aClass(user);
  const session = aSession(schoolClass, { exam });
  await phone.save({ classes: [schoolClass], sessions: [session] });
  await phone.sync();

  await phone.save({ sessions: [{ ...session, exam: { ...exam, marks: 100 } }] });
  await phone.sync();

  expect(await phone.rows('sessions')).toMatchObject([{ exam }]);
});
