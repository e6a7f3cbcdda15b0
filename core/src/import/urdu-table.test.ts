import { expect, test } from 'vitest';
import { csv } from '../../../test/support/spreadsheets';
import { readQuizFile } from './read-quiz';

const QUESTION = 'سوال';
const ANSWER = 'جواب';
const ALIF = 'الف';
const BE = 'ب';
const HEADER = `${QUESTION},${ALIF},${BE},${ANSWER}`;

const keysIn = (...lines) =>
  readQuizFile(csv(...lines)).questions.map(({ correctIndex }) => correctIndex);

test.each([HEADER, 'سوال,آپشن اے,آپشن بي,صحيح جواب', 'سوالات,جواب ۱,جواب ۲,درست جواب'])(
  '%j is a header',
  (header) => {
    expect(keysIn(header, 'Which?,Iron,Cork,B')).toEqual([1]);
  },
);

test.each([BE, `(${BE})`, `)${BE}(`, `${BE}\u06D4`, `\u200F${BE}`, `${BE}) Cork`, 'آپشن ۲'])(
  'the answer %j is the second option',
  (answer) => {
    expect(keysIn(HEADER, `Which?,Iron,Cork,${answer}`)).toEqual([1]);
  },
);

test('details are read', () => {
  const header = `${HEADER},باب,موضوع,مشکل کی سطح,زبان,حل`;
  const difficultyAndLanguage = 'آسان,اردو';

  const file = csv(header, `Which?,Iron,Cork,B,Matter,Density,${difficultyAndLanguage},Light`);

  expect(readQuizFile(file).questions).toMatchObject([
    {
      chapterName: 'Matter',
      topicName: 'Density',
      difficulty: 'easy',
      language: 'ur',
      solution: ['Light'],
    },
  ]);
});

test('Urdu is the name of a language', () => {
  const { questions } = readQuizFile(csv('Question,A,B,Language', 'Which?,Iron,Cork,Urdu'));

  expect(questions).toMatchObject([{ language: 'ur' }]);
});

test('a letter that is a heading and another text leaves a draft', () => {
  expect(keysIn(HEADER, `Which?,\u200F${BE},${ALIF},${BE}`)).toEqual([null]);
});

test('under Latin headings, a letter that an option says is that option', () => {
  expect(keysIn('Question,A,B,Answer', `Which?,${BE},${ALIF},${BE}`)).toEqual([0]);
});

test('a column that translates another is left out', () => {
  const { questions } = readQuizFile(csv(`${QUESTION},Question,A,B`, 'Other,Which?,Iron,Cork'));

  expect(questions).toMatchObject([{ stem: 'Which?' }]);
});

test('two Urdu columns of answers are refused', () => {
  expect(() => keysIn(`${HEADER},${ANSWER}`, 'Which?,Iron,Cork,A,B')).toThrow('repeatedColumn');
});
