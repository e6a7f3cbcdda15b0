import type { Point } from '@clicker/core/rows/figure';
import { polygon } from '../../figures/shapes';
import { squareGrid } from '../../figures/square-grid';
import { difficultyBySize } from '../../generator/difficulty-by-size';
import { template } from '../../generator/template';
import { range } from '../../generator/values';

/** What is done to one corner of a square of paper. */
type Cut = 'none' | 'slant' | 'notch';

const CUTS: Cut[] = ['none', 'slant', 'notch'];
const SIZE = 6;

/** The outline at the top left corner, clockwise. */
const OUTLINES: Record<Cut, Point[]> = {
  none: [[0, 0]],
  slant: [
    [0, 2],
    [2, 0],
  ],
  notch: [
    [0, 2],
    [2, 2],
    [2, 0],
  ],
};

function turned([x, y]: Point, quarterTurns: number): Point {
  return quarterTurns === 0 ? [x, y] : turned([SIZE - y, x], quarterTurns - 1);
}

function cornersOf(cuts: Cut[]): Point[] {
  return cuts.flatMap((cut, turns) => OUTLINES[cut].map((point) => turned(point, turns)));
}

export const countSidesOfACutOut = template({
  id: 'count-sides-of-a-cut-out',
  topicId: 'maths-3-counting-sides',
  values: { a: CUTS, b: CUTS, c: CUTS, d: CUTS },
  difficulty: ({ a, b, c, d }) =>
    difficultyBySize(cornersOf([a, b, c, d]).length, { medium: 7, hard: 10 }),
  mistakes: {
    missedSlants: { en: 'Did not count any slanting side.', hi: 'कोई भी तिरछी भुजा नहीं गिनी।' },
    missedNotches: {
      en: 'Left out the sides that go into the shape.',
      hi: 'अंदर की ओर जाने वाली भुजाएँ छोड़ दीं।',
    },
    missedLast: { en: 'Stopped before the last side.', hi: 'अंतिम भुजा से पहले ही रुक गए।' },
    firstTwice: {
      en: 'Counted the first side again at the end.',
      hi: 'पहली भुजा को अंत में फिर गिन लिया।',
    },
    addedCorners: {
      en: 'Counted the corners as well as the sides.',
      hi: 'भुजाओं के साथ कोने भी गिन लिए।',
    },
    missedStanding: { en: 'Did not count the standing sides.', hi: 'खड़ी भुजाएँ नहीं गिनीं।' },
    twoTwice: {
      en: 'Went past the start and counted two sides again.',
      hi: 'शुरू की जगह से आगे निकलकर दो भुजाएँ फिर गिन लीं।',
    },
  },
  ask: ({ a, b, c, d }) => {
    const cuts = [a, b, c, d];
    const slants = cuts.filter((cut) => cut === 'slant').length;
    const notches = cuts.filter((cut) => cut === 'notch').length;
    const level = 2 + notches;
    const sides = 2 * level + slants;
    const { at, figure } = squareGrid(SIZE + 2, SIZE + 2);
    const outline = cornersOf(cuts).map(([x, y]) => at(x + 1, y + 1));
    return {
      stem: {
        en: 'How many sides does the shaded shape have?',
        hi: 'छायांकित आकृति की कितनी भुजाएँ हैं?',
      },
      figure: figure([polygon(outline, { fill: 'shade' })]),
      key: sides,
      wrong: {
        missedSlants: sides - slants,
        missedNotches: sides - 2 * notches,
        missedLast: sides - 1,
        firstTwice: sides + 1,
        addedCorners: sides * 2,
        missedStanding: sides - level,
        twoTwice: sides + 2,
      },
      steps: [
        {
          en: `Count the sides: ${level} sleeping, ${level} standing and ${slants} slanting.`,
          hi: `भुजाएँ गिनिए: ${level} लेटी, ${level} खड़ी और ${slants} तिरछी।`,
        },
        `${level} + ${level} + ${slants} = ${sides}`,
      ],
    };
  },
  // A closed shape has as many sides as the drawing has corners.
  isRight: (sides, { a, b, c, d }) => sides === cornersOf([a, b, c, d]).length,
  flashcard: {
    front: { en: 'What is a side of a shape?', hi: 'आकृति की भुजा किसे कहते हैं?' },
    back: {
      en: 'A straight edge from one corner to the next.',
      hi: 'एक कोने से अगले कोने तक के सीधे किनारे को।',
    },
  },
});

export const countCornersOfPaperShapes = template({
  id: 'count-corners-of-paper-shapes',
  topicId: 'maths-3-flat-shapes',
  values: { triangles: range(2, 6), rectangles: range(2, 6) },
  difficulty: ({ triangles, rectangles }) => (triangles + rectangles <= 7 ? 'medium' : 'hard'),
  mistakes: {
    countedShapes: { en: 'Counted the shapes, not their corners.', hi: 'कोनों के बजाय आकृतियाँ गिनीं।' },
    rectangleAsThree: { en: 'Counted 3 corners for a rectangle.', hi: 'आयत के 3 कोने गिने।' },
    triangleAsFour: { en: 'Counted 4 corners for a triangle.', hi: 'त्रिभुज के 4 कोने गिने।' },
    circleAsOne: { en: 'Counted a corner for the circle.', hi: 'वृत्त का भी एक कोना गिन लिया।' },
    allAsFour: { en: 'Counted 4 corners for every shape.', hi: 'हर आकृति के 4 कोने गिने।' },
    oneOfEach: {
      en: 'Counted only one shape of each kind.',
      hi: 'हर तरह की केवल एक आकृति के कोने गिने।',
    },
  },
  ask: ({ triangles, rectangles }) => {
    const straight = triangles + rectangles;
    const corners = triangles * 3 + rectangles * 4;
    return {
      stem: {
        en: `Asha cuts out ${triangles} triangles, ${rectangles} rectangles and a circle. How many corners do they have in all?`,
        hi: `आशा ने ${triangles} त्रिभुज, ${rectangles} आयत और एक वृत्त काटा। इन सबके कुल कितने कोने हैं?`,
      },
      key: corners,
      wrong: {
        countedShapes: straight + 1,
        rectangleAsThree: straight * 3,
        triangleAsFour: straight * 4,
        circleAsOne: corners + 1,
        allAsFour: (straight + 1) * 4,
        oneOfEach: 7,
      },
      steps: [
        {
          en: `Triangles: ${triangles} × 3 = ${triangles * 3} corners.`,
          hi: `त्रिभुज: ${triangles} × 3 = ${triangles * 3} कोने।`,
        },
        {
          en: `Rectangles: ${rectangles} × 4 = ${rectangles * 4} corners. A circle has none.`,
          hi: `आयत: ${rectangles} × 4 = ${rectangles * 4} कोने। वृत्त में कोई कोना नहीं होता।`,
        },
        `${triangles * 3} + ${rectangles * 4} = ${corners}`,
      ],
    };
  },
  // One more corner for each triangle would give every straight-sided shape four.
  isRight: (corners, { triangles, rectangles }) =>
    (corners + triangles) / 4 === triangles + rectangles,
  flashcard: {
    front: {
      en: 'How many corners do a triangle, a rectangle and a circle have?',
      hi: 'त्रिभुज, आयत और वृत्त के कितने-कितने कोने होते हैं?',
    },
    back: {
      en: 'A triangle has 3, a rectangle 4 and a circle none.',
      hi: 'त्रिभुज के 3, आयत के 4 और वृत्त का एक भी नहीं।',
    },
  },
});
