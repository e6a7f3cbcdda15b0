import type { Figure, Point } from '@clicker/core/rows/figure';
import type { Bilingual } from '../../bilingual';
import { numberCards } from '../../figures/picture-rows';
import { label, rectangle } from '../../figures/shapes';
import { template } from '../../generator/template';
import { range } from '../../generator/values';
import { HOP_SLIPS, hopsBetween } from '../../maths/counting';
import { wholeNumbers } from '../../maths/numbers';

export const skipCount = template({
  id: 'missing-card-in-skip-counting',
  topicId: 'maths-2-skip-counting',
  values: { first: range(1, 100), hop: [2, 3, 4, 5, 10, -2, -5, -10], gap: range(2, 4) },
  when: ({ first, hop }) => first + 4 * hop >= 0 && first + 4 * hop <= 100,
  difficulty: ({ first, hop }) => {
    if (hop < 0) return 'hard';
    return first % hop === 0 || hop === 10 ? 'easy' : 'medium';
  },
  mistakes: {
    movedByOne: { en: 'Moved by 1 instead of making the jump.', hi: 'पूरी छलाँग की जगह केवल 1 चले।' },
    wentWrongWay: { en: 'Jumped the wrong way.', hi: 'उलटी दिशा में छलाँग लगाई।' },
    jumpedShort: { en: 'Made the jump 1 too small.', hi: 'छलाँग 1 छोटी लगाई।' },
    jumpedTwice: { en: 'Jumped twice.', hi: 'दो छलाँगें लगा दीं।' },
    wentOneTooFar: HOP_SLIPS.wentOneTooFar,
    wentTwoTooFar: HOP_SLIPS.wentTwoTooFar,
  },
  ask: ({ first, hop, gap }) => {
    const key = first + gap * hop;
    const before = key - hop;
    const [size, way] = [Math.abs(hop), Math.sign(hop)];
    return {
      stem: { en: 'Which number is missing?', hi: 'कौन-सी संख्या छूट गई है?' },
      figure: numberCards(
        wholeNumbers(0, 4).map((place) => (place === gap ? null : first + place * hop)),
      ),
      key,
      wrong: {
        movedByOne: before + way,
        wentWrongWay: before - hop,
        jumpedShort: key - way,
        jumpedTwice: key + hop,
        wentOneTooFar: key + way,
        wentTwoTooFar: key + 2 * way,
      },
      steps: [
        hop > 0
          ? { en: `The numbers go up by ${size} each time.`, hi: `संख्या हर बार ${size} बढ़ती है।` }
          : { en: `The numbers go down by ${size} each time.`, hi: `संख्या हर बार ${size} घटती है।` },
        `${before} ${hop > 0 ? '+' : '−'} ${size} = ${key}`,
      ],
    };
  },
  isRight: (number, { first, hop, gap }) =>
    gap === (hop > 0 ? hopsBetween(first, number, hop) : hopsBetween(number, first, -hop)),
  flashcard: {
    front: { en: 'What is skip counting?', hi: 'छलाँग लगाकर गिनना क्या है?' },
    back: {
      en: 'Counting in equal jumps: 5, 10, 15, 20',
      hi: 'बराबर छलाँगों में गिनना: 5, 10, 15, 20',
    },
  },
});

const CELL = 56;

/** Nine boxes of the chart, with the middle one filled in and another one asked. */
function chartPiece(middle: number, down: number, across: number): Figure {
  const centreOf = (row: number, column: number): Point => [160 + column * CELL, 88 + row * CELL];
  const boxes = [-1, 0, 1].flatMap((row) =>
    [-1, 0, 1].map((column) =>
      rectangle(
        centreOf(row - 0.5, column - 0.5),
        CELL,
        CELL,
        row === down && column === across ? { fill: 'shade' } : {},
      ),
    ),
  );
  return {
    height: 176,
    shapes: [...boxes, label(centreOf(0, 0), middle, 26), label(centreOf(down, across), '?', 26)],
  };
}

