// Operations on lists that return a new list or one item.

/** Replaces the item with the same `id`, or appends `item`. */
export function upsertById<Item extends { id: string }>(
  items: readonly Item[] | undefined = [],
  item: Item
): Item[] {
  return items.some(other => other.id === item.id)
    ? items.map(other => (other.id === item.id ? item : other))
    : [...items, item];
}

/** Returns the first item with the lowest score. */
export function findMinimum<Item>(
  items: readonly Item[],
  getScore: (item: Item) => number
): Item | undefined {
  const scores = items.map(getScore);
  return items[scores.indexOf(Math.min(...scores))];
}
