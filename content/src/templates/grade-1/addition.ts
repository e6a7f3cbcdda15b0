import type { Wording } from '../../bilingual';
import { plates, tenFrames } from '../../figures/counters';
import { shadedIn } from '../../figures/inspect';
import { difficultyBySize } from '../../generator/difficulty-by-size';
import { template } from '../../generator/template';
import { range } from '../../generator/values';
import {
  countAloud,
  HOP_SLIPS,
  hopsBetween,
  hopSlips,
  MISCOUNTS,
  miscounts,
} from '../../maths/counting';

const ADDING_SLIPS = {
  subtracted: { en: 'Took away instead of adding.', hi: 'जोड़ने की जगह घटा दिया।' },
  forgotSecond: { en: 'Left out the second group.', hi: 'दूसरा समूह छोड़ दिया।' },
  addedTwice: { en: 'Added the second number twice.', hi: 'दूसरी संख्या दो बार जोड़ दी।' },
  ...HOP_SLIPS,
};

function addingSlips(first: number, second: number): Record<keyof typeof ADDING_SLIPS, number> {
  return {
    subtracted: Math.abs(first - second),
    forgotSecond: first,
    addedTwice: first + 2 * second,
    ...hopSlips(first + second, 'on'),
  };
}

function countingOnSteps(first: number, second: number): Wording[] {
  const [start, more] = [Math.max(first, second), Math.min(first, second)];
  const said = countAloud(start + 1, start + more);
  return [
    {
      en: `Start at ${start}. Count on ${more}: ${said}.`,
      hi: `${start} से ${more} आगे गिनो: ${said}।`,
    },
    `${first} + ${second} = ${first + second}`,
  ];
}

export const addTwoPlates = template({
  id: 'add-two-plates-up-to-nine',
  topicId: 'maths-1-adding-to-9',
  values: { first: range(1, 8), second: range(1, 8) },
  when: ({ first, second }) => first + second <= 9,
  difficulty: ({ first, second }) => difficultyBySize(first + second, { medium: 6, hard: 9 }),
  mistakes: ADDING_SLIPS,
  ask: ({ first, second }) => ({
    stem: {
      en: `How many laddoos in all? ${first} + ${second} = ?`,
      hi: `कुल कितने लड्डू हैं? ${first} + ${second} = ?`,
    },
    figure: plates([first, second]),
    key: first + second,
    wrong: addingSlips(first, second),
    steps: countingOnSteps(first, second),
  }),
  isRight: (total, { first, second }) => total === shadedIn(plates([first, second])).length,
  flashcard: {
    front: { en: 'What does + tell us to do?', hi: '+ का क्या मतलब है?' },
    back: { en: 'Put together and count them all.', hi: 'मिलाओ और सबको गिनो।' },
  },
});

export const addToTwenty = template({
  id: 'add-tomatoes-up-to-twenty',
  topicId: 'maths-1-adding-to-20',
  values: { first: range(2, 18), second: range(2, 10) },
  when: ({ first, second }) => first + second >= 10 && first + second <= 20,
  difficulty: ({ first, second }) =>
    difficultyBySize(Math.min(first, second), { medium: 4, hard: 7 }),
  mistakes: ADDING_SLIPS,
  ask: ({ first, second }) => ({
    stem: {
      en: `Rumi has these ${first} tomatoes. She picks ${second} more. How many now?`,
      hi: `रूमी के पास ये ${first} टमाटर हैं। उसने ${second} और तोड़े। अब कितने हुए?`,
    },
    figure: tenFrames(first),
    key: first + second,
    wrong: addingSlips(first, second),
    steps: countingOnSteps(first, second),
  }),
  isRight: (total, { first, second }) => hopsBetween(first, total) === second,
  flashcard: {
    front: { en: 'What is a quick way to add?', hi: 'जल्दी कैसे जोड़ें?' },
    back: { en: 'Start at the bigger number and count on.', hi: 'बड़ी संख्या से आगे गिनो।' },
  },
});

export const missingPart = template({
  id: 'missing-part-of-a-sum-up-to-twenty',
  topicId: 'maths-1-adding-to-20',
  values: { part: range(3, 18), whole: range(11, 20) },
  when: ({ part, whole }) => whole - part >= 2 && whole - part <= 9,
  difficulty: ({ part }) => (part < 10 ? 'hard' : 'medium'),
  mistakes: {
    added: { en: 'Added the two numbers.', hi: 'दोनों संख्याएँ जोड़ दीं।' },
    stoppedAtTen: { en: 'Counted on only as far as 10.', hi: 'केवल 10 तक ही आगे गिना।' },
    ...MISCOUNTS,
  },
  ask: ({ part, whole }) => {
    const key = whole - part;
    const said = countAloud(part + 1, whole);
    return {
      stem: {
        en: `Ali has ${part} beads. He needs ${whole} in all. How many more?`,
        hi: `अली के पास ${part} मोती हैं। उसे कुल ${whole} चाहिए। कितने और चाहिए?`,
      },
      figure: tenFrames(part),
      key,
      wrong: { added: part + whole, stoppedAtTen: part < 10 ? 10 - part : null, ...miscounts(key) },
      steps: [
        { en: `Count on from ${part}: ${said}.`, hi: `${part} से आगे गिनो: ${said}।` },
        { en: `You said ${key} numbers.`, hi: `तुमने ${key} संख्याएँ बोलीं।` },
        `${part} + ${key} = ${whole}`,
      ],
    };
  },
  isRight: (more, { part, whole }) => part + more === whole,
  flashcard: {
    front: { en: 'How do we find how many more we need?', hi: 'कितने और चाहिए, यह कैसे पता करें?' },
    back: { en: 'Count on from what we have.', hi: 'जितने हैं, उससे आगे गिनो।' },
  },
});
