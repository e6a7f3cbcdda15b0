import { beadString } from '../../figures/bead-string';
import { line } from '../../figures/shapes';
import { squareGrid } from '../../figures/square-grid';
import { difficultyBySize } from '../../generator/difficulty-by-size';
import { template } from '../../generator/template';
import { range } from '../../generator/values';
import { sum, wholeNumbers } from '../../maths/numbers';

export const countShadedBeadsInAMala = template({
  id: 'count-shaded-beads-in-a-mala',
  topicId: 'maths-3-repeating-patterns',
  values: { shaded: range(1, 4), plain: range(1, 3), repeats: range(3, 8) },
  difficulty: ({ shaded, plain, repeats }) =>
    difficultyBySize((shaded + plain) * repeats, { medium: 13, hard: 25 }),
  mistakes: {
    countedPlain: { en: 'Counted the unshaded beads.', hi: 'बिना छाया वाले मोती गिने।' },
    onlyThePicture: {
      en: 'Counted only the shaded beads in the picture.',
      hi: 'केवल चित्र में दिख रहे छायांकित मोती गिने।',
    },
    repeatShort: { en: 'Counted one repeat too few.', hi: 'पैटर्न को एक बार कम दोहराया।' },
    repeatExtra: { en: 'Counted one repeat too many.', hi: 'पैटर्न को एक बार अधिक दोहराया।' },
    countedRepeats: {
      en: 'Gave the number of repeats.',
      hi: 'यह बता दिया कि पैटर्न कितनी बार दोहराया गया।',
    },
    countedAll: { en: 'Counted all the beads.', hi: 'सारे मोती गिन लिए।' },
    pictureAgain: {
      en: 'Added the shaded beads in the picture a second time.',
      hi: 'चित्र के छायांकित मोती दोबारा जोड़ दिए।',
    },
    oneGroup: {
      en: 'Counted the shaded beads of only one group.',
      hi: 'केवल एक समूह के छायांकित मोती गिने।',
    },
  },
  ask: ({ shaded, plain, repeats }) => {
    const unit = shaded + plain;
    const beads = unit * repeats;
    return {
      stem: {
        en: `This pattern goes on until the mala has ${beads} beads in all. How many of them are shaded?`,
        hi: `यही पैटर्न आगे बढ़ाकर कुल ${beads} मोतियों की माला बनती है। उसमें कितने मोती छायांकित होंगे?`,
      },
      figure: beadString(wholeNumbers(0, 2 * unit).map((bead) => bead % unit < shaded)),
      key: shaded * repeats,
      wrong: {
        countedPlain: plain * repeats,
        onlyThePicture: 2 * shaded + 1,
        repeatShort: shaded * (repeats - 1),
        repeatExtra: shaded * (repeats + 1),
        countedRepeats: repeats,
        countedAll: beads,
        pictureAgain: shaded * (repeats + 2) + 1,
        oneGroup: shaded,
      },
      steps: [
        {
          en: `A group of ${unit} beads repeats, with ${shaded} shaded.`,
          hi: `${unit} मोतियों का समूह दोहराया गया है। उसमें छायांकित मोतियों की संख्या ${shaded} है।`,
        },
        {
          en: `The mala has ${beads} ÷ ${unit} = ${repeats} groups.`,
          hi: `माला में ${beads} ÷ ${unit} = ${repeats} समूह हैं।`,
        },
        `${repeats} × ${shaded} = ${repeats * shaded}`,
      ],
    };
  },
  // Threads the whole mala and counts.
  isRight: (count, { shaded, plain, repeats }) =>
    count ===
    wholeNumbers(0, (shaded + plain) * repeats - 1).filter(
      (bead) => bead % (shaded + plain) < shaded,
    ).length,
  flashcard: {
    front: {
      en: 'What do you look for first in a repeating pattern?',
      hi: 'दोहराव वाले पैटर्न में सबसे पहले क्या खोजते हैं?',
    },
    back: { en: 'The group that comes again and again.', hi: 'वह समूह जो बार-बार आता है।' },
  },
});

const HALF_WIDTH = 4;
const ROW = range(1, HALF_WIDTH);

