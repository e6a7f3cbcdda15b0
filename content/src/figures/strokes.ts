import type { Figure } from '@clicker/core/rows/figure';
import { pictureRows } from './picture-rows';
import { arc, line, polar } from './shapes';

export type Stroke = 'standing' | 'sleeping' | 'slanting' | 'curved';

/** Up to 15 separate lines. Those that slant or curve do so in different directions. */
export function strokes(kinds: readonly Stroke[]): Figure {
  return pictureRows(kinds, (kind, centre, index) => {
    if (kind === 'curved')
      return [line(arc(centre, 20, index * 90, index * 90 + 180), { stroke: 'bold' })];
    const degrees = { standing: 90, sleeping: 0, slanting: index % 2 === 0 ? 45 : 135 }[kind];
    return [line([polar(centre, 21, degrees), polar(centre, -21, degrees)], { stroke: 'bold' })];
  });
}
