import { template } from '../../generator/template';
import { range } from '../../generator/values';
import { numeral } from '../../maths/numbers';
import { terms, tex } from '../../maths/tex';

/** Quadratics that agree at three values of x are the same polynomial. */
const TRIAL_VALUES = [0, 1, 2];

function inOrder(p: number, q: number): number[] {
  return [Math.min(p, q), Math.max(p, q)];
}

export const squareOfTwoVariableBinomial = template({
  id: 'square-of-two-variable-binomial',
  topicId: 'maths-9-expanding-with-identities',
  values: { a: range(1, 12), b: range(-12, 12) },
  when: ({ a, b }) => b !== 0 && a !== Math.abs(b),
  difficulty: ({ a, b }) => (b > 0 && a <= 6 ? 'easy' : 'medium'),
  numbers: 'integer',
  mistakes: {
    noMiddleTerm: {
      en: 'Squared each term and left out the middle term.',
      hi: 'दोनों पदों का वर्ग किया, पर मध्य पद छोड़ दिया।',
    },
    notDoubled: {
      en: 'Did not double the product in the middle term.',
      hi: 'मध्य पद में गुणनफल को दुगुना नहीं किया।',
    },
    middleSign: { en: 'Gave the middle term the wrong sign.', hi: 'मध्य पद का चिह्न गलत लिया।' },
    negativeSquare: {
      en: 'Made the square of a negative term negative.',
      hi: 'ऋणात्मक पद के वर्ग को ऋणात्मक लिखा।',
    },
    coefficientsNotSquared: {
      en: 'Squared the letters but not their coefficients.',
      hi: 'चरों का वर्ग किया, पर उनके गुणांकों का नहीं।',
    },
  },
  ask: ({ a, b }) => {
    const square = tex`(${terms([a, 'x'], [b, 'y'])})^2`;
    const [first, middle, last] = [a * a, 2 * a * b, b * b];
    const sign = b < 0 ? '-' : '+';
    return {
      stem: { en: `Expand ${square}.`, hi: `${square} का प्रसार कीजिए।` },
      key: [first, middle, last],
      wrong: {
        noMiddleTerm: [first, 0, last],
        notDoubled: [first, a * b, last],
        middleSign: [first, -middle, last],
        negativeSquare: b < 0 ? [first, middle, -last] : null,
        coefficientsNotSquared: [a, middle, Math.abs(b)],
      },
      steps: [
        tex`(a ${sign} b)^2 = a^2 ${sign} 2ab + b^2`,
        tex`a = ${terms([a, 'x'])},\ b = ${terms([Math.abs(b), 'y'])},\ 2ab = ${Math.abs(middle)}xy`,
        `${square} = ${tex`${terms([first, 'x^2'], [middle, 'xy'], [last, 'y^2'])}`}`,
      ],
    };
  },
  show: ([first = 0, middle = 0, last = 0]) =>
    tex`${terms([first, 'x^2'], [middle, 'xy'], [last, 'y^2'])}`,
  // Evaluates both expressions with y = 1.
  isRight: ([first = 0, middle = 0, last = 0], { a, b }) =>
    TRIAL_VALUES.every((x) => first * x * x + middle * x + last === (a * x + b) ** 2),
  flashcard: { front: tex`(a \pm b)^2`, back: tex`a^2 \pm 2ab + b^2` },
});

export const factoriseBySumAndProduct = template({
  id: 'factorise-by-sum-and-product',
  topicId: 'maths-9-factorising-with-identities',
  values: { p: range(-15, 15), q: range(-15, 15) },
  when: ({ p, q }) => p < q && p * q !== 0 && p + q !== 0,
  difficulty: ({ p, q }) => {
    if (p > 0) return 'easy';
    return q < 0 ? 'medium' : 'hard';
  },
  numbers: 'integer',
  mistakes: {
    bothSigns: { en: 'Reversed the signs of both numbers.', hi: 'दोनों संख्याओं के चिह्न उलट दिए।' },
    oneSign: { en: 'Reversed the sign of one number.', hi: 'एक संख्या का चिह्न उलट दिया।' },
    productOnly: {
      en: 'Matched the product but did not check the sum.',
      hi: 'गुणनफल मिलाया, पर योग नहीं जाँचा।',
    },
    sumOnly: {
      en: 'Matched the sum but did not check the product.',
      hi: 'योग मिलाया, पर गुणनफल नहीं जाँचा।',
    },
  },
  ask: ({ p, q }) => {
    const trinomial = tex`${terms([1, 'x^2'], [p + q, 'x'], [p * q, ''])}`;
    return {
      stem: { en: `Factorise ${trinomial}.`, hi: `${trinomial} का गुणनखंडन कीजिए।` },
      key: [p, q],
      wrong: {
        bothSigns: inOrder(-p, -q),
        oneSign: inOrder(-p, q),
        productOnly: inOrder(1, p * q),
        sumOnly: p === 1 || q === -1 ? [p - 2, q + 2] : [p - 1, q + 1],
      },
      steps: [
        {
          en: `Look for two numbers with sum ${numeral(p + q)} and product ${numeral(p * q)}: they are ${numeral(p)} and ${numeral(q)}.`,
          hi: `योग ${numeral(p + q)} और गुणनफल ${numeral(p * q)} वाली दो संख्याएँ खोजिए: ये ${numeral(p)} और ${numeral(q)} हैं।`,
        },
        `${trinomial} = ${factors([p, q])}`,
      ],
    };
  },
  show: (constants) => factors(constants),
  isRight: ([m = 0, n = 0], { p, q }) =>
    TRIAL_VALUES.every((x) => (x + m) * (x + n) === x * x + (p + q) * x + p * q),
  flashcard: { front: tex`x^2 + (a + b)x + ab`, back: tex`(x + a)(x + b)` },
});

function factors(constants: number[]): string {
  return tex`${constants.map((constant) => `(${terms([1, 'x'], [constant, ''])})`).join('')}`;
}
