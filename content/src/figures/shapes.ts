import type { Paint, Point, Shape } from '@clicker/core/rows/figure';

const DEGREES_PER_STEP = 6;

export function line(points: Point[], paint: Paint = {}): Shape {
  return { kind: 'line', points: points.map(rounded), ...paint };
}

export function polygon(points: Point[], paint: Paint = {}): Shape {
  return { kind: 'polygon', points: points.map(rounded), ...paint };
}

export function rectangle([x, y]: Point, width: number, height: number, paint: Paint = {}): Shape {
  const [right, bottom] = [x + width, y + height];
  return polygon(
    [
      [x, y],
      [right, y],
      [right, bottom],
      [x, bottom],
    ],
    paint,
  );
}

export function circle(centre: Point, radius: number, paint: Paint = {}): Shape {
  return { kind: 'circle', centre: rounded(centre), radius, ...paint };
}

export function label(centre: Point, text: string | number, size = 16): Shape {
  return { kind: 'label', centre: rounded(centre), text: String(text), size };
}

/** The point at that distance and angle. As in geometry, 0° is to the right and 90° is up. */
export function polar(centre: Point, distance: number, degrees: number): Point {
  const radians = (degrees * Math.PI) / 180;
  return [centre[0] + distance * Math.cos(radians), centre[1] - distance * Math.sin(radians)];
}

/** Points along an arc, for a `line`, or with the centre for a `polygon` that is a sector. */
export function arc(
  centre: Point,
  radius: number,
  fromDegrees: number,
  toDegrees: number,
): Point[] {
  const sweep = toDegrees - fromDegrees;
  const steps = Math.max(1, Math.ceil(Math.abs(sweep) / DEGREES_PER_STEP));
  return Array.from({ length: steps + 1 }, (_empty, step) =>
    polar(centre, radius, fromDegrees + (sweep * step) / steps),
  );
}

/** A figure is stored with every session that asks it, so its numbers are kept short. */
function rounded(point: Point): Point {
  return [Math.round(point[0] * 10) / 10, Math.round(point[1] * 10) / 10];
}
