import { describe, expect, test } from 'vitest';
import { differenceOf, itemAt, rubbedOut } from './edits';
import { textShape } from './new-shapes';

const upright = {
  kind: 'stroke',
  ink: 'red',
  x: 20,
  y: 0,
  scale: 1,
  width: 4,
  points: [
    [0, 0],
    [0, 100],
  ],
};
const stroke = { id: 'stroke', shape: upright };
const words = { id: 'words', shape: textShape('Fractions', 'black') };

describe('the eraser', () => {
  test('takes a stroke that it jumped across', () => {
    expect(rubbedOut([stroke], [-200, 50], [200, 50], 10)).toEqual([]);
  });

  test('leaves a stroke that it passed by', () => {
    expect(rubbedOut([stroke], [-200, 120], [200, 120], 10)).toEqual([stroke]);
  });

  test('leaves the text under the ink', () => {
    expect(rubbedOut([words, stroke], [0, 10], [40, 10], 10)).toEqual([words]);
  });

  test('finds a stroke where it has been enlarged to', () => {
    expect(rubbedOut([{ shape: { ...upright, scale: 3 } }], [0, 280], [40, 280], 10)).toEqual([]);
  });
});

test('a tap on ink over text picks the ink', () => {
  expect(itemAt([stroke, words], [20, 10], 10)).toBe(stroke);
});

test('only what changed has to be stored', () => {
  const added = { id: 'added' };

  expect(differenceOf([stroke, words], [stroke, added])).toEqual({
    written: [added],
    erased: [words],
  });
});
