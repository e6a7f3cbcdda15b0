import {
  aTeacherWithAClass,
  clickerId,
  endSession,
  getReady,
  listening,
} from '../support/screens/teacher';
import { spoken, tap, text, waitFor } from '../support/screens/user';

async function startWithBluetooth(condition) {
  const teacher = await aTeacherWithAClass();
  teacher.phone.radio.setCondition(condition);
  await getReady();
  await tap('Start');
  await text('Sum 1');
  return teacher;
}

test('a live session shows a banner', async () => {
  await startWithBluetooth('denied');

  expect(await text(/Bluetooth permission is denied/)).toBeOnTheScreen();
});

test('answers can be marked by hand', async () => {
  const { phone, user } = await startWithBluetooth('denied');

  await tap('Mark by hand', 'tab');
  await tap('B: 56', 'radio');
  await tap('Pupil 2, roll 2: No answer');
  await endSession();

  expect(await phone.storedAnswers(user)).toMatchObject([{ choice: 1, correct: true }]);
});

test("when it is denied for good, the banner opens the app's settings", async () => {
  const { phone } = await startWithBluetooth('blocked');

  await tap('Open settings');

  await waitFor(() => expect(phone.radio.openedSettings).toEqual(['app']));
});

test('clickers are heard on returning from the settings', async () => {
  const { phone } = await startWithBluetooth('blocked');
  await text(/Bluetooth permission is denied/);

  phone.moveApp('background');
  phone.radio.setCondition('on');
  phone.moveApp('active');
  await listening(phone, 'Sum 1');
  phone.clicker(clickerId(1)).press('A');

  expect(await spoken('1 of 3 answered')).toBeOnTheScreen();
});
