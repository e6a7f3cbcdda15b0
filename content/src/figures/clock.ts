import type { Figure, Point, Shape } from '@clicker/core/rows/figure';
import { wholeNumbers } from '../maths/numbers';
import { circle, label, line, polar } from './shapes';

const CENTRE: Point = [160, 95];
const RADIUS = 90;

function onDial(minutes: number, distance: number): Point {
  return polar(CENTRE, distance, 90 - minutes * 6);
}

const DIAL: Shape[] = [
  circle(CENTRE, RADIUS),
  ...wholeNumbers(1, 60).map((minute) =>
    line([onDial(minute, RADIUS - (minute % 5 === 0 ? 8 : 4)), onDial(minute, RADIUS)]),
  ),
  ...wholeNumbers(1, 12).map((hour) => label(onDial(hour * 5, RADIUS - 20), hour)),
];

export function clock(hours: number, minutes: number): Figure {
  return {
    height: 190,
    shapes: [
      ...DIAL,
      line([CENTRE, onDial((hours + minutes / 60) * 5, 38)], { stroke: 'bold' }),
      line([CENTRE, onDial(minutes, 60)], { stroke: 'accent' }),
      circle(CENTRE, 3, { fill: 'ink' }),
    ],
  };
}
