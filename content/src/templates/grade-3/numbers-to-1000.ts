import { allDifferent } from '@clicker/core/rows/fields';
import { template } from '../../generator/template';
import { range } from '../../generator/values';
import { digitsOf, sum } from '../../maths/numbers';
import { counted } from '../../maths/counted';

export const joinHundredsTensAndOnes = template({
  id: 'join-hundreds-tens-and-ones',
  topicId: 'maths-3-place-value',
  values: { hundreds: range(1, 9), tens: range(0, 9), ones: range(0, 19) },
  when: ({ hundreds, tens, ones }) => tens + ones > 0 && hundreds * 100 + tens * 10 + ones < 1000,
  difficulty: ({ tens, ones }) => {
    if (ones > 9) return 'hard';
    return tens === 0 || ones === 0 ? 'medium' : 'easy';
  },
  mistakes: {
    didNotRegroup: {
      en: 'Wrote the numbers side by side without changing 10 ones into a ten.',
      hi: '10 इकाइयों की दहाई बनाए बिना संख्याएँ साथ-साथ लिख दीं।',
    },
    lostTheNewTen: {
      en: 'Left out the ten made from 10 ones.',
      hi: '10 इकाइयों से बनी दहाई छोड़ दी।',
    },
    swappedTensAndOnes: {
      en: 'Mixed up the tens and the ones.',
      hi: 'दहाई और इकाई को आपस में बदल दिया।',
    },
    swappedHundredsAndTens: {
      en: 'Mixed up the hundreds and the tens.',
      hi: 'सैकड़े और दहाई को आपस में बदल दिया।',
    },
    addedCounts: {
      en: 'Added the three numbers as if all were ones.',
      hi: 'तीनों संख्याओं को इकाइयाँ मानकर जोड़ दिया।',
    },
    hundredsAsTens: { en: 'Counted the hundreds as tens.', hi: 'सैकड़ों को दहाइयाँ मान लिया।' },
    extraZero: {
      en: 'Wrote an extra zero for the hundreds.',
      hi: 'सैकड़ों के लिए एक शून्य अधिक लगा दिया।',
    },
  },
  ask: ({ hundreds, tens, ones }) => {
    const number = hundreds * 100 + tens * 10 + ones;
    const en = `${counted(hundreds, 'hundred', 'hundreds')}, ${counted(tens, 'ten', 'tens')} and ${counted(ones, 'one', 'ones')}`;
    const hi = `${counted(hundreds, 'सैकड़ा', 'सैकड़े')}, ${counted(tens, 'दहाई', 'दहाइयाँ')} और ${counted(ones, 'इकाई', 'इकाइयाँ')}`;
    return {
      stem: { en: `Which number is made of ${en}?`, hi: `${hi} मिलाकर कौन-सी संख्या बनती है?` },
      key: number,
      wrong: {
        didNotRegroup: ones > 9 ? Number(`${hundreds}${tens}${ones}`) : null,
        lostTheNewTen: ones > 9 ? number - 10 : null,
        swappedTensAndOnes: hundreds * 100 + ones * 10 + tens,
        swappedHundredsAndTens: tens * 100 + hundreds * 10 + ones,
        addedCounts: hundreds + tens + ones,
        hundredsAsTens: (hundreds + tens) * 10 + ones,
        extraZero: hundreds * 1000 + tens * 10 + ones,
      },
      steps: [
        {
          en: `${en} are worth ${hundreds * 100}, ${tens * 10} and ${ones}.`,
          hi: `${hi} यानी ${hundreds * 100}, ${tens * 10} और ${ones}।`,
        },
        `${hundreds * 100} + ${tens * 10} + ${ones} = ${number}`,
      ],
    };
  },
  // Takes off the ones and then the tens, bundling what is left each time.
  isRight: (number, { hundreds, tens, ones }) => ((number - ones) / 10 - tens) / 10 === hundreds,
  flashcard: {
    front: {
      en: 'What are the places of a three-digit number, from the left?',
      hi: 'तीन अंकों की संख्या में बाईं ओर से कौन-कौन से स्थान होते हैं?',
    },
    back: { en: 'Hundreds, tens, ones', hi: 'सैकड़ा, दहाई, इकाई' },
  },
});

function orderedBy(numbers: number[], sizeOf: (number: number) => number): number[] {
  return [...numbers].sort((a, b) => sizeOf(a) - sizeOf(b) || a - b);
}

