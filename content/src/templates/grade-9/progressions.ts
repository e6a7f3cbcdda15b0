import { template } from '../../generator/template';
import { range } from '../../generator/values';
import { digitAt, numeral, wholeNumbers } from '../../maths/numbers';
import { openingTerms, termsByAdding } from '../../maths/progressions';
import { bracketed, tex } from '../../maths/tex';

function ordinal(number: number): string {
  const ending = digitAt(number, 10) === 1 ? 'th' : ['th', 'st', 'nd', 'rd'][number % 10];
  return `${number}${ending ?? 'th'}`;
}

export const termOfArithmeticProgression = template({
  id: 'term-of-arithmetic-progression',
  topicId: 'maths-9-arithmetic-progressions',
  values: { first: range(-20, 50), difference: range(-9, 12), n: range(8, 50) },
  when: ({ first, difference }) => first !== 0 && Math.abs(difference) > 1,
  difficulty: ({ first, difference, n }) => {
    if (first > 0 && difference > 0) return n <= 25 ? 'easy' : 'medium';
    return n <= 25 ? 'medium' : 'hard';
  },
  numbers: 'integer',
  mistakes: {
    usedN: {
      en: 'Added the difference n times instead of n − 1 times.',
      hi: 'सार्व अंतर को n − 1 के बजाय n बार जोड़ा।',
    },
    oneShort: { en: 'Stopped one term early.', hi: 'एक पद पहले ही रुक गए।' },
    forgotFirst: { en: 'Did not add the first term.', hi: 'प्रथम पद नहीं जोड़ा।' },
    signOfDifference: {
      en: 'Gave the common difference the wrong sign.',
      hi: 'सार्व अंतर का चिह्न गलत लिया।',
    },
    swapped: {
      en: 'Swapped the first term and the common difference.',
      hi: 'प्रथम पद और सार्व अंतर को आपस में बदल दिया।',
    },
    addedFirst: {
      en: 'Added a and n − 1 before multiplying by d.',
      hi: 'd से गुणा करने से पहले a और n − 1 को जोड़ दिया।',
    },
  },
  ask: ({ first, difference, n }) => {
    const key = first + (n - 1) * difference;
    const opening = openingTerms(first, difference);
    return {
      stem: {
        en: `Find the ${ordinal(n)} term of the AP ${opening}`,
        hi: `समांतर श्रेढ़ी ${opening} का ${n}वाँ पद ज्ञात कीजिए।`,
      },
      key,
      wrong: {
        usedN: key + difference,
        oneShort: key - difference,
        forgotFirst: key - first,
        signOfDifference: first - (n - 1) * difference,
        swapped: difference + (n - 1) * first,
        addedFirst: (first + n - 1) * difference,
      },
      steps: [
        `a = ${numeral(first)}, d = ${numeral(first + difference)} − ${bracketed(first)} = ${numeral(difference)}, n = ${n}`,
        `a + (n − 1)d = ${numeral(first)} + ${n - 1} × ${bracketed(difference)} = ${numeral(key)}`,
      ],
    };
  },
  isRight: (term, { first, difference, n }) => term === termsByAdding(first, difference, n).at(-1),
  flashcard: {
    front: {
      en: 'What is the nth term of an AP with first term a and common difference d?',
      hi: 'प्रथम पद a और सार्व अंतर d वाली समांतर श्रेढ़ी का nवाँ पद क्या है?',
    },
    back: tex`a + (n - 1)d`,
  },
});

export const termOfGeometricProgression = template({
  id: 'term-of-geometric-progression',
  topicId: 'maths-9-geometric-progressions',
  values: { first: range(1, 15), ratio: [-3, -2, 2, 3, 4, 5], n: range(5, 10) },
  when: ({ first, ratio, n }) => Math.abs(first * ratio ** (n - 1)) <= 20_000,
  difficulty: ({ ratio }) => (ratio > 0 ? 'medium' : 'hard'),
  numbers: 'integer',
  mistakes: {
    usedN: {
      en: 'Raised the ratio to the power n instead of n − 1.',
      hi: 'सार्व अनुपात की घात n − 1 के बजाय n ली।',
    },
    oneShort: { en: 'Stopped one term early.', hi: 'एक पद पहले ही रुक गए।' },
    forgotFirst: { en: 'Did not multiply by the first term.', hi: 'प्रथम पद से गुणा नहीं किया।' },
    tookAsArithmetic: {
      en: 'Kept adding the first difference, as in an AP.',
      hi: 'समांतर श्रेढ़ी की तरह पहला अंतर ही जोड़ते गए।',
    },
    startedFromThird: {
      en: 'Used the last term shown as the first term.',
      hi: 'दिए गए अंतिम पद को प्रथम पद मान लिया।',
    },
  },
  ask: ({ first, ratio, n }) => {
    const key = first * ratio ** (n - 1);
    const opening = `${[first, first * ratio, first * ratio ** 2].map(numeral).join(', ')}, …`;
    return {
      stem: {
        en: `Find the ${ordinal(n)} term of the GP ${opening}`,
        hi: `गुणोत्तर श्रेढ़ी ${opening} का ${n === 6 ? 'छठा' : `${n}वाँ`} पद ज्ञात कीजिए।`,
      },
      key,
      wrong: {
        usedN: key * ratio,
        oneShort: key / ratio,
        forgotFirst: key / first,
        tookAsArithmetic: first + (n - 1) * (first * ratio - first),
        startedFromThird: key * ratio ** 2,
      },
      steps: [
        `a = ${first}, r = ${numeral(first * ratio)} ÷ ${first} = ${numeral(ratio)}, n = ${n}`,
        tex`ar^{n - 1} = ${first} \times (${ratio})^{${n - 1}} = ${key}`,
      ],
    };
  },
  // Divides back, term by term, to the first.
  isRight: (term, { first, ratio, n }) =>
    wholeNumbers(2, n).reduce((later) => later / ratio, term) === first,
  flashcard: {
    front: {
      en: 'What is the nth term of a GP with first term a and common ratio r?',
      hi: 'प्रथम पद a और सार्व अनुपात r वाली गुणोत्तर श्रेढ़ी का nवाँ पद क्या है?',
    },
    back: tex`ar^{n - 1}`,
  },
});
