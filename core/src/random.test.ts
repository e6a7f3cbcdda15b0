import { expect, test } from 'vitest';
import { seededRandom, shuffled } from './random';

test('one seed always gives one order', () => {
  expect(shuffled([1, 2, 3, 4, 5], seededRandom('a'))).toEqual(
    shuffled([1, 2, 3, 4, 5], seededRandom('a')),
  );
});

test('seeds that count upwards put an item in each place equally often', () => {
  const counts = [0, 0, 0, 0];

  for (let serial = 0; serial < 20_000; serial++) {
    counts[shuffled(['key', 'b', 'c', 'd'], seededRandom(`template.${serial}`)).indexOf('key')]++;
  }

  expect(Math.max(...counts) - Math.min(...counts)).toBeLessThan(300);
});
