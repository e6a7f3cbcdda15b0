import { squareGrid } from '../../figures/square-grid';
import { template } from '../../generator/template';
import { range } from '../../generator/values';
import { numeral, wholeNumbers } from '../../maths/numbers';

/** A rectangle of patches whose top right corner is missing. */
interface Quilt {
  columns: number;
  rows: number;
  gapColumns: number;
  gapRows: number;
}

function patchesOf({
  columns,
  rows,
  gapColumns,
  gapRows,
}: Quilt): { column: number; row: number }[] {
  return wholeNumbers(0, rows - 1)
    .flatMap((row) => wholeNumbers(0, columns - 1).map((column) => ({ column, row })))
    .filter(({ column, row }) => row >= gapRows || column < columns - gapColumns);
}

export const areaOfUnfinishedQuilt = template({
  id: 'area-of-unfinished-quilt',
  topicId: 'maths-5-area',
  values: {
    columns: range(4, 10),
    rows: range(3, 7),
    gapColumns: range(1, 6),
    gapRows: range(1, 5),
  },
  when: ({ columns, rows, gapColumns, gapRows }) =>
    columns - gapColumns >= 2 && rows - gapRows >= 2,
  difficulty: ({ columns, rows }) => {
    if (columns * rows <= 28) return 'easy';
    return columns * rows <= 49 ? 'medium' : 'hard';
  },
  mistakes: {
    wholeRectangle: { en: 'Counted the unshaded part too.', hi: 'बिना छाया वाला भाग भी गिन लिया।' },
    addedGap: {
      en: 'Added the unshaded part to the rectangle instead of subtracting it.',
      hi: 'बिना छाया वाला भाग आयत में से घटाने के बजाय जोड़ दिया।',
    },
    rowTwice: { en: 'Counted a full row twice.', hi: 'एक पूरी पंक्ति दो बार गिन ली।' },
    perimeter: {
      en: 'Found the perimeter instead of the area.',
      hi: 'क्षेत्रफल के बजाय परिमाप निकाला।',
    },
    onlyFullRows: { en: 'Counted only the full rows.', hi: 'केवल पूरी पंक्तियाँ गिनीं।' },
    onlyGap: {
      en: 'Counted the unshaded part instead.',
      hi: 'छायांकित भाग के बजाय बिना छाया वाला भाग गिना।',
    },
  },
  ask: (quilt) => {
    const { columns, rows, gapColumns, gapRows } = quilt;
    const { square, figure } = squareGrid(columns, rows);
    const [whole, gap] = [columns * rows, gapColumns * gapRows];
    return {
      stem: {
        en: 'Each patch of this quilt is 1 square unit. What is the shaded area, in square units?',
        hi: 'इस रज़ाई का हर टुकड़ा 1 वर्ग इकाई है। छायांकित भाग का क्षेत्रफल कितनी वर्ग इकाई है?',
      },
      figure: figure(patchesOf(quilt).map(({ column, row }) => square(column, row))),
      key: whole - gap,
      wrong: {
        wholeRectangle: whole,
        addedGap: whole + gap,
        rowTwice: whole - gap + columns,
        perimeter: 2 * (columns + rows),
        onlyFullRows: columns * (rows - gapRows),
        onlyGap: gap,
      },
      steps: [
        {
          en: `The whole rectangle: ${columns} × ${rows} = ${whole}.`,
          hi: `पूरा आयत: ${columns} × ${rows} = ${whole}।`,
        },
        {
          en: `The unshaded corner: ${gapColumns} × ${gapRows} = ${gap}.`,
          hi: `बिना छाया वाला कोना: ${gapColumns} × ${gapRows} = ${gap}।`,
        },
        `${whole} − ${gap} = ${whole - gap}`,
      ],
    };
  },
  // Counts the patches that are drawn.
  isRight: (option, quilt) => option === patchesOf(quilt).length,
  flashcard: {
    front: { en: 'What is the area of a shape?', hi: 'किसी आकृति का क्षेत्रफल क्या होता है?' },
    back: { en: 'The number of unit squares that cover it.', hi: 'उसे ढकने वाले इकाई वर्गों की संख्या।' },
  },
});

export const laceRoundCloth = template({
  id: 'lace-round-cloth',
  topicId: 'maths-5-perimeter',
  values: { length: range(30, 150), breadth: range(20, 100) },
  when: ({ length, breadth }) => breadth < length && length <= 3 * breadth,
  difficulty: ({ length, breadth }) => (length + breadth <= 100 ? 'easy' : 'medium'),
  mistakes: {
    twoSides: { en: 'Added only one length and one breadth.', hi: 'केवल एक लंबाई और एक चौड़ाई जोड़ी।' },
    missedBreadth: { en: 'Left out one of the short sides.', hi: 'एक छोटी भुजा छोड़ दी।' },
    missedLength: { en: 'Left out one of the long sides.', hi: 'एक लंबी भुजा छोड़ दी।' },
    area: { en: 'Found the area instead of the perimeter.', hi: 'परिमाप के बजाय क्षेत्रफल निकाला।' },
    asSquare: {
      en: 'Took all four sides to be as long as the length.',
      hi: 'चारों भुजाओं को लंबाई के बराबर मान लिया।',
    },
    timesFour: {
      en: 'Multiplied the sum of the length and the breadth by 4, not 2.',
      hi: 'लंबाई और चौड़ाई के योग को 2 के बजाय 4 से गुणा किया।',
    },
  },
  ask: ({ length, breadth }) => {
    const perimeter = 2 * (length + breadth);
    return {
      stem: {
        en: `A rectangular cloth is ${length} cm long and ${breadth} cm wide. How much lace goes once round its edge?`,
        hi: `एक आयताकार कपड़ा ${length} सेमी लंबा और ${breadth} सेमी चौड़ा है। उसके चारों ओर एक बार लगाने के लिए कितनी लेस चाहिए?`,
      },
      key: perimeter,
      wrong: {
        twoSides: length + breadth,
        missedBreadth: perimeter - breadth,
        missedLength: perimeter - length,
        area: length * breadth,
        asSquare: 4 * length,
        timesFour: 4 * (length + breadth),
      },
      steps: [
        {
          en: `One length and one breadth: ${length} + ${breadth} = ${length + breadth} cm.`,
          hi: `एक लंबाई और एक चौड़ाई: ${length} + ${breadth} = ${length + breadth} सेमी।`,
        },
        {
          en: `All four sides: 2 × ${length + breadth} = ${perimeter} cm.`,
          hi: `चारों भुजाएँ: 2 × ${length + breadth} = ${perimeter} सेमी।`,
        },
      ],
    };
  },
  show: (lace) => ({ en: `${numeral(lace)} cm`, hi: `${numeral(lace)} सेमी` }),
  // Uses up the lace side by side.
  isRight: (option, { length, breadth }) => option - length - breadth - length - breadth === 0,
  flashcard: {
    front: { en: 'What is the perimeter of a rectangle?', hi: 'आयत का परिमाप क्या होता है?' },
    back: { en: '2 × (length + breadth)', hi: '2 × (लंबाई + चौड़ाई)' },
  },
});
