import type { Point } from '@clicker/core/rows/figure';
import { sum } from '../maths/numbers';

const RADIANS_PER_DEGREE = Math.PI / 180;

/** Anticlockwise from the bottom left. Every side touches one circle, so the shape always closes. */
export function cornersWithAngles(angles: readonly number[]): Point[] {
  const turns = angles.map((angle) => (180 - angle) * RADIANS_PER_DEGREE);
  return turns.map((turn, index) => {
    const direction = -Math.PI / 2 + sum(turns.slice(1, index + 1)) - turn / 2;
    const distance = 1 / Math.cos(turn / 2);
    return [distance * Math.cos(direction), distance * Math.sin(direction)];
  });
}

/** Anticlockwise from the bottom left. The top starts `shift` to the right of the base. */
export function trapeziumCorners(
  base: number,
  top: number,
  height: number,
  shift: number,
): Point[] {
  return [
    [0, 0],
    [base, 0],
    [shift + top, height],
    [shift, height],
  ];
}

/** With that angle at the bottom left. */
export function parallelogramCorners(degrees: number): Point[] {
  const radians = degrees * RADIANS_PER_DEGREE;
  return trapeziumCorners(1.6, 1.6, Math.sin(radians), Math.cos(radians));
}
