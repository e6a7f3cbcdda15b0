import type { Point } from '@clicker/core/rows/figure';
import { labelledPolygon } from '../../figures/labelled-polygon';
import { numberAt, numberedGrid } from '../../figures/numbered-grid';
import { polar } from '../../figures/shapes';
import { difficultyBySize } from '../../generator/difficulty-by-size';
import { template } from '../../generator/template';
import { range } from '../../generator/values';
import { counted } from '../../maths/counted';
import { wholeNumbers } from '../../maths/numbers';

function regular(sides: number): Point[] {
  return wholeNumbers(1, sides).map((corner) =>
    polar([0, 0], 1, 90 + ((corner + 0.5) * 360) / sides),
  );
}

function outline(xs: number[], ys: number[]): Point[] {
  return xs.map((x, corner) => [x, ys[corner] ?? 0]);
}

const SHAPES = [
  { en: 'triangle with equal sides', hi: 'बराबर भुजाओं वाले त्रिभुज', lines: 3, corners: regular(3) },
  { en: 'square', hi: 'वर्ग', lines: 4, corners: regular(4) },
  { en: 'regular pentagon', hi: 'सम पंचभुज', lines: 5, corners: regular(5) },
  { en: 'regular hexagon', hi: 'सम षट्भुज', lines: 6, corners: regular(6) },
  { en: 'regular octagon', hi: 'सम अष्टभुज', lines: 8, corners: regular(8) },
  { en: 'rectangle', hi: 'आयत', lines: 2, corners: outline([0, 6, 6, 0], [0, 0, 3, 3]) },
  {
    en: 'triangle with just two equal sides',
    hi: 'केवल दो बराबर भुजाओं वाले त्रिभुज',
    lines: 1,
    corners: outline([0, 4, 2], [0, 0, 6]),
  },
  {
    en: 'triangle with no equal sides',
    hi: 'अलग-अलग लंबाई की भुजाओं वाले त्रिभुज',
    lines: 0,
    corners: outline([0, 8, 2], [0, 0, 3]),
  },
  { en: 'kite', hi: 'पतंग', lines: 1, corners: outline([2, 4, 2, 0], [0, 5, 7, 5]) },
  {
    en: 'shape with four equal sides',
    hi: 'चार बराबर भुजाओं वाली आकृति',
    lines: 2,
    corners: outline([4, 8, 4, 0], [0, 2, 4, 2]),
  },
  { en: 'slanting tile', hi: 'तिरछी टाइल', lines: 0, corners: outline([0, 6, 8, 2], [0, 0, 3, 3]) },
  {
    en: 'hut shape',
    hi: 'झोपड़ी जैसी आकृति',
    lines: 1,
    corners: outline([0, 4, 4, 2, 0], [0, 0, 3, 5, 3]),
  },
  {
    en: 'arrow',
    hi: 'तीर',
    lines: 1,
    corners: outline([0, 4, 4, 7, 4, 4, 0], [1, 1, 0, 2, 4, 3, 3]),
  },
  {
    en: 'letter T',
    hi: 'अक्षर T',
    lines: 1,
    corners: outline([2, 3, 3, 5, 5, 0, 0, 2], [0, 0, 4, 4, 5, 5, 4, 4]),
  },
  {
    en: 'letter L',
    hi: 'अक्षर L',
    lines: 0,
    corners: outline([0, 3, 3, 1, 1, 0], [0, 0, 1, 1, 6, 6]),
  },
];

/** Tries every way to lay the corners on themselves in reverse order, keeping all distances. */
function countFlips(corners: Point[]): number {
  const indexes = corners.map((_corner, index) => index);
  function distance(from: number, to: number): number {
    const [[x1, y1], [x2, y2]] = [corners.at(from) ?? [0, 0], corners.at(to) ?? [0, 0]];
    return Math.hypot(x1 - x2, y1 - y2);
  }
  return indexes.filter((flip) =>
    indexes.every((a) =>
      indexes.every((b) => Math.abs(distance(a, b) - distance(flip - a, flip - b)) < 1e-6),
    ),
  ).length;
}

