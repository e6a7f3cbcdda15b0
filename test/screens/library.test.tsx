import '../support/screens/quiet-reanimated';
import { aTeacherWithAClass, clickerId, listening } from '../support/screens/teacher';
import {
  doubleTap,
  openTab,
  screen,
  spoken,
  tap,
  text,
  type,
  waitFor,
} from '../support/screens/user';

async function inLibraryOffline(sizes) {
  const teacher = await aTeacherWithAClass(sizes);
  teacher.phone.network.disconnect();
  await openTab('Library');
  return teacher;
}

const textsOf = (pattern) => screen.getAllByText(pattern).map(({ props }) => props.children);

describe('folders', () => {
  async function createFolder(name) {
    await tap('New folder');
    await type('Folder name', name);
    await tap('Save');
    await spoken(`Move ${name} up`);
  }

  async function quizInFolder() {
    await inLibraryOffline();
    await tap('Folders');
    await createFolder('Term 1');
    for (const step of ['Back', 'More for Times tables', 'Move to a folder', 'Term 1'])
      await tap(step);
    await text('1 quiz');
  }

  test('hold a quiz that can be started from there', async () => {
    await quizInFolder();

    await openTab('Classes');
    for (const step of ['6 A', 'Start a quiz', 'Term 1', 'Times tables', 'Start']) await tap(step);

    expect(await text('Sum 1')).toBeOnTheScreen();
  });

  test('leave their quizzes behind when deleted', async () => {
    await quizInFolder();

    for (const step of ['Folders', 'Term 1', 'Delete folder', 'Delete']) await tap(step);
    await text('No folders yet');
    await tap('Back');

    expect(await text('Times tables')).toBeOnTheScreen();
  });

  test('can be renamed', async () => {
    await quizInFolder();

    await tap('Folders');
    await tap('Term 1');
    await type('Folder name', 'Term 2');
    await tap('Save');

    expect(await spoken('Move Term 2 up')).toBeOnTheScreen();
  });

  test('move two places at two quick taps', async () => {
    await inLibraryOffline();
    await tap('Folders');
    for (const name of ['Term 1', 'Term 2', 'Term 3']) await createFolder(name);

    await doubleTap('Move Term 3 up');
    await tap('Back');

    await waitFor(() => expect(textsOf(/^Term/)).toEqual(['Term 3', 'Term 1', 'Term 2']));
  });

  test('can be moved without dragging', async () => {
    await inLibraryOffline();
    await tap('Folders');
    await createFolder('Term 1');
    await createFolder('Term 2');

    await tap('Move Term 2 up');
    await tap('Back');

    await waitFor(() => expect(textsOf(/^Term/)).toEqual(['Term 2', 'Term 1']));
  });

  test('are searched, by the words of a question', async () => {
    await quizInFolder();
    await tap('Search quizzes');
    await type('A title, or words in a question', 'nothing like it');
    await text('No quiz found');

    await type('A title, or words in a question', 'SUM 2');

    expect(await text('Times tables')).toBeOnTheScreen();
  });
});

test('editing a duplicate leaves the original alone', async () => {
  await inLibraryOffline();
  for (const step of ['More for Times tables', 'Duplicate', 'Times tables (copy)']) await tap(step);
  await type('Question 1', 'Changed');
  await tap('Save');

  await tap('Times tables');

  expect(await spoken('Question 1')).toHaveDisplayValue('Sum 1');
});

describe('an exam', () => {
  async function anExam() {
    const teacher = await inLibraryOffline({ pupils: 2, questions: 2 });
    await tap('Times tables');
    await tap('Settings', 'tab');
    await tap(/^Exam/, 'switch');
    await type('Duration in minutes', '10');
    await type('Total marks', '25');
    await tap('Save');
    await text(/^2 questions · 25 marks · 10 min/);
    return teacher;
  }

  async function startExam() {
    const { phone } = await anExam();
    await openTab('Classes');
    for (const step of ['6 A', 'Start a quiz', 'Times tables', 'Start']) await tap(step);
    await listening(phone, 'Sum 1');
    return phone;
  }

  test('shares its time among its questions', async () => {
    await startExam();

    expect(await spoken(/^(300|29\d) seconds left$/)).toBeOnTheScreen();
  });

  test('has no Reveal', async () => {
    await startExam();

    expect(textsOf(/^(Reveal|Next)$/)).toEqual(['Next']);
  });

  test('ends on marks in roll order, counting a blank as wrong', async () => {
    const phone = await startExam();
    for (const number of [1, 2]) phone.clicker(clickerId(number)).press('B');
    await spoken('2 of 2 answered');
    await tap('Next');
    await text('Sum 2');
    phone.clicker(clickerId(2)).press('B');

    await tap('Finish');
    await text('By pupil');

    expect(textsOf(/ \/ 25$/)).toEqual(['12.5 / 25', '25 / 25']);
  });

  test('counts a press that is heard just after Next', async () => {
    const phone = await startExam();

    await tap('Next');
    phone.clicker(clickerId(1)).press('B');
    await text('Sum 2');
    await tap('Finish');

    expect(await text('25 / 25')).toBeOnTheScreen();
  });

  test('asks its open question again after a kill, under the same number', async () => {
    const phone = await startExam();
    await tap('Next');
    await text('Sum 2');
    phone.clicker(clickerId(1)).press('B');
    await spoken('1 of 2 answered');

    await phone.launch();
    await tap('Ask the rest');

    expect(await text('Question 2 of 2')).toBeOnTheScreen();
  });

  test("that ends on the projector does not show pupils' marks", async () => {
    await startExam();
    await tap('Projector view');

    await tap('Next');
    await tap('Finish');
    await text('By pupil');

    expect(screen.queryByText('Pupil 1')).toBeNull();
  });

  test('that is ended early leaves out the question that nobody got to', async () => {
    const phone = await startExam();
    phone.clicker(clickerId(1)).press('B');
    await spoken('1 of 2 answered');
    await tap('Next');
    await text('Sum 2');

    await tap('End');
    await tap('End session');
    await text('By pupil');

    expect(textsOf(/ \/ 25$/)).toEqual(['25 / 25', '0 / 25']);
  });

  test.each([
    ['Question paper', 'Total marks: 25'],
    ['Answer key', '2. (B)'],
  ])('is shared as a %s', async (row, expected) => {
    const { phone } = await anExam();

    await tap('More for Times tables');
    await tap(row);

    await waitFor(() => expect(phone.shared).toEqual([expect.stringContaining(expected)]));
  });
});
