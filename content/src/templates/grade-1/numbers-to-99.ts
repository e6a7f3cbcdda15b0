import { tensAndOnes } from '../../figures/counters';
import { shadedIn } from '../../figures/inspect';
import { numberCards } from '../../figures/picture-rows';
import { difficultyBySize } from '../../generator/difficulty-by-size';
import { template } from '../../generator/template';
import { range } from '../../generator/values';
import { mixedUp } from '../../maths/collections';
import { COMPARING_SLIPS, comparingSlips, countAloud } from '../../maths/counting';

export const readTensAndOnes = template({
  id: 'read-towers-of-ten-and-ones',
  topicId: 'maths-1-tens-and-ones',
  values: { tens: range(2, 9), ones: range(0, 9) },
  difficulty: ({ tens }) => difficultyBySize(tens, { medium: 5, hard: 8 }),
  mistakes: {
    swappedDigits: { en: 'Mixed up the tens and the ones.', hi: 'दहाई और इकाई को आपस में बदल दिया।' },
    countedTowersAsOnes: { en: 'Counted each tower as 1.', hi: 'हर मीनार को 1 गिना।' },
    missedTower: { en: 'Missed a tower.', hi: 'एक मीनार छोड़ दी।' },
    countedExtraTower: { en: 'Counted a tower twice.', hi: 'एक मीनार दो बार गिन ली।' },
    missedBlock: { en: 'Missed a block.', hi: 'एक गुटका छोड़ दिया।' },
    countedExtraBlock: { en: 'Counted a block twice.', hi: 'एक गुटका दो बार गिन लिया।' },
    countedOnesAsTens: {
      en: 'Kept counting in tens for the loose blocks.',
      hi: 'खुले गुटके भी दस-दस करके गिन लिए।',
    },
  },
  ask: ({ tens, ones }) => {
    const key = tens * 10 + ones;
    const said = countAloud(10, tens * 10, 10);
    return {
      stem: {
        en: 'Each tower has 10 blocks. How many blocks in all?',
        hi: 'हर मीनार में 10 गुटके हैं। कुल कितने गुटके हैं?',
      },
      figure: tensAndOnes(tens, ones),
      key,
      wrong: {
        swappedDigits: ones > 0 ? ones * 10 + tens : null,
        countedTowersAsOnes: tens + ones,
        missedTower: key - 10,
        countedExtraTower: key + 10,
        missedBlock: key - 1,
        countedExtraBlock: key + 1,
        countedOnesAsTens: tens + ones <= 10 ? (tens + ones) * 10 : null,
      },
      steps: [
        { en: `Count the towers in tens: ${said}.`, hi: `मीनारों को दस-दस करके गिनो: ${said}।` },
        { en: `Loose blocks: ${ones}.`, hi: `खुले गुटके: ${ones}।` },
        `${tens * 10} + ${ones} = ${key}`,
      ],
    };
  },
  isRight: (count, { tens, ones }) => count === shadedIn(tensAndOnes(tens, ones)).length,
  flashcard: {
    front: { en: 'How many ones make 1 ten?', hi: 'कितनी इकाइयों से 1 दहाई बनती है?' },
    back: '10',
  },
});

const GAPS = [1, 3, 9, 16];

interface FourNumbers {
  smallest: number;
  lowGap: number;
  middleGap: number;
  highGap: number;
}

function risingOf({ smallest, lowGap, middleGap, highGap }: FourNumbers): number[] {
  return [0, lowGap, lowGap + middleGap, lowGap + middleGap + highGap].map((gap) => smallest + gap);
}

export const compareTo99 = template({
  id: 'biggest-or-smallest-up-to-99',
  topicId: 'maths-1-comparing-to-99',
  values: {
    smallest: range(21, 96),
    lowGap: GAPS,
    middleGap: GAPS,
    highGap: GAPS,
    asksBiggest: [true, false],
  },
  when: (values) => Math.max(...risingOf(values)) <= 99,
  difficulty: ({ lowGap, highGap, asksBiggest }) => {
    const lead = asksBiggest ? highGap : lowGap;
    if (lead >= 10) return 'easy';
    return lead > 1 ? 'medium' : 'hard';
  },
  mistakes: COMPARING_SLIPS,
  ask: ({ asksBiggest, ...numbers }) => {
    const rising = risingOf(numbers);
    const ranked = asksBiggest ? [...rising].reverse() : rising;
    const [key = 0] = ranked;
    const size = asksBiggest ? { en: 'biggest', hi: 'बड़ी' } : { en: 'smallest', hi: 'छोटी' };
    return {
      stem: { en: `Which number is the ${size.en}?`, hi: `सबसे ${size.hi} संख्या कौन-सी है?` },
      figure: numberCards(mixedUp(ranked)),
      key,
      wrong: comparingSlips(ranked),
      steps: [
        { en: 'Look at the tens first, then the ones.', hi: 'पहले दहाई देखो, फिर इकाई।' },
        { en: `From small to big: ${rising.join(', ')}.`, hi: `छोटी से बड़ी: ${rising.join(', ')}।` },
        { en: `${key} is the ${size.en}.`, hi: `सबसे ${size.hi} संख्या ${key} है।` },
      ],
    };
  },
  isRight: (number, { asksBiggest, ...numbers }) =>
    risingOf(numbers).every((other) => (asksBiggest ? other <= number : other >= number)),
  flashcard: {
    front: { en: 'How do we compare two-digit numbers?', hi: 'दो अंकों की संख्याओं की तुलना कैसे करें?' },
    back: {
      en: 'Look at the tens. If they are the same, look at the ones.',
      hi: 'दहाई देखो। दहाई बराबर हो तो इकाई देखो।',
    },
  },
});
