import type { Figure, Point } from '@clicker/core/rows/figure';
import { frameAround, labelledPolygon } from './labelled-polygon';
import { label, line, polar } from './shapes';

const TOP: Point = [0, 1];
const FOOT: Point = [0, 0];

/** How far from the foot of an upright of height 1 its top is seen at that angle. */
function groundDistance(degrees: number): number {
  return 1 / Math.tan((degrees * Math.PI) / 180);
}

/** A right triangle on the ground, with the angle of elevation marked and the upright named h. */
export function elevation(degrees: number, { ground = '', slope = '' }): Figure {
  return labelledPolygon([[-groundDistance(degrees), 0], FOOT, TOP], {
    sides: [ground, 'h', slope],
    angles: [`${degrees}°`],
    rightAngles: [1],
  });
}

/** An upright PQ, from whose top A and B are seen at those angles of depression. */
export function twoDepressions(toA: number, toB: number, isSameSide: boolean): Figure {
  const far: Point = [groundDistance(toA), 0];
  const near: Point = [groundDistance(toB) * (isSameSide ? 1 : -1), 0];
  const { height, place } = frameAround([TOP, FOOT, far, near]);
  const [p, q, a, b] = [place(TOP), place(FOOT), place(far), place(near)];
  return {
    height,
    shapes: [
      line([b, q, a]),
      line([p, q], { stroke: 'bold' }),
      line([a, p, b], { stroke: 'dashed' }),
      label(polar(p, 13, 90), 'P'),
      label(polar(q, 13, 270), 'Q'),
      label(polar(a, 13, 270), 'A'),
      label(polar(b, 13, 270), 'B'),
    ],
  };
}
