import { coinsAndNotes } from '../../figures/coins-and-notes';
import { difficultyBySize } from '../../generator/difficulty-by-size';
import { template } from '../../generator/template';
import { range } from '../../generator/values';
import { copies } from '../../maths/collections';
import { carriesInto } from '../../maths/column-slips';
import { sum } from '../../maths/numbers';
import {
  DIFFERENCE_SLIPS,
  differenceSlips,
  differenceSteps,
  SUM_SLIPS,
  sumSlips,
  sumSteps,
} from '../../maths/two-digit-working';

interface Purse {
  fifties: number;
  twenties: number;
  tens: number;
  fives: number;
  twos: number;
  ones: number;
}

function piecesIn({ fifties, twenties, tens, fives, twos, ones }: Purse): number[] {
  return [
    ...copies(fifties, 50),
    ...copies(twenties, 20),
    ...copies(tens, 10),
    ...copies(fives, 5),
    ...copies(twos, 2),
    ...copies(ones, 1),
  ];
}

export const countMoneyToHundred = template({
  id: 'count-money-up-to-a-hundred-rupees',
  topicId: 'maths-2-counting-money',
  values: {
    fifties: range(0, 1),
    twenties: range(0, 3),
    tens: range(0, 3),
    fives: range(0, 2),
    twos: range(0, 2),
    ones: range(0, 2),
  },
  when: (purse) => {
    const pieces = piecesIn(purse);
    return pieces.length >= 2 && pieces.length <= 7 && sum(pieces) > 20 && sum(pieces) <= 100;
  },
  difficulty: (purse) => difficultyBySize(piecesIn(purse).length, { medium: 5, hard: 7 }),
  mistakes: {
    countedPieces: {
      en: 'Counted the notes and coins, not the rupees.',
      hi: 'रुपयों की जगह नोट और सिक्के गिन लिए।',
    },
    missedFirst: { en: 'Left out the first note.', hi: 'पहला नोट छोड़ दिया।' },
    missedLast: { en: 'Left out the last note or coin.', hi: 'आखिरी नोट या सिक्का छोड़ दिया।' },
    addedLastTwice: { en: 'Added a note or a coin twice.', hi: 'एक नोट या सिक्का दो बार जोड़ दिया।' },
    extraTen: SUM_SLIPS.extraTen,
    oneOver: SUM_SLIPS.oneOver,
  },
  ask: (purse) => {
    const pieces = piecesIn(purse);
    const key = sum(pieces);
    const [first, last] = [Math.max(...pieces), Math.min(...pieces)];
    return {
      stem: { en: 'How much money is this?', hi: 'ये कुल कितने रुपये हैं?' },
      figure: coinsAndNotes(pieces),
      key,
      wrong: {
        countedPieces: pieces.length,
        missedFirst: key - first,
        missedLast: key - last,
        addedLastTwice: key + last,
        extraTen: key + 10,
        oneOver: key + 1,
      },
      steps: [
        {
          en: `Start with ₹${first}. Add the others one by one.`,
          hi: `₹${first} से शुरू करो। बाकी एक-एक करके जोड़ो।`,
        },
        `₹${pieces.join(' + ₹')} = ₹${key}`,
      ],
    };
  },
  show: (rupees) => `₹${rupees}`,
  // Pays the money out again, kind by kind.
  isRight: (rupees, { fifties, twenties, tens, fives, twos, ones }) =>
    rupees - 50 * fifties - 20 * twenties - 10 * tens - 5 * fives - 2 * twos === ones,
  flashcard: {
    front: { en: 'What is an easy way to count money?', hi: 'रुपये गिनने का आसान तरीका क्या है?' },
    back: { en: 'Add the big notes first, then the coins.', hi: 'पहले बड़े नोट जोड़ो, फिर सिक्के।' },
  },
});

export const costAtTheFair = template({
  id: 'cost-of-two-things-at-the-fair',
  topicId: 'maths-2-shopping',
  values: { ride: range(10, 50, 5), toy: range(11, 49) },
  difficulty: ({ ride, toy }) => {
    if (ride % 10 === 0) return 'easy';
    return carriesInto(ride, toy).length === 0 ? 'medium' : 'hard';
  },
  mistakes: SUM_SLIPS,
  ask: ({ ride, toy }) => ({
    stem: {
      en: `A ride costs ₹${ride}. A toy costs ₹${toy}. How much for both?`,
      hi: `झूले का टिकट ₹${ride} का है और खिलौना ₹${toy} का। दोनों के कितने रुपये हुए?`,
    },
    key: ride + toy,
    wrong: sumSlips(ride, toy),
    steps: sumSteps(ride, toy),
  }),
  show: (rupees) => `₹${rupees}`,
  isRight: (total, { ride, toy }) => total - toy === ride,
  flashcard: {
    front: { en: 'How do we find the cost of two things?', hi: 'दो चीज़ों का कुल दाम कैसे पता करें?' },
    back: { en: 'Add their prices.', hi: 'दोनों के दाम जोड़ो।' },
  },
});

export const changeAtTheFair = template({
  id: 'change-from-a-note-at-the-fair',
  topicId: 'maths-2-shopping',
  values: { note: [20, 50], price: range(10, 48) },
  when: ({ note, price }) => price < note,
  difficulty: ({ note, price }) => (note === 20 || price % 5 === 0 ? 'medium' : 'hard'),
  mistakes: DIFFERENCE_SLIPS,
  ask: ({ note, price }) => ({
    stem: {
      en: `A mask costs ₹${price}. Dev pays ₹${note}. How much does he get back?`,
      hi: `मुखौटा ₹${price} का है। देव ने ₹${note} दिए। उसे कितने रुपये वापस मिलेंगे?`,
    },
    figure: coinsAndNotes([note]),
    key: note - price,
    wrong: differenceSlips(note, price),
    steps: differenceSteps(note, price),
  }),
  show: (rupees) => `₹${rupees}`,
  isRight: (change, { note, price }) => price + change === note,
  flashcard: {
    front: { en: 'How much money do we get back?', hi: 'कितने रुपये वापस मिलते हैं?' },
    back: { en: 'The money paid − the price', hi: 'दिए गए रुपये − दाम' },
  },
});
