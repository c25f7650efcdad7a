/** Binary search: the index of the first item whose key is not below `key`. */
export function findInsertionIndex<T>(
  sortedItems: readonly T[],
  key: string,
  getKey: (item: T) => string,
): number {
  let low = 0;
  let high = sortedItems.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (getKey(sortedItems[middle] as T) < key) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}
