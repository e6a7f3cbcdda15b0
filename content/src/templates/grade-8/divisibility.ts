import { template } from '../../generator/template';
import { range } from '../../generator/values';
import { digitsOf, numeral, sum } from '../../maths/numbers';
import { bracketed } from '../../maths/tex';

/** The ones digit is added, the tens digit subtracted, and so on. */
function alternatingSum(number: number): number {
  return number === 0 ? 0 : (number % 10) - alternatingSum(Math.floor(number / 10));
}

/** The total that the test for 9 or 11 gives, with 0 for the missing hundreds digit. */
function testTotal(head: number, tail: number, divisor: number): number {
  const known = head * 1000 + tail;
  return divisor === 9 ? sum(digitsOf(known)) : alternatingSum(known);
}

function shortOfAMultiple(total: number, divisor: number): number {
  return Math.ceil(total / divisor) * divisor - total;
}

function asDigit(number: number): number | null {
  return number >= 0 && number <= 9 ? number : null;
}

export const digitForNineOrEleven = template({
  id: 'digit-for-nine-or-eleven',
  topicId: 'maths-8-divisibility-tests',
  values: { head: range(10, 999), tail: range(10, 99), divisor: [9, 11] },
  // Leaves out the numbers that two digits fit, or none.
  when: ({ head, tail, divisor }) =>
    shortOfAMultiple(testTotal(head, tail, divisor), divisor) % 10 !== 0,
  difficulty: ({ divisor }) => (divisor === 9 ? 'easy' : 'hard'),
  mistakes: {
    gaveExcess: {
      en: 'Found how far the total is past a multiple, not how far short of the next.',
      hi: 'अगले गुणज तक की कमी के बजाय पिछले गुणज से अधिकता निकाल दी।',
    },
    otherTest: {
      en: 'Mixed up the tests for 9 and 11.',
      hi: '9 और 11 की जाँच के नियम आपस में बदल दिए।',
    },
    testForThree: {
      en: 'Made the digit sum a multiple of 3, but not of 9.',
      hi: 'अंकों का योग 3 का गुणज बनाया, पर 9 का नहीं।',
    },
    plainSum: {
      en: 'Made the plain sum of the digits a multiple of 11.',
      hi: 'अंकों के साधारण योग को 11 का गुणज बना दिया।',
    },
    missedLastDigit: { en: 'Left the last digit out of the total.', hi: 'योग में अंतिम अंक छोड़ दिया।' },
    totalOneShort: {
      en: 'Made the total of the known digits 1 too small.',
      hi: 'ज्ञात अंकों का योग 1 कम निकाला।',
    },
    totalOneOver: {
      en: 'Made the total of the known digits 1 too large.',
      hi: 'ज्ञात अंकों का योग 1 अधिक निकाला।',
    },
  },
  ask: ({ head, tail, divisor }) => {
    const total = testTotal(head, tail, divisor);
    const key = shortOfAMultiple(total, divisor);
    const other = divisor === 9 ? 11 : 9;
    return {
      stem: {
        en: `The number ${head}A${tail} is divisible by ${divisor}. What is the digit A?`,
        hi: `संख्या ${head}A${tail}, ${divisor} से विभाज्य है। अंक A क्या है?`,
      },
      key,
      wrong: {
        gaveExcess: asDigit(divisor - key),
        otherTest: asDigit(shortOfAMultiple(testTotal(head, tail, other), other)),
        testForThree: divisor === 9 ? (key + 3) % 9 : null,
        plainSum: divisor === 11 ? asDigit(shortOfAMultiple(testTotal(head, tail, 9), 11)) : null,
        missedLastDigit: asDigit(shortOfAMultiple(total - (tail % 10), divisor)),
        totalOneShort: asDigit(key + 1),
        totalOneOver: key - 1,
      },
      steps: [
        divisor === 9
          ? { en: `The digits add up to A + ${total}.`, hi: `अंकों का योग A + ${total} है।` }
          : {
              en: `From the right, add and subtract the digits in turn. That gives A + ${bracketed(total)}.`,
              hi: `दाईं ओर से अंकों को बारी-बारी से जोड़ने और घटाने पर A + ${bracketed(total)} मिलता है।`,
            },
        {
          en: `This must be a multiple of ${divisor}. A = ${key} makes it ${numeral(total + key)}.`,
          hi: `यह ${divisor} का गुणज होना चाहिए। A = ${key} रखने पर यह ${numeral(total + key)} होता है।`,
        },
      ],
    };
  },
  // Divides the whole number.
  isRight: (digit, { head, tail, divisor }) => Number(`${head}${digit}${tail}`) % divisor === 0,
  flashcard: {
    front: { en: 'What are the tests for 9 and for 11?', hi: '9 और 11 से विभाज्यता कैसे जाँचते हैं?' },
    back: {
      en: '9 must divide the sum of the digits. 11 must divide what you get by adding and subtracting them in turn.',
      hi: '9 के लिए अंकों का योग 9 से विभाज्य हो। 11 के लिए अंकों को बारी-बारी से जोड़ने-घटाने का परिणाम 11 से विभाज्य हो।',
    },
  },
});

