import { template } from '../../generator/template';
import { range } from '../../generator/values';
import { lcm, wholeNumbers } from '../../maths/numbers';

function factorsExcept(number: number, hidden: number): number[] {
  return wholeNumbers(1, number).filter((factor) => number % factor === 0 && factor !== hidden);
}

export const completeListOfFactors = template({
  id: 'complete-list-of-factors',
  topicId: 'maths-5-factors',
  values: { hidden: range(3, 30), partner: range(2, 20) },
  when: ({ hidden, partner }) => hidden !== partner && hidden * partner <= 100,
  difficulty: ({ hidden, partner }) => (hidden * partner <= 36 ? 'easy' : 'medium'),
  mistakes: {
    gaveMultiple: {
      en: 'Gave a multiple of the number instead of a factor.',
      hi: 'गुणनखंड के बजाय संख्या का गुणज बता दिया।',
    },
    subtracted: {
      en: 'Subtracted the unpaired factor instead of dividing by it.',
      hi: 'बिना जोड़ी वाले गुणनखंड से भाग देने के बजाय उसे घटा दिया।',
    },
    tableTooFar: { en: 'Went one step too far in the times table.', hi: 'पहाड़े में एक कदम आगे चले गए।' },
    tableTooShort: {
      en: 'Stopped one step early in the times table.',
      hi: 'पहाड़े में एक कदम पहले रुक गए।',
    },
    gavePartner: {
      en: 'Gave the unpaired factor, not its missing partner.',
      hi: 'छूटे हुए साथी के बजाय बिना जोड़ी वाला गुणनखंड ही बता दिया।',
    },
  },
  ask: ({ hidden, partner }) => {
    const number = hidden * partner;
    const list = factorsExcept(number, hidden).join(', ');
    return {
      stem: {
        en: `One factor of ${number} is missing from this list: ${list}. Which is it?`,
        hi: `इस सूची में ${number} का एक गुणनखंड छूट गया है: ${list}। वह कौन-सा है?`,
      },
      key: hidden,
      wrong: {
        gaveMultiple: number * 2,
        subtracted: number - partner,
        tableTooFar: hidden + 1,
        tableTooShort: hidden - 1,
        gavePartner: partner,
      },
      steps: [
        {
          en: `Make pairs whose product is ${number}. The partner of ${partner} is missing.`,
          hi: `ऐसी जोड़ियाँ बनाइए जिनका गुणनफल ${number} हो। ${partner} का साथी छूटा हुआ है।`,
        },
        `${partner} × ${hidden} = ${number}`,
      ],
    };
  },
  // Divides by the option, and looks for it in the list.
  isRight: (option, { hidden, partner }) =>
    (hidden * partner) % option === 0 && !factorsExcept(hidden * partner, hidden).includes(option),
  flashcard: {
    front: { en: 'What is a factor of a number?', hi: 'किसी संख्या का गुणनखंड क्या होता है?' },
    back: {
      en: 'A number that divides it with no remainder.',
      hi: 'वह संख्या जिससे भाग देने पर कुछ शेष न बचे।',
    },
  },
});

const MEETINGS = [
  { count: 1, en: 'first', hi: 'पहली' },
  { count: 2, en: 'second', hi: 'दूसरी' },
  { count: 3, en: 'third', hi: 'तीसरी' },
];

export const commonLandingOfJumps = template({
  id: 'common-landing-of-jumps',
  topicId: 'maths-5-common-multiples',
  values: { frog: range(2, 10), rabbit: range(3, 12), meeting: MEETINGS },
  when: ({ frog, rabbit, meeting }) => frog < rabbit && lcm(frog, rabbit) * meeting.count <= 150,
  difficulty: ({ meeting }) => (meeting.count === 1 ? 'medium' : 'hard'),
  mistakes: {
    addedJumps: { en: 'Added the two jump lengths.', hi: 'दोनों छलाँगों की लंबाई जोड़ दी।' },
    skippedOne: { en: 'Skipped one of the common multiples.', hi: 'एक सार्व गुणज छोड़ दिया।' },
    usedProduct: {
      en: 'Took the product of the jumps as the first common multiple.',
      hi: 'छलाँगों के गुणनफल को पहला सार्व गुणज मान लिया।',
    },
    frogBefore: {
      en: 'Stopped one frog jump early, where only the frog lands.',
      hi: 'मेंढक की एक छलाँग पहले रुक गए, जहाँ केवल मेंढक पहुँचता है।',
    },
    frogAfter: {
      en: 'Went one frog jump too far, where only the frog lands.',
      hi: 'मेंढक की एक छलाँग आगे चले गए, जहाँ केवल मेंढक पहुँचता है।',
    },
    countedZero: {
      en: 'Counted the start, 0, as a common multiple.',
      hi: 'शुरू के 0 को भी सार्व गुणज गिन लिया।',
    },
  },
  ask: ({ frog, rabbit, meeting }) => {
    const first = lcm(frog, rabbit);
    const key = first * meeting.count;
    const common = `${first}, ${first * 2}, ${first * 3}, …`;
    return {
      stem: {
        en: `From 0, a frog jumps ${frog} at a time and a rabbit ${rabbit} at a time. What is the ${meeting.en} number after 0 on which both land?`,
        hi: `0 से एक मेंढक ${frog}-${frog} की और एक खरगोश ${rabbit}-${rabbit} की छलाँग लगाता है। 0 के बाद वह ${meeting.hi} संख्या कौन-सी है जिस पर दोनों पहुँचते हैं?`,
      },
      key,
      wrong: {
        addedJumps: frog + rabbit,
        skippedOne: key + first,
        usedProduct: frog * rabbit * meeting.count,
        frogBefore: key - frog,
        frogAfter: key + frog,
        countedZero: meeting.count > 1 ? key - first : null,
      },
      steps: [
        {
          en: `The first multiple of ${rabbit} that is also a multiple of ${frog} is ${first}.`,
          hi: `${rabbit} का पहला गुणज जो ${frog} का भी गुणज है, ${first} है।`,
        },
        {
          en: `Both land on ${common}, and the ${meeting.en} of these is ${key}.`,
          hi: `दोनों ${common} पर पहुँचते हैं। इनमें ${meeting.hi} संख्या ${key} है।`,
        },
      ],
    };
  },
  // Tries every number up to the option.
  isRight: (option, { frog, rabbit, meeting }) => {
    const shared = wholeNumbers(1, option).filter(
      (spot) => spot % frog === 0 && spot % rabbit === 0,
    );
    return shared[meeting.count - 1] === option;
  },
  flashcard: {
    front: {
      en: 'What is a common multiple of two numbers?',
      hi: 'दो संख्याओं का सार्व गुणज क्या होता है?',
    },
    back: {
      en: 'A number that is in the times tables of both.',
      hi: 'वह संख्या जो दोनों के पहाड़ों में आती है।',
    },
  },
});
