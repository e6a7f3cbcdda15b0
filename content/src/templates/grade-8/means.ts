import { dotPlot } from '../../figures/dot-plot';
import { template } from '../../generator/template';
import { range } from '../../generator/values';
import { exact, sum } from '../../maths/numbers';

const WEIGHT = range(32, 58);
const MATCHES = range(0, 7);
const GOALS_CAPTION = { en: 'Goals', hi: 'गोल' };

/** How many matches had each number of goals. */
type Tally = Record<'none' | 'one' | 'two' | 'three' | 'four', number>;

function countsOf({ none, one, two, three, four }: Tally): number[] {
  return [none, one, two, three, four];
}

function goalsIn(counts: number[]): number {
  return sum(counts.map((count, goals) => count * goals));
}

function toOnePlace(number: number): number {
  return Math.round(number * 10) / 10;
}

export const missingWeightFromTheMean = template({
  id: 'missing-weight-from-the-mean',
  topicId: 'maths-8-reasoning-with-the-mean',
  values: { mean: range(38, 52), a: WEIGHT, b: WEIGHT, c: WEIGHT, d: WEIGHT },
  when: ({ mean, a, b, c, d }) => {
    const missing = 5 * mean - (a + b + c + d);
    return missing >= 30 && missing <= 60 && missing !== mean;
  },
  difficulty: ({ mean }) => (mean % 5 === 0 ? 'easy' : 'medium'),
  mistakes: {
    gaveMean: {
      en: 'Took the missing value to be the mean.',
      hi: 'अज्ञात मान को माध्य के बराबर मान लिया।',
    },
    meanOfKnown: {
      en: 'Found the mean of the four known values.',
      hi: 'चार ज्ञात मानों का माध्य निकाल दिया।',
    },
    gaveTotal: { en: 'Stopped at the total of all five.', hi: 'पाँचों का योग निकालकर रुक गए।' },
    wrongSide: {
      en: 'Balanced the values on the wrong side of the mean.',
      hi: 'संतुलन के लिए माध्य के गलत ओर का मान लिया।',
    },
    gaveDistance: {
      en: 'Gave only its distance from the mean.',
      hi: 'केवल माध्य से उसका अंतर बता दिया।',
    },
    extraTen: {
      en: 'Made the sum of the known values 10 too large.',
      hi: 'ज्ञात मानों का योग 10 अधिक निकाला।',
    },
    lostTen: {
      en: 'Made the sum of the known values 10 too small.',
      hi: 'ज्ञात मानों का योग 10 कम निकाला।',
    },
  },
  ask: ({ mean, a, b, c, d }) => {
    const known = a + b + c + d;
    const key = 5 * mean - known;
    return {
      stem: {
        en: `The mean weight of five players is ${mean} kg. Four of them weigh ${a}, ${b}, ${c} and ${d} kg. What does the fifth weigh?`,
        hi: `पाँच खिलाड़ियों का माध्य भार ${mean} kg है। उनमें से चार के भार ${a}, ${b}, ${c} और ${d} kg हैं। पाँचवें का भार क्या है?`,
      },
      key,
      wrong: {
        gaveMean: mean,
        meanOfKnown: known / 4,
        gaveTotal: 5 * mean,
        wrongSide: 2 * mean - key,
        gaveDistance: Math.abs(key - mean),
        extraTen: key - 10,
        lostTen: key + 10,
      },
      steps: [
        {
          en: `All five weigh 5 × ${mean} = ${5 * mean} kg.`,
          hi: `पाँचों का कुल भार 5 × ${mean} = ${5 * mean} kg है।`,
        },
        `${a} + ${b} + ${c} + ${d} = ${known}`,
        `${5 * mean} − ${known} = ${key}`,
      ],
    };
  },
  show: (weight) => `${weight} kg`,
  isRight: (weight, { mean, a, b, c, d }) => (a + b + c + d + weight) / 5 === mean,
  flashcard: {
    front: { en: 'How do you get the total from the mean?', hi: 'माध्य से योग कैसे निकालते हैं?' },
    back: { en: 'Mean × number of values', hi: 'माध्य × मानों की संख्या' },
  },
});

