import type { Difficulty } from '@clicker/core/rows/question-details';
import { template } from '../../generator/template';
import { range } from '../../generator/values';
import { isClose } from '../../maths/closeness';
import { type Fraction, fraction, lowestTerms } from '../../maths/fraction';
import { numeral } from '../../maths/numbers';
import { terms, tex } from '../../maths/tex';

interface OfZeroes {
  written: string;
  difficulty: Difficulty;
  /** The same expression in the sum and the product, where it is not one of them. */
  rewritten: string | null;
  /** The zeroes have the sum s/a and the product p/a. */
  fromCoefficients: (s: number, p: number, a: number) => Fraction;
  fromZeroes: (alpha: number, beta: number) => number;
}

const EXPRESSIONS: OfZeroes[] = [
  {
    written: String.raw`\alpha + \beta`,
    difficulty: 'easy',
    rewritten: null,
    fromCoefficients: (s, _p, a) => lowestTerms(s, a),
    fromZeroes: (alpha, beta) => alpha + beta,
  },
  {
    written: String.raw`\alpha\beta`,
    difficulty: 'easy',
    rewritten: null,
    fromCoefficients: (_s, p, a) => lowestTerms(p, a),
    fromZeroes: (alpha, beta) => alpha * beta,
  },
  {
    written: String.raw`\frac{1}{\alpha} + \frac{1}{\beta}`,
    difficulty: 'medium',
    rewritten: String.raw`\frac{\alpha + \beta}{\alpha\beta}`,
    fromCoefficients: (s, p) => lowestTerms(s, p),
    fromZeroes: (alpha, beta) => 1 / alpha + 1 / beta,
  },
  {
    written: String.raw`\alpha^2 + \beta^2`,
    difficulty: 'hard',
    rewritten: String.raw`(\alpha + \beta)^2 - 2\alpha\beta`,
    fromCoefficients: (s, p, a) => lowestTerms(s * s - 2 * p * a, a * a),
    fromZeroes: (alpha, beta) => alpha ** 2 + beta ** 2,
  },
];

export const expressionInZeroes = template({
  id: 'expression-in-zeroes-of-quadratic',
  topicId: 'maths-10-zeroes-and-coefficients',
  values: { a: range(1, 9), b: range(-15, 15), c: range(-20, 20), asked: EXPRESSIONS },
  when: ({ a, b, c }) => b * c !== 0 && Math.abs(b) !== Math.abs(c) && b * b > 4 * a * c,
  difficulty: ({ asked }) => asked.difficulty,
  numbers: 'integer',
  mistakes: {
    signOfSum: { en: 'Took the sum of the zeroes as b/a.', hi: 'शून्यकों का योग b/a लिया।' },
    signOfProduct: {
      en: 'Took the product of the zeroes as −c/a.',
      hi: 'शून्यकों का गुणनफल −c/a लिया।',
    },
    swappedFormulas: {
      en: 'Swapped the formulas for the sum and the product.',
      hi: 'योग और गुणनफल के सूत्र आपस में बदल दिए।',
    },
    swappedCoefficients: {
      en: 'Swapped the coefficients b and c.',
      hi: 'गुणांक b और c आपस में बदल दिए।',
    },
    forgotA: { en: 'Did not divide by the coefficient of x².', hi: 'x² के गुणांक से भाग नहीं दिया।' },
    inverted: { en: 'Wrote the final fraction upside down.', hi: 'अंतिम भिन्न को उलटकर लिखा।' },
    gaveSum: { en: 'Gave the sum of the zeroes.', hi: 'शून्यकों का योग बता दिया।' },
    gaveProduct: { en: 'Gave the product of the zeroes.', hi: 'शून्यकों का गुणनफल बता दिया।' },
  },
  ask: ({ a, b, c, asked: { written, rewritten, fromCoefficients } }) => {
    const polynomial = tex`${terms([a, 'x^2'], [b, 'x'], [c, ''])}`;
    const key = fromCoefficients(-b, c, a);
    return {
      stem: {
        en: `α and β are the zeroes of ${polynomial}. Find ${tex`${written}`}.`,
        hi: `α और β बहुपद ${polynomial} के शून्यक हैं। ${tex`${written}`} ज्ञात कीजिए।`,
      },
      key,
      wrong: {
        signOfSum: fromCoefficients(b, c, a),
        signOfProduct: fromCoefficients(-b, -c, a),
        swappedFormulas: fromCoefficients(c, -b, a),
        swappedCoefficients: fromCoefficients(-c, b, a),
        forgotA: fromCoefficients(-b, c, 1),
        inverted: fraction(key.denominator, key.numerator),
        gaveSum: lowestTerms(-b, a),
        gaveProduct: lowestTerms(c, a),
      },
      steps: [
        tex`a = ${a},\ b = ${b},\ c = ${c}`,
        tex`\alpha + \beta = -\frac{b}{a} = ${lowestTerms(-b, a)}`,
        tex`\alpha\beta = \frac{c}{a} = ${lowestTerms(c, a)}`,
        ...(rewritten === null ? [] : [`${tex`${written}`} = ${tex`${rewritten} = ${key}`}`]),
      ],
    };
  },
  // Finds the zeroes themselves.
  isRight: ({ value }, { a, b, c, asked }) => {
    const root = Math.sqrt(b * b - 4 * a * c);
    return isClose(value, asked.fromZeroes((-b + root) / (2 * a), (-b - root) / (2 * a)));
  },
  flashcard: {
    front: {
      en: 'What are the sum and the product of the zeroes of ax² + bx + c?',
      hi: 'ax² + bx + c के शून्यकों का योग और गुणनफल क्या है?',
    },
    back: tex`\alpha + \beta = -\frac{b}{a},\quad \alpha\beta = \frac{c}{a}`,
  },
});

