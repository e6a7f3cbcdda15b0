import { describe, expect, test } from 'vitest';
import { readTyped } from './read-typed';

const read = (...lines) => readTyped(lines.join('\n'));

describe('one question is read the same', () => {
  test.each([
    ['in Aiken', 'Which floats?\nA. Iron\nB. Cork\nC. Gold\nANSWER: B'],
    ['with blank lines', '1. Which floats?\n\na) Iron\n\nb) Cork\n\nc) Gold\n\nAns. b'],
    ['with CRLF', '1) Which floats?\r\n(a) Iron\r\n(b) Cork\r\n(c) Gold\r\nAns:- (b) Cork'],
    ['on one line', 'Q.1 Which floats? (a) Iron (b) Cork (c) Gold Ans: b'],
    ['with its key in brackets', 'Q: Which floats? a) Iron b) Cork c) Gold [Answer: B]'],
    ['with an option beside its stem', '1. Which floats? a) Iron\nb) Cork\nc) Gold\nKey: B'],
    ['from a Word table', '1.\tWhich floats?\nA.\tIron\tB.\tCork\nC.\tGold\nAnswer – Option B'],
    ['with careless labels', 'Question 1: Which floats?\na)Iron\nB. Cork\n(c)Gold\nAns b'],
    ['in two columns', '1: Which floats?\n(a) Iron\t(c) Gold\n(b) Cork\nAns: b'],
    ['with its key on the next line', 'Which floats?\na-Iron\nb-Cork\nc-Gold\nAnswer:\nB'],
    ['with dashes', 'Which floats?\nA - Iron\nB - Cork\nC - Gold\nThe correct answer is B.'],
    ['with numbered options', '1. Which floats?\n1. Iron\n2. Cork\n3. Gold\nAns: 2'],
    ['with numbered options in a row', '7) Which floats?\n(1) Iron (2) Cork (3) Gold\nAns (2)'],
    ['with Roman options', '1. Which floats?\ni. Iron\nii. Cork\niii. Gold\nAnswer: (ii)'],
    ['with a Roman number', '(iv) Which floats?\n[A] Iron [B] Cork [C] Gold\nAnswer: cork'],
    ['with Hindi labels', 'प्रश्न १२. Which floats?\nक. Iron\nख. Cork\nग. Gold\nउत्तर - ख'],
    ['with Marathi labels', '३) Which floats?\nअ) Iron ब) Cork क) Gold\nउत्तर: B'],
    ['with Kannada labels', '೨. Which floats?\nಅ) Iron\nಆ) Cork\nಇ) Gold\nಸರಿಯಾದ ಉತ್ತರ: ಆ'],
    ['with a tick', '1️⃣ Which floats?\nA) Iron ❌\nB) Cork ✔️\nC) Gold ❌'],
    ['with a tick before a label', '1. Which floats?\na) Iron   ✅ b) Cork   c) Gold'],
    ['with a star', '1. Which floats?\na. Iron\n*b. Cork\nc. Gold'],
    ['with a remark', '1. Which floats?\n• a) Iron\n• b) Cork (correct)\n• c) Gold'],
    [
      'in Markdown',
      '### **1. Which floats?**\n- A) Iron\n- B) Cork\n- C) Gold\n✅ **Answer:** B) Cork\n---',
    ],
    [
      'in copied messages',
      '[3/2, 8:05 pm] Uma: *Q1.* Which floats?\nA) Iron\nB) Cork\nC) Gold\n[3/2, 8:09 pm] +91 90000 00000: 👉 Ans: B',
    ],
    [
      'in an exported chat',
      '03/02/27, 20:05 - Uma joined\n03/02/27, 20:06 - Uma: Which floats?\nA) Iron\nB) Cork ✅\nC) Gold\n03/02/27, 20:07 - Uma: <Media omitted>',
    ],
    [
      'in a chat that went through Word',
      '03/02/27, 20:06 – Uma: Which floats?\nA) Iron\nB) Cork ✅\nC) Gold',
    ],
    [
      'under a title',
      'Unit test\nClass 6\nSection A\n1. Which floats?\n(a) Iron (b) Cork (c) Gold\n[1]\nAns: b',
    ],
    [
      'under instructions',
      'Instructions:\n(i) Answer all.\n(ii) Use a pen.\n1. Which floats?\na) Iron b) Cork c) Gold\nAns: b',
    ],
  ])('%s', (_style, text) => {
    expect(read(text)).toMatchObject([
      { stem: 'Which floats?', options: ['Iron', 'Cork', 'Gold'], correctIndex: 1 },
    ]);
  });
});

