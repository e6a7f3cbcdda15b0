import { expect, test } from 'vitest';
import { levelOf, masteryOf, restsOnFewAnswers } from './mastery';

test.each([
  [49, 'weak'],
  [50, 'developing'],
  [79, 'developing'],
  [80, 'strong'],
])('%i per cent is %s', (accuracy, level) => {
  expect(levelOf(accuracy)).toBe(level);
});

test('only the newest 20 answers count', () => {
  const mastery = masteryOf('0'.repeat(30) + '1'.repeat(16));

  expect(mastery).toEqual({ level: 'strong', accuracy: 80, marked: 20, correct: 16 });
});

test('no answers give no level', () => {
  expect(masteryOf('')).toBeNull();
});

test.each([
  ['1111', true],
  ['11111', false],
])('%s rests on few answers: %s', (marks, few) => {
  expect(restsOnFewAnswers(masteryOf(marks))).toBe(few);
});
