import type { Bilingual } from '../../bilingual';
import { angle } from '../../figures/angle';
import { strawModel } from '../../figures/straw-model';
import { template } from '../../generator/template';
import { range } from '../../generator/values';

type Part = 'faces' | 'edges' | 'corners';

const PARTS: Part[] = ['faces', 'edges', 'corners'];
const PARTS_IN_HINDI = { faces: 'फलक', edges: 'किनारे', corners: 'कोने' };

const BASES = [
  { sides: 3, en: 'triangular', hi: 'त्रिभुजाकार' },
  { sides: 4, en: 'square', hi: 'वर्गाकार' },
  { sides: 5, en: 'pentagonal', hi: 'पंचभुजाकार' },
  { sides: 6, en: 'hexagonal', hi: 'षट्भुजाकार' },
];

/** Faces, edges and corners, written out apart from the rule in `layersOf`. */
const KNOWN_COUNTS: Partial<Record<string, number[]>> = {
  'triangular prism': [5, 9, 6],
  'square prism': [6, 12, 8],
  'pentagonal prism': [7, 15, 10],
  'hexagonal prism': [8, 18, 12],
  'triangular pyramid': [4, 6, 4],
  'square pyramid': [5, 8, 5],
  'pentagonal pyramid': [6, 10, 6],
  'hexagonal pyramid': [7, 12, 7],
};

type Layers = [base: number, around: number, top: number];

function layersOf(part: Part, sides: number, isPrism: boolean): Layers {
  if (part === 'faces') return [1, sides, isPrism ? 1 : 0];
  if (part === 'edges') return [sides, sides, isPrism ? sides : 0];
  return [sides, 0, isPrism ? sides : 1];
}

function countOf(part: Part, sides: number, isPrism: boolean): number {
  const [base, around, top] = layersOf(part, sides, isPrism);
  return base + around + top;
}

export const countPartsOfPrismsAndPyramids = template({
  id: 'count-parts-of-a-named-prism-or-pyramid',
  topicId: 'maths-4-prisms-and-pyramids',
  values: { base: BASES, isPrism: [true, false], part: PARTS },
  difficulty: ({ base }) => (base.sides <= 4 ? 'medium' : 'hard'),
  mistakes: {
    otherSolid: {
      en: 'Mixed up a prism and a pyramid.',
      hi: 'प्रिज़्म और पिरामिड को आपस में बदल दिया।',
    },
    countedFaces: { en: 'Counted the faces instead.', hi: 'जो पूछा था उसकी जगह फलक गिने।' },
    countedEdges: { en: 'Counted the edges instead.', hi: 'जो पूछा था उसकी जगह किनारे गिने।' },
    countedCorners: { en: 'Counted the corners instead.', hi: 'जो पूछा था उसकी जगह कोने गिने।' },
    missedBase: { en: 'Left out the base.', hi: 'आधार को गिनना भूल गए।' },
    baseTwice: { en: 'Counted the base twice.', hi: 'आधार को दो बार गिन लिया।' },
    gaveSides: { en: 'Counted only the sides of the base.', hi: 'केवल आधार की भुजाएँ गिनीं।' },
    missedOne: { en: 'Missed one at the back.', hi: 'पीछे की ओर का एक गिनना भूल गए।' },
    oneTwice: { en: 'Counted one of them twice.', hi: 'किसी एक को दो बार गिन लिया।' },
  },
  ask: ({ base: { sides, en, hi }, isPrism, part }) => {
    const solid = isPrism ? { en: 'prism', hi: 'प्रिज़्म' } : { en: 'pyramid', hi: 'पिरामिड' };
    const [base, around, top] = layersOf(part, sides, isPrism);
    const count = countOf(part, sides, isPrism);
    return {
      stem: {
        en: `How many ${part} does this ${en} ${solid.en} have?`,
        hi: `इस ${hi} ${solid.hi} के कितने ${PARTS_IN_HINDI[part]} हैं?`,
      },
      figure: strawModel(sides, isPrism ? 'prism' : 'pyramid'),
      key: count,
      wrong: {
        otherSolid: countOf(part, sides, !isPrism),
        countedFaces: countOf('faces', sides, isPrism),
        countedEdges: countOf('edges', sides, isPrism),
        countedCorners: countOf('corners', sides, isPrism),
        missedBase: count - base,
        baseTwice: count + base,
        gaveSides: sides,
        missedOne: count - 1,
        oneTwice: count + 1,
      },
      steps: [
        {
          en: `Count the ${part}: ${base} at the base, ${top} at the top and ${around} in between.`,
          hi: `${PARTS_IN_HINDI[part]} गिनिए: आधार पर ${base}, सबसे ऊपर ${top} और बीच में ${around}।`,
        },
        `${base} + ${top} + ${around} = ${count}`,
      ],
    };
  },
  isRight: (count, { base, isPrism, part }) =>
    count === KNOWN_COUNTS[`${base.en} ${isPrism ? 'prism' : 'pyramid'}`]?.[PARTS.indexOf(part)],
  flashcard: {
    front: { en: 'How is a pyramid different from a prism?', hi: 'पिरामिड और प्रिज़्म में क्या अंतर है?' },
    back: {
      en: 'A prism has two matching ends. A pyramid has one base, and its other faces meet at a point.',
      hi: 'प्रिज़्म के दो सिरे एक जैसे होते हैं। पिरामिड का एक आधार होता है और बाकी फलक एक बिंदु पर मिलते हैं।',
    },
  },
});

