import type { Figure, Paint, Point } from '@clicker/core/rows/figure';
import { wholeNumbers } from '../maths/numbers';
import { arc, polygon, rectangle } from './shapes';

const BAR_WIDTH = 300;
const CENTRE: Point = [160, 85];
const RADIUS = 80;

function paintOf(part: number, shaded: number): Paint {
  return part < shaded ? { fill: 'shade' } : {};
}

/** A strip in equal parts, shaded from the left. */
export function fractionBar(shaded: number, parts: number): Figure {
  const width = BAR_WIDTH / parts;
  return {
    height: 70,
    shapes: wholeNumbers(0, parts - 1).map((part) =>
      rectangle([10 + part * width, 10], width, 50, paintOf(part, shaded)),
    ),
  };
}

/** A circle in two or more equal parts, shaded clockwise from the top. */
export function fractionCircle(shaded: number, parts: number): Figure {
  const sweep = 360 / parts;
  return {
    height: 170,
    shapes: wholeNumbers(0, parts - 1).map((part) => {
      const rim = arc(CENTRE, RADIUS, 90 - part * sweep, 90 - (part + 1) * sweep);
      return polygon([CENTRE, ...rim], paintOf(part, shaded));
    }),
  };
}