export const coefficientFromZero = template({
  id: 'coefficient-from-a-known-zero',
  topicId: 'maths-10-zeroes-of-polynomials',
  values: { a: range(1, 6), zero: range(-6, 6), c: range(-40, 40) },
  when: ({ a, zero, c }) =>
    Math.abs(zero) > 1 && c !== 0 && c % zero === 0 && a * zero ** 2 + c !== 0,
  difficulty: ({ a, zero }) => (a === 1 && zero > 0 ? 'easy' : 'medium'),
  numbers: 'integer',
  mistakes: {
    wrongSign: { en: 'Put in the zero with the opposite sign.', hi: 'शून्यक को उलटे चिह्न के साथ रखा।' },
    forgotToDivide: {
      en: 'Did not divide by the coefficient of k.',
      hi: 'k के गुणांक से भाग नहीं दिया।',
    },
    notSquared: {
      en: 'Did not square the zero in the x² term.',
      hi: 'x² वाले पद में शून्यक का वर्ग नहीं किया।',
    },
    droppedConstant: { en: 'Left out the constant term.', hi: 'अचर पद छोड़ दिया।' },
    signOfConstant: {
      en: 'Moved the constant across without changing its sign.',
      hi: 'अचर पद को दूसरी ओर ले जाते समय चिह्न नहीं बदला।',
    },
  },
  ask: ({ a, zero, c }) => {
    const polynomial = tex`${terms([a, 'x^2'], [1, 'kx'], [c, ''])}`;
    const first = a * zero ** 2;
    const key = -(first + c) / zero;
    return {
      stem: {
        en: `If ${numeral(zero)} is a zero of ${polynomial}, find k.`,
        hi: `यदि ${numeral(zero)} बहुपद ${polynomial} का एक शून्यक है, तो k ज्ञात कीजिए।`,
      },
      key,
      wrong: {
        wrongSign: -key,
        forgotToDivide: -(first + c),
        notSquared: -(a * zero + c) / zero,
        droppedConstant: -first / zero,
        signOfConstant: (c - first) / zero,
      },
      steps: [
        {
          en: `The polynomial is 0 at x = ${numeral(zero)}.`,
          hi: `x = ${numeral(zero)} पर बहुपद का मान 0 है।`,
        },
        tex`${terms([first, ''], [zero, 'k'], [c, ''])} = 0`,
        tex`${zero}k = ${-(first + c)}`,
        tex`k = ${key}`,
      ],
    };
  },
  isRight: (k, { a, zero, c }) => a * zero ** 2 + k * zero + c === 0,
  flashcard: {
    front: { en: 'When is k a zero of the polynomial p(x)?', hi: 'k बहुपद p(x) का शून्यक कब होता है?' },
    back: tex`p(k) = 0`,
  },
});
