import type { Figure, Point, Shape } from '@clicker/core/rows/figure';
import { wholeNumbers } from '../maths/numbers';
import { type FlatShape, flatShape } from './flat-shapes';
import { circle, polar, rectangle } from './shapes';

export const RING_CENTRE: Point = [160, 110];
export const RING_RADIUS = 66;
const SHELF_HEIGHT = 52;

function ballsAround(count: number, distance: number): Shape[] {
  return wholeNumbers(1, count).map((ball) =>
    circle(polar(RING_CENTRE, distance, (ball * 360) / count), 12, { fill: 'shade' }),
  );
}

/** Up to seven balls inside a ring, and some outside it. */
export function ballsAndRing(inside: number, outside: number): Figure {
  return {
    height: 220,
    shapes: [
      circle(RING_CENTRE, RING_RADIUS, { stroke: 'bold' }),
      ...ballsAround(inside, 36),
      ...ballsAround(outside, 94),
    ],
  };
}

/** Up to four shapes in a rack, from the top down. */
export function shelves(kinds: readonly FlatShape[]): Figure {
  return {
    height: kinds.length * SHELF_HEIGHT + 8,
    shapes: kinds.flatMap((kind, shelf) => [
      rectangle([110, 4 + shelf * SHELF_HEIGHT], 100, SHELF_HEIGHT),
      flatShape(kind, [160, 6 + (shelf + 0.5) * SHELF_HEIGHT], 22),
    ]),
  };
}
