import { template } from '../../generator/template';
import { range } from '../../generator/values';
import { exact, numeral } from '../../maths/numbers';

export const multiplyTwoDecimals = template({
  id: 'multiply-two-decimals',
  topicId: 'maths-7-multiplying-decimals',
  values: { digits: range(11, 499), places: [1, 2], tenths: range(2, 35) },
  when: ({ digits, tenths }) => digits % 10 !== 0 && tenths % 10 !== 0 && digits >= tenths,
  difficulty: ({ tenths }) => (tenths < 10 ? 'easy' : 'medium'),
  numbers: 'decimal',
  mistakes: {
    tooFewPlaces: {
      en: 'Counted the decimal places of the first number only.',
      hi: 'केवल पहली संख्या के दशमलव स्थान गिने।',
    },
    tooManyPlaces: {
      en: 'Counted one decimal place too many.',
      hi: 'एक दशमलव स्थान अधिक गिन लिया।',
    },
    noPoint: { en: 'Did not put the decimal point back.', hi: 'दशमलव बिंदु वापस नहीं लगाया।' },
    added: { en: 'Added instead of multiplying.', hi: 'गुणा करने के बजाय जोड़ दिया।' },
    partsApart: {
      en: 'Multiplied only whole part by whole part and decimal part by decimal part.',
      hi: 'केवल पूर्ण भाग को पूर्ण भाग से और दशमलव भाग को दशमलव भाग से गुणा किया।',
    },
    droppedDecimalPart: {
      en: 'Left out the decimal part of the first number.',
      hi: 'पहली संख्या का दशमलव भाग छोड़ दिया।',
    },
    extraCarry: {
      en: 'Carried 1 too many from the last digit.',
      hi: 'अंतिम अंक से हासिल 1 अधिक ले लिया।',
    },
  },
  ask: ({ digits, places, tenths }) => {
    const [a, b] = [digits / 10 ** places, tenths / 10];
    const key = (digits * tenths) / 10 ** (places + 1);
    return {
      stem: { en: `Find ${a} × ${b}.`, hi: `${a} × ${b} का मान ज्ञात कीजिए।` },
      key,
      wrong: {
        tooFewPlaces: key * 10,
        tooManyPlaces: key / 10,
        noPoint: digits * tenths,
        added: a + b,
        partsApart: Math.floor(a) * Math.floor(b) + (a % 1) * (b % 1),
        droppedDecimalPart: a > 1 ? Math.floor(a) * b : null,
        extraCarry: (digits * tenths + 10) / 10 ** (places + 1),
      },
      steps: [
        {
          en: `Multiply without the points: ${digits} × ${tenths} = ${numeral(digits * tenths)}.`,
          hi: `बिंदु हटाकर गुणा कीजिए: ${digits} × ${tenths} = ${numeral(digits * tenths)}।`,
        },
        {
          en: `Mark off ${places} + 1 = ${places + 1} decimal places: ${key.toFixed(places + 1)}.`,
          hi: `दाईं ओर से ${places} + 1 = ${places + 1} स्थान छोड़कर बिंदु लगाइए: ${key.toFixed(places + 1)}।`,
        },
      ],
    };
  },
  isRight: (product, { digits, places, tenths }) =>
    exact((product / (tenths / 10)) * 10 ** places) === digits,
  flashcard: {
    front: {
      en: 'How many decimal places do you mark off in a product?',
      hi: 'गुणनफल में कितने दशमलव स्थान रखते हैं?',
    },
    back: {
      en: 'As many as the two numbers have together.',
      hi: 'जितने दोनों संख्याओं में कुल मिलाकर हों।',
    },
  },
});

export const divideByADecimal = template({
  id: 'divide-by-a-decimal',
  topicId: 'maths-7-dividing-decimals',
  values: { quotientTenths: range(11, 300), divisorTenths: range(2, 35) },
  when: ({ divisorTenths }) => divisorTenths % 10 !== 0,
  difficulty: ({ divisorTenths }) => (divisorTenths < 10 ? 'medium' : 'hard'),
  numbers: 'decimal',
  mistakes: {
    shiftedDivisorOnly: {
      en: 'Moved the point in the divisor only.',
      hi: 'केवल भाजक में बिंदु खिसकाया।',
    },
    shiftedDividendOnly: {
      en: 'Moved the point in the dividend only.',
      hi: 'केवल भाज्य में बिंदु खिसकाया।',
    },
    shiftedOppositeWays: {
      en: 'Moved the two points in opposite directions.',
      hi: 'दोनों बिंदुओं को विपरीत दिशाओं में खिसकाया।',
    },
    pointTooFarRight: {
      en: 'Put the point two places too far right in the quotient.',
      hi: 'भागफल में बिंदु दो स्थान अधिक दाईं ओर लगा दिया।',
    },
    multiplied: { en: 'Multiplied instead of dividing.', hi: 'भाग देने के बजाय गुणा कर दिया।' },
    stoppedAtWhole: {
      en: 'Dropped the remainder instead of going on into the tenths.',
      hi: 'दशांश तक भाग देने के बजाय शेषफल छोड़ दिया।',
    },
  },
  ask: ({ quotientTenths, divisorTenths }) => {
    const [key, divisor] = [quotientTenths / 10, divisorTenths / 10];
    const dividend = (quotientTenths * divisorTenths) / 100;
    return {
      stem: {
        en: `Find ${dividend} ÷ ${divisor}.`,
        hi: `${dividend} ÷ ${divisor} का मान ज्ञात कीजिए।`,
      },
      key,
      wrong: {
        shiftedDivisorOnly: key / 10,
        shiftedDividendOnly: key * 10,
        shiftedOppositeWays: key / 100,
        pointTooFarRight: key * 100,
        multiplied: dividend * divisor,
        stoppedAtWhole: Math.floor(key),
      },
      steps: [
        {
          en: `Multiply both numbers by 10, so that the divisor becomes ${divisorTenths}.`,
          hi: `दोनों संख्याओं को 10 से गुणा कीजिए, ताकि भाजक ${divisorTenths} हो जाए।`,
        },
        `${numeral(dividend * 10)} ÷ ${divisorTenths} = ${key}`,
      ],
    };
  },
  // Multiplies back to the dividend.
  isRight: (quotient, { quotientTenths, divisorTenths }) =>
    exact(quotient * (divisorTenths / 10)) === (quotientTenths * divisorTenths) / 100,
  flashcard: {
    front: { en: 'How do you divide by a decimal?', hi: 'दशमलव संख्या से भाग कैसे देते हैं?' },
    back: {
      en: 'First multiply both numbers by the same 10, 100 or 1000, to make the divisor whole.',
      hi: 'पहले दोनों संख्याओं को एक ही संख्या (10, 100 या 1000) से गुणा करके भाजक को पूर्ण संख्या बनाते हैं।',
    },
  },
});
