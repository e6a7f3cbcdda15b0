import type { Figure } from '@clicker/core/rows/figure';
import type { Bilingual, TemplateLanguage } from '../../bilingual';
import { tallyChart } from '../../figures/tally-chart';
import { difficultyBySize } from '../../generator/difficulty-by-size';
import { template } from '../../generator/template';
import { range } from '../../generator/values';
import { digitAt } from '../../maths/numbers';

const COWS = { en: 'Cows', hi: 'गायें' };
const GOATS = { en: 'Goats', hi: 'बकरियाँ' };

function herdChart(cows: number, goats: number, language: TemplateLanguage): Figure {
  return tallyChart([
    { name: COWS[language], count: cows },
    { name: GOATS[language], count: goats },
  ]);
}

function inFives(count: number): string {
  const bundles = `${Math.floor(count / 5)} × 5`;
  return count % 5 === 0 ? `${bundles} = ${count}` : `${bundles} + ${count % 5} = ${count}`;
}

export const countAHerdFromTallyMarks = template({
  id: 'count-a-herd-from-tally-marks',
  topicId: 'maths-3-tally-marks',
  values: { cows: range(5, 25), goats: range(5, 25) },
  difficulty: ({ cows, goats }) => difficultyBySize(cows + goats, { medium: 23, hard: 36 }),
  mistakes: {
    bundleAsFour: {
      en: 'Counted each bundle as 4, missing the line across it.',
      hi: 'तिरछी रेखा छोड़कर हर बंडल को 4 गिना।',
    },
    bundleAsTen: { en: 'Counted each bundle as 10.', hi: 'हर बंडल को 10 गिना।' },
    bundleAsOne: { en: 'Counted each bundle as 1.', hi: 'हर बंडल को 1 गिना।' },
    bundleTwice: { en: 'Counted one bundle twice.', hi: 'एक बंडल दो बार गिन लिया।' },
    markTwice: { en: 'Counted one mark twice.', hi: 'एक चिह्न दो बार गिन लिया।' },
    onlyCows: { en: 'Counted only the cows.', hi: 'केवल गायें गिनीं।' },
  },
  ask: ({ cows, goats }) => {
    const total = cows + goats;
    const bundles = Math.floor(cows / 5) + Math.floor(goats / 5);
    return {
      stem: {
        en: 'A herder made one mark for each animal. How many animals are there in all?',
        hi: 'एक चरवाहे ने हर पशु के लिए एक चिह्न बनाया। कुल कितने पशु हैं?',
      },
      figure: (language) => herdChart(cows, goats, language),
      key: total,
      wrong: {
        bundleAsFour: total - bundles,
        bundleAsTen: total + 5 * bundles,
        bundleAsOne: total - 4 * bundles,
        bundleTwice: total + 5,
        markTwice: total + 1,
        onlyCows: cows,
      },
      steps: [
        {
          en: `A bundle is 5 marks. Cows: ${inFives(cows)}.`,
          hi: `एक बंडल में 5 चिह्न हैं। गायें: ${inFives(cows)}।`,
        },
        { en: `Goats: ${inFives(goats)}.`, hi: `बकरियाँ: ${inFives(goats)}।` },
        `${cows} + ${goats} = ${total}`,
      ],
    };
  },
  // Counts the lines in the drawing.
  isRight: (total, { cows, goats }) =>
    total === herdChart(cows, goats, 'en').shapes.filter(({ kind }) => kind === 'line').length,
  flashcard: {
    front: {
      en: 'What do four tally marks with a line across them stand for?',
      hi: 'चार खड़ी रेखाएँ और उन्हें काटती एक तिरछी रेखा कितना दर्शाती हैं?',
    },
    back: '5',
  },
});

const ENGLISH_ONES = ['one', 'two', 'three', 'four', 'five', 'six', 'seven', 'eight', 'nine'];

