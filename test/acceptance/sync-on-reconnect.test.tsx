import {
  aPhoneSignedIn,
  aTeacherWithAClass,
  clickerId,
  endSession,
  nextQuestion,
  startQuiz,
} from '../support/screens/teacher';
import { spoken, tap, text } from '../support/screens/user';

async function sixAnswersQueued() {
  const teacher = await aTeacherWithAClass({ pupils: 3, questions: 2 });
  const { phone } = teacher;
  phone.network.disconnect();
  await startQuiz(phone);
  for (const number of [1, 2, 3]) phone.clicker(clickerId(number)).press('B');
  await spoken('3 of 3 answered');
  await nextQuestion('Sum 2');
  for (const number of [1, 2, 3]) phone.clicker(clickerId(number)).press('A');
  await endSession();
  await text('6 answers waiting to upload');
  return teacher;
}

test('the session becomes synced when the network returns', async () => {
  const { phone } = await sixAnswersQueued();

  phone.network.connect();

  expect(await text('Synced')).toBeOnTheScreen();
  expect(phone.toasts).toEqual(['Results uploaded']);
});

test('its answers appear on a second device', async () => {
  const { phone, credentials } = await sixAnswersQueued();
  phone.network.connect();
  await text('Synced');

  await aPhoneSignedIn(credentials);
  await tap('6 A');
  await tap('Times tables');

  expect(await text('6 of 6 answered')).toBeOnTheScreen();
  expect(await text('50%')).toBeOnTheScreen();
});
