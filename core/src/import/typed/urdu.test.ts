import { expect, test } from 'vitest';
import { readTyped } from './read-typed';

const read = (...lines) => readTyped(lines.join('\n'));

const STEM = 'کون سی چیز تیرتی ہے؟';
const OPTIONS = ['لوہا', 'لکڑی', 'سونا', 'پتھر'];
const LETTERS = ['الف', 'ب', 'ج', 'د'];
const [ALIF, BE, JIM, DAL] = LETTERS;
const ANSWER = 'جواب';
const QUESTION = { stem: STEM, options: OPTIONS, correctIndex: 1 };

/** The options, each after its letter in place of the form's x. */
const labelled = (form = '(x)', letters = LETTERS) =>
  OPTIONS.map((option, index) => `${form.replace('x', letters[index])} ${option}`);

const FORMS = ['(x)', 'x)', ')x(', 'x(', '(x(', 'x\u06D4', 'x \u06D4', '\u200F(\u202Bx\u202C)'];

test.each(FORMS)('labels like %j are read one a line', (form) => {
  const answer = `${ANSWER}: ${form.replace('x', BE)}`;

  expect(read(STEM, ...labelled(form), answer)).toMatchObject([QUESTION]);
});

test.each(FORMS)('labels like %j are read in a row', (form) => {
  const line = ['1.', STEM, ...labelled(form), `${ANSWER}: ${BE}`].join(' ');

  expect(read(line)).toMatchObject([QUESTION]);
});

test('labels are read after bullets', () => {
  expect(read(STEM, ...labelled('- x)'), 'Ans: B')).toMatchObject([QUESTION]);
});

test.each(['ا ب ج د', 'الف ب پ ت', 'اے بی سی ڈی', 'اے بي سي ڈي'])('%s are labels', (alphabet) => {
  const letters = alphabet.split(' ');

  expect(read(STEM, ...labelled('x)', letters), `Ans: ${letters[1]}`)).toMatchObject([QUESTION]);
});

test.each(['سوال ۱:', 'سوال نمبر ۱۲۔', 'سوال نمبر: 1', 'سوال:۔', 'س١)', 'س۔', '۱۔', ')۱(', '۱('])(
  '%j is no part of the stem',
  (start) => {
    expect(read(`${start} ${STEM}`, ...labelled())).toMatchObject([{ stem: STEM }]);
  },
);

test.each([
  'جواب ب',
  'جواب۔ ب',
  'جواب:۔ ب۔',
  'صحیح جواب: (ب) لکڑی',
  'صحيح جواب: بي',
  'درست جواب - لکڑی۔',
  'جواب: آپشن ب',
  'جواب: ب، کیونکہ وہ ہلکی ہے',
])('%j gives the key', (answer) => {
  expect(read(STEM, ...labelled(), answer)).toMatchObject([QUESTION]);
});

test.each(['جوابات: ۱۔ب، ۲۔الف', 'درست جوابات\n۱۔ )ب(\n۲۔ )الف(', 'جوابات\n1۔ لکڑی\n2۔ لوہا'])(
  'keys at the end are read from %j',
  (keys) => {
    const outcomes = read(`1. ${STEM}`, ...labelled(), `2. ${STEM}`, ...labelled(), keys);

    expect(outcomes).toMatchObject([{ correctIndex: 1 }, { correctIndex: 0 }]);
  },
);

test.each(['وضاحت', 'تشریح', 'حل'])('%s starts the solution', (word) => {
  const step = 'لکڑی ہلکی ہے۔';

  expect(read(STEM, ...labelled(), `${word}: ${step}`)).toMatchObject([{ solution: [step] }]);
});

test('a question with no options is not taken for a title', () => {
  expect(read(STEM, '', `1. ${STEM}`, ...labelled())[0]).toMatchObject({ reason: 'tooFewOptions' });
});

test.each([
  ['severalCorrect', [...labelled(), 'جواب: الف، ج']],
  ['tooManyOptions', [...labelled(), '(ہ) ریت']],
  ['unreadable', [`(${ALIF}) 1 (${BE}) 2 (${DAL}) 4`]],
])('a question is skipped as %s', (reason, lines) => {
  expect(read(STEM, ...lines)).toMatchObject([{ reason }]);
});

test('a letter that is a label and another text is not guessed', () => {
  const outcomes = read(STEM, `(${ALIF}) ${BE}`, `(${BE}) ${JIM}`, `Ans: ${BE}`);

  expect(outcomes).toMatchObject([{ correctIndex: null }]);
});

test('a stem may mention labels on the line of its options', () => {
  const stem = `(${ALIF}) + (${BE}) = \u061F`;

  expect(read(`1. ${stem} a) 3 b) 4`)).toMatchObject([{ stem, options: ['3', '4'] }]);
});

test('a full stop may tell two options apart', () => {
  const sentence = 'وہ آیا';

  const outcomes = read(STEM, `a) ${sentence}`, `b) ${sentence}\u06D4`, `Ans: ${sentence}\u06D4`);

  expect(outcomes).toMatchObject([{ correctIndex: 1 }]);
});

test('a question after a list of keys is not one of them', () => {
  const question = ['1.', STEM, ...labelled()].join(' ');

  expect(read(question, `Answers: 1-${BE}`, question)).toMatchObject([QUESTION, { stem: STEM }]);
});

test('beside Latin labels, a letter that an option says is that option', () => {
  expect(read(STEM, `a) ${BE}`, `b) ${JIM}`, `Ans: ${BE}`)).toMatchObject([{ correctIndex: 0 }]);
});

test.each([
  ['initials', 'اے۔ پی۔ جے۔ عبدالکلام کون تھے؟'],
  ['algebra', 'قیمت بتائیں\nس - ۲ = ۵'],
  ['a product', 'قیمت بتائیں\n۲(ب + ج)'],
  ['statements', 'غور کریں\n(الف) برف ٹھوس ہے\n(ب) پانی گیس ہے\nکیا درست ہے؟'],
])('a stem with %s stays whole', (_what, stem) => {
  expect(read(`1. ${stem}`, ...labelled('x)', [...'abcd']))).toMatchObject([{ stem }]);
});
