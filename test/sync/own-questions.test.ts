import { builtInTopic } from '@clicker/content/topics/index';
import { writtenQuestionsOf } from '@clicker/content/topics/topic';
import { planFrom } from '@clicker/phone/src/features/assign/plan';
import { afterAll, expect, test } from 'vitest';
import { syncedPhoneOf } from '../support/phone';
import { aClass, anEnrollment, aQuestion, aQuiz, aSession, aSheet } from '../support/rows';
import { startServer } from '../support/server';
import { signUpTeacher } from '../support/server-client';

const server = await startServer();
afterAll(server.stop);

const ORDER = {
  chapter: { name: 'Our town', topics: [{ id: 'rivers', name: 'Rivers' }] },
  topicId: null,
  difficulty: null,
  count: 10,
  language: 'en',
  personalised: true,
  withOwn: true,
};

/** The teacher has filed "First" and "Second" under a topic that the bank does not have. */
async function planHomework(moreRows = () => ({}), order = ORDER) {
  const teacher = await signUpTeacher(server);
  const { user } = teacher;
  const taught = aClass(user);
  const pupil = anEnrollment(taught);
  const filed = (stem) => aQuestion(user, { stem, topicId: 'rivers', language: 'en' });
  const [first, second] = [filed('First'), filed('Second')];
  await teacher.push({ classes: [taught], enrollments: [pupil], questions: [first, second] });
  await teacher.push(moreRows({ user, taught, pupil, first, filed }));

  const { store } = await syncedPhoneOf(server, teacher);
  const { sets } = await planFrom(store, { classId: taught.id, order });
  return sets[0].questions.map(({ stem }) => stem).sort();
}

test("homework by chapter draws on the teacher's own questions", async () => {
  expect(await planHomework()).toEqual(['First', 'Second']);
});

test('the teacher can leave their own questions out', async () => {
  expect(await planHomework(undefined, { ...ORDER, withOwn: false })).toEqual([]);
});

test("an exam's question stays secret", async () => {
  const stems = await planHomework(({ user, first }) => ({
    quizzes: [aQuiz(user, { questionIds: [first.id], exam: { durationMin: 40, marks: 25 } })],
  }));

  expect(stems).toEqual(['Second']);
});

test('a question from a duplicated quiz is set once', async () => {
  const stems = await planHomework(({ filed }) => ({ questions: [filed('First')] }));

  expect(stems).toEqual(['First', 'Second']);
});

test('a question whose copies disagree on the key is left out', async () => {
  const stems = await planHomework(({ filed }) => ({
    questions: [{ ...filed('First'), correctIndex: 0 }],
  }));

  expect(stems).toEqual(['Second']);
});

test("the teacher's version of a question takes the place of the bank's", async () => {
  const topic = builtInTopic('english-6-parts-of-speech');
  const { stem, options } = writtenQuestionsOf(topic)[0];

  const stems = await planHomework(
    ({ filed }) => ({ questions: [{ ...filed(stem), options, topicId: topic.id }] }),
    { ...ORDER, count: 50, chapter: { name: 'Words', topics: [{ id: topic.id, name: 'Words' }] } },
  );

  expect(stems.filter((each) => each === stem)).toHaveLength(1);
});

test('a question that the pupil has just got right, in any quiz, is left out', async () => {
  const stems = await planHomework(({ taught, pupil, first, filed }) => {
    const session = aSession(taught, { quizId: taught.id, questions: [filed('First')] });
    const sheet = aSheet(session, pupil, first.correctIndex);
    sheet.submittedAt = sheet.answers[0].answeredAt = Date.now();
    return { sessions: [session], sheets: [sheet] };
  });

  expect(stems).toEqual(['Second']);
});
