import { difficultyBySize } from '../../generator/difficulty-by-size';
import { template } from '../../generator/template';
import { range } from '../../generator/values';
import {
  ADDITION_MISTAKES,
  additionSteps,
  SUBTRACTION_MISTAKES,
  wrongSums,
} from '../../maths/column-method';
import { borrowWithoutReducing, carriesInto } from '../../maths/column-slips';

export const totalAMarketBill = template({
  id: 'total-a-market-bill',
  topicId: 'maths-4-total-cost',
  values: { vegetables: range(35, 450), fruit: range(35, 450) },
  difficulty: ({ vegetables, fruit }) =>
    difficultyBySize(carriesInto(vegetables, fruit).length, { medium: 1, hard: 2 }),
  mistakes: ADDITION_MISTAKES,
  ask: ({ vegetables, fruit }) => ({
    stem: {
      en: `Mary buys vegetables for ₹${vegetables} and fruit for ₹${fruit}. How much does she spend?`,
      hi: `मैरी ने ₹${vegetables} की सब्ज़ियाँ और ₹${fruit} के फल खरीदे। उसने कुल कितने रुपये खर्च किए?`,
    },
    key: vegetables + fruit,
    wrong: wrongSums(vegetables, fruit),
    steps: additionSteps(vegetables, fruit),
  }),
  show: (rupees) => `₹${rupees}`,
  isRight: (total, { vegetables, fruit }) => total - fruit === vegetables,
  flashcard: {
    front: { en: 'How do you find the total of a bill?', hi: 'बिल की कुल रकम कैसे निकालते हैं?' },
    back: { en: 'Add the cost of everything bought.', hi: 'खरीदी गई सभी वस्तुओं के दाम जोड़कर।' },
  },
});

export const findChangeAfterTwoThings = template({
  id: 'find-change-after-rice-and-dal',
  topicId: 'maths-4-change',
  values: { rice: range(30, 290), dal: range(25, 220) },
  when: ({ rice, dal }) => rice + dal < 500,
  difficulty: ({ rice, dal }) => (carriesInto(rice, dal).length < 2 ? 'medium' : 'hard'),
  mistakes: {
    gaveTheBill: {
      en: 'Gave the total cost, not the change.',
      hi: 'वापस मिलने वाली रकम के बजाय कुल दाम बता दिया।',
    },
    forgotDal: { en: 'Subtracted only the cost of the rice.', hi: 'केवल चावल का दाम घटाया।' },
    forgotRice: { en: 'Subtracted only the cost of the dal.', hi: 'केवल दाल का दाम घटाया।' },
    forgotToReduce: SUBTRACTION_MISTAKES.forgotToReduce,
    tenTooMany: SUBTRACTION_MISTAKES.tenTooMany,
    onesFromNine: {
      en: 'After borrowing, took the ones from 9 instead of 10.',
      hi: 'उधार लेने के बाद इकाइयाँ 10 के बजाय 9 में से घटाईं।',
    },
    stoppedAtHundred: {
      en: 'Counted up from the bill only to the next hundred.',
      hi: 'कुल दाम से केवल अगले सैकड़े तक गिना।',
    },
  },
  ask: ({ rice, dal }) => {
    const bill = rice + dal;
    const change = 500 - bill;
    return {
      stem: {
        en: `Kabir buys rice for ₹${rice} and dal for ₹${dal}. He pays with a ₹500 note. How much does he get back?`,
        hi: `कबीर ने ₹${rice} के चावल और ₹${dal} की दाल खरीदी। उसने ₹500 का नोट दिया। उसे कितने रुपये वापस मिलेंगे?`,
      },
      key: change,
      wrong: {
        gaveTheBill: bill,
        forgotDal: 500 - rice,
        forgotRice: 500 - dal,
        forgotToReduce: borrowWithoutReducing(500, bill),
        tenTooMany: change - 10,
        onesFromNine: bill % 10 > 0 ? change - 1 : null,
        stoppedAtHundred: 100 - (bill % 100),
      },
      steps: [
        {
          en: `Total cost: ₹${rice} + ₹${dal} = ₹${bill}.`,
          hi: `कुल दाम: ₹${rice} + ₹${dal} = ₹${bill}।`,
        },
        {
          en: `Change: ₹500 − ₹${bill} = ₹${change}.`,
          hi: `वापस मिली रकम: ₹500 − ₹${bill} = ₹${change}।`,
        },
      ],
    };
  },
  show: (rupees) => `₹${rupees}`,
  isRight: (change, { rice, dal }) => change + dal + rice === 500,
  flashcard: {
    front: { en: 'How do you find the change?', hi: 'वापस मिलने वाली रकम कैसे निकालते हैं?' },
    back: { en: 'Money paid − total cost', hi: 'दी गई रकम − कुल दाम' },
  },
});
