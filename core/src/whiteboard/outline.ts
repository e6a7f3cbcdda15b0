import { getStroke } from 'perfect-freehand';
import type { Stroke } from '../rows/note';

/** A fingertip has no pressure, and a marker's line hardly varies. */
const MARKER = { thinning: 0.2, smoothing: 0.4, streamline: 0.35, last: true };

/** An SVG path around a smooth stroke, to be filled. */
export function outlineOf({ points, width }: Pick<Stroke, 'points' | 'width'>): string {
  return `${pathThrough(getStroke(points, { ...MARKER, size: width }))}Z`;
}

export function pathThrough(points: readonly number[][]): string {
  const rounded = points.map(
    ([x = 0, y = 0]) => `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`,
  );
  return `M${rounded.join(' ')}`;
}
