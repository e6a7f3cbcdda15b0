import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { SHAPE_KINDS } from '../ai/sketch';
import { itemSchema, SOLIDS } from '../rows/note';
import { fitting, pinched } from './camera';
import { differenceOf, itemAt, rubbedOut } from './edits';
import { cornersOf, isIn, place, unplace } from './geometry';
import { advanced, redone, undone } from './history';
import { questionShape, sketchShapes, textShape } from './new-shapes';
import { drawSolid, SOLID_SIZE } from './solids';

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
const angle = fc.double({ min: -7, max: 7, noNaN: true });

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

describe('the camera', () => {
  test('fits any box on the screen', () => {
    const screen = { x: 0, y: 0, width: 360, height: 400 };
    const side = fc.integer({ min: 1, max: 1e5 });
    fc.assert(
      fc.property(
        fc.record({ x: fc.integer(), y: fc.integer(), width: side, height: side }),
        (box) => {
          for (const corner of cornersOf(box))
            expect(isIn(place(corner, fitting(box, screen)), screen)).toBe(true);
        },
      ),
    );
  });

  test('keeps the board under two fingers that spread', () => {
    const before = { x: 10, y: 20, scale: 0.5 };

    const after = pinched(
      before,
      [
        [100, 100],
        [200, 100],
      ],
      [
        [60, 150],
        [260, 150],
      ],
    );

    expect(unplace([60, 150], after)).toEqual(unplace([100, 100], before));
  });
});

describe('solids', () => {
  test('a cube shows three faces, and hides three of its twelve edges', () => {
    const { faces, edges } = drawSolid({ solid: 'cube', yaw: 0.35, pitch: 0.4 });

    expect([faces.length, edges.length, edges.filter(({ isHidden }) => isHidden).length]).toEqual([
      3, 12, 3,
    ]);
  });

  test('a cone seen from below hides nothing', () => {
    expect(
      drawSolid({ solid: 'cone', yaw: 0, pitch: -0.5 }).edges.filter(({ isHidden }) => isHidden),
    ).toEqual([]);
  });

  test.each(SOLIDS)('a %s stays in its square however it is turned', (solid) => {
    const square = { x: 0, y: 0, width: SOLID_SIZE, height: SOLID_SIZE };
    fc.assert(
      fc.property(angle, angle, (yaw, pitch) => {
        const points = drawSolid({ solid, yaw, pitch }).edges.flatMap(({ ends }) => ends);
        expect(points.filter((point) => !isIn(point, square))).toEqual([]);
      }),
    );
  });
});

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
