import type { Figure, Point } from '@clicker/core/rows/figure';
import {
  angleMark,
  directionOf,
  frameAround,
  labelledPolygon,
  type PolygonLabels,
} from './labelled-polygon';
import { label, line, polar } from './shapes';

/** The top, the bottom left and the bottom right. Named A, B and C, the sides are AB, BC and CA. */
export type TriangleCorners = [top: Point, left: Point, right: Point];

export function cornersFromSides(left: number, base: number, right: number): TriangleCorners {
  const x = (left ** 2 + base ** 2 - right ** 2) / (2 * base);
  return [
    [x, Math.sqrt(left ** 2 - x ** 2)],
    [0, 0],
    [base, 0],
  ];
}

/** From the two angles on the base, in degrees. */
export function cornersFromAngles(left: number, right: number): TriangleCorners {
  const sine = (degrees: number): number => Math.sin((degrees * Math.PI) / 180);
  return cornersFromSides(sine(right), sine(left + right), sine(left));
}

export function triangle(corners: TriangleCorners, labels: PolygonLabels): Figure {
  return labelledPolygon(corners, { vertices: ['A', 'B', 'C'], ...labels });
}

/** Triangle ABC with BC extended to D, and `exterior` written in the angle ACD. */
export function triangleWithExteriorAngle(
  corners: TriangleCorners,
  angles: readonly string[],
  exterior: string,
): Figure {
  const [top, , right] = corners;
  const end: Point = [right[0] + 0.45 * Math.max(right[0], top[1]), 0];
  const frame = frameAround([...corners, end]);
  const { height, shapes } = labelledPolygon(corners, { vertices: ['A', 'B'], angles }, frame);
  const [a, c, d] = [frame.place(top), frame.place(right), frame.place(end)];
  return {
    height,
    shapes: [
      ...shapes,
      line([c, d]),
      label(polar(c, 13, 270), 'C'),
      label(polar(d, 13, 270), 'D'),
      ...angleMark(c, 0, directionOf(c, a), exterior),
    ],
  };
}
