import type { RecordBase } from '../../models/recordBase';

/**
 * Returns a function that sorts pinned records first, then by key. It sorts
 * cached strings without a comparator, which runs in native code; on Hermes,
 * localeCompare calls into the platform for every comparison.
 */
export function createRecordSorter<T extends RecordBase>(
  getSortKey: (record: T) => string,
): (records: readonly T[]) => T[] {
  const keyCache = new WeakMap<T, string>();

  function createKey(record: T): string {
    const key = `${record.pinned ? 0 : 1}${getSortKey(record)}\0${record.id}`;
    keyCache.set(record, key);
    return key;
  }

  return records => {
    const recordsByKey = new Map<string, T>();
    for (const record of records) {
      recordsByKey.set(keyCache.get(record) ?? createKey(record), record);
    }
    return [...recordsByKey.keys()]
      .sort()
      .map(key => recordsByKey.get(key) as T);
  };
}

/** A sort key that puts the most recently edited record first. */
export function getRecencyKey({ updatedAt }: RecordBase): string {
  return String(Number.MAX_SAFE_INTEGER - Date.parse(updatedAt));
}
