import type { Figure } from '@clicker/core/rows/figure';
import { circle, label, line } from '../../figures/shapes';
import { squareGrid } from '../../figures/square-grid';
import { template } from '../../generator/template';
import { range } from '../../generator/values';
import { fraction, lowestTerms } from '../../maths/fraction';
import { wholeNumbers } from '../../maths/numbers';
import { tex } from '../../maths/tex';

const COLUMNS = 10;
const ROWS = 4;

/** Columns and rows are numbered from 1, and the line runs just after column `mirror`. */
function mirrorGrid(column: number, row: number, mirror: number): Figure {
  const { at, square, figure } = squareGrid(COLUMNS, ROWS);
  return figure([
    ...wholeNumbers(1, COLUMNS).map((each) => label(at(each - 0.5, -0.35), each, 13)),
    ...wholeNumbers(1, ROWS).map((each) => label(at(-0.35, each - 0.5), each, 13)),
    square(column - 1, row - 1),
    line([at(mirror, 0), at(mirror, ROWS + 0.5)], { stroke: 'bold' }),
  ]);
}

function onGrid(column: number, row: number): number[] | null {
  return column >= 1 && column <= COLUMNS ? [column, row] : null;
}

export const reflectShadedSquare = template({
  id: 'reflect-shaded-square',
  topicId: 'maths-5-reflection-symmetry',
  values: { column: range(1, COLUMNS), row: range(1, ROWS), mirror: range(4, 6) },
  when: ({ column, row, mirror }) => onGrid(2 * mirror + 1 - column, row) !== null,
  difficulty: ({ column, mirror }) => (Math.abs(column - 0.5 - mirror) < 2 ? 'easy' : 'medium'),
  mistakes: {
    tooFar: { en: 'Went one square too far from the line.', hi: 'रेखा से एक खाना अधिक दूर चले गए।' },
    tooNear: { en: 'Stopped one square too near the line.', hi: 'रेखा से एक खाना कम गिना।' },
    flippedRows: {
      en: 'Flipped top and bottom as well as left and right.',
      hi: 'दाएँ-बाएँ के साथ ऊपर-नीचे भी पलट दिया।',
    },
    wrongFold: {
      en: 'Flipped top and bottom instead of left and right.',
      hi: 'दाएँ-बाएँ के बजाय ऊपर-नीचे पलट दिया।',
    },
  },
  ask: ({ column, row, mirror }) => {
    const isOnLeft = column <= mirror;
    const away = isOnLeft ? mirror + 1 - column : column - mirror;
    const image = isOnLeft ? mirror + away : mirror + 1 - away;
    const outwards = isOnLeft ? 1 : -1;
    return {
      stem: {
        en: 'The paper is folded along the thick line. Which square does the shaded square fall on?',
        hi: 'कागज़ को मोटी रेखा पर मोड़ा जाता है। छायांकित खाना किस खाने पर पड़ेगा?',
      },
      figure: mirrorGrid(column, row, mirror),
      key: [image, row],
      wrong: {
        tooFar: onGrid(image + outwards, row),
        tooNear: away > 1 ? [image - outwards, row] : null,
        flippedRows: [image, ROWS + 1 - row],
        wrongFold: [column, ROWS + 1 - row],
      },
      steps: [
        {
          en: `Counting from the line, the shaded square is number ${away} in row ${row}.`,
          hi: `रेखा से गिनने पर छायांकित खाना पंक्ति ${row} में नंबर ${away} पर है।`,
        },
        {
          en: `Count ${away} on the other side, in the same row, to reach column ${image}.`,
          hi: `उसी पंक्ति में दूसरी ओर ${away} गिनने पर स्तंभ ${image} आता है।`,
        },
      ],
    };
  },
  show: ([column = 0, row = 0]) => ({
    en: `column ${column}, row ${row}`,
    hi: `स्तंभ ${column}, पंक्ति ${row}`,
  }),
  // The line must lie midway between the middles of the two squares.
  isRight: ([imageColumn = 0, imageRow = 0], { column, row, mirror }) =>
    imageRow === row && (imageColumn - 0.5 + (column - 0.5)) / 2 === mirror,
  flashcard: {
    front: {
      en: 'Where is the mirror image of a point?',
      hi: 'किसी बिंदु का दर्पण प्रतिबिंब कहाँ बनता है?',
    },
    back: {
      en: 'Straight across the mirror line, at the same distance from it.',
      hi: 'दर्पण रेखा के ठीक दूसरी ओर, उतनी ही दूरी पर।',
    },
  },
});

type Cell = [column: number, row: number];

const SIDE = 6;

