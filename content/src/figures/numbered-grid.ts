import type { Figure } from '@clicker/core/rows/figure';
import { wholeNumbers } from '../maths/numbers';
import { label, line } from './shapes';
import { squareGrid } from './square-grid';

/** Squares numbered from 1 in reading order, one of them shaded. A mirror runs through the middle. */
export function numberedGrid(
  size: number,
  shaded: [column: number, row: number],
  mirror?: 'upright' | 'level',
): Figure {
  const { at, square, figure } = squareGrid(size, size);
  const numbers = wholeNumbers(0, size * size - 1).map((index) =>
    label(at((index % size) + 0.5, Math.floor(index / size) + 0.5), index + 1),
  );
  const mirrorEnds = {
    upright: [at(size / 2, -0.4), at(size / 2, size + 0.4)],
    level: [at(-0.4, size / 2), at(size + 0.4, size / 2)],
  };
  return figure([
    square(...shaded),
    ...numbers,
    ...(mirror ? [line(mirrorEnds[mirror], { stroke: 'bold' })] : []),
  ]);
}

/** Null off the grid. */
export function numberAt(size: number, column: number, row: number): number | null {
  const isOnGrid = Math.min(column, row) >= 0 && Math.max(column, row) < size;
  return isOnGrid ? row * size + column + 1 : null;
}
