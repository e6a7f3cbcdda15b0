import { template } from '../../generator/template';
import { range } from '../../generator/values';
import { gcd, primeFactors, wholeNumbers } from '../../maths/numbers';

const SMALL_PRIMES = [2, 3, 5, 7, 11, 13, 17, 19];

function productOf(factors: number[]): number {
  return factors.reduce((product, factor) => product * factor, 1);
}

export const choosePrimeFactorisation = template({
  id: 'choose-prime-factorisation',
  topicId: 'maths-6-prime-factorisation',
  values: { number: range(12, 1000) },
  when: ({ number }) => {
    const factors = primeFactors(number);
    return factors.length >= 3 && factors.length <= 6 && Math.max(...factors) <= 17;
  },
  difficulty: ({ number }) => {
    if (number <= 100) return 'easy';
    return number <= 400 ? 'medium' : 'hard';
  },
  mistakes: {
    droppedRepeats: {
      en: 'Wrote a repeated prime only once.',
      hi: 'बार-बार आने वाली अभाज्य संख्या एक ही बार लिखी।',
    },
    droppedLast: {
      en: 'Left out the prime that remains after the last division.',
      hi: 'आखिरी भाग के बाद बची अभाज्य संख्या छोड़ दी।',
    },
    extraFactor: {
      en: 'Wrote the smallest prime once too often.',
      hi: 'सबसे छोटी अभाज्य संख्या एक बार अधिक लिख दी।',
    },
    wrongLastQuotient: {
      en: 'Got too large a quotient in the last division.',
      hi: 'आखिरी भाग में भागफल अधिक निकाला।',
    },
    wrongFirstPrime: {
      en: 'Wrote down a different prime from the one first divided by.',
      hi: 'पहले जिस अभाज्य संख्या से भाग दिया, उसकी जगह दूसरी लिख दी।',
    },
  },
  ask: ({ number }) => {
    const factors = primeFactors(number);
    const [smallest, largest] = [Math.min(...factors), Math.max(...factors)];
    const different = [...new Set(factors)];
    const nextPrime = SMALL_PRIMES.find((prime) => prime > largest) ?? largest;
    const quotients = factors.map((_factor, index) => productOf(factors.slice(index))).join(' → ');
    return {
      stem: {
        en: `What is the prime factorisation of ${number}?`,
        hi: `${number} का अभाज्य गुणनखंडन क्या है?`,
      },
      key: factors,
      wrong: {
        droppedRepeats: different.length > 1 ? different : null,
        droppedLast: factors.slice(0, -1),
        extraFactor: [smallest, ...factors],
        wrongLastQuotient: [...factors.slice(0, -1), nextPrime],
        wrongFirstPrime: [smallest === 2 ? 3 : 2, ...factors.slice(1)].sort((a, b) => a - b),
      },
      steps: [
        {
          en: `Keep dividing by the smallest prime that goes exactly: ${quotients}.`,
          hi: `पूरा भाग देने वाली सबसे छोटी अभाज्य संख्या से भाग देते जाइए: ${quotients}।`,
        },
        `${number} = ${factors.join(' × ')}`,
      ],
    };
  },
  show: (factors) => factors.join(' × '),
  isRight: (factors, { number }) =>
    productOf(factors) === number && factors.every((factor) => SMALL_PRIMES.includes(factor)),
  flashcard: {
    front: { en: 'What is a prime number?', hi: 'अभाज्य संख्या क्या होती है?' },
    back: {
      en: 'A number with exactly two factors: 1 and itself.',
      hi: 'जिसके ठीक दो गुणनखंड हों: 1 और वह स्वयं।',
    },
  },
});

export const longestJumpToBothTreasures = template({
  id: 'longest-jump-to-both-treasures',
  topicId: 'maths-6-common-factors',
  values: { near: range(8, 90), far: range(12, 120) },
  when: ({ near, far }) => near < far && gcd(near, far) >= 4,
  difficulty: ({ far }) => (far <= 72 ? 'medium' : 'hard'),
  mistakes: {
    commonMultiple: {
      en: 'Found a common multiple instead of a common factor.',
      hi: 'सार्व गुणनखंड के बजाय सार्व गुणज निकाला।',
    },
    smallerNumber: {
      en: 'Took the smaller number, which does not divide the larger.',
      hi: 'छोटी संख्या ले ली, जो बड़ी को विभाजित नहीं करती।',
    },
    difference: { en: 'Took the difference of the two numbers.', hi: 'दोनों संख्याओं का अंतर ले लिया।' },
    coPrime: {
      en: 'Took the numbers to have no common factor but 1.',
      hi: 'मान लिया कि 1 के सिवा कोई सार्व गुणनखंड नहीं है।',
    },
    firstPrime: {
      en: 'Stopped at the first common prime factor.',
      hi: 'पहले सार्व अभाज्य गुणनखंड पर ही रुक गए।',
    },
    notGreatest: {
      en: 'Took a common factor that is not the greatest.',
      hi: 'ऐसा सार्व गुणनखंड लिया जो सबसे बड़ा नहीं है।',
    },
  },
  ask: ({ near, far }) => {
    const jump = gcd(near, far);
    const prime = Math.min(...primeFactors(jump));
    const common = wholeNumbers(1, jump)
      .filter((factor) => jump % factor === 0)
      .join(', ');
    return {
      stem: {
        en: `Treasures lie on ${near} and ${far}. You start at 0 and make equal jumps. What is the longest jump that lands on both?`,
        hi: `खज़ाने ${near} और ${far} पर रखे हैं। आप 0 से बराबर छलाँगें लगाते हैं। दोनों पर पहुँचाने वाली सबसे लंबी छलाँग कितनी है?`,
      },
      key: jump,
      wrong: {
        commonMultiple: (near * far) / jump,
        smallerNumber: near,
        difference: far - near,
        coPrime: 1,
        firstPrime: prime,
        notGreatest: jump / prime,
      },
      steps: [
        {
          en: `The jump must be a common factor of ${near} and ${far}: ${common}.`,
          hi: `छलाँग ${near} और ${far} का सार्व गुणनखंड होनी चाहिए: ${common}।`,
        },
        { en: `The greatest of these is ${jump}.`, hi: `इनमें सबसे बड़ा ${jump} है।` },
      ],
    };
  },
  // Tries every jump.
  isRight: (option, { near, far }) =>
    option ===
    Math.max(...wholeNumbers(1, near).filter((jump) => near % jump === 0 && far % jump === 0)),
  flashcard: {
    front: {
      en: 'What is a common factor of two numbers?',
      hi: 'दो संख्याओं का सार्व गुणनखंड क्या होता है?',
    },
    back: {
      en: 'A number that divides both exactly.',
      hi: 'वह संख्या जो दोनों को पूरा-पूरा विभाजित करे।',
    },
  },
});
