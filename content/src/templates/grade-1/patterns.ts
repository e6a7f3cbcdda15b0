import { FLAT_SHAPE_NAMES, type FlatShape, shapeRows } from '../../figures/flat-shapes';
import { numberCards } from '../../figures/picture-rows';
import { difficultyBySize } from '../../generator/difficulty-by-size';
import { template } from '../../generator/template';
import { range } from '../../generator/values';
import { inCycle } from '../../maths/collections';
import { HOP_SLIPS, hopsBetween } from '../../maths/counting';
import { sum, wholeNumbers } from '../../maths/numbers';

const KINDS: FlatShape[] = ['circle', 'triangle', 'square', 'star'];

/** The part that repeats. Equal numbers stand for the same shape. */
const UNITS = [
  [0, 1],
  [0, 1, 2],
  [0, 0, 1],
  [0, 1, 1],
  [0, 0, 1, 1],
  [0, 1, 2, 3],
];

function patternOf(unit: number[], shown: number): (place: number) => FlatShape {
  return (place) => inCycle(KINDS, inCycle(unit, place) + shown + sum(unit));
}

export const nextShape = template({
  id: 'next-shape-in-a-repeating-row',
  topicId: 'maths-1-shape-patterns',
  values: { unit: UNITS, shown: range(4, 9) },
  when: ({ unit, shown }) => shown >= unit.length * 2,
  difficulty: ({ unit }) => difficultyBySize(unit.length, { medium: 3, hard: 4 }),
  mistakes: {
    repeatedLast: { en: 'Repeated the last shape.', hi: 'आखिरी आकृति ही दोहरा दी।' },
    skippedOne: { en: 'Skipped one place in the pattern.', hi: 'पैटर्न में एक जगह छोड़ दी।' },
    skippedTwo: { en: 'Skipped two places in the pattern.', hi: 'पैटर्न में दो जगहें छोड़ दीं।' },
    choseNewShape: {
      en: 'Chose a shape that is not in the pattern.',
      hi: 'ऐसी आकृति चुनी जो पैटर्न में नहीं है।',
    },
    expectedChange: {
      en: 'Thought that a new shape must come next.',
      hi: 'सोचा कि अब कोई नई आकृति आएगी।',
    },
  },
  ask: ({ unit, shown }) => {
    const shapeAt = patternOf(unit, shown);
    const row = wholeNumbers(0, shown - 1).map(shapeAt);
    const names = row.slice(0, unit.length).map((kind) => FLAT_SHAPE_NAMES[kind]);
    const [choseNewShape = null, expectedChange = null] = KINDS.filter(
      (kind) => !row.includes(kind),
    );
    const key = shapeAt(shown);
    return {
      stem: { en: 'Which shape comes next?', hi: 'आगे कौन-सी आकृति आएगी?' },
      figure: shapeRows([...row, null]),
      key,
      wrong: {
        repeatedLast: shapeAt(shown - 1),
        skippedOne: shapeAt(shown + 1),
        skippedTwo: shapeAt(shown + 2),
        choseNewShape,
        expectedChange,
      },
      steps: [
        {
          en: `This part repeats: ${names.map(({ en }) => en).join(', ')}.`,
          hi: `यह भाग बार-बार आता है: ${names.map(({ hi }) => hi).join(', ')}।`,
        },
        {
          en: `Say it along the row. Next comes the ${key}.`,
          hi: `इसे बोलते हुए आगे बढ़ो। अब ${FLAT_SHAPE_NAMES[key].hi} आएगा।`,
        },
      ],
    };
  },
  show: (kind) => FLAT_SHAPE_NAMES[kind],
  // With the option added, the row must match itself when it is slid along by one repeat.
  isRight: (kind, { unit, shown }) => {
    const row = [...wholeNumbers(0, shown - 1).map(patternOf(unit, shown)), kind];
    return row.slice(unit.length).every((shape, place) => shape === row[place]);
  },
  flashcard: {
    front: {
      en: 'How do we find what comes next in a pattern?',
      hi: 'पैटर्न में आगे क्या आएगा, कैसे पता करें?',
    },
    back: { en: 'Find the part that repeats.', hi: 'बार-बार आने वाला भाग ढूँढ़ो।' },
  },
});

export const nextNumber = template({
  id: 'next-number-card-in-a-pattern',
  topicId: 'maths-1-number-patterns',
  values: { first: range(1, 50), hop: [2, 3, 5, 10] },
  when: ({ first, hop }) => first <= 20 || first % hop === 0,
  difficulty: ({ first, hop }) => {
    if (hop === 3) return 'hard';
    return first % hop === 0 && first <= 20 ? 'easy' : 'medium';
  },
  mistakes: {
    addedOne: { en: 'Added only 1 to the last number.', hi: 'आखिरी संख्या में केवल 1 जोड़ा।' },
    gaveTheJump: { en: 'Gave the size of the jump.', hi: 'छलाँग कितनी है, वही बता दिया।' },
    jumpedShort: { en: 'Made the jump 1 too small.', hi: 'छलाँग 1 छोटी लगाई।' },
    jumpedTwice: { en: 'Jumped twice.', hi: 'दो छलाँगें लगा दीं।' },
    wentOneTooFar: HOP_SLIPS.wentOneTooFar,
    wentTwoTooFar: HOP_SLIPS.wentTwoTooFar,
  },
  ask: ({ first, hop }) => {
    const last = first + 3 * hop;
    const key = last + hop;
    return {
      stem: { en: 'Which number comes next?', hi: 'आगे कौन-सी संख्या आएगी?' },
      figure: numberCards([first, first + hop, last - hop, last, null]),
      key,
      wrong: {
        addedOne: last + 1,
        gaveTheJump: hop,
        jumpedShort: key - 1,
        jumpedTwice: key + hop,
        wentOneTooFar: key + 1,
        wentTwoTooFar: key + 2,
      },
      steps: [
        { en: `The numbers go up by ${hop} each time.`, hi: `संख्या हर बार ${hop} बढ़ती है।` },
        `${last} + ${hop} = ${key}`,
      ],
    };
  },
  isRight: (number, { first, hop }) => hopsBetween(first, number, hop) === 4,
  flashcard: {
    front: { en: 'How do we carry on a number pattern?', hi: 'संख्याओं का पैटर्न आगे कैसे बढ़ाएँ?' },
    back: {
      en: 'Find the jump. Make the same jump again.',
      hi: 'छलाँग पहचानो। फिर उतनी ही छलाँग लगाओ।',
    },
  },
});
