import type { Point } from '@clicker/core/rows/figure';
import { template } from '../../generator/template';
import { range } from '../../generator/values';
import { isClose } from '../../maths/closeness';
import { distanceBetween, orderedPair } from '../../maths/measuring-points';
import { gcd } from '../../maths/numbers';
import { terms, tex } from '../../maths/tex';

const LARGEST_COORDINATE = 12;

/** B is m + n equal steps from A, so that the dividing point has whole coordinates. */
interface DividedSegment {
  x1: number;
  y1: number;
  stepX: number;
  stepY: number;
  m: number;
  n: number;
}

function farEnd({ x1, y1, stepX, stepY, m, n }: DividedSegment): Point {
  return [x1 + (m + n) * stepX, y1 + (m + n) * stepY];
}

export const pointBySectionFormula = template({
  id: 'point-by-section-formula',
  topicId: 'maths-10-section-formula',
  values: {
    x1: range(-9, 9),
    y1: range(-9, 9),
    stepX: range(-4, 4),
    stepY: range(-4, 4),
    m: range(1, 4),
    n: range(1, 4),
  },
  when: (values) => {
    const { stepX, stepY, m, n } = values;
    const isNear = farEnd(values).every((coordinate) => Math.abs(coordinate) <= LARGEST_COORDINATE);
    return stepX * stepY !== 0 && gcd(m, n) === 1 && isNear;
  },
  difficulty: ({ m, n }) => {
    if (m === n) return 'easy';
    return m === 1 || n === 1 ? 'medium' : 'hard';
  },
  numbers: 'integer',
  mistakes: {
    swappedRatio: { en: 'Used the ratio the wrong way round.', hi: 'अनुपात को उलटे क्रम में लिया।' },
    tookMidpoint: {
      en: 'Found the midpoint, ignoring the ratio.',
      hi: 'अनुपात को छोड़कर मध्य-बिंदु निकाला।',
    },
    forgotToDivide: {
      en: 'Did not divide by the sum of the parts of the ratio.',
      hi: 'अनुपात के पदों के योग से भाग नहीं दिया।',
    },
    gaveShift: {
      en: 'Found the move from A to P, but did not add it to A.',
      hi: 'A से P तक का अंतर निकाला, पर उसे A में नहीं जोड़ा।',
    },
    movedAway: {
      en: 'Moved from A away from B instead of towards it.',
      hi: 'A से B की ओर बढ़ने के बजाय उलटी दिशा में बढ़े।',
    },
    swappedCoordinates: { en: 'Wrote the y-coordinate first.', hi: 'y-निर्देशांक पहले लिख दिया।' },
  },
  ask: (values) => {
    const { x1, y1, m, n } = values;
    const [x2, y2] = farEnd(values);
    const [x, y] = [(m * x2 + n * x1) / (m + n), (m * y2 + n * y1) / (m + n)];
    const [a, b] = [orderedPair([x1, y1]), orderedPair([x2, y2])];
    return {
      stem: {
        en: `P lies on the segment joining A${a} and B${b}, with AP : PB = ${m} : ${n}. Find P.`,
        hi: `बिंदु P, A${a} और B${b} को मिलाने वाले रेखाखंड पर है और AP : PB = ${m} : ${n} है। P के निर्देशांक ज्ञात कीजिए।`,
      },
      key: [x, y],
      wrong: {
        swappedRatio: [x1 + x2 - x, y1 + y2 - y],
        tookMidpoint: [(x1 + x2) / 2, (y1 + y2) / 2],
        forgotToDivide: [x * (m + n), y * (m + n)],
        gaveShift: [x - x1, y - y1],
        movedAway: [2 * x1 - x, 2 * y1 - y],
        swappedCoordinates: [y, x],
      },
      steps: [
        tex`x = \frac{${m}(${x2}) + ${n}(${x1})}{${m} + ${n}} = ${x}`,
        tex`y = \frac{${m}(${y2}) + ${n}(${y1})}{${m} + ${n}} = ${y}`,
        `P = ${orderedPair([x, y])}`,
      ],
    };
  },
  show: (point) => orderedPair(point),
  // Measures AP and PB. They must add up to AB and be in the ratio.
  isRight: ([x = 0, y = 0], values) => {
    const { x1, y1, m, n } = values;
    const b = farEnd(values);
    const [ap, pb] = [distanceBetween([x1, y1], [x, y]), distanceBetween([x, y], b)];
    return isClose(ap + pb, distanceBetween([x1, y1], b)) && isClose(ap * n, pb * m);
  },
  flashcard: {
    front: {
      en: 'Which point divides the segment from (x₁, y₁) to (x₂, y₂) in the ratio m : n?',
      hi: '(x₁, y₁) से (x₂, y₂) तक के रेखाखंड को m : n में कौन-सा बिंदु बाँटता है?',
    },
    back: tex`\left(\frac{mx_2 + nx_1}{m + n}, \frac{my_2 + ny_1}{m + n}\right)`,
  },
});

