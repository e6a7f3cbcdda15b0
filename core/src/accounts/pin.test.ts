import { expect, test } from 'vitest';
import { pinWaitMs } from './pin';

const MINUTE = 60_000;

test('four wrong tries cost no wait', () => {
  expect(pinWaitMs({ count: 4, lastAt: 0 }, 0)).toBe(0);
});

test('the fifth costs a minute', () => {
  expect(pinWaitMs({ count: 5, lastAt: 0 }, 0)).toBe(MINUTE);
});

test('the wait runs down', () => {
  expect(pinWaitMs({ count: 6, lastAt: 0 }, MINUTE / 2)).toBe(1.5 * MINUTE);
});

test('no wait is longer than a quarter of an hour', () => {
  expect(pinWaitMs({ count: 5000, lastAt: 0 }, 0)).toBe(15 * MINUTE);
});

test('a clock that has been reset locks nobody out', () => {
  expect(pinWaitMs({ count: 5, lastAt: 1_800_000_000_000 }, 0)).toBe(0);
});
