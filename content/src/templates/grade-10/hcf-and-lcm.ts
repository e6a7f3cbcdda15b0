import { template } from '../../generator/template';
import { range } from '../../generator/values';
import { gcd, lcm, primeFactors, sum, wholeNumbers } from '../../maths/numbers';
import { tex } from '../../maths/tex';

function product(numbers: Iterable<number>): number {
  return [...numbers].reduce((result, number) => result * number, 1);
}

/** The TeX for a number as a product of powers of primes. */
function primePowers(number: number): string {
  const factors = primeFactors(number);
  const powers = [...new Set(factors)].map((prime) => {
    const { length } = factors.filter((factor) => factor === prime);
    return length === 1 ? String(prime) : `${prime}^{${length}}`;
  });
  return powers.join(String.raw` \times `);
}

function factorised(number: number): string {
  return primeFactors(number).length === 1
    ? tex`${number}`
    : tex`${number} = ${primePowers(number)}`;
}

function firstCommonMultiple(step: number, others: number[]): number {
  let multiple = step;
  while (others.some((other) => multiple % other !== 0)) multiple += step;
  return multiple;
}

const HCF_RULE = {
  en: 'For the HCF, take the smallest power of each common prime.',
  hi: 'HCF के लिए हर उभयनिष्ठ अभाज्य गुणनखंड की सबसे छोटी घात लीजिए।',
};
const LCM_RULE = {
  en: 'For the LCM, take the greatest power of every prime.',
  hi: 'LCM के लिए हर अभाज्य गुणनखंड की सबसे बड़ी घात लीजिए।',
};

export const hcfOrLcmFromPrimePowers = template({
  id: 'hcf-or-lcm-from-prime-powers',
  topicId: 'maths-10-prime-factorisation',
  values: { common: range(4, 36), m: range(2, 20), n: range(3, 25), asked: ['HCF', 'LCM'] },
  when: ({ common, m, n }) =>
    m < n && gcd(m, n) === 1 && common * m >= 20 && primeFactors(common).length > 1,
  difficulty: ({ common, n }) => {
    if (common * n <= 120) return 'easy';
    return common * n <= 500 ? 'medium' : 'hard';
  },
  mistakes: {
    mixedUp: { en: 'Mixed up the HCF and the LCM.', hi: 'HCF और LCM को आपस में बदल दिया।' },
    multiplied: {
      en: 'Multiplied all the prime factors of both numbers.',
      hi: 'दोनों संख्याओं के सभी अभाज्य गुणनखंडों को गुणा कर दिया।',
    },
    ignoredPowers: {
      en: 'Chose the right primes but ignored their powers.',
      hi: 'सही अभाज्य संख्याएँ चुनीं, पर उनकी घातें छोड़ दीं।',
    },
    addedFactors: {
      en: 'Added the chosen prime factors instead of multiplying them.',
      hi: 'चुने गए अभाज्य गुणनखंडों को गुणा करने के बजाय जोड़ दिया।',
    },
    missedFactor: { en: 'Left out one prime factor.', hi: 'एक अभाज्य गुणनखंड छोड़ दिया।' },
    extraFactor: {
      en: 'Counted one prime factor once too often.',
      hi: 'एक अभाज्य गुणनखंड एक बार अधिक ले लिया।',
    },
  },
  ask: ({ common, m, n, asked }) => {
    const [a, b, multiple] = [common * m, common * n, common * m * n];
    const isHcf = asked === 'HCF';
    const key = isHcf ? common : multiple;
    const primes = primeFactors(key);
    return {
      stem: {
        en: `Use prime factorisation to find the ${asked} of ${a} and ${b}.`,
        hi: `अभाज्य गुणनखंडन से ${a} और ${b} का ${asked} ज्ञात कीजिए।`,
      },
      key,
      wrong: {
        mixedUp: isHcf ? multiple : common,
        multiplied: a * b,
        ignoredPowers: product(new Set(primes)),
        addedFactors: sum(primes),
        missedFactor: key / Math.min(...primes),
        extraFactor: key * Math.min(...primes),
      },
      steps: [
        `${factorised(a)}, ${factorised(b)}`,
        isHcf ? HCF_RULE : LCM_RULE,
        `${asked} = ${factorised(key)}`,
      ],
    };
  },
  // Tries every divisor, or every multiple, in turn.
  isRight: (option, { common, m, n, asked }) => {
    const [a, b] = [common * m, common * n];
    if (asked === 'LCM') return option === firstCommonMultiple(b, [a]);
    return (
      option ===
      wholeNumbers(1, a)
        .filter((each) => a % each === 0 && b % each === 0)
        .at(-1)
    );
  },
  flashcard: {
    front: {
      en: 'How do prime factors give the HCF and the LCM?',
      hi: 'अभाज्य गुणनखंडों से HCF और LCM कैसे मिलते हैं?',
    },
    back: { en: `${HCF_RULE.en} ${LCM_RULE.en}`, hi: `${HCF_RULE.hi} ${LCM_RULE.hi}` },
  },
});