function turned([column, row]: Cell, quarters: number): Cell {
  return quarters === 0 ? [column, row] : turned([SIDE - 1 - row, column], quarters - 1);
}

/**
 * A motif of squares, numbered 0 to 8 in one corner, is turned into all four corners. It is whole
 * after every `quarters` quarter turns, and lacks its first square in the other corners.
 */
function design(motif: number[], quarters: number): Cell[] {
  return [0, 1, 2, 3].flatMap((corner) =>
    motif
      .slice(corner % quarters === 0 ? 0 : 1)
      .map((square) => turned([square % 3, Math.floor(square / 3)], corner)),
  );
}

export const smallestTurnOfDesign = template({
  id: 'smallest-turn-of-design',
  topicId: 'maths-5-turning-symmetry',
  values: { a: range(0, 6), b: range(1, 7), c: range(2, 8), quarters: [1, 2, 4] },
  // Squares 2 and 6 of neighbouring corners touch, which hides where one motif ends.
  when: ({ a, b, c }) => a < b && b < c && !([a, b].includes(2) && [b, c].includes(6)),
  difficulty: ({ quarters }) => (quarters === 1 ? 'medium' : 'hard'),
  mistakes: {
    quarterDoesNotFit: {
      en: 'Did not check every square after a quarter turn.',
      hi: 'एक-चौथाई चक्कर के बाद हर खाने को नहीं जाँचा।',
    },
    halfDoesNotFit: {
      en: 'Did not check every square after a half turn.',
      hi: 'आधे चक्कर के बाद हर खाने को नहीं जाँचा।',
    },
    missedQuarter: {
      en: 'Missed that a quarter turn is already enough.',
      hi: 'ध्यान नहीं दिया कि एक-चौथाई चक्कर ही काफ़ी है।',
    },
    countedCorners: {
      en: 'Counted a quarter turn for each of the other three corners.',
      hi: 'बाकी तीनों कोनों के लिए एक-एक चौथाई चक्कर गिन लिया।',
    },
    missedSmallerTurn: {
      en: 'Missed that the design matches before a full turn.',
      hi: 'ध्यान नहीं दिया कि डिज़ाइन पूरे चक्कर से पहले ही वैसा दिखता है।',
    },
  },
  ask: ({ a, b, c, quarters }) => {
    const { at, square, figure } = squareGrid(SIDE, SIDE);
    const squares = design([a, b, c], quarters).map(([column, row]) => square(column, row));
    const turn = lowestTerms(quarters, 4);
    return {
      stem: {
        en: 'The design is turned about the dot. What is the smallest turn after which it looks the same?',
        hi: 'डिज़ाइन को बिंदु के चारों ओर घुमाया जाता है। कम से कम कितना घुमाने पर वह पहले जैसा दिखेगा?',
      },
      figure: figure([...squares, circle(at(SIDE / 2, SIDE / 2), 4, { fill: 'ink' })]),
      key: turn,
      wrong: {
        quarterDoesNotFit: fraction(1, 4),
        halfDoesNotFit: quarters === 4 ? fraction(1, 2) : null,
        missedQuarter: quarters === 1 ? fraction(1, 2) : null,
        countedCorners: fraction(3, 4),
        missedSmallerTurn: fraction(1, 1),
      },
      steps: [
        {
          en: 'Turn the design a quarter turn at a time.',
          hi: 'डिज़ाइन को एक बार में एक-चौथाई चक्कर घुमाइए।',
        },
        {
          en: `All ${squares.length} shaded squares first match after ${tex`${turn}`} turn.`,
          hi: `सभी ${squares.length} छायांकित खाने पहली बार ${tex`${turn}`} चक्कर के बाद मेल खाते हैं।`,
        },
      ],
    };
  },
  show: (turn) =>
    turn.value === 1
      ? { en: 'a full turn', hi: 'पूरा चक्कर' }
      : { en: `${tex`${turn}`} turn`, hi: `${tex`${turn}`} चक्कर` },
  // Turns the finished design until it covers itself.
  isRight: (turn, { a, b, c, quarters }) => {
    const cells = design([a, b, c], quarters);
    const shaded = new Set(cells.map(String));
    const first = [1, 2, 3, 4].find((count) =>
      cells.every((cell) => shaded.has(String(turned(cell, count)))),
    );
    return turn.value * 4 === first;
  },
  flashcard: {
    front: {
      en: 'When does a design have rotational symmetry?',
      hi: 'किसी डिज़ाइन में घूर्णन सममिति कब होती है?',
    },
    back: {
      en: 'When it looks the same after less than a full turn.',
      hi: 'जब वह पूरे चक्कर से कम घुमाने पर भी पहले जैसा दिखे।',
    },
  },
});
