import type { Figure, Point } from '@clicker/core/rows/figure';
import { pointAlong } from '../maths/measuring-points';
import { frameAround } from './labelled-polygon';
import { label, polar, polygon } from './shapes';
import { triangle, type TriangleCorners } from './triangle';

interface PointOnSide {
  name: string;
  at: Point;
  nameTowards: number;
}

/** Triangle ABC with DE parallel to BC, that share of the way down from A. */
export function triangleWithParallel(corners: TriangleCorners, share: number): Figure {
  return withJoinedPoints(corners, endsOfParallel(corners, share));
}

/** Triangle ABC with D, E and F at the midpoints of AB, AC and BC. */
export function triangleWithMidpoints(corners: TriangleCorners): Figure {
  const [, b, c] = corners;
  const f = { name: 'F', at: pointAlong(b, c, 0.5), nameTowards: 270 };
  return withJoinedPoints(corners, [...endsOfParallel(corners, 0.5), f]);
}

function endsOfParallel([a, b, c]: TriangleCorners, share: number): PointOnSide[] {
  return [
    { name: 'D', at: pointAlong(a, b, share), nameTowards: 160 },
    { name: 'E', at: pointAlong(a, c, share), nameTowards: 20 },
  ];
}

function withJoinedPoints(corners: TriangleCorners, points: PointOnSide[]): Figure {
  const { place } = frameAround(corners);
  const { height, shapes } = triangle(corners, {});
  const names = points.map(({ name, at, nameTowards }) =>
    label(polar(place(at), 14, nameTowards), name),
  );
  return { height, shapes: [...shapes, polygon(points.map(({ at }) => place(at))), ...names] };
}
