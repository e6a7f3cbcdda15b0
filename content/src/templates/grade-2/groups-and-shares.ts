import { counterRows } from '../../figures/counters';
import { difficultyBySize } from '../../generator/difficulty-by-size';
import { template } from '../../generator/template';
import { range } from '../../generator/values';
import { copies } from '../../maths/collections';
import { countAloud, GROUP_SLIPS, groupSlips, hopsBetween } from '../../maths/counting';
import { sum } from '../../maths/numbers';

export const multiplyRows = template({
  id: 'multiply-rows-of-dots',
  topicId: 'maths-2-multiplication',
  values: { rows: range(2, 10), each: range(2, 10) },
  when: ({ rows, each }) => Math.min(rows, each) <= 6 || each === 10,
  difficulty: ({ rows, each }) => difficultyBySize(rows * each, { medium: 17, hard: 36 }),
  mistakes: GROUP_SLIPS,
  ask: ({ rows, each }) => {
    const key = rows * each;
    const said = countAloud(each, key, each);
    return {
      stem: {
        en: `Here are ${rows} rows of ${each} dots. What is ${rows} × ${each}?`,
        hi: `${each}-${each} बिंदुओं की ${rows} पंक्तियाँ हैं। ${rows} × ${each} कितना होगा?`,
      },
      figure: counterRows(key, each),
      key,
      wrong: groupSlips(rows, each),
      steps: [
        { en: `Add ${each} for each row: ${said}.`, hi: `हर पंक्ति के ${each} जोड़ते जाओ: ${said}।` },
        `${rows} × ${each} = ${key}`,
      ],
    };
  },
  isRight: (total, { rows, each }) => hopsBetween(0, total, each) === rows,
  flashcard: {
    front: { en: 'What does 3 × 4 mean?', hi: '3 × 4 का क्या मतलब है?' },
    back: { en: '3 groups of 4: 4 + 4 + 4', hi: '4-4 के 3 समूह: 4 + 4 + 4' },
  },
});

export const shareEqually = template({
  id: 'share-berries-equally',
  topicId: 'maths-2-sharing',
  values: { berries: range(4, 50), children: range(2, 6) },
  when: ({ berries, children }) =>
    berries % children === 0 && berries > children && berries <= children * 10,
  difficulty: ({ berries }) => difficultyBySize(berries, { medium: 13, hard: 26 }),
  mistakes: {
    subtracted: { en: 'Subtracted instead of sharing.', hi: 'बाँटने की जगह घटा दिया।' },
    gaveChildren: { en: 'Gave the number of children.', hi: 'बच्चों की संख्या बता दी।' },
    stoppedEarly: { en: 'Stopped sharing one round early.', hi: 'बाँटना एक बारी पहले रोक दिया।' },
    stoppedTwoEarly: { en: 'Stopped sharing two rounds early.', hi: 'बाँटना दो बारी पहले रोक दिया।' },
    countedExtraRound: { en: 'Counted one round too many.', hi: 'एक बारी अधिक गिन ली।' },
    added: { en: 'Added the two numbers.', hi: 'दोनों संख्याएँ जोड़ दीं।' },
  },
  ask: ({ berries, children }) => {
    const key = berries / children;
    return {
      stem: {
        en: `${children} children share ${berries} berries equally. How many does each get?`,
        hi: `${berries} बेर ${children} बच्चों में बराबर बाँटे गए। हर बच्चे को कितने मिले?`,
      },
      figure: counterRows(berries, 10),
      key,
      wrong: {
        subtracted: berries - children,
        gaveChildren: children,
        stoppedEarly: key - 1,
        stoppedTwoEarly: key > 2 ? key - 2 : null,
        countedExtraRound: key + 1,
        added: berries + children,
      },
      steps: [
        {
          en: `Give 1 to each child. One round uses ${children} berries.`,
          hi: `हर बच्चे को 1 बेर दो। एक बारी में ${children} बेर बँटते हैं।`,
        },
        { en: `The berries last for ${key} rounds.`, hi: `${key} बारियों में सारे बेर बँट जाते हैं।` },
        `${berries} ÷ ${children} = ${key}`,
      ],
    };
  },
  isRight: (share, { berries, children }) => sum(copies(children, share)) === berries,
  flashcard: {
    front: { en: 'What does ÷ tell us to do?', hi: '÷ का क्या मतलब है?' },
    back: { en: 'Share equally.', hi: 'बराबर-बराबर बाँटो।' },
  },
});
