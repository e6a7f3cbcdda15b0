import { ownAdvertisement } from '../../dev/stand-ins/simulated-clicker';
import {
  aTeacherWithAClass,
  clickerId,
  endSession,
  nextQuestion,
  startQuiz,
  switchOn,
} from '../support/screens/teacher';
import { spoken } from '../support/screens/user';

const seqFive = ownAdvertisement({ clickerId: clickerId(1), seq: 5, button: 'B' });

test('seq 5 sent twice is one response, even where a second is allowed', async () => {
  const { phone, user } = await aTeacherWithAClass();
  await switchOn(/Allow second response/);
  await startQuiz(phone);

  phone.radio.broadcast(seqFive);
  phone.radio.broadcast(seqFive);
  await endSession();

  expect(await phone.storedAnswers(user)).toMatchObject([{ choice: 1, attempt: 1 }]);
});

test('a repeat heard after Next does not answer the new question', async () => {
  const { phone, user } = await aTeacherWithAClass();
  await startQuiz(phone);

  phone.radio.broadcast(seqFive);
  await spoken('1 of 3 answered');
  await nextQuestion('Sum 2');
  phone.radio.broadcast(seqFive);
  await endSession();

  expect(await phone.storedAnswers(user)).toHaveLength(1);
});
