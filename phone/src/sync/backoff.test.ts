import { expect, test } from 'vitest';
import { backoffDelay } from './backoff';

test('the wait doubles with each failure', () => {
  expect([1, 2, 3].map((failures) => backoffDelay(failures, 0))).toEqual([2000, 4000, 8000]);
});

test('a week of failures waits no more than five minutes', () => {
  expect(backoffDelay(2000, 0)).toBe(300_000);
});

test('chance takes off up to half', () => {
  expect(backoffDelay(3, 1)).toBe(4000);
});
