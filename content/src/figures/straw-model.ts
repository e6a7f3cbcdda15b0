import type { Figure, Point } from '@clicker/core/rows/figure';
import { wholeNumbers } from '../maths/numbers';
import { circle, line, polar, polygon } from './shapes';

const BASE = 165;
const TOP = 40;
const APEX: Point = [160, 15];
/** Turning the base by this much of a side keeps any upright edge from hiding another. */
const TURN = 0.25;

/** A see-through prism or pyramid on a base of three to six sides, with a ball at each corner. */
export function strawModel(sides: number, kind: 'prism' | 'pyramid'): Figure {
  function cornerAt(corner: number, level: number): Point {
    const [x, y] = polar([160, 0], 90, ((corner + TURN) * 360) / sides);
    return [x, level + y * 0.33];
  }

  const corners = wholeNumbers(1, sides);
  const base = corners.map((corner) => cornerAt(corner, BASE));
  const top = kind === 'prism' ? corners.map((corner) => cornerAt(corner, TOP)) : [APEX];
  return {
    height: 205,
    shapes: [
      polygon(base, { fill: 'shade' }),
      ...(kind === 'prism' ? [polygon(top, { fill: 'shade' })] : []),
      ...base.map((point, corner) => line([point, top[corner] ?? APEX])),
      ...[...base, ...top].map((point) => circle(point, 4, { fill: 'ink' })),
    ],
  };
}
