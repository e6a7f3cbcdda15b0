import { coinsAndNotes } from '../../figures/coins-and-notes';
import { difficultyBySize } from '../../generator/difficulty-by-size';
import { template } from '../../generator/template';
import { range } from '../../generator/values';
import { copies } from '../../maths/collections';
import { HOP_SLIPS, hopSlips } from '../../maths/counting';
import { sum } from '../../maths/numbers';

interface Purse {
  tens: number;
  fives: number;
  twos: number;
  ones: number;
}

function piecesIn({ tens, fives, twos, ones }: Purse): number[] {
  return [...copies(tens, 10), ...copies(fives, 5), ...copies(twos, 2), ...copies(ones, 1)];
}

export const countMoneyToTwenty = template({
  id: 'count-money-up-to-twenty-rupees',
  topicId: 'maths-1-coins-and-notes',
  values: { tens: range(0, 2), fives: range(0, 4), twos: range(0, 5), ones: range(0, 4) },
  when: (purse) => {
    const pieces = piecesIn(purse);
    return pieces.length >= 2 && pieces.length <= 5 && sum(pieces) <= 20;
  },
  difficulty: (purse) => difficultyBySize(piecesIn(purse).length, { medium: 4, hard: 5 }),
  mistakes: {
    countedPieces: {
      en: 'Counted the coins and notes, not the rupees.',
      hi: 'रुपयों की जगह सिक्के और नोट गिन लिए।',
    },
    missedFirst: { en: 'Left out a coin or a note.', hi: 'एक सिक्का या नोट छोड़ दिया।' },
    addedFirstTwice: {
      en: 'Added a coin or a note twice.',
      hi: 'एक सिक्का या नोट दो बार जोड़ दिया।',
    },
    ...HOP_SLIPS,
  },
  ask: (purse) => {
    const pieces = piecesIn(purse);
    const [first = 0] = pieces;
    const key = sum(pieces);
    return {
      stem: { en: 'How much money is this?', hi: 'ये कुल कितने रुपये हैं?' },
      figure: coinsAndNotes(pieces),
      key,
      wrong: {
        countedPieces: pieces.length,
        missedFirst: key - first,
        addedFirstTwice: key + first,
        ...hopSlips(key, 'on'),
      },
      steps: [
        { en: 'Read the number on each one. Add them.', hi: 'हर एक पर लिखी संख्या पढ़ो। फिर जोड़ो।' },
        `₹${pieces.join(' + ₹')} = ₹${key}`,
      ],
    };
  },
  show: (rupees) => `₹${rupees}`,
  // Pays the money out again, kind by kind.
  isRight: (rupees, { tens, fives, twos, ones }) =>
    rupees - 10 * tens - 5 * fives - 2 * twos === ones,
  flashcard: {
    front: { en: 'How do we count money?', hi: 'रुपये कैसे गिनते हैं?' },
    back: {
      en: 'Add the numbers on the coins and notes.',
      hi: 'सिक्कों और नोटों पर लिखी संख्याएँ जोड़ो।',
    },
  },
});

export const moneyLeftToTwenty = template({
  id: 'money-left-from-twenty-rupees-or-less',
  topicId: 'maths-1-spending-money',
  values: { pieces: [[5], [5, 2], [10], [10, 2], [10, 5], [20]], price: range(2, 15) },
  when: ({ pieces, price }) => price < sum(pieces),
  difficulty: ({ price }) => difficultyBySize(price, { medium: 4, hard: 8 }),
  mistakes: {
    added: { en: 'Added the price instead of taking it away.', hi: 'दाम घटाने की जगह जोड़ दिया।' },
    gavePrice: {
      en: 'Gave the money spent, not the money left.',
      hi: 'बचे रुपयों की जगह खर्च हुए रुपये बता दिए।',
    },
    ...HOP_SLIPS,
  },
  ask: ({ pieces, price }) => {
    const had = sum(pieces);
    const key = had - price;
    return {
      stem: {
        en: `Zoya has ₹${had}. She buys a balloon for ₹${price}. How much is left?`,
        hi: `ज़ोया के पास ₹${had} थे। उसने ₹${price} का गुब्बारा लिया। कितने रुपये बचे?`,
      },
      figure: coinsAndNotes(pieces),
      key,
      wrong: { added: had + price, gavePrice: price, ...hopSlips(key, 'back') },
      steps: [
        { en: `Take away the ₹${price} that she spends.`, hi: `खर्च हुए ₹${price} घटाओ।` },
        `₹${had} − ₹${price} = ₹${key}`,
      ],
    };
  },
  show: (rupees) => `₹${rupees}`,
  isRight: (left, { pieces, price }) => left + price === sum(pieces),
  flashcard: {
    front: { en: 'How do we find the money left?', hi: 'बचे हुए रुपये कैसे पता करें?' },
    back: { en: 'Take the price away from the money we had.', hi: 'जितने रुपये थे, उनमें से दाम घटाओ।' },
  },
});
