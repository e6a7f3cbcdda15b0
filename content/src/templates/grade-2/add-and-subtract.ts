import { template } from '../../generator/template';
import { range } from '../../generator/values';
import { borrowsFrom, carriesInto } from '../../maths/column-slips';
import {
  DIFFERENCE_SLIPS,
  differenceSlips,
  differenceSteps,
  SUM_SLIPS,
  sumSlips,
  sumSteps,
} from '../../maths/two-digit-working';

export const addWithin99 = template({
  id: 'add-two-digit-numbers-within-99',
  topicId: 'maths-2-addition',
  values: { first: range(10, 89), second: range(10, 89) },
  when: ({ first, second }) => first + second <= 99,
  difficulty: ({ first, second }) => {
    if (carriesInto(first, second).length === 0) return 'easy';
    return first + second < 75 ? 'medium' : 'hard';
  },
  mistakes: SUM_SLIPS,
  ask: ({ first, second }) => ({
    stem:
      first % 2 === 0
        ? { en: `Add: ${first} + ${second}`, hi: `जोड़ो: ${first} + ${second}` }
        : {
            en: `One garland has ${first} flowers. Another has ${second}. How many flowers in all?`,
            hi: `एक माला में ${first} फूल हैं और दूसरी में ${second}। कुल कितने फूल हैं?`,
          },
    key: first + second,
    wrong: sumSlips(first, second),
    steps: sumSteps(first, second),
  }),
  isRight: (total, { first, second }) => total - second === first,
  flashcard: {
    front: {
      en: 'What do we do when the ones add up to 10 or more?',
      hi: 'इकाइयों का जोड़ 10 या अधिक हो तो क्या करें?',
    },
    back: {
      en: 'Make 1 ten from 10 ones. Add it to the tens.',
      hi: '10 इकाइयों की 1 दहाई बनाओ। उसे दहाइयों में जोड़ो।',
    },
  },
});

export const subtractWithin99 = template({
  id: 'subtract-two-digit-numbers-within-99',
  topicId: 'maths-2-subtraction',
  values: { whole: range(20, 99), taken: range(10, 89) },
  when: ({ whole, taken }) => taken < whole,
  difficulty: ({ whole, taken }) => {
    if (borrowsFrom(whole, taken).length === 0) return 'easy';
    return whole < 70 ? 'medium' : 'hard';
  },
  mistakes: DIFFERENCE_SLIPS,
  ask: ({ whole, taken }) => ({
    stem:
      whole % 2 === 0
        ? { en: `Subtract: ${whole} − ${taken}`, hi: `घटाओ: ${whole} − ${taken}` }
        : {
            en: `A potter made ${whole} diyas and sold ${taken}. How many are left?`,
            hi: `कुम्हार ने ${whole} दीये बनाए और ${taken} बेच दिए। कितने दीये बचे?`,
          },
    key: whole - taken,
    wrong: differenceSlips(whole, taken),
    steps: differenceSteps(whole, taken),
  }),
  isRight: (left, { whole, taken }) => left + taken === whole,
  flashcard: {
    front: {
      en: 'What do we do when there are too few ones to take away?',
      hi: 'घटाने के लिए इकाइयाँ कम पड़ें तो क्या करें?',
    },
    back: { en: 'Open 1 ten into 10 ones.', hi: '1 दहाई खोलकर 10 इकाइयाँ बनाओ।' },
  },
});
