/** Binary search for the first item that passes `test`, which every later item must pass too. */
export function findBoundaryIndex<Item>(
  items: readonly Item[],
  test: (item: Item) => boolean,
): number {
  let [low, high] = [0, items.length];
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (test(items[middle])) high = middle;
    else low = middle + 1;
  }
  return low;
}