export const threeBellsTogether = template({
  id: 'three-bells-ring-together',
  topicId: 'maths-10-prime-factorisation',
  values: { a: range(4, 20), b: range(6, 30), c: range(8, 45) },
  when: ({ a, b, c }) => {
    const together = lcm(lcm(a, b), c);
    return a < b && b < c && together > c && together <= 360;
  },
  difficulty: ({ c }) => (c <= 20 ? 'medium' : 'hard'),
  mistakes: {
    foundHcf: { en: 'Found the HCF instead of the LCM.', hi: 'LCM के बजाय HCF निकाला।' },
    multiplied: { en: 'Multiplied the three intervals.', hi: 'तीनों अंतरालों को गुणा कर दिया।' },
    added: { en: 'Added the three intervals.', hi: 'तीनों अंतराल जोड़ दिए।' },
    twoBells: { en: 'Used only the first two bells.', hi: 'केवल पहली दो घंटियों को लिया।' },
    laterTime: {
      en: 'Found a common multiple, but not the least.',
      hi: 'सार्व गुणज निकाला, पर सबसे छोटा नहीं।',
    },
    dividedByHcf: {
      en: 'Divided the product by the HCF, which works only for two numbers.',
      hi: 'गुणनफल को HCF से भाग दिया, जो केवल दो संख्याओं के लिए सही है।',
    },
  },
  ask: ({ a, b, c }) => {
    const [key, hcf] = [lcm(lcm(a, b), c), gcd(gcd(a, b), c)];
    return {
      stem: {
        en: `Three bells ring every ${a}, ${b} and ${c} minutes. They have just rung together. After how many minutes will they next all ring together?`,
        hi: `तीन घंटियाँ क्रमशः हर ${a}, ${b} और ${c} मिनट पर बजती हैं। वे अभी एक साथ बजी हैं। अगली बार तीनों कितने मिनट बाद एक साथ बजेंगी?`,
      },
      key,
      wrong: {
        foundHcf: hcf,
        multiplied: a * b * c,
        added: a + b + c,
        twoBells: lcm(a, b),
        laterTime: 2 * key,
        dividedByHcf: (a * b * c) / hcf,
      },
      steps: [
        {
          en: 'The time must be the least common multiple of the intervals.',
          hi: 'यह समय तीनों अंतरालों का लघुतम समापवर्त्य होगा।',
        },
        [a, b, c].map(factorised).join('; '),
        LCM_RULE,
        `LCM = ${tex`${primePowers(key)} = ${key}`}`,
      ],
    };
  },
  isRight: (minutes, { a, b, c }) => minutes === firstCommonMultiple(c, [a, b]),
  flashcard: {
    front: {
      en: 'When do repeating events that start together next coincide?',
      hi: 'एक साथ शुरू होकर दोहराने वाली घटनाएँ फिर कब साथ होती हैं?',
    },
    back: { en: 'After the LCM of their intervals.', hi: 'उनके अंतरालों के LCM के बराबर समय के बाद।' },
  },
});
