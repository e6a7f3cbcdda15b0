import type { Point } from '@clicker/core/rows/figure';
import { numeral, sum } from './numbers';

export function orderedPair([x = 0, y = 0]: readonly number[]): string {
  return `(${numeral(x)}, ${numeral(y)})`;
}

export function distanceBetween([x1, y1]: Point, [x2, y2]: Point): number {
  return Math.hypot(x2 - x1, y2 - y1);
}

/** A `share` of 0.5 gives the midpoint. */
export function pointAlong([x1, y1]: Point, [x2, y2]: Point, share: number): Point {
  return [x1 + (x2 - x1) * share, y1 + (y2 - y1) * share];
}

/** In degrees, from 0 to 180. */
export function angleBetween(first: Point, vertex: Point, second: Point): number {
  const direction = ([x, y]: Point): number => Math.atan2(y - vertex[1], x - vertex[0]);
  const degrees = (Math.abs(direction(first) - direction(second)) * 180) / Math.PI;
  return Math.min(degrees, 360 - degrees);
}

export function perimeterThrough(corners: readonly Point[]): number {
  return sum(
    corners.map((corner, index) => distanceBetween(corners.at(index - 1) ?? corner, corner)),
  );
}
