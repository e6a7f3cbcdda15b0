import { act, fireEvent } from '@testing-library/react-native';
import { aNote, aStroke } from '../support/notes';
import { aTeacher, aTeacherWithAClass } from '../support/screens/teacher';
import { openTab, screen, spoken, tap, text, type, waitFor } from '../support/screens/user';
import { addToBoard, drag, openNewBoard, storedShapes, touch } from '../support/screens/whiteboard';

/** With one upright stroke, from (100, 100) to (100, 200). */
async function aTeacherWithAStroke() {
  const teacher = await aTeacher();
  await openNewBoard();
  await drag([100, 100], [100, 150], [100, 200]);
  return teacher;
}

test('the pen draws in the chosen colour and width', async () => {
  const teacher = await aTeacher();
  await openNewBoard();

  await tap('Red', 'radio');
  await tap('Line width: thin');
  await drag([10, 10], [50, 50]);

  expect(await storedShapes(teacher)).toMatchObject([
    {
      ink: 'red',
      width: 6,
      points: [
        [10, 10],
        [50, 50],
      ],
    },
  ]);
});

test('erasing can be undone and done again', async () => {
  await aTeacherWithAStroke();
  await tap('Eraser', 'radio');

  await drag([50, 150], [150, 150]);
  await spoken('Whiteboard with 0 shapes');
  await tap('Undo');
  await spoken('Whiteboard with 1 shape');
  await tap('Redo');

  expect(await spoken('Whiteboard with 0 shapes')).toBeVisible();
});

test('a selected shape moves with the finger', async () => {
  const teacher = await aTeacherWithAStroke();
  await tap('Select', 'radio');

  await drag([100, 150], [140, 170]);

  expect(await storedShapes(teacher)).toMatchObject([{ x: 40, y: 20, scale: 1 }]);
});

test('a selection is resized by its handle', async () => {
  const teacher = await aTeacherWithAStroke();
  await tap('Select', 'radio');
  await drag([20, 20], [300, 300]);

  await drag([108, 208], [117, 317]);

  expect(await storedShapes(teacher)).toMatchObject([{ scale: expect.closeTo(2, 1) }]);
});

test('two fingers zoom without drawing', async () => {
  const teacher = await aTeacher();
  await openNewBoard();

  await touch(
    [[100, 100]],
    [
      [100, 100],
      [200, 100],
    ],
    [
      [50, 100],
      [250, 100],
    ],
  );
  await drag([10, 10], [50, 50]);

  expect(await storedShapes(teacher)).toMatchObject([{ scale: 0.5 }]);
});

test('a solid turns under a finger', async () => {
  const teacher = await aTeacher();
  await openNewBoard();
  await addToBoard('Cone');

  await drag([180, 200], [250, 200]);

  expect(await storedShapes(teacher)).toMatchObject([{ solid: 'cone', yaw: 1.35, pitch: 0.4 }]);
});

test('a question comes from the library', async () => {
  await aTeacherWithAClass();
  await openNewBoard();

  await addToBoard('From your library');
  await tap(/^Times tables/);
  await tap('Sum 2');

  expect(await text(/^Sum 2\s+A\. 54\s+B\. 56/)).toBeVisible();
});

test('a question comes from the bank', async () => {
  await aTeacherWithAClass();
  await openNewBoard();

  await addToBoard('From the question bank');
  await tap('English');
  await tap('A Bottle of Dew');
  fireEvent.press((await screen.findAllByText('Put on the board'))[0]);

  expect(await spoken('Whiteboard with 1 shape')).toBeVisible();
});

describe('an AI sketch', () => {
  async function sketch() {
    await aTeacherWithAStroke();
    await addToBoard('AI sketch');
    await type('What should it draw?', 'The water cycle');
    await tap('Sketch it');
    await text('Keep the sketch');
  }

  test('is no part of the board until it is kept', async () => {
    await sketch();

    await tap('Discard');

    await spoken('Pen');
    expect(await spoken('Whiteboard with 1 shape')).toBeVisible();
  });

  test('undoes in one step', async () => {
    await sketch();
    await tap('Keep the sketch');
    await spoken('Whiteboard with 6 shapes');

    await tap('Undo');

    expect(await spoken('Whiteboard with 1 shape')).toBeVisible();
  });
});

test('on a full disk the drawing stays, and is saved once there is room', async () => {
  const teacher = await aTeacher();
  await openNewBoard();
  await teacher.phone.setDiskFull(true);
  await drag([10, 10], [50, 50]);
  await act(async () => teacher.phone.moveApp('background'));
  await text(/^The latest drawing isn't saved/);

  await teacher.phone.setDiskFull(false);

  expect(await storedShapes(teacher)).toHaveLength(1);
});

describe('notes', () => {
  async function aTeacherWithNotes() {
    const teacher = await aTeacher((user) => {
      const notes = [aNote(user, { title: 'Monday' }), aNote(user, { title: 'Tuesday' })];
      const shape = {
        kind: 'text',
        text: 'Photosynthesis',
        ink: 'green',
        x: 0,
        y: 0,
        scale: 1,
        figure: null,
        pictureId: null,
      };
      return { notes, noteShapes: [aStroke(notes[0]), aStroke(notes[1], { shape })] };
    });
    await openTab('Whiteboard');
    await text('Monday');
    return teacher;
  }

  test('are found by the words on them', async () => {
    await aTeacherWithNotes();

    await type('Search your notes', 'photo');

    await waitFor(() => expect(screen.getAllByText(/^(Mon|Tues)day$/).length).toBe(1));
    expect(await text('Tuesday')).toBeVisible();
  });

  test('are shared as an image', async () => {
    const { phone } = await aTeacherWithNotes();

    await tap('Share, rename or delete Monday');
    await tap(/^Share as an image/);

    await waitFor(() => expect(phone.shared).toEqual(['Monday.png']));
  });

  test('are deleted with what is drawn on them', async () => {
    const teacher = await aTeacherWithNotes();

    await tap('Share, rename or delete Tuesday');
    await tap('Delete the note');
    await tap('Delete');

    await waitFor(async () =>
      expect(JSON.stringify(await teacher.rows('noteShapes'))).not.toContain('Photo'),
    );
  });
});

test('a palm that comes down during a stroke does not spoil it', async () => {
  const teacher = await aTeacher();
  await openNewBoard();

  await touch(
    [[10, 10]],
    [[90, 10]],
    [
      [150, 10],
      [300, 300],
    ],
  );

  expect(await storedShapes(teacher)).toMatchObject([{ scale: 1, points: { length: 3 } }]);
});
