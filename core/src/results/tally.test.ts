import { expect, test } from 'vitest';
import { accuracyOf, sumOf, tallyOf } from './tally';

const right = { correct: true };
const wrong = { correct: false };
const vote = { correct: null };

test('accuracy is correct over answered, rounded', () => {
  expect(accuracyOf(tallyOf(3, [right, right, wrong]))).toBe(67);
});

test('an unanswered question does not lower accuracy', () => {
  expect(accuracyOf(tallyOf(10, [right]))).toBe(100);
});

test('no answers give no accuracy', () => {
  expect(accuracyOf(tallyOf(10, []))).toBeNull();
});

test('a poll counts in no accuracy', () => {
  expect(accuracyOf(tallyOf(2, [right, vote]))).toBe(100);
});

test('an average is pooled over all answers', () => {
  const pooled = sumOf([tallyOf(1, [right]), tallyOf(3, [wrong, wrong, wrong])]);

  expect(accuracyOf(pooled)).toBe(25);
});
