import { aTeacherWithAClass, clickerId, listening } from '../support/screens/teacher';
import { openTab, spoken, tap, text } from '../support/screens/user';

test('a prediction is a clicker poll that marks nobody, and leads back to the experiment', async () => {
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
  await tap('Back');

  await spoken('One swing, there and back: 2.48 s');
  const answers = await phone.storedAnswers(user);
  expect(answers.map(({ choice, correct }) => [choice, correct]).sort()).toEqual([
    [0, null],
    [2, null],
  ]);
});
