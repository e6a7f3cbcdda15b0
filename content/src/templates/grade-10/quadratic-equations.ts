import type { Bilingual } from '../../bilingual';
import { template } from '../../generator/template';
import { range } from '../../generator/values';
import { isClose } from '../../maths/closeness';
import { fraction, lowestTerms } from '../../maths/fraction';
import { gcd, numeral } from '../../maths/numbers';
import { bracketed, terms, tex } from '../../maths/tex';

function equationOf(a: number, b: number, c: number): string {
  return tex`${terms([a, 'x^2'], [b, 'x'], [c, ''])} = 0`;
}

function withNatureOfRoots(discriminant: number): Bilingual {
  const d = `D = ${numeral(discriminant)}`;
  if (discriminant < 0) return { en: `${d}; no real roots`, hi: `${d}; कोई वास्तविक मूल नहीं` };
  if (discriminant === 0) return { en: `${d}; equal real roots`, hi: `${d}; बराबर वास्तविक मूल` };
  return { en: `${d}; distinct real roots`, hi: `${d}; भिन्न वास्तविक मूल` };
}

function inOrder(p: number, q: number): number[] {
  return [Math.min(p, q), Math.max(p, q)];
}

export const discriminantAndRoots = template({
  id: 'discriminant-and-nature-of-roots',
  topicId: 'maths-10-nature-of-roots',
  values: { a: range(1, 9), b: range(-15, 15), c: range(-15, 20) },
  when: ({ b, c }) => b * c !== 0,
  difficulty: ({ b, c }) => (b > 0 && c > 0 ? 'easy' : 'medium'),
  numbers: 'integer',
  mistakes: {
    added: { en: 'Worked out b² + 4ac.', hi: 'b² + 4ac निकाला।' },
    reversed: { en: 'Worked out 4ac − b².', hi: '4ac − b² निकाला।' },
    notSquared: { en: 'Did not square b.', hi: 'b का वर्ग नहीं किया।' },
    doubled: { en: 'Doubled b instead of squaring it.', hi: 'b का वर्ग करने के बजाय उसे दुगुना किया।' },
    leftOutFour: { en: 'Left out the 4 in 4ac.', hi: '4ac में 4 छोड़ दिया।' },
    negativeSquare: {
      en: 'Made the square of a negative b negative.',
      hi: 'ऋणात्मक b के वर्ग को ऋणात्मक लिखा।',
    },
  },
  ask: ({ a, b, c }) => {
    const fourAC = 4 * a * c;
    const key = b * b - fourAC;
    return {
      stem: {
        en: `Find the discriminant D of ${equationOf(a, b, c)} and the nature of its roots.`,
        hi: `${equationOf(a, b, c)} का विविक्तकर D और मूलों की प्रकृति ज्ञात कीजिए।`,
      },
      key,
      wrong: {
        added: b * b + fourAC,
        reversed: -key,
        notSquared: b - fourAC,
        doubled: 2 * b - fourAC,
        leftOutFour: b * b - a * c,
        negativeSquare: b < 0 ? -b * b - fourAC : null,
      },
      steps: [
        tex`a = ${a},\ b = ${b},\ c = ${c}`,
        `b² − 4ac = ${bracketed(b)}² − 4 × ${a} × ${bracketed(c)} = ${numeral(key)}`,
        withNatureOfRoots(key),
      ],
    };
  },
  show: (discriminant) => withNatureOfRoots(discriminant),
  // The lowest point of the graph is at the height −D/4a.
  isRight: (discriminant, { a, b, c }) => {
    const x = -b / (2 * a);
    return isClose(a * x * x + b * x + c, -discriminant / (4 * a));
  },
  flashcard: {
    front: {
      en: 'What does D = b² − 4ac say about the roots?',
      hi: 'D = b² − 4ac से मूलों के बारे में क्या पता चलता है?',
    },
    back: {
      en: 'D > 0: distinct real roots. D = 0: equal real roots. D < 0: no real roots.',
      hi: 'D > 0: भिन्न वास्तविक मूल। D = 0: बराबर वास्तविक मूल। D < 0: कोई वास्तविक मूल नहीं।',
    },
  },
});

