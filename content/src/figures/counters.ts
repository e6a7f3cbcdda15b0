import { type Figure, FIGURE_WIDTH, type Point, type Shape } from '@clicker/core/rows/figure';
import { wholeNumbers } from '../maths/numbers';
import { circle, label, line, polar, rectangle } from './shapes';

const MIDDLE = FIGURE_WIDTH / 2;
const CELL = 40;
const FRAME_GAP = 12;
const PLATE_RADIUS = 47;
const PLATE_PITCH = 104;
const BLOCK = 14;

function counter(centre: Point, radius: number): Shape {
  return circle(centre, radius, { fill: 'shade' });
}

/** The middle of a cell of the ten frames, which are filled five to a row from 0. */
function cellCentre(index: number): Point {
  const top = 4 + Math.floor(index / 5) * CELL + Math.floor(index / 10) * FRAME_GAP;
  return [MIDDLE + ((index % 5) - 2) * CELL, top + CELL / 2];
}

function cross(centre: Point): Shape[] {
  return [45, 135].map((degrees) =>
    line([polar(centre, 20, degrees), polar(centre, -20, degrees)], { stroke: 'accent' }),
  );
}

/** Up to 20 counters in ten frames, with the last few crossed out. */
export function tenFrames(count: number, crossedOut = 0): Figure {
  const frames = count > 10 ? 2 : 1;
  const cells = wholeNumbers(0, frames * 10 - 1).map(cellCentre);
  return {
    height: frames * (2 * CELL + FRAME_GAP) - 4,
    shapes: [
      ...cells.map(([x, y]) =>
        rectangle([x - CELL / 2, y - CELL / 2], CELL, CELL, { stroke: 'faint' }),
      ),
      ...cells.slice(0, count).map((centre) => counter(centre, 14)),
      ...cells.slice(count - crossedOut, count).flatMap(cross),
    ],
  };
}

function plate(centre: Point, count: number): Shape[] {
  const inMiddle = count === 1 || count > 6 ? [centre] : [];
  const inRing = count - inMiddle.length;
  const ring = wholeNumbers(1, inRing).map((step) =>
    polar(centre, count > 6 ? 31 : 24, 90 + (step * 360) / inRing),
  );
  return [circle(centre, PLATE_RADIUS), ...[...inMiddle, ...ring].map((at) => counter(at, 9))];
}

/** Up to six plates, each with up to 10 counters on it. */
export function plates(counts: readonly number[]): Figure {
  const perRow = counts.length === 4 ? 2 : 3;
  return {
    height: Math.ceil(counts.length / perRow) * PLATE_PITCH,
    shapes: counts.flatMap((count, index) => {
      const row = Math.floor(index / perRow);
      const inRow = Math.min(perRow, counts.length - row * perRow);
      const x = MIDDLE + ((index % perRow) - (inRow - 1) / 2) * PLATE_PITCH;
      return plate([x, (row + 0.5) * PLATE_PITCH], count);
    }),
  };
}

/** Up to six plates with the same number, 10 or fewer, on each. */
export function equalGroups(groups: number, each: number): Figure {
  return plates(wholeNumbers(1, groups).map(() => each));
}

/** Up to ten rows of up to 12 counters. The last row may be short. */
export function counterRows(count: number, perRow: number): Figure {
  const pitch = 24;
  return {
    height: Math.ceil(count / perRow) * pitch,
    shapes: wholeNumbers(0, count - 1).map((index) => {
      const x = MIDDLE + ((index % perRow) - (perRow - 1) / 2) * pitch;
      return counter([x, (Math.floor(index / perRow) + 0.5) * pitch], 9);
    }),
  };
}

function towerOfTen(left: number): Shape[] {
  return wholeNumbers(0, 9).map((row) =>
    rectangle([left, 4 + row * BLOCK], BLOCK, BLOCK, { fill: 'shade' }),
  );
}

/** Up to nine towers of ten blocks, and up to nine loose blocks. */
export function tensAndOnes(tens: number, ones: number): Figure {
  const pitch = BLOCK + 10;
  const left = MIDDLE - ((tens + Math.ceil(ones / 5)) * pitch) / 2;
  const towers = wholeNumbers(0, tens - 1).flatMap((index) => towerOfTen(left + index * pitch));
  const loose = wholeNumbers(0, ones - 1).map((index) => {
    const x = left + 10 + (tens + Math.floor(index / 5)) * pitch;
    return rectangle([x, 4 + 9 * BLOCK - (index % 5) * pitch], BLOCK, BLOCK, { fill: 'shade' });
  });
  return { height: 10 * BLOCK + 8, shapes: [...towers, ...loose] };
}

/** Up to five piles of up to nine counters, each with its number underneath. */
export function numberedPiles(counts: readonly number[]): Figure {
  const pitch = 21;
  const floor = Math.max(...counts) * pitch + 4;
  return {
    height: floor + 36,
    shapes: counts.flatMap((count, index) => {
      const x = MIDDLE + (index - (counts.length - 1) / 2) * 64;
      const pile = wholeNumbers(1, count).map((level) =>
        counter([x, floor - (level - 0.5) * pitch], 9),
      );
      return [...pile, label([x, floor + 18], count, 26)];
    }),
  };
}