export const meanFromADotPlot = template({
  id: 'mean-from-a-dot-plot',
  topicId: 'maths-8-dot-plots',
  values: { none: MATCHES, one: range(1, 7), two: range(1, 7), three: MATCHES, four: MATCHES },
  when: (tally) => {
    const matches = sum(countsOf(tally));
    return matches >= 8 && (goalsIn(countsOf(tally)) * 10) % matches === 0;
  },
  difficulty: (tally) => (sum(countsOf(tally)) <= 12 ? 'medium' : 'hard'),
  numbers: 'decimal',
  mistakes: {
    gaveTotal: {
      en: 'Did not divide the total by the number of matches.',
      hi: 'योग को मैचों की संख्या से भाग नहीं दिया।',
    },
    dividedByFive: {
      en: 'Divided by the 5 values on the line, not by the number of dots.',
      hi: 'बिंदुओं की संख्या के बजाय रेखा के 5 मानों से भाग दिया।',
    },
    ignoredDots: {
      en: 'Averaged 0 to 4, ignoring how often each occurs.',
      hi: 'बारंबारता देखे बिना 0 से 4 का औसत ले लिया।',
    },
    eachValueOnce: {
      en: 'Added 0 to 4 once each, then divided by the matches (to one decimal place).',
      hi: '0 से 4 को एक-एक बार जोड़कर मैचों से भाग दिया (एक दशमलव स्थान तक)।',
    },
    upsideDown: {
      en: 'Divided matches by goals (to one decimal place).',
      hi: 'मैचों को गोलों से भाग दे दिया (एक दशमलव स्थान तक)।',
    },
    meanHeight: {
      en: 'Found the mean number of dots over a value.',
      hi: 'एक मान पर बने बिंदुओं की औसत संख्या निकाल दी।',
    },
  },
  ask: (tally) => {
    const counts = countsOf(tally);
    const [matches, goals] = [sum(counts), goalsIn(counts)];
    const products = counts.map((count, scored) => `${scored} × ${count}`).join(' + ');
    return {
      stem: {
        en: 'Each dot is one hockey match. Find the mean number of goals per match.',
        hi: 'हर बिंदु हॉकी का एक मैच है। प्रति मैच गोलों का माध्य ज्ञात कीजिए।',
      },
      figure: (language) => dotPlot(counts, GOALS_CAPTION[language]),
      key: goals / matches,
      wrong: {
        gaveTotal: goals,
        dividedByFive: goals / 5,
        ignoredDots: 2,
        eachValueOnce: toOnePlace(10 / matches),
        upsideDown: toOnePlace(matches / goals),
        meanHeight: matches / 5,
      },
      steps: [
        { en: `Goals: ${products} = ${goals}.`, hi: `कुल गोल: ${products} = ${goals}।` },
        {
          en: `Matches: ${counts.join(' + ')} = ${matches}.`,
          hi: `कुल मैच: ${counts.join(' + ')} = ${matches}।`,
        },
        `${goals} ÷ ${matches} = ${goals / matches}`,
      ],
    };
  },
  // The dots balance about the mean.
  isRight: (mean, tally) =>
    exact(sum(countsOf(tally).map((count, goals) => count * (goals - mean)))) === 0,
  flashcard: {
    front: {
      en: 'How do you find the mean when values repeat?',
      hi: 'मान बार-बार आएँ, तो माध्य कैसे निकालते हैं?',
    },
    back: {
      en: 'Add up value × frequency, then divide by the total frequency.',
      hi: 'मान × बारंबारता के योग को कुल बारंबारता से भाग देते हैं।',
    },
  },
});
