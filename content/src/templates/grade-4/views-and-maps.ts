import { numberAt, numberedGrid } from '../../figures/numbered-grid';
import { difficultyBySize } from '../../generator/difficulty-by-size';
import { template } from '../../generator/template';
import { range } from '../../generator/values';
import { counted } from '../../maths/counted';

const CIRCLE = { en: 'Circle', hi: 'वृत्त' };
const SEMICIRCLE = { en: 'Half circle', hi: 'आधा वृत्त' };
const TRIANGLE = { en: 'Triangle', hi: 'त्रिभुज' };
const RECTANGLE = { en: 'Rectangle', hi: 'आयत' };
const SQUARE = { en: 'Square', hi: 'वर्ग' };

const THINGS = [
  {
    en: 'A tall round tin stands on a table.',
    hi: 'मेज़ पर एक लंबा बेलनाकार डिब्बा खड़ा है।',
    top: CIRCLE,
    front: RECTANGLE,
  },
  {
    en: 'A cone stands on its flat face.',
    hi: 'एक शंकु अपने सपाट फलक पर खड़ा है।',
    top: CIRCLE,
    front: TRIANGLE,
  },
  { en: 'A ball lies on a table.', hi: 'मेज़ पर एक गेंद रखी है।', top: CIRCLE, front: CIRCLE },
  {
    en: 'A die lies with one face towards you.',
    hi: 'एक पासे का एक फलक आपकी ओर है।',
    top: SQUARE,
    front: SQUARE,
  },
  {
    en: 'A brick lies with a long face towards you.',
    hi: 'एक ईंट का लंबा फलक आपकी ओर है।',
    top: RECTANGLE,
    front: RECTANGLE,
  },
  {
    en: 'A pyramid stands on its square base.',
    hi: 'एक पिरामिड अपने वर्गाकार आधार पर खड़ा है।',
    top: SQUARE,
    front: TRIANGLE,
  },
  {
    en: 'Half an orange lies on its cut face.',
    hi: 'आधा संतरा अपने कटे हुए भाग पर रखा है।',
    top: CIRCLE,
    front: SEMICIRCLE,
  },
];

const SEEN_AS: Partial<Record<string, RegExp>> = {
  Circle: /ball|^top.*(tin|cone|orange)/,
  'Half circle': /^front.*orange/,
  Triangle: /^front.*(cone|pyramid)/,
  Rectangle: /brick|^front.*tin/,
  Square: /die|^top.*pyramid/,
};

export const nameTheOutlineOfAView = template({
  id: 'name-the-outline-of-a-view',
  topicId: 'maths-4-views',
  values: { thing: THINGS, fromTop: [true, false] },
  difficulty: ({ thing }) => (thing.top === thing.front ? 'easy' : 'medium'),
  mistakes: {
    otherView: {
      en: 'Mixed up the top view and the front view.',
      hi: 'ऊपर के और सामने के दृश्य को आपस में बदल दिया।',
    },
    saidCircle: {
      en: 'Chose a circle, but this outline has corners.',
      hi: 'वृत्त चुना, पर इस दृश्य में कोने हैं।',
    },
    saidTriangle: {
      en: 'Chose a triangle, but this outline does not have exactly three sides.',
      hi: 'त्रिभुज चुना, पर इस दृश्य में ठीक तीन भुजाएँ नहीं हैं।',
    },
    saidRectangle: {
      en: 'Chose a rectangle, but this outline does not have four corners.',
      hi: 'आयत चुना, पर इस दृश्य में चार कोने नहीं हैं।',
    },
    saidSemicircle: {
      en: 'Chose a half circle, but this outline is not one curve on one straight edge.',
      hi: 'आधा वृत्त चुना, पर यह दृश्य एक सीधे और एक घुमावदार किनारे से नहीं बना है।',
    },
  },
  ask: ({ thing, fromTop }) => {
    const [seen, other] = fromTop ? [thing.top, thing.front] : [thing.front, thing.top];
    const from = fromTop
      ? { en: 'straight above', hi: 'ठीक ऊपर' }
      : { en: 'straight in front', hi: 'ठीक सामने' };
    return {
      stem: {
        en: `${thing.en} What is its outline from ${from.en}?`,
        hi: `${thing.hi} ${from.hi} से देखने पर कौन-सी आकृति दिखेगी?`,
      },
      key: seen,
      // A square is a rectangle too, so that is never offered as a wrong name for it.
      wrong: {
        otherView: other,
        saidCircle: CIRCLE,
        saidTriangle: TRIANGLE,
        saidRectangle: seen === SQUARE ? null : RECTANGLE,
        saidSemicircle: SEMICIRCLE,
      },
      steps: [
        {
          en: `Imagine looking from ${from.en}, and trace the outer edge.`,
          hi: `सोचिए कि आप ${from.hi} से देख रहे हैं, और बाहरी किनारा बनाइए।`,
        },
        { en: `The outline is a ${seen.en.toLowerCase()}.`, hi: `यह आकृति ${seen.hi} है।` },
      ],
    };
  },
  // Looks the view up among those known to have the option's outline.
  isRight: (outline, { thing, fromTop }) =>
    SEEN_AS[outline.en]?.test(`${fromTop ? 'top' : 'front'}: ${thing.en}`) ?? false,
  flashcard: {
    front: { en: 'What is a top view?', hi: 'ऊपर का दृश्य क्या होता है?' },
    back: {
      en: 'What you see when you look straight down at a thing.',
      hi: 'किसी वस्तु को ठीक ऊपर से देखने पर जो दिखता है।',
    },
  },
});