const ACUTE = { en: 'Acute angle', hi: 'न्यून कोण' };
const RIGHT = { en: 'Right angle', hi: 'समकोण' };
const OBTUSE = { en: 'Obtuse angle', hi: 'अधिक कोण' };

function kindOf(degrees: number): { name: Bilingual; opening: Bilingual } {
  if (degrees < 90) return { name: ACUTE, opening: { en: 'less than', hi: 'से कम' } };
  if (degrees > 90) return { name: OBTUSE, opening: { en: 'more than', hi: 'से अधिक' } };
  return { name: RIGHT, opening: { en: 'just as much as', hi: 'जितना ही' } };
}

export const compareWithASquareCorner = template({
  id: 'compare-an-angle-with-a-square-corner',
  topicId: 'maths-4-angles',
  values: { degrees: [25, 40, 60, 90, 120, 135, 155], from: range(0, 315, 45) },
  difficulty: ({ from }) => (from % 90 === 0 ? 'easy' : 'medium'),
  mistakes: {
    saidAcute: {
      en: 'Called it acute, but it is not smaller than a square corner.',
      hi: 'इसे न्यून कोण कहा, पर यह वर्ग के कोने से छोटा नहीं है।',
    },
    saidRight: {
      en: 'Called it a right angle, but a square corner does not fit it exactly.',
      hi: 'इसे समकोण कहा, पर यह वर्ग के कोने के बराबर नहीं है।',
    },
    saidObtuse: {
      en: 'Called it obtuse, but it is not wider than a square corner.',
      hi: 'इसे अधिक कोण कहा, पर यह वर्ग के कोने से बड़ा नहीं है।',
    },
  },
  ask: ({ degrees, from }) => {
    const { name, opening } = kindOf(degrees);
    return {
      stem: { en: 'What kind of angle is marked?', hi: 'चिह्नित कोण किस प्रकार का है?' },
      figure: angle(degrees, from),
      key: name,
      wrong: { saidAcute: ACUTE, saidRight: RIGHT, saidObtuse: OBTUSE },
      steps: [
        {
          en: `The angle opens ${opening.en} the corner of a square.`,
          hi: `यह कोण वर्ग के कोने ${opening.hi} खुला है।`,
        },
        {
          en: `So it is ${name === RIGHT ? 'a' : 'an'} ${name.en.toLowerCase()}.`,
          hi: `इसलिए यह ${name.hi} है।`,
        },
      ],
    };
  },
  // Sees whether one arm leans towards the other, away from it, or neither.
  isRight: (name, { degrees }) => {
    const lean = Math.round(100 * Math.cos((degrees * Math.PI) / 180));
    if (name === RIGHT) return lean === 0;
    return name === ACUTE ? lean > 0 : lean < 0;
  },
  flashcard: {
    front: {
      en: 'How do acute and obtuse angles compare with a right angle?',
      hi: 'समकोण की तुलना में न्यून कोण और अधिक कोण कैसे होते हैं?',
    },
    back: {
      en: 'An acute angle is smaller. An obtuse angle is larger.',
      hi: 'न्यून कोण छोटा होता है और अधिक कोण बड़ा।',
    },
  },
});
