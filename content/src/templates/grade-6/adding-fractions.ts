import { template } from '../../generator/template';
import { range } from '../../generator/values';
import { fraction, lowestTerms } from '../../maths/fraction';
import { exact, gcd, lcm } from '../../maths/numbers';
import { tex } from '../../maths/tex';

export const addOrSubtractUnlikeFractions = template({
  id: 'add-or-subtract-unlike-fractions',
  topicId: 'maths-6-adding-fractions',
  values: { a: range(1, 11), b: range(2, 15), c: range(1, 11), d: range(2, 15), sign: [1, -1] },
  when: ({ a, b, c, d, sign }) => {
    const areProper = a < b && c < d && gcd(a, b) === 1 && gcd(c, d) === 1;
    return areProper && b !== d && lcm(b, d) <= 60 && a * d + sign * c * b > 0;
  },
  difficulty: ({ b, d }) => (lcm(b, d) <= 20 ? 'medium' : 'hard'),
  mistakes: {
    straightAcross: {
      en: 'Worked on the numerators and the denominators separately.',
      hi: 'अंशों और हरों पर अलग-अलग संक्रिया कर दी।',
    },
    keptNumerators: {
      en: 'Changed the denominators, but not the numerators.',
      hi: 'हर बदले, पर अंश नहीं बदले।',
    },
    otherOperation: { en: 'Mixed up adding and subtracting.', hi: 'जोड़ और घटाव में उलझ गए।' },
    addedDenominators: {
      en: 'Made the denominators the same, and then added them.',
      hi: 'हर समान किए, फिर उन्हें जोड़ दिया।',
    },
    oldDenominator: {
      en: 'Changed the numerators, but kept the first denominator.',
      hi: 'अंश बदले, पर हर पहली भिन्न का ही रख दिया।',
    },
    swappedMultipliers: {
      en: "Multiplied each numerator by the other fraction's multiplier.",
      hi: 'प्रत्येक अंश को दूसरी भिन्न वाले गुणक से गुणा कर दिया।',
    },
  },
  ask: ({ a, b, c, d, sign }) => {
    const common = lcm(b, d);
    const [first, second] = [common / b, common / d];
    const top = a * first + sign * c * second;
    const key = lowestTerms(top, common);
    const operator = sign > 0 ? '+' : '-';
    const asked = tex`${fraction(a, b)} ${operator} ${fraction(c, d)}`;
    const reducing = {
      en: `In lowest terms this is ${tex`${key}`}.`,
      hi: `सरलतम रूप में यह ${tex`${key}`} है।`,
    };
    return {
      stem: { en: `Find ${asked}.`, hi: `${asked} का मान ज्ञात कीजिए।` },
      key,
      wrong: {
        straightAcross: lowestTerms(a + sign * c, b + sign * d),
        keptNumerators: lowestTerms(a + sign * c, common),
        otherOperation: lowestTerms(Math.abs(a * first - sign * c * second), common),
        addedDenominators: lowestTerms(top, 2 * common),
        oldDenominator: lowestTerms(top, b),
        swappedMultipliers: lowestTerms(a * second + sign * c * first, common),
      },
      steps: [
        {
          en: `Use ${common}, a common multiple of ${b} and ${d}, as the denominator.`,
          hi: `${b} और ${d} के सार्व गुणज ${common} को हर बनाइए।`,
        },
        tex`${fraction(a * first, common)} ${operator} ${fraction(c * second, common)} = ${fraction(top, common)}`,
        ...(key.denominator < common ? [reducing] : []),
      ],
    };
  },
  // Undoes the operation in decimals.
  isRight: ({ value }, { a, b, c, d, sign }) => exact(value - (sign * c) / d - a / b) === 0,
  flashcard: {
    front: {
      en: 'What comes first in adding or subtracting fractions?',
      hi: 'भिन्नों को जोड़ने या घटाने से पहले क्या करते हैं?',
    },
    back: {
      en: 'Change them to equivalent fractions with the same denominator.',
      hi: 'उन्हें समान हर वाली तुल्य भिन्नों में बदलते हैं।',
    },
  },
});
