import { numberLine } from '../../figures/number-line';
import { template } from '../../generator/template';
import { range } from '../../generator/values';

const JUMPS = 8;

export const findRunsToACentury = template({
  id: 'find-runs-to-a-century',
  topicId: 'maths-3-making-100-and-200',
  values: { runs: range(10, 189), target: [100, 200] },
  when: ({ runs, target }) => target - runs > 10,
  difficulty: ({ runs, target }) => {
    if (target - runs > 100) return 'hard';
    return runs % 5 === 0 ? 'easy' : 'medium';
  },
  mistakes: {
    tenExtra: { en: 'Counted on one ten too many.', hi: 'आगे गिनते समय एक दहाई अधिक गिन ली।' },
    tenShort: { en: 'Counted on one ten too few.', hi: 'आगे गिनते समय एक दहाई कम गिनी।' },
    ignoredOnes: { en: 'Ignored the ones in the score.', hi: 'बने हुए रनों की इकाइयाँ छोड़ दीं।' },
    stoppedAtNextTen: { en: 'Counted only up to the next ten.', hi: 'केवल अगली दहाई तक गिना।' },
    stoppedAtHundred: { en: 'Counted up to 100 instead of 200.', hi: '200 के बजाय 100 तक ही गिना।' },
    gaveTheScore: { en: 'Gave the runs already made.', hi: 'जो रन बन चुके हैं, वही बता दिए।' },
    added: { en: 'Added the two numbers.', hi: 'दोनों संख्याएँ जोड़ दीं।' },
  },
  ask: ({ runs, target }) => {
    const needed = target - runs;
    const toNextTen = 10 - (runs % 10);
    const nextTen = runs + toNextTen;
    return {
      stem: {
        en: `A team has made ${runs} runs. How many more does it need to reach ${target}?`,
        hi: `एक टीम ने ${runs} रन बनाए हैं। ${target} तक पहुँचने के लिए कितने रन और चाहिए?`,
      },
      key: needed,
      wrong: {
        tenExtra: needed + 10,
        tenShort: needed - 10,
        ignoredOnes: needed + (runs % 10),
        stoppedAtNextTen: toNextTen,
        stoppedAtHundred: needed > 100 ? needed - 100 : null,
        gaveTheScore: runs,
        added: runs + target,
      },
      steps: [
        {
          en: `Go to the next ten: ${runs} + ${toNextTen} = ${nextTen}.`,
          hi: `अगली दहाई तक जाइए: ${runs} + ${toNextTen} = ${nextTen}।`,
        },
        {
          en: `Count on in tens: ${nextTen} + ${target - nextTen} = ${target}.`,
          hi: `दस-दस करके आगे गिनिए: ${nextTen} + ${target - nextTen} = ${target}।`,
        },
        `${toNextTen} + ${target - nextTen} = ${needed}`,
      ],
    };
  },
  isRight: (needed, { runs, target }) => runs + needed === target,
  flashcard: {
    front: {
      en: 'How do you find what makes a number up to 100?',
      hi: 'कैसे पता करें कि 100 बनाने के लिए कितना और चाहिए?',
    },
    back: {
      en: 'Go to the next ten, then count on in tens. Add the two jumps.',
      hi: 'अगली दहाई तक जाइए, फिर दस-दस करके गिनिए। दोनों छलाँगें जोड़िए।',
    },
  },
});

export const readANumberLineTo200 = template({
  id: 'read-a-number-line-to-200',
  topicId: 'maths-3-number-line',
  values: { start: range(50, 190, 5), jump: [1, 2, 5, 10], tick: range(3, JUMPS - 1) },
  when: ({ start, jump }) => start % jump === 0 && start + JUMPS * jump <= 200,
  difficulty: ({ jump }) => (jump === 1 ? 'easy' : 'medium'),
  mistakes: {
    countedInOnes: { en: 'Took every jump as 1.', hi: 'हर छलाँग को 1 मान लिया।' },
    countedInTens: { en: 'Took every jump as 10.', hi: 'हर छलाँग को 10 मान लिया।' },
    countedMarks: {
      en: 'Counted the first mark as a jump.',
      hi: 'पहले निशान को भी एक छलाँग गिन लिया।',
    },
    missedAJump: { en: 'Missed one jump.', hi: 'एक छलाँग छोड़ दी।' },
    startedAtZero: {
      en: 'Counted as if the line began at 0.',
      hi: 'ऐसे गिना जैसे रेखा 0 से शुरू होती हो।',
    },
    addedFromEnd: {
      en: 'Moved left from the last number, but counted up.',
      hi: 'अंतिम संख्या से बाईं ओर चले, पर गिनती आगे बढ़ाई।',
    },
  },
  ask: ({ start, jump, tick }) => {
    const number = start + tick * jump;
    return {
      stem: { en: 'Which number is at the dot?', hi: 'बिंदु पर कौन-सी संख्या है?' },
      figure: numberLine({
        steps: JUMPS,
        labelOf: (mark) => (mark <= 1 || mark === JUMPS ? String(start + mark * jump) : null),
        points: [{ tick, name: '?' }],
      }),
      key: number,
      wrong: {
        countedInOnes: start + tick,
        countedInTens: start + tick * 10,
        countedMarks: number + jump,
        missedAJump: number - jump,
        startedAtZero: tick * jump,
        addedFromEnd: start + (2 * JUMPS - tick) * jump,
      },
      steps: [
        {
          en: `From ${start} to ${start + jump} is a jump of ${jump}.`,
          hi: `${start} से ${start + jump} तक ${jump} की छलाँग है।`,
        },
        {
          en: `The dot is ${tick} jumps after ${start}: ${start} + ${tick * jump} = ${number}.`,
          hi: `बिंदु ${start} से ${tick} छलाँग आगे है: ${start} + ${tick * jump} = ${number}।`,
        },
      ],
    };
  },
  // Jumps on from the option to the last label.
  isRight: (number, { start, jump, tick }) =>
    (start + JUMPS * jump - number) / jump === JUMPS - tick,
  flashcard: {
    front: {
      en: 'What do you find first when you read a number line?',
      hi: 'संख्या रेखा पढ़ते समय सबसे पहले क्या पता करते हैं?',
    },
    back: { en: 'The size of one jump.', hi: 'एक छलाँग कितने की है।' },
  },
});
