import { buttonOf } from '@clicker/core/live/choice';
import { plainText } from '@clicker/core/text/formulas';
import { bankQuestions } from '../support/practice';
import { WORD_CLASSES } from '../support/screens/practice';
import { aTeacherWithPro } from '../support/screens/pro';
import { clickerId, listening, upTo } from '../support/screens/teacher';
import { screen, spoken, tap, text } from '../support/screens/user';

async function setUp(game) {
  await tap(game);
  await tap(/^Subject/);
  await tap('English', 'radio');
  await tap(/^Chapter/);
  await tap('A Bottle of Dew', 'radio');
  await tap(/^Topic/);
  await tap(/^Nouns, pronouns/, 'radio');
}

/** These pupils press the right button, and the others none. */
async function playQuestion(phone, number, rollNumbers) {
  await listening(phone, new RegExp(`^Question ${number} of`));
  const { correctIndex } = bankQuestions(WORD_CLASSES, 50).find(({ stem }) =>
    screen.queryByText(plainText(stem)),
  );
  for (const roll of rollNumbers) phone.clicker(clickerId(roll)).press(buttonOf(correctIndex));
  await spoken(new RegExp(`^${rollNumbers.length} of \\d answered`));
  await tap('Reveal');
  await tap(/^(Next|Finish)/);
}

async function playLastOneStanding() {
  const { phone, user } = await aTeacherWithPro();
  phone.network.disconnect();
  await setUp('Last one standing');
  await tap(/^Projector view/, 'switch');
  await tap('Start');

  await playQuestion(phone, 1, [1, 3]);
  await text('2 still standing');
  await playQuestion(phone, 2, [2, 3]);

  await text('We have a winner!');
  return { phone, user };
}

test('the last pupil standing wins', async () => {
  await playLastOneStanding();

  expect(await text('Pupil 3 (3)')).toBeVisible();
});

test('a game counts in no results', async () => {
  const { phone, user } = await playLastOneStanding();

  await phone.launch();
  await text('6 A');

  expect(await phone.storedRows(user, 'sessions')).toEqual([]);
});

test('three pulls win a tug of war', async () => {
  const { phone } = await aTeacherWithPro({ pupils: 2 });
  await setUp('Tug of war');
  await tap('Start');

  for (const number of upTo(3)) await playQuestion(phone, number, [2]);

  await text(/^Team \d wins!/);
  expect(await text('Pupil 2 (2)')).toBeVisible();
});

test("a class's record is there to beat next time", async () => {
  const { phone } = await aTeacherWithPro({ pupils: 2 });
  await setUp('Beat the class record');
  await tap('Start');
  for (const number of upTo(5)) await playQuestion(phone, number, [1]);
  await text('A new record!');

  await tap('Done');
  await tap('Beat the class record');

  expect(await text('The record is 50')).toBeVisible();
});
