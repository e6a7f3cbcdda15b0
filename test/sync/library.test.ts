import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { readQuizForm, saveDraft } from '../../phone/src/features/editor/drafts';
import { finishedQuizSchema } from '../../phone/src/features/editor/quiz-form';
import {
  createFolder,
  editFolder,
  readFolders,
  readLibrary,
  reorderFolders,
} from '../../phone/src/features/library/folders';
import { moveQuiz, saveQuiz } from '../../phone/src/features/library/quizzes';
import { syncInTurn, teacherWithTwoDevices } from '../support/phone';
import { aClass, aPlacement, aQuestion, aQuiz, aSession } from '../support/rows';
import { startServer } from '../support/server';
import { signUpTeacher } from '../support/server-client';

const server = await startServer();
afterAll(server.stop);

const exam = { durationMin: 40, marks: 20 };
const flashcard = { front: '7 × 8', back: '56' };

/** Both devices have an exam of two questions in "Term 1", and an empty "Term 2". */
async function aSharedLibrary() {
  const { user, phone, tablet } = await teacherWithTwoDevices(server);
  await createFolder(phone.store, 'Term 1');
  await createFolder(phone.store, 'Term 2');
  const [first, second] = await phone.store.read(readFolders);
  const questions = ['One', 'Two'].map((stem) => aQuestion(user, { stem, flashcard }));
  const quiz = { id: randomUUID(), title: 'Sums', language: 'kn', exam, questions };
  await saveQuiz(phone.store, { ...quiz, folderId: first.id });
  const draft = await phone.store.read((db) => readQuizForm(db, quiz.id));
  await syncInTurn(phone, tablet);

  async function saveDraftOnPhone() {
    const edited = finishedQuizSchema.parse({ ...draft, title: 'Mine' });
    await saveDraft(phone.store, { quiz: edited, copyTitle: 'Mine (copy)' });
    return (await phone.store.read(readLibrary)).folders[0].quizzes.map(({ title }) => title);
  }

  return { phone, tablet, quiz, first, second, saveDraftOnPhone };
}

test('an exam reaches a second device in its folder', async () => {
  const { tablet } = await aSharedLibrary();

  const { folders } = await tablet.store.read(readLibrary);

  expect(folders[0]).toMatchObject({ name: 'Term 1', quizzes: [{ language: 'kn', exam }] });
});

test("moving a quiz keeps another device's edit to it", async () => {
  const { phone, tablet, quiz, second } = await aSharedLibrary();
  await saveQuiz(tablet.store, { ...quiz, title: 'Edited' });

  await moveQuiz(phone.store, { quizId: quiz.id, folderId: second.id });
  await syncInTurn(phone, tablet);

  const { folders } = await tablet.store.read(readLibrary);
  expect(folders[1].quizzes).toMatchObject([{ title: 'Edited' }]);
});

test("reordering folders keeps another device's new name for one", async () => {
  const { phone, tablet, first, second } = await aSharedLibrary();
  await editFolder(tablet.store, { id: first.id, name: 'Renamed' });

  await reorderFolders(phone.store, [second, first]);
  await syncInTurn(phone, tablet);

  expect(await tablet.store.read(readFolders)).toMatchObject([
    { name: 'Term 2' },
    { name: 'Renamed' },
  ]);
});

test('a draft replaces a quiz that has only been uploaded since it was begun', async () => {
  const { saveDraftOnPhone } = await aSharedLibrary();

  expect(await saveDraftOnPhone()).toEqual(['Mine']);
});

test('a draft is saved beside a quiz that another device has changed', async () => {
  const { phone, tablet, quiz, saveDraftOnPhone } = await aSharedLibrary();
  await saveQuiz(tablet.store, { ...quiz, title: 'Theirs' });
  await syncInTurn(tablet, phone);

  expect((await saveDraftOnPhone()).sort()).toEqual(['Mine (copy)', 'Theirs']);
});

test("a question's details reach a second device", async () => {
  const { user, phone, tablet } = await teacherWithTwoDevices(server);
  const details = { chapterName: 'Fractions', topicName: 'Halves', youtubeId: 'abcdefghijk' };
  await phone.save({ questions: [aQuestion(user, details)] });

  await syncInTurn(phone, tablet);

  expect(await tablet.rows('questions')).toMatchObject([details]);
});

test('a placement uploads without its folder', async () => {
  const { teacher, user, phone } = await teacherWithTwoDevices(server);
  await phone.save({ placements: [{ ...aPlacement(user), folderId: randomUUID() }] });

  await phone.sync();

  expect(await teacher.rows('placements')).toHaveLength(1);
});

test("nobody can place another teacher's quiz", async () => {
  const [owner, other] = [await signUpTeacher(server), await signUpTeacher(server)];
  const quiz = aQuiz(owner.user);
  await owner.pushOne('quizzes', quiz);

  const result = await other.pushOne('placements', { ...aPlacement(other.user), id: quiz.id });

  expect(result).toMatchObject({ reason: 'forbidden' });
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
