import {
  aTeacherWithAClass,
  clickerId,
  endSession,
  startQuiz,
  switchOn,
} from '../support/screens/teacher';
import { spoken, tap, text } from '../support/screens/user';

async function startWithIdk() {
  const teacher = await aTeacherWithAClass();
  await switchOn(/Show IDK option/);
  await startQuiz(teacher.phone);
  return teacher;
}

test('IDK counts as answered', async () => {
  const { phone } = await startWithIdk();

  phone.clicker(clickerId(1)).press('IDK');

  expect(await spoken('1 of 3 answered')).toBeOnTheScreen();
  expect(await spoken("IDK: I don't know, 1 pupil")).toBeOnTheScreen();
});

test('IDK lowers accuracy', async () => {
  const { phone } = await startWithIdk();

  phone.clicker(clickerId(1)).press('B');
  phone.clicker(clickerId(2)).press('IDK');
  await endSession();
  await tap('By pupil', 'tab');

  expect(await text('50%')).toBeOnTheScreen();
});

test('IDK is recorded as choice -1', async () => {
  const { phone, user } = await startWithIdk();

  phone.clicker(clickerId(1)).press('IDK');
  await endSession();

  expect(await phone.storedAnswers(user)).toMatchObject([{ choice: -1, correct: false }]);
});

test('while IDK is off, pressing it uses no attempt', async () => {
  const { phone, user } = await aTeacherWithAClass();
  await startQuiz(phone);

  phone.clicker(clickerId(1)).press('IDK');
  phone.clicker(clickerId(1)).press('B');
  await endSession();

  expect(await phone.storedAnswers(user)).toMatchObject([{ choice: 1, attempt: 1 }]);
});
