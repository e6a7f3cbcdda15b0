import { template } from '../../generator/template';
import { range } from '../../generator/values';
import { numeral, wholeNumbers } from '../../maths/numbers';

/** Whether `divisor` divides a number depends only on the number's last `places` digits. */
const DIVISIBILITY_TESTS = [
  { divisor: 4, places: 2, digits: { en: 'last two digits', hi: 'अंतिम दो अंक' } },
  { divisor: 5, places: 1, digits: { en: 'last digit', hi: 'अंतिम अंक' } },
  { divisor: 8, places: 3, digits: { en: 'last three digits', hi: 'अंतिम तीन अंक' } },
];

export const nextDivisibleNumber = template({
  id: 'next-divisible-number',
  topicId: 'maths-6-divisibility-tests',
  values: { number: range(1001, 9990), test: DIVISIBILITY_TESTS },
  when: ({ number, test }) => number % test.divisor !== 0,
  difficulty: ({ test }) => {
    if (test.divisor === 5) return 'easy';
    return test.divisor === 4 ? 'medium' : 'hard';
  },
  mistakes: {
    wentDown: {
      en: 'Took the multiple just before the number.',
      hi: 'संख्या से ठीक पहले वाला गुणज ले लिया।',
    },
    skippedOne: {
      en: 'Skipped the first multiple after the number.',
      hi: 'संख्या के बाद का पहला गुणज छोड़ दिया।',
    },
    addedDivisor: { en: 'Added the divisor to the number.', hi: 'संख्या में भाजक जोड़ दिया।' },
    nextTen: {
      en: 'Took the next number that ends in 0.',
      hi: '0 पर समाप्त होने वाली अगली संख्या ले ली।',
    },
    onlyEven: {
      en: 'Took the next even number without testing it.',
      hi: 'बिना जाँचे अगली सम संख्या ले ली।',
    },
    countedTheStart: {
      en: 'Counted the number itself while counting on.',
      hi: 'आगे गिनते समय दी गई संख्या को भी गिन लिया।',
    },
  },
  ask: ({ number, test: { divisor, places, digits } }) => {
    const lastDigits = String(number).slice(-places);
    const tail = Number(lastDigits);
    const remainder = tail % divisor;
    const needed = divisor - remainder;
    const next = number + needed;
    return {
      stem: {
        en: `What is the first number after ${number} that is divisible by ${divisor}?`,
        hi: `${number} के बाद ${divisor} से विभाज्य पहली संख्या कौन-सी है?`,
      },
      key: next,
      wrong: {
        wentDown: number - remainder,
        skippedOne: next + divisor,
        addedDivisor: number + divisor,
        nextTen: number + 10 - (number % 10),
        onlyEven: number + 2 - (number % 2),
        countedTheStart: needed > 1 ? next - 1 : null,
      },
      steps: [
        {
          en: `For ${divisor}, look only at the ${digits.en}: ${lastDigits}.`,
          hi: `${divisor} के लिए केवल ${digits.hi} देखिए: ${lastDigits}।`,
        },
        {
          en: `The next multiple of ${divisor} is ${tail + needed}, which is ${needed} more.`,
          hi: `${divisor} का अगला गुणज ${tail + needed} है, जो ${needed} अधिक है।`,
        },
        `${number} + ${needed} = ${numeral(next)}`,
      ],
    };
  },
  // Divides each whole number in turn.
  isRight: (option, { number, test: { divisor } }) =>
    option === wholeNumbers(number + 1, number + divisor).find((each) => each % divisor === 0),
  flashcard: {
    front: {
      en: 'Which digits decide divisibility by 5, by 4 and by 8?',
      hi: '5, 4 और 8 से विभाज्यता किन अंकों से तय होती है?',
    },
    back: {
      en: 'By 5: the last digit. By 4: the last two. By 8: the last three.',
      hi: '5 से: अंतिम अंक। 4 से: अंतिम दो अंक। 8 से: अंतिम तीन अंक।',
    },
  },
});
