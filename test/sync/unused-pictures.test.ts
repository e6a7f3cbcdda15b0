import { DAY } from '@clicker/core/durations';
import { quizDrafts } from '@clicker/phone/src/store/draft-tables';
import { livePlans, unfinishedQuizzes } from '@clicker/phone/src/store/live-tables';
import { readPicture, savePicture } from '@clicker/phone/src/store/pictures';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { syncedPhoneOf } from '../support/phone';
import { aJpeg, aSessionShowing } from '../support/pictures';
import { aQuestion } from '../support/rows';
import { openClass } from '../support/school';
import { startServer } from '../support/server';

const server = await startServer();
afterAll(server.stop);

let phone, pictureId, question, session;

beforeEach(async () => {
  const { teacher, schoolClass } = await openClass(server);
  phone = await syncedPhoneOf(server, teacher);
  pictureId = await savePicture(phone.store, Buffer.from(aJpeg()).toString('base64'));
  question = aQuestion(teacher.user, { pictureId });
  session = aSessionShowing(schoolClass, pictureId);
});

/** No picture gets through, so one that was wrongly removed cannot come back from the server. */
async function syncRows() {
  phone.network.loseNextRequest('/pictures/look-up');
  await phone.syncer.syncWithPictures();
}

async function isKeptAfter(days) {
  await syncRows();
  phone.clock.moveBy(days * DAY);
  await syncRows();
  return (await phone.store.read((db) => readPicture(db, pictureId))) !== null;
}

const insert = (table, row) =>
  phone.store.write(async (db) => void (await db.insert(table).values(row)));

test('a picture that was picked lately is kept', async () => {
  expect(await isKeptAfter(6)).toBe(true);
});

test('a picture that nothing names goes after a week', async () => {
  expect(await isKeptAfter(7)).toBe(false);
});

test.each([
  ['deleted', { deletedAt: 1 }],
  ['left without it', { pictureId: null }],
])('a picture goes once its question is %s', async (_how, changes) => {
  await phone.save({ questions: [question] });

  await phone.save({ questions: [{ ...question, ...changes }] });

  expect(await isKeptAfter(7)).toBe(false);
});

test('a picture that is used within the week is kept beyond it', async () => {
  await syncRows();

  await phone.save({ questions: [question] });

  expect(await isKeptAfter(30)).toBe(true);
});

test.each([
  ['a session', () => phone.save({ sessions: [session] })],
  [
    'a draft',
    () =>
      insert(quizDrafts, { id: 'quiz', title: '', editedAt: 0, pictureIds: [pictureId], form: {} }),
  ],
  ['an opened live question', () => insert(livePlans, { plan: { session, upcoming: [] } })],
  [
    'an upcoming live question',
    () =>
      insert(livePlans, {
        plan: { session: { ...session, questions: [] }, upcoming: session.questions },
      }),
  ],
  [
    'an unfinished quiz',
    () =>
      insert(unfinishedQuizzes, {
        ...session,
        quizId: 'quiz',
        interruptedAt: 0,
        secondResponse: false,
        showIdk: true,
        askedBefore: 0,
        absentIds: [],
        spares: [],
      }),
  ],
])('the picture of %s is kept', async (_holder, use) => {
  await use();

  expect(await isKeptAfter(30)).toBe(true);
});
