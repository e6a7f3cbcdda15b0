import { fanOfRays } from '../../figures/fan-of-rays';
import { template } from '../../generator/template';
import { range } from '../../generator/values';

export const bisectAnAngleTwice = template({
  id: 'bisect-an-angle-twice',
  topicId: 'maths-7-angle-bisectors',
  values: { angle: range(30, 170, 2), asked: ['AOD', 'DOB'] },
  difficulty: ({ asked }) => (asked === 'AOD' ? 'medium' : 'hard'),
  numbers: 'decimal',
  mistakes: {
    bisectedOnce: { en: 'Stopped after the first bisector.', hi: 'पहले समद्विभाजक के बाद ही रुक गए।' },
    otherSide: {
      en: 'Found the angle on the other side of OD.',
      hi: 'OD के दूसरी ओर का कोण निकाल दिया।',
    },
    threeEqualParts: {
      en: 'Took the two rays to make three equal parts.',
      hi: 'मान लिया कि दोनों किरणें तीन बराबर भाग बनाती हैं।',
    },
    gaveWhole: { en: 'Gave the whole of ∠AOB.', hi: 'पूरा ∠AOB ही बता दिया।' },
  },
  ask: ({ angle, asked }) => {
    const [half, quarter] = [angle / 2, angle / 4];
    const answerFrom = (aod: number): number => (asked === 'AOD' ? aod : angle - aod);
    return {
      stem: {
        en: `∠AOB = ${angle}°. Ray OC bisects ∠AOB, and ray OD bisects ∠AOC. Find ∠${asked}.`,
        hi: `∠AOB = ${angle}° है। किरण OC, ∠AOB को और किरण OD, ∠AOC को समद्विभाजित करती है। ∠${asked} ज्ञात कीजिए।`,
      },
      figure: fanOfRays({ A: 0, D: quarter, C: half, B: angle }),
      key: answerFrom(quarter),
      wrong: {
        bisectedOnce: half,
        otherSide: angle - answerFrom(quarter),
        threeEqualParts: answerFrom(angle / 3),
        gaveWhole: angle,
      },
      steps: [
        `∠AOC = ${angle}° ÷ 2 = ${half}°`,
        `∠AOD = ${half}° ÷ 2 = ${quarter}°`,
        ...(asked === 'DOB' ? [`∠DOB = ${angle}° − ${quarter}° = ${angle - quarter}°`] : []),
      ],
    };
  },
  show: (angle) => `${angle}°`,
  // Doubles ∠AOD twice, to get the whole angle back.
  isRight: (option, { angle, asked }) =>
    (asked === 'AOD' ? option : angle - option) * 2 * 2 === angle,
  flashcard: {
    front: { en: 'What does the bisector of an angle do?', hi: 'कोण का समद्विभाजक क्या करता है?' },
    back: {
      en: 'It divides the angle into two equal angles.',
      hi: 'वह कोण को दो बराबर कोणों में बाँटता है।',
    },
  },
});

export const tileAGridWithStrips = template({
  id: 'tile-a-grid-with-strips',
  topicId: 'maths-7-tilings',
  values: { rows: range(3, 12), columns: range(4, 16), tile: [2, 3] },
  when: ({ rows, columns, tile }) => rows <= columns && (rows % tile === 0 || columns % tile === 0),
  difficulty: ({ rows, columns }) => (rows * columns <= 60 ? 'easy' : 'medium'),
  mistakes: {
    countedSquares: { en: 'Counted the squares, not the tiles.', hi: 'टाइलों के बजाय वर्ग गिन लिए।' },
    multiplied: {
      en: 'Multiplied by the size of a tile instead of dividing.',
      hi: 'टाइल के माप से भाग देने के बजाय गुणा कर दिया।',
    },
    subtracted: {
      en: 'Subtracted the size of a tile instead of dividing.',
      hi: 'टाइल के माप से भाग देने के बजाय उसे घटा दिया।',
    },
    dividedBothSides: {
      en: 'Divided both the rows and the columns by the length of a tile.',
      hi: 'पंक्तियों और स्तंभों, दोनों को टाइल की लंबाई से भाग दे दिया।',
    },
    addedSides: { en: 'Added the rows and the columns.', hi: 'पंक्तियों और स्तंभों की संख्या जोड़ दी।' },
    oneLineOnly: { en: 'Tiled only one row or column.', hi: 'केवल एक पंक्ति या स्तंभ की टाइलें गिनीं।' },
  },
  ask: ({ rows, columns, tile }) => {
    const squares = rows * columns;
    const fitting = rows % tile === 0 ? rows : columns;
    const key = squares / tile;
    return {
      stem: {
        en: `A grid has ${rows} rows and ${columns} columns of unit squares. How many ${tile} × 1 tiles cover it with no gaps or overlaps?`,
        hi: `इकाई वर्गों के एक ग्रिड में ${rows} पंक्तियाँ और ${columns} स्तंभ हैं। इसे ठीक-ठीक ढकने के लिए ${tile} × 1 की कितनी टाइलें चाहिए?`,
      },
      key,
      wrong: {
        countedSquares: squares,
        multiplied: squares * tile,
        subtracted: squares - tile,
        dividedBothSides: key / tile,
        addedSides: rows + columns,
        oneLineOnly: fitting / tile,
      },
      steps: [
        {
          en: `${fitting} is a multiple of ${tile}, so the tiles fit exactly.`,
          hi: `${fitting}, ${tile} का गुणज है, इसलिए टाइलें पूरी-पूरी बैठती हैं।`,
        },
        {
          en: `There are ${rows} × ${columns} = ${squares} squares, and a tile covers ${tile}.`,
          hi: `कुल ${rows} × ${columns} = ${squares} वर्ग हैं और एक टाइल ${tile} वर्ग ढकती है।`,
        },
        `${squares} ÷ ${tile} = ${key}`,
      ],
    };
  },
  // Lays the tiles' squares out in rows again.
  isRight: (tiles, { rows, columns, tile }) => (tiles * tile) / columns === rows,
  flashcard: {
    front: {
      en: 'When can 2 × 1 tiles cover a rectangular grid?',
      hi: '2 × 1 की टाइलें आयताकार ग्रिड को कब ढक सकती हैं?',
    },
    back: { en: 'When it has an even number of squares.', hi: 'जब उसमें वर्गों की संख्या सम हो।' },
  },
});
