import { type Figure, FIGURE_WIDTH, type Point, type Shape } from '@clicker/core/rows/figure';
import type { Bilingual } from '../bilingual';
import { wholeNumbers } from '../maths/numbers';
import { circle, label, polar, polygon } from './shapes';

export type FlatShape = 'circle' | 'triangle' | 'square' | 'rectangle' | 'star';

export const FLAT_SHAPE_NAMES: Record<FlatShape, Bilingual> = {
  circle: { en: 'circle', hi: 'वृत्त' },
  triangle: { en: 'triangle', hi: 'त्रिभुज' },
  square: { en: 'square', hi: 'वर्ग' },
  rectangle: { en: 'rectangle', hi: 'आयत' },
  star: { en: 'star', hi: 'तारा' },
};

/** The direction of each corner from the centre, in degrees. */
const CORNERS = {
  triangle: [90, 210, 330],
  square: [45, 135, 225, 315],
  rectangle: [25, 155, 205, 335],
};

/** A shaded shape that fits in a circle of that radius, turned anticlockwise by `turn` degrees. */
export function flatShape(kind: FlatShape, centre: Point, radius: number, turn = 0): Shape {
  if (kind === 'circle') return circle(centre, Math.round(radius * 0.8), { fill: 'shade' });
  const corners =
    kind === 'star'
      ? wholeNumbers(0, 9).map((step) =>
          polar(centre, step % 2 === 0 ? radius : radius * 0.45, 90 + step * 36 + turn),
        )
      : CORNERS[kind].map((degrees) => polar(centre, radius, degrees + turn));
  return polygon(corners, { fill: 'shade' });
}

/** Up to four rows of shapes, in reading order. Null draws a question mark. */
export function shapeRows(kinds: readonly (FlatShape | null)[], perRow = kinds.length): Figure {
  const pitch = Math.min(56, Math.floor(FIGURE_WIDTH / perRow));
  return {
    height: Math.ceil(kinds.length / perRow) * pitch + 12,
    shapes: kinds.map((kind, index) => {
      const centre: Point = [
        FIGURE_WIDTH / 2 + ((index % perRow) - (perRow - 1) / 2) * pitch,
        6 + (Math.floor(index / perRow) + 0.5) * pitch,
      ];
      return kind === null ? label(centre, '?', 28) : flatShape(kind, centre, pitch * 0.46);
    }),
  };
}
