import {
  FIGURE_WIDTH,
  type Figure,
  type Paint,
  type Point,
  type Shape,
} from '@clicker/core/rows/figure';
import { wholeNumbers } from '../maths/numbers';
import { line, rectangle } from './shapes';

/** Room round the grid for labels. */
const MARGIN = 20;
const MAX_WIDTH = 280;
const MAX_HEIGHT = 200;
const MAX_SIDE = 40;

/** Columns and rows are counted from 0 at the top left. */
export interface SquareGrid {
  /** The side of one square. */
  side: number;
  /** Where two grid lines cross. Halves give the middle of a square. */
  at: (column: number, row: number) => Point;
  /** One square, shaded unless it is given another paint. */
  square: (column: number, row: number, paint?: Paint) => Shape;
  /** The grid with these shapes drawn over it. */
  figure: (shapes: Shape[]) => Figure;
}

export function squareGrid(columns: number, rows: number): SquareGrid {
  const side = Math.floor(Math.min(MAX_SIDE, MAX_WIDTH / columns, MAX_HEIGHT / rows));
  const left = (FIGURE_WIDTH - columns * side) / 2;

  function at(column: number, row: number): Point {
    return [left + column * side, MARGIN + row * side];
  }

  function square(column: number, row: number, paint: Paint = { fill: 'shade' }): Shape {
    return rectangle(at(column, row), side, side, paint);
  }

  function figure(shapes: Shape[]): Figure {
    const upright = wholeNumbers(0, columns).map((column) => [at(column, 0), at(column, rows)]);
    const level = wholeNumbers(0, rows).map((row) => [at(0, row), at(columns, row)]);
    const lines = [...upright, ...level].map((ends) => line(ends, { stroke: 'faint' }));
    return { height: rows * side + 2 * MARGIN, shapes: [...lines, ...shapes] };
  }

  return { side, at, square, figure };
}
