import fc from 'fast-check';
import { expect, test } from 'vitest';
import { SHAPE_KINDS } from '../ai/sketch';
import { itemSchema } from '../rows/note';
import { questionShape, sketchShapes } from './new-shapes';

test('a question goes on the board without its key', () => {
  expect(questionShape({ stem: '7 × 8?', options: ['54', '56'], correctIndex: 1 }).text).toBe(
    '7 × 8?\nA. 54\nB. 56',
  );
});

test('any sketch becomes shapes that sync', () => {
  const points = fc.array(fc.record({ x: fc.nat(100), y: fc.nat(100) }), {
    minLength: 3,
    maxLength: 60,
  });
  fc.assert(
    fc.property(fc.record({ kind: fc.constantFrom(...SHAPE_KINDS), points }), (drawn) => {
      const [shape] = sketchShapes({ shapes: [{ ...drawn, ink: 'blue', text: 'Sun' }] });
      expect(itemSchema.shape.shape.safeParse(shape).error).toBeUndefined();
    }),
  );
});
