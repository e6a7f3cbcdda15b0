import { template } from '../../generator/template';
import { range } from '../../generator/values';
import { numeral, wholeNumbers } from '../../maths/numbers';

const FRACTALS = [
  {
    start: 1,
    growth: 8,
    pieces: { en: 'remaining squares', hi: 'शेष वर्गों' },
    rule: {
      en: 'A Sierpinski carpet starts as 1 square. Each step turns every square into 8 smaller ones and a hole.',
      hi: 'सिएरपिंस्की कालीन 1 वर्ग से शुरू होता है। हर चरण में हर वर्ग से 8 छोटे वर्ग और एक छेद बनता है।',
    },
  },
  {
    start: 1,
    growth: 3,
    pieces: { en: 'remaining triangles', hi: 'शेष त्रिभुजों' },
    rule: {
      en: 'A Sierpinski gasket starts as 1 triangle. Each step turns every triangle into 3 smaller ones and a hole.',
      hi: 'सिएरपिंस्की गैस्केट 1 त्रिभुज से शुरू होता है। हर चरण में हर त्रिभुज से 3 छोटे त्रिभुज और एक छेद बनता है।',
    },
  },
  {
    start: 3,
    growth: 4,
    pieces: { en: 'sides', hi: 'भुजाओं' },
    rule: {
      en: 'A Koch snowflake starts with 3 sides. Each step turns every side into 4 shorter ones.',
      hi: 'कॉख हिमकण 3 भुजाओं से शुरू होता है। हर चरण में हर भुजा से 4 छोटी भुजाएँ बनती हैं।',
    },
  },
];

type Part = 'faces' | 'edges' | 'vertices';

const PARTS: Part[] = ['faces', 'edges', 'vertices'];
const PARTS_IN_HINDI: Record<Part, string> = { faces: 'फलक', edges: 'किनारे', vertices: 'शीर्ष' };

function partsOf(sides: number, isPrism: boolean): Record<Part, number> {
  return isPrism
    ? { faces: sides + 2, edges: 3 * sides, vertices: 2 * sides }
    : { faces: sides + 1, edges: 2 * sides, vertices: sides + 1 };
}

/** Each face is its vertices in order. Those of the base are numbered 1, 2, 3 and so on. */
function facesOf(sides: number, isPrism: boolean): number[][] {
  const base = wholeNumbers(1, sides);
  const walls = base.map((vertex) => {
    const next = (vertex % sides) + 1;
    return isPrism ? [vertex, next, -next, -vertex] : [vertex, next, 0];
  });
  return isPrism ? [base, ...walls, base.map((vertex) => -vertex)] : [base, ...walls];
}

export const countThePiecesOfAFractal = template({
  id: 'count-the-pieces-of-a-fractal',
  topicId: 'maths-8-fractals',
  values: { fractal: FRACTALS, steps: range(2, 5) },
  difficulty: ({ steps }) => (steps === 2 ? 'medium' : 'hard'),
  mistakes: {
    multipliedBySteps: {
      en: 'Multiplied by the number of steps instead of using it as an exponent.',
      hi: 'चरणों की संख्या को घातांक बनाने के बजाय उससे गुणा कर दिया।',
    },
    addedEachStep: {
      en: 'Added at each step instead of multiplying.',
      hi: 'हर चरण में गुणा करने के बजाय जोड़ दिया।',
    },
    stepShort: { en: 'Stopped one step early.', hi: 'एक चरण पहले रुक गए।' },
    stepOver: { en: 'Went one step too far.', hi: 'एक चरण आगे निकल गए।' },
    addedAllSteps: { en: 'Added up the counts of all the steps.', hi: 'सभी चरणों की संख्याएँ जोड़ दीं।' },
    keptOldPieces: {
      en: 'Counted one piece too many each time a piece is split.',
      hi: 'हर टुकड़े को बाँटते समय एक टुकड़ा अधिक गिना।',
    },
  },
  ask: ({ fractal: { start, growth, pieces, rule }, steps }) => {
    const key = start * growth ** steps;
    return {
      stem: {
        en: `${rule.en} What is the number of ${pieces.en} after ${steps} steps?`,
        hi: `${rule.hi} ${steps} चरणों के बाद ${pieces.hi} की संख्या क्या होगी?`,
      },
      key,
      wrong: {
        multipliedBySteps: start * growth * steps,
        addedEachStep: start + growth * steps,
        stepShort: key / growth,
        stepOver: key * growth,
        addedAllSteps: (key * growth - start) / (growth - 1),
        keptOldPieces: start * (growth + 1) ** steps,
      },
      steps: [
        {
          en: `Each step multiplies the number of ${pieces.en} by ${growth}.`,
          hi: `हर चरण में ${pieces.hi} की संख्या ${growth} गुनी हो जाती है।`,
        },
        `${start}${` × ${growth}`.repeat(steps)} = ${numeral(key)}`,
      ],
    };
  },
  // Undoes the steps one by one.
  isRight: (count, { fractal, steps }) =>
    wholeNumbers(1, steps).reduce((pieces) => pieces / fractal.growth, count) === fractal.start,
  flashcard: {
    front: { en: 'What is a fractal?', hi: 'फ्रैक्टल क्या होता है?' },
    back: {
      en: 'A shape that repeats the same pattern at smaller and smaller scales.',
      hi: 'ऐसी आकृति, जिसमें एक ही पैटर्न छोटे से छोटे पैमाने पर दोहराया जाता है।',
    },
  },
});