function rowStep(down: number): Bilingual {
  if (down === 0) return { en: 'The box is in the same row.', hi: 'खाना उसी पंक्ति में है।' };
  return down > 0
    ? { en: 'One row down is 10 more.', hi: 'एक पंक्ति नीचे 10 अधिक होता है।' }
    : { en: 'One row up is 10 less.', hi: 'एक पंक्ति ऊपर 10 कम होता है।' };
}

function columnStep(across: number): Bilingual {
  if (across === 0) return { en: 'The ones digit stays the same.', hi: 'इकाई का अंक वही रहता है।' };
  return across > 0
    ? { en: 'One box to the right is 1 more.', hi: 'एक खाना दाईं ओर 1 अधिक होता है।' }
    : { en: 'One box to the left is 1 less.', hi: 'एक खाना बाईं ओर 1 कम होता है।' };
}

export const hundredChartPiece = template({
  id: 'fill-a-piece-of-the-hundred-chart',
  topicId: 'maths-2-hundred-chart',
  values: { row: range(1, 8), column: range(2, 9), down: [-1, 0, 1], across: [-1, 0, 1] },
  when: ({ down, across }) => down !== 0 || across !== 0,
  difficulty: ({ down, across }) => {
    if (down === 0) return 'easy';
    return across === 0 ? 'medium' : 'hard';
  },
  mistakes: {
    wentWrongWay: { en: 'Moved the opposite way on the chart.', hi: 'चार्ट में उलटी दिशा में चले।' },
    swappedMoves: {
      en: 'Mixed up the moves of 1 and of 10.',
      hi: '1 और 10 की चाल को आपस में बदल दिया।',
    },
    rowTooHigh: {
      en: 'Gave the number one row above the shaded box.',
      hi: 'छायांकित खाने से एक पंक्ति ऊपर की संख्या बता दी।',
    },
    rowTooLow: {
      en: 'Gave the number one row below the shaded box.',
      hi: 'छायांकित खाने से एक पंक्ति नीचे की संख्या बता दी।',
    },
    boxTooEarly: {
      en: 'Gave the number just before the one asked.',
      hi: 'पूछी गई संख्या से ठीक पहले की संख्या बता दी।',
    },
    boxTooLate: {
      en: 'Gave the number just after the one asked.',
      hi: 'पूछी गई संख्या के ठीक बाद की संख्या बता दी।',
    },
  },
  ask: ({ row, column, down, across }) => {
    const middle = row * 10 + column;
    const key = middle + down * 10 + across;
    const moves = [down * 10, across]
      .filter((move) => move !== 0)
      .map((move) => `${move > 0 ? '+' : '−'} ${Math.abs(move)}`);
    return {
      stem: {
        en: 'A 1 to 100 chart has 1 to 10 in its top row. Here is a piece cut from it. What goes in the shaded box?',
        hi: '1 से 100 के चार्ट में सबसे ऊपर 1 से 10 हैं। यह उसमें से काटा गया टुकड़ा है। छायांकित खाने में क्या आएगा?',
      },
      figure: chartPiece(middle, down, across),
      key,
      wrong: {
        wentWrongWay: middle - down * 10 - across,
        swappedMoves: middle + across * 10 + down,
        rowTooHigh: key > 10 ? key - 10 : null,
        rowTooLow: key <= 90 ? key + 10 : null,
        boxTooEarly: key - 1,
        boxTooLate: key + 1,
      },
      steps: [rowStep(down), columnStep(across), `${middle} ${moves.join(' ')} = ${key}`],
    };
  },
  // Finds the option's own row and column on the chart.
  isRight: (number, { row, column, down, across }) =>
    Math.floor((number - 1) / 10) === row + down && ((number - 1) % 10) + 1 === column + across,
  flashcard: {
    front: {
      en: 'On a 1 to 100 chart, what is just below a number?',
      hi: '1 से 100 के चार्ट में किसी संख्या के ठीक नीचे क्या होता है?',
    },
    back: { en: 'The number that is 10 more', hi: 'उससे 10 अधिक वाली संख्या' },
  },
});
