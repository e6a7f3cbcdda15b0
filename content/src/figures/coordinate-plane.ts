import type { Figure, Point, Shape } from '@clicker/core/rows/figure';
import { numeral, wholeNumbers } from '../maths/numbers';
import { circle, label, line } from './shapes';

/** The grid runs this far on each side of the origin. */
const X_REACH = 7;
const Y_REACH = 5;

const ORIGIN: Point = [155, 126];
const UNIT = 20;

/** In units of the grid, with y growing upwards. */
export type Coordinates = [x: number, y: number];

interface Plotted {
  points?: { at: Coordinates; name: string }[];
  /** Each is drawn through its points in order. */
  lines?: Coordinates[][];
}

export function coordinatePlane({ points = [], lines = [] }: Plotted): Figure {
  return {
    height: 240,
    shapes: [
      ...grid(),
      ...axes(),
      ...lines.map((through) => line(through.map(onPage), { stroke: 'accent' })),
      ...points.flatMap(({ at, name }) => namedPoint(at, name)),
    ],
  };
}

function onPage([x, y]: Coordinates): Point {
  return [ORIGIN[0] + x * UNIT, ORIGIN[1] - y * UNIT];
}

function marksUpTo(reach: number): number[] {
  return wholeNumbers(-reach, reach).filter((mark) => mark !== 0);
}

function grid(): Shape[] {
  return [
    ...marksUpTo(X_REACH).map((x) =>
      line([onPage([x, -Y_REACH]), onPage([x, Y_REACH])], { stroke: 'faint' }),
    ),
    ...marksUpTo(Y_REACH).map((y) =>
      line([onPage([-X_REACH, y]), onPage([X_REACH, y])], { stroke: 'faint' }),
    ),
  ];
}

function axes(): Shape[] {
  return [
    line([onPage([-X_REACH, 0]), onPage([X_REACH, 0])]),
    line([onPage([0, -Y_REACH]), onPage([0, Y_REACH])]),
    label(onPage([X_REACH + 0.7, 0]), 'x', 14),
    label(onPage([0, Y_REACH + 0.7]), 'y', 14),
    label(onPage([0.4, -0.45]), 'O', 12),
    ...marksUpTo(X_REACH).map((x) => label(onPage([x, -0.45]), numeral(x), 12)),
    ...marksUpTo(Y_REACH).map((y) => label(onPage([-0.45, y]), numeral(y), 12)),
  ];
}

/** The name goes on the side away from the origin, where it covers no number on an axis. */
function namedPoint([x, y]: Coordinates, name: string): Shape[] {
  const beside: Coordinates = [x + (x < 0 ? -0.5 : 0.5), y + (y < 0 ? -0.4 : 0.5)];
  return [circle(onPage([x, y]), 4, { fill: 'ink' }), label(onPage(beside), name, 14)];
}
