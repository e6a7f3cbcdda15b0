import { expect, test } from 'vitest';
import { marksOf, secondsPerQuestion } from './exam';

const exam = { durationMin: 10, marks: 20 };

test('an unanswered question earns no marks', () => {
  expect(marksOf({ asked: 4, answered: 1, correct: 1 }, exam)).toBe(5);
});

test('marks are kept to two decimals', () => {
  expect(marksOf({ asked: 3, correct: 2 }, exam)).toBe(13.33);
});

test('an absent pupil has no marks, which is not zero', () => {
  expect(marksOf({ asked: 0, correct: 0 }, exam)).toBeNull();
});

test('the questions together take no longer than the exam', () => {
  expect(secondsPerQuestion(exam, 7)).toBe(85);
});
