import type { Figure } from '@clicker/core/rows/figure';
import { FLAT_SHAPE_NAMES, type FlatShape, flatShape } from '../../figures/flat-shapes';
import { pointsOf } from '../../figures/inspect';
import { pictureRows } from '../../figures/picture-rows';
import { type Solid, SOLID_NAMES, solidFigure } from '../../figures/solids';
import { difficultyBySize } from '../../generator/difficulty-by-size';
import { template } from '../../generator/template';
import { range } from '../../generator/values';
import { mixture } from '../../maths/collections';
import { countAloud, SORTING_SLIPS, sortingSlips } from '../../maths/counting';
import { EVERYDAY_THINGS } from '../../maths/everyday-solids';
import { sum } from '../../maths/numbers';

const KINDS = ['circle', 'triangle', 'rectangle'] as const;
type Kind = (typeof KINDS)[number];
const CORNERS = { circle: 0, triangle: 3, rectangle: 4 };
const LOOKS = {
  circle: {
    en: 'A circle is round and has no corners.',
    hi: 'वृत्त गोल होता है। उसमें कोई कोना नहीं होता।',
  },
  triangle: {
    en: 'A triangle has 3 sides, whichever way it is turned.',
    hi: 'त्रिभुज को कैसे भी घुमाओ, उसकी 3 भुजाएँ होती हैं।',
  },
  rectangle: {
    en: 'A rectangle has 4 sides, like a door, even when it is turned.',
    hi: 'आयत को कैसे भी घुमाओ, उसकी दरवाज़े जैसी 4 भुजाएँ होती हैं।',
  },
};

function turnedShapes(counts: Record<Kind, number>): Figure {
  return pictureRows(mixture(KINDS, counts), (kind, centre, index) => [
    flatShape(kind, centre, index % 2 === 0 ? 28 : 22, index * 45),
  ]);
}

export const countTurnedShapes = template({
  id: 'count-turned-flat-shapes',
  topicId: 'maths-2-flat-shapes',
  values: { circle: range(2, 6), triangle: range(2, 6), rectangle: range(2, 6), asked: KINDS },
  when: ({ circle, triangle, rectangle }) => circle + triangle + rectangle <= 15,
  difficulty: ({ circle, triangle, rectangle }) =>
    difficultyBySize(circle + triangle + rectangle, { medium: 11, hard: 14 }),
  mistakes: SORTING_SLIPS,
  ask: ({ asked, ...counts }) => {
    const key = counts[asked];
    return {
      stem: { en: `How many ${asked}s are there?`, hi: `कितने ${FLAT_SHAPE_NAMES[asked].hi} हैं?` },
      figure: turnedShapes(counts),
      key,
      wrong: sortingSlips(key, sum(Object.values(counts))),
      steps: [
        LOOKS[asked],
        { en: `Count them: ${countAloud(1, key)}.`, hi: `ऐसी आकृतियाँ गिनो: ${countAloud(1, key)}।` },
      ],
    };
  },
  // Tells the drawn shapes apart by their corners.
  isRight: (count, { asked, ...counts }) =>
    count ===
    turnedShapes(counts).shapes.filter((shape) => pointsOf(shape).length === CORNERS[asked]).length,
  flashcard: {
    front: {
      en: 'Does a shape change its name when we turn it?',
      hi: 'क्या घुमाने से आकृति का नाम बदल जाता है?',
    },
    back: {
      en: 'No. Its sides and corners stay the same.',
      hi: 'नहीं। उसकी भुजाएँ और कोने वही रहते हैं।',
    },
  },
});

function baseOf(kind: Solid): FlatShape {
  if (kind === 'cube') return 'square';
  return kind === 'cuboid' ? 'rectangle' : 'circle';
}

const TRACED_FROM: Record<string, RegExp> = {
  square: /dice/,
  rectangle: /box|book|brick/,
  circle: /drum|cell|pipe|cap|cone|funnel/,
};

export const traceTheBase = template({
  id: 'shape-traced-round-an-everyday-thing',
  topicId: 'maths-2-outlines',
  values: { thing: EVERYDAY_THINGS },
  when: ({ thing }) => thing.solid !== 'sphere',
  difficulty: ({ thing }) => (thing.solid === 'cone' ? 'hard' : 'medium'),
  mistakes: {
    namedSolid: {
      en: 'Named the solid, not the flat shape.',
      hi: 'सपाट आकृति की जगह ठोस का नाम बता दिया।',
    },
    circle: { en: 'Missed the corners of the base.', hi: 'तले के कोनों पर ध्यान नहीं दिया।' },
    triangle: { en: 'Took the base to have 3 sides.', hi: 'तले की 3 भुजाएँ मान लीं।' },
    square: { en: 'Took the base to have 4 equal sides.', hi: 'तले की 4 बराबर भुजाएँ मान लीं।' },
    rectangle: { en: 'Looked from the side, not at the base.', hi: 'तले की जगह बगल से देखा।' },
  },
  ask: ({ thing }) => {
    const key = FLAT_SHAPE_NAMES[baseOf(thing.solid)];
    const { circle, triangle, square, rectangle } = FLAT_SHAPE_NAMES;
    return {
      stem: {
        en: `Put ${thing.en} on paper like this. Draw around its base. What shape do you get?`,
        hi: `${thing.hi} को कागज़ पर ऐसे रखो। तले के चारों ओर पेंसिल चलाओ। कौन-सी आकृति बनेगी?`,
      },
      figure: solidFigure(thing.solid),
      key,
      wrong: {
        namedSolid: SOLID_NAMES[thing.solid],
        circle,
        triangle,
        square,
        rectangle: thing.solid === 'cylinder' ? rectangle : null,
      },
      steps: [
        { en: 'Think of the part that touches the paper.', hi: 'उस भाग को सोचो जो कागज़ को छूता है।' },
        { en: `Its outline is a ${key.en}.`, hi: `उसके चारों ओर ${key.hi} बनता है।` },
      ],
    };
  },
  // Looks the thing up in a table of tracings that does not go by its solid.
  isRight: ({ en }, { thing }) => TRACED_FROM[en]?.test(thing.en) ?? false,
  flashcard: {
    front: {
      en: 'What do we get when we draw around a solid?',
      hi: 'किसी ठोस के चारों ओर पेंसिल चलाने से क्या बनता है?',
    },
    back: { en: 'The flat shape of its base', hi: 'उसके तले की सपाट आकृति' },
  },
});