const SIZE = 5;
const MOVES = [-4, -3, -2, -1, 1, 2, 3, 4];

export const followMovesOnAGrid = template({
  id: 'follow-moves-on-a-numbered-grid',
  topicId: 'maths-4-grid-maps',
  values: { column: range(0, SIZE - 1), row: range(0, SIZE - 1), right: MOVES, down: MOVES },
  when: ({ column, row, right, down }) => numberAt(SIZE, column + right, row + down) !== null,
  difficulty: ({ right, down }) =>
    difficultyBySize(Math.abs(right) + Math.abs(down), { medium: 4, hard: 6 }),
  mistakes: {
    leftForRight: { en: 'Mixed up left and right.', hi: 'बाएँ और दाएँ में उलझ गए।' },
    upForDown: { en: 'Confused up with down.', hi: 'ऊपर और नीचे में उलझ गए।' },
    onlyFirst: { en: 'Made only the first move.', hi: 'केवल पहली चाल चली।' },
    onlySecond: { en: 'Made only the second move.', hi: 'केवल दूसरी चाल चली।' },
    countedOwnSquare: {
      en: 'Counted the square they stood on as a step, in both moves.',
      hi: 'दोनों चालों में जिस खाने पर खड़े थे, उसे भी एक कदम गिन लिया।',
    },
    rowTooFar: {
      en: 'Went one square too far in the second move.',
      hi: 'दूसरी चाल में एक खाना आगे निकल गए।',
    },
  },
  ask: ({ column, row, right, down }) => {
    const start = row * SIZE + column + 1;
    const [turn, end] = [start + right, start + right + down * SIZE];
    const [across, along] = [Math.abs(right), Math.abs(down)];
    const first = {
      en: `${counted(across, 'square', 'squares')} ${right > 0 ? 'right' : 'left'}`,
      hi: `${counted(across, 'खाना', 'खाने')} ${right > 0 ? 'दाएँ' : 'बाएँ'}`,
    };
    const second = {
      en: `${counted(along, 'square', 'squares')} ${down > 0 ? 'down' : 'up'}`,
      hi: `${counted(along, 'खाना', 'खाने')} ${down > 0 ? 'नीचे' : 'ऊपर'}`,
    };
    return {
      stem: {
        en: `Start at ${start}. Move ${first.en}, then ${second.en}. Where are you now?`,
        hi: `${start} से शुरू कीजिए। ${first.hi}, फिर ${second.hi} चलिए। अब आप किस संख्या पर हैं?`,
      },
      figure: numberedGrid(SIZE, [column, row]),
      key: end,
      wrong: {
        leftForRight: numberAt(SIZE, column - right, row + down),
        upForDown: numberAt(SIZE, column + right, row - down),
        onlyFirst: turn,
        onlySecond: numberAt(SIZE, column, row + down),
        countedOwnSquare: numberAt(
          SIZE,
          column + right - Math.sign(right),
          row + down - Math.sign(down),
        ),
        rowTooFar: numberAt(SIZE, column + right, row + down + Math.sign(down)),
      },
      steps: [
        {
          en: `From ${start}, go ${first.en} to ${turn}.`,
          hi: `${start} से ${first.hi} चलकर ${turn} पर पहुँचिए।`,
        },
        {
          en: `From ${turn}, go ${second.en} to ${end}.`,
          hi: `${turn} से ${second.hi} चलकर ${end} पर पहुँचिए।`,
        },
      ],
    };
  },
  // Finds the option's column and row, and walks back.
  isRight: (end, { column, row, right, down }) =>
    ((end - 1) % SIZE) - right === column && Math.floor((end - 1) / SIZE) - down === row,
  flashcard: {
    front: {
      en: 'When you move on a grid, do you count the square you start on?',
      hi: 'ग्रिड पर चलते समय क्या शुरू वाला खाना भी गिनते हैं?',
    },
    back: {
      en: 'No. The first step is to the next square.',
      hi: 'नहीं। पहला कदम अगले खाने पर पड़ता है।',
    },
  },
});