export const orderThreeDigitNumbers = template({
  id: 'order-three-digit-numbers',
  topicId: 'maths-3-comparing-numbers',
  values: { a: range(100, 999), b: range(100, 999), c: range(100, 999), d: range(100, 999) },
  when: ({ a, b, c, d }) => allDifferent([a, b, c, d]) && !(a < b && b < c && c < d),
  difficulty: ({ a, b, c, d }) => {
    const differentHundreds = new Set([a, b, c, d].map((number) => Math.floor(number / 100))).size;
    if (differentHundreds === 4) return 'easy';
    return differentHundreds === 3 ? 'medium' : 'hard';
  },
  mistakes: {
    reversed: {
      en: 'Went from the greatest to the smallest.',
      hi: 'सबसे बड़ी से सबसे छोटी की ओर लगा दिया।',
    },
    byOnes: { en: 'Compared the ones digits first.', hi: 'पहले इकाई के अंकों की तुलना की।' },
    ignoredHundreds: { en: 'Ignored the hundreds digits.', hi: 'सैकड़े के अंकों पर ध्यान नहीं दिया।' },
    byDigitSum: {
      en: 'Compared the totals of the digits, not their places.',
      hi: 'अंकों के स्थान के बजाय उनके जोड़ की तुलना की।',
    },
    leftAsGiven: {
      en: 'Left the numbers in the order given.',
      hi: 'संख्याओं को दिए गए क्रम में ही रहने दिया।',
    },
  },
  ask: ({ a, b, c, d }) => {
    const given = [a, b, c, d];
    const ordered = orderedBy(given, (number) => number);
    return {
      stem: {
        en: `Put in order from smallest to greatest: ${given.join(', ')}`,
        hi: `सबसे छोटी से सबसे बड़ी संख्या के क्रम में लगाइए: ${given.join(', ')}`,
      },
      key: ordered,
      wrong: {
        reversed: orderedBy(given, (number) => -number),
        byOnes: orderedBy(given, (number) => number % 10),
        ignoredHundreds: orderedBy(given, (number) => number % 100),
        byDigitSum: orderedBy(given, (number) => sum(digitsOf(number))),
        leftAsGiven: given,
      },
      steps: [
        {
          en: 'Compare the hundreds. If they are equal, compare the tens, then the ones.',
          hi: 'सैकड़ों की तुलना कीजिए। वे बराबर हों, तो दहाइयों की, फिर इकाइयों की।',
        },
        ordered.join(' < '),
      ],
    };
  },
  // Each number must have as many smaller numbers as stand before it.
  isRight: (order, { a, b, c, d }) =>
    order.every(
      (number, position) => [a, b, c, d].filter((other) => other < number).length === position,
    ),
  flashcard: {
    front: {
      en: 'Which digits do you compare first in three-digit numbers?',
      hi: 'तीन अंकों की संख्याओं में सबसे पहले किन अंकों की तुलना करते हैं?',
    },
    back: { en: 'The hundreds digits', hi: 'सैकड़े के अंकों की' },
  },
});

export const continueAThreeDigitPattern = template({
  id: 'continue-a-three-digit-pattern',
  topicId: 'maths-3-number-patterns',
  values: {
    first: range(100, 999),
    jump: [2, 5, 10, 20, 25, 50, 100, -2, -5, -10, -20, -50, -100],
  },
  when: ({ first, jump }) =>
    first + 4 * jump >= 100 && first + 4 * jump <= 1000 && (jump !== 25 || first % 5 === 0),
  difficulty: ({ jump }) => {
    if (jump === 10 || jump === 100) return 'easy';
    return jump > 0 || jump === -10 || jump === -100 ? 'medium' : 'hard';
  },
  mistakes: {
    countedByOne: {
      en: 'Moved by 1 instead of by the jump.',
      hi: 'पूरी छलाँग के बजाय केवल 1 का अंतर लिया।',
    },
    wrongWay: { en: 'Jumped the wrong way.', hi: 'उलटी दिशा में छलाँग लगाई।' },
    jumpedTwice: { en: 'Made two jumps instead of one.', hi: 'एक के बजाय दो छलाँगें लगा दीं।' },
    wrongPlace: {
      en: 'Made the jump in the wrong place of the number.',
      hi: 'संख्या के गलत स्थान के अंक में बदलाव किया।',
    },
    overshot: { en: 'Made the jump 1 too long.', hi: 'छलाँग 1 अधिक की लगा दी।' },
  },
  ask: ({ first, jump }) => {
    const last = first + 3 * jump;
    const shown = [first, first + jump, first + 2 * jump, last].join(', ');
    const size = Math.abs(jump);
    const way =
      jump > 0 ? { sign: '+', en: 'more', hi: 'अधिक' } : { sign: '−', en: 'less', hi: 'कम' };
    return {
      stem: {
        en: `Which number comes next? ${shown}, …`,
        hi: `अगली संख्या कौन-सी होगी? ${shown}, …`,
      },
      key: last + jump,
      wrong: {
        countedByOne: last + Math.sign(jump),
        wrongWay: last - jump,
        jumpedTwice: last + 2 * jump,
        wrongPlace: last + (jump % 10 === 0 ? jump / 10 : jump * 10),
        overshot: last + jump + Math.sign(jump),
      },
      steps: [
        {
          en: `Each number is ${size} ${way.en} than the one before.`,
          hi: `हर संख्या पिछली संख्या से ${size} ${way.hi} है।`,
        },
        `${last} ${way.sign} ${size} = ${last + jump}`,
      ],
    };
  },
  isRight: (next, { first, jump }) => (next - first) / jump === 4,
  flashcard: {
    front: {
      en: 'How do you continue a skip-counting pattern?',
      hi: 'छलाँग वाली गिनती का पैटर्न आगे कैसे बढ़ाते हैं?',
    },
    back: {
      en: 'Find the jump between neighbours, and make the same jump again.',
      hi: 'पास-पास की संख्याओं का अंतर देखिए और उतनी ही छलाँग फिर लगाइए।',
    },
  },
});
