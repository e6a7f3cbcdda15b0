import { template } from '../../generator/template';
import { range } from '../../generator/values';
import { sum } from '../../maths/numbers';

export const countTheMoneyBox = template({
  id: 'count-the-money-box',
  topicId: 'maths-3-money',
  values: { hundreds: range(2, 6), fifties: range(2, 5), tens: range(2, 9), twos: range(2, 9) },
  difficulty: ({ fifties, twos }) => (fifties % 2 === 0 || twos < 5 ? 'medium' : 'hard'),
  mistakes: {
    countedPieces: {
      en: 'Counted the notes and coins, not their value.',
      hi: 'नोटों और सिक्कों का मूल्य नहीं, उनकी संख्या गिनी।',
    },
    oneOfEach: {
      en: 'Added only one note or coin of each kind.',
      hi: 'हर तरह का केवल एक नोट या सिक्का जोड़ा।',
    },
    coinsAsOnes: { en: 'Counted each ₹2 coin as ₹1.', hi: '₹2 के हर सिक्के को ₹1 गिना।' },
    coinsAsTens: {
      en: 'Went on counting in tens for the ₹2 coins.',
      hi: '₹2 के सिक्के भी दस-दस करके गिने।',
    },
    fiftiesAsHundreds: {
      en: 'Went on counting in hundreds for the ₹50 notes.',
      hi: '₹50 के नोट भी सौ-सौ करके गिने।',
    },
    noteTwice: { en: 'Counted a ₹10 note twice.', hi: '₹10 का एक नोट दो बार गिन लिया।' },
  },
  ask: ({ hundreds, fifties, tens, twos }) => {
    const amounts = [hundreds * 100, fifties * 50, tens * 10, twos * 2];
    const total = sum(amounts);
    return {
      stem: {
        en: `A money box has ${hundreds} notes of ₹100, ${fifties} notes of ₹50, ${tens} notes of ₹10 and ${twos} coins of ₹2. How much money is in it?`,
        hi: `एक गुल्लक में ₹100 के ${hundreds} नोट, ₹50 के ${fifties} नोट, ₹10 के ${tens} नोट और ₹2 के ${twos} सिक्के हैं। उसमें कुल कितने रुपये हैं?`,
      },
      key: total,
      wrong: {
        countedPieces: hundreds + fifties + tens + twos,
        oneOfEach: 100 + 50 + 10 + 2,
        coinsAsOnes: total - twos,
        coinsAsTens: total + twos * 8,
        fiftiesAsHundreds: total + fifties * 50,
        noteTwice: total + 10,
      },
      steps: [
        `${hundreds} × ₹100 = ₹${hundreds * 100}`,
        `${fifties} × ₹50 = ₹${fifties * 50}`,
        `${tens} × ₹10 = ₹${tens * 10}`,
        `${twos} × ₹2 = ₹${twos * 2}`,
        `₹${amounts.join(' + ₹')} = ₹${total}`,
      ],
    };
  },
  show: (rupees) => `₹${rupees}`,
  // Pays out the notes, and sees how many coins the rest would be.
  isRight: (rupees, { hundreds, fifties, tens, twos }) =>
    (rupees - 10 * (tens + 5 * (fifties + 2 * hundreds))) / 2 === twos,
  flashcard: {
    front: {
      en: 'How do you count mixed notes and coins?',
      hi: 'अलग-अलग नोटों और सिक्कों की रकम कैसे गिनते हैं?',
    },
    back: {
      en: 'Find the value of each kind, then add.',
      hi: 'हर तरह के नोटों और सिक्कों का मूल्य निकालकर जोड़ते हैं।',
    },
  },
});
