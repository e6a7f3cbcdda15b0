import { template } from '../../generator/template';
import { range } from '../../generator/values';
import { digitAt, numeral, sum } from '../../maths/numbers';

const LAKH = 100_000;

const PLACES = [
  { size: 1000, en: 'thousand', hi: 'हज़ार' },
  { size: 10_000, en: 'ten thousand', hi: 'दस हज़ार' },
  { size: LAKH, en: 'lakh', hi: 'लाख' },
];

function roundedTo(number: number, size: number): number {
  return Math.round(number / size) * size;
}

export const buildANumberFromLakhs = template({
  id: 'build-a-number-from-lakhs',
  topicId: 'maths-7-large-numbers',
  values: {
    lakhs: range(2, 60),
    thousands: range(2, 99),
    hundreds: range(2, 20),
    ones: range(2, 99),
  },
  difficulty: ({ hundreds }) => (hundreds < 10 ? 'medium' : 'hard'),
  mistakes: {
    lakhTooSmall: { en: 'Took a lakh to be 10,000.', hi: 'एक लाख को 10,000 मान लिया।' },
    lakhAsMillion: { en: 'Took a lakh to be a million.', hi: 'एक लाख को एक मिलियन मान लिया।' },
    thousandsTooLarge: {
      en: 'Counted the thousands as ten thousands.',
      hi: 'हज़ारों को दस हज़ार मानकर गिना।',
    },
    thousandsTooSmall: { en: 'Counted the thousands as hundreds.', hi: 'हज़ारों को सैकड़े मानकर गिना।' },
    hundredsTooLarge: { en: 'Counted the hundreds as thousands.', hi: 'सैकड़ों को हज़ार मानकर गिना।' },
    hundredsTooSmall: { en: 'Counted the hundreds as tens.', hi: 'सैकड़ों को दहाइयाँ मानकर गिना।' },
  },
  ask: ({ lakhs, thousands, hundreds, ones }) => {
    const parts = [lakhs * LAKH, thousands * 1000, hundreds * 100, ones];
    const valued = (lakh: number, thousand: number, hundred: number): number =>
      lakhs * lakh + thousands * thousand + hundreds * hundred + ones;
    return {
      stem: {
        en: `Which number is made of ${lakhs} lakhs, ${thousands} thousands, ${hundreds} hundreds and ${ones} ones?`,
        hi: `${lakhs} लाख, ${thousands} हज़ार, ${hundreds} सैकड़े और ${ones} इकाइयाँ मिलाने पर कौन-सी संख्या बनती है?`,
      },
      key: sum(parts),
      wrong: {
        lakhTooSmall: valued(10_000, 1000, 100),
        lakhAsMillion: valued(10 * LAKH, 1000, 100),
        thousandsTooLarge: valued(LAKH, 10_000, 100),
        thousandsTooSmall: valued(LAKH, 100, 100),
        hundredsTooLarge: valued(LAKH, 1000, 1000),
        hundredsTooSmall: valued(LAKH, 1000, 10),
      },
      steps: [
        `(${lakhs} × 1,00,000) + (${thousands} × 1000) + (${hundreds} × 100) + ${ones}`,
        `${parts.map(numeral).join(' + ')} = ${numeral(sum(parts))}`,
      ],
    };
  },
  // Takes the number apart again, from the ones upwards.
  isRight: (number, { lakhs, thousands, hundreds, ones }) =>
    (((number - ones) / 100 - hundreds) / 10 - thousands) / 100 === lakhs,
  flashcard: {
    front: { en: 'How many thousands make a lakh?', hi: 'एक लाख में कितने हज़ार होते हैं?' },
    back: '100 × 1000 = 1,00,000',
  },
});

export const roundAPopulation = template({
  id: 'round-a-population',
  topicId: 'maths-7-rounding-large-numbers',
  values: { number: range(10 * LAKH, 200 * LAKH), place: PLACES },
  when: ({ number, place }) => number % (place.size / 2) !== 0,
  difficulty: ({ number }) => (number < 100 * LAKH ? 'easy' : 'medium'),
  mistakes: {
    wrongWay: {
      en: 'Rounded to the farther neighbour, not the nearer.',
      hi: 'पास वाली संख्या के बजाय दूर वाली संख्या ले ली।',
    },
    placeTooSmall: {
      en: 'Rounded to the next smaller place.',
      hi: 'एक छोटे स्थान तक सन्निकटन कर दिया।',
    },
    placeTooLarge: {
      en: 'Rounded to the next larger place.',
      hi: 'एक बड़े स्थान तक सन्निकटन कर दिया।',
    },
    loweredTheDigit: {
      en: 'Lowered the digit by 1 when it should have stayed.',
      hi: 'जो अंक वही रहना था, उसे 1 कम कर दिया।',
    },
    keptLaterDigits: {
      en: 'Did not change the later digits to zeros.',
      hi: 'बाद के अंकों को शून्य नहीं किया।',
    },
    droppedZeros: {
      en: 'Dropped the later digits instead of writing zeros.',
      hi: 'बाद के अंकों की जगह शून्य लिखने के बजाय उन्हें हटा दिया।',
    },
    extraZero: { en: 'Wrote one zero too many.', hi: 'एक शून्य अधिक लिख दिया।' },
  },
  ask: ({ number, place }) => {
    const key = roundedTo(number, place.size);
    const digit = digitAt(number, place.size / 10);
    const goesUp = digit >= 5;
    return {
      stem: {
        en: `A city has ${numeral(number)} people. Round this to the nearest ${place.en}.`,
        hi: `एक शहर की जनसंख्या ${numeral(number)} है। इसका निकटतम ${place.hi} तक सन्निकटन कीजिए।`,
      },
      key,
      wrong: {
        wrongWay: goesUp ? key - place.size : key + place.size,
        placeTooSmall: roundedTo(number, place.size / 10),
        placeTooLarge: roundedTo(number, place.size * 10),
        loweredTheDigit: goesUp ? null : key - place.size,
        keptLaterDigits: key + (number % place.size),
        droppedZeros: key / place.size,
        extraZero: key * 10,
      },
      steps: [
        {
          en: `The digit just right of the ${place.en}s place is ${digit}.`,
          hi: `${place.hi} के स्थान के ठीक दाईं ओर का अंक ${digit} है।`,
        },
        goesUp
          ? {
              en: `It is 5 or more, so round up to ${numeral(key)}.`,
              hi: `यह 5 या उससे अधिक है, इसलिए ऊपर वाली संख्या ${numeral(key)} लीजिए।`,
            }
          : {
              en: `It is less than 5, so round down to ${numeral(key)}.`,
              hi: `यह 5 से कम है, इसलिए नीचे वाली संख्या ${numeral(key)} लीजिए।`,
            },
      ],
    };
  },
  isRight: (rounded, { number, place }) =>
    rounded % place.size === 0 && Math.abs(rounded - number) < place.size / 2,
  flashcard: {
    front: {
      en: 'Which digit decides how a number is rounded?',
      hi: 'सन्निकटन किस अंक से तय होता है?',
    },
    back: {
      en: 'The one just right of the place. If it is 5 or more, round up.',
      hi: 'उस स्थान के ठीक दाईं ओर के अंक से। वह 5 या अधिक हो, तो ऊपर वाली संख्या लेते हैं।',
    },
  },
});
