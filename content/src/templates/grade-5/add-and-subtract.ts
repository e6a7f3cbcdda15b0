import type { Difficulty } from '@clicker/core/rows/question-details';
import { template } from '../../generator/template';
import { range } from '../../generator/values';
import {
  addWithoutCarrying,
  borrowsFrom,
  borrowWithoutReducing,
  carriesInto,
  subtractSmallerFromLarger,
} from '../../maths/column-slips';
import { numeral } from '../../maths/numbers';

const REGROUPING_PLACES = [10, 100, 1000, 10_000];

function byRegroupings({ length }: number[]): Difficulty {
  if (length <= 1) return 'easy';
  return length === 2 ? 'medium' : 'hard';
}

export const addFiveDigitDistances = template({
  id: 'add-five-digit-distances',
  topicId: 'maths-5-adding-large-numbers',
  values: { a: range(10_000, 59_999), b: range(5000, 39_999) },
  when: ({ a, b }) => b % 1000 !== 0 && carriesInto(a, b).length > 0,
  difficulty: ({ a, b }) => byRegroupings(carriesInto(a, b)),
  mistakes: {
    neverCarried: { en: 'Added the columns without carrying.', hi: 'बिना हासिल लिए जोड़ दिया।' },
    lostFirstCarry: { en: 'Lost the first carry.', hi: 'पहला हासिल छोड़ दिया।' },
    subtracted: { en: 'Subtracted instead of adding.', hi: 'जोड़ने के बजाय घटा दिया।' },
    carriedTwice: { en: 'Added a carry twice.', hi: 'एक हासिल दो बार जोड़ दिया।' },
    needlessCarry: {
      en: 'Added a carry where there was none.',
      hi: 'जहाँ हासिल नहीं था, वहाँ भी हासिल जोड़ दिया।',
    },
    carriedTooFar: {
      en: 'Put a carry one column too far to the left.',
      hi: 'हासिल को एक स्थान अधिक बाईं ओर जोड़ दिया।',
    },
  },
  ask: ({ a, b }) => {
    const total = a + b;
    const carries = carriesInto(a, b);
    const [carry = 0] = carries;
    const plainPlace = REGROUPING_PLACES.find((place) => !carries.includes(place));
    const rest = b % 1000;
    return {
      stem: {
        en: `A truck ran ${numeral(a)} km last year and ${numeral(b)} km this year. How far did it run in all?`,
        hi: `एक ट्रक पिछले वर्ष ${numeral(a)} किमी और इस वर्ष ${numeral(b)} किमी चला। वह कुल कितना चला?`,
      },
      key: total,
      wrong: {
        neverCarried: addWithoutCarrying(a, b),
        lostFirstCarry: total - carry,
        subtracted: Math.abs(a - b),
        carriedTwice: total + carry,
        needlessCarry: plainPlace ? total + plainPlace : null,
        carriedTooFar: total - carry + carry * 10,
      },
      steps: [
        {
          en: `Add ${numeral(b)} in two parts: ${numeral(b - rest)} and ${rest}.`,
          hi: `${numeral(b)} को दो भागों में जोड़िए: ${numeral(b - rest)} और ${rest}।`,
        },
        `${numeral(a)} + ${numeral(b - rest)} = ${numeral(total - rest)}`,
        `${numeral(total - rest)} + ${rest} = ${numeral(total)}`,
      ],
    };
  },
  show: (distance) => ({ en: `${numeral(distance)} km`, hi: `${numeral(distance)} किमी` }),
  isRight: (option, { a, b }) => option - b === a,
  flashcard: {
    front: {
      en: 'What do you do when a column adds up to 10 or more?',
      hi: 'किसी स्थान के अंकों का योग 10 या अधिक हो तो क्या करते हैं?',
    },
    back: {
      en: 'Write its ones digit, and carry its tens digit to the next column on the left.',
      hi: 'इकाई का अंक लिखते हैं और दहाई का अंक हासिल के रूप में बाईं ओर ले जाते हैं।',
    },
  },
});

export const subtractFiveDigitAmounts = template({
  id: 'subtract-five-digit-amounts',
  topicId: 'maths-5-subtracting-large-numbers',
  values: { saved: range(20_000, 95_000, 5), spent: range(5000, 79_999) },
  when: ({ saved, spent }) =>
    saved - spent > 2000 && spent % 1000 !== 0 && borrowsFrom(saved, spent).length > 0,
  difficulty: ({ saved, spent }) => byRegroupings(borrowsFrom(saved, spent)),
  mistakes: {
    smallerFromLarger: {
      en: 'Took the smaller digit from the larger in every column.',
      hi: 'हर स्थान पर बड़े अंक में से छोटा अंक घटा दिया।',
    },
    didNotReduce: {
      en: 'Borrowed, but did not reduce the digit that lent.',
      hi: 'उधार लिया, पर उधार देने वाला अंक कम नहीं किया।',
    },
    added: { en: 'Added instead of subtracting.', hi: 'घटाने के बजाय जोड़ दिया।' },
    reducedTwice: {
      en: 'Reduced a digit twice for one borrowing.',
      hi: 'एक उधार के लिए अंक को दो बार कम कर दिया।',
    },
    needlessBorrow: {
      en: 'Reduced a digit that had lent nothing.',
      hi: 'जिस अंक से उधार नहीं लिया, उसे भी कम कर दिया।',
    },
    reducedWrongDigit: {
      en: 'After borrowing, reduced the digit one column too far to the left.',
      hi: 'उधार लेकर एक स्थान अधिक बाईं ओर का अंक कम कर दिया।',
    },
  },
  ask: ({ saved, spent }) => {
    const left = saved - spent;
    const borrows = borrowsFrom(saved, spent);
    const [borrow = 0] = borrows;
    const plainPlace = REGROUPING_PLACES.find((place) => !borrows.includes(place));
    const rest = spent % 1000;
    return {
      stem: {
        en: `A family saved ₹${numeral(saved)} for a journey and spent ₹${numeral(spent)}. How much is left?`,
        hi: `एक परिवार ने यात्रा के लिए ₹${numeral(saved)} जमा किए और ₹${numeral(spent)} खर्च किए। कितने रुपये बचे?`,
      },
      key: left,
      wrong: {
        smallerFromLarger: subtractSmallerFromLarger(saved, spent),
        didNotReduce: borrowWithoutReducing(saved, spent),
        added: saved + spent,
        reducedTwice: left - borrow,
        needlessBorrow: plainPlace ? left - plainPlace : null,
        reducedWrongDigit: left + borrow - borrow * 10,
      },
      steps: [
        {
          en: `Subtract ${numeral(spent)} in two parts: ${numeral(spent - rest)} and ${rest}.`,
          hi: `${numeral(spent)} को दो भागों में घटाइए: ${numeral(spent - rest)} और ${rest}।`,
        },
        `${numeral(saved)} − ${numeral(spent - rest)} = ${numeral(left + rest)}`,
        `${numeral(left + rest)} − ${rest} = ${numeral(left)}`,
      ],
    };
  },
  show: (amount) => `₹${numeral(amount)}`,
  isRight: (option, { saved, spent }) => option + spent === saved,
  flashcard: {
    front: { en: 'How can you check a subtraction?', hi: 'घटाव की जाँच कैसे करते हैं?' },
    back: {
      en: 'Add the answer to the number taken away. You should get the first number.',
      hi: 'उत्तर में घटाई गई संख्या जोड़िए। पहली संख्या मिलनी चाहिए।',
    },
  },
});
