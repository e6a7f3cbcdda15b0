import { expect, test } from 'vitest';
import { handInTime, secondsLeft, withAnswer } from './attempt';

const first = { questionId: 'q', choice: 0, answeredAt: 10 };
const oneMinute = { startedAt: 0, durationMin: 1, answers: [first] };

test('a later answer replaces the earlier one', () => {
  const second = { ...first, choice: 2, answeredAt: 20 };

  expect(withAnswer(oneMinute, second)).toEqual([second]);
});

test('an answer at zero is too late', () => {
  expect(withAnswer(oneMinute, { ...first, choice: 2, answeredAt: 60_000 })).toEqual([first]);
});

test('the clock stops at zero', () => {
  expect(secondsLeft(oneMinute, 90_000)).toBe(0);
});

test('a test that ran out unseen was handed in when it ran out', () => {
  expect(handInTime(oneMinute, 900_000)).toBe(60_000);
});

test('homework never runs out', () => {
  expect(handInTime({ startedAt: 0, durationMin: null }, 900_000)).toBe(900_000);
});
