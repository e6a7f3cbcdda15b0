import { expect, test } from 'vitest';
import { csv, STYLES, xlsx } from '../../../test/support/spreadsheets';
import { readQuizFile } from './read-quiz';

const OURS = 'Question,Option A,Option B,Option C,Answer';
const QUIZIZZ =
  'Question Text,Question Type,Option 1,Option 2,Option 3,Option 4,Option 5,Correct Answer';
const BLOOKET =
  'Question #,Question Text,Answer 1,Answer 2,"Answer 3\n(Optional)",Correct Answer(s) (Only include Answer #)';
const KAHOOT =
  'Question - max 95 characters,Answer 1 - max 60 characters,Answer 2 - max 60 characters,Time limit (sec),Correct answer(s) - choose at least one';

test.each([
  ['Kahoot', csv('Quiz template', KAHOOT, '3 - 2?,2,1,20,2', ',,,20,')],
  [
    'Quizizz',
    csv(QUIZIZZ, 'Text of the question (required),Type,One,Two', '3 - 2?,Multiple Choice,2,1,,,,2'),
  ],
  ['Blooket', csv(BLOOKET, '1,3 - 2?,2,1,,2', '2,,,,,')],
])("in %s's template, the key is a position", (_app, file) => {
  expect(readQuizFile(file)).toMatchObject({
    questions: [{ stem: '3 - 2?', options: ['2', '1'], correctIndex: 1 }],
    skipped: [],
  });
});

test.each([
  ['is empty', csv(OURS, 'Which?,Iron,Cork,,')],
  ['has no column', csv('Question,A,B', 'Which?,Iron,Cork')],
  ['names an empty option', csv(OURS, 'Which?,Iron,,Cork,B')],
  ['is a position and another text', csv('Question,Option 1,Option 2,Answer', '3 - 2?,2,1,2')],
  [
    'is a position in no template',
    csv('Question Type,Question,Option 1,Option 2,Answer', 'MCQ,3 - 2?,2,1,2'),
  ],
  ['is first in one alphabet and third in another', csv(OURS, 'Which?,Iron,Cork,Gold,ಕ')],
  ['has one label and another text', csv(OURS, 'Which?,Iron,Cork,,A) Cork')],
])('a key that %s leaves a draft', (_doubt, file) => {
  expect(readQuizFile(file).questions).toMatchObject([{ correctIndex: null }]);
});

test.each([
  ['Hindi letters', csv('प्रश्न,क,ख,उत्तर', 'Which?,Iron,Cork,ख')],
  ['a Kannada letter', csv(OURS, 'Which?,Iron,Cork,,(ಬಿ)')],
  ['Correct Ans', csv('Question,A,B,Correct Ans', 'Which?,Iron,Cork,B')],
  ['a label before its text', csv(OURS, 'Which?,Iron,Cork,,B) Cork')],
  ['a repeated header', csv(OURS, 'Which?,Iron,Cork,,B', OURS)],
])('a table with %s is read', (_form, file) => {
  expect(readQuizFile(file).questions).toMatchObject([{ correctIndex: 1 }]);
});

test('the first Hindi letter is not taken for the third Marathi one', () => {
  const { questions } = readQuizFile(csv(OURS, 'Which?,Cork,Iron,Gold,क'));

  expect(questions).toMatchObject([{ correctIndex: 0 }]);
});

test('the key follows its option when a gap closes', () => {
  const { questions } = readQuizFile(csv(OURS, 'Which?,Iron,,Cork,C'));

  expect(questions).toMatchObject([{ options: ['Iron', 'Cork'], correctIndex: 1 }]);
});

test('numbers in a workbook stay as the teacher saw them', () => {
  const cell = (value, style) => `<c s="${STYLES[style]}"><v>${value}</v></c>`;
  const row = ['Which?', cell(0, 'general'), cell(0.5, 'fraction'), cell(0.5, 'percent'), 'A'];

  const { questions } = readQuizFile(xlsx(OURS.split(','), row));

  expect(questions).toMatchObject([{ options: ['0', '1/2', '50%'] }]);
});

test('a detail that cannot be read does not cost the question', () => {
  const { questions } = readQuizFile(
    csv(`${OURS},Difficulty,Language`, 'Which?,Iron,Cork,,B,tough,Hindi'),
  );

  expect(questions).toMatchObject([{ difficulty: null, language: 'hi' }]);
});

test("an apostrophe in a teacher's own file is kept", () => {
  const { questions } = readQuizFile(csv(OURS, "Which adds?,'+','-',,A"));

  expect(questions).toMatchObject([{ options: ["'+'", "'-'"] }]);
});

test.each([
  ['tooManyOptions', QUIZIZZ, 'Which?,,1,2,3,4,5,1'],
  ['severalCorrect', QUIZIZZ, 'Which?,Checkbox,1,2,3,,,"1,3"'],
  ['poll', QUIZIZZ, 'Which?,Poll,Tea,Milk'],
  ['essay', QUIZIZZ, 'Which?,Open-Ended'],
  ['typedAnswer', QUIZIZZ, 'Which?,Fill-in-the-Blank,4,four'],
  ['typedAnswer', BLOOKET, '1,Which?,4,,,,typing'],
  ['tooFewOptions', OURS, 'Which?,Iron,,,A'],
  ['date', OURS, 'Which?,02-Jan,1,,A'],
  ['formula', OURS, 'Which?,#NAME?,1,,A'],
  ['widerThanHeader', OURS, 'Which?,1,000,10,100,A'],
  ['unreadable', OURS, 'Which?,a\0b,1,,A'],
])('a row is skipped as %s', (reason, header, row) => {
  expect(readQuizFile(csv(header, row))).toEqual({
    questions: [],
    skipped: [{ place: { unit: 'row', number: 2 }, reason, text: 'Which?' }],
  });
});
