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

export const addThreeDigitNumbers = template({
  id: 'add-three-digit-numbers',
  topicId: 'maths-3-three-digit-addition',
  values: { a: range(101, 849), b: range(101, 499) },
  when: ({ a, b }) => a >= b && a + b < 1000,
  difficulty: ({ a, b }) => difficultyBySize(carriesInto(a, b).length, { medium: 1, hard: 2 }),
  mistakes: ADDITION_MISTAKES,
  ask: ({ a, b }) => ({
    stem: { en: `What is ${a} + ${b}?`, hi: `${a} + ${b} कितना होता है?` },
    key: a + b,
    wrong: wrongSums(a, b),
    steps: additionSteps(a, b),
  }),
  isRight: (total, { a, b }) => total - b === a,
  flashcard: {
    front: { en: 'How many tens make 1 hundred?', hi: 'कितनी दहाइयों से 1 सैकड़ा बनता है?' },
    back: { en: '10 tens', hi: '10 दहाइयों से' },
  },
});

export const findSaplingsLeft = template({
  id: 'find-saplings-left',
  topicId: 'maths-3-three-digit-subtraction',
  values: { had: range(150, 999), sold: range(25, 799) },
  when: ({ had, sold }) => had - sold >= 20,
  difficulty: ({ had, sold }) =>
    difficultyBySize(borrowsFrom(had, sold).length, { medium: 1, hard: 2 }),
  mistakes: SUBTRACTION_MISTAKES,
  ask: ({ had, sold }) => ({
    stem: {
      en: `A nursery had ${had} saplings. It sold ${sold}. How many are left?`,
      hi: `एक पौधशाला में ${had} पौधे थे। उनमें से ${sold} बिक गए। कितने पौधे बचे?`,
    },
    key: had - sold,
    wrong: wrongDifferences(had, sold),
    steps: subtractionSteps(had, sold),
  }),
  isRight: (left, { had, sold }) => left + sold === had,
  flashcard: {
    front: { en: 'How can you check a subtraction?', hi: 'घटाव की जाँच कैसे करते हैं?' },
    back: {
      en: 'Add what is left to what was taken away. You should get the starting number.',
      hi: 'बची संख्या में घटाई गई संख्या जोड़िए। शुरू वाली संख्या मिलनी चाहिए।',
    },
  },
});
