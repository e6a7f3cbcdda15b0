import { template } from '../../generator/template';
import { range } from '../../generator/values';
import { gcd, lcm, numeral, primeFactors, wholeNumbers } from '../../maths/numbers';

function factorised(number: number): string {
  const factors = primeFactors(number);
  return factors.length > 1 ? `${number} = ${factors.join(' × ')}` : String(number);
}

export const longestEqualPieces = template({
  id: 'longest-equal-pieces',
  topicId: 'maths-7-highest-common-factor',
  values: { common: range(4, 36), m: range(2, 14), n: range(3, 15) },
  when: ({ m, n }) => m < n && gcd(m, n) === 1,
  difficulty: ({ common, n }) => (common * n <= 100 ? 'easy' : 'medium'),
  mistakes: {
    gaveLcm: { en: 'Found the LCM instead of the HCF.', hi: 'म.स. के बजाय ल.स. निकाल दिया।' },
    missedAFactor: {
      en: 'Missed one of the common prime factors.',
      hi: 'एक सार्व अभाज्य गुणनखंड छोड़ दिया।',
    },
    firstCommonPrime: {
      en: 'Stopped at the smallest common prime factor.',
      hi: 'सबसे छोटे सार्व अभाज्य गुणनखंड पर ही रुक गए।',
    },
    gaveShorter: {
      en: 'Took the shorter length, which does not divide the longer.',
      hi: 'छोटी लंबाई ले ली, जो बड़ी को विभाजित नहीं करती।',
    },
    gaveDifference: { en: 'Found the difference of the lengths.', hi: 'लंबाइयों का अंतर निकाल दिया।' },
    countedPieces: {
      en: 'Gave the number of pieces, not their length.',
      hi: 'लंबाई के बजाय टुकड़ों की संख्या बता दी।',
    },
    tookAsCoprime: { en: 'Saw no common factor but 1.', hi: '1 के अलावा कोई सार्व गुणनखंड नहीं देखा।' },
  },
  ask: ({ common, m, n }) => {
    const [short, long] = [common * m, common * n];
    const [smallestPrime = 1] = primeFactors(common);
    return {
      stem: {
        en: `Ribbons of ${short} cm and ${long} cm are cut into pieces all of one length, with nothing left over. What is the longest a piece can be?`,
        hi: `${short} cm और ${long} cm के रिबन एक ही लंबाई के टुकड़ों में ऐसे काटने हैं कि कुछ न बचे। टुकड़े की अधिकतम लंबाई क्या होगी?`,
      },
      key: common,
      wrong: {
        gaveLcm: common * m * n,
        missedAFactor: common / smallestPrime,
        firstCommonPrime: smallestPrime,
        gaveShorter: short,
        gaveDifference: long - short,
        countedPieces: m + n,
        tookAsCoprime: 1,
      },
      steps: [
        {
          en: `The length is the HCF of ${short} and ${long}.`,
          hi: `यह लंबाई ${short} और ${long} का म.स. है।`,
        },
        `${factorised(short)}; ${factorised(long)}`,
        {
          en: `The part they share is ${factorised(common)}.`,
          hi: `दोनों में सार्व भाग ${factorised(common)} है।`,
        },
      ],
    };
  },
  show: (length) => `${length} cm`,
  // Tries every length.
  isRight: (length, { common, m, n }) => {
    const fits = (piece: number): boolean =>
      (common * m) % piece === 0 && (common * n) % piece === 0;
    return (
      length ===
      wholeNumbers(1, common * m)
        .filter(fits)
        .at(-1)
    );
  },
  flashcard: {
    front: { en: 'How do prime factors give the HCF?', hi: 'अभाज्य गुणनखंडों से म.स. कैसे मिलता है?' },
    back: {
      en: 'Multiply the common primes, each taken the fewest times it occurs in a number.',
      hi: 'हर सार्व अभाज्य को उतनी बार लेकर गुणा कीजिए, जितनी बार वह किसी संख्या में सबसे कम आता है।',
    },
  },
});

export const threeLightsFlashTogether = template({
  id: 'three-lights-flash-together',
  topicId: 'maths-7-lowest-common-multiple',
  values: { a: range(2, 20), b: range(3, 30), c: range(4, 45) },
  when: ({ a, b, c }) => {
    const multiple = lcm(lcm(a, b), c);
    return a < b && b < c && multiple > c && multiple <= 600 && multiple < a * b * c;
  },
  difficulty: ({ a, b, c }) => (lcm(lcm(a, b), c) <= 120 ? 'medium' : 'hard'),
  mistakes: {
    multiplied: {
      en: 'Multiplied the numbers, counting shared factors again.',
      hi: 'संख्याओं का गुणा कर दिया, जिससे सार्व गुणनखंड दोबारा गिने गए।',
    },
    gaveHcf: { en: 'Found the HCF instead of the LCM.', hi: 'ल.स. के बजाय म.स. निकाल दिया।' },
    added: { en: 'Added the three times.', hi: 'तीनों समय जोड़ दिए।' },
    leftOutThird: {
      en: 'Found the LCM of the first two numbers only.',
      hi: 'केवल पहली दो संख्याओं का ल.स. निकाला।',
    },
    extraTwo: {
      en: 'Put an extra factor 2 into the LCM.',
      hi: 'ल.स. में एक अतिरिक्त गुणनखंड 2 ले लिया।',
    },
    extraThree: {
      en: 'Put an extra factor 3 into the LCM.',
      hi: 'ल.स. में एक अतिरिक्त गुणनखंड 3 ले लिया।',
    },
  },
  ask: ({ a, b, c }) => {
    const key = lcm(lcm(a, b), c);
    const factors = [a, b, c].map(factorised).join('; ');
    return {
      stem: {
        en: `Three lights flash every ${a}, ${b} and ${c} seconds. They have just flashed together. After how many seconds will they next flash together?`,
        hi: `तीन बत्तियाँ हर ${a}, ${b} और ${c} सेकंड पर चमकती हैं। वे अभी एक साथ चमकी हैं। अगली बार कितने सेकंड बाद एक साथ चमकेंगी?`,
      },
      key,
      wrong: {
        multiplied: a * b * c,
        gaveHcf: gcd(gcd(a, b), c),
        added: a + b + c,
        leftOutThird: lcm(a, b),
        extraTwo: key % 2 === 0 ? key * 2 : null,
        extraThree: key % 3 === 0 ? key * 3 : null,
      },
      steps: [
        {
          en: `The time is the LCM. Write the prime factors: ${factors}.`,
          hi: `यह समय ल.स. है। अभाज्य गुणनखंड लिखिए: ${factors}।`,
        },
        {
          en: 'Take each prime the most times it occurs in one number.',
          hi: 'हर अभाज्य को उतनी बार लीजिए, जितनी बार वह किसी एक संख्या में सबसे अधिक आता है।',
        },
        `${primeFactors(key).join(' × ')} = ${numeral(key)}`,
      ],
    };
  },
  // Follows the slowest light, flash by flash.
  isRight: (seconds, { a, b, c }) =>
    seconds ===
    wholeNumbers(1, a * b)
      .map((flash) => flash * c)
      .find((time) => time % a === 0 && time % b === 0),
  flashcard: {
    front: { en: 'What is the LCM of some numbers?', hi: 'संख्याओं का ल.स. क्या होता है?' },
    back: {
      en: 'The smallest counting number that is a multiple of each.',
      hi: 'वह सबसे छोटी प्राकृत संख्या, जो उन सबका गुणज हो।',
    },
  },
});
