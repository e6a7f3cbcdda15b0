import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { particlesAt, stateOf, SUBSTANCES } from './matter';

describe('matter', () => {
  test.each([
    ['water', -1, 'solid'],
    ['water', 0, 'melting'],
    ['water', 100, 'boiling'],
    ['ethanol', 90, 'gas'],
    ['mercury', 20, 'liquid'],
  ])('%s at %i °C is %s', (substance, celsius, state) => {
    expect(stateOf(SUBSTANCES[substance], celsius)).toBe(state);
  });

  test('no particle leaves its jar', () => {
    const state = fc.constantFrom('solid', 'melting', 'liquid', 'boiling', 'gas');
    fc.assert(
      fc.property(state, fc.double({ min: 0, max: 1e4, noNaN: true }), (...moment) => {
        expect(
          particlesAt(...moment).filter(({ x, y }) => Math.min(x, y) < 0 || Math.max(x, y) > 1),
        ).toEqual([]);
      }),
    );
  });
});
