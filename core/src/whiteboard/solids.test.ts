import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { SOLIDS } from '../rows/note';
import { isIn } from './geometry';
import { drawSolid, SOLID_SIZE } from './solids';

const angle = fc.double({ min: -7, max: 7, noNaN: true });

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