test.each([
  ['a) 0 b) 1/2 c) 50% d) -5', ['0', '1/2', '50%', '-5']],
  ['A) 3 < 5\nB) A & B\nC) 2*3*4', ['3 < 5', 'A & B', '2*3*4']],
  ['a) (a + b) (a - b) b) a + b', ['(a + b) (a - b)', 'a + b']],
  ['A. B. C. Roy\nB. C. N. R. Rao', ['B. C. Roy', 'C. N. R. Rao']],
  ['A. Tagore\nB. Naidu\nC. Frost\nD. W. E. Henley', ['Tagore', 'Naidu', 'Frost', 'W. E. Henley']],
  ['(a) Both (b) and (c)\n(b) Oil\n(c) Wax', ['Both (b) and (c)', 'Oil', 'Wax']],
  ['(a) Oil (b) Both (a) and (c) (c) Wax', ['Oil', 'Both (a) and (c)', 'Wax']],
  ['(a) and (b) or (c) but', ['and', 'or', 'but']],
  [
    'a) It sinks to\nthe bottom\nb) It stays on\nthe top',
    ['It sinks to the bottom', 'It stays on the top'],
  ],
  ['(a)\n4\n(b)\n6', ['4', '6']],
  ['1) A 2) B 3) C', ['A', 'B', 'C']],
  ['(A) Volt (V) (B) Coulomb (C) (C) Ampere (A)', ['Volt (V)', 'Coulomb (C)', 'Ampere (A)']],
  ['A. Tagore B. R. D. Burman', ['Tagore', 'R. D. Burman']],
  ['a) Goa\nb) The south of\nTamil Nadu.\nAns: b', ['Goa', 'The south of Tamil Nadu.']],
])('the options of %j are %j', (text, options) => {
  expect(read('1. Which?', text)).toMatchObject([{ stem: 'Which?', options }]);
});

test.each([
  'Add 1 and 2. What do you get?',
  '1.5 kg is how many grams?',
  'Read these:\n1. Ice melts.\n2. Wax melts.\nWhich is true?',
  'Which are metals?\n(i) Iron\n(ii) Tin',
  'Match them:\nA. Cow 1. Calf\nB. Hen 2. Chick',
  'Assertion (A): Ice floats.\nReason (R): It is less dense.',
  'A. P. J. Abdul Kalam was born in',
])('the stem %j stays whole', (stem) => {
  expect(read(`1. ${stem}`, '(a) One', '(b) Two')).toMatchObject([
    { stem, options: ['One', 'Two'] },
  ]);
});

test('a question with no number may start with an initial', () => {
  const stem = 'A. R. Rahman is a';

  expect(read(stem, 'A. poet', 'B. composer')).toMatchObject([{ stem }]);
});

test('question 3 is not a third option of question 2', () => {
  const outcomes = read('2) Wet?', '1) Yes', '2) No', '3) Dry?', '1) Yes', '2) No');

  expect(outcomes).toMatchObject([{ stem: 'Wet?' }, { stem: 'Dry?' }]);
});

test('an empty line for the answer does not swallow the next question', () => {
  const outcomes = read('1. Ice is (a) wet (b) dry', 'Ans:', '2. Sand is (a) wet (b) dry');

  expect(outcomes).toMatchObject([{ stem: 'Ice is' }, { stem: 'Sand is' }]);
});

test('an explanation becomes the solution', () => {
  const outcomes = read(
    'Wet?',
    'A) Yes',
    'B) No',
    'Ans: A',
    'Explanation: It rained.',
    'Rain is water.',
    'Dry?',
    'A) Yes',
    'B) No',
  );

  expect(outcomes).toMatchObject([
    { solution: ['It rained.', 'Rain is water.'] },
    { stem: 'Dry?' },
  ]);
});

test('a statement that is answered False gets True and False as options', () => {
  expect(read('1. Iron floats.', 'Ans: false')).toMatchObject([
    { options: ['True', 'False'], correctIndex: 1 },
  ]);
});

describe('keys at the end', () => {
  const questions = ['1. Wet?', 'a) Yes b) No', '2. Dry?', 'a) Yes b) No'];

  test.each([
    'Answers: 1-b, 2-a',
    'ANSWER KEY\n1. (b)\n2. (a)',
    'Key\nQ2: A\nQ1: B',
    'Answers\n1. No\n2. a) Yes',
    '1b 2a',
    '1. B\n2. A',
    'उत्तरमाला\n१. (ख) २. (a)',
    'ಉತ್ತರಗಳು: ೧-ಬಿ, ೨-ಎ',
  ])('are read from %j', (keys) => {
    expect(read(...questions, '', keys)).toMatchObject([{ correctIndex: 1 }, { correctIndex: 0 }]);
  });

  test('belong to the questions since the list before', () => {
    const outcomes = read(
      ...questions,
      'Answers',
      '1. a',
      '2. a',
      ...questions,
      'Answers: 1-b 2-b',
    );

    expect(outcomes.map(({ correctIndex }) => correctIndex)).toEqual([0, 0, 1, 1]);
  });

  test('are listed where no question has the number', () => {
    expect(read(...questions, 'Answers', '9. a').at(-1)).toMatchObject({
      reason: 'noQuestion',
      text: '9. a',
    });
  });

  test('are not used where two questions have the number', () => {
    const outcomes = read(...questions, ...questions, 'Answers: 1-b 2-b');

    expect(outcomes.map(({ correctIndex }) => correctIndex)).toEqual([null, null, null, null]);
  });
});

