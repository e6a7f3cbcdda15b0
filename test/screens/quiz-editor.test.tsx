import { fireEvent } from '@testing-library/react-native';
import '../support/screens/quiet-reanimated';
import {
  aPhoneSignedIn,
  aTeacher,
  aTeacherWithAClass,
  clickerId,
  endSession,
  listening,
  startQuiz,
} from '../support/screens/teacher';
import { openTab, screen, spoken, tap, text, type, waitFor } from '../support/screens/user';

async function writeQuiz(signIn = aTeacher) {
  const teacher = await signIn();
  await openTab('Library');
  await tap('New quiz');
  await type('Title', 'Signs');
  await writeQuestion(1, 'Which is true?');
  return teacher;
}

async function writeQuestion(number, stem) {
  await type(`Question ${number}`, stem);
  await type('Option A', '3 < 5');
  await type('Option B', 'A & B');
  await tap('A is correct', 'radio');
}

/** Saves "Signs", and gives its questions in order. */
async function save({ phone, user }) {
  await tap('Save');
  await spoken('More for Signs');
  const { questionIds } = (await phone.storedRows(user, 'quizzes')).find(
    ({ title }) => title === 'Signs',
  );
  const questions = await phone.storedRows(user, 'questions');
  return questionIds.map((id) => questions.find((question) => question.id === id));
}

test('a question is saved with the options that were filled in', async () => {
  const teacher = await writeQuiz();

  expect(await save(teacher)).toMatchObject([
    { stem: 'Which is true?', options: ['3 < 5', 'A & B'], correctIndex: 0 },
  ]);
});

test('signs in options are unchanged when the editor is opened again', async () => {
  await save(await writeQuiz());

  await tap(/^Signs/);

  expect(await screen.findAllByDisplayValue(/^(3 < 5|A & B)$/)).toHaveLength(2);
});

test('signs in options are unchanged on the TV of a second device', async () => {
  const teacher = await writeQuiz(aTeacherWithAClass);
  await save(teacher);
  await waitFor(async () => expect(await teacher.rows('quizzes')).toHaveLength(2));

  const tablet = await aPhoneSignedIn(teacher.credentials);
  for (const step of ['6 A', 'Start a quiz', 'Signs', 'Start', 'Projector view']) await tap(step);
  await listening(tablet, 'Which is true?');

  expect(screen.getAllByText(/^(3 < 5|A & B)$/)).toHaveLength(2);
});

test("a question's optional details are saved", async () => {
  const teacher = await writeQuiz();

  await tap('Hard', 'radio');
  await type('Solution', 'Count up from 3.\n\n5 comes later.');
  await type('Flashcard front', 'What does < mean?');
  await type('Flashcard back', 'Less than');
  await type('YouTube link', 'https://youtu.be/abcdefghijk?si=share');

  expect(await save(teacher)).toMatchObject([
    {
      difficulty: 'hard',
      solution: ['Count up from 3.', '5 comes later.'],
      flashcard: { back: 'Less than' },
      youtubeId: 'abcdefghijk',
    },
  ]);
});

test('a question is filed under a chapter and topic', async () => {
  const teacher = await writeQuiz(aTeacherWithAClass);

  for (const step of [/^Chapter and topic/, 'Mathematics', 'Fractions', 'Mixed fractions'])
    await tap(step);

  expect(await save(teacher)).toMatchObject([
    { chapterName: 'Fractions', topicName: 'Mixed fractions' },
  ]);
});

test("questions take the quiz's language", async () => {
  const teacher = await writeQuiz();

  await tap('Settings', 'tab');
  await tap('Language: English');
  await type('Find a language', 'kann');
  await tap('Kannada');

  expect(await save(teacher)).toMatchObject([{ language: 'kn' }]);
});

test('a formula is previewed as it is typed', async () => {
  await writeQuiz();

  await type('Question 1', String.raw`Is it \(\frac{1}{2}\)?`);

  expect(await spoken('Is it 1/2?')).toBeOnTheScreen();
});

test('a formula key types at the cursor', async () => {
  await writeQuiz();
  const option = await spoken('Option A');
  fireEvent(option, 'focus');
  fireEvent(option, 'selectionChange', { nativeEvent: { selection: { start: 1, end: 1 } } });

  fireEvent.press(screen.getAllByRole('button', { name: 'Root' })[0]);

  expect(option).toHaveDisplayValue(String.raw`3\(\sqrt{2}\) < 5`);
});

