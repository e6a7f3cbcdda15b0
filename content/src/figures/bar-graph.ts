import type { Figure } from '@clicker/core/rows/figure';
import { numeral, wholeNumbers } from '../maths/numbers';
import { label, line, rectangle } from './shapes';

const LEFT = 44;
const RIGHT = 314;
const TOP = 32;
const BOTTOM = 212;

export interface Bar {
  name: string;
  value: number;
}

/** Upright bars, with a numbered line at every `step`. It has room for twelve such lines. */
export function barGraph(title: string, bars: Bar[], step: number): Figure {
  const lines = Math.ceil(Math.max(step, ...bars.map(({ value }) => value)) / step);
  const slot = (RIGHT - LEFT) / bars.length;
  const heightOf = (value: number): number => (value / (lines * step)) * (BOTTOM - TOP);

  const scale = wholeNumbers(0, lines).flatMap((mark) => {
    const y = BOTTOM - heightOf(mark * step);
    return [
      line(
        [
          [LEFT, y],
          [RIGHT, y],
        ],
        { stroke: 'faint' },
      ),
      label([LEFT - 20, y], numeral(mark * step), 12),
    ];
  });
  const columns = bars.flatMap(({ name, value }, index) => {
    const middle = LEFT + (index + 0.5) * slot;
    const height = heightOf(value);
    return [
      rectangle([middle - slot / 4, BOTTOM - height], slot / 2, height, { fill: 'shade' }),
      label([middle, BOTTOM + 14], name, 13),
    ];
  });
  const axes = line([
    [LEFT, TOP],
    [LEFT, BOTTOM],
    [RIGHT, BOTTOM],
  ]);

  return { height: 240, shapes: [label([160, 12], title, 14), ...scale, ...columns, axes] };
}
