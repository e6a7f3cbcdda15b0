import { template } from '../../generator/template';
import { range } from '../../generator/values';
import { borrowWithoutReducing, subtractSmallerFromLarger } from '../../maths/column-slips';
import { exact, numeral } from '../../maths/numbers';

const SMALL_PLACES = [
  { inOne: 100, en: 'hundredths', hi: 'शतांश' },
  { inOne: 1000, en: 'thousandths', hi: 'सहस्रांश' },
];

export const buildADecimalFromPlaces = template({
  id: 'build-a-decimal-from-places',
  topicId: 'maths-7-decimal-place-value',
  values: { ones: range(2, 30), tenths: range(2, 15), small: range(2, 19), place: SMALL_PLACES },
  difficulty: ({ tenths, small }) => (tenths < 10 && small < 10 ? 'easy' : 'medium'),
  numbers: 'decimal',
  mistakes: {
    lastPartTooLarge: {
      en: 'Put the last part one place too far left.',
      hi: 'अंतिम भाग को एक स्थान अधिक बाईं ओर रख दिया।',
    },
    lastPartTooSmall: {
      en: 'Put the last part one place too far right.',
      hi: 'अंतिम भाग को एक स्थान अधिक दाईं ओर रख दिया।',
    },
    sideBySide: {
      en: 'Wrote the numbers side by side, ignoring their places.',
      hi: 'स्थानीय मान देखे बिना संख्याएँ साथ-साथ लिख दीं।',
    },
    tenthsAsHundredths: { en: 'Counted the tenths as hundredths.', hi: 'दशांशों को शतांश मान लिया।' },
    tenthsAsTens: { en: 'Counted the tenths as tens.', hi: 'दशांशों को दहाइयाँ मान लिया।' },
    onesAsTenths: { en: 'Counted the ones as tenths.', hi: 'इकाइयों को दशांश मान लिया।' },
    lastPartAsOnes: { en: 'Counted the last part as ones.', hi: 'अंतिम भाग को इकाइयाँ मान लिया।' },
  },
  ask: ({ ones, tenths, small, place }) => {
    const [middle, last] = [tenths / 10, small / place.inOne];
    const key = ones + middle + last;
    return {
      stem: {
        en: `Write ${ones} ones + ${tenths} tenths + ${small} ${place.en} as a decimal.`,
        hi: `${ones} इकाई + ${tenths} दशांश + ${small} ${place.hi} को दशमलव रूप में लिखिए।`,
      },
      key,
      wrong: {
        lastPartTooLarge: ones + middle + last * 10,
        lastPartTooSmall: ones + middle + last / 10,
        sideBySide: Number(`${ones}.${tenths}${small}`),
        tenthsAsHundredths: ones + middle / 10 + last,
        tenthsAsTens: ones + tenths * 10 + last,
        onesAsTenths: ones / 10 + middle + last,
        lastPartAsOnes: ones + middle + small,
      },
      steps: [
        {
          en: `${tenths} tenths = ${middle} and ${small} ${place.en} = ${last}.`,
          hi: `${tenths} दशांश = ${middle} और ${small} ${place.hi} = ${last}।`,
        },
        `${ones} + ${middle} + ${last} = ${numeral(key)}`,
      ],
    };
  },
  // Counts everything in the smallest place.
  isRight: (decimal, { ones, tenths, small, place }) =>
    exact(decimal * place.inOne) === (ones * 10 + tenths) * (place.inOne / 10) + small,
  flashcard: {
    front: {
      en: 'Name the first three places after the decimal point.',
      hi: 'दशमलव बिंदु के बाद के पहले तीन स्थान कौन-से हैं?',
    },
    back: { en: 'Tenths, hundredths, thousandths.', hi: 'दशांश, शतांश, सहस्रांश।' },
  },
});

export const subtractUnlikeDecimals = template({
  id: 'subtract-unlike-decimals',
  topicId: 'maths-7-adding-and-subtracting-decimals',
  values: { tenths: range(31, 399), hundredths: range(101, 1999) },
  when: ({ tenths, hundredths }) =>
    tenths % 10 !== 0 && hundredths % 10 !== 0 && tenths * 10 > hundredths + 100,
  difficulty: ({ tenths, hundredths }) =>
    (tenths % 10) * 10 > hundredths % 100 ? 'medium' : 'hard',
  numbers: 'decimal',
  mistakes: {
    added: { en: 'Added instead of subtracting.', hi: 'घटाने के बजाय जोड़ दिया।' },
    smallerFromLarger: {
      en: 'Took the smaller digit from the larger in every place.',
      hi: 'हर स्थान पर बड़े अंक में से छोटा अंक घटा दिया।',
    },
    didNotReduce: {
      en: 'Borrowed without reducing the digit that lent.',
      hi: 'उधार लिया, पर उधार देने वाला अंक कम नहीं किया।',
    },
    zeroBeforeTenths: {
      en: 'Put the extra zero before the tenths digit, not after it.',
      hi: 'अतिरिक्त शून्य दशांश के अंक के बाद लगाने के बजाय पहले लगा दिया।',
    },
    extraBorrow: {
      en: 'Took 1 too many from the ones.',
      hi: 'इकाइयों में से 1 अधिक घटा दिया।',
    },
    countedPlaces: {
      en: 'Added up the decimal places, as in multiplication.',
      hi: 'गुणा की तरह दशमलव स्थानों की संख्या जोड़ दी।',
    },
  },
  ask: ({ tenths, hundredths }) => {
    const [roll, cut] = [tenths / 10, hundredths / 100];
    const key = (tenths * 10 - hundredths) / 100;
    return {
      stem: {
        en: `A tailor cuts ${cut} m from ${roll} m of cloth. How much is left?`,
        hi: `एक दर्ज़ी ${roll} m कपड़े में से ${cut} m काट लेता है। कितना कपड़ा बचा?`,
      },
      key,
      wrong: {
        added: roll + cut,
        smallerFromLarger: subtractSmallerFromLarger(tenths * 10, hundredths) / 100,
        didNotReduce: borrowWithoutReducing(tenths * 10, hundredths) / 100,
        zeroBeforeTenths: Math.floor(roll) + (tenths % 10) / 100 - cut,
        extraBorrow: key - 1,
        countedPlaces: key / 10,
      },
      steps: [
        {
          en: `Write ${roll} as ${roll}0 and line up the decimal points.`,
          hi: `${roll} को ${roll}0 लिखिए और दशमलव बिंदु एक सीध में रखिए।`,
        },
        `${roll}0 m − ${cut} m = ${key} m`,
      ],
    };
  },
  show: (length) => `${numeral(length)} m`,
  isRight: (left, { tenths, hundredths }) => exact(left * 100 + hundredths) === tenths * 10,
  flashcard: {
    front: {
      en: 'How do you set out decimals to add or subtract them?',
      hi: 'जोड़ने या घटाने के लिए दशमलव संख्याएँ कैसे लिखते हैं?',
    },
    back: {
      en: 'Point under point, with zeros in the empty places.',
      hi: 'बिंदु के नीचे बिंदु, और खाली स्थानों में शून्य।',
    },
  },
});