export const completeASymmetricRangoli = template({
  id: 'complete-a-symmetric-rangoli',
  topicId: 'maths-3-mirror-halves',
  values: { a: ROW, b: ROW, c: ROW, d: ROW },
  when: ({ a, b, c, d }) => a + b + c + d < 15,
  difficulty: ({ a, b, c, d }) => difficultyBySize(a + b + c + d, { medium: 9, hard: 13 }),
  mistakes: {
    oneHalf: { en: 'Counted only one half.', hi: 'केवल एक आधा भाग गिना।' },
    countedUnshaded: {
      en: 'Counted the unshaded squares of the finished rangoli.',
      hi: 'पूरी रंगोली के खाली खाने गिने।',
    },
    filledOtherHalf: {
      en: 'Shaded every square of the other half.',
      hi: 'दूसरे आधे भाग के सारे खाने भर दिए।',
    },
    sharedMiddle: {
      en: 'Did not copy the squares that touch the line.',
      hi: 'रेखा से लगे खाने दूसरी ओर नहीं बनाए।',
    },
    missedOne: { en: 'Missed a square before doubling.', hi: 'दोगुना करने से पहले एक खाना छोड़ दिया।' },
    oneTwice: {
      en: 'Counted a square twice before doubling.',
      hi: 'दोगुना करने से पहले एक खाना दो बार गिना।',
    },
    addedTheDouble: {
      en: 'Added the double to the half that is shown.',
      hi: 'दिख रहे आधे भाग में उसका दोगुना जोड़ दिया।',
    },
  },
  ask: ({ a, b, c, d }) => {
    const rows = [a, b, c, d];
    const half = sum(rows);
    const squaresInHalf = HALF_WIDTH * rows.length;
    const { at, square, figure } = squareGrid(2 * HALF_WIDTH, rows.length);
    const shading = rows.flatMap((length, row) =>
      wholeNumbers(1, length).map((away) => square(HALF_WIDTH - away, row)),
    );
    const mirror = line([at(HALF_WIDTH, -0.4), at(HALF_WIDTH, rows.length + 0.4)], {
      stroke: 'bold',
    });
    return {
      stem: {
        en: 'This rangoli is finished with its mirror half across the thick line. How many squares are then shaded in all?',
        hi: 'मोटी रेखा के दूसरी ओर दर्पण जैसा आधा भाग बनाकर यह रंगोली पूरी की जाती है। तब कुल कितने खाने छायांकित होंगे?',
      },
      figure: figure([...shading, mirror]),
      key: half * 2,
      wrong: {
        oneHalf: half,
        countedUnshaded: 2 * (squaresInHalf - half),
        filledOtherHalf: half + squaresInHalf,
        sharedMiddle: 2 * half - rows.length,
        missedOne: 2 * (half - 1),
        oneTwice: 2 * (half + 1),
        addedTheDouble: half * 3,
      },
      steps: [
        {
          en: `This half has ${rows.join(' + ')} = ${half} shaded squares.`,
          hi: `इस आधे भाग में ${rows.join(' + ')} = ${half} खाने छायांकित हैं।`,
        },
        {
          en: `The mirror half has as many: ${half} + ${half} = ${half * 2}.`,
          hi: `दूसरे आधे भाग में भी उतने ही होंगे: ${half} + ${half} = ${half * 2}।`,
        },
      ],
    };
  },
  // Counts the squares of the whole grid that lie within their row's reach of the line.
  isRight: (count, { a, b, c, d }) => {
    const distances = wholeNumbers(1, 2 * HALF_WIDTH).map((column) =>
      Math.abs(column - 0.5 - HALF_WIDTH),
    );
    return (
      count ===
      [a, b, c, d].flatMap((reach) => distances.filter((distance) => distance < reach)).length
    );
  },
  flashcard: {
    front: { en: 'When is a design symmetrical?', hi: 'कोई डिज़ाइन सममित कब होता है?' },
    back: {
      en: 'When it folds into two halves that match exactly.',
      hi: 'जब मोड़ने पर उसके दोनों आधे भाग एक-दूसरे को पूरा ढक लें।',
    },
  },
});
