import { FIGURE_WIDTH, type Figure } from '@clicker/core/rows/figure';
import { label, rectangle } from './shapes';

const SIDE = 52;
const MARGIN = 4;

/** Centred rows of square boxes, as in a magic square or a number pyramid. '' leaves a box empty. */
export function boxRows(rows: readonly (string | number)[][]): Figure {
  const shapes = rows.flatMap((texts, row) =>
    texts.flatMap((text, column) => {
      const left = (FIGURE_WIDTH - texts.length * SIDE) / 2 + column * SIDE;
      const top = MARGIN + row * SIDE;
      const box = rectangle([left, top], SIDE, SIDE);
      return text === '' ? [box] : [box, label([left + SIDE / 2, top + SIDE / 2], text, 20)];
    }),
  );
  return { height: rows.length * SIDE + 2 * MARGIN, shapes };
}
