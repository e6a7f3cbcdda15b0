import { numberedPiles, tenFrames } from '../../figures/counters';
import { shadedIn } from '../../figures/inspect';
import { template } from '../../generator/template';
import { range } from '../../generator/values';
import { mixedUp, selections } from '../../maths/collections';
import {
  COMPARING_SLIPS,
  comparingSlips,
  countAloud,
  MISCOUNTS,
  miscounts,
} from '../../maths/counting';
import { wholeNumbers } from '../../maths/numbers';

export const countToNine = template({
  id: 'count-dots-up-to-nine',
  topicId: 'maths-1-counting-to-9',
  values: { count: range(1, 9) },
  difficulty: ({ count }) => (count <= 5 ? 'easy' : 'medium'),
  mistakes: {
    countedEmptyBoxes: { en: 'Counted the empty boxes.', hi: 'खाली खाने गिन लिए।' },
    countedAllBoxes: { en: 'Counted all the boxes.', hi: 'सारे खाने गिन लिए।' },
    ...MISCOUNTS,
  },
  ask: ({ count }) => ({
    stem: { en: 'How many dots are there?', hi: 'कितने बिंदु हैं?' },
    figure: tenFrames(count),
    key: count,
    wrong: { countedEmptyBoxes: 10 - count, countedAllBoxes: 10, ...miscounts(count) },
    steps: [
      {
        en: `Point and count: ${countAloud(1, count)}.`,
        hi: `उँगली रखकर गिनो: ${countAloud(1, count)}।`,
      },
      { en: `The last number you said is ${count}.`, hi: `आखिर में बोली गई संख्या ${count} है।` },
    ],
  }),
  isRight: (option, { count }) => option === shadedIn(tenFrames(count)).length,
  flashcard: {
    front: {
      en: 'When we count, which number tells how many?',
      hi: 'गिनते समय कौन-सी संख्या बताती है कि कुल कितने हैं?',
    },
    back: { en: 'The last number we say', hi: 'आखिर में बोली गई संख्या' },
  },
});

export const compareToNine = template({
  id: 'biggest-or-smallest-up-to-nine',
  topicId: 'maths-1-comparing-to-9',
  values: { rising: selections(wholeNumbers(1, 9), 4), asksBiggest: [true, false] },
  difficulty: ({ rising, asksBiggest }) => {
    const [lower = 0, higher = 0] = asksBiggest ? rising.slice(2) : rising;
    if (higher - lower > 1) return 'easy';
    return asksBiggest ? 'medium' : 'hard';
  },
  mistakes: COMPARING_SLIPS,
  ask: ({ rising, asksBiggest }) => {
    const ranked = asksBiggest ? [...rising].reverse() : rising;
    const [key = 0] = ranked;
    const size = asksBiggest ? { en: 'biggest', hi: 'बड़ी' } : { en: 'smallest', hi: 'छोटी' };
    return {
      stem: { en: `Which number is the ${size.en}?`, hi: `सबसे ${size.hi} संख्या कौन-सी है?` },
      figure: numberedPiles(mixedUp(ranked)),
      key,
      wrong: comparingSlips(ranked),
      steps: [
        { en: `From small to big: ${rising.join(', ')}.`, hi: `छोटी से बड़ी: ${rising.join(', ')}।` },
        { en: `${key} is the ${size.en}.`, hi: `सबसे ${size.hi} संख्या ${key} है।` },
      ],
    };
  },
  isRight: (number, { rising, asksBiggest }) =>
    rising.every((other) => (asksBiggest ? other <= number : other >= number)),
  flashcard: {
    front: { en: 'Which of two numbers is bigger?', hi: 'दो संख्याओं में बड़ी कौन-सी होती है?' },
    back: { en: 'The one that comes later when we count', hi: 'जो गिनती में बाद में आती है' },
  },
});

export const oneMoreOrLess = template({
  id: 'one-more-or-one-less-up-to-nine',
  topicId: 'maths-1-counting-to-9',
  values: { count: range(1, 9), change: [1, -1] },
  when: ({ count, change }) => count + change >= 1 && count + change <= 9,
  difficulty: ({ change }) => (change > 0 ? 'medium' : 'hard'),
  mistakes: {
    wentWrongWay: { en: 'Mixed up more and less.', hi: 'अधिक और कम को उलटा समझ लिया।' },
    stayed: { en: 'Gave the same number again.', hi: 'वही संख्या फिर बता दी।' },
    gaveOne: { en: 'Gave the 1 from the question.', hi: 'प्रश्न में आया 1 ही बता दिया।' },
    skippedNumber: { en: 'Skipped a number.', hi: 'एक संख्या छोड़ दी।' },
  },
  ask: ({ count, change }) => {
    const key = count + change;
    const word = change > 0 ? { en: 'more', hi: 'अधिक' } : { en: 'less', hi: 'कम' };
    return {
      stem: {
        en: `What is 1 ${word.en} than ${count}?`,
        hi: `${count} से 1 ${word.hi} कितना होता है?`,
      },
      figure: tenFrames(count),
      key,
      wrong: {
        wentWrongWay: count - change,
        stayed: count,
        gaveOne: 1,
        skippedNumber: key + change,
      },
      steps: [
        change > 0
          ? { en: 'Draw one more dot.', hi: 'एक बिंदु और बनाओ।' }
          : { en: 'Cover one dot.', hi: 'एक बिंदु ढक दो।' },
        { en: `Count again: ${countAloud(1, key)}.`, hi: `फिर से गिनो: ${countAloud(1, key)}।` },
      ],
    };
  },
  isRight: (number, { count, change }) =>
    '123456789'.includes(change > 0 ? `${count}${number}` : `${number}${count}`),
  flashcard: {
    front: { en: 'How do we find 1 more and 1 less?', hi: '1 अधिक और 1 कम कैसे पता करें?' },
    back: {
      en: '1 more comes just after. 1 less comes just before.',
      hi: '1 अधिक ठीक बाद में आता है। 1 कम ठीक पहले आता है।',
    },
  },
});
