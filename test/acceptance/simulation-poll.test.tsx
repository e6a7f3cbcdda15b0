import { aTeacherWithAClass, clickerId, listening } from '../support/screens/teacher';
import { openTab, spoken, tap, text } from '../support/screens/user';

async function pollTheClassOnAPrediction() {
  const { phone, user } = await aTeacherWithAClass();
  phone.network.disconnect();
  await openTab('More');
  await tap('Simulations');
  await tap(/^Pendulum/);

  await tap('Ask the class');
  await tap(/^6 A/);
  await listening(phone, 'Reveal');
  phone.clicker(clickerId(1)).press('A');
  phone.clicker(clickerId(2)).press('C');
  await spoken('2 of 3 answered');
  await tap('Reveal');
  await tap('Finish');
  await text(/3 present/);
  return { phone, user };
}

test('Back from the poll leads to the experiment', async () => {
  await pollTheClassOnAPrediction();

  await tap('Back');

  expect(await spoken('One swing, there and back: 2.48 s')).toBeOnTheScreen();
});

test('a prediction marks nobody', async () => {
  const { phone, user } = await pollTheClassOnAPrediction();

  const answers = await phone.storedAnswers(user);
  expect(answers.map(({ choice, correct }) => [choice, correct]).sort()).toEqual([
    [0, null],
    [2, null],
  ]);
});
