import { difficultyBySize } from '../../generator/difficulty-by-size';
import { template } from '../../generator/template';
import { range } from '../../generator/values';
import {
  ADDITION_MISTAKES,
  additionSteps,
  SUBTRACTION_MISTAKES,
  subtractionSteps,
  wrongDifferences,
  wrongSums,
} from '../../maths/column-method';
import { borrowsFrom, carriesInto } from '../../maths/column-slips';

export const addVisitorsToAReserve = template({
  id: 'add-visitors-to-a-reserve',
  topicId: 'maths-4-four-digit-addition',
  values: { first: range(1001, 7999), second: range(250, 4999) },
  when: ({ first, second }) => first + second < 10_000,
  difficulty: ({ first, second }) =>
    difficultyBySize(carriesInto(first, second).length, { medium: 1, hard: 3 }),
  mistakes: ADDITION_MISTAKES,
  ask: ({ first, second }) => ({
    stem: {
      en: `A tiger reserve had ${first} visitors in March and ${second} in April. How many visitors is that in all?`,
      hi: `एक बाघ अभयारण्य में मार्च में ${first} और अप्रैल में ${second} पर्यटक आए। कुल कितने पर्यटक आए?`,
    },
    key: first + second,
    wrong: wrongSums(first, second),
    steps: additionSteps(first, second),
  }),
  isRight: (total, { first, second }) => total - second === first,
  flashcard: {
    front: { en: 'How do you set out numbers to add them?', hi: 'जोड़ने के लिए संख्याएँ कैसे लिखते हैं?' },
    back: {
      en: 'Ones under ones, tens under tens, and so on. Start adding from the ones.',
      hi: 'इकाई के नीचे इकाई, दहाई के नीचे दहाई। जोड़ना इकाई से शुरू करते हैं।',
    },
  },
});

export const compareTwoDeerCounts = template({
  id: 'compare-two-deer-counts',
  topicId: 'maths-4-four-digit-subtraction',
  values: { more: range(1100, 9999), fewer: range(250, 7999) },
  when: ({ more, fewer }) => more - fewer >= 100,
  difficulty: ({ more, fewer }) =>
    difficultyBySize(borrowsFrom(more, fewer).length, { medium: 1, hard: 2 }),
  mistakes: SUBTRACTION_MISTAKES,
  ask: ({ more, fewer }) => ({
    stem: {
      en: `One forest has ${more} deer and another has ${fewer}. How many more deer does the first forest have?`,
      hi: `एक जंगल में ${more} हिरण हैं और दूसरे में ${fewer}। पहले जंगल में कितने हिरण अधिक हैं?`,
    },
    key: more - fewer,
    wrong: wrongDifferences(more, fewer),
    steps: subtractionSteps(more, fewer),
  }),
  isRight: (difference, { more, fewer }) => fewer + difference === more,
  flashcard: {
    front: { en: 'How do you find “how many more”?', hi: '“कितने अधिक” कैसे पता करते हैं?' },
    back: {
      en: 'Subtract the smaller number from the larger one.',
      hi: 'बड़ी संख्या में से छोटी संख्या घटाकर।',
    },
  },
});
