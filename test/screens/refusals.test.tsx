import { randomUUID } from 'node:crypto';
import { aQuiz } from '../support/rows';
import { aTeacher } from '../support/screens/teacher';
import { tap, text } from '../support/screens/user';

async function openRefusals() {
  const { phone, user } = await aTeacher();
  await phone.plantRows(user, 'quizzes', [aQuiz(user, { ownerId: randomUUID() })]);
  await phone.launch();
  await tap(/Couldn't upload 1 item/);
}

test('a row that the server refuses is listed with the reason', async () => {
  await openRefusals();

  expect(await text('This account may not change it')).toBeOnTheScreen();
});

test('a refused row can be discarded', async () => {
  await openRefusals();

  await tap(/^Discard .*Times tables/);
  await tap('Discard');

  expect(await text('Up to date')).toBeOnTheScreen();
});