export const remainderOfASumOrDifference = template({
  id: 'remainder-of-a-sum-or-difference',
  topicId: 'maths-8-remainders',
  values: { divisor: range(5, 15), first: range(1, 13), second: range(2, 14), sign: [1, -1] },
  when: ({ divisor, first, second, sign }) =>
    first < second && second < divisor && (sign < 0 || first + second >= divisor),
  difficulty: ({ sign }) => (sign > 0 ? 'medium' : 'hard'),
  mistakes: {
    onlyAdded: { en: 'Just added the two remainders.', hi: 'दोनों शेषफलों को केवल जोड़ दिया।' },
    smallerFromLarger: {
      en: 'Took the smaller remainder from the larger.',
      hi: 'बड़े शेषफल में से छोटा शेषफल घटा दिया।',
    },
    multiplied: { en: 'Found the remainder of the product.', hi: 'गुणनफल का शेषफल निकाल दिया।' },
    keptFirst: { en: 'Kept the remainder of m.', hi: 'm का शेषफल ही बता दिया।' },
    gaveDivisor: {
      en: 'Gave the divisor, but a remainder is always less than it.',
      hi: 'भाजक बता दिया, जबकि शेषफल हमेशा उससे छोटा होता है।',
    },
    cancelled: { en: 'Took the remainders to cancel out.', hi: 'मान लिया कि शेषफल आपस में कट जाते हैं।' },
  },
  ask: ({ divisor, first, second, sign }) => {
    const operator = sign > 0 ? '+' : '−';
    const combined = first + sign * second;
    const key = combined - sign * divisor;
    return {
      stem: {
        en: `Divided by ${divisor}, m leaves remainder ${first} and a smaller number n leaves ${second}. What remainder does m ${operator} n leave?`,
        hi: `${divisor} से भाग देने पर m का शेषफल ${first} और उससे छोटी संख्या n का शेषफल ${second} है। m ${operator} n का शेषफल क्या होगा?`,
      },
      key,
      wrong: {
        onlyAdded: first + second,
        smallerFromLarger: second - first,
        multiplied: (first * second) % divisor,
        keptFirst: first,
        gaveDivisor: divisor,
        cancelled: 0,
      },
      steps: [
        {
          en: `Only the remainders matter: ${first} ${operator} ${second} = ${numeral(combined)}.`,
          hi: `केवल शेषफलों को देखिए: ${first} ${operator} ${second} = ${numeral(combined)}।`,
        },
        sign > 0
          ? {
              en: `Take out one more ${divisor}: ${combined} − ${divisor} = ${key}.`,
              hi: `इसमें से एक बार और ${divisor} निकालिए: ${combined} − ${divisor} = ${key}।`,
            }
          : {
              en: `A remainder cannot be negative, so add ${divisor} to get ${key}.`,
              hi: `शेषफल ऋणात्मक नहीं होता, इसलिए ${divisor} जोड़ने पर ${key} मिलता है।`,
            },
      ],
    };
  },
  // Tries it on two actual numbers.
  isRight: (remainder, { divisor, first, second, sign }) =>
    (7 * divisor + first + sign * (2 * divisor + second)) % divisor === remainder,
  flashcard: {
    front: {
      en: 'How do you write a number that leaves remainder r when divided by d?',
      hi: 'd से भाग देने पर शेषफल r देने वाली संख्या कैसे लिखते हैं?',
    },
    back: { en: 'd × k + r, where k is a whole number.', hi: 'd × k + r, जहाँ k एक पूर्ण संख्या है।' },
  },
});
