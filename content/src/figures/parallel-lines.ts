import type { Figure, Point, Shape } from '@clicker/core/rows/figure';
import { angleMark } from './labelled-polygon';
import { label, line, polar } from './shapes';

const CENTRE: Point = [160, 105];
const HALF_GAP = 42;

export type Quarter = 'aboveRight' | 'aboveLeft' | 'belowLeft' | 'belowRight';

/** What is written in the four angles where two lines cross. */
export type CrossingLabels = Partial<Record<Quarter, string>>;

/** Parallel lines l and m, and a transversal that rises at `slant` degrees, from 30 to 150. */
export function parallelLines(slant: number, upper: CrossingLabels, lower: CrossingLabels): Figure {
  const reach = HALF_GAP / Math.sin((slant * Math.PI) / 180);
  const [top, bottom] = [polar(CENTRE, reach, slant), polar(CENTRE, -reach, slant)];
  return {
    height: 210,
    shapes: [
      ...arrowedLine(top[1], 'l'),
      ...arrowedLine(bottom[1], 'm'),
      line([polar(top, 55, slant), polar(bottom, -55, slant)]),
      ...crossingMarks(top, slant, upper),
      ...crossingMarks(bottom, slant, lower),
    ],
  };
}

/** A level line, crossed by one that rises at `slant` degrees, from 20 to 160. */
export function crossingLines(slant: number, labels: CrossingLabels): Figure {
  return {
    height: 210,
    shapes: [
      line([polar(CENTRE, 120, 0), polar(CENTRE, -120, 0)]),
      line([polar(CENTRE, 100, slant), polar(CENTRE, -100, slant)]),
      ...crossingMarks(CENTRE, slant, labels),
    ],
  };
}

/** The directions of an angle's two arms, anticlockwise. */
export function armsOf(quarter: Quarter, slant: number): [from: number, to: number] {
  switch (quarter) {
    case 'aboveRight':
      return [0, slant];
    case 'aboveLeft':
      return [slant, 180];
    case 'belowLeft':
      return [180, 180 + slant];
    case 'belowRight':
      return [180 + slant, 360];
  }
}

/** Anticlockwise, so that neighbours in the list form a linear pair. */
export const QUARTERS: Quarter[] = ['aboveRight', 'aboveLeft', 'belowLeft', 'belowRight'];

function crossingMarks(crossing: Point, slant: number, labels: CrossingLabels): Shape[] {
  return QUARTERS.flatMap((quarter) => {
    const text = labels[quarter];
    return text ? angleMark(crossing, ...armsOf(quarter, slant), text) : [];
  });
}

function arrowedLine(y: number, name: string): Shape[] {
  const tip: Point = [24, y];
  return [
    line([
      [8, y],
      [296, y],
    ]),
    line([polar(tip, 8, 145), tip, polar(tip, 8, 215)]),
    label([308, y], name),
  ];
}
