import { labelledPolygon } from '../../figures/labelled-polygon';
import { cornersFromSides } from '../../figures/triangle';
import { difficultyBySize } from '../../generator/difficulty-by-size';
import { template } from '../../generator/template';
import { range } from '../../generator/values';

export const writeARopeInCentimetres = template({
  id: 'write-a-rope-in-centimetres',
  topicId: 'maths-4-metres-and-centimetres',
  values: { metres: range(1, 9), centimetres: range(1, 99) },
  difficulty: ({ centimetres }) => (centimetres < 10 ? 'medium' : 'easy'),
  mistakes: {
    added: {
      en: 'Added metres and centimetres as if they were the same unit.',
      hi: 'मीटर और सेंटीमीटर को एक ही इकाई मानकर जोड़ दिया।',
    },
    metreAsTen: { en: 'Took 1 m as 10 cm.', hi: '1 मीटर को 10 सेमी मान लिया।' },
    metreAsThousand: { en: 'Took 1 m as 1000 cm.', hi: '1 मीटर को 1000 सेमी मान लिया।' },
    onlyMetres: { en: 'Left out the centimetres.', hi: 'सेंटीमीटर जोड़ना भूल गए।' },
    extraZero: {
      en: 'Put an extra 0 after the centimetres before adding.',
      hi: 'जोड़ने से पहले सेंटीमीटर के आगे एक 0 लगा दिया।',
    },
    changedWrongUnit: {
      en: 'Multiplied the centimetres by 100 instead of the metres.',
      hi: 'मीटर के बजाय सेंटीमीटर को 100 से गुणा किया।',
    },
  },
  ask: ({ metres, centimetres }) => ({
    stem: {
      en: `A rope is ${metres} m ${centimetres} cm long. What is its length in centimetres?`,
      hi: `एक रस्सी ${metres} मीटर ${centimetres} सेमी लंबी है। सेंटीमीटर में उसकी लंबाई कितनी है?`,
    },
    key: metres * 100 + centimetres,
    wrong: {
      added: metres + centimetres,
      metreAsTen: metres * 10 + centimetres,
      metreAsThousand: metres * 1000 + centimetres,
      onlyMetres: metres * 100,
      extraZero: metres * 100 + centimetres * 10,
      changedWrongUnit: metres + centimetres * 100,
    },
    steps: [
      {
        en: `${metres} m = ${metres} × 100 cm = ${metres * 100} cm.`,
        hi: `${metres} मीटर = ${metres} × 100 सेमी = ${metres * 100} सेमी।`,
      },
      `${metres * 100} + ${centimetres} = ${metres * 100 + centimetres}`,
    ],
  }),
  show: (length) => ({ en: `${length} cm`, hi: `${length} सेमी` }),
  isRight: (length, { metres, centimetres }) =>
    Math.floor(length / 100) === metres && length % 100 === centimetres,
  flashcard: {
    front: { en: 'How many centimetres make 1 metre?', hi: '1 मीटर में कितने सेंटीमीटर होते हैं?' },
    back: '100',
  },
});

export const fenceAThreeSidedField = template({
  id: 'fence-a-three-sided-field',
  topicId: 'maths-4-perimeter',
  values: { left: range(8, 55), right: range(10, 65), base: range(12, 75) },
  when: ({ left, right, base }) => left <= right && right <= base && left + right >= 1.2 * base,
  difficulty: ({ left, right, base }) =>
    difficultyBySize(left + right + base, { medium: 70, hard: 130 }),
  mistakes: {
    missedBase: { en: 'Left out the bottom side.', hi: 'नीचे की भुजा छोड़ दी।' },
    missedLeft: { en: 'Left out the side on the left.', hi: 'बाईं ओर की भुजा छोड़ दी।' },
    lostCarry: { en: 'Forgot the carry from the ones.', hi: 'इकाइयों का हासिल भूल गए।' },
    sideTwice: { en: 'Counted one side twice.', hi: 'एक भुजा दो बार जोड़ दी।' },
    doubled: { en: 'Doubled the total of the sides.', hi: 'भुजाओं के जोड़ को दोगुना कर दिया।' },
    allAsLongest: {
      en: 'Took every side to be as long as the longest.',
      hi: 'हर भुजा को सबसे लंबी भुजा के बराबर मान लिया।',
    },
  },
  ask: ({ left, right, base }) => {
    const perimeter = left + right + base;
    const carry = Math.floor(((left % 10) + (right % 10) + (base % 10)) / 10);
    return {
      stem: {
        en: 'A fence goes once round this field. How long is the fence?',
        hi: 'इस खेत की पूरी सीमा पर एक बार बाड़ लगी है। बाड़ कितनी लंबी है?',
      },
      figure: (language) =>
        labelledPolygon(cornersFromSides(left, base, right), {
          sides: [left, base, right].map((side) => `${side} ${language === 'en' ? 'm' : 'मी'}`),
        }),
      key: perimeter,
      wrong: {
        missedBase: left + right,
        missedLeft: right + base,
        lostCarry: perimeter - carry * 10,
        sideTwice: perimeter + left,
        doubled: perimeter * 2,
        allAsLongest: base * 3,
      },
      steps: [
        {
          en: 'The fence is as long as the perimeter, so add all three sides.',
          hi: 'बाड़ की लंबाई परिमाप के बराबर है, इसलिए तीनों भुजाएँ जोड़िए।',
        },
        `${left} + ${right} + ${base} = ${perimeter}`,
      ],
    };
  },
  show: (length) => ({ en: `${length} m`, hi: `${length} मीटर` }),
  // Fences two sides, and sees whether the rest fits the third.
  isRight: (fence, { left, right, base }) => fence - left - right === base,
  flashcard: {
    front: { en: 'What is the perimeter of a shape?', hi: 'किसी आकृति का परिमाप क्या होता है?' },
    back: {
      en: 'The length of its boundary: the total of all its sides.',
      hi: 'उसकी सीमा की लंबाई, यानी सभी भुजाओं का जोड़।',
    },
  },
});
