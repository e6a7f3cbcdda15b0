import { FIGURE_WIDTH } from '../rows/figure';
import type { Item, Shape, TextShape } from '../rows/note';
import { plainText } from '../text/formulas';
import {
  type Box,
  boxAround,
  cornersOf,
  distanceToSegment,
  isIn,
  place,
  type Point,
  type Size,
  unplace,
} from './geometry';
import { SOLID_SIZE } from './solids';

/** Text wraps at this width. */
export const TEXT_WIDTH = 320;
export const PICTURE_HEIGHT = 180;

const LETTER_WIDTH = 11;
const LINE_HEIGHT = 32;

/** Shapes never change, and the eraser asks for every box at each move. */
const boxes = new WeakMap<Shape, Box>();

export function boundsOf(shape: Shape): Box {
  const box =
    boxes.get(shape) ?? boxAround(ownCornersOf(shape).map((point) => place(point, shape)));
  boxes.set(shape, box);
  return box;
}

export function boundsOfAll(items: readonly Item[]): Box | null {
  if (items.length === 0) return null;
  return boxAround(items.flatMap(({ shape }) => cornersOf(boundsOf(shape))));
}

/** Whether a finger of this reach, at this point of the board, is on the shape. */
export function touches(shape: Shape, point: Point, reach: number): boolean {
  if (!isIn(point, boundsOf(shape), reach)) return false;
  if (!('points' in shape)) return true;

  const own = unplace(point, shape);
  const ownReach = reach / shape.scale + shape.width / 2;
  return shape.points.some(
    (from, index) => distanceToSegment(own, from, shape.points[index + 1] ?? from) <= ownReach,
  );
}

/** An estimate, since fonts differ from phone to phone. */
export function sizeOfText({
  text,
  figure,
  pictureId,
}: Pick<TextShape, 'text' | 'figure' | 'pictureId'>): Size {
  const widths = plainText(text)
    .split('\n')
    .map((line) => Math.max(line.length, 1) * LETTER_WIDTH);
  const lines = widths.reduce((sum, width) => sum + Math.ceil(width / TEXT_WIDTH), 0);
  const pictures =
    (figure ? (figure.height * TEXT_WIDTH) / FIGURE_WIDTH : 0) + (pictureId ? PICTURE_HEIGHT : 0);
  return {
    width: pictures > 0 ? TEXT_WIDTH : Math.min(TEXT_WIDTH, Math.max(...widths)),
    height: lines * LINE_HEIGHT + pictures,
  };
}

function ownCornersOf(shape: Shape): [Point, Point] {
  if (shape.kind === 'solid')
    return [
      [0, 0],
      [SOLID_SIZE, SOLID_SIZE],
    ];
  if (shape.kind === 'text') return cornersOf({ x: 0, y: 0, ...sizeOfText(shape) });

  const { x, y, width, height } = boxAround(shape.points);
  const edge = shape.width / 2;
  return [
    [x - edge, y - edge],
    [x + width + edge, y + height + edge],
  ];
}
