import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { advanced, redone, undone } from './history';

describe('history', () => {
  const start = { past: [], present: 'start', future: [] };

  test('undoing every change gives the start, and redoing them the end', () => {
    fc.assert(
      fc.property(fc.array(fc.nat()), (states) => {
        const end = states.reduce(advanced, start);
        const back = states.reduce(undone, end);

        expect(back.present).toBe('start');
        expect(states.reduce(redone, back)).toEqual(end);
      }),
    );
  });

  test('a change after undoing leaves nothing to redo', () => {
    expect(advanced(undone(advanced(start, 'one')), 'two').future).toEqual([]);
  });
});
