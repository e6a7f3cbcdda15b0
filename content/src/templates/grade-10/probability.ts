import type { Bilingual } from '../../bilingual';
import { template } from '../../generator/template';
import { range } from '../../generator/values';
import { isClose } from '../../maths/closeness';
import { fraction, lowestTerms } from '../../maths/fraction';
import { sum, wholeNumbers } from '../../maths/numbers';
import { tex } from '../../maths/tex';

const FACES = wholeNumbers(1, 6);

interface SumEvent {
  wording: (target: number) => Bilingual;
  sums: (target: number) => number[];
  happens: (total: number, target: number) => boolean;
}

const SUM_EVENTS: SumEvent[] = [
  {
    wording: (target) => ({ en: `exactly ${target}`, hi: `ठीक ${target}` }),
    sums: (target) => [target],
    happens: (total, target) => total === target,
  },
  {
    wording: (target) => ({ en: `more than ${target}`, hi: `${target} से अधिक` }),
    sums: (target) => wholeNumbers(target + 1, 12),
    happens: (total, target) => total > target,
  },
  {
    wording: (target) => ({ en: `less than ${target}`, hi: `${target} से कम` }),
    sums: (target) => wholeNumbers(2, target - 1),
    happens: (total, target) => total < target,
  },
];

function waysToThrow(total: number): number {
  return 6 - Math.abs(total - 7);
}

export const sumOfTwoDice = template({
  id: 'probability-of-a-sum-of-two-dice',
  topicId: 'maths-10-theoretical-probability',
  values: { event: SUM_EVENTS, target: range(3, 11) },
  difficulty: ({ event, target }) => (event.sums(target).length === 1 ? 'medium' : 'hard'),
  mistakes: {
    equallyLikelySums: {
      en: 'Took the 11 possible sums to be equally likely.',
      hi: '11 संभव योगों को समप्रायिक मान लिया।',
    },
    oppositeEvent: {
      en: 'Found the probability of the opposite event.',
      hi: 'विपरीत घटना की प्रायिकता निकाली।',
    },
    countedSums: {
      en: 'Counted each favourable sum as a single outcome.',
      hi: 'हर अनुकूल योग को एक ही परिणाम गिना।',
    },
    missedOutcome: { en: 'Missed one favourable outcome.', hi: 'एक अनुकूल परिणाम छोड़ दिया।' },
    dividedByRest: {
      en: 'Divided by the unfavourable outcomes instead of by all outcomes.',
      hi: 'कुल परिणामों के बजाय प्रतिकूल परिणामों की संख्या से भाग दिया।',
    },
  },
  ask: ({ event, target }) => {
    const [sums, wording] = [event.sums(target), event.wording(target)];
    const ways = sums.map(waysToThrow);
    const favourable = sum(ways);
    const counted = ways.length === 1 ? favourable : `${ways.join(' + ')} = ${favourable}`;
    const key = lowestTerms(favourable, 36);
    return {
      stem: {
        en: `Two fair dice are thrown. What is the probability that the sum of the two numbers is ${wording.en}?`,
        hi: `दो न्यायसंगत पासे फेंके जाते हैं। दोनों संख्याओं का योग ${wording.hi} होने की प्रायिकता क्या है?`,
      },
      key,
      wrong: {
        equallyLikelySums: lowestTerms(sums.length, 11),
        oppositeEvent: lowestTerms(36 - favourable, 36),
        countedSums: lowestTerms(sums.length, 36),
        missedOutcome: lowestTerms(favourable - 1, 36),
        dividedByRest: lowestTerms(favourable, 36 - favourable),
      },
      steps: [
        {
          en: 'There are 6 × 6 = 36 equally likely outcomes.',
          hi: 'कुल 6 × 6 = 36 समप्रायिक परिणाम हैं।',
        },
        {
          en: `Outcomes with sum ${sums.join(', ')}: ${counted}`,
          hi: `योग ${sums.join(', ')} वाले परिणाम: ${counted}`,
        },
        tex`P = ${favourable} \div 36 = ${key}`,
      ],
    };
  },
  // Lists all 36 throws.
  isRight: ({ value }, { event, target }) => {
    const totals = FACES.flatMap((first) => FACES.map((second) => first + second));
    return isClose(
      value * totals.length,
      totals.filter((total) => event.happens(total, target)).length,
    );
  },
  flashcard: {
    front: {
      en: 'How many equally likely outcomes do two dice have?',
      hi: 'दो पासों के कितने समप्रायिक परिणाम होते हैं?',
    },
    back: {
      en: '36, because (1, 2) and (2, 1) are different outcomes.',
      hi: '36, क्योंकि (1, 2) और (2, 1) अलग-अलग परिणाम हैं।',
    },
  },
});

