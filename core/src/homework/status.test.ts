import { expect, test } from 'vitest';
import { isSetFor, scoreOf, statusOf } from './status';

const DUE = 100;

test.each([
  ['assigned', null, null, 100],
  ['started', 10, null, 50],
  ['overdue', 10, null, 101],
  ['submitted', 10, 100, 500],
  ['submittedLate', 10, 101, 500],
])('%s: started at %s, handed in at %s, seen at %s', (status, startedAt, submittedAt, now) => {
  expect(statusOf(DUE, { startedAt, submittedAt }, now)).toBe(status);
});

const open = { dueAt: DUE, withdrawnAt: null };
const pupil = { joinedAt: 0, deletedAt: null, mergedIntoId: null };

test('a pupil who joins before the due time gets the work', () => {
  expect(isSetFor(open, { ...pupil, joinedAt: 99 })).toBe(true);
});

test('a pupil who joins after the due time does not', () => {
  expect(isSetFor(open, { ...pupil, joinedAt: 101 })).toBe(false);
});

test('withdrawn work is set for nobody', () => {
  expect(isSetFor({ ...open, withdrawnAt: 5 }, pupil)).toBe(false);
});

const threeOfFour = { asked: 4, answered: 3, marked: 3, correct: 3 };

test('a score is out of the questions asked', () => {
  expect(scoreOf(threeOfFour, null)).toEqual({ scored: 3, total: 4 });
});

test("an exam's score is out of its marks", () => {
  expect(scoreOf(threeOfFour, 50)).toEqual({ scored: 37.5, total: 50 });
});
