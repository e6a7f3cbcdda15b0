import type { Figure, Shape } from '@clicker/core/rows/figure';
import { wholeNumbers } from '../maths/numbers';
import { label, line, rectangle } from './shapes';

const ROW_HEIGHT = 46;
const NAME_WIDTH = 76;
const BUNDLE_WIDTH = 45;
const MARK_GAP = 8;

export interface TallyRow {
  name: string;
  /** Up to 25. */
  count: number;
}

/** Marks are counted from 0. Every fifth crosses the four before it. */
function tallyMark(mark: number, middle: number): Shape {
  const left = NAME_WIDTH + 18 + Math.floor(mark / 5) * BUNDLE_WIDTH;
  const x = left + (mark % 5) * MARK_GAP;
  return mark % 5 === 4
    ? line([
        [left - 4, middle + 9],
        [x - 4, middle - 9],
      ])
    : line([
        [x, middle - 13],
        [x, middle + 13],
      ]);
}

export function tallyChart(rows: readonly TallyRow[]): Figure {
  const shapes = rows.flatMap(({ name, count }, row) => {
    const top = 2 + row * ROW_HEIGHT;
    const middle = top + ROW_HEIGHT / 2;
    return [
      rectangle([2, top], 316, ROW_HEIGHT, { stroke: 'faint' }),
      label([NAME_WIDTH / 2 + 2, middle], name),
      ...wholeNumbers(0, count - 1).map((mark) => tallyMark(mark, middle)),
    ];
  });
  return { height: rows.length * ROW_HEIGHT + 4, shapes };
}
