import { template } from '../../generator/template';
import { range } from '../../generator/values';
import { isClose } from '../../maths/closeness';
import { type Fraction, fraction, lowestTerms } from '../../maths/fraction';
import { gcd, lcm, wholeNumbers } from '../../maths/numbers';
import { terms, tex } from '../../maths/tex';

const PLACES_CHECKED = 10;

function decimalByLongDivision({ numerator, denominator }: Fraction): string {
  let written = `${Math.floor(numerator / denominator)}.`;
  let remainder = numerator % denominator;
  for (let place = 0; place < PLACES_CHECKED; place++) {
    written += String(Math.floor((remainder * 10) / denominator));
    remainder = (remainder * 10) % denominator;
  }
  return written;
}

/** Of a pair of digits, the part that repeats: 7 gives 07, and 33 gives 3. */
function repeatingBlock(pair: number): string {
  return pair % 11 === 0 ? String(pair / 11) : String(pair).padStart(2, '0');
}

export const repeatingDecimalAsFraction = template({
  id: 'repeating-decimal-as-fraction',
  topicId: 'maths-9-repeating-decimals',
  values: { whole: range(0, 5), lead: ['', ...wholeNumbers(0, 9).map(String)], pair: range(1, 98) },
  when: ({ whole, lead, pair }) =>
    lead !== String(pair % 10) && (whole <= 1 || `${lead}${repeatingBlock(pair)}`.length <= 2),
  difficulty: ({ lead, pair }) => {
    if (lead === '') return pair % 11 === 0 ? 'easy' : 'medium';
    return pair % 11 === 0 ? 'medium' : 'hard';
  },
  mistakes: {
    ignoredBar: {
      en: 'Ignored the bar, as if the decimal ended.',
      hi: 'ऊपर की रेखा को छोड़कर दशमलव को सांत मान लिया।',
    },
    subtractedOnLeft: { en: 'Subtracted only on the side with x.', hi: 'केवल x वाले पक्ष में घटाया।' },
    subtractedOnRight: {
      en: 'Subtracted only on the side without x.',
      hi: 'केवल बिना x वाले पक्ष में घटाया।',
    },
    repeatedAll: {
      en: 'Repeated the digit before the bar too.',
      hi: 'रेखा से पहले वाले अंक को भी दोहरा दिया।',
    },
    lostZero: {
      en: 'Lost the zero at the end of the denominator.',
      hi: 'हर के अंत का शून्य छोड़ दिया।',
    },
    extraZero: {
      en: 'Put an extra zero at the end of the denominator.',
      hi: 'हर के अंत में एक शून्य अधिक लगा दिया।',
    },
  },
  ask: ({ whole, lead, pair }) => {
    const block = repeatingBlock(pair);
    const [short, long] = [Number(`${whole}${lead}`), Number(`${whole}${lead}${block}`)];
    const [small, large] = [10 ** lead.length, 10 ** (lead.length + block.length)];
    const decimal = tex`${whole}.${lead}\overline{${block}}`;
    const key = lowestTerms(long - short, large - small);
    const subtracted = tex`${large - small}x = ${long - short}`;
    return {
      stem: { en: `Write ${decimal} as a fraction.`, hi: `${decimal} को भिन्न के रूप में लिखिए।` },
      key,
      wrong: {
        ignoredBar: lowestTerms(long, large),
        subtractedOnLeft: lowestTerms(long, large - small),
        subtractedOnRight: lowestTerms(long - short, large),
        repeatedAll: lead === '' ? null : lowestTerms(long - whole, large - 1),
        lostZero: lead === '' ? null : lowestTerms(long - short, (large - small) / 10),
        extraZero: lowestTerms(long - short, (large - small) * 10),
      },
      steps: [
        { en: 'Call the number x.', hi: 'संख्या को x मानिए।' },
        tex`${large}x = ${long}.\overline{${block}}`,
        tex`${terms([small, 'x'])} = ${short}.\overline{${block}}`,
        { en: `Subtract: ${subtracted}.`, hi: `घटाने पर: ${subtracted}।` },
        tex`x = ${key}`,
      ],
    };
  },
  isRight: (option, { whole, lead, pair }) =>
    `${whole}.${lead}${repeatingBlock(pair).repeat(PLACES_CHECKED)}`.startsWith(
      decimalByLongDivision(option),
    ),
  flashcard: {
    front: { en: 'Which decimals are rational numbers?', hi: 'कौन-से दशमलव परिमेय संख्याएँ होते हैं?' },
    back: {
      en: 'Those that end or repeat. All others are irrational.',
      hi: 'जो सांत या आवर्ती हों। बाकी सब अपरिमेय होते हैं।',
    },
  },
});

