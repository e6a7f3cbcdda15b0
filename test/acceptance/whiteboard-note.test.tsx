import { server } from '../support/screens/app-phone';
import { aPhoneSignedIn, aTeacher } from '../support/screens/teacher';
import { openTab, screen, spoken, tap, text, type } from '../support/screens/user';
import { addToBoard, drag, openNewBoard } from '../support/screens/whiteboard';
import { signUpStudent } from '../support/server-client';

async function aTeacherWhoDrew() {
  const teacher = await aTeacher();
  teacher.phone.network.disconnect();
  await openNewBoard();
  await drag([20, 20], [60, 80], [100, 20]);
  teacher.phone.copied = 'How many faces has a cube?';
  await addToBoard('Paste what you copied');
  await tap('Put on the board');
  await addToBoard('Cube');
  await tap('Share, rename or delete');
  await type('Name of the note', 'Solids');
  await tap('Save');
  await text('Solids');
  return teacher;
}

test('a board drawn offline is a note that opens whole after a restart', async () => {
  const { phone } = await aTeacherWhoDrew();

  await phone.launch();
  await openTab('Whiteboard');
  await tap(/^Solids/);

  await spoken('Whiteboard with 3 shapes');
  expect(await text('How many faces has a cube?')).toBeVisible();
});

test('a student with its code can only read it', async () => {
  const teacher = await aTeacherWhoDrew();
  teacher.phone.network.connect();
  await tap(/^Share by code/);
  await text('Stop sharing');
  const [{ shareCode }] = await teacher.rows('notes');

  await aPhoneSignedIn((await signUpStudent(server)).credentials);
  await tap('More');
  await tap('Open a shared note');
  await type("The note's code", shareCode.toLowerCase());
  await tap('Open');
  await drag([10, 10], [90, 90]);

  expect(await spoken('Whiteboard with 3 shapes')).toBeVisible();
  expect(screen.queryByLabelText('Pen')).toBeNull();
});
