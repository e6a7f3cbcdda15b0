import { template } from '../../generator/template';
import { range } from '../../generator/values';
import { exact, sum } from '../../maths/numbers';

const RUNS = range(0, 60);
const HEIGHT = range(130, 165);

export const meanOfFiveInnings = template({
  id: 'mean-of-five-innings',
  topicId: 'maths-7-mean',
  values: { a: RUNS, b: RUNS, c: RUNS, d: RUNS, e: RUNS },
  when: (runs) => new Set(Object.values(runs)).size >= 4,
  difficulty: (runs) => (sum(Object.values(runs)) % 5 === 0 ? 'easy' : 'medium'),
  numbers: 'decimal',
  mistakes: {
    gaveTotal: { en: 'Did not divide the total.', hi: 'योग को भाग नहीं दिया।' },
    dividedByFour: {
      en: 'Divided by 4, but there are 5 scores.',
      hi: '4 से भाग दिया, जबकि मान 5 हैं।',
    },
    dividedByTwo: {
      en: 'Divided by 2, as for two numbers.',
      hi: 'दो संख्याओं की तरह 2 से भाग दे दिया।',
    },
    gaveMedian: {
      en: 'Found the median instead of the mean.',
      hi: 'माध्य के बजाय माध्यक निकाल दिया।',
    },
    missedLast: { en: 'Left the last score out of the total.', hi: 'योग में अंतिम मान छोड़ दिया।' },
    lostCarry: {
      en: 'Carried one ten too few while adding.',
      hi: 'जोड़ते समय हासिल में एक दहाई कम ली।',
    },
  },
  ask: ({ a, b, c, d, e }) => {
    const runs = [a, b, c, d, e];
    const total = sum(runs);
    const hasCarry = sum(runs.map((score) => score % 10)) >= 10;
    return {
      stem: {
        en: `In five matches, Meena scored ${runs.join(', ')} runs. Find her mean score per match.`,
        hi: `मीना ने पाँच मैचों में ${runs.join(', ')} रन बनाए। प्रति मैच रनों का माध्य ज्ञात कीजिए।`,
      },
      key: total / 5,
      wrong: {
        gaveTotal: total,
        dividedByFour: total / 4,
        dividedByTwo: total / 2,
        gaveMedian: [...runs].sort((x, y) => x - y)[2] ?? null,
        missedLast: (total - e) / 5,
        lostCarry: hasCarry ? (total - 10) / 5 : null,
      },
      steps: [
        `${runs.join(' + ')} = ${total}`,
        { en: `Mean = ${total} ÷ 5 = ${total / 5}`, hi: `माध्य = ${total} ÷ 5 = ${total / 5}` },
      ],
    };
  },
  // The distances above and below the mean balance.
  isRight: (mean, runs) => exact(sum(Object.values(runs).map((score) => score - mean))) === 0,
  flashcard: {
    front: { en: 'How do you find the mean?', hi: 'माध्य कैसे निकालते हैं?' },
    back: { en: 'Sum of the values ÷ number of values', hi: 'मानों का योग ÷ मानों की संख्या' },
  },
});

export const medianOfSixHeights = template({
  id: 'median-of-six-heights',
  topicId: 'maths-7-median',
  values: { a: HEIGHT, b: HEIGHT, c: HEIGHT, d: HEIGHT, e: HEIGHT, f: HEIGHT },
  when: (heights) => new Set(Object.values(heights)).size === 6,
  difficulty: (heights) => {
    const [, , lower = 0, upper = 0] = Object.values(heights).sort((x, y) => x - y);
    return (lower + upper) % 2 === 0 ? 'medium' : 'hard';
  },
  numbers: 'decimal',
  mistakes: {
    lowerMiddle: {
      en: 'Took only the smaller of the two middle values.',
      hi: 'बीच के दो मानों में से केवल छोटा मान लिया।',
    },
    upperMiddle: {
      en: 'Took only the larger of the two middle values.',
      hi: 'बीच के दो मानों में से केवल बड़ा मान लिया।',
    },
    didNotSort: { en: 'Did not put the values in order first.', hi: 'मानों को पहले क्रम में नहीं रखा।' },
    usedExtremes: {
      en: 'Went halfway between the least and the greatest value.',
      hi: 'सबसे छोटे और सबसे बड़े मान का औसत ले लिया।',
    },
    gaveRange: {
      en: 'Found the range instead of the median.',
      hi: 'माध्यक के बजाय परिसर निकाल दिया।',
    },
    didNotHalve: {
      en: 'Added the two middle values but did not halve.',
      hi: 'बीच के दोनों मान जोड़े, पर आधा नहीं किया।',
    },
  },
  ask: ({ a, b, c, d, e, f }) => {
    const heights = [a, b, c, d, e, f];
    const rising = [...heights].sort((x, y) => x - y);
    const [least = 0, , lower = 0, upper = 0, , greatest = 0] = rising;
    const key = (lower + upper) / 2;
    return {
      stem: {
        en: `The heights of six students, in cm, are ${heights.join(', ')}. Find the median.`,
        hi: `छह विद्यार्थियों की लंबाइयाँ (cm में) ${heights.join(', ')} हैं। माध्यक ज्ञात कीजिए।`,
      },
      key,
      wrong: {
        lowerMiddle: lower,
        upperMiddle: upper,
        didNotSort: (c + d) / 2,
        usedExtremes: (least + greatest) / 2,
        gaveRange: greatest - least,
        didNotHalve: lower + upper,
      },
      steps: [
        { en: `In order: ${rising.join(', ')}.`, hi: `क्रम में: ${rising.join(', ')}।` },
        {
          en: `Average the two middle values: (${lower} + ${upper}) ÷ 2 = ${key}.`,
          hi: `बीच के दो मानों का औसत लीजिए: (${lower} + ${upper}) ÷ 2 = ${key}।`,
        },
      ],
    };
  },
  show: (height) => `${height} cm`,
  // Three values lie on each side, and the nearest two are equally far away.
  isRight: (median, heights) => {
    const below = Object.values(heights).filter((height) => height < median);
    const above = Object.values(heights).filter((height) => height > median);
    return (
      below.length === 3 &&
      above.length === 3 &&
      median - Math.max(...below) === Math.min(...above) - median
    );
  },
  flashcard: {
    front: {
      en: 'What is the median of an even number of values?',
      hi: 'मानों की संख्या सम हो, तो माध्यक क्या होता है?',
    },
    back: {
      en: 'The average of the middle two, once they are in order.',
      hi: 'क्रम में रखने पर बीच के दो मानों का औसत।',
    },
  },
});