test("the teacher's solution to a bank question survives rewording it", async () => {
  await writeQuiz(aTeacherWithAClass);
  for (const step of ['Add from the question bank', 'Science', 'Exploring Magnets', 'Add to quiz'])
    await tap(step);
  await spoken('Question 2');
  await type('Solution', 'My own steps');

  await type('Question 2', 'Reworded');

  expect(await spoken('Solution')).toHaveDisplayValue('My own steps');
});

test('switching Exam off and on keeps its marks', async () => {
  await writeQuiz();
  await tap('Settings', 'tab');
  await tap(/^Exam/, 'switch');
  await type('Total marks', '25');

  await tap(/^Exam/, 'switch');
  await tap(/^Exam/, 'switch');

  expect(await spoken('Total marks')).toHaveDisplayValue('25');
});

test('questions from the bank follow those already written', async () => {
  const teacher = await writeQuiz(aTeacherWithAClass);

  for (const step of ['Add from the question bank', 'Science', 'Exploring Magnets', 'Add to quiz'])
    await tap(step);

  expect((await save(teacher)).map(({ bankId }) => bankId !== null)).toEqual([
    false,
    ...Array(10).fill(true),
  ]);
});

describe('with two questions', () => {
  async function writeTwo() {
    const teacher = await writeQuiz();
    await tap('Add question');
    await writeQuestion(2, 'Which has a sign?');
    return teacher;
  }

  test('removing one keeps the other as it was typed', async () => {
    const teacher = await writeTwo();

    await tap('Go to question 1', 'tab');
    await tap('Remove this question');
    await tap('Remove');

    expect(await save(teacher)).toMatchObject([{ stem: 'Which has a sign?' }]);
  });

  test('they can change places', async () => {
    const teacher = await writeTwo();

    await tap('Reorder questions');
    await tap('Move Which is true? down');
    await tap('Close');

    expect((await save(teacher)).map(({ stem }) => stem)).toEqual([
      'Which has a sign?',
      'Which is true?',
    ]);
  });
});

describe('an error is shown beside', () => {
  test.each([
    ['Question 1', 'x'.repeat(1001), 'Use at most 1000 characters'],
    ['Option B', ' ', 'Fill this in'],
    ['YouTube link', 'example.org', 'Paste the link to one YouTube video'],
  ])('%s', async (field, typed, error) => {
    await writeQuiz();

    await type(field, typed);
    await tap('Save');

    expect(await text(error)).toBeOnTheScreen();
  });

  test('a key that is an empty option', async () => {
    await writeQuiz();

    await tap('D is correct', 'radio');
    await tap('Save');

    expect(await text('Tick one of the options that you filled in')).toBeOnTheScreen();
  });

  test('a question that was out of sight', async () => {
    await writeQuiz();
    await tap('Add question');
    await tap('Go to question 1', 'tab');

    await tap('Save');

    expect(await spoken('Question 2')).toBeOnTheScreen();
  });
});

describe('typing survives', () => {
  async function expectItBack() {
    await tap('Continue');
    expect(await spoken('Question 1')).toHaveDisplayValue('Which is true?');
  }

  test('Android back', async () => {
    const { phone } = await writeQuiz();

    phone.pressAndroidBack();

    await expectItBack();
  });

  test('a call during which the app is killed', async () => {
    const { phone } = await writeQuiz();

    phone.moveApp('background');
    await phone.launch();
    await openTab('Library');

    await expectItBack();
  });

  test('a save that fails', async () => {
    const { phone } = await writeQuiz();
    await phone.setDiskFull(true);

    await tap('Save');
    await waitFor(() => expect(phone.toasts).toEqual(["Couldn't save. Is storage full?"]));

    expect(await spoken('Question 1')).toHaveDisplayValue('Which is true?');
  });
});

test('saving leaves no draft behind', async () => {
  const teacher = await writeQuiz();
  await save(teacher);

  await teacher.phone.launch();
  await openTab('Library');
  await tap('Signs');
  await tap('Back');
  await spoken('More for Signs');

  expect(screen.queryByText(/saved yet/)).toBeNull();
});

test('editing a quiz leaves its past sessions as they were', async () => {
  const { phone } = await aTeacherWithAClass();
  await startQuiz(phone);
  phone.clicker(clickerId(1)).press('B');
  await endSession();
  await phone.launch();

  await openTab('Library');
  await tap('Times tables');
  await type('Option B', '99');
  await tap('A is correct', 'radio');
  await tap('Save');
  await openTab('Classes');
  await tap('6 A');
  await tap('Times tables');

  expect(await spoken('B: 56, 1 pupil, correct answer')).toBeOnTheScreen();
});
