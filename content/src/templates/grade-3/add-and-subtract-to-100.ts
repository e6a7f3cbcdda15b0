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

export const addSeedsCollected = template({
  id: 'add-seeds-collected',
  topicId: 'maths-3-two-digit-addition',
  values: { first: range(11, 89), second: range(11, 59) },
  when: ({ first, second }) => first + second <= 120,
  difficulty: ({ first, second }) =>
    difficultyBySize(carriesInto(first, second).length, { medium: 1, hard: 2 }),
  mistakes: ADDITION_MISTAKES,
  ask: ({ first, second }) => ({
    stem: {
      en: `Tara collected ${first} tamarind seeds and Imran collected ${second}. How many did they collect in all?`,
      hi: `तारा ने इमली के ${first} बीज इकट्ठे किए और इमरान ने ${second}। दोनों ने कुल कितने बीज इकट्ठे किए?`,
    },
    key: first + second,
    wrong: wrongSums(first, second),
    steps: additionSteps(first, second),
  }),
  isRight: (total, { first, second }) => total - second === first,
  flashcard: {
    front: {
      en: 'What do you do when the ones add up to 10 or more?',
      hi: 'इकाइयों का जोड़ 10 या अधिक हो, तो क्या करते हैं?',
    },
    back: {
      en: 'Make 1 ten from 10 ones, and carry it to the tens.',
      hi: '10 इकाइयों से 1 दहाई बनाकर उसे दहाइयों में जोड़ते हैं।',
    },
  },
});

export const findPagesLeftToRead = template({
  id: 'find-story-pages-left',
  topicId: 'maths-3-two-digit-subtraction',
  values: { pages: range(24, 100), read: range(11, 89) },
  when: ({ pages, read }) => pages - read >= 3,
  difficulty: ({ pages, read }) =>
    difficultyBySize(borrowsFrom(pages, read).length, { medium: 1, hard: 2 }),
  mistakes: SUBTRACTION_MISTAKES,
  ask: ({ pages, read }) => ({
    stem: {
      en: `A story has ${pages} pages. Gita has read ${read} of them. How many pages are left to read?`,
      hi: `एक कहानी में ${pages} पृष्ठ हैं। गीता ने ${read} पृष्ठ पढ़ लिए हैं। कितने पृष्ठ पढ़ने बाकी हैं?`,
    },
    key: pages - read,
    wrong: wrongDifferences(pages, read),
    steps: subtractionSteps(pages, read),
  }),
  isRight: (left, { pages, read }) => left + read === pages,
  flashcard: {
    front: {
      en: 'What do you do when there are too few ones to subtract from?',
      hi: 'घटाने के लिए इकाइयाँ कम पड़ें, तो क्या करते हैं?',
    },
    back: {
      en: 'Borrow 1 ten and open it into 10 ones.',
      hi: '1 दहाई उधार लेकर उसकी 10 इकाइयाँ बना लेते हैं।',
    },
  },
});
