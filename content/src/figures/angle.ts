import type { Figure, Point, Shape } from '@clicker/core/rows/figure';
import { wholeNumbers } from '../maths/numbers';
import { arc, circle, label, line, polar, polygon } from './shapes';

/** A line with an arrowhead. Directions are as for `polar`. */
export function ray(start: Point, length: number, degrees: number): Shape[] {
  const tip = polar(start, length, degrees);
  const head = [tip, polar(tip, 10, degrees + 158), polar(tip, 10, degrees - 158)];
  return [line([start, tip]), polygon(head, { fill: 'ink' })];
}

/** Marks the angle that opens anticlockwise from `from`: a small square at 90°, otherwise an arc. */
export function angleMark(vertex: Point, from: number, degrees: number, radius = 24): Shape {
  if (degrees !== 90) return line(arc(vertex, radius, from, from + degrees), { stroke: 'accent' });

  const side = radius / Math.SQRT2;
  const corner = polar(vertex, radius, from + 45);
  return line([polar(vertex, side, from), corner, polar(vertex, side, from + 90)], {
    stroke: 'accent',
  });
}

/** One marked angle of any size below 360°. Its first arm points towards `from`. */
export function angle(degrees: number, from = 0, text?: string): Figure {
  const vertex: Point = [160, 105];
  return {
    height: 210,
    shapes: [
      angleMark(vertex, from, degrees),
      ...ray(vertex, 98, from),
      ...ray(vertex, 98, from + degrees),
      circle(vertex, 2, { fill: 'ink' }),
      ...(text ? [label(polar(vertex, 52, from + degrees / 2), text, 14)] : []),
    ],
  };
}

/** A protractor marked every 5° from 0 on the right, with arms OA and OB at two readings. */
export function protractor(readingA: number, readingB: number): Figure {
  const centre: Point = [160, 162];
  const radius = 130;
  const ticks = wholeNumbers(0, 36).map((tick) =>
    line([polar(centre, radius - (tick % 2 ? 5 : 10), tick * 5), polar(centre, radius, tick * 5)]),
  );
  const numbers = wholeNumbers(0, 9).map((count) =>
    label(polar(centre, radius - 23, count * 20), count * 20, 12),
  );
  // An arm is broken where it would cross out a number.
  const arm = (reading: number, name: string): Shape[] => [
    line([centre, polar(centre, radius - 37, reading)], { stroke: 'accent' }),
    line([polar(centre, radius - 10, reading), polar(centre, radius + 11, reading)], {
      stroke: 'accent',
    }),
    label(polar(centre, radius + 21, reading), name, 14),
  ];
  return {
    height: 188,
    shapes: [
      polygon(arc(centre, radius, 0, 180), { stroke: 'faint' }),
      ...ticks,
      ...numbers,
      ...arm(readingA, 'A'),
      ...arm(readingB, 'B'),
      label([160, 176], 'O', 14),
    ],
  };
}
