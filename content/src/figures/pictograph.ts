import { type Figure, FIGURE_WIDTH, type Shape } from '@clicker/core/rows/figure';
import { wholeNumbers } from '../maths/numbers';
import { flatShape } from './flat-shapes';
import { label, rectangle } from './shapes';

export interface PictographRow {
  name: string;
  /** Up to 10. */
  stars: number;
}

const MARGIN = 2;
const ROW_HEIGHT = 38;
const NAME_WIDTH = 80;
const STAR_PITCH = 23;

function row({ name, stars }: PictographRow, index: number): Shape[] {
  const top = MARGIN + index * ROW_HEIGHT;
  const middle = top + ROW_HEIGHT / 2;
  const start = MARGIN + NAME_WIDTH;
  return [
    rectangle([MARGIN, top], NAME_WIDTH, ROW_HEIGHT, { stroke: 'faint' }),
    rectangle([start, top], FIGURE_WIDTH - start - MARGIN, ROW_HEIGHT, { stroke: 'faint' }),
    label([MARGIN + NAME_WIDTH / 2, middle], name, 14),
    ...wholeNumbers(1, stars).map((star) =>
      flatShape('star', [start + 3 + (star - 0.5) * STAR_PITCH, middle], 10),
    ),
  ];
}

/** Up to five rows of stars. The caption, such as "1 star = 5 books", goes underneath. */
export function pictograph(rows: readonly PictographRow[], caption?: string): Figure {
  const height = rows.length * ROW_HEIGHT + 2 * MARGIN;
  const shapes = rows.flatMap(row);
  if (caption === undefined) return { height, shapes };
  return {
    height: height + 28,
    shapes: [...shapes, label([FIGURE_WIDTH / 2, height + 14], caption, 14)],
  };
}
