import type { Bilingual } from '../../bilingual';
import { template } from '../../generator/template';
import { range } from '../../generator/values';
import { numeral, sum } from '../../maths/numbers';

function expandedParts(digits: number[]): number[] {
  return digits.map((digit, index) => digit * 10 ** (4 - index)).filter((part) => part > 0);
}

export const buildFiveDigitNumber = template({
  id: 'build-five-digit-number',
  topicId: 'maths-5-place-value',
  values: {
    first: range(1, 9),
    thousands: range(0, 9),
    hundreds: range(0, 9),
    tens: range(0, 9),
    ones: range(1, 9),
  },
  when: ({ thousands, hundreds, tens }) => [thousands, hundreds, tens].includes(0),
  difficulty: ({ thousands }) => (thousands === 0 ? 'medium' : 'easy'),
  mistakes: {
    leftOutZeros: { en: 'Did not write 0 in an empty place.', hi: 'खाली स्थान पर 0 नहीं लिखा।' },
    zerosAtEnd: {
      en: 'Wrote 0 at the end instead of in the empty place.',
      hi: '0 को खाली स्थान के बजाय अंत में लिख दिया।',
    },
    onesAsTens: { en: 'Counted the ones as tens.', hi: 'इकाइयों को दहाइयाँ मान लिया।' },
    readAsLakhs: { en: 'Read the ten thousands as lakhs.', hi: 'दस हज़ार को लाख पढ़ लिया।' },
    readAsThousands: { en: 'Read the ten thousands as thousands.', hi: 'दस हज़ार को हज़ार पढ़ लिया।' },
    leftOutOnes: { en: 'Left out the ones.', hi: 'इकाइयाँ छोड़ दीं।' },
  },
  ask: ({ first, thousands, hundreds, tens, ones }) => {
    const digits = [first, thousands, hundreds, tens, ones];
    const number = Number(digits.join(''));
    const expanded = expandedParts(digits).map(numeral).join(' + ');
    const withoutZeros = digits.filter((digit) => digit > 0).join('');
    return {
      stem: { en: `Which number is ${expanded}?`, hi: `${expanded} से कौन-सी संख्या बनती है?` },
      key: number,
      wrong: {
        leftOutZeros: Number(withoutZeros),
        zerosAtEnd: Number(withoutZeros.padEnd(5, '0')),
        onesAsTens: number - ones + ones * 10,
        readAsLakhs: first * 100_000 + (number % 10_000),
        readAsThousands: first * 1000 + (number % 10_000),
        leftOutOnes: number - ones,
      },
      steps: [
        {
          en: `Write the digits from ten thousands to ones, with 0 in an empty place: ${digits.join(', ')}.`,
          hi: `दस हज़ार से इकाई तक के अंक लिखिए, खाली स्थान पर 0 रखिए: ${digits.join(', ')}।`,
        },
        `${expanded} = ${numeral(number)}`,
      ],
    };
  },
  // Adds the parts up, where `ask` wrote the digits side by side.
  isRight: (option, { first, thousands, hundreds, tens, ones }) =>
    option === sum(expandedParts([first, thousands, hundreds, tens, ones])),
  flashcard: {
    front: {
      en: 'Name the places of a 5-digit number from the left.',
      hi: '5 अंकों की संख्या के स्थान बाईं ओर से बताइए।',
    },
    back: {
      en: 'Ten thousands, thousands, hundreds, tens, ones',
      hi: 'दस हज़ार, हज़ार, सैकड़ा, दहाई, इकाई',
    },
  },
});

const PLACES = [10, 100, 1000] as const;

const PLACE_NAMES: Record<(typeof PLACES)[number], Bilingual> = {
  10: { en: 'ten', hi: 'दहाई' },
  100: { en: 'hundred', hi: 'सैकड़े' },
  1000: { en: 'thousand', hi: 'हज़ार' },
};

export const roundFiveDigitNumber = template({
  id: 'round-five-digit-number',
  topicId: 'maths-5-rounding',
  values: { number: range(10_001, 98_999), place: PLACES },
  when: ({ number, place }) => number % (place / 2) !== 0,
  difficulty: ({ number, place }) => (place > 10 && number % place > place / 2 ? 'hard' : 'medium'),
  mistakes: {
    wrongWay: {
      en: 'Chose the farther neighbour instead of the nearer one.',
      hi: 'पास वाली संख्या के बजाय दूर वाली संख्या चुन ली।',
    },
    toTen: { en: 'Rounded to the nearest ten instead.', hi: 'पूछे गए स्थान के बजाय निकटतम दहाई ले ली।' },
    toHundred: {
      en: 'Rounded to the nearest hundred instead.',
      hi: 'पूछे गए स्थान के बजाय निकटतम सैकड़ा ले लिया।',
    },
    toThousand: {
      en: 'Rounded to the nearest thousand instead.',
      hi: 'पूछे गए स्थान के बजाय निकटतम हज़ार ले लिया।',
    },
    keptLaterDigits: {
      en: 'Raised the digit, but did not make the digits after it 0.',
      hi: 'अंक बढ़ाया, पर उसके बाद के अंकों को 0 नहीं किया।',
    },
    loweredTheDigit: {
      en: 'Lowered the digit by 1 when it should stay the same.',
      hi: 'जिस अंक को वैसा ही रहना था, उसे 1 कम कर दिया।',
    },
  },
  ask: ({ number, place }) => {
    const nearest = (unit: number): number => Math.round(number / unit) * unit;
    const below = number - (number % place);
    const above = below + place;
    const key = nearest(place);
    return {
      stem: {
        en: `Round ${numeral(number)} to the nearest ${PLACE_NAMES[place].en}.`,
        hi: `${numeral(number)} का निकटतम ${PLACE_NAMES[place].hi} तक सन्निकटन कीजिए।`,
      },
      key,
      wrong: {
        wrongWay: key === above ? below : above,
        toTen: nearest(10),
        toHundred: nearest(100),
        toThousand: nearest(1000),
        keptLaterDigits: key === above ? number + place : null,
        loweredTheDigit: key === below ? below - place : null,
      },
      steps: [
        {
          en: `${numeral(number)} lies between ${numeral(below)} and ${numeral(above)}.`,
          hi: `दी गई संख्या ${numeral(below)} और ${numeral(above)} के बीच है।`,
        },
        {
          en: `It is nearer to ${numeral(key)}, which is only ${Math.abs(key - number)} away.`,
          hi: `यह ${numeral(key)} के अधिक पास है, जो केवल ${Math.abs(key - number)} दूर है।`,
        },
      ],
    };
  },
  isRight: (option, { number, place }) =>
    option % place === 0 && Math.abs(option - number) < place / 2,
  flashcard: {
    front: { en: 'When is a number rounded up?', hi: 'सन्निकटन में बड़ी वाली संख्या कब लेते हैं?' },
    back: {
      en: 'When the digit just after the rounding place is 5 or more.',
      hi: 'जब उस स्थान के ठीक दाईं ओर का अंक 5 या उससे अधिक हो।',
    },
  },
});
