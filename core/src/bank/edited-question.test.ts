import { expect, test } from 'vitest';
import { NO_DETAILS } from '../rows/question-details';
import { detailsAfterEdit } from './edited-question';

const content = { stem: 'What is 7 × 8?', options: ['54', '56'], correctIndex: 1 };
const fromBank = {
  ...content,
  ...NO_DETAILS,
  topicId: 'tables',
  bankId: 'tables.1',
  solution: ['7 × 8 = 56'],
};

test('an unchanged question keeps its solution', () => {
  expect(detailsAfterEdit(fromBank, content).solution).toEqual(['7 × 8 = 56']);
});

test('a changed question loses its solution', () => {
  expect(detailsAfterEdit(fromBank, { ...content, stem: 'What is 6 × 9?' }).solution).toEqual([]);
});

test('a changed question keeps its topic', () => {
  expect(detailsAfterEdit(fromBank, { ...content, correctIndex: 0 }).topicId).toBe('tables');
});
