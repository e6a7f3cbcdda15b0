import {
  aTeacherWithAClass,
  clickerId,
  endSession,
  nextQuestion,
  startQuiz,
} from '../support/screens/teacher';
import { spoken, tap, text } from '../support/screens/user';

async function startInAirplaneMode() {
  const { phone } = await aTeacherWithAClass({ pupils: 3, questions: 2 });
  phone.network.disconnect();
  await phone.launch();
  await startQuiz(phone);
  return phone;
}

test('the counts follow each press', async () => {
  const phone = await startInAirplaneMode();

  phone.clicker(clickerId(1)).press('B');
  await spoken('1 of 3 answered');
  phone.clicker(clickerId(2)).press('B');

  expect(await spoken('2 of 3 answered')).toBeOnTheScreen();
  expect(await spoken('B: 56, 2 pupils')).toBeOnTheScreen();
});

test('a quiz of two questions ends with six answers queued', async () => {
  const phone = await startInAirplaneMode();

  for (const number of [1, 2, 3]) phone.clicker(clickerId(number)).press('B');
  await spoken('3 of 3 answered');
  await nextQuestion('Sum 2');
  for (const number of [1, 2, 3]) phone.clicker(clickerId(number)).press('A');
  await endSession();

  expect(await text('Ended · Saved on this phone')).toBeOnTheScreen();
  expect(await text('6 answers waiting to upload')).toBeOnTheScreen();
});

test('four taps lead from the Classes tab to a live question', async () => {
  await aTeacherWithAClass();

  await tap('6 A');
  await tap('Start a quiz');
  await tap('Times tables');
  await tap('Start');

  expect(await text('Question 1 of 2')).toBeOnTheScreen();
});
