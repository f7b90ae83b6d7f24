/** Returns the item with the highest score. The first item wins a tie. */
export function findMaxBy<Item>(items: Iterable<Item>, getScore: (item: Item) => number): Item | undefined {
  let max: { item: Item; score: number } | undefined;
  for (const item of items) {
    const score = getScore(item);
    if (!max || score > max.score) max = { item, score };
  }
  return max?.item;
}

/** Returns the fraction of `items` that satisfy `predicate`, or 0 for an empty array. */
export function getMatchRatio<Item>(
  items: readonly Item[],
  predicate: (item: Item, index: number) => unknown,
): number {
  return items.length === 0 ? 0 : items.filter(predicate).length / items.length;
}
