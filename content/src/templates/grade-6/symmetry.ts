import { polar, polygon } from '../../figures/shapes';
import { template } from '../../generator/template';
import { wholeNumbers } from '../../maths/numbers';

/** A shape whose corners, given from its centre, are repeated evenly round a full turn. */
interface Outline {
  directions: number[];
  distances: number[];
  repeats: number;
  lines: number;
}

function regular(sides: number): Outline {
  return { directions: [270 + 180 / sides], distances: [90], repeats: sides, lines: sides };
}

function star(points: number): Outline {
  return {
    directions: [90, 90 + 180 / points],
    distances: [90, 32],
    repeats: points,
    lines: points,
  };
}

function pinwheel(blades: number): Outline {
  return { directions: [80, 90], distances: [40, 90], repeats: blades, lines: 0 };
}

const RECTANGLE = { directions: [30, 150], distances: [90, 90], repeats: 2, lines: 2 };
const RHOMBUS = { directions: [0, 90], distances: [90, 50], repeats: 2, lines: 2 };
const PARALLELOGRAM = { directions: [25, 140], distances: [90, 59], repeats: 2, lines: 0 };
const KITE = { directions: [0, 90, 180, 270], distances: [50, 40, 50, 90], repeats: 1, lines: 1 };
const ISOSCELES = { directions: [90, 240, 300], distances: [90, 90, 90], repeats: 1, lines: 1 };
const TRAPEZIUM = {
  directions: [50, 130, 210, 330],
  distances: [60, 60, 90, 90],
  repeats: 1,
  lines: 1,
};

const OUTLINES: Outline[] = [
  ...[3, 4, 5, 6, 8, 10].map(regular),
  ...[3, 4, 5, 6, 8].map(star),
  ...[3, 4, 5, 6].map(pinwheel),
  RECTANGLE,
  RHOMBUS,
  PARALLELOGRAM,
  KITE,
  ISOSCELES,
  TRAPEZIUM,
];

function cornersOf({
  directions,
  distances,
  repeats,
}: Outline): { degrees: number; distance: number }[] {
  return wholeNumbers(1, repeats).flatMap((repeat) =>
    directions.map((direction, index) => ({
      degrees: direction + (repeat * 360) / repeats,
      distance: distances[index] ?? 0,
    })),
  );
}

/** Tries each fold that takes the first corner to a corner. Mirrored directions have a fixed sum. */
function countFolds(outline: Outline): number {
  const corners = cornersOf(outline);
  const start = corners[0]?.degrees ?? 0;
  const sums = new Set(corners.map(({ degrees }) => (start + degrees) % 360));
  return [...sums].filter((total) =>
    corners.every((one) =>
      corners.some(
        (other) => one.distance === other.distance && (one.degrees + other.degrees) % 360 === total,
      ),
    ),
  ).length;
}

export const countLinesOfSymmetryOfOutline = template({
  id: 'count-lines-of-symmetry-of-outline',
  topicId: 'maths-6-line-symmetry',
  values: { outline: OUTLINES },
  difficulty: ({ outline: { lines } }) => {
    if (lines === 0) return 'hard';
    return lines <= 4 ? 'easy' : 'medium';
  },
  mistakes: {
    countedTurns: {
      en: 'Counted the turns that fit, not the folds.',
      hi: 'मोड़ने की रेखाओं के बजाय मेल खाने वाले घुमाव गिने।',
    },
    bothEnds: {
      en: 'Counted each line twice, once from each end.',
      hi: 'हर रेखा को दोनों सिरों से, यानी दो बार गिना।',
    },
    countedSides: { en: 'Took one line for each side.', hi: 'हर भुजा के लिए एक रेखा मान ली।' },
    onlyUpright: { en: 'Counted only the upright line.', hi: 'केवल खड़ी रेखा गिनी।' },
    missedOne: { en: 'Missed one line of symmetry.', hi: 'एक सममिति रेखा छोड़ दी।' },
    falseFold: {
      en: 'Counted a fold whose two parts do not cover each other.',
      hi: 'ऐसी रेखा भी गिन ली जिस पर मोड़ने से दोनों भाग एक-दूसरे को नहीं ढकते।',
    },
  },
  ask: ({ outline }) => {
    const { lines, repeats } = outline;
    const corners = cornersOf(outline).map(({ degrees, distance }) =>
      polar([160, 96], distance, degrees),
    );
    return {
      stem: {
        en: 'How many lines of symmetry does this figure have?',
        hi: 'इस आकृति में कितनी सममिति रेखाएँ हैं?',
      },
      figure: { height: 192, shapes: [polygon(corners, { fill: 'shade' })] },
      key: lines,
      wrong: {
        countedTurns: repeats,
        bothEnds: lines * 2,
        countedSides: corners.length,
        onlyUpright: lines > 1 ? 1 : null,
        missedOne: lines - 1,
        falseFold: lines + 1,
      },
      steps: [
        {
          en: 'Try folding through each corner and through the middle of each side.',
          hi: 'हर कोने से और हर भुजा के बीच से मोड़कर देखिए।',
        },
        {
          en: `The number of different folds whose parts cover each other is ${lines}.`,
          hi: `जिन रेखाओं पर दोनों भाग एक-दूसरे को ढक लेते हैं, उनकी संख्या ${lines} है।`,
        },
      ],
    };
  },
  isRight: (option, { outline }) => option === countFolds(outline),
  flashcard: {
    front: { en: 'What is a line of symmetry?', hi: 'सममिति रेखा क्या होती है?' },
    back: {
      en: 'A fold line on which the two parts cover each other exactly.',
      hi: 'वह रेखा जिस पर मोड़ने से दोनों भाग एक-दूसरे को पूरा ढक लें।',
    },
  },
});

