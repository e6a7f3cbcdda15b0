import type { Figure, Point } from '@clicker/core/rows/figure';
import { frameAround, labelledPolygon } from '../../figures/labelled-polygon';
import { label, line, rectangle } from '../../figures/shapes';
import { template } from '../../generator/template';
import { range } from '../../generator/values';

/** The corner C of a rectangle ABCD whose diagonal AC, of length 1, rises at that angle. */
function farCorner(degrees: number): Point {
  const radians = (degrees * Math.PI) / 180;
  return [Math.cos(radians), Math.sin(radians)];
}

function rectangleWithDiagonal(degrees: number): Figure {
  const [x, y] = farCorner(degrees);
  const corners: Point[] = [
    [0, 0],
    [x, 0],
    [x, y],
    [0, y],
  ];
  const { place } = frameAround(corners);
  const { height, shapes } = labelledPolygon(corners, { vertices: ['A', 'B', 'C', 'D'] });
  return {
    height,
    shapes: [...shapes, line([place([0, 0]), place([x, y])], { stroke: 'accent' })],
  };
}

export const angleBesideDiagonal = template({
  id: 'angle-beside-diagonal',
  topicId: 'maths-6-squares-and-rectangles',
  values: { given: range(15, 75) },
  when: ({ given }) => given !== 45,
  difficulty: ({ given }) => (given % 5 === 0 ? 'easy' : 'medium'),
  mistakes: {
    sameAngle: {
      en: 'Took the two parts of the corner to be equal.',
      hi: 'कोने के दोनों भागों को बराबर मान लिया।',
    },
    asSquare: {
      en: 'Used 45°, which is true only for a square.',
      hi: '45° ले लिया, जो केवल वर्ग के लिए सही है।',
    },
    fromStraight: { en: 'Subtracted from 180° instead of 90°.', hi: '90° के बजाय 180° में से घटाया।' },
    added: {
      en: 'Added the angle to 90° instead of subtracting it.',
      hi: 'कोण को 90° में से घटाने के बजाय जोड़ दिया।',
    },
    subtractedTwice: {
      en: 'Subtracted the given angle twice.',
      hi: 'दिया गया कोण दो बार घटा दिया।',
    },
  },
  ask: ({ given }) => ({
    stem: {
      en: `Rectangle ABCD is constructed so that ∠CAB = ${given}°. What is ∠CAD?`,
      hi: `आयत ABCD की रचना ऐसे की गई है कि ∠CAB = ${given}° है। ∠CAD कितना है?`,
    },
    figure: rectangleWithDiagonal(given),
    key: 90 - given,
    wrong: {
      sameAngle: given,
      asSquare: 45,
      fromStraight: 180 - given,
      added: 90 + given,
      subtractedTwice: 90 - 2 * given,
    },
    steps: [
      {
        en: 'The diagonal AC splits the right angle at A into two parts.',
        hi: 'विकर्ण AC, A पर बने समकोण को दो भागों में बाँटता है।',
      },
      `∠CAD = 90° − ${given}° = ${90 - given}°`,
    ],
  }),
  show: (degrees) => `${degrees}°`,
  // Measures the diagonal against the upright side.
  isRight: (option, { given }) => {
    const [x, y] = farCorner(given);
    return option === Math.round((Math.atan2(x, y) * 180) / Math.PI);
  },
  flashcard: {
    front: { en: 'How large is each angle of a rectangle?', hi: 'आयत का प्रत्येक कोण कितना होता है?' },
    back: '90°',
  },
});

function centredSquare(length: number, breadth: number): Figure {
  const scale = Math.min(280 / length, 150 / breadth);
  const [width, side] = [length * scale, breadth * scale];
  const [left, squareLeft] = [160 - width / 2, 160 - side / 2];
  return {
    height: Math.ceil(side) + 32,
    shapes: [
      rectangle([squareLeft, 4], side, side, { fill: 'shade' }),
      rectangle([left, 4], width, side),
      label([left, side + 18], 'A', 14),
      label([squareLeft, side + 18], 'P', 14),
    ],
  };
}

export const centreSquareInRectangle = template({
  id: 'centre-square-in-rectangle',
  topicId: 'maths-6-squares-and-rectangles',
  values: { length: range(6, 18), breadth: range(3, 9) },
  when: ({ length, breadth }) => length - breadth >= 2,
  difficulty: ({ length, breadth }) => ((length - breadth) % 2 === 0 ? 'medium' : 'hard'),
  numbers: 'decimal',
  mistakes: {
    bothGaps: {
      en: 'Did not share the spare length between the two ends.',
      hi: 'बची लंबाई को दोनों सिरों में नहीं बाँटा।',
    },
    toTheMiddle: {
      en: 'Measured to the middle of the rectangle.',
      hi: 'आयत के बीच तक की दूरी ले ली।',
    },
    toFarCorner: {
      en: 'Measured to the far side of the square.',
      hi: 'वर्ग की दूर वाली भुजा तक की दूरी ले ली।',
    },
    halfTheSquare: { en: 'Took half the side of the square.', hi: 'वर्ग की भुजा का आधा ले लिया।' },
    halvedFirst: {
      en: 'Took the whole side of the square from half the length.',
      hi: 'आधी लंबाई में से वर्ग की पूरी भुजा घटा दी।',
    },
    halvedTwice: { en: 'Halved the spare length twice.', hi: 'बची लंबाई को दो बार आधा कर दिया।' },
  },
  ask: ({ length, breadth }) => {
    const spare = length - breadth;
    return {
      stem: {
        en: `The shaded square is drawn at the centre of a rectangle ${length} cm long and ${breadth} cm wide. How long is AP?`,
        hi: `${length} सेमी लंबे और ${breadth} सेमी चौड़े आयत के ठीक बीच में छायांकित वर्ग बना है। AP की लंबाई कितनी है?`,
      },
      figure: centredSquare(length, breadth),
      key: spare / 2,
      wrong: {
        bothGaps: spare,
        toTheMiddle: length / 2,
        toFarCorner: spare / 2 + breadth,
        halfTheSquare: breadth / 2,
        halvedFirst: length / 2 > breadth ? length / 2 - breadth : null,
        halvedTwice: spare % 2 === 0 ? spare / 4 : null,
      },
      steps: [
        {
          en: `The square's side is ${breadth} cm, which leaves ${length} − ${breadth} = ${spare} cm.`,
          hi: `वर्ग की भुजा ${breadth} सेमी है, इसलिए ${length} − ${breadth} = ${spare} सेमी लंबाई बचती है।`,
        },
        {
          en: `Each end gets half: AP = ${spare} ÷ 2 = ${spare / 2} cm.`,
          hi: `दोनों सिरों पर आधी-आधी: AP = ${spare} ÷ 2 = ${spare / 2} सेमी।`,
        },
      ],
    };
  },
  show: (gap) => ({ en: `${gap} cm`, hi: `${gap} सेमी` }),
  // The square and the rectangle must have the same middle.
  isRight: (option, { length, breadth }) => option + breadth / 2 === length / 2,
  flashcard: {
    front: { en: 'What makes a rectangle a square?', hi: 'कोई आयत वर्ग कब होता है?' },
    back: { en: 'All four of its sides are equal.', hi: 'जब उसकी चारों भुजाएँ बराबर हों।' },
  },
});
