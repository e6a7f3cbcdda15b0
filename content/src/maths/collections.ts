import { seededRandom, shuffled } from '@clicker/core/random';

export function copies<Item>(count: number, item: Item): Item[] {
  return Array.from({ length: count }, () => item);
}

/** In no clear order, but always in the same one for the same items. */
export function mixedUp<Item>(items: readonly Item[]): Item[] {
  return shuffled(items, seededRandom(JSON.stringify(items)));
}

/** So many of each kind, mixed up. */
export function mixture<Kind extends string>(
  kinds: readonly Kind[],
  counts: Record<NoInfer<Kind>, number>,
): Kind[] {
  return mixedUp(kinds.flatMap((kind) => copies(counts[kind], kind)));
}

/** Every way to pick `size` of the items. Each keeps the items' order. */
export function selections<Item>(items: readonly Item[], size: number): Item[][] {
  if (size === 0) return [[]];
  return items.flatMap((item, index) =>
    selections(items.slice(index + 1), size - 1).map((rest) => [item, ...rest]),
  );
}

/** Goes round and round the items, in either direction. */
export function inCycle<Item>(items: readonly Item[], index: number): Item {
  const item = items.at(index % items.length);
  if (item === undefined) throw new Error('A cycle needs at least one item.');
  return item;
}
