import {
  aTeacherWithAClass,
  clickerId,
  endSession,
  startQuiz,
  switchOn,
} from '../support/screens/teacher';

const B = 1;
const C = 2;

test('with second response on, B then C then D is stored as C, attempt 2', async () => {
  const { phone, user } = await aTeacherWithAClass();
  await switchOn(/Allow second response/);
  await startQuiz(phone);

  for (const button of ['B', 'C', 'D']) phone.clicker(clickerId(1)).press(button);
  await endSession();

  expect(await phone.storedAnswers(user)).toMatchObject([{ choice: C, attempt: 2 }]);
});

test('with second response off, the first press counts', async () => {
  const { phone, user } = await aTeacherWithAClass();
  await startQuiz(phone);

  for (const button of ['B', 'C', 'D']) phone.clicker(clickerId(1)).press(button);
  await endSession();

  expect(await phone.storedAnswers(user)).toMatchObject([{ choice: B, attempt: 1 }]);
});
