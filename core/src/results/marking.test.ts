import { expect, test } from 'vitest';
import { IDK } from '../rows/sheet';
import { markAnswers } from './marking';

const question = { id: 'q', options: ['54', '56'], correctIndex: 1, topicId: 'times-tables' };
const mark = (choice, asked = question) => markAnswers([{ questionId: 'q', choice }], [asked])[0];

test('the key is correct', () => {
  expect(mark(1).correct).toBe(true);
});

test('another option is wrong', () => {
  expect(mark(0).correct).toBe(false);
});

test('IDK is not correct', () => {
  expect(mark(IDK).correct).toBe(false);
});

test('an answer to a poll is neither right nor wrong', () => {
  expect(mark(0, { ...question, correctIndex: null }).correct).toBeNull();
});

test("an answer records its question's topic", () => {
  expect(mark(0).topicId).toBe('times-tables');
});
