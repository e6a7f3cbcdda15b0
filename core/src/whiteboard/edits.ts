import type { Item, Shape } from '../rows/note';
import { boundsOf, touches } from './bounds';
import { between, type Box, cornersOf, distance, isIn, type Point } from './geometry';

/** Ink is drawn over text, so it is also found first. */
export function itemAt(items: readonly Item[], point: Point, reach: number): Item | undefined {
  const touched = items.filter(({ shape }) => touches(shape, point, reach));
  return touched.findLast(isInk) ?? touched.at(-1);
}

export function itemsIn(items: readonly Item[], box: Box): Item[] {
  return items.filter(({ shape }) => isIn(between(...cornersOf(boundsOf(shape)), 0.5), box));
}

export function isInk({ shape }: Item): boolean {
  return 'points' in shape;
}

/** Removes each stroke on the eraser's way, however fast it moved. What lies under the ink stays. */
export function rubbedOut(
  items: readonly Item[],
  from: Point,
  to: Point,
  reach: number,
): readonly Item[] {
  const steps = Math.ceil(distance(from, to) / reach) + 1;
  const way = Array.from({ length: steps + 1 }, (_empty, step) => between(from, to, step / steps));
  const left = items.filter(
    (item) => !isInk(item) || !way.some((point) => touches(item.shape, point, reach)),
  );
  return left.length === items.length ? items : left;
}

export function withChanged(
  items: readonly Item[],
  ids: ReadonlySet<string>,
  change: (shape: Shape) => Shape,
): Item[] {
  return items.map((item) => (ids.has(item.id) ? { ...item, shape: change(item.shape) } : item));
}

/** What has to be stored to turn one state of a board into another. */
export function differenceOf(
  before: readonly Item[],
  after: readonly Item[],
): { written: Item[]; erased: Item[] } {
  const unchanged = new Set(before);
  const keptIds = new Set(after.map(({ id }) => id));
  return {
    written: after.filter((item) => !unchanged.has(item)),
    erased: before.filter(({ id }) => !keptIds.has(id)),
  };
}
