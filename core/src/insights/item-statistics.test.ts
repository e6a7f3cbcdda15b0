import fc from 'fast-check';
import { expect, test } from 'vitest';
import { itemStatistics } from './item-statistics';

const marksOf = (...rows) => rows.map((row) => [...row].map((mark) => mark === '1'));

// Totals 3, 2, 1 and 0 have a variance of 5/4, and the items' variances add up to 5/8.
const staircase = marksOf('111', '110', '100', '000');

test('reliability is KR-20', () => {
  expect(itemStatistics(staircase).reliability).toBeCloseTo(0.75);
});

test('difficulty is the share who were right', () => {
  expect(itemStatistics(staircase).items.map(({ difficulty }) => difficulty)).toEqual([
    0.75, 0.5, 0.25,
  ]);
});

test("discrimination leaves the item out of the pupil's score", () => {
  expect(itemStatistics(staircase).items[1].discrimination).toBeCloseTo(Math.SQRT1_2);
});

test('a class that is all right has no figure but difficulty', () => {
  const item = { difficulty: 1, discrimination: null };

  expect(itemStatistics(marksOf('11', '11'))).toEqual({ reliability: null, items: [item, item] });
});

test('no pupils give no items', () => {
  expect(itemStatistics([])).toEqual({ reliability: null, items: [] });
});

test('discrimination is always a correlation', () => {
  const anyClass = fc.array(fc.array(fc.boolean(), { minLength: 4, maxLength: 4 }));
  fc.assert(
    fc.property(anyClass, (correct) => {
      for (const { discrimination } of itemStatistics(correct).items) {
        expect(Math.abs(discrimination ?? 0)).toBeLessThan(1.000001);
      }
    }),
  );
});
