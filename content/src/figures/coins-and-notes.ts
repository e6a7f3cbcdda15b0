import type { Figure } from '@clicker/core/rows/figure';
import { pictureRows } from './picture-rows';
import { circle, label, rectangle } from './shapes';

const SMALLEST_NOTE = 10;

/** Up to 15 coins and notes, by their value in rupees. */
export function coinsAndNotes(values: readonly number[]): Figure {
  return pictureRows(values, (rupees, [x, y]) => [
    rupees < SMALLEST_NOTE
      ? circle([x, y], 24, { fill: 'shade' })
      : rectangle([x - 30, y - 18], 60, 36, { fill: 'shade' }),
    label([x, y], `₹${rupees}`, 20),
  ]);
}
