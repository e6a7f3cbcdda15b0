import type { Difficulty } from '@clicker/core/rows/question-details';
import type { Bilingual } from '../../bilingual';
import { template } from '../../generator/template';
import { range } from '../../generator/values';
import { sum, wholeNumbers } from '../../maths/numbers';

interface Sequence {
  rule: Bilingual;
  difficulty: Difficulty;
  /** Positions are counted from 1. */
  term: (position: number) => number;
  /** Written out by hand, to check `term` against. A question goes no farther than this. */
  listed: number[];
}

function virahanka(position: number): number {
  let [current, next] = [1, 2];
  for (let step = 1; step < position; step++) [current, next] = [next, current + next];
  return current;
}

const SEQUENCES: Sequence[] = [
  {
    rule: {
      en: 'These are square numbers: 1 × 1, 2 × 2, 3 × 3 and so on.',
      hi: 'ये वर्ग संख्याएँ हैं: 1 × 1, 2 × 2, 3 × 3 आदि।',
    },
    difficulty: 'easy',
    term: (n) => n * n,
    listed: [1, 4, 9, 16, 25, 36, 49, 64, 81, 100, 121, 144, 169, 196, 225],
  },
  {
    rule: {
      en: 'These are triangular numbers: each gap is 1 more than the last.',
      hi: 'ये त्रिभुजाकार संख्याएँ हैं: हर अंतर पिछले से 1 अधिक है।',
    },
    difficulty: 'easy',
    term: (n) => (n * (n + 1)) / 2,
    listed: [1, 3, 6, 10, 15, 21, 28, 36, 45, 55, 66, 78, 91, 105, 120],
  },
  {
    rule: {
      en: 'These are powers of 2: each is twice the last.',
      hi: 'ये 2 की घातें हैं: हर संख्या पिछली की दोगुनी है।',
    },
    difficulty: 'easy',
    term: (n) => 2 ** (n - 1),
    listed: [1, 2, 4, 8, 16, 32, 64, 128, 256, 512, 1024],
  },
  {
    rule: {
      en: 'These are powers of 3: each is three times the last.',
      hi: 'ये 3 की घातें हैं: हर संख्या पिछली की तिगुनी है।',
    },
    difficulty: 'medium',
    term: (n) => 3 ** (n - 1),
    listed: [1, 3, 9, 27, 81, 243, 729, 2187],
  },
  {
    rule: {
      en: 'These are Virahanka numbers: each is the sum of the two before it.',
      hi: 'ये विरहांक संख्याएँ हैं: हर संख्या पिछली दो का योग है।',
    },
    difficulty: 'medium',
    term: virahanka,
    listed: [1, 2, 3, 5, 8, 13, 21, 34, 55, 89, 144, 233, 377],
  },
  {
    rule: {
      en: 'These are cubes: 1 × 1 × 1, 2 × 2 × 2 and so on.',
      hi: 'ये घन संख्याएँ हैं: 1 × 1 × 1, 2 × 2 × 2 आदि।',
    },
    difficulty: 'hard',
    term: (n) => n ** 3,
    listed: [1, 8, 27, 64, 125, 216, 343, 512, 729, 1000],
  },
  {
    rule: { en: 'Each gap is 6 more than the last.', hi: 'हर अंतर पिछले से 6 अधिक है।' },
    difficulty: 'hard',
    term: (n) => 3 * n * (n - 1) + 1,
    listed: [1, 7, 19, 37, 61, 91, 127, 169, 217, 271],
  },
];

export const continueNamedSequence = template({
  id: 'continue-named-sequence',
  topicId: 'maths-6-number-sequences',
  values: { sequence: SEQUENCES, position: range(6, 15) },
  when: ({ sequence, position }) => position <= sequence.listed.length,
  difficulty: ({ sequence }) => sequence.difficulty,
  mistakes: {
    repeatedLastGap: {
      en: 'Added the last gap again, though the gaps are growing.',
      hi: 'आखिरी अंतर ही फिर जोड़ दिया, जबकि अंतर बढ़ रहे हैं।',
    },
    usedFirstGap: {
      en: 'Added the gap between the first two numbers.',
      hi: 'पहली दो संख्याओं का अंतर जोड़ दिया।',
    },
    gapGrewByOne: { en: 'Made the gap grow by only 1.', hi: 'अंतर को केवल 1 बढ़ाया।' },
    skippedOne: { en: 'Skipped a number of the sequence.', hi: 'अनुक्रम की एक संख्या छोड़ दी।' },
    doubled: { en: 'Doubled the last number.', hi: 'आखिरी संख्या को दोगुना कर दिया।' },
    addedLastTwo: { en: 'Added the last two numbers.', hi: 'आखिरी दो संख्याएँ जोड़ दीं।' },
  },
  ask: ({ sequence: { term, rule }, position }) => {
    const shown = wholeNumbers(position - 5, position - 1)
      .map(term)
      .join(', ');
    const [before, last, next] = [term(position - 2), term(position - 1), term(position)];
    const gap = last - before;
    return {
      stem: {
        en: `Which number comes next in the sequence ${shown}, …?`,
        hi: `अनुक्रम ${shown}, … में अगली संख्या कौन-सी है?`,
      },
      key: next,
      wrong: {
        repeatedLastGap: last + gap,
        usedFirstGap: last + term(position - 4) - term(position - 5),
        gapGrewByOne: last + gap + 1,
        skippedOne: term(position + 1),
        doubled: last * 2,
        addedLastTwo: last + before,
      },
      steps: [
        rule,
        { en: `So ${next} comes after ${last}.`, hi: `इसलिए ${last} के बाद ${next} आता है।` },
      ],
    };
  },
  isRight: (option, { sequence, position }) => option === sequence.listed[position - 1],
  flashcard: {
    front: { en: 'How do you look for the rule of a sequence?', hi: 'अनुक्रम का नियम कैसे खोजते हैं?' },
    back: {
      en: 'See what is added or multiplied at each step, and test it on every number.',
      hi: 'देखिए कि हर बार क्या जुड़ता या गुणा होता है, फिर उसे हर संख्या पर जाँचिए।',
    },
  },
});

