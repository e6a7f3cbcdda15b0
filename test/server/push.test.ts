import { DAY } from '@clicker/core/durations';
import { IDK } from '@clicker/core/rows/sheet';
import { afterAll, describe, expect, test } from 'vitest';
import {
  aClass,
  anAskedQuestion,
  anEnrollment,
  aQuestion,
  aQuiz,
  aSession,
  aSheet,
  edited,
} from '../support/rows';
import { startServer } from '../support/server';
import { signUpTeacher } from '../support/server-client';

const server = await startServer();
afterAll(server.stop);

const SAVED = { outcome: 'saved' };
const INVALID = { outcome: 'refused', reason: 'invalid' };

const { user, push, pushOne, rows } = await signUpTeacher(server);
const schoolClass = aClass(user);
const pupil = anEnrollment(schoolClass);
await push({ classes: [schoolClass], enrollments: [pupil] });

async function storedSession(changes = {}) {
  const session = aSession(schoolClass, changes);
  await pushOne('sessions', session);
  return session;
}

describe('validation', () => {
  test.each([
    ['one option', 'questions', aQuestion(user, { options: ['a'], correctIndex: 0 })],
    ['five options', 'questions', aQuestion(user, { options: ['a', 'b', 'c', 'd', 'e'] })],
    ['a key past the options', 'questions', aQuestion(user, { correctIndex: 3 })],
    ['a blank stem', 'questions', aQuestion(user, { stem: ' ' })],
    ['a stem of 1,001 characters', 'questions', aQuestion(user, { stem: 'x'.repeat(1001) })],
    ['a NUL', 'questions', aQuestion(user, { options: ['a', 'b\0'] })],
    ['half an emoji', 'questions', aQuestion(user, { stem: '🙂'.slice(0, 1) })],
    ['grade 11', 'classes', aClass(user, { grade: 11 })],
    ['a malformed clicker id', 'enrollments', anEnrollment(schoolClass, { clickerId: 'xyz' })],
    ['an id that is no UUID', 'quizzes', aQuiz(user, { id: 'first' })],
    ['a time that no date can hold', 'quizzes', aQuiz(user, { updatedAt: 1e20 })],
    ['null in place of a row', 'quizzes', null],
  ])('refuses %s', async (_fault, table, row) => {
    expect(await pushOne(table, row)).toMatchObject(INVALID);
  });

  test('accepts a stem of 1,000 characters', async () => {
    expect(await pushOne('questions', aQuestion(user, { stem: 'क'.repeat(1000) }))).toEqual(SAVED);
  });

  test('refuses the second of two rows with one id', async () => {
    const quiz = aQuiz(user);

    expect(await push({ quizzes: [quiz, quiz] })).toMatchObject({ quizzes: [SAVED, INVALID] });
  });
});

describe('a sheet', () => {
  test('is marked by the key, whatever it claims', async () => {
    const honest = aSheet(await storedSession(), pupil, 0);
    const answers = honest.answers.map((answer) => ({ ...answer, correct: true }));

    await pushOne('sheets', { ...honest, answers });

    expect(await rows('sheets')).toContainEqual(honest);
  });

  test('needs the id that its session and pupil give it', async () => {
    const sheet = { ...aSheet(await storedSession(), pupil), id: crypto.randomUUID() };

    expect(await pushOne('sheets', sheet)).toMatchObject(INVALID);
  });

  test('cannot answer a question that was not asked', async () => {
    const sheet = aSheet({ ...(await storedSession()), questions: [anAskedQuestion()] }, pupil);

    expect(await pushOne('sheets', sheet)).toMatchObject(INVALID);
  });

  test('cannot choose an option that the question lacks', async () => {
    const sheet = aSheet(await storedSession(), pupil, 3);

    expect(await pushOne('sheets', sheet)).toMatchObject(INVALID);
  });

  test('cannot say IDK when that was off', async () => {
    const sheet = aSheet(await storedSession({ showIdk: false }), pupil, IDK);

    expect(await pushOne('sheets', sheet)).toMatchObject(INVALID);
  });

  test('can say IDK when that was on', async () => {
    const sheet = aSheet(await storedSession({ showIdk: true }), pupil, IDK);

    expect(await pushOne('sheets', sheet)).toEqual(SAVED);
  });

  test('has to wait for its session', async () => {
    const sheet = aSheet(aSession(schoolClass), pupil);

    expect(await pushOne('sheets', sheet)).toMatchObject({ reason: 'parentMissing' });
  });

  test('is accepted after its pupil was removed from the roster', async () => {
    const removed = anEnrollment(schoolClass, { deletedAt: server.clock.now() });
    await pushOne('enrollments', removed);

    expect(await pushOne('sheets', aSheet(await storedSession(), removed))).toEqual(SAVED);
  });
});

test("a session's questions cannot be changed afterwards", async () => {
  const session = await storedSession();

  await pushOne('sessions', edited(session, { title: 'Renamed', questions: [anAskedQuestion()] }));

  expect(await rows('sessions')).toContainEqual(edited(session, { title: 'Renamed' }));
});

test('of two edits with one stamp, the first to arrive stands', async () => {
  const quiz = aQuiz(user);
  await pushOne('quizzes', quiz);

  const result = await pushOne('quizzes', { ...quiz, title: 'Second' });

  expect(result).toEqual({ outcome: 'stale', serverRow: quiz });
});

test('a stamp far in the future does not lock a row', async () => {
  const quiz = aQuiz(user, { updatedAt: server.clock.now() + 365 * DAY });
  await pushOne('quizzes', quiz);

  const result = await pushOne('quizzes', { ...quiz, updatedAt: server.clock.now() + 1 });

  expect(result).toEqual(SAVED);
});

test('a field that an older app does not know survives its edit', async () => {
  const question = aQuestion(user, { topicId: 'multiplication' });
  await pushOne('questions', question);
  const { topicId, ...knownFields } = question;

  await pushOne('questions', edited(knownFields, { stem: 'What is 8 × 7?' }));

  expect(await rows('questions')).toContainEqual(edited(question, { stem: 'What is 8 × 7?' }));
});
