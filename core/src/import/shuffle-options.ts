import { type Random, shuffled } from '../random';
import { URDU_COMMA, urduDigits } from '../text/urdu-script';
import { AND_OR, LETTER_NAME } from './alphabets';
import type { ImportedQuestion } from './quiz-reading';
import { withPlainLabels } from './turned-brackets';
import { URDU } from './urdu-words';

type Shuffleable = Pick<ImportedQuestion, 'options' | 'correctIndex' | 'solution' | 'mistakes'>;

const LETTER = `\\(?${LETTER_NAME}\\)?`;
const NUMBER = `\\(?[1-4१-४೧-೪${[1, 2, 3, 4].map(urduDigits).join('')}]\\)?`;

/** In an option. A false alarm only leaves a question as it was, so these err on that side. */
const OTHER_OPTIONS = anyPhrase([
  'above|both|neither|(all|none|any|either) (of )?(these|them|those)|^(all|none)( are .*)?$|options?',
  '(all|none|any) (of )?(the )?(two|three|four|given|foregoing|this|correct)|^(all|none)[.!]$',
  '(first|last) (two|three)',
  'उपर्युक्त|उपरोक्त|ऊपर|इनमें|सभी|दोनों|दोनो|तीनों|तीनो|चारों|कोई (भी )?नहीं',
  `${URDU.above}|${URDU.these}|${URDU.allOrNone}`,
  '(ಮೇಲಿನ|ಇವು|ಎಲ್ಲ|ಎರಡೂ|ಯಾವುದೂ|ಯಾವುದು ಅಲ್ಲ)[\\p{L}\\p{M}]{0,12}',
  `${LETTER}( ?[,&+/${URDU_COMMA}] ?| ${AND_OR} )${LETTER}`,
  `${NUMBER} ${AND_OR} ${NUMBER}`,
  `(only|केवल|सिर्फ|ಕೇವಲ|${URDU.only}) (${LETTER}|${NUMBER})`,
  `(${LETTER}|${NUMBER}) (only|ಮಾತ್ರ)`,
  `\\(${LETTER_NAME}\\)`,
]);

/** In a solution. */
const AN_OPTION = anyPhrase([
  'options?|choices?|विकल्प(ों)?|ಆಯ್ಕೆ[\\p{L}\\p{M}]{0,12}|of the above',
  URDU.option,
  '(first|second|third|fourth|last) (one|answer)',
  `(answer|ans|उत्तर|ಉತ್ತರ|${URDU.answer})( is)?[ :-]{1,3}${LETTER}`,
  `${LETTER} (is (the )?(correct|right|wrong|incorrect|answer)|सही|गलत|ಸರಿ|ತಪ್ಪು|${URDU.right}|${URDU.wrong})`,
  `\\(${LETTER_NAME}\\)`,
]);

/** The key and mistakes move with their options. A question that speaks of their order keeps it. */
export function shuffleOptions<Q extends Shuffleable>(question: Q, random: Random): Q {
  if (refersToPosition(question)) return question;

  const { options, correctIndex, mistakes } = question;
  const order = shuffled([...options.entries()], random);
  const newIndexOf = (oldIndex: number): number => order.findIndex(([index]) => index === oldIndex);
  return {
    ...question,
    options: order.map(([, text]) => text),
    correctIndex: correctIndex === null ? null : newIndexOf(correctIndex),
    ...(mistakes && {
      mistakes: mistakes.map((mistake) => ({ ...mistake, option: newIndexOf(mistake.option) })),
    }),
  };
}

function refersToPosition({ options, solution = [] }: Shuffleable): boolean {
  return (
    options.some((text) => OTHER_OPTIONS.test(withPlainLabels(text))) ||
    solution.some((step) => AN_OPTION.test(withPlainLabels(step)))
  );
}

/** Whole words only. `\b` would not do, as it knows only Latin letters. */
function anyPhrase(phrases: string[]): RegExp {
  const inWord = '[\\p{L}\\p{M}\\p{N}]';
  return new RegExp(`(?<!${inWord})(${phrases.join('|')})(?!${inWord})`, 'iu');
}
