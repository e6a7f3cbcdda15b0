import { template } from '../../generator/template';
import { range } from '../../generator/values';
import { hopsBetween } from '../../maths/counting';
import { sum } from '../../maths/numbers';

const THROWS = 14;

/** The throws are the digits of one number in base 6, so that a single value chooses them all. */
function throwsOf(code: number): number[] {
  return Array.from(code.toString(6).padStart(THROWS, '0'), (digit) => Number(digit) + 1);
}

export const countDiceThrows = template({
  id: 'count-dice-throws',
  topicId: 'maths-6-frequency',
  values: { code: range(0, 6 ** THROWS - 1), face: range(3, 5), orMore: [false, true] },
  when: ({ code, face }) => throwsOf(code).filter((thrown) => thrown === face).length >= 2,
  difficulty: ({ orMore }) => (orMore ? 'medium' : 'easy'),
  mistakes: {
    stoppedHalfway: {
      en: 'Counted only the first half of the list.',
      hi: 'सूची के केवल पहले आधे भाग में गिना।',
    },
    onlyGreater: {
      en: 'Counted only the throws that are greater than the number.',
      hi: 'केवल उस संख्या से बड़े परिणाम गिने।',
    },
    countedOthers: {
      en: 'Counted all the other throws instead.',
      hi: 'पूछे गए परिणामों के बजाय बाकी परिणाम गिने।',
    },
    addedFaces: {
      en: 'Added the numbers instead of counting them.',
      hi: 'संख्याओं को गिनने के बजाय जोड़ दिया।',
    },
    missedOne: { en: 'Missed one throw.', hi: 'एक परिणाम छोड़ दिया।' },
    oneTwice: { en: 'Counted one throw twice.', hi: 'एक परिणाम दो बार गिन लिया।' },
  },
  ask: ({ code, face, orMore }) => {
    const throws = throwsOf(code);
    const equal = throws.filter((thrown) => thrown === face);
    const wanted = orMore ? throws.filter((thrown) => thrown >= face) : equal;
    const count = wanted.length;
    const asked = orMore
      ? { en: `${face} or more`, hi: `${face} या उससे अधिक` }
      : { en: `${face}`, hi: `${face}` };
    return {
      stem: {
        en: `A die was thrown ${THROWS} times: ${throws.join(', ')}. How many times did it show ${asked.en}?`,
        hi: `एक पासा ${THROWS} बार फेंका गया: ${throws.join(', ')}। इनमें ${asked.hi} कितनी बार आया?`,
      },
      key: count,
      wrong: {
        stoppedHalfway: throws.slice(0, THROWS / 2).filter((thrown) => wanted.includes(thrown))
          .length,
        onlyGreater: orMore ? count - equal.length : null,
        countedOthers: THROWS - count,
        addedFaces: sum(wanted),
        missedOne: count - 1,
        oneTwice: count + 1,
      },
      steps: [
        {
          en: `Make a tally mark for each throw of ${asked.en}: ${wanted.join(', ')}.`,
          hi: `जब भी ${asked.hi} आए, एक मिलान चिह्न लगाइए: ${wanted.join(', ')}।`,
        },
        { en: `There are ${count} tally marks.`, hi: `कुल ${count} मिलान चिह्न हैं।` },
      ],
    };
  },
  // Strikes the unwanted faces out of the written list.
  isRight: (option, { code, face, orMore }) => {
    const unwanted = new RegExp(`[^${face}-${orMore ? 6 : face}]`, 'g');
    return option === throwsOf(code).join('').replace(unwanted, '').length;
  },
  flashcard: {
    front: { en: 'What is the frequency of a value?', hi: 'किसी मान की बारंबारता क्या होती है?' },
    back: {
      en: 'The number of times it occurs in the data.',
      hi: 'वह मान आँकड़ों में जितनी बार आता है।',
    },
  },
});

export const workOutBarScale = template({
  id: 'work-out-bar-scale',
  topicId: 'maths-6-graph-scales',
  values: {
    known: range(2, 12),
    asked: range(2, 15),
    scale: [4, 5, 10, 15, 20, 25, 50, 100, 200, 250, 500],
  },
  when: ({ known, asked }) => known !== asked,
  difficulty: ({ scale }) => ([5, 10, 20, 50, 100].includes(scale) ? 'medium' : 'hard'),
  mistakes: {
    wholeBarAsUnit: {
      en: 'Took the whole first bar as 1 unit.',
      hi: 'पूरे पहले दंड को 1 इकाई मान लिया।',
    },
    bothBars: { en: 'Found the total of both bars.', hi: 'दोनों दंडों का योग निकाल दिया।' },
    unitTooMany: { en: 'Counted one unit too many.', hi: 'एक इकाई अधिक गिन ली।' },
    gaveScale: {
      en: 'Stopped after finding what 1 unit shows.',
      hi: '1 इकाई का मान निकालकर रुक गए।',
    },
    addedScale: {
      en: 'Added the scale to the length instead of multiplying.',
      hi: 'लंबाई को पैमाने से गुणा करने के बजाय दोनों को जोड़ दिया।',
    },
    onlyDifference: {
      en: 'Found only the difference between the bars.',
      hi: 'केवल दोनों दंडों का अंतर निकाला।',
    },
  },
  ask: ({ known, asked, scale }) => {
    const [shown, answer] = [known * scale, asked * scale];
    return {
      stem: {
        en: `In a bar graph, a bar ${known} units long shows ${shown} trees. How many trees does a bar ${asked} units long show?`,
        hi: `एक दंड आलेख में ${known} इकाई लंबा दंड ${shown} पेड़ दर्शाता है। ${asked} इकाई लंबा दंड कितने पेड़ दर्शाएगा?`,
      },
      key: answer,
      wrong: {
        wholeBarAsUnit: shown * asked,
        bothBars: shown + answer,
        unitTooMany: answer + scale,
        gaveScale: scale,
        addedScale: scale + asked,
        onlyDifference: Math.abs(answer - shown),
      },
      steps: [
        {
          en: `1 unit shows ${shown} ÷ ${known} = ${scale} trees.`,
          hi: `1 इकाई ${shown} ÷ ${known} = ${scale} पेड़ दर्शाती है।`,
        },
        {
          en: `${asked} units show ${asked} × ${scale} = ${answer} trees.`,
          hi: `${asked} इकाइयाँ ${asked} × ${scale} = ${answer} पेड़ दर्शाती हैं।`,
        },
      ],
    };
  },
  // Builds a bar for the option one unit at a time, and counts the units.
  isRight: (option, { asked, scale }) => hopsBetween(0, option, scale) === asked,
  flashcard: {
    front: {
      en: 'What does the scale of a bar graph tell you?',
      hi: 'दंड आलेख का पैमाना क्या बताता है?',
    },
    back: { en: 'How much 1 unit of length stands for.', hi: '1 इकाई लंबाई कितना मान दर्शाती है।' },
  },
});
