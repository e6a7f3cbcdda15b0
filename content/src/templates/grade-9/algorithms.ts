import { template } from '../../generator/template';
import { range } from '../../generator/values';
import { gcd, primeFactors, sum, wholeNumbers } from '../../maths/numbers';
import { termsByAdding } from '../../maths/progressions';

interface Division {
  dividend: number;
  divisor: number;
  quotient: number;
  remainder: number;
}

function euclidsDivisions(dividend: number, divisor: number): Division[] {
  if (divisor === 0) return [];
  const [quotient, remainder] = [Math.floor(dividend / divisor), dividend % divisor];
  return [{ dividend, divisor, quotient, remainder }, ...euclidsDivisions(divisor, remainder)];
}

export const hcfByEuclidsAlgorithm = template({
  id: 'hcf-by-euclids-algorithm',
  topicId: 'maths-9-euclids-algorithm',
  values: { hcf: range(2, 45), m: range(3, 60), n: range(2, 45) },
  when: ({ hcf, m, n }) =>
    m > n &&
    gcd(m, n) === 1 &&
    hcf * m >= 40 &&
    hcf * m <= 2000 &&
    euclidsDivisions(m, n).length <= 6,
  difficulty: ({ m, n }) => {
    const { length } = euclidsDivisions(m, n);
    if (length === 2) return 'easy';
    return length <= 4 ? 'medium' : 'hard';
  },
  mistakes: {
    firstRemainder: { en: 'Stopped at the first remainder.', hi: 'पहले शेषफल पर ही रुक गए।' },
    lastDividend: {
      en: 'Gave the last dividend instead of the last divisor.',
      hi: 'अंतिम भाजक के बजाय अंतिम भाज्य बता दिया।',
    },
    lastQuotient: {
      en: 'Gave the last quotient instead of the last divisor.',
      hi: 'अंतिम भाजक के बजाय अंतिम भागफल बता दिया।',
    },
    lastRemainder: {
      en: 'Gave the last remainder instead of the last divisor.',
      hi: 'अंतिम भाजक के बजाय अंतिम शेषफल बता दिया।',
    },
    firstDivisor: {
      en: 'Gave the first divisor instead of the last.',
      hi: 'अंतिम भाजक के बजाय पहला भाजक बता दिया।',
    },
    smallerFactor: {
      en: 'Found a common factor, but not the highest.',
      hi: 'सार्व गुणनखंड निकाला, पर सबसे बड़ा नहीं।',
    },
  },
  ask: ({ hcf, m, n }) => {
    const [a, b] = [hcf * m, hcf * n];
    const divisions = euclidsDivisions(a, b);
    const last = divisions.at(-1);
    const working = divisions.map(
      ({ dividend, divisor, quotient, remainder }) =>
        `${dividend} = ${divisor} × ${quotient} + ${remainder}`,
    );
    return {
      stem: {
        en: `Use Euclid’s algorithm to find the HCF (GCD) of ${a} and ${b}.`,
        hi: `यूक्लिड एल्गोरिथ्म से ${a} और ${b} का महत्तम समापवर्तक (HCF) ज्ञात कीजिए।`,
      },
      key: hcf,
      wrong: {
        firstRemainder: a % b,
        lastDividend: last?.dividend ?? null,
        lastQuotient: last?.quotient ?? null,
        lastRemainder: 0,
        firstDivisor: b,
        smallerFactor: hcf / Math.min(...primeFactors(hcf)),
      },
      steps: [
        {
          en: 'Divide, then divide the divisor by the remainder, until the remainder is 0.',
          hi: 'भाग दीजिए, फिर भाजक को शेषफल से तब तक भाग देते जाइए जब तक शेषफल 0 न हो।',
        },
        working.join('; '),
        { en: `The last divisor, ${hcf}, is the HCF.`, hi: `अंतिम भाजक ${hcf} ही HCF है।` },
      ],
    };
  },
  // Tries every possible divisor.
  isRight: (option, { hcf, m, n }) => {
    const [a, b] = [hcf * m, hcf * n];
    return (
      option ===
      wholeNumbers(1, b)
        .filter((each) => a % each === 0 && b % each === 0)
        .at(-1)
    );
  },
  flashcard: {
    front: {
      en: 'a ÷ b leaves remainder r. Which smaller pair has the same HCF as a and b?',
      hi: 'a ÷ b में शेषफल r है। किस छोटे युग्म का HCF वही है जो a और b का है?',
    },
    back: 'HCF(a, b) = HCF(b, r)',
  },
});

export const traceRepeatedSteps = template({
  id: 'trace-an-algorithm-with-a-loop',
  topicId: 'maths-9-tracing-algorithms',
  values: { start: range(0, 10), first: range(1, 9), rise: range(1, 5), rounds: range(3, 6) },
  difficulty: ({ rounds }) => (rounds === 3 ? 'easy' : 'medium'),
  mistakes: {
    roundShort: { en: 'Stopped one round early.', hi: 'चरण एक बार कम दोहराए।' },
    roundExtra: { en: 'Did one round too many.', hi: 'चरण एक बार अधिक दोहराए।' },
    raisedFirst: { en: 'Increased k before adding it to S.', hi: 'S में जोड़ने से पहले ही k बढ़ा दिया।' },
    neverRaised: { en: 'Never increased k.', hi: 'k को बढ़ाया ही नहीं।' },
    gaveK: { en: 'Gave the final value of k instead of S.', hi: 'S के बजाय k का अंतिम मान बताया।' },
    usedFinalK: {
      en: 'Added the final value of k in every round.',
      hi: 'हर बार k का अंतिम मान जोड़ा।',
    },
  },
  ask: ({ start, first, rise, rounds }) => {
    const added = termsByAdding(first, rise, rounds);
    const [key, finalK] = [start + sum(added), first + rounds * rise];
    return {
      stem: {
        en: `Start with S = ${start} and k = ${first}. Do this ${rounds} times: add k to S, then increase k by ${rise}. What is S at the end?`,
        hi: `S = ${start} और k = ${first} से शुरू कीजिए। यह काम ${rounds} बार कीजिए: S में k जोड़िए, फिर k में ${rise} जोड़िए। अंत में S का मान क्या है?`,
      },
      key,
      wrong: {
        roundShort: key - (finalK - rise),
        roundExtra: key + finalK,
        raisedFirst: key + rounds * rise,
        neverRaised: start + rounds * first,
        gaveK: finalK,
        usedFinalK: start + rounds * finalK,
      },
      steps: [
        {
          en: `The values of k that are added: ${added.join(', ')}.`,
          hi: `k के जोड़े गए मान: ${added.join(', ')}।`,
        },
        `S = ${[start, ...added].join(' + ')} = ${key}`,
      ],
    };
  },
  // Uses the formula for the sum of an arithmetic progression in place of the loop.
  isRight: (total, { start, first, rise, rounds }) =>
    2 * (total - start) === rounds * (2 * first + (rounds - 1) * rise),
  flashcard: {
    front: { en: 'How do you trace an algorithm?', hi: 'एल्गोरिथ्म को चलाकर कैसे देखते हैं?' },
    back: {
      en: 'Follow the steps in order, and write down every value after each step.',
      hi: 'चरणों को क्रम से करते हैं और हर चरण के बाद सभी मान लिखते हैं।',
    },
  },
});
