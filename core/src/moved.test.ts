import fc from 'fast-check';
import { expect, test } from 'vitest';
import { moved } from './moved';

test('moving down swaps with the next', () => {
  expect(moved(['a', 'b', 'c'], 'a', 1)).toEqual(['b', 'a', 'c']);
});

test('no run of moves loses or repeats an item', () => {
  const moves = fc.array(fc.tuple(fc.constantFrom('a', 'b', 'c'), fc.constantFrom(-1, 1)));

  fc.assert(
    fc.property(moves, (steps) => {
      const keys = steps.reduce((order, [key, by]) => moved(order, key, by), ['a', 'b', 'c']);

      expect(keys.sort()).toEqual(['a', 'b', 'c']);
    }),
  );
});