/** From the twenties on. Hindi has a name of its own for each number. */
const DECADES = [
  { en: 'twenty', hi: 'बीस इक्कीस बाईस तेईस चौबीस पच्चीस छब्बीस सत्ताईस अट्ठाईस उनतीस' },
  { en: 'thirty', hi: 'तीस इकतीस बत्तीस तैंतीस चौंतीस पैंतीस छत्तीस सैंतीस अड़तीस उनतालीस' },
  { en: 'forty', hi: 'चालीस इकतालीस बयालीस तैंतालीस चवालीस पैंतालीस छियालीस सैंतालीस अड़तालीस उनचास' },
  { en: 'fifty', hi: 'पचास इक्यावन बावन तिरपन चौवन पचपन छप्पन सत्तावन अट्ठावन उनसठ' },
  { en: 'sixty', hi: 'साठ इकसठ बासठ तिरसठ चौंसठ पैंसठ छियासठ सड़सठ अड़सठ उनहत्तर' },
  { en: 'seventy', hi: 'सत्तर इकहत्तर बहत्तर तिहत्तर चौहत्तर पचहत्तर छिहत्तर सतहत्तर अठहत्तर उन्यासी' },
  { en: 'eighty', hi: 'अस्सी इक्यासी बयासी तिरासी चौरासी पचासी छियासी सत्तासी अट्ठासी नवासी' },
  { en: 'ninety', hi: 'नब्बे इक्यानवे बानवे तिरानवे चौरानवे पचानवे छियानवे सत्तानवे अट्ठानवे निन्यानवे' },
];

function nameOf(number: number): Bilingual {
  const decade = DECADES[digitAt(number, 10) - 2];
  const ones = number % 10;
  return {
    en: [decade?.en, ENGLISH_ONES[ones - 1]].filter(Boolean).join('-'),
    hi: decade?.hi.split(' ')[ones] ?? '',
  };
}

/** How the English word for each digit begins, in the tens and in the ones alike. */
const BEGINNINGS = ['', 'on', 'tw', 'th', 'fo', 'fi', 'si', 'se', 'ei', 'ni'];

export const writeANumberNameInDigits = template({
  id: 'write-a-name-up-to-99-in-digits',
  topicId: 'maths-3-number-names',
  values: { number: range(20, 99) },
  difficulty: 'easy',
  mistakes: {
    reversed: { en: 'Wrote the digits in the wrong order.', hi: 'अंक उलटे क्रम में लिखे।' },
    tensInFull: {
      en: 'Wrote the tens in full, and the ones after them.',
      hi: 'दहाई वाली संख्या पूरी लिखकर उसके आगे इकाई लिख दी।',
    },
    onlyTens: { en: 'Left out the ones.', hi: 'इकाइयाँ छोड़ दीं।' },
    nextTen: {
      en: 'Mixed up the name with that of the number 10 more.',
      hi: 'इसे 10 अधिक वाली संख्या का नाम समझ लिया।',
    },
    tenBefore: {
      en: 'Mixed up the name with that of the number 10 less.',
      hi: 'इसे 10 कम वाली संख्या का नाम समझ लिया।',
    },
  },
  ask: ({ number }) => {
    const { en, hi } = nameOf(number);
    const [tens, ones] = [digitAt(number, 10), number % 10];
    return {
      stem: { en: `How is “${en}” written in digits?`, hi: `“${hi}” को अंकों में कैसे लिखेंगे?` },
      key: number,
      wrong: {
        reversed: ones > 0 ? ones * 10 + tens : null,
        tensInFull: tens * 100 + ones,
        onlyTens: tens * 10,
        nextTen: number + 10,
        tenBefore: number - 10,
      },
      steps: [
        {
          en: `In ${en}, the tens digit is ${tens} and the ones digit is ${ones}.`,
          hi: `${hi} में दहाई का अंक ${tens} और इकाई का अंक ${ones} है।`,
        },
        `${tens * 10} + ${ones} = ${number}`,
      ],
    };
  },
  // Reads the English name back, a word at a time.
  isRight: (option, { number }) => {
    const [tens = 0, ones = 0] = nameOf(number)
      .en.split('-')
      .map((word) => BEGINNINGS.indexOf(word.slice(0, 2)));
    return option === tens * 10 + ones;
  },
  flashcard: {
    front: {
      en: 'Which digit is written first in a two-digit number?',
      hi: 'दो अंकों की संख्या में पहले कौन-सा अंक लिखते हैं?',
    },
    back: { en: 'The tens digit. Forty-two is 42.', hi: 'दहाई का अंक। बयालीस को 42 लिखते हैं।' },
  },
});
