import { fireEvent } from '@testing-library/react-native';
import { aTeacherWithAClass, clickerId, startQuiz } from '../support/screens/teacher';
import { screen, spoken, tap, text, type } from '../support/screens/user';

let quiet;
beforeEach(() => {
  quiet = jest.spyOn(console, 'error').mockImplementation(() => undefined);
});
afterEach(() => quiet.mockRestore());

test('a fault in the middle of a lesson loses no answer', async () => {
  const { phone, user } = await aTeacherWithAClass();
  await startQuiz(phone);
  phone.clicker(clickerId(1)).press('B');
  await spoken('1 of 3 answered');

  const projector = await spoken('Projector view');
  phone.isClockBroken = true;
  fireEvent.press(projector);
  phone.isClockBroken = false;
  await tap('Start again');

  await text('6 A');
  expect(await phone.storedAnswers(user)).toMatchObject([{ choice: 1 }]);
});

test('a fault in one screen leaves the screen below it as it was', async () => {
  const { phone } = await aTeacherWithAClass();
  await tap('6 A');
  await tap('Start a quiz');
  await tap(/^Search/);
  await type(/^A title/, 'tables');

  const quiz = await text('Times tables');
  phone.isClockBroken = true;
  fireEvent.press(quiz);
  await text('Something went wrong');
  phone.isClockBroken = false;
  await tap('Back');

  expect(await screen.findByDisplayValue('tables')).toBeOnTheScreen();
});
