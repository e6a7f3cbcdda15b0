import { labelledPolygon } from '../../figures/labelled-polygon';
import { cornersWithAngles, parallelogramCorners } from '../../figures/quadrilateral-corners';
import { template } from '../../generator/template';
import { range } from '../../generator/values';

const VERTICES = ['A', 'B', 'C', 'D'];

export const missingAngleOfAQuadrilateral = template({
  id: 'missing-angle-of-a-quadrilateral',
  topicId: 'maths-8-angles-of-a-quadrilateral',
  values: { a: range(55, 125), b: range(55, 125), c: range(55, 125) },
  // Two wide neighbours would leave the side between them too short for their labels.
  when: ({ a, b, c }) =>
    Math.abs(a + b + c - 270) <= 35 && Math.abs(a + b - 180) <= 35 && Math.abs(b + c - 180) <= 35,
  difficulty: ({ a, b, c }) => ((a + b + c) % 10 === 0 ? 'easy' : 'medium'),
  mistakes: {
    gaveSum: {
      en: 'Added the three angles but did not subtract from 360°.',
      hi: 'तीनों कोण जोड़े, पर 360° में से नहीं घटाया।',
    },
    oppositeEqual: { en: 'Took opposite angles to be equal.', hi: 'सम्मुख कोणों को बराबर मान लिया।' },
    oppositeSupplementary: {
      en: 'Made opposite angles add up to 180°.',
      hi: 'सम्मुख कोणों का योग 180° मान लिया।',
    },
    adjacentSupplementary: {
      en: 'Made ∠A and ∠D add up to 180°.',
      hi: '∠A और ∠D का योग 180° मान लिया।',
    },
    extraTen: {
      en: 'Carried an extra ten while adding the angles.',
      hi: 'कोण जोड़ते समय हासिल में एक दहाई अधिक ले ली।',
    },
    lostTen: {
      en: 'Made the sum of the three angles 10° too small.',
      hi: 'तीनों कोणों का योग 10° कम निकाला।',
    },
    usedTriangleSum: {
      en: 'Compared the sum with 180°, as in a triangle.',
      hi: 'त्रिभुज की तरह योग का 180° से अंतर निकाला।',
    },
  },
  ask: ({ a, b, c }) => {
    const total = a + b + c;
    const key = 360 - total;
    return {
      stem: { en: 'Find the angle x in quadrilateral ABCD.', hi: 'चतुर्भुज ABCD में कोण x ज्ञात कीजिए।' },
      figure: labelledPolygon(cornersWithAngles([a, b, c, key]), {
        vertices: VERTICES,
        angles: [`${a}°`, `${b}°`, `${c}°`, 'x'],
      }),
      key,
      wrong: {
        gaveSum: total,
        oppositeEqual: b,
        oppositeSupplementary: 180 - b,
        adjacentSupplementary: 180 - a,
        extraTen: key - 10,
        lostTen: key + 10,
        usedTriangleSum: total - 180,
      },
      steps: [
        `${a}° + ${b}° + ${c}° = ${total}°`,
        {
          en: `The four angles add up to 360°, so x = 360° − ${total}° = ${key}°.`,
          hi: `चारों कोणों का योग 360° है, इसलिए x = 360° − ${total}° = ${key}°।`,
        },
      ],
    };
  },
  show: (angle) => `${angle}°`,
  // The exterior angles make one full turn.
  isRight: (x, { a, b, c }) =>
    [a, b, c, x].reduce((turned, angle) => turned + 180 - angle, 0) === 360,
  flashcard: {
    front: {
      en: 'What do the angles of a quadrilateral add up to?',
      hi: 'चतुर्भुज के कोणों का योग कितना होता है?',
    },
    back: '360°',
  },
});

export const parallelogramAnglesFromTheirGap = template({
  id: 'parallelogram-angles-from-their-gap',
  topicId: 'maths-8-parallelograms',
  values: { gap: range(10, 90, 2), asked: ['C', 'D'] },
  difficulty: ({ gap }) => (gap % 10 === 0 ? 'medium' : 'hard'),
  mistakes: {
    adjacentAngle: {
      en: 'Gave the adjacent angle instead.',
      hi: 'पूछे गए कोण के बजाय उसका आसन्न कोण बता दिया।',
    },
    didNotHalve: { en: 'Found 2x and used it as x.', hi: '2x के मान को ही x मान लिया।' },
    usedFullTurn: {
      en: 'Made adjacent angles add up to 360°.',
      hi: 'आसन्न कोणों का योग 360° मान लिया।',
    },
    usedRightAngle: {
      en: 'Made adjacent angles add up to 90°.',
      hi: 'आसन्न कोणों का योग 90° मान लिया।',
    },
    gaveGap: { en: 'Gave the difference of the angles.', hi: 'कोणों का अंतर ही बता दिया।' },
  },
  ask: ({ gap, asked }) => {
    const x = (180 - gap) / 2;
    const extra = asked === 'D' ? gap : 0;
    const conclusion =
      asked === 'D' ? `∠D = ∠B = ${x}° + ${gap}° = ${x + gap}°` : `∠C = ∠A = ${x}°`;
    return {
      stem: {
        en: `In parallelogram ABCD, ∠B is ${gap}° more than ∠A. Find ∠${asked}.`,
        hi: `समांतर चतुर्भुज ABCD में ∠B, ∠A से ${gap}° अधिक है। ∠${asked} ज्ञात कीजिए।`,
      },
      figure: labelledPolygon(parallelogramCorners(x), {
        vertices: VERTICES,
        angles: ['x', `x + ${gap}°`],
      }),
      key: x + extra,
      wrong: {
        adjacentAngle: 180 - x - extra,
        didNotHalve: 2 * x + extra,
        usedFullTurn: (360 - gap) / 2 + extra,
        usedRightAngle: gap < 90 ? (90 - gap) / 2 + extra : null,
        gaveGap: gap,
      },
      steps: [
        {
          en: `Adjacent angles add up to 180°: x + x + ${gap}° = 180°, so x = ${x}°.`,
          hi: `आसन्न कोणों का योग 180° है: x + x + ${gap}° = 180°, इसलिए x = ${x}°।`,
        },
        { en: `Opposite angles are equal: ${conclusion}.`, hi: `सम्मुख कोण बराबर हैं: ${conclusion}।` },
      ],
    };
  },
  show: (angle) => `${angle}°`,
  // Compares the option with the angle next to it.
  isRight: (angle, { gap, asked }) => angle - (180 - angle) === (asked === 'D' ? gap : -gap),
  flashcard: {
    front: {
      en: 'How are the angles of a parallelogram related?',
      hi: 'समांतर चतुर्भुज के कोणों में क्या संबंध है?',
    },
    back: {
      en: 'Opposite angles are equal. Adjacent angles add up to 180°.',
      hi: 'सम्मुख कोण बराबर होते हैं। आसन्न कोणों का योग 180° होता है।',
    },
  },
});
