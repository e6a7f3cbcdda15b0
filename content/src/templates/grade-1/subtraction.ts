import type { Wording } from '../../bilingual';
import { tenFrames } from '../../figures/counters';
import { difficultyBySize } from '../../generator/difficulty-by-size';
import { template } from '../../generator/template';
import { range } from '../../generator/values';
import { countAloud, HOP_SLIPS, hopSlips } from '../../maths/counting';

const TAKING_SLIPS = {
  added: { en: 'Added instead of taking away.', hi: 'घटाने की जगह जोड़ दिया।' },
  gaveTaken: {
    en: 'Gave the number taken away, not the number left.',
    hi: 'जितने बचे उनकी जगह जितने हटाए वे बता दिए।',
  },
  ...HOP_SLIPS,
};

function takingSlips(whole: number, taken: number): Record<keyof typeof TAKING_SLIPS, number> {
  return { added: whole + taken, gaveTaken: taken, ...hopSlips(whole - taken, 'back') };
}

function countingBackSteps(whole: number, taken: number): Wording[] {
  const said = countAloud(whole - 1, whole - taken, -1);
  return [
    {
      en: `Start at ${whole}. Count back ${taken}: ${said}.`,
      hi: `${whole} से ${taken} पीछे गिनो: ${said}।`,
    },
    `${whole} − ${taken} = ${whole - taken}`,
  ];
}

export const takeAwayDots = template({
  id: 'take-away-dots-up-to-nine',
  topicId: 'maths-1-subtracting-to-9',
  values: { whole: range(2, 9), taken: range(1, 9) },
  when: ({ whole, taken }) => taken <= whole,
  difficulty: ({ whole }) => difficultyBySize(whole, { medium: 6, hard: 9 }),
  mistakes: TAKING_SLIPS,
  ask: ({ whole, taken }) => ({
    stem: {
      en: `How many are left? ${whole} − ${taken} = ?`,
      hi: `कितने बचे? ${whole} − ${taken} = ?`,
    },
    figure: tenFrames(whole, taken),
    key: whole - taken,
    wrong: takingSlips(whole, taken),
    steps: countingBackSteps(whole, taken),
  }),
  isRight: (left, { whole, taken }) => left + taken === whole,
  flashcard: {
    front: { en: 'What does − tell us to do?', hi: '− का क्या मतलब है?' },
    back: { en: 'Take away and count what is left.', hi: 'हटाओ और जो बचे उन्हें गिनो।' },
  },
});

export const subtractWithinTwenty = template({
  id: 'carrots-left-up-to-twenty',
  topicId: 'maths-1-subtracting-to-20',
  values: { whole: range(10, 20), taken: range(2, 10) },
  difficulty: ({ taken }) => difficultyBySize(taken, { medium: 4, hard: 8 }),
  mistakes: TAKING_SLIPS,
  ask: ({ whole, taken }) => ({
    stem: {
      en: `Manu had ${whole} carrots. He sold ${taken}. How many are left?`,
      hi: `मनु के पास ${whole} गाजरें थीं। उसने ${taken} बेच दीं। कितनी बचीं?`,
    },
    figure: tenFrames(whole, taken),
    key: whole - taken,
    wrong: takingSlips(whole, taken),
    steps: countingBackSteps(whole, taken),
  }),
  isRight: (left, { whole, taken }) => left + taken === whole,
  flashcard: {
    front: {
      en: 'To take away, do we count on or count back?',
      hi: 'घटाने के लिए आगे गिनते हैं या पीछे?',
    },
    back: { en: 'Count back.', hi: 'पीछे गिनते हैं।' },
  },
});
