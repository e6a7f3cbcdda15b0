import type { Point } from '@clicker/core/rows/figure';
import { exact, sum } from './numbers';

/** The area of any polygon, from its corners in order. */
export function shoelaceArea(corners: readonly Point[]): number {
  const crossProducts = corners.map(([x, y], index) => {
    const [previousX, previousY] = corners.at(index - 1) ?? [x, y];
    return previousX * y - x * previousY;
  });
  return exact(Math.abs(sum(crossProducts)) / 2);
}