export const probabilityOfNotDefective = template({
  id: 'probability-of-not-defective',
  topicId: 'maths-10-complementary-events',
  values: { total: range(20, 200, 2), defective: range(2, 30), isSecondDraw: [false, true] },
  when: ({ total, defective }) => 4 * defective <= total,
  difficulty: ({ isSecondDraw }) => (isSecondDraw ? 'medium' : 'easy'),
  mistakes: {
    oppositeEvent: {
      en: 'Found the probability that the bulb is defective.',
      hi: 'बल्ब के खराब होने की प्रायिकता निकाली।',
    },
    equallyLikely: {
      en: 'Took good and defective bulbs to be equally likely.',
      hi: 'ठीक और खराब बल्ब को समप्रायिक मान लिया।',
    },
    addedToOne: {
      en: 'Added the probability of a defective bulb to 1 instead of subtracting it.',
      hi: 'खराब बल्ब की प्रायिकता को 1 में से घटाने के बजाय जोड़ दिया।',
    },
    oneDefective: { en: 'Counted only one defective bulb.', hi: 'केवल एक खराब बल्ब गिना।' },
    dividedByGood: {
      en: 'Divided the defective bulbs by the good ones before subtracting from 1.',
      hi: '1 में से घटाने से पहले खराब बल्बों को ठीक बल्बों की संख्या से भाग दिया।',
    },
    ignoredRemoval: {
      en: 'Ignored the bulb that was taken out.',
      hi: 'निकाले जा चुके बल्ब पर ध्यान नहीं दिया।',
    },
  },
  ask: ({ total, defective, isSecondDraw }) => {
    const left = isSecondDraw ? total - 1 : total;
    const good = left - defective;
    const [bad, key] = [lowestTerms(defective, left), lowestTerms(good, left)];
    const draw = isSecondDraw
      ? {
          en: 'One good bulb is taken out, then another bulb is drawn at random',
          hi: 'एक ठीक बल्ब अलग रखकर शेष में से एक बल्ब यादृच्छया निकाला जाता है',
        }
      : { en: 'One bulb is drawn at random', hi: 'एक बल्ब यादृच्छया निकाला जाता है' };
    return {
      stem: {
        en: `In a box of ${total} bulbs, ${defective} are defective. ${draw.en}. What is the probability that it is not defective?`,
        hi: `एक डिब्बे के ${total} बल्बों में से ${defective} खराब हैं। ${draw.hi}। इसके खराब न होने की प्रायिकता क्या है?`,
      },
      key,
      wrong: {
        oppositeEvent: bad,
        equallyLikely: fraction(1, 2),
        addedToOne: lowestTerms(left + defective, left),
        oneDefective: fraction(left - 1, left),
        dividedByGood: lowestTerms(good - defective, good),
        ignoredRemoval: isSecondDraw ? lowestTerms(total - defective, total) : null,
      },
      steps: [
        {
          en: `${defective} of the ${left} bulbs in the box are defective, so P(defective) = ${tex`${bad}`}.`,
          hi: `डिब्बे के ${left} बल्बों में से ${defective} खराब हैं, इसलिए P(खराब) = ${tex`${bad}`}।`,
        },
        {
          en: `P(not defective) = ${tex`1 - ${bad} = ${key}`}`,
          hi: `P(खराब नहीं) = ${tex`1 - ${bad} = ${key}`}`,
        },
      ],
    };
  },
  // Numbers the bulbs, the defective ones first, and counts the good ones.
  isRight: ({ value }, { total, defective, isSecondDraw }) => {
    const bulbs = wholeNumbers(1, total);
    if (isSecondDraw) bulbs.pop();
    return isClose(value * bulbs.length, bulbs.filter((bulb) => bulb > defective).length);
  },
  flashcard: {
    front: {
      en: 'What is the probability that an event E does not happen?',
      hi: 'घटना E के न होने की प्रायिकता क्या है?',
    },
    back: tex`1 - P(E)`,
  },
});
