import { builtInTopic } from '@clicker/content/topics/index';
import { BUTTONS } from '@clicker/core/clickers/press';
import {
  aPhoneSignedIn,
  aTeacherWithAClass,
  clickerId,
  endSession,
  listening,
} from '../support/screens/teacher';
import { openTab, screen, spoken, tap, text, type, waitFor } from '../support/screens/user';
import { server } from '../support/screens/app-phone';
import { signUpColleague } from '../support/server-client';

async function openBank() {
  await openTab('Library');
  await tap('Question bank');
}

async function offlineInBank() {
  const teacher = await aTeacherWithAClass();
  teacher.phone.network.disconnect();
  await openBank();
  return teacher;
}

async function bankQuestionsOf({ phone, user }) {
  await text('Your quizzes');
  return (await phone.storedRows(user, 'questions')).filter(({ bankId }) => bankId !== null);
}

test("a board with no list of its own says that it uses NCERT's", async () => {
  await offlineInBank();

  expect(await text('NCERT-aligned')).toBeOnTheScreen();
});

test('a story chapter is labelled as language practice', async () => {
  await offlineInBank();

  await tap('English');

  expect(await screen.findAllByText(/Language practice/)).not.toEqual([]);
});

test('going back from a lesson and on again makes no second quiz', async () => {
  const { phone, user } = await aTeacherWithAClass({ questions: 1 });
  for (const step of [
    '6 A',
    'Start a quiz',
    /^Question bank/,
    'Mathematics',
    'Fractions',
    'Make quiz',
  ])
    await tap(step);
  await text('Seconds for each question');

  await tap('Back');
  await tap('Make quiz');

  await text('Seconds for each question');
  const quizzes = await phone.storedRows(user, 'quizzes');
  expect(quizzes.filter(({ title }) => title === 'Fractions')).toHaveLength(1);
});

describe('from a chapter, with no network', () => {
  async function inFractions() {
    const teacher = await offlineInBank();
    await tap('Mathematics');
    await tap('Fractions');
    await screen.findAllByText('Solution');
    return teacher;
  }

  test('a quiz is made at the difficulty and count chosen', async () => {
    const teacher = await inFractions();

    await tap('Hard', 'radio');
    await tap('More questions');
    await tap('Make quiz');

    expect((await bankQuestionsOf(teacher)).map(({ difficulty }) => difficulty)).toEqual(
      Array(15).fill('hard'),
    );
  });

  test('a quiz is made in Hindi', async () => {
    const teacher = await inFractions();

    await tap('हिन्दी', 'radio');
    await tap('Make quiz');

    expect(
      (await bankQuestionsOf(teacher)).filter(({ stem }) => /[\u0900-\u097F]/.test(stem)),
    ).toHaveLength(10);
  });

  test('formulas are drawn, not spelt out', async () => {
    await inFractions();

    await waitFor(() =>
      expect(screen.UNSAFE_root.findAll(({ props }) => props.xml)).not.toEqual([]),
    );

    expect(screen.queryByText(/\\frac/)).toBeNull();
  });

  test('a report reaches the server at the next sync', async () => {
    const teacher = await inFractions();
    for (let count = 10; count > 1; count--) await tap('Fewer questions');
    await waitFor(() => expect(screen.getAllByText('Solution').length).toBe(1));
    await tap('Solution');
    await tap('Report this question');
    await tap('It is unclear', 'radio');
    await tap('Send report');
    await text(/Thank you/);

    teacher.phone.network.connect();

    await waitFor(async () =>
      expect(await teacher.rows('questionReports')).toMatchObject([{ reason: 'unclear' }]),
    );
  });
});

test("an answer to a question from the bank is marked under that question's topic", async () => {
  const { phone, user } = await aTeacherWithAClass();
  for (const step of [
    '6 A',
    'Start a quiz',
    'Question bank',
    'Science',
    'Exploring Magnets',
    'Make quiz',
    'Start',
  ])
    await tap(step);
  await listening(phone, 'Question 1 of 10');
  const { questionIds } = (await phone.storedRows(user, 'quizzes')).find(
    ({ title }) => title === 'Exploring Magnets',
  );
  const { correctIndex, topicId } = (await phone.storedRows(user, 'questions')).find(
    ({ id }) => id === questionIds[0],
  );

  phone.clicker(clickerId(1)).press(BUTTONS[correctIndex]);
  await endSession();

  expect(await phone.storedAnswers(user)).toMatchObject([{ correct: true, topicId }]);
});

describe("a school's curriculum", () => {
  async function editChapter(name) {
    await tap('Mathematics');
    await tap('Edit chapters');
    await tap(name);
  }

  test("has a colleague's rename in it", async () => {
    const teacher = await aTeacherWithAClass();
    await openBank();
    await editChapter('Fractions');
    await type('Name', 'भिन्न');
    await tap('Save');
    await waitFor(async () => expect(await teacher.rows('curriculumEntries')).toHaveLength(1));

    await aPhoneSignedIn((await signUpColleague(server, teacher)).credentials);
    await openBank();
    await tap('6', 'radio');
    await text('Science');
    await tap('Mathematics');

    expect(await text('भिन्न')).toBeOnTheScreen();
  });

  test('leaves a hidden chapter out', async () => {
    await offlineInBank();
    await editChapter('Fractions');

    await tap(/^Hide/, 'switch');
    await tap('Save');
    await text('Hidden');
    await tap('Back');
    await text('NCERT-aligned');

    expect(screen.queryByText('Fractions')).toBeNull();
  });

  test('can be reordered', async () => {
    await offlineInBank();
    await tap('Edit subjects');

    await tap('Move English down');

    const shown = () => screen.getAllByText(/^(English|Hindi)$/).map(({ props }) => props.children);
    await waitFor(() => expect(shown()).toEqual(['Hindi', 'English']));
  });

  test('can start empty, and take topics from the bank', async () => {
    await offlineInBank();
    await tap('Start an empty board');
    await type('Board name', 'Kenya CBC');
    await tap('Start board');
    await text('No subjects yet');
    for (const [level, name] of [
      ['subject', 'Hisabati'],
      ['chapter', 'Saa'],
    ]) {
      await tap(`Edit ${level}s`);
      await tap(`Add a ${level}`);
      await type('Name', name);
      await tap('Add as new');
      await spoken(`Move ${name} up`);
      await tap('Back');
      await tap(name);
    }

    await tap('Edit topics');
    await tap('Add a topic');
    await type('Name', builtInTopic('maths-3-telling-time').name.en);
    await tap('Mathematics · Grade 3');
    await text('Changes are for your whole school');
    await tap('Back');

    expect(await screen.findAllByText(/What time does the clock show/)).not.toEqual([]);
  });
});