/** The equation is (ax − p)(x − q) = 0. An option holds its two roots, each multiplied by a. */
export const rootsByFactorising = template({
  id: 'roots-of-quadratic-by-factorising',
  topicId: 'maths-10-solving-quadratics',
  values: { a: range(1, 6), p: range(-12, 12), q: range(-9, 12) },
  when: ({ a, p, q }) =>
    p * q !== 0 &&
    gcd(a, p) === 1 &&
    p + a * q !== 0 &&
    Math.abs(a * p * q) <= 240 &&
    (a > 1 || p < q),
  difficulty: ({ a }) => {
    if (a === 1) return 'easy';
    return a <= 3 ? 'medium' : 'hard';
  },
  numbers: 'integer',
  mistakes: {
    bothSigns: {
      en: 'Copied the signs in the factors instead of solving for x.',
      hi: 'x के लिए हल करने के बजाय गुणनखंडों के चिह्न ही लिख दिए।',
    },
    firstSign: {
      en: 'Got the sign wrong when solving the first factor.',
      hi: 'पहले गुणनखंड को हल करते समय चिह्न गलत लिया।',
    },
    secondSign: {
      en: 'Got the sign wrong when solving the second factor.',
      hi: 'दूसरे गुणनखंड को हल करते समय चिह्न गलत लिया।',
    },
    forgotToDivide: {
      en: 'Did not divide by the coefficient of x in a factor.',
      hi: 'गुणनखंड में x के गुणांक से भाग नहीं दिया।',
    },
    dividedOtherRoot: {
      en: 'Divided the wrong root by the coefficient of x².',
      hi: 'x² के गुणांक से गलत मूल को भाग दिया।',
    },
  },
  ask: ({ a, p, q }) => {
    const equation = equationOf(a, -(p + a * q), p * q);
    const [first, second] = [tex`x = ${fraction(p, a)}`, tex`x = ${q}`];
    return {
      stem: { en: `Find the roots of ${equation}.`, hi: `${equation} के मूल ज्ञात कीजिए।` },
      key: inOrder(p, a * q),
      wrong: {
        bothSigns: inOrder(-p, -a * q),
        firstSign: inOrder(-p, a * q),
        secondSign: inOrder(p, -a * q),
        forgotToDivide: p === q ? null : inOrder(a * p, a * q),
        dividedOtherRoot: inOrder(a * p, q),
      },
      steps: [
        { en: 'Split the middle term.', hi: 'मध्य पद को विभक्त कीजिए।' },
        tex`${terms([a, 'x^2'], [-a * q, 'x'], [-p, 'x'], [p * q, ''])} = 0`,
        tex`(${terms([a, 'x'], [-p, ''])})(${terms([1, 'x'], [-q, ''])}) = 0`,
        { en: `${first} or ${second}`, hi: `${first} या ${second}` },
      ],
    };
  },
  show: ([low = 0, high = 0], { a }) => tex`${lowestTerms(low, a)},\ ${lowestTerms(high, a)}`,
  // Puts both roots into the equation as it is printed.
  isRight: (roots, { a, p, q }) =>
    roots.map((root) => root / a).every((x) => isClose(a * x * x - (p + a * q) * x + p * q, 0)),
  flashcard: {
    front: {
      en: 'What are the roots of (x − p)(x − q) = 0?',
      hi: '(x − p)(x − q) = 0 के मूल क्या हैं?',
    },
    back: {
      en: 'p and q, because one of the factors must be 0.',
      hi: 'p और q, क्योंकि कोई एक गुणनखंड 0 होना चाहिए।',
    },
  },
});
