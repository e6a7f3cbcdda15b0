import { buttonOf } from '@clicker/core/live/choice';
import { plainText } from '@clicker/core/text/formulas';
import { bankQuestions } from '../practice';
import { openTab, screen, tap, text } from './user';

/** A topic of written questions, so that a test can tell from a stem what its key is. */
export const WORD_CLASSES = 'english-6-parts-of-speech';

export async function practiseWordClasses() {
  await openTab('Practice');
  await tap('English');
  await tap('A Bottle of Dew');
  await tap(/^Nouns, pronouns/);
  await text(/^Question 1 of/);
}

/** Answers the question on the screen, and gives it. */
export async function answer(how: 'rightly' | 'wrongly') {
  const question = bankQuestions(WORD_CLASSES, 50).find(({ stem }) =>
    screen.queryByText(plainText(stem)),
  );
  const { correctIndex, options } = question;
  const choice = how === 'rightly' ? correctIndex : (correctIndex + 1) % options.length;
  await tap(new RegExp(`^${buttonOf(choice)}:`), 'radio');
  await text(how === 'rightly' ? /^Correct!/ : /^Not quite/);
  return question;
}

export async function goHomeFromRound() {
  for (let screens = 0; screens < 3; screens++) await tap('Back');
  await openTab('Home');
}
