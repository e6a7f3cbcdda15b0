import { template } from '../../generator/template';
import { range } from '../../generator/values';
import { terms, tex } from '../../maths/tex';

function inX([squares = 0, xs = 0, constant = 0]: number[]): string {
  return tex`${terms([squares, 'x^2'], [xs, 'x'], [constant, ''])}`;
}

function valueAt(x: number, [squares = 0, xs = 0, constant = 0]: number[]): number {
  return squares * x * x + xs * x + constant;
}

export const distributeOverTwoBrackets = template({
  id: 'distribute-over-two-brackets',
  topicId: 'maths-8-multiplying-expressions',
  values: { a: range(1, 9), b: range(-12, 12), c: range(1, 7), d: range(-12, 12) },
  when: ({ a, b, c, d }) => b * d !== 0 && (a > c || (a === c && b > d)),
  difficulty: ({ b, d }) => {
    if (b > 0 && d > 0) return 'easy';
    return b < 0 && d < 0 ? 'hard' : 'medium';
  },
  numbers: 'integer',
  mistakes: {
    firstAndLastOnly: {
      en: 'Multiplied only first by first and last by last.',
      hi: 'केवल पहले पद को पहले से और अंतिम को अंतिम से गुणा किया।',
    },
    missedAProduct: { en: 'Missed one of the four products.', hi: 'चार गुणनफलों में से एक छोड़ दिया।' },
    constantSign: {
      en: 'Gave the last product the wrong sign.',
      hi: 'अंतिम गुणनफल का चिह्न गलत लिया।',
    },
    middleSign: {
      en: 'Gave one of the x terms the wrong sign.',
      hi: 'x वाले एक पद का चिह्न गलत लिया।',
    },
    addedConstants: {
      en: 'Added the two constants instead of multiplying them.',
      hi: 'दोनों अचर पदों को गुणा करने के बजाय जोड़ दिया।',
    },
    misreadSign: {
      en: 'Used the wrong sign in the first bracket.',
      hi: 'पहले कोष्ठक का चिह्न उलटा ले लिया।',
    },
  },
  ask: ({ a, b, c, d }) => {
    const product = tex`(${terms([a, 'x'], [b, ''])})(${terms([c, 'x'], [d, ''])})`;
    const opened = tex`${terms([a * c, 'x^2'], [a * d, 'x'], [b * c, 'x'], [b * d, ''])}`;
    const key = [a * c, a * d + b * c, b * d];
    return {
      stem: { en: `Expand ${product}.`, hi: `${product} का प्रसार कीजिए।` },
      key,
      wrong: {
        firstAndLastOnly: [a * c, 0, b * d],
        missedAProduct: [a * c, a * d, b * d],
        constantSign: [a * c, a * d + b * c, -b * d],
        middleSign: [a * c, a * d - b * c, b * d],
        addedConstants: [a * c, a * d + b * c, b + d],
        misreadSign: [a * c, a * d - b * c, -b * d],
      },
      steps: [
        {
          en: `Multiply each term by each term: ${opened}.`,
          hi: `हर पद को हर पद से गुणा कीजिए: ${opened}।`,
        },
        { en: `Collect like terms: ${inX(key)}.`, hi: `समान पदों को मिलाइए: ${inX(key)}।` },
      ],
    };
  },
  show: (coefficients) => inX(coefficients),
  // Quadratics that agree at three points are the same.
  isRight: (option, { a, b, c, d }) =>
    [1, 2, 3].every((x) => valueAt(x, option) === (a * x + b) * (c * x + d)),
  flashcard: {
    front: { en: 'Expand (a + b)(c + d).', hi: '(a + b)(c + d) का प्रसार कीजिए।' },
    back: 'ac + ad + bc + bd',
  },
});

export const squareASumOrDifference = template({
  id: 'square-a-sum-or-difference',
  topicId: 'maths-8-square-identities',
  values: { a: range(1, 12), b: range(-15, 15) },
  when: ({ b }) => b !== 0,
  difficulty: ({ a }) => (a === 1 ? 'easy' : 'medium'),
  numbers: 'integer',
  mistakes: {
    noMiddleTerm: {
      en: 'Squared each term and left out the middle term.',
      hi: 'हर पद का वर्ग किया, पर बीच का पद छोड़ दिया।',
    },
    didNotDouble: { en: 'Did not double the middle term.', hi: 'बीच के पद को दुगुना नहीं किया।' },
    middleSign: { en: 'Gave the middle term the wrong sign.', hi: 'बीच के पद का चिह्न गलत लिया।' },
    negativeSquare: {
      en: 'Made the square of the last term negative.',
      hi: 'अंतिम पद के वर्ग को ऋणात्मक कर दिया।',
    },
    coefficientNotSquared: {
      en: 'Squared x but not its coefficient.',
      hi: 'x का वर्ग किया, पर उसके गुणांक का नहीं।',
    },
  },
  ask: ({ a, b }) => {
    const square = tex`(${terms([a, 'x'], [b, ''])})^2`;
    const [first, sign, last] = [terms([a, 'x']), b < 0 ? '-' : '+', Math.abs(b)];
    const identity = tex`(a ${sign} b)^2 = a^2 ${sign} 2ab + b^2`;
    const key = [a * a, 2 * a * b, b * b];
    return {
      stem: { en: `Expand ${square}.`, hi: `${square} का प्रसार कीजिए।` },
      key,
      wrong: {
        noMiddleTerm: [a * a, 0, b * b],
        didNotDouble: [a * a, a * b, b * b],
        middleSign: [a * a, -2 * a * b, b * b],
        negativeSquare: [a * a, 2 * a * b, -b * b],
        coefficientNotSquared: [a, 2 * a * b, b * b],
      },
      steps: [
        { en: `Use ${identity}.`, hi: `सर्वसमिका ${identity} लगाइए।` },
        tex`(${first})^2 ${sign} 2(${first})(${last}) + ${last}^2`,
        inX(key),
      ],
    };
  },
  show: (coefficients) => inX(coefficients),
  isRight: (option, { a, b }) => [1, 2, 3].every((x) => valueAt(x, option) === (a * x + b) ** 2),
  flashcard: {
    front: { en: 'Expand (a + b)² and (a − b)².', hi: '(a + b)² और (a − b)² का प्रसार कीजिए।' },
    back: 'a² + 2ab + b²; a² − 2ab + b²',
  },
});
