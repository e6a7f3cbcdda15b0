import { triangle } from '../../figures/triangle';
import { template } from '../../generator/template';
import { range } from '../../generator/values';
import { exact } from '../../maths/numbers';

const TRIPLES = [
  { a: 3, b: 4, c: 5 },
  { a: 5, b: 12, c: 13 },
  { a: 8, b: 15, c: 17 },
  { a: 7, b: 24, c: 25 },
  { a: 20, b: 21, c: 29 },
  { a: 12, b: 35, c: 37 },
  { a: 9, b: 40, c: 41 },
];

const LARGEST_UNDER_ROOT = 200;

function rootOf(square: number): string {
  const root = Math.sqrt(square);
  return Number.isInteger(root) ? String(root) : `√${square}`;
}

/** Each option is held as the square of the length that it shows. */
export const thirdSideOfARightTriangle = template({
  id: 'third-side-of-a-right-triangle',
  topicId: 'maths-8-baudhayana-pythagoras-theorem',
  values: { short: range(2, 24), long: range(3, 30), findsHypotenuse: [true, false] },
  when: ({ short, long, findsHypotenuse }) => {
    const square = long ** 2 + (findsHypotenuse ? 1 : -1) * short ** 2;
    const isTidy = square <= LARGEST_UNDER_ROOT || Number.isInteger(Math.sqrt(square));
    return isTidy && short >= 0.28 * long && short <= 0.96 * long;
  },
  difficulty: ({ findsHypotenuse }) => (findsHypotenuse ? 'medium' : 'hard'),
  mistakes: {
    wrongHypotenuse: {
      en: 'Took the wrong side as the hypotenuse.',
      hi: 'गलत भुजा को कर्ण मान लिया।',
    },
    addedSides: { en: 'Added the sides without squaring them.', hi: 'वर्ग किए बिना भुजाएँ जोड़ दीं।' },
    subtractedSides: {
      en: 'Subtracted the sides without squaring them.',
      hi: 'वर्ग किए बिना भुजाएँ घटा दीं।',
    },
    noRoot: { en: 'Did not take the square root.', hi: 'वर्गमूल नहीं लिया।' },
    doubled: {
      en: 'Doubled each side instead of squaring it.',
      hi: 'हर भुजा का वर्ग करने के बजाय उसे दुगुना किया।',
    },
    halvedSquare: {
      en: 'Halved instead of taking the square root.',
      hi: 'वर्गमूल लेने के बजाय आधा कर दिया।',
    },
    rootWithoutSquares: {
      en: 'Took the square root without squaring the sides first.',
      hi: 'भुजाओं का वर्ग किए बिना ही वर्गमूल ले लिया।',
    },
  },
  ask: ({ short, long, findsHypotenuse }) => {
    const sign = findsHypotenuse ? 1 : -1;
    const key = long ** 2 + sign * short ** 2;
    const base = findsHypotenuse ? long : Math.sqrt(key);
    const sides = findsHypotenuse
      ? [`${short} cm`, `${long} cm`, 'x']
      : [`${short} cm`, 'x', `${long} cm`];
    return {
      stem: {
        en: '△ABC has a right angle at B. Find the length x.',
        hi: '△ABC में B पर समकोण है। लंबाई x ज्ञात कीजिए।',
      },
      figure: triangle(
        [
          [0, short],
          [0, 0],
          [base, 0],
        ],
        { sides, rightAngles: [1] },
      ),
      key,
      wrong: {
        wrongHypotenuse: long ** 2 - sign * short ** 2,
        addedSides: (long + short) ** 2,
        subtractedSides: (long - short) ** 2,
        noRoot: key ** 2,
        doubled: 2 * long + sign * 2 * short,
        halvedSquare: key % 2 === 0 ? (key / 2) ** 2 : null,
        rootWithoutSquares: long + sign * short,
      },
      steps: [
        { en: 'AC is the hypotenuse, so AB² + BC² = AC².', hi: 'AC कर्ण है, इसलिए AB² + BC² = AC²।' },
        `x² = ${long}² ${findsHypotenuse ? '+' : '−'} ${short}² = ${key}`,
        `x = ${rootOf(key)} cm`,
      ],
    };
  },
  show: (square) => `${rootOf(square)} cm`,
  // Finds the side by trigonometry, from the angle at C.
  isRight: (square, { short, long, findsHypotenuse }) => {
    const length = findsHypotenuse
      ? short / Math.sin(Math.atan(short / long))
      : long * Math.cos(Math.asin(short / long));
    return exact(Math.sqrt(square) - length) === 0;
  },
  flashcard: {
    front: { en: 'State the Baudhayana-Pythagoras theorem.', hi: 'बौधायन-पाइथागोरस प्रमेय बताइए।' },
    back: {
      en: 'In a right triangle with hypotenuse c, a² + b² = c².',
      hi: 'कर्ण c वाले समकोण त्रिभुज में a² + b² = c²।',
    },
  },
});

