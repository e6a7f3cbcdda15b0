import { template } from '../../generator/template';
import { range } from '../../generator/values';
import { digitAt, digitsOf, sum } from '../../maths/numbers';

function partsOf(number: number): number[] {
  return [1000, 100, 10, 1]
    .map((place) => digitAt(number, place) * place)
    .filter((part) => part > 0);
}

function numberOf(digits: number[]): number {
  return Number(digits.join(''));
}

export const joinAFourDigitExpandedForm = template({
  id: 'join-a-four-digit-expanded-form',
  topicId: 'maths-4-place-value',
  values: { number: range(1001, 9999) },
  when: ({ number }) => number % 1000 > 0,
  difficulty: ({ number }) => (digitsOf(number).includes(0) ? 'medium' : 'easy'),
  mistakes: {
    droppedZeros: { en: 'Wrote no 0 for an empty place.', hi: 'खाली स्थान पर 0 नहीं लिखा।' },
    thousandsInFull: {
      en: 'Wrote the thousands in full, and the rest after them.',
      hi: 'हज़ार वाली संख्या पूरी लिखकर उसके आगे बाकी संख्या लिख दी।',
    },
    extraZero: {
      en: 'Put an extra 0 after the thousands digit.',
      hi: 'हज़ार के अंक के बाद एक 0 अधिक लगा दिया।',
    },
    swappedMiddle: {
      en: 'Mixed up the hundreds and the tens.',
      hi: 'सैकड़े और दहाई को आपस में बदल दिया।',
    },
    swappedLast: { en: 'Mixed up the tens and the ones.', hi: 'दहाई और इकाई को आपस में बदल दिया।' },
    thousandsAsHundreds: { en: 'Counted the thousands as hundreds.', hi: 'हज़ारों को सैकड़े मान लिया।' },
    addedDigits: {
      en: 'Added the digits, ignoring their places.',
      hi: 'स्थानों पर ध्यान दिए बिना अंक जोड़ दिए।',
    },
    hundredsAsThousands: { en: 'Counted the hundreds as thousands.', hi: 'सैकड़ों को हज़ार मान लिया।' },
  },
  ask: ({ number }) => {
    const digits = digitsOf(number);
    const [thousands = 0, hundreds = 0, tens = 0, ones = 0] = digits;
    const expanded = partsOf(number).join(' + ');
    return {
      stem: { en: `Which number is ${expanded}?`, hi: `${expanded} से कौन-सी संख्या बनती है?` },
      key: number,
      wrong: {
        droppedZeros: numberOf(digits.filter((digit) => digit > 0)),
        thousandsInFull: hundreds === 0 ? numberOf([thousands * 1000, number % 1000]) : null,
        extraZero: numberOf([thousands, 0, hundreds, tens, ones]),
        swappedMiddle: numberOf([thousands, tens, hundreds, ones]),
        swappedLast: numberOf([thousands, hundreds, ones, tens]),
        thousandsAsHundreds: number - thousands * 900,
        addedDigits: sum(digits),
        hundredsAsThousands: number + hundreds * 900,
      },
      steps: [
        {
          en: `Thousands: ${thousands}, hundreds: ${hundreds}, tens: ${tens}, ones: ${ones}.`,
          hi: `हज़ार: ${thousands}, सैकड़ा: ${hundreds}, दहाई: ${tens}, इकाई: ${ones}।`,
        },
        {
          en: `Write each digit in its place: ${number}.`,
          hi: `हर अंक को उसके स्थान पर लिखिए: ${number}।`,
        },
      ],
    };
  },
  // Adds up the parts that the stem shows.
  isRight: (option, { number }) => option === sum(partsOf(number)),
  flashcard: {
    front: {
      en: 'What do you write in a place that has nothing in it?',
      hi: 'संख्या में जो स्थान खाली हो, वहाँ क्या लिखते हैं?',
    },
    back: { en: 'Write 0, as in 3000 + 40 + 2 = 3042.', hi: '0 लिखते हैं, जैसे 3000 + 40 + 2 = 3042।' },
  },
});

function arrangementsOf(digits: number[]): number[][] {
  if (digits.length === 0) return [[]];
  return digits.flatMap((first) =>
    arrangementsOf(digits.filter((digit) => digit !== first)).map((rest) => [first, ...rest]),
  );
}