export const partsOfAPrismOrPyramid = template({
  id: 'parts-of-a-prism-or-pyramid',
  topicId: 'maths-8-prisms-and-pyramids',
  values: { sides: range(3, 12), isPrism: [true, false], part: PARTS },
  difficulty: ({ sides }) => {
    if (sides <= 5) return 'easy';
    return sides <= 10 ? 'medium' : 'hard';
  },
  mistakes: {
    otherSolid: {
      en: 'Mixed up a prism and a pyramid.',
      hi: 'प्रिज़्म और पिरामिड को आपस में बदल दिया।',
    },
    countedFaces: { en: 'Counted the faces.', hi: 'फलक गिन लिए।' },
    countedEdges: { en: 'Counted the edges.', hi: 'किनारे गिन लिए।' },
    countedVertices: { en: 'Counted the vertices.', hi: 'शीर्ष गिन लिए।' },
    baseOnly: {
      en: 'Gave the number of sides of the base.',
      hi: 'आधार की भुजाओं की संख्या ही बता दी।',
    },
    faceByFace: {
      en: 'Counted face by face, so shared ones were counted again.',
      hi: 'हर फलक पर अलग-अलग गिना, जिससे साझा भाग दोबारा गिने गए।',
    },
    missedBase: { en: 'Left the base out of the count.', hi: 'गिनती में आधार को छोड़ दिया।' },
    baseTwice: { en: 'Counted the base twice.', hi: 'आधार को दो बार गिन लिया।' },
  },
  ask: ({ sides, isPrism, part }) => {
    const counts = partsOf(sides, isPrism);
    const solid = isPrism ? { en: 'prism', hi: 'प्रिज़्म' } : { en: 'pyramid', hi: 'पिरामिड' };
    const sums = isPrism
      ? {
          faces: `2 + ${sides}`,
          edges: `${sides} + ${sides} + ${sides}`,
          vertices: `${sides} + ${sides}`,
        }
      : { faces: `1 + ${sides}`, edges: `${sides} + ${sides}`, vertices: `${sides} + 1` };
    return {
      stem: {
        en: `The base of a ${solid.en} has ${sides} sides. How many ${part} does the ${solid.en} have?`,
        hi: `एक ${solid.hi} के आधार में ${sides} भुजाएँ हैं। उस ${solid.hi} के कितने ${PARTS_IN_HINDI[part]} हैं?`,
      },
      key: counts[part],
      wrong: {
        otherSolid: partsOf(sides, !isPrism)[part],
        countedFaces: counts.faces,
        countedEdges: counts.edges,
        countedVertices: counts.vertices,
        baseOnly: sides,
        faceByFace: part === 'faces' ? null : 2 * counts.edges,
        missedBase: counts[part] - (part === 'faces' ? 1 : sides),
        baseTwice: counts[part] + (part === 'faces' ? 1 : sides),
      },
      steps: [
        isPrism
          ? {
              en: `It has two ${sides}-sided ends, joined by ${sides} edges and ${sides} side faces.`,
              hi: `इसमें ${sides} भुजाओं वाले दो सिरे हैं, जो ${sides} किनारों और ${sides} पार्श्व फलकों से जुड़े हैं।`,
            }
          : {
              en: `From its base, ${sides} edges and ${sides} triangles rise to one vertex.`,
              hi: `इसके आधार से ${sides} किनारे और ${sides} त्रिभुज उठकर एक शीर्ष पर मिलते हैं।`,
            },
        {
          en: `${sums[part]} = ${counts[part]} ${part}`,
          hi: `${sums[part]} = ${counts[part]} ${PARTS_IN_HINDI[part]}`,
        },
      ],
    };
  },
  // Builds the solid face by face and counts. Every edge is a side of two faces.
  isRight: (count, { sides, isPrism, part }) => {
    const faces = facesOf(sides, isPrism);
    const corners = faces.flat();
    const counted = {
      faces: faces.length,
      edges: corners.length / 2,
      vertices: new Set(corners).size,
    };
    return count === counted[part];
  },
  flashcard: {
    front: {
      en: 'With an n-sided base, how many faces, edges and vertices are there?',
      hi: 'n भुजाओं के आधार पर कितने फलक, किनारे और शीर्ष होते हैं?',
    },
    back: {
      en: 'Prism: n + 2, 3n, 2n. Pyramid: n + 1, 2n, n + 1.',
      hi: 'प्रिज़्म: n + 2, 3n, 2n। पिरामिड: n + 1, 2n, n + 1।',
    },
  },
});
