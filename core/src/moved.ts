/** The items with one of them moved a place up (-1) or down (1). */
export function moved<Item>(items: readonly Item[], item: Item, by: -1 | 1): Item[] {
  const others = items.filter((other) => other !== item);
  const place = Math.max(0, items.indexOf(item) + by);
  return [...others.slice(0, place), item, ...others.slice(place)];
}
