/** Returns the first item with the highest score, or undefined when `items` is empty. */
export function findBest<Item>(
  items: readonly Item[],
  getScore: (item: Item) => number,
): Item | undefined {
  const scores = items.map(getScore);
  return items[scores.indexOf(Math.max(...scores))];
}

export function countTrue(conditions: readonly boolean[]): number {
  return conditions.filter(Boolean).length;
}
