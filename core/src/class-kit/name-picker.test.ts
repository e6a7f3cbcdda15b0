import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { seededRandom } from '../random';
import { withNextPicked } from './name-picker';

const randoms = fc.string().map(seededRandom);
const idsOf = (count) => Array.from({ length: count }, (_empty, index) => String(index));

describe('the name picker', () => {
  function picks(count, presentIds, random) {
    let round = [];
    return idsOf(count).map(() => (round = withNextPicked(round, presentIds, random)).at(-1));
  }

  test('gives everyone a turn before anyone has two', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 60 }), randoms, (size, random) => {
        const picked = picks(2 * size, idsOf(size), random);
        expect([new Set(picked.slice(0, size)).size, new Set(picked.slice(size)).size]).toEqual([
          size,
          size,
        ]);
      }),
    );
  });

  test('never picks anyone twice running', () => {
    expect(picks(200, idsOf(3), seededRandom('')).join('')).not.toMatch(/(.)\1/);
  });

  test('owes a turn to someone who comes back', () => {
    expect(withNextPicked(['a', 'b'], ['a', 'b', 'back'], Math.random).at(-1)).toBe('back');
  });
});
