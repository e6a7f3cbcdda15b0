import { template } from '../../generator/template';
import { range } from '../../generator/values';
import { sum } from '../../maths/numbers';

interface RomanGroup {
  letters: string;
  value: number;
}

const ROMAN_VALUES: Record<string, number> = {
  M: 1000,
  CM: 900,
  D: 500,
  CD: 400,
  C: 100,
  XC: 90,
  L: 50,
  XL: 40,
  X: 10,
  IX: 9,
  V: 5,
  IV: 4,
  I: 1,
};

function romanGroupsOf(number: number): RomanGroup[] {
  const largest = Object.entries(ROMAN_VALUES).find(([, value]) => value <= number);
  if (!largest) return [];
  const [letters, value] = largest;
  return [{ letters, value }, ...romanGroupsOf(number - value)];
}

function inRoman(number: number): string {
  return romanGroupsOf(number)
    .map(({ letters }) => letters)
    .join('');
}

function letterValuesOf(number: number): number[] {
  return Array.from(inRoman(number), (letter) => ROMAN_VALUES[letter] ?? 0);
}

export const readALongRomanNumeral = template({
  id: 'read-a-long-roman-numeral',
  topicId: 'maths-8-roman-numerals',
  values: { number: range(51, 3000) },
  when: ({ number }) => inRoman(number).length >= 3 && inRoman(number).length <= 9,
  difficulty: ({ number }) => (/[49]/.test(String(number)) ? 'medium' : 'easy'),
  mistakes: {
    addedEveryLetter: {
      en: 'Added a smaller symbol that stands before a larger one.',
      hi: 'बड़े प्रतीक से पहले आए छोटे प्रतीक को भी जोड़ दिया।',
    },
    readLAs500: { en: 'Read L as 500.', hi: 'L को 500 पढ़ा।' },
    readDAs50: { en: 'Read D as 50.', hi: 'D को 50 पढ़ा।' },
    readVAs10: { en: 'Read V as 10.', hi: 'V को 10 पढ़ा।' },
    missedLastPart: {
      en: 'Left out the last part of the numeral.',
      hi: 'संख्यांक का अंतिम भाग छोड़ दिया।',
    },
    subtractedLastPart: {
      en: 'Subtracted the last part instead of adding it.',
      hi: 'अंतिम भाग को जोड़ने के बजाय घटा दिया।',
    },
    countedFirstTwice: {
      en: 'Counted the first part of the numeral twice.',
      hi: 'संख्यांक का पहला भाग दो बार गिन लिया।',
    },
    countedLastTwice: {
      en: 'Counted the last part of the numeral twice.',
      hi: 'संख्यांक का अंतिम भाग दो बार गिन लिया।',
    },
    missedFirstPart: {
      en: 'Left out the first part of the numeral.',
      hi: 'संख्यांक का पहला भाग छोड़ दिया।',
    },
  },
  ask: ({ number }) => {
    const groups = romanGroupsOf(number);
    const roman = inRoman(number);
    const parts = groups.map(({ value }) => value);
    const split = groups.map(({ letters }) => letters).join(' + ');
    return {
      stem: {
        en: `Which number is the Roman numeral ${roman}?`,
        hi: `रोमन संख्यांक ${roman} कौन-सी संख्या है?`,
      },
      key: number,
      wrong: {
        addedEveryLetter: sum(letterValuesOf(number)),
        readLAs500: roman.includes('L') ? number + 450 : null,
        readDAs50: parts.includes(500) ? number - 450 : null,
        readVAs10: roman.includes('V') ? number + 5 : null,
        missedLastPart: number - Math.min(...parts),
        subtractedLastPart: number - 2 * Math.min(...parts),
        countedFirstTwice: number + Math.max(...parts),
        countedLastTwice: number + Math.min(...parts),
        missedFirstPart: number - Math.max(...parts),
      },
      steps: [
        { en: `Split it into parts: ${split}.`, hi: `इसे भागों में बाँटिए: ${split}।` },
        `${parts.join(' + ')} = ${number}`,
      ],
    };
  },
  // Reads the numeral back, letter by letter.
  isRight: (option, { number }) =>
    option ===
    sum(
      letterValuesOf(number).map((value, index, all) =>
        value < (all[index + 1] ?? 0) ? -value : value,
      ),
    ),
  flashcard: {
    front: {
      en: 'What do I, V, X, L, C, D and M stand for?',
      hi: 'I, V, X, L, C, D और M के मान क्या हैं?',
    },
    back: '1, 5, 10, 50, 100, 500, 1000',
  },
});

export const readANumeralInAnotherBase = template({
  id: 'read-a-numeral-in-another-base',
  topicId: 'maths-8-number-bases',
  values: { base: range(2, 8), number: range(9, 624) },
  when: ({ base, number }) => number > base ** 2 && number < base ** (base === 2 ? 6 : 4),
  difficulty: ({ base, number }) => (number < base ** 3 ? 'medium' : 'hard'),
  mistakes: {
    usedBaseTen: { en: 'Used the place values of base 10.', hi: 'आधार 10 के स्थानीय मान ले लिए।' },
    startedFromLeft: {
      en: 'Started the place values from the left.',
      hi: 'स्थानीय मान बाईं ओर से शुरू किए।',
    },
    skippedOnes: {
      en: 'Started the place values from the base, not from 1.',
      hi: 'स्थानीय मान 1 के बजाय आधार से शुरू किए।',
    },
    addedDigits: {
      en: 'Added the digits, ignoring their places.',
      hi: 'स्थानीय मान देखे बिना अंक जोड़ दिए।',
    },
    samePlaceValue: {
      en: 'Multiplied every digit by the base.',
      hi: 'हर अंक को आधार से ही गुणा कर दिया।',
    },
    multipliedNumeral: {
      en: 'Read the numeral in base 10 and multiplied it by the base.',
      hi: 'संख्यांक को आधार 10 में पढ़कर दिए गए आधार से गुणा कर दिया।',
    },
  },
  ask: ({ base, number }) => {
    const written = number.toString(base);
    const digits = Array.from(written, Number);
    const placeAt = (index: number): number => base ** (digits.length - 1 - index);
    const places = digits.map((_digit, index) => placeAt(index)).join(', ');
    return {
      stem: {
        en: `In a place value system with base ${base}, a number is written ${written}. What is it in base 10?`,
        hi: `आधार ${base} वाली स्थानीय मान पद्धति में एक संख्या ${written} लिखी जाती है। आधार 10 में वह क्या है?`,
      },
      key: number,
      wrong: {
        usedBaseTen: Number(written),
        startedFromLeft: sum(digits.map((digit, index) => digit * base ** index)),
        skippedOnes: number * base,
        addedDigits: sum(digits),
        samePlaceValue: sum(digits) * base,
        multipliedNumeral: Number(written) * base,
      },
      steps: [
        {
          en: `The place values are powers of ${base}: ${places}.`,
          hi: `स्थानीय मान ${base} की घातें हैं: ${places}।`,
        },
        `${digits.map((digit, index) => `${digit} × ${placeAt(index)}`).join(' + ')} = ${number}`,
      ],
    };
  },
  // Reads the numeral back, digit by digit.
  isRight: (option, { base, number }) =>
    option ===
    Array.from(number.toString(base), Number).reduce((read, digit) => read * base + digit, 0),
  flashcard: {
    front: {
      en: 'What are the place values in base n, from the right?',
      hi: 'आधार n में दाईं ओर से स्थानीय मान क्या हैं?',
    },
    back: '1, n, n², n³, …',
  },
});
