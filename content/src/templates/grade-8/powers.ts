import { template } from '../../generator/template';
import { range } from '../../generator/values';
import { exact, numeral } from '../../maths/numbers';
import { bracketed, tex } from '../../maths/tex';

/** The number that starts with these digits and has `length` digits in all. */
function padded(digits: number, length: number): number {
  return Number(String(digits).padEnd(length, '0'));
}

function withPointAfterFirst(digits: number): number {
  return digits / 10 ** (String(digits).length - 1);
}

export const combinePowersOfOneBase = template({
  id: 'combine-powers-of-one-base',
  topicId: 'maths-8-laws-of-exponents',
  values: { base: [2, 3, 5, 7, 10], m: range(2, 12), n: range(-9, 9), p: range(-9, 9) },
  when: ({ m, n, p }) => Math.abs(n) > 1 && Math.abs(p) > 1 && m >= n && p !== m && p !== n,
  difficulty: ({ m, n, p }) => {
    if (p < 0) return 'hard';
    return n > 0 && m + n > p ? 'easy' : 'medium';
  },
  numbers: 'integer',
  mistakes: {
    multipliedExponents: {
      en: 'Multiplied the first two exponents instead of adding them.',
      hi: 'पहले दो घातांकों को जोड़ने के बजाय गुणा कर दिया।',
    },
    addedWhenDividing: {
      en: 'Added the last exponent instead of subtracting it.',
      hi: 'अंतिम घातांक को घटाने के बजाय जोड़ दिया।',
    },
    subtractedWhenMultiplying: {
      en: 'Subtracted the second exponent instead of adding it.',
      hi: 'दूसरे घातांक को जोड़ने के बजाय घटा दिया।',
    },
    dividedExponents: {
      en: 'Divided by the last exponent instead of subtracting it.',
      hi: 'अंतिम घातांक को घटाने के बजाय उससे भाग दे दिया।',
    },
    subtractedBackwards: {
      en: 'Subtracted the exponents in the wrong order.',
      hi: 'घातांकों को उलटे क्रम में घटाया।',
    },
    skippedDivision: { en: 'Left out the division.', hi: 'भाग देना छोड़ दिया।' },
    multipliedAll: { en: 'Multiplied all three exponents.', hi: 'तीनों घातांकों का गुणा कर दिया।' },
  },
  ask: ({ base, m, n, p }) => {
    const expression = tex`${base}^{${m}} \times ${base}^{${n}} \div ${base}^{${p}}`;
    const key = m + n - p;
    const power = tex`${base}^{${key}}`;
    return {
      stem: {
        en: `Write ${expression} as a single power.`,
        hi: `${expression} को एक ही घात के रूप में लिखिए।`,
      },
      key,
      wrong: {
        multipliedExponents: m * n - p,
        addedWhenDividing: m + n + p,
        subtractedWhenMultiplying: m - n - p,
        dividedExponents: (m + n) / p,
        subtractedBackwards: -key,
        skippedDivision: m + n,
        multipliedAll: m * n * p,
      },
      steps: [
        {
          en: 'The bases are the same, so add exponents to multiply and subtract to divide.',
          hi: 'आधार समान है, इसलिए गुणा में घातांक जोड़िए और भाग में घटाइए।',
        },
        `${m} + ${bracketed(n)} − ${bracketed(p)} = ${numeral(key)}`,
        { en: `The answer is ${power}.`, hi: `उत्तर ${power} है।` },
      ],
    };
  },
  show: (exponent, { base }) => tex`${base}^{${exponent}}`,
  // Evaluates the powers themselves.
  isRight: (exponent, { base, m, n, p }) =>
    exact((base ** m * base ** n) / base ** p / base ** exponent) === 1,
  flashcard: {
    front: {
      en: 'How do you multiply and divide powers of one base?',
      hi: 'समान आधार वाली घातों का गुणा और भाग कैसे करते हैं?',
    },
    back: `${tex`a^m \times a^n = a^{m+n}`}, ${tex`a^m \div a^n = a^{m-n}`}`,
  },
});

export const writeInScientificNotation = template({
  id: 'write-in-scientific-notation',
  topicId: 'maths-8-scientific-notation',
  values: { digits: range(11, 9999), length: range(5, 11) },
  when: ({ digits }) => digits % 10 !== 0,
  difficulty: ({ length }) => (length <= 7 ? 'easy' : 'medium'),
  numbers: 'integer',
  mistakes: {
    countedAllDigits: {
      en: 'Counted all the digits, including the first.',
      hi: 'पहले अंक सहित सभी अंक गिन लिए।',
    },
    countedZeros: { en: 'Counted only the zeros at the end.', hi: 'केवल अंत के शून्य गिने।' },
    negativeExponent: {
      en: 'Used a negative exponent for a large number.',
      hi: 'बड़ी संख्या के लिए ऋणात्मक घातांक लिया।',
    },
    countedCommas: {
      en: 'Counted the commas as places too.',
      hi: 'अल्पविरामों को भी स्थान मानकर गिन लिया।',
    },
    countedDecimalsTwice: {
      en: 'Counted the digits after the new point twice.',
      hi: 'नए बिंदु के बाद के अंकों को दो बार गिन लिया।',
    },
    onePlaceShort: { en: 'Counted one place too few.', hi: 'एक स्थान कम गिना।' },
  },
  ask: ({ digits, length }) => {
    const number = numeral(padded(digits, length));
    const coefficient = withPointAfterFirst(digits);
    const decimals = String(digits).length - 1;
    const key = length - 1;
    return {
      stem: {
        en: `Write ${number} in scientific notation.`,
        hi: `${number} को वैज्ञानिक संकेतन (मानक रूप) में लिखिए।`,
      },
      key,
      wrong: {
        countedAllDigits: length,
        countedZeros: key - decimals,
        negativeExponent: -key,
        countedCommas: number.length - 1,
        countedDecimalsTwice: key + decimals,
        onePlaceShort: key - 1,
      },
      steps: [
        {
          en: `Move the point ${key} places to the left, to get ${coefficient}.`,
          hi: `बिंदु को ${key} स्थान बाईं ओर खिसकाने पर ${coefficient} मिलता है।`,
        },
        `${number} = ${tex`${coefficient} \times 10^{${key}}`}`,
      ],
    };
  },
  show: (exponent, { digits }) => tex`${withPointAfterFirst(digits)} \times 10^{${exponent}}`,
  // Reads the option back as a number.
  isRight: (exponent, { digits, length }) =>
    Number(`${withPointAfterFirst(digits)}e${exponent}`) === padded(digits, length),
  flashcard: {
    front: {
      en: 'What does a number in scientific notation look like?',
      hi: 'वैज्ञानिक संकेतन में संख्या कैसे लिखी जाती है?',
    },
    back: {
      en: 'A number that is at least 1 and less than 10, times a power of 10.',
      hi: 'कम से कम 1 और 10 से छोटी एक संख्या, गुणा 10 की कोई घात।',
    },
  },
});