export const scaleABaudhayanaTriple = template({
  id: 'scale-a-baudhayana-triple',
  topicId: 'maths-8-baudhayana-triples',
  values: { triple: TRIPLES, scale: range(2, 12) },
  when: ({ triple, scale }) => triple.c * scale <= 200,
  difficulty: ({ triple, scale }) => (triple.c * scale <= 100 ? 'easy' : 'medium'),
  mistakes: {
    addedSameAmount: {
      en: 'Added as much as the first number grew, instead of multiplying.',
      hi: 'गुणा करने के बजाय उतना जोड़ दिया, जितनी पहली संख्या बढ़ी।',
    },
    addedSides: { en: 'Added the two smaller numbers.', hi: 'दोनों छोटी संख्याएँ जोड़ दीं।' },
    keptGap: {
      en: 'Kept the same gap between the last two numbers.',
      hi: 'अंतिम दो संख्याओं का अंतर वही रखा।',
    },
    squaredScale: {
      en: 'Multiplied by the square of the scale factor.',
      hi: 'गुणक के बजाय उसके वर्ग से गुणा कर दिया।',
    },
    noRoot: {
      en: 'Added the squares but did not take the square root.',
      hi: 'वर्ग जोड़े, पर वर्गमूल नहीं लिया।',
    },
    addedScale: {
      en: 'Added the scale factor instead of multiplying by it.',
      hi: 'गुणक से गुणा करने के बजाय उसे जोड़ दिया।',
    },
  },
  ask: ({ triple: { a, b, c }, scale }) => {
    const [first, second, key] = [a * scale, b * scale, c * scale];
    return {
      stem: {
        en: `(${a}, ${b}, ${c}) is a Baudhayana triple. So is (${first}, ${second}, x), where x is the largest. Find x.`,
        hi: `(${a}, ${b}, ${c}) एक बौधायन त्रिक है। (${first}, ${second}, x) भी ऐसा त्रिक है, जिसमें x सबसे बड़ा है। x ज्ञात कीजिए।`,
      },
      key,
      wrong: {
        addedSameAmount: c + first - a,
        addedSides: first + second,
        keptGap: second + c - b,
        squaredScale: key * scale,
        noRoot: key ** 2,
        addedScale: c + scale,
      },
      steps: [
        {
          en: `${a} and ${b} have both been multiplied by ${scale}.`,
          hi: `${a} और ${b}, दोनों को ${scale} से गुणा किया गया है।`,
        },
        `x = ${c} × ${scale} = ${key}`,
      ],
    };
  },
  isRight: (x, { triple: { a, b }, scale }) => (a * scale) ** 2 + (b * scale) ** 2 === x ** 2,
  flashcard: {
    front: {
      en: 'How does one Baudhayana triple give more?',
      hi: 'एक बौधायन त्रिक से और त्रिक कैसे बनते हैं?',
    },
    back: {
      en: 'Multiply all three numbers by the same natural number.',
      hi: 'तीनों संख्याओं को एक ही प्राकृत संख्या से गुणा करके।',
    },
  },
});
