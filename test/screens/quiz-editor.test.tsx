import {
  aTeacher,
  aTeacherWithAClass,
  clickerId,
  endSession,
  startQuiz,
} from '../support/screens/teacher';
import { openTab, spoken, tap, text, type, waitFor } from '../support/screens/user';

async function writeQuiz() {
  const teacher = await aTeacher();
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

test('a question is saved with the options that were filled in', async () => {
  const { phone, user } = await writeQuiz();

  await tap('Save quiz');
  await text('1 question');

  expect(await phone.storedRows(user, 'questions')).toMatchObject([
    { stem: 'Which is true?', options: ['3 < 5', 'A & B'], correctIndex: 0 },
  ]);
});

test('an empty option cannot be the key', async () => {
  await writeQuiz();

  await tap('D is correct', 'radio');
  await tap('Save quiz');

  expect(await text('Tick one of the options that you filled in')).toBeOnTheScreen();
});

test('a stem over 1,000 characters is refused', async () => {
  await writeQuiz();

  await type('Question 1', 'x'.repeat(1001));
  await tap('Save quiz');

  expect(await text('Use at most 1000 characters')).toBeOnTheScreen();
});

test('saving goes to the question that needs fixing', async () => {
  await writeQuiz();
  await tap('Add question');
  await tap('Go to question 1', 'tab');

  await tap('Save quiz');

  expect(await spoken('Question 2')).toBeOnTheScreen();
});

test('removing a question keeps the others as they were typed', async () => {
  const { phone, user } = await writeQuiz();
  await tap('Add question');
  await writeQuestion(2, 'Which has a sign?');

  await tap('Go to question 1', 'tab');
  await tap('Remove this question');
  await tap('Remove');
  await tap('Save quiz');
  await text('1 question');

  expect(await phone.storedRows(user, 'questions')).toMatchObject([{ stem: 'Which has a sign?' }]);
});

test('a save that fails keeps what was typed', async () => {
  const { phone } = await writeQuiz();
  await phone.setDiskFull(true);

  await tap('Save quiz');
  await waitFor(() => expect(phone.toasts).toEqual(["Couldn't save. Is storage full?"]));

  expect(await spoken('Question 1')).toHaveDisplayValue('Which is true?');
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
  await tap('Save quiz');
  await openTab('Classes');
  await tap('6 A');
  await tap('Times tables');

  expect(await spoken('B: 56, 1 pupil, correct answer')).toBeOnTheScreen();
});
