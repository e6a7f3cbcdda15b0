import { edited } from '../support/rows';
import { aTeacher, aTeacherWithAClass } from '../support/screens/teacher';
import { doubleTap, screen, tap, text, type, waitFor } from '../support/screens/user';

async function fillInClass() {
  await tap('New class');
  await type('Class name', '7 B');
  await tap('7', 'radio');
  await type('Subject', 'Science');
}

async function pasteIntoNewClass(names) {
  await fillInClass();
  await tap('Create class');
  await tap('Add pupils');
  await type('Names', names);
}

test('a new teacher is told to create a class', async () => {
  await aTeacher();

  expect(await text('No classes yet – create one')).toBeOnTheScreen();
});

test('a class can have a board that is not listed', async () => {
  await aTeacher();

  await fillInClass();
  await tap('Board: CBSE');
  await type('Search, or type another board', 'Kenya CBC');
  await tap('Use "Kenya CBC"');
  await tap('Create class');

  expect(await text('Grade 7 · Science · Kenya CBC')).toBeOnTheScreen();
});

test('a usual subject needs no typing', async () => {
  await aTeacher();

  await fillInClass();
  await tap('Mathematics', 'radio');
  await tap('Create class');

  expect(await text('Grade 7 · Mathematics · CBSE')).toBeOnTheScreen();
});

test('a double tap creates one class', async () => {
  const { phone, user } = await aTeacher();
  await fillInClass();

  await doubleTap('Create class');

  await text('Add pupils');
  expect(await phone.storedRows(user, 'classes')).toHaveLength(1);
});

test('an empty form names what is missing', async () => {
  await aTeacher();

  await tap('New class');
  await tap('Create class');

  expect(await text('Choose one')).toBeOnTheScreen();
  expect(screen.getAllByText('Fill this in')).toHaveLength(2);
});

test('Android back asks before it drops what was typed', async () => {
  const { phone } = await aTeacher();
  await fillInClass();

  phone.pressAndroidBack();

  expect(await text('Leave without saving?')).toBeOnTheScreen();
});

test('a class made offline gets its code at the next sync', async () => {
  const { phone } = await aTeacher();
  phone.network.disconnect();
  await fillInClass();
  await tap('Create class');
  await text('The code appears after the next sync');

  phone.network.connect();

  expect(await text(/^[A-Z0-9]{3} [A-Z0-9]{3}$/)).toBeOnTheScreen();
});

test('renaming a class keeps a change that arrived while the form was open', async () => {
  const { phone, user, rows, pushOne } = await aTeacherWithAClass();
  await tap('6 A');
  await tap('Edit class');
  await type('Class name', '6 C');
  await pushOne('classes', edited((await rows('classes'))[0], { subject: 'Science' }));
  phone.network.connect();
  await waitFor(async () =>
    expect(await phone.storedRows(user, 'classes')).toMatchObject([{ subject: 'Science' }]),
  );

  await tap('Save');

  await text('6 C');
  expect(await text(/^Grade 6 · Science/)).toBeOnTheScreen();
});

test('an archived class is listed apart', async () => {
  await aTeacherWithAClass();

  await tap('6 A');
  await tap('Edit class');
  await tap('Archive class');

  expect(await text('Archived')).toBeOnTheScreen();
});

test('two namesakes pasted twice stay two pupils', async () => {
  const namesakes = '1. Pooja Kumari\n2. Pooja Kumari';
  await aTeacher();
  await pasteIntoNewClass(namesakes);
  await tap('Add 2 pupils');
  await text('2 pupils');

  await tap('Add pupils');
  await type('Names', namesakes);

  expect(await text(/2 are already in this class/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add' })).toBeDisabled();
});

test('a pasted list that repeats a roll number names the line', async () => {
  await aTeacher();

  await pasteIntoNewClass('1. Asha\n2. Bala\n2. Chitra');

  expect(await text('Line 3: "2. Chitra" repeats a roll number.')).toBeOnTheScreen();
});

test('a roster can be copied from another class', async () => {
  await aTeacherWithAClass();
  await pasteIntoNewClass('');

  await tap('Copy a class', 'tab');
  await tap('Copy pupils from: Choose');
  await tap('6 A');
  await tap('Add 3 pupils');

  expect(await text('3 pupils')).toBeOnTheScreen();
});

test("a pupil cannot be given a classmate's roll number, in any script", async () => {
  await aTeacherWithAClass();
  await tap('6 A');
  await tap('Pupils', 'tab');

  await tap('Pupil 1');
  await type('Roll number', '२');
  await tap('Save');

  expect(await text('Another pupil has this roll number')).toBeOnTheScreen();
});

test('a pupil can be removed', async () => {
  await aTeacherWithAClass();
  await tap('6 A');
  await tap('Pupils', 'tab');

  await tap('Pupil 1');
  await tap('Remove from class');
  await tap('Remove');

  expect(await text('2 pupils')).toBeOnTheScreen();
});

test('typed names are there again after a restart', async () => {
  const { phone } = await aTeacher();
  await pasteIntoNewClass('Asha\nBala');

  await phone.killInBackground();
  await tap(/0 pupils|No pupils/);
  await tap('Pupils', 'tab');
  await tap('Add pupils');

  expect(await text('Add 2 pupils')).toBeOnTheScreen();
});