export const arrangeFourDigitCards = template({
  id: 'arrange-four-digit-cards',
  topicId: 'maths-4-comparing-numbers',
  values: {
    a: range(0, 6),
    b: range(1, 7),
    c: range(2, 8),
    d: range(3, 9),
    greatest: [true, false],
  },
  when: ({ a, b, c, d }) => a < b && b < c && c < d,
  difficulty: ({ a, greatest }) => (a === 0 && !greatest ? 'hard' : 'medium'),
  mistakes: {
    opposite: {
      en: 'Mixed up the greatest and the smallest.',
      hi: 'सबसे बड़ी और सबसे छोटी संख्या में उलझ गए।',
    },
    zeroFirst: {
      en: 'Put 0 first, which leaves only three digits.',
      hi: '0 को सबसे पहले रखा, जिससे संख्या तीन अंकों की रह गई।',
    },
    swappedLast: {
      en: 'Put the last two digits the wrong way round.',
      hi: 'अंतिम दो अंक उलटे क्रम में रखे।',
    },
    repeatedFirst: {
      en: 'Used the first digit in every place.',
      hi: 'पहला अंक ही हर स्थान पर लिख दिया।',
    },
    repeatedSecond: { en: 'Used one digit twice.', hi: 'एक अंक दो बार ले लिया।' },
    leftAsGiven: {
      en: 'Left the digits in the order given.',
      hi: 'अंकों को दिए गए क्रम में ही रहने दिया।',
    },
  },
  ask: ({ a, b, c, d, greatest }) => {
    const given = [c, a, d, b];
    const falling = [d, c, b, a];
    const climbing = a === 0 ? [b, a, c, d] : [a, b, c, d];
    const digits = greatest ? falling : climbing;
    const [first = 0, second = 0, third = 0, fourth = 0] = digits;
    const size = greatest ? { en: 'greatest', hi: 'बड़ी' } : { en: 'smallest', hi: 'छोटी' };
    const order = greatest ? { en: 'decreasing', hi: 'घटते' } : { en: 'increasing', hi: 'बढ़ते' };
    const zeroRule = {
      en: 'A 4-digit number cannot begin with 0.',
      hi: '4 अंकों की संख्या 0 से शुरू नहीं हो सकती।',
    };
    return {
      stem: {
        en: `Use each of ${given.join(', ')} once. What is the ${size.en} 4-digit number you can make?`,
        hi: `${given.join(', ')} में से हर अंक एक बार लेकर 4 अंकों की सबसे ${size.hi} संख्या कौन-सी बनेगी?`,
      },
      key: numberOf(digits),
      wrong: {
        opposite: numberOf(greatest ? climbing : falling),
        zeroFirst: second === 0 ? numberOf([b, c, d]) : null,
        swappedLast: numberOf([first, second, fourth, third]),
        repeatedFirst: first * 1111,
        repeatedSecond: numberOf([first, second, second, third]),
        leftAsGiven: numberOf(given),
      },
      steps: [
        ...(second === 0 ? [zeroRule] : []),
        {
          en: `For the ${size.en} number, put ${first} in the thousands place.`,
          hi: `सबसे ${size.hi} संख्या के लिए हज़ार के स्थान पर ${first} रखिए।`,
        },
        {
          en: `Write the rest in ${order.en} order: ${numberOf(digits)}.`,
          hi: `बाकी अंक ${order.hi} क्रम में लिखिए: ${numberOf(digits)}।`,
        },
      ],
    };
  },
  // Tries all 24 arrangements.
  isRight: (option, { a, b, c, d, greatest }) => {
    const numbers = arrangementsOf([a, b, c, d])
      .map(numberOf)
      .filter((number) => number >= 1000);
    return option === (greatest ? Math.max(...numbers) : Math.min(...numbers));
  },
  flashcard: {
    front: {
      en: 'Which place matters most when you compare 4-digit numbers?',
      hi: '4 अंकों की संख्याओं की तुलना में सबसे पहले कौन-सा स्थान देखते हैं?',
    },
    back: { en: 'The thousands place', hi: 'हज़ार का स्थान' },
  },
});