export const countFoldLines = template({
  id: 'count-fold-lines-of-a-shape',
  topicId: 'maths-4-lines-of-symmetry',
  values: { shape: SHAPES },
  difficulty: ({ shape }) =>
    shape.lines === 0 ? 'hard' : difficultyBySize(shape.lines, { medium: 2, hard: 5 }),
  mistakes: {
    countedSides: { en: 'Counted the sides instead.', hi: 'सममिति रेखाओं के बजाय भुजाएँ गिनीं।' },
    bothEnds: {
      en: 'Counted each line from both its ends.',
      hi: 'हर रेखा को उसके दोनों सिरों से गिन लिया।',
    },
    foundOne: { en: 'Stopped after finding one line.', hi: 'एक रेखा मिलते ही रुक गए।' },
    missedOne: { en: 'Missed one line of symmetry.', hi: 'एक सममिति रेखा छूट गई।' },
    oneFalseFold: {
      en: 'Counted a fold whose two parts do not match.',
      hi: 'ऐसा एक मोड़ भी गिना जिसके दोनों भाग मेल नहीं खाते।',
    },
    twoFalseFolds: {
      en: 'Counted two folds whose parts do not match.',
      hi: 'ऐसे दो मोड़ भी गिने जिनके भाग मेल नहीं खाते।',
    },
  },
  ask: ({ shape: { en, hi, lines, corners } }) => ({
    stem: {
      en: `How many lines of symmetry does this ${en} have?`,
      hi: `इस ${hi} में कितनी सममिति रेखाएँ हैं?`,
    },
    figure: labelledPolygon(corners, {}),
    key: lines,
    wrong: {
      countedSides: corners.length,
      bothEnds: lines * 2,
      foundOne: lines > 1 ? 1 : null,
      missedOne: lines > 0 ? lines - 1 : null,
      oneFalseFold: lines + 1,
      twoFalseFolds: lines + 2,
    },
    steps: [
      {
        en: 'Try a fold through each corner, and through the middle of each side.',
        hi: 'हर कोने से और हर भुजा के बीच से मोड़कर देखिए।',
      },
      lines === 0
        ? { en: 'No fold makes the two parts match.', hi: 'किसी भी मोड़ पर दोनों भाग मेल नहीं खाते।' }
        : {
            en: `The two parts match for ${counted(lines, 'fold', 'different folds')}.`,
            hi: `${counted(lines, 'मोड़', 'अलग-अलग मोड़ों')} पर दोनों भाग मेल खाते हैं।`,
          },
    ],
  }),
  isRight: (lines, { shape }) => lines === countFlips(shape.corners),
  flashcard: {
    front: { en: 'What is a line of symmetry?', hi: 'सममिति रेखा क्या होती है?' },
    back: {
      en: 'A fold line that makes two halves cover each other exactly.',
      hi: 'वह रेखा जिस पर मोड़ने से दोनों आधे भाग एक-दूसरे को पूरा ढक लें।',
    },
  },
});

const SIZE = 6;
const HALF = SIZE / 2;

export const findTheMirrorSquare = template({
  id: 'find-the-mirror-square',
  topicId: 'maths-4-mirror-images',
  values: { column: range(0, SIZE - 1), row: range(0, SIZE - 1), isUpright: [true, false] },
  difficulty: ({ column, row, isUpright }) => {
    const touchesMirror = [HALF - 1, HALF].includes(isUpright ? column : row);
    if (touchesMirror) return 'easy';
    return isUpright ? 'medium' : 'hard';
  },
  mistakes: {
    slid: {
      en: 'Slid the square across instead of flipping it.',
      hi: 'खाने को पलटने के बजाय दूसरी ओर सरका दिया।',
    },
    otherMirror: {
      en: 'Flipped the square along the mirror, not across it.',
      hi: 'खाने को दर्पण के पार ले जाने के बजाय उसी ओर पलट दिया।',
    },
    flippedBothWays: {
      en: 'Flipped it both sideways and upside down.',
      hi: 'दाएँ-बाएँ और ऊपर-नीचे, दोनों तरह पलट दिया।',
    },
    tooFar: { en: 'Went one square too far from the mirror.', hi: 'दर्पण से एक खाना अधिक दूर चले गए।' },
    tooNear: { en: 'Stopped one square too soon.', hi: 'एक खाना पहले ही रुक गए।' },
  },
  ask: ({ column, row, isUpright }) => {
    const [across, along] = isUpright ? [column, row] : [row, column];
    const squareAt = (newAcross: number, newAlong: number): number | null =>
      isUpright ? numberAt(SIZE, newAcross, newAlong) : numberAt(SIZE, newAlong, newAcross);
    const way = across < HALF ? 1 : -1;
    const gap = across < HALF ? HALF - 1 - across : across - HALF;
    const image = across + way * (2 * gap + 1);
    const key = isUpright ? row * SIZE + image + 1 : image * SIZE + column + 1;
    return {
      stem: {
        en: 'The thick line is a mirror. Which square is the mirror image of the shaded one?',
        hi: 'मोटी रेखा एक दर्पण है। छायांकित खाने का प्रतिबिंब कौन-सा खाना है?',
      },
      figure: numberedGrid(SIZE, [column, row], isUpright ? 'upright' : 'level'),
      key,
      wrong: {
        slid: squareAt(across + way * HALF, along),
        otherMirror: squareAt(across, SIZE - 1 - along),
        flippedBothWays: squareAt(image, SIZE - 1 - along),
        tooFar: squareAt(image + way, along),
        tooNear: gap > 0 ? squareAt(image - way, along) : null,
      },
      steps: [
        {
          en: `Counting from the mirror, the shaded square is at step ${gap + 1}.`,
          hi: `दर्पण से गिनने पर छायांकित खाना ${gap + 1} कदम पर है।`,
        },
        {
          en: `The same count on the other side reaches square ${key}.`,
          hi: `दूसरी ओर उतना ही गिनने पर खाना ${key} आता है।`,
        },
      ],
    };
  },
  // The mirror must lie halfway between the two squares, and square to the line that joins them.
  isRight: (square, { column, row, isUpright }) => {
    const [x, y] = [(square - 1) % SIZE, Math.floor((square - 1) / SIZE)];
    return isUpright ? y === row && x + column === SIZE - 1 : x === column && y + row === SIZE - 1;
  },
  flashcard: {
    front: { en: 'Where is a mirror image?', hi: 'दर्पण में प्रतिबिंब कहाँ बनता है?' },
    back: {
      en: 'Straight across the mirror, just as far from it.',
      hi: 'दर्पण के ठीक दूसरी ओर, उतनी ही दूरी पर।',
    },
  },
});
