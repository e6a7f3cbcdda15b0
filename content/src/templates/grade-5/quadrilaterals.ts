import type { Point } from '@clicker/core/rows/figure';
import type { Bilingual, TemplateLanguage } from '../../bilingual';
import { labelledPolygon } from '../../figures/labelled-polygon';
import { template } from '../../generator/template';
import { range } from '../../generator/values';
import { exact } from '../../maths/numbers';

const CENTIMETRES = { en: 'cm', hi: 'सेमी' };

const QUADRILATERALS = {
  kite: { en: 'kite', hi: 'पतंग' },
  parallelogram: { en: 'parallelogram', hi: 'समांतर चतुर्भुज' },
  rectangle: { en: 'rectangle', hi: 'आयत' },
  rhombus: { en: 'rhombus', hi: 'समचतुर्भुज' },
  square: { en: 'square', hi: 'वर्ग' },
};

const CLUES = {
  kite: { en: 'The equal sides are next to each other.', hi: 'बराबर भुजाएँ पास-पास हैं।' },
  parallelogram: {
    en: 'Opposite sides are equal, and there is no right angle.',
    hi: 'आमने-सामने की भुजाएँ बराबर हैं और कोई कोण समकोण नहीं है।',
  },
  rectangle: {
    en: 'Opposite sides are equal, and every angle is a right angle.',
    hi: 'आमने-सामने की भुजाएँ बराबर हैं और हर कोण समकोण है।',
  },
};

const DRAWN: (keyof typeof CLUES)[] = ['kite', 'parallelogram', 'rectangle'];

function cornersOf(
  kind: keyof typeof CLUES,
  long: number,
  short: number,
): [Point, Point, Point, Point] {
  const [run, rise] = kind === 'rectangle' ? [0, short] : [short * 0.6, short * 0.8];
  if (kind !== 'kite')
    return [
      [0, 0],
      [long, 0],
      [long + run, rise],
      [run, rise],
    ];
  return [
    [-Math.sqrt(long ** 2 - rise ** 2), 0],
    [0, -rise],
    [run, 0],
    [0, rise],
  ];
}

function distance([fromX, fromY]: Point, [toX, toY]: Point): number {
  return exact(Math.hypot(toX - fromX, toY - fromY));
}

function namesThatFit([a, b, c, d]: [Point, Point, Point, Point]): Bilingual[] {
  const isKite = distance(a, b) === distance(a, d) && distance(c, b) === distance(c, d);
  const isParallelogram = distance(a, b) === distance(c, d) && distance(b, c) === distance(a, d);
  const isRectangle = isParallelogram && distance(a, c) === distance(b, d);
  return [
    isKite && QUADRILATERALS.kite,
    isParallelogram && QUADRILATERALS.parallelogram,
    isRectangle && QUADRILATERALS.rectangle,
    isKite && isParallelogram && QUADRILATERALS.rhombus,
    isKite && isRectangle && QUADRILATERALS.square,
  ].filter((name) => name !== false);
}

export const nameDrawnQuadrilateral = template({
  id: 'name-drawn-quadrilateral',
  topicId: 'maths-5-triangles-and-quadrilaterals',
  values: { kind: DRAWN, long: range(5, 9), short: range(3, 6) },
  when: ({ long, short }) => long - short >= 2,
  difficulty: ({ kind }) => (kind === 'rectangle' ? 'easy' : 'medium'),
  mistakes: {
    asKite: {
      en: 'Took the equal sides to be next to each other.',
      hi: 'बराबर भुजाओं को पास-पास मान लिया।',
    },
    asParallelogram: {
      en: 'Took the equal sides to be opposite each other.',
      hi: 'बराबर भुजाओं को आमने-सामने मान लिया।',
    },
    asRectangle: {
      en: 'Took all the angles to be right angles.',
      hi: 'सभी कोणों को समकोण मान लिया।',
    },
    asRhombus: { en: 'Took all four sides to be equal.', hi: 'चारों भुजाओं को बराबर मान लिया।' },
    asSquare: {
      en: 'Forgot that a square needs four equal sides.',
      hi: 'भूल गए कि वर्ग की चारों भुजाएँ बराबर होती हैं।',
    },
  },
  ask: ({ kind, long, short }) => {
    const sides = kind === 'kite' ? [long, short, short, long] : [long, short, long, short];
    const rightAngles = kind === 'rectangle' ? [0, 1, 2, 3] : [];
    const name = QUADRILATERALS[kind];
    return {
      stem: { en: 'What is this quadrilateral called?', hi: 'इस चतुर्भुज को क्या कहते हैं?' },
      figure: (language: TemplateLanguage) =>
        labelledPolygon(cornersOf(kind, long, short), {
          sides: sides.map((side) => `${side} ${CENTIMETRES[language]}`),
          rightAngles,
        }),
      key: name,
      wrong: {
        asKite: QUADRILATERALS.kite,
        asParallelogram: kind === 'kite' ? QUADRILATERALS.parallelogram : null,
        asRectangle: QUADRILATERALS.rectangle,
        asRhombus: QUADRILATERALS.rhombus,
        asSquare: QUADRILATERALS.square,
      },
      steps: [
        {
          en: `Two sides are ${long} cm and two are ${short} cm.`,
          hi: `दो भुजाएँ ${long} सेमी और दो ${short} सेमी की हैं।`,
        },
        CLUES[kind],
        { en: `So it is a ${name.en}.`, hi: `इसलिए यह ${name.hi} है।` },
      ],
    };
  },
  // Measures the sides and the diagonals of the drawing.
  isRight: (name, { kind, long, short }) =>
    namesThatFit(cornersOf(kind, long, short)).includes(name),
  flashcard: {
    front: {
      en: 'Where are the equal sides of a kite and of a parallelogram?',
      hi: 'पतंग और समांतर चतुर्भुज में बराबर भुजाएँ कहाँ होती हैं?',
    },
    back: {
      en: 'Next to each other in a kite, and opposite in a parallelogram.',
      hi: 'पतंग में पास-पास, समांतर चतुर्भुज में आमने-सामने।',
    },
  },
});
