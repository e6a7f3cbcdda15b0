import { template } from '../../generator/template';
import { range } from '../../generator/values';
import { fraction, lowestTerms } from '../../maths/fraction';
import { exact, gcd } from '../../maths/numbers';
import { tex } from '../../maths/tex';

function isProperAndReduced(numerator: number, denominator: number): boolean {
  return numerator < denominator && gcd(numerator, denominator) === 1;
}

export const multiplyTwoFractions = template({
  id: 'multiply-two-fractions',
  topicId: 'maths-7-multiplying-fractions',
  values: { a: range(1, 14), b: range(2, 15), c: range(1, 15), d: range(3, 16) },
  when: ({ a, b, c, d }) => b < d && isProperAndReduced(a, b) && isProperAndReduced(c, d),
  difficulty: ({ a, b, c, d }) => (gcd(a * c, b * d) === 1 && d <= 12 ? 'easy' : 'medium'),
  mistakes: {
    crossMultiplied: {
      en: 'Turned the second fraction over, as in division.',
      hi: 'भाग की तरह दूसरी भिन्न को उलट दिया।',
    },
    added: { en: 'Added the fractions.', hi: 'भिन्नों को जोड़ दिया।' },
    addedNumerators: {
      en: 'Added the numerators instead of multiplying them.',
      hi: 'अंशों को गुणा करने के बजाय जोड़ दिया।',
    },
    addedDenominators: {
      en: 'Added the denominators instead of multiplying them.',
      hi: 'हरों को गुणा करने के बजाय जोड़ दिया।',
    },
    droppedFirstNumerator: { en: 'Left out the first numerator.', hi: 'पहला अंश छोड़ दिया।' },
    droppedSecondNumerator: { en: 'Left out the second numerator.', hi: 'दूसरा अंश छोड़ दिया।' },
    cancelledNumeratorOnly: {
      en: 'Cancelled a common factor from the numerator only.',
      hi: 'सार्व गुणनखंड केवल अंश में काटा।',
    },
  },
  ask: ({ a, b, c, d }) => {
    const product = tex`${fraction(a, b)} \times ${fraction(c, d)}`;
    const multiplied = tex`\frac{${a} \times ${c}}{${b} \times ${d}} = ${fraction(a * c, b * d)}`;
    const key = lowestTerms(a * c, b * d);
    const answer = tex`${key}`;
    return {
      stem: {
        en: `Find ${product} in lowest terms.`,
        hi: `${product} का मान सरलतम रूप में ज्ञात कीजिए।`,
      },
      key,
      wrong: {
        crossMultiplied: lowestTerms(a * d, b * c),
        added: lowestTerms(a * d + b * c, b * d),
        addedNumerators: lowestTerms(a + c, b * d),
        addedDenominators: lowestTerms(a * c, b + d),
        droppedFirstNumerator: lowestTerms(c, b * d),
        droppedSecondNumerator: lowestTerms(a, b * d),
        cancelledNumeratorOnly: lowestTerms(key.numerator, b * d),
      },
      steps: [
        {
          en: `Multiply the numerators, and the denominators: ${multiplied}.`,
          hi: `अंश को अंश से और हर को हर से गुणा कीजिए: ${multiplied}।`,
        },
        { en: `In lowest terms it is ${answer}.`, hi: `इसका सरलतम रूप ${answer} है।` },
      ],
    };
  },
  // Divides back, in decimals.
  isRight: ({ value }, { a, b, c, d }) => exact(value / (c / d) - a / b) === 0,
  flashcard: {
    front: { en: 'How do you multiply two fractions?', hi: 'दो भिन्नों का गुणा कैसे करते हैं?' },
    back: tex`\frac{a}{b} \times \frac{c}{d} = \frac{a \times c}{b \times d}`,
  },
});

export const divideAMixedFraction = template({
  id: 'divide-a-mixed-fraction',
  topicId: 'maths-7-dividing-fractions',
  values: { whole: range(1, 6), a: range(1, 9), b: range(2, 10), c: range(1, 11), d: range(2, 12) },
  when: ({ a, b, c, d }) => isProperAndReduced(a, b) && isProperAndReduced(c, d),
  difficulty: ({ c }) => (c === 1 ? 'medium' : 'hard'),
  mistakes: {
    multiplied: {
      en: 'Multiplied without taking the reciprocal.',
      hi: 'व्युत्क्रम लिए बिना गुणा कर दिया।',
    },
    flippedDividend: {
      en: 'Took the reciprocal of the dividend, not the divisor.',
      hi: 'भाजक के बजाय भाज्य का व्युत्क्रम लिया।',
    },
    wholeLeftAlone: {
      en: 'Divided only the fractional part of the mixed fraction.',
      hi: 'मिश्रित भिन्न के केवल भिन्न वाले हिस्से को भाग दिया।',
    },
    droppedDenominator: {
      en: 'Left out the denominator of the dividend.',
      hi: 'भाज्य का हर छोड़ दिया।',
    },
    droppedNumerator: { en: 'Left out the numerator of the divisor.', hi: 'भाजक का अंश छोड़ दिया।' },
    addedReciprocal: {
      en: 'Added the reciprocal instead of multiplying by it.',
      hi: 'व्युत्क्रम से गुणा करने के बजाय उसे जोड़ दिया।',
    },
  },
  ask: ({ whole, a, b, c, d }) => {
    const top = whole * b + a;
    const division = tex`${whole}${fraction(a, b)} \div ${fraction(c, d)}`;
    const converted = tex`${whole}${fraction(a, b)} = ${fraction(top, b)}`;
    const key = lowestTerms(top * d, b * c);
    const product = tex`${fraction(top, b)} \times ${fraction(d, c)} = ${key}`;
    return {
      stem: { en: `Find ${division}.`, hi: `${division} का मान ज्ञात कीजिए।` },
      key,
      wrong: {
        multiplied: lowestTerms(top * c, b * d),
        flippedDividend: lowestTerms(b * c, top * d),
        wholeLeftAlone: lowestTerms(whole * b * c + a * d, b * c),
        droppedDenominator: lowestTerms(top * d, c),
        droppedNumerator: lowestTerms(top * d, b),
        addedReciprocal: lowestTerms(top * c + b * d, b * c),
      },
      steps: [
        {
          en: `Convert the mixed fraction: ${converted}.`,
          hi: `मिश्रित भिन्न को बदलिए: ${converted}।`,
        },
        {
          en: `Multiply by the reciprocal of the divisor: ${product}.`,
          hi: `भाजक के व्युत्क्रम से गुणा कीजिए: ${product}।`,
        },
      ],
    };
  },
  // Multiplies back, in decimals.
  isRight: ({ value }, { whole, a, b, c, d }) => exact(value * (c / d) - a / b) === whole,
  flashcard: {
    front: { en: 'How do you divide by a fraction?', hi: 'किसी भिन्न से भाग कैसे देते हैं?' },
    back: { en: 'Multiply by its reciprocal.', hi: 'उसके व्युत्क्रम से गुणा करके।' },
  },
});
