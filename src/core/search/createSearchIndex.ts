import type { VaultRecord } from '../../models/vaultRecord';
import { forEachInSlices, waitForMs } from '../forEachInSlices';
import {
  createEntryGroup,
  findGroupMatches,
  type EntryGroup,
} from './entryGroup';
import { parseQuery, type SearchTerm } from './parseQuery';
import {
  containsTerm,
  createSearchEntry,
  GROUP_COUNT,
  type SearchEntry,
} from './searchEntry';
import { createTypoMatcher } from './typoMatcher';

export const TYPO_DEBOUNCE_MS = 150;

export interface SearchResult {
  query: string;
  /** Empty for a blank query. */
  terms: SearchTerm[];
  /** In the order of the tabs, with each tab's pinned records first. */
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

/** concat copies whole arrays, where flat visits every element. */
function concatEntries(lists: SearchEntry[][]): SearchEntry[] {
  return new Array<SearchEntry>().concat(...lists);
}

/** Every term must be in the entry, or with a typo in its names. */
async function findSimilarEntries(
  groups: readonly EntryGroup[],
  terms: readonly SearchTerm[],
  signal: AbortSignal,
): Promise<SearchEntry[]> {
  const predicates = terms.map(term => {
    const matchesTypo = createTypoMatcher(term.text);
    return (entry: SearchEntry) =>
      containsTerm(entry.foldedText, term) || matchesTypo(entry.foldedNames);
  });
  const entries = concatEntries(groups.map(group => group.entries));
  const matches: SearchEntry[] = [];
  await forEachInSlices(entries, signal, entry => {
    if (predicates.every(predicate => predicate(entry))) {
      matches.push(entry);
    }
  });
  return matches;
}

export function createSearchIndex(): SearchIndex {
  // Records are immutable, so an edit misses this cache for that record only.
  const entryCache = new WeakMap<VaultRecord, SearchEntry>();
  let indexedRecords: readonly VaultRecord[] = [];
  let groups: EntryGroup[] = [];

  async function indexRecords(
    records: readonly VaultRecord[],
    signal: AbortSignal,
  ) {
    const entriesByGroup = Array.from(
      { length: GROUP_COUNT },
      (): SearchEntry[] => [],
    );
    await forEachInSlices(records, signal, record => {
      const entry = entryCache.get(record) ?? createSearchEntry(record);
      entryCache.set(record, entry);
      entriesByGroup[entry.groupIndex]?.push(entry);
    });
    const nextGroups: EntryGroup[] = [];
    await forEachInSlices(entriesByGroup, signal, entries => {
      nextGroups.push(createEntryGroup(entries));
    });
    groups = nextGroups;
    indexedRecords = records;
  }

  return {
    async search(records, query, signal) {
      if (records !== indexedRecords) {
        await indexRecords(records, signal);
      }
      const terms = parseQuery(query);
      const entries = concatEntries(
        groups.map(group => findGroupMatches(group, terms)),
      );
      if (entries.length > 0 || terms.length === 0) {
        return { query, terms, entries, isApproximate: false };
      }
      await waitForMs(TYPO_DEBOUNCE_MS, signal);
      const similar = await findSimilarEntries(groups, terms, signal);
      return { query, terms, entries: similar, isApproximate: true };
    },
  };
}
