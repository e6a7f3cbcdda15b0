import { aTeacher, aTeacherWithAClass, upTo } from '../support/screens/teacher';
import { openTab, spoken, tap, text, type, waitFor } from '../support/screens/user';

const question = (number, options = ['Right', 'Wrong', 'Also wrong'], key = 'Answer: A') =>
  [
    `${number}. Question ${number}?`,
    ...options.map((option, index) => `${'ABCDE'[index]}) ${option}`),
    key,
    '',
  ].join('\n');

function aFile(name, content) {
  return { outcome: 'picked', name, bytes: Uint8Array.from(Buffer.from(content)) };
}

async function reviewPaste(...questions) {
  const teacher = await aTeacher();
  teacher.phone.network.disconnect();
  await openTab('Library');
  await tap('Import questions');
  await type('Paste your questions', questions.join('\n'));
  await tap('Review');
  await type('Title', 'Pasted');
  return teacher;
}

async function save({ phone, user }) {
  await tap(/^Save \d+ question/);
  await text('Your quizzes');
  return phone.storedRows(user, 'questions');
}

test('nothing is saved while the teacher reviews', async () => {
  const { phone, user } = await reviewPaste(question(1), question(2));

  await text('Save 2 questions');

  expect(await phone.storedRows(user, 'questions')).toEqual([]);
});

test('a draft can be edited before it is saved', async () => {
  const teacher = await reviewPaste(question(1));

  await tap('Edit question 1');
  await type('Option B', 'Mistaken');
  await tap('Done');

  expect(await save(teacher)).toMatchObject([
    { options: ['Right', 'Mistaken', 'Also wrong'], correctIndex: 0 },
  ]);
});

test('starting over asks first', async () => {
  await reviewPaste(question(1));

  await tap('Start over');
  await tap('Cancel');

  expect(await spoken('Title')).toHaveDisplayValue('Pasted');
});

test('a skipped question is listed with its place and reason', async () => {
  await reviewPaste(question(1), question(2, ['a', 'b', 'c', 'd', 'e']));

  await tap('See why');

  expect(await text('Line 7: it has more than 4 options')).toBeOnTheScreen();
});

describe('a question with no key', () => {
  const keyless = question(2, ['Yes', 'No'], '');

  test('stops the save', async () => {
    await reviewPaste(question(1), keyless);

    await tap('Save 2 questions');

    expect(await text('Fix or remove question 2')).toBeOnTheScreen();
  });

  test('takes the one that the teacher picks', async () => {
    const teacher = await reviewPaste(question(1), keyless);

    await tap('B', 'radio');

    expect(await save(teacher)).toContainEqual(
      expect.objectContaining({ stem: 'Question 2?', correctIndex: 1 }),
    );
  });
});

describe('shuffling', () => {
  test('moves each key with its option', async () => {
    const teacher = await reviewPaste(...upTo(30).map((number) => question(number)));

    await tap(/Shuffle the options/, 'switch');
    const saved = await save(teacher);

    expect(new Set(saved.map(({ options, correctIndex }) => options[correctIndex]))).toEqual(
      new Set(['Right']),
    );
    expect(saved.some(({ correctIndex }) => correctIndex > 0)).toBe(true);
  });

  test('leaves a question with "both A and B" in its order', async () => {
    const options = ['Red', 'Blue', 'both A and B', 'Green'];
    const teacher = await reviewPaste(...upTo(5).map((number) => question(number, options)));

    await tap(/Shuffle the options/, 'switch');

    expect((await save(teacher)).map((saved) => saved.options)).toEqual(Array(5).fill(options));
  });
});

test('more questions than a quiz holds become several quizzes', async () => {
  await save(await reviewPaste(...upTo(51).map((number) => question(number))));

  expect(await text('Pasted 2')).toBeOnTheScreen();
});

test('an exported quiz imports back the same', async () => {
  const teacher = await aTeacherWithAClass({ questions: 1 });
  await openTab('Library');
  await tap('More for Times tables');
  await tap('Export as CSV');
  await waitFor(() => expect(teacher.phone.shared).toHaveLength(1));
  teacher.phone.nextFile = aFile('Again.csv', teacher.phone.shared[0]);

  for (const step of ['Back', 'Import questions', 'Choose a file']) await tap(step);
  const [{ stem, options, correctIndex }, imported] = await save(teacher);

  expect(imported).toMatchObject({ stem, options, correctIndex });
});

test.each([
  ['a PDF', aFile('paper.pdf', '%PDF-1.7\n'), /PDF/],
  ['a file past the limit', { outcome: 'tooLarge' }, /The limit is \d+ MB/],
])('%s is refused with the cause', async (_kind, file, cause) => {
  const { phone } = await aTeacher();
  phone.nextFile = file;

  await openTab('Library');
  await tap('Import questions');
  await tap('Choose a file');

  expect(await text(cause)).toBeOnTheScreen();
});

test("a school's register gives one class its names and roll numbers", async () => {
  const { phone, user } = await aTeacherWithAClass({ pupils: 0 });
  phone.nextFile = aFile(
    'register.csv',
    'Class;Section;Roll No;Name;Phone\nVI;A;7;Asha Rao;555\nVI;B;1;Bala;556\n',
  );

  await tap('6 A');
  await tap('Add pupils');
  await tap('From a file', 'tab');
  await tap('Choose a file');
  await tap(/^VI.A$/, 'radio');
  await tap('Add 1 pupil');
  await spoken('Edit class');

  expect(await phone.storedRows(user, 'enrollments')).toMatchObject([
    { rosterName: 'Asha Rao', rollNumber: 7 },
  ]);
});

test('names that were typed outlast adding others from a file', async () => {
  const { phone } = await aTeacherWithAClass({ pupils: 0 });
  phone.nextFile = aFile('register.csv', 'Name\nAsha Rao\nBala\n');
  await tap('6 A');
  await tap('Add pupils');
  await type(/^Names/, 'Chetan');

  await tap('From a file', 'tab');
  await tap('Choose a file');
  await tap('Add 2 pupils');

  expect(await spoken(/^Names/)).toHaveDisplayValue('Chetan');
});

test('edits in a review are there again after a restart', async () => {
  const teacher = await reviewPaste(question(1));
  await tap('Edit question 1');
  await type('Option B', 'Mistaken');

  await teacher.phone.killInBackground();
  await openTab('Library');
  await tap('Import questions');

  expect(await save(teacher)).toMatchObject([{ options: ['Right', 'Mistaken', 'Also wrong'] }]);
});

test('a review that is saved leaves no draft behind', async () => {
  const teacher = await reviewPaste(question(1));
  teacher.phone.moveApp('background');

  await save(teacher);

  expect(await teacher.phone.storedRows(teacher.user, 'formDrafts')).toEqual([]);
});

test('Back from a review returns to the paste', async () => {
  const { phone } = await reviewPaste(question(1));

  phone.pressAndroidBack();
  await tap('Discard');

  expect(await spoken('Paste your questions')).toHaveProp('value', question(1));
});
