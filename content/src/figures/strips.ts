import type { Figure, Shape } from '@clicker/core/rows/figure';
import { wholeNumbers } from '../maths/numbers';
import { label, line, rectangle } from './shapes';

export const BLOCK_WIDTH = 24;
export const BLOCKS_IN_ROW = 12;
const LEFT = 28;
const PITCH = 36;

function strip(length: number, row: number, start = 0): Shape {
  return rectangle([LEFT + start * BLOCK_WIDTH, row * PITCH + 8], length * BLOCK_WIDTH, 20, {
    fill: 'shade',
  });
}

/** A row of blocks under the strips, with a guide line up from each of `marks`. */
function blocksUnder({ height, shapes }: Figure, marks: readonly number[]): Figure {
  const guides = marks.map((mark) => {
    const x = LEFT + mark * BLOCK_WIDTH;
    return line(
      [
        [x, 8],
        [x, height],
      ],
      { stroke: 'faint' },
    );
  });
  const blocks = wholeNumbers(0, BLOCKS_IN_ROW - 1).map((block) =>
    rectangle([LEFT + block * BLOCK_WIDTH, height], BLOCK_WIDTH, BLOCK_WIDTH),
  );
  return { height: height + PITCH, shapes: [...guides, ...shapes, ...blocks] };
}

/** Strips that start level, numbered from 1. Their lengths are in blocks. */
export function numberedStrips(lengths: readonly number[]): Figure {
  return {
    height: lengths.length * PITCH,
    shapes: lengths.flatMap((length, row) => [
      label([12, (row + 0.5) * PITCH], row + 1, 20),
      strip(length, row),
    ]),
  };
}

export function numberedStripsOnBlocks(lengths: readonly number[]): Figure {
  return blocksUnder(numberedStrips(lengths), lengths);
}

/** `start` blocks lie before the strip begins. */
export function stripOnBlocks(length: number, start: number): Figure {
  return blocksUnder({ height: PITCH, shapes: [strip(length, 0, start)] }, [start, start + length]);
}
