import { FIGURE_WIDTH, type Figure } from '@clicker/core/rows/figure';
import { wholeNumbers } from '../maths/numbers';
import { circle, label, line } from './shapes';

const DOT_GAP = 18;

/** Stacks of up to nine dots over the values 0, 1, 2 and so on. */
export function dotPlot(counts: readonly number[], caption: string): Figure {
  const axis = (Math.max(...counts) + 1) * DOT_GAP;
  const stacks = counts.flatMap((count, value) => {
    const x = (FIGURE_WIDTH * (value + 1)) / (counts.length + 1);
    const dots = wholeNumbers(1, count).map((dot) =>
      circle([x, axis + 5 - dot * DOT_GAP], 6, { fill: 'ink' }),
    );
    return [...dots, label([x, axis + 15], value)];
  });
  return {
    height: axis + 50,
    shapes: [
      line([
        [20, axis],
        [FIGURE_WIDTH - 20, axis],
      ]),
      ...stacks,
      label([FIGURE_WIDTH / 2, axis + 37], caption, 14),
    ],
  };
}
