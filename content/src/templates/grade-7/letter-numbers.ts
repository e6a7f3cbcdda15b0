import { template } from '../../generator/template';
import { range } from '../../generator/values';
import { numeral } from '../../maths/numbers';
import { bracketed, terms, tex } from '../../maths/tex';

function inXAndY([x = 0, y = 0, xy = 0]: number[]): string {
  return terms([x, 'x'], [y, 'y'], [xy, 'xy']);
}

export const evaluateWithTwoLetters = template({
  id: 'evaluate-with-two-letters',
  topicId: 'maths-7-evaluating-algebraic-expressions',
  values: { a: range(2, 9), b: range(2, 9), c: range(1, 12), x: range(2, 9), y: range(-5, 9) },
  when: ({ x, y }) => y !== 0 && x !== y,
  difficulty: ({ a, b, x, y }) => (y > 0 && a * x >= b * y ? 'easy' : 'medium'),
  numbers: 'integer',
  mistakes: {
    joinedDigits: {
      en: 'Wrote the value of x beside its coefficient instead of multiplying.',
      hi: 'x के मान को गुणांक से गुणा करने के बजाय उसके साथ लिख दिया।',
    },
    addedCoefficient: {
      en: 'Added x to its coefficient instead of multiplying.',
      hi: 'x को गुणांक से गुणा करने के बजाय उसमें जोड़ दिया।',
    },
    wrongSign: { en: 'Gave the y term the wrong sign.', hi: 'y वाले पद का चिह्न गलत लिया।' },
    swappedValues: { en: 'Swapped the values of x and y.', hi: 'x और y के मान आपस में बदल दिए।' },
    droppedConstant: { en: 'Left out the last term.', hi: 'अंतिम पद छोड़ दिया।' },
    multipliedConstant: {
      en: 'Multiplied the last term by the coefficient of x too.',
      hi: 'अंतिम पद को भी x के गुणांक से गुणा कर दिया।',
    },
    subtractedConstant: {
      en: 'Applied the minus sign to the last term too.',
      hi: 'ऋण चिह्न अंतिम पद पर भी लगा दिया।',
    },
  },
  ask: ({ a, b, c, x, y }) => {
    const expression = tex`${a}x - ${b}y + ${c}`;
    const key = a * x - b * y + c;
    const substituted = `${a} × ${x} − ${b} × ${bracketed(y)} + ${c}`;
    return {
      stem: {
        en: `Find the value of ${expression} when x = ${x} and y = ${numeral(y)}.`,
        hi: `x = ${x} और y = ${numeral(y)} होने पर ${expression} का मान ज्ञात कीजिए।`,
      },
      key,
      wrong: {
        joinedDigits: 10 * a + x - b * y + c,
        addedCoefficient: a + x - b * y + c,
        wrongSign: a * x + b * y + c,
        swappedValues: a * y - b * x + c,
        droppedConstant: key - c,
        multipliedConstant: a * (x + c) - b * y,
        subtractedConstant: key - 2 * c,
      },
      steps: [
        { en: `Put in the values: ${substituted}.`, hi: `मान रखिए: ${substituted}।` },
        `${a * x} − ${bracketed(b * y)} + ${c} = ${numeral(key)}`,
      ],
    };
  },
  // Works back from the option to x.
  isRight: (value, { a, b, c, x, y }) => (value - c + b * y) / a === x,
  flashcard: { front: { en: 'What does 4n mean?', hi: '4n का क्या अर्थ है?' }, back: '4 × n' },
});

export const subtractLikeTerms = template({
  id: 'subtract-like-terms',
  topicId: 'maths-7-like-terms',
  values: { a: range(2, 15), b: range(-12, 12), c: range(1, 12), d: range(-12, 12) },
  when: ({ a, b, c, d }) => b * d !== 0 && a !== c && b !== d,
  difficulty: ({ d }) => (d > 0 ? 'medium' : 'hard'),
  numbers: 'integer',
  mistakes: {
    keptLastSign: {
      en: 'Did not change the sign of the last term.',
      hi: 'अंतिम पद का चिह्न नहीं बदला।',
    },
    addedXTerms: {
      en: 'Added the x terms instead of subtracting.',
      hi: 'x वाले पदों को घटाने के बजाय जोड़ दिया।',
    },
    added: { en: 'Added the two expressions.', hi: 'दोनों व्यंजकों को जोड़ दिया।' },
    backwards: {
      en: 'Subtracted the first expression from the second.',
      hi: 'दूसरे व्यंजक में से पहला घटा दिया।',
    },
    mergedUnlikeTerms: {
      en: 'Merged unlike terms into one.',
      hi: 'असमान पदों को मिलाकर एक पद बना दिया।',
    },
  },
  ask: ({ a, b, c, d }) => {
    const expression = tex`(${inXAndY([a, b])}) - (${inXAndY([c, d])})`;
    const opened = tex`${terms([a, 'x'], [b, 'y'], [-c, 'x'], [-d, 'y'])}`;
    const key = [a - c, b - d];
    const simplified = tex`${inXAndY(key)}`;
    return {
      stem: { en: `Simplify ${expression}.`, hi: `${expression} को सरल कीजिए।` },
      key,
      wrong: {
        keptLastSign: [a - c, b + d],
        addedXTerms: [a + c, b - d],
        added: [a + c, b + d],
        backwards: [c - a, d - b],
        mergedUnlikeTerms: [0, 0, a - c + b - d],
      },
      steps: [
        { en: `Remove the brackets: ${opened}.`, hi: `कोष्ठक हटाइए: ${opened}।` },
        { en: `Collect like terms: ${simplified}.`, hi: `समान पदों को मिलाइए: ${simplified}।` },
      ],
    };
  },
  show: (coefficients) => tex`${inXAndY(coefficients)}`,
  // Evaluates both expressions at several points.
  isRight: ([p = 0, q = 0, r = 0], { a, b, c, d }) =>
    [1, 2].every((x) =>
      [3, 5].every((y) => p * x + q * y + r * x * y === a * x + b * y - (c * x + d * y)),
    ),
  flashcard: {
    front: {
      en: 'Which terms can be combined into one?',
      hi: 'किन पदों को मिलाकर एक पद बना सकते हैं?',
    },
    back: { en: 'Only like terms, such as 5x and 3x.', hi: 'केवल समान पदों को, जैसे 5x और 3x।' },
  },
});