export const equidistantPointOnAxis = template({
  id: 'equidistant-point-on-x-axis',
  topicId: 'maths-10-distance-formula',
  values: { x1: range(-9, 9), y1: range(-9, 9), x2: range(-9, 9), y2: range(-9, 9) },
  when: ({ x1, y1, x2, y2 }) => {
    const x = (x2 ** 2 + y2 ** 2 - x1 ** 2 - y1 ** 2) / (2 * (x2 - x1));
    return (
      x1 < x2 &&
      x * x1 * x2 * y1 * y2 !== 0 &&
      Number.isInteger(x) &&
      Math.abs(x) <= LARGEST_COORDINATE
    );
  },
  difficulty: ({ x1, y1, y2 }) => (x1 > 0 || Math.abs(y1) === Math.abs(y2) ? 'medium' : 'hard'),
  numbers: 'integer',
  mistakes: {
    wrongSign: {
      en: 'Got the sign of the middle terms wrong when expanding the squares.',
      hi: 'वर्ग खोलते समय मध्य पदों का चिह्न गलत लिया।',
    },
    otherAxis: { en: 'Wrote a point on the y-axis.', hi: 'y-अक्ष का बिंदु लिख दिया।' },
    forgotTwo: {
      en: 'Left out the 2 in the middle terms when expanding the squares.',
      hi: 'वर्ग खोलते समय मध्य पदों में 2 छोड़ दिया।',
    },
    averagedX: {
      en: 'Averaged the x-coordinates and ignored the y-coordinates.',
      hi: 'x-निर्देशांकों का औसत लिया और y-निर्देशांक छोड़ दिए।',
    },
    tookMidpoint: {
      en: 'Gave the midpoint of AB, which is not on the x-axis.',
      hi: 'AB का मध्य-बिंदु बताया, जो x-अक्ष पर नहीं है।',
    },
  },
  ask: ({ x1, y1, x2, y2 }) => {
    const [coefficient, constant] = [2 * (x2 - x1), x2 ** 2 + y2 ** 2 - x1 ** 2 - y1 ** 2];
    const x = constant / coefficient;
    const [a, b] = [orderedPair([x1, y1]), orderedPair([x2, y2])];
    const squaredDistance = (toX: number, toY: number): string =>
      tex`(${terms([1, 'x'], [-toX, ''])})^2 + ${toY ** 2}`;
    return {
      stem: {
        en: `Which point on the x-axis is equidistant from A${a} and B${b}?`,
        hi: `x-अक्ष का कौन-सा बिंदु A${a} और B${b} से समदूरस्थ है?`,
      },
      key: [x, 0],
      wrong: {
        wrongSign: [-x, 0],
        otherAxis: [0, x],
        forgotTwo: [2 * x, 0],
        averagedX: [(x1 + x2) / 2, 0],
        tookMidpoint: [(x1 + x2) / 2, (y1 + y2) / 2],
      },
      steps: [
        {
          en: 'Call the point P(x, 0). Then PA² = PB².',
          hi: 'बिंदु को P(x, 0) मानिए। तब PA² = PB²।',
        },
        `${squaredDistance(x1, y1)} = ${squaredDistance(x2, y2)}`,
        tex`${coefficient}x = ${constant}`,
        `P = ${orderedPair([x, 0])}`,
      ],
    };
  },
  show: (point) => orderedPair(point),
  isRight: ([x = 0, y = 0], { x1, y1, x2, y2 }) =>
    y === 0 && isClose(distanceBetween([x, y], [x1, y1]), distanceBetween([x, y], [x2, y2])),
  flashcard: {
    front: {
      en: 'How do you find a point P that is equidistant from A and B?',
      hi: 'A और B से समदूरस्थ बिंदु P कैसे ज्ञात करते हैं?',
    },
    back: {
      en: 'Write PA² = PB² with the distance formula, and solve.',
      hi: 'दूरी सूत्र से PA² = PB² लिखकर हल करते हैं।',
    },
  },
});
