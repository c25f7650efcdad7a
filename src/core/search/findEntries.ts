import { forEachInSlices } from './forEachInSlices';
import type { SearchTerm } from './parseQuery';
import { containsTerm, GROUP_COUNT, type SearchEntry } from './searchEntry';
import { createTypoMatcher } from './typoMatcher';

/**
 * Orders by tab, then pinned first, then those with `term` in the title.
 * Distributing into buckets is stable, and takes one pass at any vault size.
 */
function rankEntries(entries: readonly SearchEntry[], { text }: SearchTerm) {
  const buckets = Array.from(
    { length: GROUP_COUNT * 2 },
    (): SearchEntry[] => [],
  );
  entries.forEach(entry => {
    const offset = entry.foldedTitle.includes(text) ? 0 : 1;
    buckets[entry.groupIndex * 2 + offset]?.push(entry);
  });
  return ([] as SearchEntry[]).concat(...buckets);
}

/** Returns the entries that contain every one of `terms`, ranked. */
export function findExactEntries(
  entries: readonly SearchEntry[],
  terms: readonly SearchTerm[],
): SearchEntry[] {
  let matches = entries;
  for (const term of terms) {
    matches = matches.filter(entry => containsTerm(entry, term));
  }
  return terms[0] ? rankEntries(matches, terms[0]) : [];
}

/** As findExactEntries, but a term may also be in the names with a typo. */
export async function findSimilarEntries(
  entries: readonly SearchEntry[],
  terms: readonly SearchTerm[],
  signal: AbortSignal,
): Promise<SearchEntry[]> {
  const predicates = terms.map(term => {
    const matchesTypo = createTypoMatcher(term.text);
    return (entry: SearchEntry) =>
      containsTerm(entry, term) || matchesTypo(entry.foldedNames);
  });
  const matches: SearchEntry[] = [];
  await forEachInSlices(entries, signal, entry => {
    if (predicates.every(predicate => predicate(entry))) {
      matches.push(entry);
    }
  });
  return terms[0] ? rankEntries(matches, terms[0]) : [];
}
