import { type Figure, FIGURE_WIDTH, type Point, type Shape } from '@clicker/core/rows/figure';
import { label, rectangle } from './shapes';

type Draw<Item> = (item: Item, centre: Point, index: number) => Shape[];

const PER_ROW = 5;
const PITCH = FIGURE_WIDTH / PER_ROW;

/** Up to 15 small pictures, five to a row. Each has a square of side 64. */
export function pictureRows<Item>(items: readonly Item[], draw: Draw<Item>): Figure {
  const left = (FIGURE_WIDTH - Math.min(items.length, PER_ROW) * PITCH) / 2;
  return {
    height: Math.ceil(items.length / PER_ROW) * PITCH,
    shapes: items.flatMap((item, index) => {
      const x = left + ((index % PER_ROW) + 0.5) * PITCH;
      return draw(item, [x, (Math.floor(index / PER_ROW) + 0.5) * PITCH], index);
    }),
  };
}

/** Four pictures, numbered from 1. Each has a square of side 80. */
export function numberedPictures<Item>(items: readonly Item[], draw: Draw<Item>): Figure {
  return {
    height: 116,
    shapes: items.flatMap((item, index) => {
      const x = 40 + index * 80;
      return [...draw(item, [x, 42], index), label([x, 100], index + 1, 20)];
    }),
  };
}

/** Null draws a shaded card with a question mark. */
export function numberCards(numbers: readonly (number | null)[]): Figure {
  return pictureRows(numbers, (number, [x, y]) => [
    rectangle([x - 27, y - 27], 54, 54, number === null ? { fill: 'shade' } : {}),
    label([x, y], number ?? '?', 26),
  ]);
}