test.each([
  ['is missing', 'a) Iron b) Cork'],
  ['names no option', 'a) Iron b) Cork\nAns: d'],
  ['has one label and another text', 'a) Iron b) Cork\nAns: (a) Cork'],
  ['differs from the tick', 'a) Iron ✅\nb) Cork\nAns: b'],
  ['is a label and another text', 'a) an b) a\nAns: a'],
  ['is a number and another text', '1) 2\n2) 4\nAns: 2'],
  ['may be negative', 'a) 5 b) -5\nAns:-5'],
  ['starts with an initial', 'a) Sir B. Rau\nb) Nehru\nAns: B. Rau'],
  ['is a tick midway between options', 'a) Iron ✅ b) Cork'],
  ['goes on to another label', 'a) Iron b) Cork\nAns: (a) is wrong, (b) is right'],
])('a key that %s is not guessed', (_doubt, text) => {
  expect(read('1. Which?', text)).toMatchObject([{ correctIndex: null }]);
});

test('a capital letter is a label in Aiken, whatever the options say', () => {
  expect(read('Which group?', 'A. B', 'B. A', 'ANSWER: B')).toMatchObject([{ correctIndex: 1 }]);
});

test.each([
  ['tooManyOptions', '2. Which?\na) 1\nb) 2\nc) 3\nd) 4\ne) 5\nAns: a'],
  ['tooManyOptions', '2. Which?\n(क) 1 (ख) 2 (ग) 3 (घ) 4 (ङ) 5'],
  ['tooFewOptions', '2. Which?\na) Iron'],
  ['tooFewOptions', '2. Which?'],
  ['typedAnswer', '2. Which?\nAns: Cork'],
  ['severalCorrect', '2. Which?\na) 1 b) 2 c) 3\nAns: (a) and (c)'],
  ['severalCorrect', '2. Which?\na) 1 ✅\nb) 2 ✅'],
  ['unreadable', '2. Which?\na) 1\nb) 2\nd) 4\nAns: d'],
  ['unreadable', '2. Which?\na) 1 b) 2 d) 4\nAns: b'],
  ['unreadable', '2. Which?\n(1) x (2) y (4) w\nAns: 2'],
  ['unreadable', '2. Which?\nA. x B. y D. w'],
  ['tooLong', `2. Which?\na) 1\nb) ${'2'.repeat(301)}`],
])('a question is skipped as %s, at no cost to its neighbours', (reason, text) => {
  const outcomes = read('1. Wet?', 'a) Yes b) No', text, '3. Dry?', 'a) Yes b) No');

  expect(outcomes).toMatchObject([
    { stem: 'Wet?' },
    { place: { unit: 'line', number: 3 }, reason, text: 'Which?' },
    { stem: 'Dry?' },
  ]);
});

test.each([
  ['a bare number', '2 Dry?\nA) Yes\nB) No\nAns: A', null, { correctIndex: 0 }],
  ['no number', '\nDry?\n(a) Yes\n(b) No\nAns: a', null, { stem: 'Dry?' }],
  ['a hint', 'Hint: think of rain\nAns: b', 1, { text: 'Hint: think of rain' }],
  ['its own answer', 'Say if ice is cold.\nAns: Yes', null, { reason: 'typedAnswer' }],
])('a line with %s stays out of the question above', (_what, text, correctIndex, second) => {
  expect(read('1. Wet?', 'a) Yes', 'b) No', text)).toMatchObject([
    { stem: 'Wet?', options: ['Yes', 'No'], correctIndex },
    second,
  ]);
});

test('a passage before the first question is listed', () => {
  expect(
    read('Ram has 5 cows and sells 2.', '', '1. How many are left?', 'a) 3 b) 2'),
  ).toMatchObject([{ reason: 'noQuestion' }, { options: ['3', '2'] }]);
});

test('a remark after the options is listed, not added to the last', () => {
  expect(read('1. Wet?', 'a) Yes', 'b) No', 'All the best!')).toMatchObject([
    { options: ['Yes', 'No'] },
    { reason: 'noQuestion', text: 'All the best!' },
  ]);
});
