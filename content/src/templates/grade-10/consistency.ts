import { template } from '../../generator/template';
import { range } from '../../generator/values';
import { isClose } from '../../maths/closeness';
import { gcd } from '../../maths/numbers';
import { terms, tex } from '../../maths/tex';

export const coefficientForParallelLines = template({
  id: 'coefficient-for-parallel-or-same-lines',
  topicId: 'maths-10-number-of-solutions',
  // With a gap of 0 the two lines coincide. Otherwise they are parallel.
  values: {
    a: range(1, 6),
    b: range(-9, 9),
    c: range(1, 9),
    scale: range(2, 4),
    gap: range(-1, 1),
  },
  when: ({ a, b, c }) => Math.abs(b) > 1 && gcd(gcd(a, b), c) === 1,
  difficulty: ({ b }) => (b > 0 ? 'easy' : 'medium'),
  numbers: 'integer',
  mistakes: {
    wrongSign: { en: 'Gave k the wrong sign.', hi: 'k का चिह्न गलत लिया।' },
    madeEqual: {
      en: 'Made the coefficients of y equal instead of proportional.',
      hi: 'y के गुणांकों को समानुपाती के बजाय बराबर कर दिया।',
    },
    addedGap: {
      en: 'Matched the differences of the coefficients instead of their ratios.',
      hi: 'गुणांकों के अनुपात के बजाय उनके अंतर बराबर किए।',
    },
    gaveRatio: {
      en: 'Gave the ratio of the coefficients of x.',
      hi: 'x के गुणांकों का अनुपात ही बता दिया।',
    },
    invertedRatio: { en: 'Wrote one of the ratios upside down.', hi: 'एक अनुपात उलटा लिख दिया।' },
    forgotToDivide: {
      en: 'Cross-multiplied, but did not divide by the coefficient of k.',
      hi: 'वज्र-गुणन किया, पर k के गुणांक से भाग नहीं दिया।',
    },
  },
  ask: ({ a, b, c, scale, gap }) => {
    const first = tex`${terms([a, 'x'], [b, 'y'])} = ${c}`;
    const second = tex`${scale * a}x + ky = ${scale * c + gap}`;
    const outcome =
      gap === 0
        ? { en: 'infinitely many solutions', hi: 'के अपरिमित रूप से अनेक हल हैं' }
        : { en: 'no solution', hi: 'का कोई हल नहीं है' };
    const relation = gap === 0 ? '=' : String.raw`\ne`;
    return {
      stem: {
        en: `For which k does the pair ${first} and ${second} have ${outcome.en}?`,
        hi: `k के किस मान के लिए युग्म ${first} और ${second} ${outcome.hi}?`,
      },
      key: scale * b,
      wrong: {
        wrongSign: -scale * b,
        madeEqual: b,
        addedGap: b + scale * a - a,
        gaveRatio: scale,
        invertedRatio: b / scale,
        forgotToDivide: scale * a * b,
      },
      steps: [
        tex`\frac{a_1}{a_2} = \frac{b_1}{b_2} ${relation} \frac{c_1}{c_2}`,
        tex`\frac{${a}}{${scale * a}} = \frac{${b}}{k} ${relation} \frac{${c}}{${scale * c + gap}}`,
        tex`k = ${scale * b}`,
      ],
    };
  },
  // Two points of the first line must both miss the second equation by exactly the gap.
  isRight: (k, { a, b, c, scale, gap }) =>
    [0, 1].every((x) => isClose(scale * c + gap - (scale * a * x + (k * (c - a * x)) / b), gap)),
  flashcard: {
    front: {
      en: 'How many solutions does a pair of linear equations have?',
      hi: 'रैखिक समीकरण युग्म के कितने हल होते हैं?',
    },
    back: {
      en: 'Intersecting lines: one. Parallel lines: none. Coincident lines: infinitely many.',
      hi: 'प्रतिच्छेदी रेखाएँ: एक। समांतर रेखाएँ: कोई नहीं। संपाती रेखाएँ: अपरिमित रूप से अनेक।',
    },
  },
});