const RANKS = [
  { count: 1, en: 'smallest', hi: 'सबसे छोटा' },
  { count: 2, en: 'second smallest', hi: 'दूसरा सबसे छोटा' },
  { count: 3, en: 'third smallest', hi: 'तीसरा सबसे छोटा' },
  { count: 4, en: 'fourth smallest', hi: 'चौथा सबसे छोटा' },
];

export const findAngleOfSymmetry = template({
  id: 'find-angle-of-symmetry',
  topicId: 'maths-6-rotational-symmetry',
  values: { order: [3, 4, 5, 6, 8, 9, 10, 12, 15, 18, 20, 24], rank: RANKS },
  when: ({ order, rank }) => rank.count < order,
  difficulty: ({ rank }) => {
    if (rank.count === 1) return 'easy';
    return rank.count === 2 ? 'medium' : 'hard';
  },
  mistakes: {
    halfTurn: { en: 'Divided 180° instead of 360°.', hi: '360° के बजाय 180° को बाँटा।' },
    countedZero: {
      en: 'Counted 0° as the first angle of symmetry.',
      hi: '0° को पहला सममिति कोण गिन लिया।',
    },
    orderAsAngle: {
      en: 'Took the number of angles as the smallest angle.',
      hi: 'कोणों की संख्या को ही सबसे छोटा कोण मान लिया।',
    },
    skippedOne: { en: 'Skipped one angle of symmetry.', hi: 'एक सममिति कोण छोड़ दिया।' },
    fromLargest: {
      en: 'Counted from the largest angle instead of the smallest.',
      hi: 'सबसे छोटे के बजाय सबसे बड़े कोण से गिना।',
    },
    subtracted: {
      en: 'Subtracted the number of angles from 360°.',
      hi: '360° में से कोणों की संख्या घटा दी।',
    },
  },
  ask: ({ order, rank }) => {
    const smallest = 360 / order;
    const key = smallest * rank.count;
    return {
      stem: {
        en: `A rangoli has exactly ${order} angles of symmetry, counting 360°. What is the ${rank.en} of them?`,
        hi: `एक रंगोली के 360° सहित ठीक ${order} सममिति कोण हैं। इनमें ${rank.hi} कोण कौन-सा है?`,
      },
      key,
      wrong: {
        halfTurn: key / 2,
        countedZero: key - smallest,
        orderAsAngle: order * rank.count,
        skippedOne: key + smallest,
        fromLargest: 360 - key + smallest,
        subtracted: 360 - order,
      },
      steps: [
        {
          en: `The angles are the multiples of 360° ÷ ${order} = ${smallest}°.`,
          hi: `सभी कोण 360° ÷ ${order} = ${smallest}° के गुणज हैं।`,
        },
        {
          en: `The ${rank.en} is ${rank.count} × ${smallest}° = ${key}°.`,
          hi: `${rank.hi} कोण ${rank.count} × ${smallest}° = ${key}° है।`,
        },
      ],
    };
  },
  show: (degrees) => `${degrees}°`,
  // Tries every whole degree: a turn fits when `order` of them make full turns.
  isRight: (option, { order, rank }) =>
    option === wholeNumbers(1, 360).filter((turn) => (turn * order) % 360 === 0)[rank.count - 1],
  flashcard: {
    front: { en: 'What is an angle of symmetry?', hi: 'सममिति कोण क्या होता है?' },
    back: {
      en: 'An angle through which a figure turns to look exactly the same.',
      hi: 'वह कोण जितना घुमाने पर आकृति ठीक पहले जैसी दिखे।',
    },
  },
});
