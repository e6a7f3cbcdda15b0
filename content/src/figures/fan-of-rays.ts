import type { Figure, Point } from '@clicker/core/rows/figure';
import { ray } from './angle';
import { label, polar } from './shapes';

const VERTEX: Point = [160, 158];

/** Named rays from O, each with its direction from 0° to 180°. */
export function fanOfRays(directions: Record<string, number>): Figure {
  const rays = Object.entries(directions).flatMap(([name, degrees]) => [
    ...ray(VERTEX, 134, degrees),
    label(polar(VERTEX, 147, degrees), name),
  ]);
  return { height: 184, shapes: [...rays, label(polar(VERTEX, 14, 270), 'O')] };
}
