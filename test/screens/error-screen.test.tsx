import { fireEvent } from '@testing-library/react-native';
import { aTeacherWithAClass, clickerId, startQuiz } from '../support/screens/teacher';
import { spoken, tap, text } from '../support/screens/user';

test('a fault in the middle of a lesson loses no answer', async () => {
  const { phone, user } = await aTeacherWithAClass();
  await startQuiz(phone);
  phone.clicker(clickerId(1)).press('B');
  await spoken('1 of 3 answered');
  const quiet = jest.spyOn(console, 'error').mockImplementation(() => undefined);

  const projector = await spoken('Projector view');
  phone.isClockBroken = true;
  fireEvent.press(projector);
  phone.isClockBroken = false;
  await tap('Start again');

  await text('6 A');
  quiet.mockRestore();
  expect(await phone.storedAnswers(user)).toMatchObject([{ choice: 1 }]);
});
