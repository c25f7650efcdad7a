import type { VaultRecord } from '../../models/vaultRecord';
import { findExactEntries, findSimilarEntries } from './findEntries';
import { forEachInSlices, waitForMs } from './forEachInSlices';
import { parseQuery, type SearchTerm } from './parseQuery';
import { createSearchEntry, type SearchEntry } from './searchEntry';

export const TYPO_DEBOUNCE_MS = 150;

export interface SearchResult {
  query: string;
  /** Empty for a blank query. */
  terms: SearchTerm[];
  entries: SearchEntry[];
  /** Set when nothing matched exactly, and `entries` match with a typo. */
  isApproximate: boolean;
}

export interface SearchIndex {
  /**
   * First indexes those of `records` that are new since the last call. Aborting
   * `signal` ends unfinished work with a CancelledError.
   */
  search(
    records: readonly VaultRecord[],
    query: string,
    signal: AbortSignal,
  ): Promise<SearchResult>;
}

function compareTitles(left: SearchEntry, right: SearchEntry): number {
  if (left.foldedTitle === right.foldedTitle) {
    return left.record.id < right.record.id ? -1 : 1;
  }
  return left.foldedTitle < right.foldedTitle ? -1 : 1;
}

export function createSearchIndex(): SearchIndex {
  // Records are immutable, so an edit misses this cache for that record only.
  const entryCache = new WeakMap<VaultRecord, SearchEntry>();
  let indexedRecords: readonly VaultRecord[] = [];
  let sortedEntries: SearchEntry[] = [];

  async function indexRecords(
    records: readonly VaultRecord[],
    signal: AbortSignal,
  ) {
    const entries: SearchEntry[] = [];
    await forEachInSlices(records, signal, record => {
      const entry = entryCache.get(record) ?? createSearchEntry(record);
      entryCache.set(record, entry);
      entries.push(entry);
    });
    sortedEntries = entries.sort(compareTitles);
    indexedRecords = records;
  }

  return {
    async search(records, query, signal) {
      if (records !== indexedRecords) {
        await indexRecords(records, signal);
      }
      const terms = parseQuery(query);
      const entries = findExactEntries(sortedEntries, terms);
      if (entries.length > 0 || terms.length === 0) {
        return { query, terms, entries, isApproximate: false };
      }
      await waitForMs(TYPO_DEBOUNCE_MS, signal);
      const similar = await findSimilarEntries(sortedEntries, terms, signal);
      return { query, terms, entries: similar, isApproximate: true };
    },
  };
}
