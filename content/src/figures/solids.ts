import type { Figure, Point, Shape } from '@clicker/core/rows/figure';
import type { Bilingual } from '../bilingual';
import { arc, circle, line, polygon, rectangle } from './shapes';

export const SOLIDS = ['cube', 'cuboid', 'cylinder', 'cone', 'sphere'] as const;
export type Solid = (typeof SOLIDS)[number];

export const SOLID_NAMES: Record<Solid, Bilingual> = {
  cube: { en: 'cube', hi: 'घन' },
  cuboid: { en: 'cuboid', hi: 'घनाभ' },
  cylinder: { en: 'cylinder', hi: 'बेलन' },
  cone: { en: 'cone', hi: 'शंकु' },
  sphere: { en: 'sphere', hi: 'गोला' },
};

/** Part of a level circle, seen from a little above. From 180° to 360° is its near half. */
function rim(centre: Point, radius: number, fromDegrees: number, toDegrees: number): Point[] {
  const [, level] = centre;
  return arc(centre, radius, fromDegrees, toDegrees).map(([x, y]) => [
    x,
    level + (y - level) * 0.3,
  ]);
}

function box([x, y]: Point, width: number, height: number, slant: number): Shape[] {
  const [left, top] = [x - (width + slant) / 2, y - (height - slant) / 2];
  const [right, bottom] = [left + width, top + height];
  const behind = ([frontX, frontY]: Point): Point => [frontX + slant, frontY - slant];
  const face = (from: Point, to: Point): Shape =>
    polygon([from, to, behind(to), behind(from)], { fill: 'shade' });
  return [
    rectangle([left, top], width, height, { fill: 'shade' }),
    face([left, top], [right, top]),
    face([right, top], [right, bottom]),
  ];
}

function cylinder([x, y]: Point, radius: number, height: number): Shape[] {
  const top: Point = [x, y - height / 2];
  const base: Point = [x, y + height / 2];
  return [
    polygon([...rim(top, radius, 0, 180), ...rim(base, radius, 180, 360)], { fill: 'shade' }),
    line(rim(top, radius, 180, 360)),
  ];
}

function cone([x, y]: Point, radius: number, height: number): Shape[] {
  const base: Point = [x, y + height / 2];
  return [
    polygon([[x, y - height / 2], ...rim(base, radius, 180, 360)], { fill: 'shade' }),
    line(rim(base, radius, 0, 180), { stroke: 'dashed' }),
  ];
}

function sphere(centre: Point, radius: number): Shape[] {
  return [
    circle(centre, radius, { fill: 'shade' }),
    line(rim(centre, radius, 180, 360)),
    line(rim(centre, radius, 0, 180), { stroke: 'dashed' }),
  ];
}

/** A shaded solid that fits in a square of side `size`. */
export function solid(kind: Solid, centre: Point, size: number): Shape[] {
  switch (kind) {
    case 'cube':
      return box(centre, size * 0.6, size * 0.6, size * 0.22);
    case 'cuboid':
      return box(centre, size * 0.82, size * 0.36, size * 0.18);
    case 'cylinder':
      return cylinder(centre, size * 0.28, size * 0.76);
    case 'cone':
      return cone(centre, size * 0.33, size * 0.8);
    case 'sphere':
      return sphere(centre, Math.round(size * 0.42));
  }
}

export function solidFigure(kind: Solid): Figure {
  return { height: 160, shapes: solid(kind, [160, 80], 150) };
}
