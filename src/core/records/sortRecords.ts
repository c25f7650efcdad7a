import type { RecordBase } from '../../models/recordBase';

/**
 * Returns a function that sorts pinned records first, then by key. Keys are
 * cached per record and compared by code unit, since Hermes's localeCompare
 * calls into the platform for every comparison.
 */
export function createRecordSorter<T extends RecordBase>(
  getSortKey: (record: T) => string | number,
): (records: readonly T[]) => T[] {
  const keyCache = new WeakMap<T, string | number>();

  function getCachedKey(record: T): string | number {
    const key = keyCache.get(record) ?? getSortKey(record);
    keyCache.set(record, key);
    return key;
  }

  return records =>
    records
      .map(record => ({ record, key: getCachedKey(record) }))
      .sort(
        (left, right) =>
          Number(right.record.pinned) - Number(left.record.pinned) ||
          compareKeys(left.key, right.key) ||
          compareKeys(left.record.id, right.record.id),
      )
      .map(({ record }) => record);
}

function compareKeys(left: string | number, right: string | number): number {
  return left < right ? -1 : Number(left > right);
}
