import type { RecordBase } from '../../models/recordBase';
import { findInsertionIndex } from './findInsertionIndex';

/** Past this many changed records, sorting again beats moving each one. */
const MAX_MOVED_COUNT = 32;

/** Returns what lies between the lists' common start and common end. */
function findChangedRanges<T>(before: readonly T[], after: readonly T[]) {
  const sharedCount = Math.min(before.length, after.length);
  let start = 0;
  while (start < sharedCount && before[start] === after[start]) {
    start++;
  }
  let endCount = 0;
  while (
    endCount < sharedCount - start &&
    before[before.length - 1 - endCount] === after[after.length - 1 - endCount]
  ) {
    endCount++;
  }
  return {
    removed: before.slice(start, before.length - endCount),
    added: after.slice(start, after.length - endCount),
  };
}

/**
 * Returns a function that sorts pinned records first, then by key. After a save
 * it moves only the changed records in its previous result. Callers must not
 * mutate a list that they passed or received.
 */
export function createRecordSorter<T extends RecordBase>(
  getSortKey: (record: T) => string,
): (records: readonly T[]) => T[] {
  // Held weakly, so that a locked vault's records can be collected.
  const keyCache = new WeakMap<T, string>();
  const inputsByResult = new WeakMap<T[], readonly T[]>();
  let previousResult: WeakRef<T[]> | undefined;

  function getKey(record: T): string {
    let key = keyCache.get(record);
    if (key === undefined) {
      key = `${record.pinned ? 0 : 1}${getSortKey(record)}\0${record.id}`;
      keyCache.set(record, key);
    }
    return key;
  }

  // Without a comparator, strings sort in native code. On Hermes, localeCompare
  // would call into the platform for every comparison.
  function sortAll(records: readonly T[]): T[] {
    const recordsByKey = new Map<string, T>();
    records.forEach(record => recordsByKey.set(getKey(record), record));
    return [...recordsByKey.keys()]
      .sort()
      .map(key => recordsByKey.get(key) as T);
  }

  function updatePreviousResult(records: readonly T[]): T[] | null {
    const previous = previousResult?.deref();
    const previousInput = previous && inputsByResult.get(previous);
    if (!previous || !previousInput) {
      return null;
    }
    const { removed, added } = findChangedRanges(previousInput, records);
    if (removed.length + added.length > MAX_MOVED_COUNT) {
      return null;
    }
    const sorted = previous.slice();
    const findIndex = (record: T) =>
      findInsertionIndex(sorted, getKey(record), getKey);
    removed.forEach(record => sorted.splice(findIndex(record), 1));
    added.forEach(record => sorted.splice(findIndex(record), 0, record));
    return sorted;
  }

  return records => {
    const sorted = updatePreviousResult(records) ?? sortAll(records);
    inputsByResult.set(sorted, records);
    previousResult = new WeakRef(sorted);
    return sorted;
  };
}

/** A sort key that puts the most recently edited record first. */
export function getRecencyKey({ updatedAt }: RecordBase): string {
  return String(Number.MAX_SAFE_INTEGER - Date.parse(updatedAt));
}
