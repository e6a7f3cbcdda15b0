import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { fitting, pinched } from './camera';
import { cornersOf, isIn, place, unplace } from './geometry';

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
