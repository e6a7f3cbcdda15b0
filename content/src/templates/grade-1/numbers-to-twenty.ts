import { tenFrames } from '../../figures/counters';
import { shadedIn } from '../../figures/inspect';
import { numberCards } from '../../figures/picture-rows';
import { template } from '../../generator/template';
import { range } from '../../generator/values';
import { countAloud, hopsBetween, MISCOUNTS, miscounts } from '../../maths/counting';
import { wholeNumbers } from '../../maths/numbers';

export const fillTheTenFrame = template({
  id: 'dots-needed-to-make-ten-or-twenty',
  topicId: 'maths-1-making-ten',
  values: { count: range(1, 19), target: [10, 20] },
  when: ({ count, target }) => count < target && count > target - 10,
  difficulty: ({ target }) => (target === 10 ? 'easy' : 'medium'),
  mistakes: {
    countedDots: {
      en: 'Counted the dots, not the empty boxes.',
      hi: 'खाली खानों की जगह बिंदु गिन लिए।',
    },
    gaveTarget: { en: 'Counted all the boxes.', hi: 'सारे खाने गिन लिए।' },
    ...MISCOUNTS,
  },
  ask: ({ count, target }) => {
    const key = target - count;
    return {
      stem: {
        en: `${count} and how many more make ${target}?`,
        hi: `${count} में कितने और मिलाएँ कि ${target} हो जाएँ?`,
      },
      figure: tenFrames(count),
      key,
      wrong: { countedDots: count, gaveTarget: target, ...miscounts(key) },
      steps: [
        {
          en: `Count the empty boxes: ${countAloud(1, key)}.`,
          hi: `खाली खाने गिनो: ${countAloud(1, key)}।`,
        },
        `${count} + ${key} = ${target}`,
      ],
    };
  },
  isRight: (more, { count, target }) => count + more === target,
  flashcard: {
    front: { en: 'Which pairs make 10?', hi: 'किन जोड़ियों से 10 बनता है?' },
    back: '1 + 9, 2 + 8, 3 + 7, 4 + 6, 5 + 5',
  },
});

export const countTeens = template({
  id: 'count-ten-and-some-more',
  topicId: 'maths-1-numbers-to-20',
  values: { ones: range(1, 9) },
  difficulty: 'easy',
  mistakes: {
    forgotTheTen: { en: 'Left out the full ten.', hi: 'पूरे दस को छोड़ दिया।' },
    swappedDigits: { en: 'Wrote the digits the wrong way round.', hi: 'अंक उलटे क्रम में लिख दिए।' },
    ...MISCOUNTS,
  },
  ask: ({ ones }) => {
    const key = 10 + ones;
    return {
      stem: { en: 'How many dots are there in all?', hi: 'कुल कितने बिंदु हैं?' },
      figure: tenFrames(key),
      key,
      wrong: { forgotTheTen: ones, swappedDigits: ones * 10 + 1, ...miscounts(key) },
      steps: [
        { en: 'The top frame is full. That is 10.', hi: 'ऊपर के सारे खाने भरे हैं। ये 10 हुए।' },
        { en: `10 and ${ones} make ${key}.`, hi: `10 और ${ones} मिलकर ${key} हुए।` },
      ],
    };
  },
  isRight: (count, { ones }) => count === shadedIn(tenFrames(10 + ones)).length,
  flashcard: {
    front: { en: 'How are the numbers 11 to 19 made?', hi: '11 से 19 तक की संख्याएँ कैसे बनती हैं?' },
    back: { en: 'Ten and some more: 10 and 3 make 13.', hi: 'दस में कुछ और मिलाकर: 10 और 3 से 13।' },
  },
});

export const missingNumberToTwenty = template({
  id: 'missing-number-up-to-twenty',
  topicId: 'maths-1-numbers-to-20',
  values: { first: range(6, 20), hop: [1, -1], gap: range(0, 4) },
  when: ({ first, hop }) => (hop > 0 ? first <= 16 : first >= 10),
  difficulty: ({ hop, gap }) => {
    if (hop < 0) return 'hard';
    return gap < 2 ? 'medium' : 'easy';
  },
  mistakes: {
    oneTooSmall: { en: 'Gave the number that is 1 less.', hi: '1 कम वाली संख्या बता दी।' },
    oneTooBig: { en: 'Gave the number that is 1 more.', hi: '1 अधिक वाली संख्या बता दी।' },
    forgotTheTen: { en: 'Left out the tens digit.', hi: 'दहाई का अंक छोड़ दिया।' },
    swappedDigits: { en: 'Wrote the digits the wrong way round.', hi: 'अंक उलटे क्रम में लिख दिए।' },
    wentPastEnd: {
      en: 'Gave the number that would follow the last card.',
      hi: 'आखिरी कार्ड के बाद आने वाली संख्या बता दी।',
    },
    wentBeforeStart: {
      en: 'Gave the number that would come before the first card.',
      hi: 'पहले कार्ड से पहले आने वाली संख्या बता दी।',
    },
  },
  ask: ({ first, hop, gap }) => {
    const row = wholeNumbers(0, 4).map((place) => first + place * hop);
    const key = first + gap * hop;
    const isTeen = key > 10 && key < 20;
    return {
      stem: { en: 'Which number is missing?', hi: 'कौन-सी संख्या छूट गई है?' },
      figure: numberCards(row.map((number) => (number === key ? null : number))),
      key,
      wrong: {
        oneTooSmall: key - 1,
        oneTooBig: key + 1,
        forgotTheTen: isTeen ? key - 10 : null,
        swappedDigits: isTeen ? (key - 10) * 10 + 1 : null,
        wentPastEnd: first + 5 * hop,
        wentBeforeStart: first - hop,
      },
      steps: [
        hop > 0
          ? { en: `Count on: ${row.join(', ')}.`, hi: `आगे गिनो: ${row.join(', ')}।` }
          : { en: `Count back: ${row.join(', ')}.`, hi: `उलटा गिनो: ${row.join(', ')}।` },
        { en: `${key} is missing.`, hi: `छूटी हुई संख्या ${key} है।` },
      ],
    };
  },
  isRight: (number, { first, hop, gap }) =>
    gap === (hop > 0 ? hopsBetween(first, number) : hopsBetween(number, first)),
  flashcard: {
    front: { en: 'Count from 10 to 20.', hi: '10 से 20 तक गिनो।' },
    back: countAloud(10, 20),
  },
});
