import { template } from '../../generator/template';
import { range } from '../../generator/values';
import { sum } from '../../maths/numbers';

/** 9, [−4, 2] gives 9 − 4 + 2. */
function chain(first: number, rest: number[]): string {
  return [first, ...rest.map((term) => `${term < 0 ? '−' : '+'} ${Math.abs(term)}`)].join(' ');
}

export const evaluateTermByTerm = template({
  id: 'evaluate-term-by-term',
  topicId: 'maths-7-order-of-operations',
  values: {
    start: range(10, 60),
    a: range(2, 12),
    b: range(3, 12),
    quotient: range(2, 12),
    divisor: range(2, 9),
  },
  difficulty: ({ a, b, quotient, divisor }) =>
    Math.max(a * b, quotient * divisor) <= 40 ? 'easy' : 'medium',
  mistakes: {
    leftToRight: {
      en: 'Worked from left to right, ignoring the terms.',
      hi: 'पदों पर ध्यान दिए बिना बाएँ से दाएँ हल किया।',
    },
    addedFirst: { en: 'Added before multiplying.', hi: 'गुणा करने से पहले जोड़ दिया।' },
    dividedLast: { en: 'Left the division until the very end.', hi: 'भाग सबसे अंत में दिया।' },
    subtractedFirst: { en: 'Subtracted before multiplying.', hi: 'गुणा करने से पहले घटा दिया।' },
    addedLastTerm: {
      en: 'Added the last term instead of subtracting it.',
      hi: 'अंतिम पद को घटाने के बजाय जोड़ दिया।',
    },
    skippedDivision: { en: 'Left out the division.', hi: 'भाग देना छोड़ दिया।' },
    addedFactors: { en: 'Added where it says multiply.', hi: 'गुणा की जगह जोड़ दिया।' },
    tableSlip: {
      en: 'Stopped one step short in the multiplication table.',
      hi: 'पहाड़े में एक कदम पहले रुक गए।',
    },
    droppedLastTerm: { en: 'Left out the last term.', hi: 'अंतिम पद छोड़ दिया।' },
  },
  ask: ({ start, a, b, quotient, divisor }) => {
    const dividend = quotient * divisor;
    const expression = `${start} + ${a} × ${b} − ${dividend} ÷ ${divisor}`;
    const key = start + a * b - quotient;
    return {
      stem: { en: `Find the value of ${expression}.`, hi: `${expression} का मान ज्ञात कीजिए।` },
      key,
      wrong: {
        leftToRight: ((start + a) * b - dividend) / divisor,
        addedFirst: (start + a) * b - quotient,
        dividedLast: (start + a * b - dividend) / divisor,
        subtractedFirst: start + a * (b - quotient),
        addedLastTerm: start + a * b + quotient,
        skippedDivision: start + a * b - dividend,
        addedFactors: start + a + b - quotient,
        tableSlip: key - a,
        droppedLastTerm: start + a * b,
      },
      steps: [
        {
          en: `Work out each term first: ${a} × ${b} = ${a * b} and ${dividend} ÷ ${divisor} = ${quotient}.`,
          hi: `पहले हर पद का मान निकालिए: ${a} × ${b} = ${a * b} और ${dividend} ÷ ${divisor} = ${quotient}।`,
        },
        `${start} + ${a * b} − ${quotient} = ${key}`,
      ],
    };
  },
  // Undoes the operations, last one first.
  isRight: (value, { start, a, b, quotient }) => (value + quotient - start) / b === a,
  flashcard: {
    front: {
      en: 'With no brackets, which operations come first?',
      hi: 'कोष्ठक न हों, तो कौन-सी संक्रियाएँ पहले करते हैं?',
    },
    back: {
      en: '× and ÷ inside each term, then + and −.',
      hi: 'पहले हर पद के भीतर × और ÷, फिर + और −।',
    },
  },
});

export const removeBracketsAfterMinus = template({
  id: 'remove-brackets-after-minus',
  topicId: 'maths-7-removing-brackets',
  values: { start: range(60, 200), a: range(21, 59), b: range(-20, 20), c: range(-20, 20) },
  when: ({ start, a, b, c }) =>
    b * c !== 0 && Math.abs(b) !== Math.abs(c) && a + b + c > 0 && a + b + c < start,
  difficulty: ({ b, c }) => (b > 0 && c > 0 ? 'medium' : 'hard'),
  numbers: 'integer',
  mistakes: {
    onlyErasedBrackets: {
      en: 'Applied the minus sign to the first term only.',
      hi: 'ऋण चिह्न केवल पहले पद पर लगाया।',
    },
    keptMiddleSign: {
      en: 'Did not change the sign of the middle term in the brackets.',
      hi: 'कोष्ठक के बीच वाले पद का चिह्न नहीं बदला।',
    },
    keptLastSign: {
      en: 'Did not change the sign of the last term.',
      hi: 'अंतिम पद का चिह्न नहीं बदला।',
    },
    addedTheBrackets: {
      en: 'Added the brackets instead of subtracting them.',
      hi: 'कोष्ठक को घटाने के बजाय जोड़ दिया।',
    },
  },
  ask: ({ start, a, b, c }) => {
    const expression = `${start} − (${chain(a, [b, c])})`;
    const key = [-a, -b, -c];
    return {
      stem: {
        en: `Which expression is equal to ${expression}?`,
        hi: `कौन-सा व्यंजक ${expression} के बराबर है?`,
      },
      key,
      wrong: {
        onlyErasedBrackets: [-a, b, c],
        keptMiddleSign: [-a, b, -c],
        keptLastSign: [-a, -b, c],
        addedTheBrackets: [a, b, c],
      },
      steps: [
        {
          en: 'A minus sign stands before the brackets, so every term inside changes its sign.',
          hi: 'कोष्ठक से पहले ऋण चिह्न है, इसलिए भीतर के हर पद का चिह्न बदलेगा।',
        },
        `${expression} = ${chain(start, key)}`,
      ],
    };
  },
  show: (rest, { start }) => chain(start, rest),
  // Evaluates both expressions.
  isRight: (rest, { start, a, b, c }) => start + sum(rest) === start - (a + b + c),
  flashcard: {
    front: { en: 'Write a − (b − c) without brackets.', hi: 'a − (b − c) को बिना कोष्ठक के लिखिए।' },
    back: 'a − b + c',
  },
});