export const sumThatMakesSquare = template({
  id: 'sum-that-makes-square',
  topicId: 'maths-6-related-sequences',
  values: { side: range(6, 50), isUpAndDown: [true, false] },
  difficulty: ({ side, isUpAndDown }) => (isUpAndDown || side <= 12 ? 'medium' : 'hard'),
  mistakes: {
    squareBefore: {
      en: 'Took the square number before the right one.',
      hi: 'सही वर्ग संख्या से पहले वाली वर्ग संख्या ले ली।',
    },
    doubled: {
      en: 'Doubled the number instead of squaring it.',
      hi: 'संख्या का वर्ग करने के बजाय उसे दोगुना किया।',
    },
    triangular: {
      en: 'Found a triangular number instead of a square number.',
      hi: 'वर्ग संख्या के बजाय त्रिभुजाकार संख्या निकाली।',
    },
    squareAfter: {
      en: 'Took the square number after the right one.',
      hi: 'सही वर्ग संख्या के बाद वाली वर्ग संख्या ले ली।',
    },
    extraRow: {
      en: 'Counted one row too many in the square of dots.',
      hi: 'बिंदुओं के वर्ग में एक पंक्ति अधिक गिन ली।',
    },
    squaredLast: {
      en: 'Squared the last odd number, not how many there are.',
      hi: 'विषम संख्याओं की गिनती के बजाय आखिरी संख्या का वर्ग किया।',
    },
  },
  ask: ({ side, isUpAndDown }) => {
    const lastOdd = 2 * side - 1;
    const series = isUpAndDown
      ? `1 + 2 + … + ${side - 1} + ${side} + ${side - 1} + … + 2 + 1`
      : `1 + 3 + 5 + 7 + … + ${lastOdd}`;
    const reason = isUpAndDown
      ? {
          en: `Counting up to ${side} and back fills a square of dots of side ${side}.`,
          hi: `${side} तक जाकर लौटने वाली गिनती से ${side} × ${side} बिंदुओं का वर्ग बनता है।`,
        }
      : {
          en: `These are the first ${side} odd numbers. They fill a square of dots of side ${side}.`,
          hi: `ये पहली ${side} विषम संख्याएँ हैं। इनसे ${side} × ${side} बिंदुओं का वर्ग बनता है।`,
        };
    return {
      stem: {
        en: `Use a pattern to find ${series}.`,
        hi: `पैटर्न की सहायता से ${series} का मान ज्ञात कीजिए।`,
      },
      key: side * side,
      wrong: {
        squareBefore: (side - 1) ** 2,
        doubled: side * 2,
        triangular: (side * (side + 1)) / 2,
        squareAfter: (side + 1) ** 2,
        extraRow: side * (side + 1),
        squaredLast: isUpAndDown ? null : lastOdd ** 2,
      },
      steps: [reason, `${side} × ${side} = ${side * side}`],
    };
  },
  // Adds the numbers one by one.
  isRight: (option, { side, isUpAndDown }) => {
    const rising = wholeNumbers(1, side);
    return (
      option ===
      sum(isUpAndDown ? [...rising, ...rising.slice(0, -1)] : rising.map((n) => 2 * n - 1))
    );
  },
  flashcard: {
    front: {
      en: 'What kind of number do 1 + 3 + 5 and 1 + 2 + 3 + 2 + 1 make?',
      hi: '1 + 3 + 5 और 1 + 2 + 3 + 2 + 1 जैसे योगों से कैसी संख्या बनती है?',
    },
    back: { en: 'A square number: both are 3 × 3.', hi: 'वर्ग संख्या: दोनों 3 × 3 हैं।' },
  },
});