export const rationalNumberHalfway = template({
  id: 'rational-number-halfway-between',
  topicId: 'maths-9-rational-numbers',
  values: { a: range(-9, 9), b: range(2, 12), c: range(1, 11), d: range(2, 12) },
  when: ({ a, b, c, d }) => gcd(a, b) === 1 && gcd(c, d) === 1 && a * d < c * b && lcm(b, d) <= 60,
  difficulty: ({ a, b, d }) => {
    if (a < 0) return b === d ? 'medium' : 'hard';
    return lcm(b, d) <= 12 ? 'easy' : 'medium';
  },
  numbers: 'integer',
  mistakes: {
    forgotToHalve: {
      en: 'Added the numbers but did not halve the sum.',
      hi: 'संख्याएँ जोड़ीं, पर योग का आधा नहीं किया।',
    },
    addedAcross: {
      en: 'Added the numerators and added the denominators.',
      hi: 'अंश में अंश और हर में हर जोड़ दिया।',
    },
    halvedGap: {
      en: 'Halved the difference instead of the sum.',
      hi: 'योग के बजाय अंतर का आधा किया।',
    },
    halvedProduct: {
      en: 'Halved the product instead of the sum.',
      hi: 'योग के बजाय गुणनफल का आधा किया।',
    },
    steppedBack: {
      en: 'Took half the gap away from the smaller number instead of adding it.',
      hi: 'आधे अंतर को छोटी संख्या में जोड़ने के बजाय घटा दिया।',
    },
  },
  ask: ({ a, b, c, d }) => {
    const [low, high] = [fraction(a, b), fraction(c, d)];
    const [total, key] = [lowestTerms(a * d + c * b, b * d), lowestTerms(a * d + c * b, 2 * b * d)];
    const added = tex`${low} + ${high} = ${total}`;
    const halved = tex`${total} \div 2 = ${key}`;
    return {
      stem: {
        en: `Which number is exactly halfway between ${tex`${low}`} and ${tex`${high}`}?`,
        hi: `${tex`${low}`} और ${tex`${high}`} के ठीक मध्य में कौन-सी संख्या है?`,
      },
      key,
      wrong: {
        forgotToHalve: total,
        addedAcross: lowestTerms(a + c, b + d),
        halvedGap: lowestTerms(c * b - a * d, 2 * b * d),
        halvedProduct: lowestTerms(a * c, 2 * b * d),
        steppedBack: lowestTerms(3 * a * d - c * b, 2 * b * d),
      },
      steps: [
        { en: `Add: ${added}.`, hi: `जोड़िए: ${added}।` },
        { en: `Halve: ${halved}.`, hi: `आधा कीजिए: ${halved}।` },
      ],
    };
  },
  isRight: ({ value }, { a, b, c, d }) => isClose(value - a / b, c / d - value),
  flashcard: {
    front: {
      en: 'Which number is halfway between a and b?',
      hi: 'a और b के ठीक मध्य में कौन-सी संख्या होती है?',
    },
    back: tex`\frac{a + b}{2}`,
  },
});
