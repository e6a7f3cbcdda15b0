import { template } from '../../generator/template';
import { range } from '../../generator/values';
import { borrowWithoutReducing, subtractSmallerFromLarger } from '../../maths/column-slips';
import { digitsOf } from '../../maths/numbers';

function arrangements(digits: number[]): number[] {
  if (digits.length === 1) return digits;
  return digits.flatMap((last, index) =>
    arrangements(digits.filter((_digit, other) => other !== index)).map(
      (start) => start * 10 + last,
    ),
  );
}

export const kaprekarStep = template({
  id: 'kaprekar-step',
  topicId: 'maths-6-number-rules',
  values: { a: range(1, 6), b: range(2, 7), c: range(3, 8), d: range(4, 9) },
  when: ({ a, b, c, d }) => a < b && b < c && c < d,
  difficulty: 'medium',
  mistakes: {
    added: {
      en: 'Added the two numbers instead of subtracting.',
      hi: 'दोनों संख्याएँ घटाने के बजाय जोड़ दीं।',
    },
    smallerFromLarger: {
      en: 'Took the smaller digit from the larger in every column.',
      hi: 'हर स्थान पर बड़े अंक में से छोटा अंक घटा दिया।',
    },
    didNotReduce: {
      en: 'Borrowed, but did not reduce the digit that lent.',
      hi: 'उधार लिया, पर उधार देने वाला अंक कम नहीं किया।',
    },
    givenAsSmallest: {
      en: 'Used the given number in place of the smallest.',
      hi: 'सबसे छोटी संख्या की जगह दी गई संख्या ले ली।',
    },
    givenAsLargest: {
      en: 'Used the given number in place of the largest.',
      hi: 'सबसे बड़ी संख्या की जगह दी गई संख्या ले ली।',
    },
    needlessBorrow: {
      en: 'Reduced the thousands digit, which had lent nothing.',
      hi: 'हज़ार के अंक से उधार नहीं लिया, फिर भी उसे कम कर दिया।',
    },
  },
  ask: ({ a, b, c, d }) => {
    const given = Number([c, a, d, b].join(''));
    const largest = Number([d, c, b, a].join(''));
    const smallest = Number(digitsOf(largest).reverse().join(''));
    const difference = largest - smallest;
    return {
      stem: {
        en: `Rearrange the digits of ${given} to make the largest and the smallest number. What is their difference?`,
        hi: `${given} के अंकों का क्रम बदलकर सबसे बड़ी और सबसे छोटी संख्या बनाइए। उनका अंतर क्या है?`,
      },
      key: difference,
      wrong: {
        added: largest + smallest,
        smallerFromLarger: subtractSmallerFromLarger(largest, smallest),
        didNotReduce: borrowWithoutReducing(largest, smallest),
        givenAsSmallest: largest - given,
        givenAsLargest: given - smallest,
        needlessBorrow: difference - 1000,
      },
      steps: [
        {
          en: `The largest is ${largest} and the smallest is ${smallest}.`,
          hi: `सबसे बड़ी संख्या ${largest} और सबसे छोटी ${smallest} है।`,
        },
        `${largest} − ${smallest} = ${difference}`,
      ],
    };
  },
  // Tries every order of the digits.
  isRight: (option, { a, b, c, d }) => {
    const numbers = arrangements([a, b, c, d]);
    return Math.min(...numbers) + option === Math.max(...numbers);
  },
  flashcard: {
    front: {
      en: 'How do you make the largest number from some digits?',
      hi: 'दिए गए अंकों से सबसे बड़ी संख्या कैसे बनाते हैं?',
    },
    back: {
      en: 'Write them from the largest digit to the smallest.',
      hi: 'अंकों को घटते क्रम में लिखकर।',
    },
  },
});

/** The numbers after `start`, when an even number is halved and an odd one goes to `ifOdd`. */
function follow(start: number, steps: number, ifOdd: (odd: number) => number): number[] {
  if (steps === 0) return [];
  const next = start % 2 === 0 ? start / 2 : ifOdd(start);
  return [next, ...follow(next, steps - 1, ifOdd)];
}

/** Every number from which the Collatz rule reaches `end` in that many steps. */
function origins(end: number, steps: number): number[] {
  if (steps === 0) return [end];
  const before = end % 6 === 4 ? [end * 2, (end - 1) / 3] : [end * 2];
  return before.flatMap((number) => origins(number, steps - 1));
}

export const followCollatzRule = template({
  id: 'follow-collatz-rule',
  topicId: 'maths-6-number-rules',
  values: { start: range(5, 100), steps: range(2, 5) },
  difficulty: ({ steps }) => {
    if (steps === 2) return 'easy';
    return steps === 3 ? 'medium' : 'hard';
  },
  mistakes: {
    stepTooFew: { en: 'Stopped one step early.', hi: 'एक चरण पहले रुक गए।' },
    stepTooMany: { en: 'Went one step too far.', hi: 'एक चरण आगे चले गए।' },
    forgotOne: { en: 'Multiplied by 3, but did not add 1.', hi: '3 से गुणा किया, पर 1 नहीं जोड़ा।' },
    addedFirst: { en: 'Added 1 before multiplying by 3.', hi: '3 से गुणा करने से पहले 1 जोड़ दिया।' },
    forgotThree: { en: 'Added 1, but did not multiply by 3.', hi: '1 जोड़ा, पर 3 से गुणा नहीं किया।' },
    subtractedOne: { en: 'Subtracted 1 instead of adding it.', hi: '1 जोड़ने के बजाय घटा दिया।' },
  },
  ask: ({ start, steps }) => {
    const endWith = (ifOdd: (odd: number) => number): number =>
      follow(start, steps, ifOdd).at(-1) ?? start;
    const path = [start, ...follow(start, steps + 1, (odd) => 3 * odd + 1)];
    return {
      stem: {
        en: `Rule: halve an even number; multiply an odd number by 3 and add 1. Start at ${start} and use the rule ${steps} times. What do you get?`,
        hi: `नियम: सम संख्या को आधा कीजिए; विषम संख्या को 3 से गुणा करके 1 जोड़िए। ${start} से शुरू करके यह नियम ${steps} बार लगाने पर क्या मिलेगा?`,
      },
      key: path[steps] ?? start,
      wrong: {
        stepTooFew: path[steps - 1] ?? null,
        stepTooMany: path[steps + 1] ?? null,
        forgotOne: endWith((odd) => 3 * odd),
        addedFirst: endWith((odd) => 3 * (odd + 1)),
        forgotThree: endWith((odd) => odd + 1),
        subtractedOne: endWith((odd) => 3 * odd - 1),
      },
      steps: path
        .slice(0, steps)
        .map((number) =>
          number % 2 === 0
            ? `${number} ÷ 2 = ${number / 2}`
            : `${number} × 3 + 1 = ${number * 3 + 1}`,
        ),
    };
  },
  // Runs the rule backwards from the option.
  isRight: (option, { start, steps }) => origins(option, steps).includes(start),
  flashcard: {
    front: { en: 'What is the rule of a Collatz sequence?', hi: 'कोलाट्ज़ अनुक्रम का नियम क्या है?' },
    back: {
      en: 'Even: halve it. Odd: multiply by 3 and add 1.',
      hi: 'सम हो तो आधा कीजिए। विषम हो तो 3 से गुणा करके 1 जोड़िए।',
    },
  },
});
