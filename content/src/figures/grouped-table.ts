import type { Figure } from '@clicker/core/rows/figure';
import { label, rectangle } from './shapes';

const LEFT = 10;
const TOP = 4;
const CELL_WIDTH = 150;
const CELL_HEIGHT = 28;

export interface ClassInterval {
  lower: number;
  upper: number;
  frequency: number;
}

/** A grouped frequency table of up to seven classes. */
export function groupedTable(
  headings: [classes: string, frequencies: string],
  classes: readonly ClassInterval[],
): Figure {
  const rows = [
    headings,
    ...classes.map(({ lower, upper, frequency }) => [`${lower}–${upper}`, frequency]),
  ];
  const shapes = rows.flatMap((cells, row) =>
    cells.flatMap((text, column) => {
      const [x, y] = [LEFT + column * CELL_WIDTH, TOP + row * CELL_HEIGHT];
      return [
        rectangle([x, y], CELL_WIDTH, CELL_HEIGHT, row === 0 ? { fill: 'shade' } : {}),
        label([x + CELL_WIDTH / 2, y + CELL_HEIGHT / 2], text, 14),
      ];
    }),
  );
  return { height: rows.length * CELL_HEIGHT + 2 * TOP, shapes };
}
