import type { Figure, Shape } from '@clicker/core/rows/figure';
import { wholeNumbers } from '../maths/numbers';
import { circle, line, polygon, rectangle } from './shapes';

const PAN_LEVEL = 70;

function pan(middle: number): Shape[] {
  return [
    line(
      [
        [middle - 72, PAN_LEVEL - 12],
        [middle - 62, PAN_LEVEL],
        [middle + 62, PAN_LEVEL],
        [middle + 72, PAN_LEVEL - 12],
      ],
      { stroke: 'bold' },
    ),
    line(
      [
        [middle, PAN_LEVEL],
        [middle, 96],
        [160, 96],
      ],
      { stroke: 'bold' },
    ),
  ];
}

function marbles(count: number, left: number, perRow: number): Shape[] {
  return wholeNumbers(0, count - 1).map((index) =>
    circle([left + (index % perRow) * 21, PAN_LEVEL - 12 - Math.floor(index / perRow) * 20], 9, {
      fill: 'shade',
    }),
  );
}

/** A level balance: a box and up to six marbles on the left pan, and up to 15 on the right. */
export function marbleBalance(withBox: number, opposite: number): Figure {
  return {
    height: 136,
    shapes: [
      ...pan(80),
      ...pan(240),
      polygon(
        [
          [160, 96],
          [182, 130],
          [138, 130],
        ],
        { fill: 'ink' },
      ),
      rectangle([withBox === 0 ? 56 : 28, PAN_LEVEL - 45], 48, 42, { fill: 'accent' }),
      ...marbles(withBox, 98, 2),
      ...marbles(opposite, 198, 5),
    ],
  };
}
